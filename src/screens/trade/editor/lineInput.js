// Converts between an order line and the texts of its keypad fields: count, qty, tare and price.
import { sumBy } from '@dawnstall/domain/decimal';
import { RuleError } from '@dawnstall/domain/errors';
import {
  assertAmountInRange,
  parseTypedAmount,
  serializeAmount,
} from '@dawnstall/domain/money';
import { calculateLineCents } from '@dawnstall/domain/orders';
import {
  getQtyDecimalPlaces,
  MILLI_PER_UNIT,
  parseQty,
  parseTypedQty,
  serializeQty,
} from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { calculateNetQty, MAX_WEIGHINGS } from '@dawnstall/domain/weighing';
import { parsePackageCount } from '../../../components/forms/schemas';
import { trimDecimal } from '../../../utils/formatNumbers';

export function formatLineTexts({
  packageCount,
  grossWeights,
  qty,
  tare,
  unitPriceCents,
}) {
  return {
    qty: (grossWeights?.length ? grossWeights : [qty])
      .map(trimDecimal)
      .join('+'),
    count: String(packageCount ?? ''),
    tare: trimDecimal(tare ?? ''),
    price: serializeAmount(unitPriceCents),
  };
}

/** Splits `53.2+52.8+` into its non-zero terms. */
export function listTerms(qtyText) {
  return qtyText.split('+').filter(Number);
}

export function formatTermSum(qtyText) {
  return qtyText.includes('+')
    ? trimDecimal(serializeQty(sumBy(listTerms(qtyText), parseQty)))
    : qtyText;
}

function assertWeighingValid({ grossWeights, qty }) {
  if (grossWeights.length > MAX_WEIGHINGS) {
    throw new RuleError(
      'too_many_weighings',
      `grossWeights has more than ${MAX_WEIGHINGS} items`,
      { maxCount: MAX_WEIGHINGS },
    );
  }
  if (parseQty(qty) <= 0) {
    throw new RuleError(
      'tare_exceeds_gross',
      `net qty (${qty}) is not positive`,
    );
  }
}

/** Throws `RuleError` when the texts break a rule. Without `isWeighed`, it ignores the tare. */
export function parseLine(texts, { unit, isWeighed }) {
  const weights = listTerms(texts.qty).map(term =>
    serializeQty(parseTypedQty(term, unit)),
  );
  const packageCount = parsePackageCount(texts.count) || undefined;
  const line = {
    qty: serializeQty(sumBy(weights, parseQty)),
    unit,
    unitPriceCents: parseTypedAmount(texts.price || '0'),
    packageCount,
  };
  if (isWeighed && weights.length > (packageCount ? 0 : 1)) {
    line.grossWeights = weights;
    if (packageCount && Number(texts.tare)) {
      line.tare = serializeQty(parseTypedQty(texts.tare, unit));
    }
    line.qty = calculateNetQty(line);
    assertWeighingValid(line);
  }
  const lineCents = calculateLineCents(line);
  assertAmountInRange('lineCents', lineCents);
  return { ...line, lineCents };
}

export function convertTareText(tareText, fromUnit, toUnit) {
  const tareMilli = convertQty(parseQty(tareText), fromUnit, toUnit);
  return (
    tareText &&
    trimDecimal(
      (tareMilli / MILLI_PER_UNIT).toFixed(getQtyDecimalPlaces(toUnit)),
    )
  );
}
