import { addDays } from '@dawnstall/domain/dates';
import { sumBy } from '@dawnstall/domain/decimal';
import { groupBy, mapValues, omit } from 'es-toolkit';
import { listPendingLosses } from './losses';
import { listPendingOrders } from './orders';

/** Returns what each queued record adds to the totals of its `businessDate`. */
function listPendingTotals(items) {
  return [
    ...listPendingOrders(items).map(order => ({
      businessDate: order.businessDate,
      saleCount: 1,
      saleCents: order.totalCents - order.depositCents,
      consignedSaleCents: sumBy(order.lines, line =>
        line.consignedLotId ? line.lineCents - line.discountCents : 0,
      ),
      salePaidCents: Math.min(
        order.paidCents,
        order.totalCents - order.depositCents,
      ),
      saleDueCents: order.dueCents,
    })),
    ...listPendingLosses(items).map(loss => ({
      businessDate: loss.businessDate,
      lossCents: loss.valueCents,
    })),
    ...items
      .filter(
        ({ type, body }) => type === 'financeEntry' && body.kind === 'expense',
      )
      .map(({ body }) => ({
        businessDate: body.date,
        expenseCents: body.amountCents,
      })),
  ];
}

function addWalkInSales({ saleCount, dueCents }, orders) {
  const sales = orders.filter(
    order => order.counterparty.isWalkIn && order.dueCents > 0,
  );
  return {
    saleCount: saleCount + sales.length,
    dueCents: dueCents + sumBy(sales, sale => sale.dueCents),
  };
}

/**
 * Also moves the dates forward to `today`, for a summary that was cached on an earlier day.
 * A field that the server omitted stays omitted.
 */
export function applyQueueToSummary(summary, items, today) {
  const orders = listPendingOrders(items);
  const totalsByDate = groupBy(
    [...summary.days, ...listPendingTotals(items)],
    totals => totals.businessDate,
  );
  const endDate = today > summary.businessDate ? today : summary.businessDate;
  const days = summary.days.map((day, index) => {
    const businessDate = addDays(endDate, index + 1 - summary.days.length);
    return {
      businessDate,
      ...mapValues(omit(day, ['businessDate']), (_, fieldName) =>
        sumBy(
          totalsByDate[businessDate] ?? [],
          totals => totals[fieldName] ?? 0,
        ),
      ),
    };
  });
  return {
    ...summary,
    businessDate: endDate,
    hasOrders: summary.hasOrders || orders.length > 0,
    ...('receivableCents' in summary && {
      receivableCents:
        summary.receivableCents + sumBy(orders, order => order.dueCents),
    }),
    ...('unpaidWalkInSales' in summary && {
      unpaidWalkInSales: addWalkInSales(summary.unpaidWalkInSales, orders),
    }),
    days,
  };
}
