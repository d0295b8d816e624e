// The state of an order form. It is stored on the device, so a new field must be optional.
import { sumBy } from '@dawnstall/domain/decimal';
import { parseTypedAmount } from '@dawnstall/domain/money';
import {
  assertOrderAcceptsPayment,
  calculateLineCents,
  calculateOrderTotals,
} from '@dawnstall/domain/orders';
import { pick } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { tryParse } from '../../../components/forms/schemas';

/** The `counterparty` of a receipt of own harvest or opening stock. */
export const NO_SUPPLIER = { id: 'none' };

/** Returns the fields of a counterparty that a draft stores. */
export function pickCounterpartyFields(counterparty) {
  return pick(counterparty, ['id', 'name', 'isWalkIn']);
}

/**
 * `paymentMode` is `credit`, `part` (see `partTender`) or the method that pays in full. A backdated
 * draft also has `occurredAt`, and a purchase may have `startTracking`.
 */
export function createEmptyDraft() {
  return {
    id: createUuid(),
    counterparty: null,
    lines: [],
    discountText: '',
    paymentMode: null,
    partTender: null,
  };
}

/** Until the user chooses, a walk-in pays cash and anyone else buys on credit. */
export function getPaymentMode({ paymentMode, counterparty }) {
  return paymentMode ?? (counterparty?.isWalkIn ? 'cash' : 'credit');
}

function calculateTotals({ lines, discountText }) {
  return calculateOrderTotals({
    lines,
    discountCents: parseTypedAmount(discountText.trim() || '0'),
  });
}

function listTenders(draft, totalCents) {
  const paymentMode = getPaymentMode(draft);
  if (paymentMode === 'credit' || totalCents === 0) {
    return [];
  }
  return [
    paymentMode === 'part'
      ? draft.partTender
      : { method: paymentMode, amountCents: totalCents },
  ];
}

/** Returns the live figures. While the totals have an `errorText`, the discount is left out. */
export function calculateDraftFigures(draft) {
  const { value: totals, errorText } = tryParse(() => calculateTotals(draft));
  const totalCents =
    totals?.totalCents ?? sumBy(draft.lines, calculateLineCents);
  const paidCents = sumBy(
    listTenders(draft, totalCents),
    tender => tender.amountCents,
  );
  return { totalCents, paidCents, errorText };
}

/** Builds an `OrderInput` without `direction`. Throws `RuleError` when the draft breaks a rule. */
export function buildOrderInput(draft) {
  const { discountCents, totalCents } = calculateTotals(draft);
  const payments = listTenders(draft, totalCents);
  assertOrderAcceptsPayment(
    { totalCents, paidCents: 0 },
    sumBy(payments, payment => payment.amountCents),
  );
  return {
    id: draft.id,
    counterpartyId: draft.counterparty.id,
    lines: draft.lines.map(line =>
      pick(line, ['productId', 'qty', 'unit', 'unitPriceCents', 'origin']),
    ),
    discountCents,
    payments,
    occurredAt: draft.occurredAt,
  };
}

export function listDependencyIds({ counterparty, lines }) {
  return [counterparty.id, ...lines.map(line => line.productId)];
}
