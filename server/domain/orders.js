import { sumBy } from './decimal.js';
import { RuleError } from './errors.js';
import { assertAmountInRange, distributeCents, prorateCents } from './money.js';
import { MILLI_PER_UNIT, parseTypedQty } from './quantity.js';

export const ORDER_DIRECTIONS = ['sale', 'purchase'];
export const ORDER_STATUSES = [
  'issued',
  'confirmed',
  'partially_paid',
  'paid',
  'cancelled',
];
export const ORDER_LINK_STATUSES = [
  'pending',
  'disputed',
  'declined',
  'withdrawn',
  'confirmed',
];

// Crockford's base 32 omits the letters that are misread as digits.
const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function calculateLineCents({ qty, unit, unitPriceCents }) {
  return prorateCents(unitPriceCents, parseTypedQty(qty, unit), MILLI_PER_UNIT);
}

/**
 * Returns the order's totals, its `lines` with `lineCents` and their share of the discount, and its
 * `deposits` with `lineCents`. Deposits are in the total, but outside the subtotal and the discount.
 */
export function calculateOrderTotals({
  lines,
  deposits = [],
  discountCents = 0,
}) {
  const lineAmounts = lines.map(calculateLineCents);
  const subtotalCents = sumBy(lineAmounts, lineCents => lineCents);
  assertAmountInRange('subtotalCents', subtotalCents);
  if (discountCents > subtotalCents) {
    throw new RuleError(
      'discount_exceeds_subtotal',
      `discountCents (${discountCents}) exceeds subtotalCents (${subtotalCents})`,
    );
  }
  const lineDiscounts = distributeCents(discountCents, lineAmounts);
  const pricedDeposits = deposits.map(deposit => ({
    ...deposit,
    lineCents: deposit.count * deposit.unitPriceCents,
  }));
  const depositCents = sumBy(pricedDeposits, deposit => deposit.lineCents);
  const totalCents = subtotalCents - discountCents + depositCents;
  assertAmountInRange('totalCents', totalCents);
  return {
    lines: lines.map((line, index) => ({
      ...line,
      lineCents: lineAmounts[index],
      discountCents: lineDiscounts[index],
    })),
    deposits: pricedDeposits,
    subtotalCents,
    discountCents,
    depositCents,
    totalCents,
  };
}

export function calculateDueCents({
  totalCents,
  paidCents,
  creditedCents = 0,
  cancelledAt,
}) {
  return cancelledAt ? 0 : totalCents - paidCents - creditedCents;
}

/** True when a sale that leaves `addedCents` unpaid takes the counterparty beyond its limit. */
export function exceedsCreditLimit(
  { creditLimitCents, receivableCents },
  addedCents,
) {
  return (
    addedCents > 0 &&
    receivableCents + addedCents > (creditLimitCents ?? Infinity)
  );
}

/** Returns the part of the amount due that no pending payment has reserved. */
export function calculatePayableCents(order) {
  return Math.max(0, calculateDueCents(order) - (order.reservedCents ?? 0));
}

/** True for another business's sale that is not in the recipient's ledger. */
export function isIncomingOrder({ direction, link }) {
  return (
    direction === 'purchase' && Boolean(link) && link.status !== 'confirmed'
  );
}

/** True for an order that is in both businesses' ledgers, and whose changes are mirrored. */
export function isSharedOrder({ link }) {
  return link?.status === 'confirmed';
}

/** True for a purchase that its seller issued, and that only the seller may change. */
export function isReceivedOrder({ direction, link }) {
  return direction === 'purchase' && Boolean(link);
}

export function deriveOrderStatus(order) {
  if (order.cancelledAt) {
    return 'cancelled';
  }
  if (calculateDueCents(order) === 0) {
    return 'paid';
  }
  if (order.paidCents > 0) {
    return 'partially_paid';
  }
  return order.confirmedAt ? 'confirmed' : 'issued';
}

export function assertOrderNotCancelled({ id, cancelledAt }) {
  if (cancelledAt) {
    throw new RuleError('order_cancelled', `order (${id}) is cancelled`);
  }
}

export function assertNotSettlement({ id, kind }) {
  if (kind === 'settlement') {
    throw new RuleError(
      'settlement_fixed',
      `order (${id}) is a settlement, which only another settlement changes`,
    );
  }
}

export function assertOrderAcceptsPayment(order, amountCents) {
  assertOrderNotCancelled(order);
  const dueCents = calculatePayableCents(order);
  if (amountCents > dueCents) {
    throw new RuleError(
      'payment_exceeds_due',
      `amountCents (${amountCents}) exceeds dueCents (${dueCents})`,
      { dueCents },
    );
  }
}

export function assertOrderCancellable({
  id,
  paidCents,
  reservedCents,
  creditNotes = [],
}) {
  if (creditNotes.length > 0) {
    throw new RuleError(
      'order_has_credits',
      `order (${id}) has ${creditNotes.length} credit notes`,
    );
  }
  if (reservedCents > 0) {
    throw new RuleError(
      'order_has_pending_payment',
      `order (${id}) has reservedCents (${reservedCents})`,
      { reservedCents },
    );
  }
  if (paidCents > 0) {
    throw new RuleError(
      'order_has_payments',
      `order (${id}) has paidCents (${paidCents})`,
      {
        paidCents,
      },
    );
  }
}

/** Derives the four-character reference that identifies an order before it has a number. */
export function deriveOrderReference(orderId) {
  return orderId
    .slice(-8)
    .match(/../g)
    .map(
      hexByte =>
        REFERENCE_ALPHABET[parseInt(hexByte, 16) % REFERENCE_ALPHABET.length],
    )
    .join('');
}
