// The state of an order form. It is stored on the device, so a new field must be optional.
import { sumBy } from '@dawnstall/domain/decimal';
import { parseTypedAmount } from '@dawnstall/domain/money';
import {
  assertOrderAcceptsPayment,
  calculateLineCents,
  calculateOrderTotals,
} from '@dawnstall/domain/orders';
import { clamp, isNil, memoize, omitBy, partition, pick } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { tryParse } from '../../../components/forms/schemas';

/** The `counterparty` of a receipt of own harvest or opening stock. */
export const NO_SUPPLIER = { id: 'none' };

const LINE_INPUT_FIELDS = [
  'productId',
  'consignedLotId',
  'qty',
  'unit',
  'unitPriceCents',
  'origin',
  'packageCount',
  'grossWeights',
  'tare',
];

/** Returns the fields of a counterparty that a draft stores. */
export function pickCounterpartyFields(counterparty) {
  return pick(counterparty, ['id', 'name', 'isWalkIn']);
}

/** Returns an empty draft for `counterpartyId`, or undefined if `counterparties` lacks it. */
export function createCounterpartyDraft(counterparties, counterpartyId) {
  const counterparty = counterparties?.find(({ id }) => id === counterpartyId);
  return (
    counterparty && {
      ...createEmptyDraft(),
      counterparty: pickCounterpartyFields(counterparty),
    }
  );
}

/**
 * `paymentMode` is `credit`, `part` or the method that pays in full. The optional fields are:
 * - `deposits`: the order's crate deposits, each with its `crateTypeName`
 * - `roundingStepCents`: replaces `discountText` with the discount that rounds the total down
 * - `tenders`: the amounts handed over, of which cash may exceed what is due. An older draft has
 *   one `partTender` instead.
 * - `skipsPrepayment`: leaves the counterparty's prepayment unused
 * - `replacedOrder`: the `counterpartyId`, `payments` and `dueCents` of the order being corrected
 * - `appointmentId`, `certUrl` and `originUrl`: the shipment of a receipt
 * - `occurredAt` when backdated, `heldAt` when held, and a purchase's `startTracking`
 *
 * The form adds `prepaymentBalanceCents` from the counterparty's current balance.
 */
export function createEmptyDraft() {
  return {
    id: createUuid(),
    counterparty: null,
    lines: [],
    discountText: '',
    paymentMode: null,
  };
}

/** Until the user chooses, a walk-in pays cash and anyone else buys on credit. */
export function getPaymentMode({ paymentMode, counterparty }) {
  return paymentMode ?? (counterparty?.isWalkIn ? 'cash' : 'credit');
}

export function getTenders({ paymentMode, tenders, partTender }) {
  return tenders ?? (paymentMode === 'part' ? [partTender] : []);
}

const getLineCents = memoize(calculateLineCents, { cache: new WeakMap() });

/** Memoised, because the total and each round-off option need it on every key press. */
const calculateSubtotalCents = memoize(lines => sumBy(lines, getLineCents), {
  cache: new WeakMap(),
});

export function calculateUndiscountedCents({ lines, deposits = [] }) {
  return (
    calculateSubtotalCents(lines) +
    sumBy(deposits, deposit => deposit.count * deposit.unitPriceCents)
  );
}

/** Returns the discount that makes the total a multiple of `stepCents`, unless the goods become free. */
export function calculateRoundingCents(
  draft,
  stepCents = draft.roundingStepCents,
) {
  const discountCents = calculateUndiscountedCents(draft) % stepCents;
  return discountCents < calculateSubtotalCents(draft.lines)
    ? discountCents
    : 0;
}

const calculateTotals = memoize(
  draft => {
    const discountCents = draft.roundingStepCents
      ? calculateRoundingCents(draft)
      : parseTypedAmount(draft.discountText.trim() || '0');
    return calculateOrderTotals({ ...draft, discountCents });
  },
  { cache: new WeakMap() },
);

