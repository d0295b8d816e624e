const PRINTER = { id: 'printer-58', name: 'PT-58' };

export function createPrinterFault(code) {
  return Object.assign(new Error(`printer fault is ${code}`), { code });
}

export function createFakePrinter() {
  return {
    canEnableBluetooth: true,
    enableBluetooth: jest.fn(async () => {}),
    startScan: jest.fn(async onDiscover => {
      onDiscover({ ...PRINTER, isPrinter: true });
      return () => {};
    }),
    checkConnection: jest.fn(async () => {}),
    printLines: jest.fn(async () => {}),
  };
}

/** Makes the phone remember PRINTER. Call it before the app starts. */
export function storePrinterSettings({ storage }, settings) {
  return storage.setItem(
    'settings',
    JSON.stringify({ printer: PRINTER, ...settings }),
  );
}

/** Returns the text of each print job so far, failed ones included. */
export function listPrintedTexts({ printLines }) {
  return printLines.mock.calls.map(([, lines]) =>
    lines.map(line => line.qrCode ?? line.text).join('\n'),
  );
}
