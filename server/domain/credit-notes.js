// Values credits against an order that has its `lines`, `deposits` and earlier `creditNotes`.
import { sumBy } from './decimal.js';
import { InputError, RuleError } from './errors.js';
import { prorateCents } from './money.js';
import {
  assertOrderNotCancelled,
  calculateDueCents,
  calculatePayableCents,
} from './orders.js';
import { parseQty, parseTypedQty, serializeQty } from './quantity.js';

export const RETURN_KINDS = ['return_to_stock', 'return_as_waste'];
export const GOODS_CREDIT_KINDS = [...RETURN_KINDS, 'allowance'];
export const CREDIT_KINDS = [...GOODS_CREDIT_KINDS, 'crate_return', 'waiver'];

const EMPTY_CREDIT = { lineId: null, qty: null, count: null };

function listCredits(order) {
  return order.creditNotes.flatMap(creditNote => creditNote.lines);
}

function sumCreditCents(credits) {
  return sumBy(credits, credit => credit.amountCents);
}

/**
 * Returns the `qtyMilli` and `amountCents` of a goods line that can still be credited. A waiver
 * names no line, so it limits the order's goods as a whole.
 */
export function calculateLineRemainder(
  order,
  line,
  credits = listCredits(order),
) {
  const lineCredits = credits.filter(credit => credit.lineId === line.id);
  const lineCents =
    line.lineCents - line.discountCents - sumCreditCents(lineCredits);
  const goodsCents =
    order.subtotalCents -
    order.discountCents -
    sumCreditCents(credits.filter(credit => credit.kind !== 'crate_return'));
  return {
    qtyMilli:
      parseQty(line.qty) -
      sumBy(lineCredits, credit => parseQty(credit.qty ?? '0')),
    amountCents: Math.max(0, Math.min(lineCents, goodsCents)),
  };
}

/** Returns how many crates of one of the order's `deposits` have not been returned. */
export function calculateOutstandingCount(
  order,
  deposit,
  credits = listCredits(order),
) {
  return (
    deposit.count -
    sumBy(credits, ({ lineId, count }) => (lineId === deposit.id ? count : 0))
  );
}

function valueAllowance({ lineId, amountCents }, remainder) {
  if (amountCents > remainder.amountCents) {
    throw new RuleError(
      'credit_exceeds_value',
      `amountCents (${amountCents}) exceeds remainingCents (${remainder.amountCents})`,
      { lineId, remainingCents: remainder.amountCents },
    );
  }
  return { amountCents };
}

function valueReturn({ lineId, qty }, remainder, line) {
  const qtyMilli = parseTypedQty(qty, line.unit);
  if (qtyMilli > remainder.qtyMilli) {
    const remainingQty = serializeQty(remainder.qtyMilli);
    throw new RuleError(
      'credit_exceeds_qty',
      `qty (${qty}) exceeds remainingQty (${remainingQty})`,
      { lineId, remainingQty, unit: line.unit },
    );
  }
  // Rounding the running total makes the returns of a whole line sum to its value.
  const lineMilli = parseQty(line.qty);
  const returnedMilli = lineMilli - remainder.qtyMilli;
  const netCents = line.lineCents - line.discountCents;
  const valueCents =
    prorateCents(netCents, returnedMilli + qtyMilli, lineMilli) -
    prorateCents(netCents, returnedMilli, lineMilli);
  return {
    qty: serializeQty(qtyMilli),
    amountCents: Math.min(valueCents, remainder.amountCents),
  };
}

function valueGoodsCredit(order, request, credits) {
  const { lineId, kind } = request;
  const line = order.lines.find(({ id }) => id === lineId);
  if (!line) {
    throw new RuleError(
      'line_not_in_order',
      `order (${order.id}) has no line (${lineId})`,
    );
  }
  const [fieldName, valueCredit] =
    kind === 'allowance'
      ? ['amountCents', valueAllowance]
      : ['qty', valueReturn];
  if (!request[fieldName]) {
    throw new InputError(
      'credit_note_empty',
      `kind (${kind}) requires ${fieldName}`,
    );
  }
  return {
    ...EMPTY_CREDIT,
    kind,
    lineId,
    ...valueCredit(request, calculateLineRemainder(order, line, credits), line),
  };
}

export function assertCratesOutstanding(count, outstandingCount) {
  if (count > outstandingCount) {
    throw new RuleError(
      'crate_return_exceeds_balance',
      `count (${count}) exceeds outstandingCount (${outstandingCount})`,
      { outstandingCount },
    );
  }
}

/** Returns one credit for each deposit that the crates come from, at that deposit's rate. */
function valueCrateReturn(order, { crateTypeId, count }, credits) {
  const crateCredits = [];
  let unmatchedCount = count;
  let uncreditedCents = order.totalCents - sumCreditCents(credits);
  for (const deposit of order.deposits) {
    const matchedCount = Math.min(
      unmatchedCount,
      calculateOutstandingCount(order, deposit, credits),
    );
    if (deposit.crateTypeId === crateTypeId && matchedCount > 0) {
      // A deposit that was waived is not credited a second time.
      const amountCents = Math.min(
        matchedCount * deposit.unitPriceCents,
        uncreditedCents,
      );
      crateCredits.push({
        ...EMPTY_CREDIT,
        kind: 'crate_return',
        lineId: deposit.id,
        count: matchedCount,
        amountCents,
      });
      unmatchedCount -= matchedCount;
      uncreditedCents -= amountCents;
    }
  }
  assertCratesOutstanding(count, count - unmatchedCount);
  return crateCredits;
}

function summarizeCredits(order, lines) {
  const totalCents = sumCreditCents(lines);
  return {
    lines,
    totalCents,
    depositCents: sumCreditCents(
      lines.filter(credit => credit.kind === 'crate_return'),
    ),
    excessCents: Math.max(0, totalCents - calculateDueCents(order)),
  };
}

/**
 * Values a `CreditNoteInput`. Returns its `lines` (goods in the input's order, then crates), its
 * `totalCents`, the `depositCents` within that, and the `excessCents` that becomes a prepayment.
 */
export function calculateCreditNote(order, { lines = [], crateReturns = [] }) {
  assertOrderNotCancelled(order);
  const credits = listCredits(order);
  const earlierCreditCount = credits.length;
  for (const request of lines) {
    credits.push(valueGoodsCredit(order, request, credits));
  }
  for (const request of crateReturns) {
    credits.push(...valueCrateReturn(order, request, credits));
  }
  return summarizeCredits(order, credits.slice(earlierCreditCount));
}

/** Like `calculateCreditNote`, for a part of the amount due that will not be collected. */
export function calculateWaiver(order, amountCents) {
  assertOrderNotCancelled(order);
  const dueCents = calculatePayableCents(order);
  if (amountCents > dueCents) {
    throw new RuleError(
      'waiver_exceeds_due',
      `amountCents (${amountCents}) exceeds dueCents (${dueCents})`,
      { dueCents },
    );
  }
  return summarizeCredits(order, [
    { ...EMPTY_CREDIT, kind: 'waiver', amountCents },
  ]);
}
