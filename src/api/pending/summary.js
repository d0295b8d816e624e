import { addDays } from '@dawnstall/domain/dates';
import { sumBy } from '@dawnstall/domain/decimal';
import { listPendingOrders } from './orders';

/** Also moves the dates forward to `today`, for a summary that was cached on an earlier day. */
export function applyQueueToSummary(summary, items, today) {
  const orders = listPendingOrders(items);
  const sales = [
    ...summary.dailySales,
    ...orders.map(order => ({ ...order, orderCount: 1 })),
  ];
  const endDate = today > summary.businessDate ? today : summary.businessDate;
  const dailySales = summary.dailySales.map((_, index, days) => {
    const businessDate = addDays(endDate, index + 1 - days.length);
    const daySales = sales.filter(sale => sale.businessDate === businessDate);
    return {
      businessDate,
      orderCount: sumBy(daySales, sale => sale.orderCount),
      totalCents: sumBy(daySales, sale => sale.totalCents),
      paidCents: sumBy(daySales, sale => sale.paidCents),
    };
  });
  return {
    ...summary,
    businessDate: endDate,
    hasOrders: summary.hasOrders || orders.length > 0,
    receivableCents:
      summary.receivableCents + sumBy(orders, order => order.dueCents),
    dailySales,
  };
}
