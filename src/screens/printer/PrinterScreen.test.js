import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import {
  createPrinterFault,
  listPrintedTexts,
  storePrinterSettings,
} from '../../../test/fakePrinter';
import { createFakeServices } from '../../../test/fakeServices';
import {
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';

let services;

async function openPrinterScreen() {
  await renderApp(services);
  await selectTab('Me');
  await pressButton('Printer');
}

async function searchWithFault(method, code) {
  services.printer[method].mockRejectedValueOnce(createPrinterFault(code));
  await openPrinterScreen();
  await pressButton('Find printer');
}

beforeEach(async () => {
  services = createFakeServices(await createHttpBusiness());
});

test('persists the chosen printer across a restart', async () => {
  await openPrinterScreen();
  await pressButton('Find printer');
  await pressButton('PT-58');
  await screen.findByText('Print test page');

  await screen.unmount();
  await openPrinterScreen();

  expect(await screen.findByText('PT-58')).toBeOnTheScreen();
});

test('prints the test page at the chosen paper width', async () => {
  await storePrinterSettings(services);
  await openPrinterScreen();

  await selectOption('80 mm');
  await pressButton('Print test page');

  await screen.findByText('Test page sent to the printer');
  expect(listPrintedTexts(services.printer)[0]).toMatch(/^\|<={44}>\|$/m);
});

test('removes the stored printer', async () => {
  await storePrinterSettings(services);
  await openPrinterScreen();

  await pressButton('Forget this printer');
  await pressButton('Forget');

  expect(await screen.findByText('Find printer')).toBeOnTheScreen();
});

test('searches after turning Bluetooth on', async () => {
  await searchWithFault('startScan', 'bluetooth_off');

  await pressButton('Turn on Bluetooth');

  await screen.findByText('PT-58');
  expect(services.printer.enableBluetooth).toHaveBeenCalled();
});

test('opens Settings when permission is denied', async () => {
  await searchWithFault('startScan', 'bluetooth_denied');

  await pressButton('Open Settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('does not store an unsupported device', async () => {
  await searchWithFault('checkConnection', 'printer_unsupported');

  await pressButton('PT-58');

  await screen.findByText('Not a supported printer');
  expect(await services.storage.getItem('settings')).toBeNull();
});
