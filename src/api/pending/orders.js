import { sumBy } from '@dawnstall/domain/decimal';
import {
  calculateDueCents,
  calculateOrderTotals,
  deriveOrderReference,
  deriveOrderStatus,
} from '@dawnstall/domain/orders';
import { memoize, orderBy } from 'es-toolkit';

/** Gives a queued sale the shape of an order from the server, without `number` and the hashes. */
export const createPendingOrder = memoize(
  queueItem => {
    const { body, labels, businessDate, userId } = queueItem;
    const lines = body.lines.map((line, index) => ({
      ...line,
      ...labels.lines[index],
      id: index,
    }));
    const deposits = body.deposits?.map((deposit, index) => ({
      ...deposit,
      ...labels.deposits[index],
      id: deposit.crateTypeId,
    }));
    const payments = body.payments.map((payment, index) => ({
      ...payment,
      id: index,
      allocatedCents: payment.amountCents,
      occurredAt: body.occurredAt,
    }));
    const order = {
      ...body,
      ...calculateOrderTotals({
        lines,
        deposits,
        discountCents: body.discountCents,
      }),
      queueItem,
      businessDate,
      createdBy: userId,
      reference: deriveOrderReference(body.id),
      counterparty: labels.counterparty,
      lineCount: lines.length,
      leadingLines: lines.slice(0, 2),
      paidCents:
        sumBy(payments, payment => payment.amountCents) +
        (body.prepaymentCents ?? 0),
      payments,
      creditedCents: 0,
      creditNotes: [],
    };
    return {
      ...order,
      status: deriveOrderStatus(order),
      dueCents: calculateDueCents(order),
    };
  },
  { cache: new WeakMap() },
);

/** A prepayment is already in the balance, so the part of an order that it pays still raises that. */
export function calculateAddedDebtCents({ dueCents, prepaymentCents = 0 }) {
  return dueCents + prepaymentCents;
}

/** A rejected sale counts too: its goods have left, until the user discards it. */
export function listPendingOrders(items) {
  return items
    .filter(item => item.type === 'sale')
    .map(item => createPendingOrder(item));
}

function matchesSearch(order, search) {
  const texts = [
    order.reference,
    order.counterparty.name,
    ...order.lines.map(line => line.productName),
  ];
  return texts.some(text => text.toLowerCase().includes(search.toLowerCase()));
}

export function listMatchingPendingOrders(
  items,
  { direction, status, counterpartyId, startDate, endDate, search },
) {
  return listPendingOrders(items).filter(
    order =>
      (!direction || order.direction === direction) &&
      (!status ||
        (status === 'unpaid' ? order.dueCents > 0 : order.status === status)) &&
      (!counterpartyId || order.counterpartyId === counterpartyId) &&
      (!startDate || order.businessDate >= startDate) &&
      (!endDate || order.businessDate <= endDate) &&
      (!search || matchesSearch(order, search)),
  );
}

export function applyQueueToOrderPages(pages, items, filter) {
  const storedOrders = pages.flatMap(page => page.items);
  const storedIds = new Set(storedOrders.map(order => order.id));
  const pendingOrders = listMatchingPendingOrders(items, filter).filter(
    ({ id }) => !storedIds.has(id),
  );
  const totalsByDate = Object.fromEntries(
    pages
      .flatMap(page => page.dayTotals)
      .map(totals => [totals.businessDate, totals]),
  );
  for (const order of pendingOrders) {
    const { orderCount = 0, totalCents = 0 } =
      totalsByDate[order.businessDate] ?? {};
    totalsByDate[order.businessDate] = {
      orderCount: orderCount + 1,
      totalCents: totalCents + order.totalCents,
    };
  }
  const orders = orderBy(
    [...pendingOrders, ...storedOrders],
    ['businessDate', 'occurredAt'],
    ['desc'],
  );
  return { orders, totalsByDate };
}
