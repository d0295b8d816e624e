import { randomUUID } from 'node:crypto';
import { sumBy } from '@dawnstall/domain/decimal';
import { assertOrderAcceptsPayment } from '@dawnstall/domain/orders';
import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { omit } from 'es-toolkit';
import { createIdempotently } from '../../db/transactions.js';
import { publishEvent } from '../../events.js';
import { insertDeposits } from '../crates/deposit-queries.js';
import { notifyStockOversold } from '../notifications/stock-oversold.js';
import { insertOrder } from '../orders/service.js';
import { insertAllocation } from '../payments/service.js';
import { startTrackingProducts } from '../products/tracking.js';
import { loadPositions, savePositions } from '../stock/service.js';
import { assertBelowOrderLimit } from '../subscriptions/limits.js';
import { recordShipment } from '../traceability/shipments.js';
import { moveConsignedLines } from './consigned-lines.js';
import { enforceCreditLimit } from './credit-limit.js';
import { appendOrderRevision, getVerifiedOrder } from './order-revisions.js';
import { postOrderEntry, storePayment } from './postings.js';
import { prepareOrder, readOrderReferences } from './prepare-order.js';
import { applyPrepayments } from './prepay-order.js';
import { receivePurchaseLines } from './purchase-stock.js';
import {
  assertNoShortage,
  drawSaleLines,
  listSaleShortages,
} from './sale-stock.js';
import { sendSale } from './send-sale.js';

export const CONSENT_FLAGS = ['allowNegativeStock', 'allowOverCreditLimit'];

/** Posts the amounts paid at issue. Returns the order's `payments` and `paidCents`. */
async function postInitialPayments(transaction, order, tenders, occurredAt) {
  const paidCents = sumBy(tenders, tender => tender.amountCents);
  assertOrderAcceptsPayment(order, paidCents);
  const payments = [];
  for (const { account, ...tender } of tenders) {
    const payment = await storePayment(
      transaction,
      {
        ...tender,
        id: randomUUID(),
        counterpartyId: order.counterpartyId,
        side: LEDGER_SIDES[order.direction],
        occurredAt,
      },
      account,
    );
    payments.push({ ...payment, allocatedCents: payment.amountCents });
  }
  return { payments, paidCents };
}

/** Stores the order with its ledger entry, then the payments made at issue, and its first revision. */
async function storeOrder(
  transaction,
  input,
  { unpaidOrder, tenders, chainHead },
) {
  const { totalCents, occurredAt, businessDate } = unpaidOrder;
  postOrderEntry(transaction, unpaidOrder, {
    kind: 'order',
    amountCents: totalCents,
    occurredAt,
    businessDate,
  });
  // A replacement keeps the original's date, but the money that it adds changes hands now.
  const paidAt = input.replacedOrder ? transaction.now : occurredAt;
  const order = await appendOrderRevision(
    transaction,
    {
      ...unpaidOrder,
      ...(await postInitialPayments(transaction, unpaidOrder, tenders, paidAt)),
    },
    'issue',
    chainHead,
  );
  insertOrder(transaction, order);
  insertDeposits(transaction, order);
  for (const { id: paymentId, amountCents } of order.payments) {
    insertAllocation(transaction, {
      paymentId,
      orderId: order.id,
      amountCents,
    });
  }
  return applyPrepayments(transaction, order, input);
}

/** False for a paid sale, and for a replacement that leaves its customer owing no more. */
function increasesDebt(sale, replacedOrder) {
  const isSameCustomer = replacedOrder?.counterpartyId === sale.counterpartyId;
  return sale.dueCents > (isSameCustomer ? replacedOrder.dueCents : 0);
}

function readSaleState(transaction, input) {
  return Promise.all([
    loadPositions(
      transaction,
      input.lines.map(line => line.productId),
    ),
    readOrderReferences(transaction, input),
  ]);
}

async function postSale(
  transaction,
  input,
  statePromise = readSaleState(transaction, input),
) {
  const [positions, references] = await statePromise;
  const { counterparty, productsById, consignedLots } = references;
  const preparation = await prepareOrder(transaction, input, references);
  const { unpaidOrder, tenders } = preparation;
  const shortages = listSaleShortages(input, { productsById, positions });
  if (!input.allowNegativeStock) {
    assertNoShortage(shortages);
  }
  const lines = drawSaleLines(unpaidOrder, { productsById, positions });
  const order = await storeOrder(transaction, input, {
    ...preparation,
    unpaidOrder: { ...unpaidOrder, lines },
  });
  savePositions(transaction, positions);
  moveConsignedLines(transaction, order, consignedLots);
  if (increasesDebt(order, input.replacedOrder)) {
    await enforceCreditLimit(transaction, order, {
      counterparty,
      addedCents:
        order.totalCents - sumBy(tenders, tender => tender.amountCents),
      hasConsent: input.allowOverCreditLimit,
    });
  }
  await notifyStockOversold(transaction, order, shortages);
  publishEvent(transaction, 'order_issued', { orderId: order.id });
  // The recipient lookup shares the round trip of the enqueued writes.
  return counterparty.phone || counterparty.linkedBusinessId
    ? sendSale(transaction, order, input.replacedOrder)
    : order;
}

async function postPurchase(transaction, input) {
  if (input.startTracking) {
    await startTrackingProducts(transaction, input.lines);
  }
  const { lines } = await recordShipment(
    transaction,
    'order',
    input,
    input.lines,
  );
  const references = await readOrderReferences(transaction, input);
  const preparation = await prepareOrder(
    transaction,
    { ...input, lines },
    references,
  );
  const order = await storeOrder(transaction, input, preparation);
  await receivePurchaseLines(transaction, order, references.productsById);
  return order;
}

/**
 * Issues a parsed `OrderInput` in a transaction that holds the business lock. A replacement adds
 * `replacedOrder`, the original as it was before its payments were released.
 */
export function postOrder(transaction, input, saleStatePromise) {
  return input.direction === 'sale'
    ? postSale(transaction, input, saleStatePromise)
    : postPurchase(transaction, input);
}

export function issueOrder(context, input) {
  return createIdempotently(context, {
    operation: 'issueOrder',
    content: omit(input, CONSENT_FLAGS),
    prefetch: transaction =>
      input.direction === 'sale' ? readSaleState(transaction, input) : null,
    async create(transaction, saleStatePromise) {
      await assertBelowOrderLimit(transaction);
      return postOrder(transaction, input, saleStatePromise);
    },
    load: getVerifiedOrder,
  });
}
