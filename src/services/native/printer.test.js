import BleManager from 'react-native-ble-manager';
import { encodePaper } from '../escPos';
import { printer } from './printer';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-ble-manager', () => ({
  __esModule: true,
  default: {},
  BleScanMode: { LowLatency: 2 },
}));
// These tests print ASCII only. The end-to-end tests decode the real codec's bytes.
jest.mock('iconv-lite/codecs', () => ({
  gbk: { encode: character => [character.charCodeAt(0)] },
}));

const LINES = Array(10).fill({ text: 'Tomato 10 kg x 2.00' });
const DATA_CHARACTERISTIC = {
  service: '18F0',
  characteristic: '2AF1',
  properties: { Write: 'Write' },
};

function mockResult(value) {
  return jest.fn(async () => value);
}

/** Resolves to the error code of a print job, or to undefined when it succeeds. */
async function runPrintJob() {
  const resultPromise = printer
    .printLines('printer-id', LINES)
    .catch(error => error.code ?? error);
  await jest.runAllTimersAsync();
  return resultPromise;
}

function listChunks(writeMethod) {
  return writeMethod.mock.calls.map(([, , , data]) => data);
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(BleManager, {
    isStarted: mockResult(false),
    start: mockResult(),
    checkState: mockResult('on'),
    scan: mockResult(),
    onDiscoverPeripheral: jest.fn(),
    connect: mockResult(),
    disconnect: mockResult(),
    retrieveServices: mockResult({ characteristics: [DATA_CHARACTERISTIC] }),
    requestMTU: mockResult(83),
    getMaximumWriteValueLengthForWithoutResponse: mockResult(80),
    write: mockResult(),
    writeWithoutResponse: mockResult(),
  });
});

afterEach(() => jest.useRealTimers());

test('encodes styled text and a QR code as ESC/POS', () => {
  const bytes = encodePaper([
    { text: 'Hi', size: 'large', isBold: true },
    { qrCode: 'AB', isCentered: true },
  ]);

  expect(String.fromCharCode(...bytes)).toBe(
    [
      '\x1b@\x1c&',
      '\x1bE\x01\x1d!\x11Hi\n',
      '\x1ba\x01\x1bE\x00\x1d!\x00',
      '\x1d(k\x03\x001C\x05\x1d(k\x03\x001E1\x1d(k\x05\x001P0AB\x1d(k\x03\x001Q0',
      '\x1bd\x04\x1dVB\x00',
    ].join(''),
  );
});

test('writes chunks of the negotiated size', async () => {
  await runPrintJob();

  expect(listChunks(BleManager.write).map(data => data.length)).toEqual([
    80, 80, 51,
  ]);
});

test('writes without a response to a printer that sends none', async () => {
  BleManager.retrieveServices.mockResolvedValue({
    characteristics: [
      {
        ...DATA_CHARACTERISTIC,
        properties: { WriteWithoutResponse: 'WriteWithoutResponse' },
      },
    ],
  });

  await runPrintJob();

  expect(listChunks(BleManager.writeWithoutResponse).flat()).toEqual(
    encodePaper(LINES),
  );
});

test('does not interleave concurrent jobs', async () => {
  await Promise.all([printer.printLines('printer-id', LINES), runPrintJob()]);

  expect(listChunks(BleManager.write).flat()).toEqual([
    ...encodePaper(LINES),
    ...encodePaper(LINES),
  ]);
});

test.each([
  ['on', undefined],
  ['off', 'bluetooth_off'],
  ['unauthorized', 'bluetooth_denied'],
  ['unsupported', 'bluetooth_unsupported'],
])('waits for the state %s and reports %s', async (state, expectedCode) => {
  BleManager.checkState.mockResolvedValueOnce('unknown');
  BleManager.checkState.mockResolvedValue(state);

  expect(await runPrintJob()).toBe(expectedCode);
});

test.each([
  ['connect', 'printer_unreachable'],
  ['write', 'printer_lost'],
])('reports a %s that never settles as %s', async (method, expectedCode) => {
  BleManager[method].mockReturnValue(new Promise(() => {}));

  expect(await runPrintJob()).toBe(expectedCode);
});

test('disconnects after a failed write', async () => {
  BleManager.write.mockRejectedValue('Device is not connected');

  await runPrintJob();

  expect(BleManager.disconnect).toHaveBeenCalledWith('printer-id');
});

test('refuses a device without a printer service', async () => {
  BleManager.retrieveServices.mockResolvedValue({
    characteristics: [{ ...DATA_CHARACTERISTIC, service: '181D' }],
  });

  expect(await runPrintJob()).toBe('printer_unsupported');
});

test('a scan reports named devices and recognises printers', async () => {
  const devices = [];
  await printer.startScan(device => devices.push(device));
  const [[reportPeripheral]] = BleManager.onDiscoverPeripheral.mock.calls;

  [
    { id: 'a', advertising: { localName: 'PT-58', serviceUUIDs: ['18F0'] } },
    { id: 'b', name: 'Scale', advertising: {} },
    { id: 'c', name: null, advertising: {} },
  ].forEach(reportPeripheral);

  expect(devices).toEqual([
    { id: 'a', name: 'PT-58', isPrinter: true },
    { id: 'b', name: 'Scale', isPrinter: false },
  ]);
});
