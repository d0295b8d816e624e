// A measure is a figure that a report charts: the `field` of its totals and buckets, with its axis.
// `prefersLower` colours a rise as unfavourable, and null leaves it neutral.
import { serializeAmount } from '@dawnstall/domain/money';
import { t } from 'i18next';
import { AMOUNT_AXIS } from '../../components/charts/BarChart';
import {
  formatAmount,
  formatPercent,
  formatUnitPrice,
} from '../../utils/formatNumbers';

const NO_VALUE = '–';
/** A larger rise is shown as an amount. */
const MAX_CHANGE_RATIO = 9.99;
const MIN_COMPACT_TICK_CENTS = 100_000;

function formatAmountChange(difference, previousValue) {
  const ratio = difference / previousValue;
  return previousValue > 0 && ratio <= MAX_CHANGE_RATIO
    ? formatPercent(ratio)
    : formatAmount(difference);
}

export function createAmountMeasure(name, prefersLower, field = 'amountCents') {
  return {
    ...AMOUNT_AXIS,
    name,
    field,
    prefersLower,
    formatChange: formatAmountChange,
  };
}

function formatPriceTick(cents) {
  return cents < MIN_COMPACT_TICK_CENTS
    ? serializeAmount(cents)
    : AMOUNT_AXIS.formatTick(cents);
}

/** The axis spans at least a tenth of `averageCents`, so that its tick labels differ. */
export function createPriceMeasure(unit, averageCents = 0) {
  return {
    ...createAmountMeasure('price', true, 'unitPriceCents'),
    minSpan: Math.max(10, averageCents / 10),
    formatTick: formatPriceTick,
    formatValue: cents =>
      cents === null ? NO_VALUE : formatUnitPrice(cents, unit),
  };
}

export function formatRate(rate) {
  return rate === null ? NO_VALUE : formatPercent(rate);
}

export const MARGIN = createAmountMeasure('margin', false, 'marginCents');

const LOSS_RATE = {
  name: 'lossRate',
  field: 'rate',
  prefersLower: true,
  minSpan: 0.05,
  formatValue: formatRate,
  formatTick: rate => `${Math.round(rate * 100)}%`,
  formatChange: difference =>
    t('reports.points', { points: (difference * 100).toFixed(1) }),
};

/** The first measure of each report is its amount. */
export const REPORT_MEASURES = {
  profit: [createAmountMeasure('profit', false)],
  sales: [createAmountMeasure('sales', false), MARGIN],
  losses: [createAmountMeasure('losses', true), LOSS_RATE],
  expenses: [createAmountMeasure('expenses', true)],
  purchases: [createAmountMeasure('purchases', null)],
};
