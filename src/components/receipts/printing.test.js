import { screen, waitFor } from '@testing-library/react-native';
import { createHttpMember } from '../../../server/test/support/http-businesses';
import { createSale } from '../../../server/test/support/trades';
import {
  createPrinterFault,
  listPrintedTexts,
  storePrinterSettings,
} from '../../../test/fakePrinter';
import { addSaleLine, createStall, listOrders } from '../../../test/orderForms';
import {
  pressButton,
  renderApp,
  restartApp,
  selectTab,
} from '../../../test/renderApp';

async function createStallWithPrinter(settings) {
  const stall = await createStall();
  await storePrinterSettings(stall.services, settings);
  return { ...stall, printer: stall.services.printer };
}

async function printOrder(order) {
  await selectTab('Trade');
  await pressButton(new RegExp(order.number));
  await pressButton('Print receipt');
}

async function printNewOrder({ business, product, counterparty, services }) {
  const order = await createSale(business, { product, counterparty });
  await renderApp(services);
  await printOrder(order);
  return order;
}

async function waitForPrintedText(printer, jobIndex = 0) {
  await waitFor(() =>
    expect(printer.printLines).toHaveBeenCalledTimes(jobIndex + 1),
  );
  return listPrintedTexts(printer)[jobIndex];
}

describe('Print on Trade detail', () => {
  test('offers setup when the phone has no printer', async () => {
    await printNewOrder(await createStall());

    await pressButton('Set up a receipt printer');

    expect(
      await screen.findByText('Print receipts at the stall'),
    ).toBeOnTheScreen();
  });

  test('marks only the second copy as a reprint, across a restart', async () => {
    const stall = await createStallWithPrinter();
    const order = await printNewOrder(stall);
    await screen.findByText('Receipt sent to the printer');
    await restartApp(stall.services);

    await printOrder(order);

    expect(await waitForPrintedText(stall.printer, 1)).toContain('REPRINT');
    expect(listPrintedTexts(stall.printer)[0]).not.toContain('REPRINT');
  });

  test("marks another member's order as a reprint", async () => {
    const stall = await createStallWithPrinter();
    const clerk = await createHttpMember(stall.business, 'clerk');

    await printNewOrder({ ...stall, business: clerk });

    expect(await waitForPrintedText(stall.printer)).toContain('REPRINT');
  });

  test.each([
    ['printer_unreachable', false],
    ['printer_lost', true],
  ])('after %s, a retry is a reprint: %s', async (code, isReprint) => {
    const stall = await createStallWithPrinter();
    stall.printer.printLines.mockRejectedValueOnce(createPrinterFault(code));
    await printNewOrder(stall);

    await pressButton('Try again');

    const text = await waitForPrintedText(stall.printer, 1);
    expect(text.includes('REPRINT')).toBe(isReprint);
  });
});

describe('print on save', () => {
  async function enterCreditSale(qty) {
    await pressButton('New sale');
    await pressButton('Choose customer');
    await pressButton(/Golden Wok/);
    await addSaleLine(qty);
  }

  async function saveCreditSale({ services }) {
    await renderApp(services);
    await enterCreditSale('10');
    await pressButton('Save sale');
  }

  test('prints a synced sale with its number', async () => {
    const stall = await createStallWithPrinter();

    await saveCreditSale(stall);

    const text = await waitForPrintedText(stall.printer);
    const [order] = await listOrders(stall.business);
    expect(text).toContain(order.number);
  });

  test('prints offline, with queued sales in the running debt', async () => {
    const { business, product, counterparty, services, printer } =
      await createStallWithPrinter();
    await createSale(business, { product, counterparty, qty: '50' });
    await renderApp(services);
    await enterCreditSale('10');
    services.network.setConnected(false);
    await pressButton('Save sale');
    await waitForPrintedText(printer);

    await enterCreditSale('3');
    await pressButton('Save sale');

    expect(await waitForPrintedText(printer, 1)).toMatch(
      /Total owed +￥126\.00/,
    );
  });

  test('does not wait for the printer', async () => {
    const stall = await createStallWithPrinter();
    stall.printer.printLines.mockReturnValue(new Promise(() => {}));

    await saveCreditSale(stall);

    expect(await screen.findByText('Record verified')).toBeOnTheScreen();
  });

  test('keeps the sale after a fault', async () => {
    const stall = await createStallWithPrinter();
    stall.printer.printLines.mockRejectedValue(
      createPrinterFault('printer_unreachable'),
    );

    await saveCreditSale(stall);

    await screen.findByText("Can't reach the printer");
    expect(await listOrders(stall.business)).toHaveLength(1);
  });

  test('prints nothing when it is switched off', async () => {
    const stall = await createStallWithPrinter({ shouldPrintOnSave: false });

    await saveCreditSale(stall);

    await screen.findByText('Record verified');
    expect(stall.printer.printLines).not.toHaveBeenCalled();
  });
});
