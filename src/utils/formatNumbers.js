import { serializeAmount } from '@dawnstall/domain/money';
import { t } from 'i18next';

const MINUS_SIGN = '−';

function groupThousands(decimalText) {
  return decimalText.replace(/\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** Removes the trailing zeros of a decimal string: `12.500` gives `12.5`, and `3.00` gives `3`. */
export function trimDecimal(decimalText) {
  return decimalText.includes('.')
    ? decimalText.replace(/\.?0*$/, '')
    : decimalText;
}

/** Formats cents as `¥1,234.50` or `−¥1,234.50`. */
export function formatAmount(amountCents) {
  const sign = amountCents < 0 ? MINUS_SIGN : '';
  return `${sign}¥${groupThousands(serializeAmount(Math.abs(amountCents)))}`;
}

/** Formats cents as the text of an input, which is empty for zero. */
export function formatAmountInput(amountCents) {
  return amountCents ? serializeAmount(amountCents) : '';
}

/** Formats cents for a chart axis: `15k` in English, `1.5万` in Chinese. */
export function formatCompactAmount(amountCents) {
  const yuan = amountCents / 100;
  const scales = t('formats.compactScales', { returnObjects: true });
  const { divisor = 1, suffix = '' } =
    scales.find(scale => Math.round(Math.abs(yuan)) >= scale.divisor) ?? {};
  return `${trimDecimal((yuan / divisor).toFixed(2))}${suffix}`;
}

/** Formats a fraction as `12.5%`. */
export function formatPercent(fraction) {
  return `${(fraction * 100).toFixed(1).replace('-', MINUS_SIGN)}%`;
}

export function formatUnit(unit, count = 1) {
  return t(`formats.units.${unit}`, { count });
}

/** Formats a decimal string with its unit, such as `9,748.5 jin` or `12 boxes`. */
export function formatQty(qty, unit) {
  return t('formats.quantity', {
    qty: groupThousands(trimDecimal(qty)).replace('-', MINUS_SIGN),
    unit: formatUnit(unit, Math.abs(Number(qty))),
  });
}

export function formatUnitPrice(unitPriceCents, unit) {
  return `${formatAmount(unitPriceCents)}/${formatUnit(unit)}`;
}
