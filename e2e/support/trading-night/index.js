import { setOpeningCash } from '../../../server/test/support/finance.js';
import { createHttpBusiness } from '../../../server/test/support/http-businesses.js';
import { createRecipientCounterparty } from '../../../server/test/support/http-linked-trades.js';
import { openApp } from '../app.js';
import { assertBalances, closeDay, recordRepayment } from './closing.js';
import {
  closeAndSettle,
  confirmSettlement,
  receiveConsignment,
  recordCharges,
  recordSpoilage,
} from './consignment.js';
import { createDriver } from './driver.js';
import {
  correctSaleAndGrantAllowance,
  holdSale,
  resumeSaleWithSplitPayment,
  sellAgainOffline,
  sellOnCreditAndReturn,
  sellToWalkIn,
} from './sales.js';
import {
  createCatalogue,
  createEarlierOrders,
  enterOpeningBalance,
} from './setup.js';

const STALL_STEPS = [
  enterOpeningBalance,
  createCatalogue,
  receiveConsignment,
  createEarlierOrders,
  recordCharges,
  sellOnCreditAndReturn,
  holdSale,
  sellToWalkIn,
  resumeSaleWithSplitPayment,
  sellAgainOffline,
  correctSaleAndGrantAllowance,
  recordRepayment,
  assertBalances,
  closeDay,
  recordSpoilage,
  closeAndSettle,
];

/**
 * Enters a night's trade from a consignment through the screens of an empty business, and
 * asserts its amounts. It takes the arguments of a `defineTour` callback, and ends on the
 * consignor's phone, at the confirmed settlement.
 */
export async function runTradingNight(tour) {
  const { page, business } = tour;
  const driver = createDriver(tour);
  const consignor = await createHttpBusiness({
    name: driver.names.consignor,
    role: 'supplier',
  });
  await createRecipientCounterparty(business, consignor);
  await setOpeningCash(business, 200000);

  await openApp(page, business);
  for (const runStep of STALL_STEPS) {
    await runStep(driver);
  }
  await openApp(page, consignor);
  await confirmSettlement(driver);
}
