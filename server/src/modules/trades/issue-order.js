import { randomUUID } from 'node:crypto';
import { sumBy } from '@dawnstall/domain/decimal';
import {
  assertOrderAcceptsPayment,
  calculateOrderTotals,
  deriveOrderReference,
} from '@dawnstall/domain/orders';
import { createRecordMetadata } from '../../business-time.js';
import { createIdempotently } from '../../db/transactions.js';
import { getCounterparty } from '../counterparties/service.js';
import { allocateOrderNumber, insertOrder } from '../orders/service.js';
import { allocatePayment } from '../payments/service.js';
import { getProductsById } from '../products/service.js';
import { loadPositions, savePositions } from '../stock/service.js';
import { appendOrderRevision, getVerifiedOrder } from './order-revisions.js';
import { postOrderEntry, postPayment } from './postings.js';
import { assertNoShortage, drawSaleLines } from './sale-stock.js';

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
    const input = { ...tender, id: randomUUID(), occurredAt: order.occurredAt };
    const payment = await postPayment(transaction, order, input);
    payments.push({ ...payment, allocatedCents: payment.amountCents });
  }
  return { payments, paidCents };
}

async function postOrder(transaction, input, { allowNegativeStock }) {
  const metadata = createRecordMetadata(transaction, input.occurredAt);
  const productIds = input.lines.map(line => line.productId);
  const [counterparty, productsById, positions, number] = await Promise.all([
    getCounterparty(transaction, input.counterpartyId),
    getProductsById(transaction, productIds),
    loadPositions(transaction, productIds),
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
  if (!allowNegativeStock) {
    assertNoShortage(input.lines, { productsById, positions });
  }
  const order = await appendOrderRevision(
    transaction,
    {
      ...unpaidOrder,
      lines: drawSaleLines(unpaidOrder, { productsById, positions }),
      ...(await postInitialPayments(transaction, unpaidOrder, input.payments)),
    },
    'issue',
  );
  // The connection runs these in order, so the order exists before its allocations.
  await Promise.all([
    insertOrder(transaction, order),
    savePositions(transaction, positions),
    postOrderEntry(transaction, order, {
      ...metadata,
      kind: 'order',
      amountCents: order.totalCents,
    }),
    ...order.payments.map(payment =>
      allocatePayment(transaction, payment, order.id),
    ),
  ]);
  return order;
}

export function issueOrder(context, { allowNegativeStock, ...input }) {
  return createIdempotently(context, {
    operation: 'issueOrder',
    content: input,
    create: transaction =>
      postOrder(transaction, input, { allowNegativeStock }),
    load: getVerifiedOrder,
  });
}
