// Adds the queued sales and losses to a lot's results and buyers. A draw is the part of one that
// comes from the lot: `{ kind, qtyMilli, revenueCents, costCents }`, and a sale's `order`.
import { distributeCommission } from '@dawnstall/domain/consignments';
import { sumBy } from '@dawnstall/domain/decimal';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { groupBy, orderBy, partition } from 'es-toolkit';
import { listPendingConsignedMovements } from './consignments';

export function listConsignedLotDraws(items, lot) {
  return listPendingConsignedMovements(items, [lot]).map(movement => ({
    kind: movement.kind,
    order: movement.order,
    qtyMilli: parseQty(movement.qty),
    revenueCents: movement.amountCents,
    costCents: 0,
  }));
}

function sumDrawnQty(draws, initialQty = '0') {
  return serializeQty(
    parseQty(initialQty) + sumBy(draws, draw => draw.qtyMilli),
  );
}

function calculateOwnedProfit(profit, sales, losses) {
  const revenueCents =
    profit.revenueCents + sumBy(sales, sale => sale.revenueCents);
  const costCents = profit.costCents + sumBy(sales, sale => sale.costCents);
  const lossCents = profit.lossCents + sumBy(losses, loss => loss.costCents);
  const profitCents = revenueCents - costCents - lossCents;
  return { revenueCents, costCents, lossCents, profitCents };
}

/** The commission is rounded once for the whole consignment, so it cannot be added sale by sale. */
function calculateConsignedProfit({ commission, lots }, lotId) {
  // A demoted member's consignment can lose its `commission` before the trace loses its `profit`.
  if (!commission) {
    return undefined;
  }
  const lotIndex = lots.findIndex(({ id }) => id === lotId);
  return {
    revenueCents: lots[lotIndex].netSalesCents,
    costCents: 0,
    lossCents: 0,
    profitCents: distributeCommission(commission, lots)[lotIndex],
  };
}

/** A consigned lot has its `consignment`, which already includes the queued records. */
export function applyDrawsToTrace(trace, draws, { id, consignment }) {
  const [sales, losses] = partition(draws, ({ kind }) => kind === 'sale');
  return {
    ...trace,
    soldQty: sumDrawnQty(sales, trace.soldQty),
    lostQty: sumDrawnQty(losses, trace.lostQty),
    profit:
      trace.profit &&
      (consignment
        ? calculateConsignedProfit(consignment, id)
        : calculateOwnedProfit(trace.profit, sales, losses)),
  };
}

function createBuyer({ counterpartyId, counterparty }, counterparties) {
  return {
    ...counterparty,
    id: counterpartyId,
    phone: counterparties?.find(({ id }) => id === counterpartyId)?.phone,
    qty: '0',
    orderCount: 0,
    orders: [],
  };
}

/** Returns the buyers with the largest quantity first. `counterparties` supply a new one's phone. */
export function applyDrawsToBuyers(buyers, draws, counterparties) {
  const buyersById = new Map(buyers.map(buyer => [buyer.id, buyer]));
  const drawsByOrderId = groupBy(
    draws.filter(({ kind }) => kind === 'sale'),
    draw => draw.order.id,
  );
  for (const orderDraws of Object.values(drawsByOrderId)) {
    const [{ order }] = orderDraws;
    const buyer =
      buyersById.get(order.counterpartyId) ??
      createBuyer(order, counterparties);
    if (!buyer.orders.some(({ id }) => id === order.id)) {
      buyersById.set(buyer.id, {
        ...buyer,
        qty: sumDrawnQty(orderDraws, buyer.qty),
        orderCount: buyer.orderCount + 1,
        orders: [{ ...order, qty: sumDrawnQty(orderDraws) }, ...buyer.orders],
      });
    }
  }
  return orderBy(
    [...buyersById.values()],
    [buyer => parseQty(buyer.qty), 'id'],
    ['desc', 'desc'],
  );
}
