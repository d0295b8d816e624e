import { prorateCents } from '@dawnstall/domain/money';
import { MILLI_PER_UNIT, parseQty } from '@dawnstall/domain/quantity';
import { formatInstant } from '../../utils/formatDates';
import { formatUnitPrice } from '../../utils/formatNumbers';

export const MISSING_FIGURE = '–';

/** The unit cost is rounded for display only. */
export function formatUnitCost(totalCents, qty, unit) {
  const qtyMilli = parseQty(qty);
  return qtyMilli > 0
    ? formatUnitPrice(prorateCents(totalCents, MILLI_PER_UNIT, qtyMilli), unit)
    : MISSING_FIGURE;
}

/** A lot is known by the time at which it arrived. */
export function formatLotName(lot, business) {
  return formatInstant(lot.receivedAt, business, 'monthDayTime');
}