/** Splits `tenders` into `payments` and `changeCents`. Only cash gives change. */
export function applyTenders(tenders, payableCents) {
  const [[cashTender], otherTenders] = partition(
    tenders,
    ({ method }) => method === 'cash',
  );
  const receivedCents = cashTender?.amountCents ?? 0;
  const otherCents = sumBy(otherTenders, tender => tender.amountCents);
  const cashCents = clamp(payableCents - otherCents, 0, receivedCents);
  return {
    payments: [
      { method: 'cash', amountCents: cashCents },
      ...otherTenders,
    ].filter(payment => payment.amountCents > 0),
    paidCents: cashCents + otherCents,
    changeCents: receivedCents - cashCents,
  };
}

function listTenders(draft, payableCents) {
  const paymentMode = getPaymentMode(draft);
  const tenders = getTenders(draft);
  if (paymentMode === 'credit' || paymentMode === 'part') {
    return paymentMode === 'part' ? tenders : [];
  }
  const receivedCents = sumBy(tenders, tender => tender.amountCents);
  return [
    { method: paymentMode, amountCents: Math.max(payableCents, receivedCents) },
  ];
}

/** Another counterparty takes only the payments that were recorded by hand for this order alone. */
function calculateCarriedCents(replacedOrder, counterpartyId) {
  const payments = replacedOrder.payments.filter(
    ({ source, amountCents, allocatedCents }) =>
      counterpartyId === replacedOrder.counterpartyId ||
      (source === 'manual' && allocatedCents === amountCents),
  );
  return sumBy(payments, payment => payment.allocatedCents);
}

/** Returns the part of the balance of `counterpartyId` that saving the correction will cancel. */
export function getReplacedDebtCents({ replacedOrder }, counterpartyId) {
  return replacedOrder && replacedOrder.counterpartyId === counterpartyId
    ? replacedOrder.dueCents
    : 0;
}

/** `payableCents` is what carried payments and the prepayment leave for the tenders. */
function calculatePayment(draft, totalCents) {
  const { counterparty, replacedOrder, prepaymentBalanceCents = 0 } = draft;
  const carriedCents = replacedOrder
    ? calculateCarriedCents(replacedOrder, counterparty.id)
    : 0;
  const openCents = Math.max(totalCents - carriedCents, 0);
  const prepaymentCents = draft.skipsPrepayment
    ? 0
    : Math.min(prepaymentBalanceCents, openCents);
  const payableCents = openCents - prepaymentCents;
  return {
    carriedCents,
    prepaymentCents,
    payableCents,
    ...applyTenders(listTenders(draft, payableCents), payableCents),
  };
}

/** Returns the live figures. While the totals have an `errorText`, the discount is left out. */
export function calculateDraftFigures(draft) {
  const { value: totals, errorText } = tryParse(() => calculateTotals(draft));
  const totalCents = totals?.totalCents ?? calculateUndiscountedCents(draft);
  return { totalCents, errorText, ...calculatePayment(draft, totalCents) };
}

/**
 * Builds an `OrderInput` without `direction`. Throws `RuleError` when the draft breaks a rule.
 * Unused optional fields are omitted, so that a resent order keeps its idempotency hash.
 */
export function buildOrderInput(draft) {
  const { deposits, discountCents, totalCents } = calculateTotals(draft);
  const { payments, paidCents, payableCents, prepaymentCents } =
    calculatePayment(draft, totalCents);
  assertOrderAcceptsPayment(
    { totalCents: payableCents, paidCents: 0 },
    paidCents,
  );
  return {
    id: draft.id,
    counterpartyId: draft.counterparty.id,
    lines: draft.lines.map(line =>
      omitBy(pick(line, LINE_INPUT_FIELDS), isNil),
    ),
    ...(deposits.length > 0 && {
      deposits: deposits.map(deposit =>
        pick(deposit, ['crateTypeId', 'count', 'unitPriceCents']),
      ),
    }),
    discountCents,
    payments,
    ...(prepaymentCents > 0 && { prepaymentCents }),
    occurredAt: draft.occurredAt,
  };
}

export function listDependencyIds({ counterparty, lines }) {
  return [counterparty.id, ...lines.map(line => line.productId)];
}
