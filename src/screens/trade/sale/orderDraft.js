// The state of the sale form, and its conversions to and from a queue item.
import { sumBy } from '@dawnstall/domain/decimal';
import { parseTypedAmount } from '@dawnstall/domain/money';
import {
  assertOrderAcceptsPayment,
  calculateLineCents,
  calculateOrderTotals,
} from '@dawnstall/domain/orders';
import { pick } from 'es-toolkit';
import { createPendingOrder } from '../../../api/pending/orders';
import { tryParse } from '../../../components/forms/schemas';
import { formatAmountInput } from '../../../utils/formatNumbers';

/** The methods whose payments travel with a queued sale. */
export const PAID_NOW_METHODS = ['cash', 'wechat', 'alipay'];

/** `paymentMode` is `credit`, `part` (see `partTender`) or the method that pays in full. */
export const EMPTY_DRAFT = {
  counterparty: null,
  lines: [],
  discountText: '',
  paymentMode: null,
  partTender: null,
};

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

/** Builds the argument of `submitRecord`. Throws `RuleError` when the draft breaks a rule. */
export function buildSaleRequest(id, draft) {
  const { discountCents, totalCents } = calculateTotals(draft);
  const payments = listTenders(draft, totalCents);
  assertOrderAcceptsPayment(
    { totalCents, paidCents: 0 },
    sumBy(payments, payment => payment.amountCents),
  );
  return {
    type: 'sale',
    body: {
      id,
      direction: 'sale',
      counterpartyId: draft.counterparty.id,
      lines: draft.lines.map(line =>
        pick(line, ['productId', 'qty', 'unit', 'unitPriceCents']),
      ),
      discountCents,
      payments,
      occurredAt: draft.occurredAt ?? new Date().toISOString(),
    },
    labels: {
      counterparty: pick(draft.counterparty, ['name', 'isWalkIn']),
      lines: draft.lines.map(line =>
        pick(line, ['productName', 'offInventory']),
      ),
    },
    dependencyIds: [
      draft.counterparty.id,
      ...draft.lines.map(line => line.productId),
    ],
  };
}

export function createDraftFromQueueItem(queueItem) {
  const order = createPendingOrder(queueItem);
  const [tender = null] = queueItem.body.payments;
  const paidMode = order.dueCents === 0 ? tender?.method : 'part';
  return {
    counterparty: { id: order.counterpartyId, ...order.counterparty },
    lines: order.lines,
    discountText: formatAmountInput(order.discountCents),
    paymentMode: tender ? paidMode : 'credit',
    partTender: tender,
    occurredAt: order.occurredAt,
  };
}
