import { sumBy } from '@dawnstall/domain/decimal';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { t } from 'i18next';
import { joinCaption } from '../../utils/formatNames';
import {
  formatAmount,
  formatQty,
  formatUnit,
  trimDecimal,
} from '../../utils/formatNumbers';

function formatNetQty({ qty, unit, grossWeights }) {
  const weighings = grossWeights ?? [];
  const grossMilli = sumBy(weighings, parseQty);
  const tareMilli = grossMilli - parseQty(qty);
  if (weighings.length <= 1 && tareMilli <= 0) {
    return formatQty(qty, unit);
  }
  const gross = weighings.map(trimDecimal).join(' + ');
  const tare = trimDecimal(serializeQty(tareMilli));
  return t('formats.quantity', {
    qty: tareMilli > 0 ? `(${gross} − ${tare})` : `(${gross})`,
    unit: formatUnit(unit),
  });
}

/** Returns `10 kg × ¥4.50`, or for a weighed line `5 crates · (266.5 − 15) jin × ¥2.35`. */
export function formatLineCalculation(line) {
  return joinCaption(
    line.packageCount && t('orders.packageCount', { count: line.packageCount }),
    `${formatNetQty(line)} × ${formatAmount(line.unitPriceCents)}`,
  );
}
