import { screen, waitFor } from '@testing-library/react-native';
import { createHttpMember } from '../../../server/test/support/http-businesses';
import { createSale } from '../../../server/test/support/trades';
import {
  createPrinterFault,
  listPrintedTexts,
  storePrinterSettings,
} from '../../../test/fakePrinter';
import { createStall } from '../../../test/orderForms';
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
