import { randomUUID } from 'node:crypto';
import { sumBy } from '@dawnstall/domain/decimal';
import {
  assertOrderAcceptsPayment,
  calculateOrderTotals,
  deriveOrderReference,
} from '@dawnstall/domain/orders';
import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { omit } from 'es-toolkit';
import { createRecordMetadata } from '../../business-time.js';
import { createIdempotently } from '../../db/transactions.js';
import { publishEvent } from '../../realtime/events.js';
import { getCounterparty } from '../counterparties/service.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { notifyStockOversold } from '../notifications/stock-oversold.js';
import { allocateOrderNumber, insertOrder } from '../orders/service.js';
import { insertAllocation } from '../payments/service.js';
import { getProductsById } from '../products/service.js';
import { startTrackingProducts } from '../products/tracking.js';
import { loadPositions, savePositions } from '../stock/service.js';
import { assertBelowOrderLimit } from '../subscriptions/limits.js';
import { appendOrderRevision, getVerifiedOrder } from './order-revisions.js';
import { postOrderEntry, storePayment } from './postings.js';
import { receivePurchaseLines } from './purchase-stock.js';
import {
  assertNoShortage,
  drawSaleLines,
  listSaleShortages,
} from './sale-stock.js';
import { sendSale } from './send-sale.js';

function buildOrder(input, { metadata, number, counterparty, productsById }) {
  const lines = input.lines.map(line => {
    const { name, offInventory } = productsById.get(line.productId);
    return {
      id: randomUUID(),
      productName: name,
      origin: null,
      offInventory,
      ...line,
    };
  });
  return {
    id: input.id,
    number,
    reference: deriveOrderReference(input.id),
    direction: input.direction,
    counterpartyId: counterparty.id,
    counterparty: { name: counterparty.name, isWalkIn: counterparty.isWalkIn },
    ...calculateOrderTotals({ lines, discountCents: input.discountCents }),
    paidCents: 0,
    reservedCents: 0,
    paymentAttempts: [],
    link: null,
    needsStockRemoval: false,
    confirmedAt: null,
    cancelledAt: null,
    ...metadata,
  };
}

/** Posts the amounts paid at issue. Returns the order's `payments` and `paidCents`. */
async function postInitialPayments(transaction, order, tenders) {
  const paidCents = sumBy(tenders, tender => tender.amountCents);
  assertOrderAcceptsPayment(order, paidCents);
  const payments = [];
  for (const tender of tenders) {
    const payment = await storePayment(
      transaction,
      {
        ...tender,
        id: randomUUID(),
        counterpartyId: order.counterpartyId,
        side: LEDGER_SIDES[order.direction],
        occurredAt: order.occurredAt,
      },
      await resolvePaymentAccount(transaction, tender),
    );
    payments.push({ ...payment, allocatedCents: payment.amountCents });
  }
  return { payments, paidCents };
}

/** Numbers the order and resolves its counterparty and products. It is not stored yet. */
async function prepareOrder(transaction, input) {
  const metadata = createRecordMetadata(transaction, input.occurredAt);
  const [counterparty, productsById, number] = await Promise.all([
    getCounterparty(transaction, input.counterpartyId),
    getProductsById(
      transaction,
      input.lines.map(line => line.productId),
    ),
    allocateOrderNumber(transaction, {
      ...metadata,
      direction: input.direction,
    }),
  ]);
  const unpaidOrder = buildOrder(input, {
    metadata,
    number,
    counterparty,
    productsById,
  });
  return { unpaidOrder, counterparty, productsById };
}

/** Stores the order with its first revision, its ledger entry and the payments made at issue. */
async function storeOrder(transaction, unpaidOrder, tenders) {
  const order = await appendOrderRevision(
    transaction,
    {
      ...unpaidOrder,
      ...(await postInitialPayments(transaction, unpaidOrder, tenders)),
    },
    'issue',
  );
  // The connection runs these in order, so the order exists before its allocations.
  await Promise.all([
    insertOrder(transaction, order),
    postOrderEntry(transaction, order, {
      kind: 'order',
      amountCents: order.totalCents,
      occurredAt: order.occurredAt,
      businessDate: order.businessDate,
    }),
    ...order.payments.map(payment =>
      insertAllocation(transaction, {
        paymentId: payment.id,
        orderId: order.id,
        amountCents: payment.amountCents,
      }),
    ),
  ]);
  return order;
}

async function postSale(transaction, input) {
  const [{ unpaidOrder, counterparty, productsById }, positions] =
    await Promise.all([
      prepareOrder(transaction, input),
      loadPositions(
        transaction,
        input.lines.map(line => line.productId),
      ),
    ]);
  const shortages = listSaleShortages(input.lines, { productsById, positions });
  if (!input.allowNegativeStock) {
    assertNoShortage(shortages);
  }
  const lines = drawSaleLines(unpaidOrder, { productsById, positions });
  const order = await storeOrder(
    transaction,
    { ...unpaidOrder, lines },
    input.payments,
  );
  await savePositions(transaction, positions);
  await notifyStockOversold(transaction, order, shortages);
  publishEvent(transaction, 'order_issued', { orderId: order.id });
  return counterparty.phone || counterparty.linkedBusinessId
    ? sendSale(transaction, order)
    : order;
}

async function postPurchase(transaction, input) {
  if (input.startTracking) {
    await startTrackingProducts(transaction, input.lines);
  }
  const { unpaidOrder, productsById } = await prepareOrder(transaction, input);
  const order = await storeOrder(transaction, unpaidOrder, input.payments);
  await receivePurchaseLines(transaction, order, productsById);
  return order;
}

/** Issues a parsed `OrderInput` in a transaction that holds the business lock. */
export function postOrder(transaction, input) {
  return input.direction === 'sale'
    ? postSale(transaction, input)
    : postPurchase(transaction, input);
}

export function issueOrder(context, input) {
  return createIdempotently(context, {
    operation: 'issueOrder',
    content: omit(input, ['allowNegativeStock']),
    async create(transaction) {
      await assertBelowOrderLimit(transaction);
      return postOrder(transaction, input);
    },
    load: getVerifiedOrder,
  });
}
