// The receipt model: an order as translated, formatted text, ready for any output medium.
import { addMilliseconds } from './dates.js';
import { calculateDueCents, deriveOrderReference } from './orders.js';
import { RECEIPT_LABELS } from './receipt-labels.js';
import {
  createAdjustmentRows,
  createCreditRows,
  createLine,
} from './receipt-lines.js';
import {
  createRows,
  formatCents,
  formatCentsInCapitals,
  MISSING_VALUE,
} from './receipt-rows.js';

function formatLocalTime(instant, { utcOffsetMinutes }) {
  return addMilliseconds(instant, utcOffsetMinutes * 60_000)
    .slice(0, 16)
    .replace('T', ' ');
}

function formatReference(orderId) {
  return orderId && `#${deriveOrderReference(orderId)}`;
}

function createPaymentRows(order, labels) {
  const { prepaymentCents } = order;
  const dueCents = calculateDueCents(order);
  return [
    ...order.payments
      // The payments of a queued sale have no status yet.
      .filter(
        ({ status = 'succeeded', allocatedCents }) =>
          status === 'succeeded' && allocatedCents > 0,
      )
      .map(({ method, allocatedCents }) => ({
        label: `${labels.paid} · ${labels.methods[method]}`,
        value: formatCents(allocatedCents),
      })),
    ...createRows(
      {
        // Only a queued sale has it; the server allocates the earlier payments instead.
        paidFromPrepayment: prepaymentCents > 0 && formatCents(prepaymentCents),
        due: dueCents > 0 && formatCents(dueCents),
      },
      labels,
    ),
  ];
}

/** Walk-in customers share one balance, which is no single buyer's debt. */
function createBalanceRows(customer, labels) {
  if (!customer || customer.isWalkIn) {
    return [];
  }
  const { receivableCents } = customer;
  return createRows(
    {
      receivable: receivableCents > 0 && formatCents(receivableCents),
      prepayment: receivableCents < 0 && formatCents(-receivableCents),
    },
    labels,
  );
}

function createStamp(order, { isPublic, labels }) {
  const status = order.replacedByOrderId ? 'replaced' : order.status;
  const kind = order.isAltered ? 'altered' : status;
  const isHidden = isPublic && !['cancelled', 'replaced'].includes(kind);
  return labels.stamps[kind] && !isHidden
    ? { kind, text: labels.stamps[kind] }
    : null;
}

/**
 * Creates the receipt of `business`'s `order`, which has no `number` or `hash` while it is queued.
 * `url` is its public page. With `isPublic`, nothing tells what is paid or due. `customer` is the
 * buyer's counterparty record, with its balance at the instant `printedAt`.
 *
 * The caller supplies what needs a library: `formatCapitals` is nzh's `toMoney`, and `parsePhone`
 * is libphonenumber's `parsePhoneNumberFromString`.
 */
export function createReceipt(
  {
    order,
    business,
    language,
    customer,
    printedAt,
    url = null,
    isPublic = false,
  },
  { formatCapitals, parsePhone },
) {
  const labels = RECEIPT_LABELS[language];
  const { counterparty, direction } = order;
  const [issuerRole, counterpartyRole] =
    direction === 'sale' ? ['seller', 'buyer'] : ['buyer', 'seller'];
  return {
    language,
    labels,
    title: labels.titles[direction],
    reference: deriveOrderReference(order.id),
    stamp: createStamp(order, { isPublic, labels }),
    issuerName: business.name,
    orderRows: createRows(
      {
        [counterpartyRole]: counterparty?.isWalkIn
          ? labels.walkIn
          : counterparty?.name,
        number: order.number ?? labels.numberPending,
        date: formatLocalTime(order.occurredAt, business),
        replaces: formatReference(order.replacesOrderId),
        replacedBy: formatReference(order.replacedByOrderId),
      },
      labels,
    ),
    lines: order.lines.map(line => createLine(line, labels)),
    adjustmentRows: createAdjustmentRows(order, labels),
    total: formatCents(order.totalCents),
    totalInCapitals: formatCentsInCapitals(order.totalCents, formatCapitals),
    creditRows: createCreditRows(order, { isPublic, labels }),
    paymentRows: isPublic ? [] : createPaymentRows(order, labels),
    balanceRows: createBalanceRows(customer, labels),
    issuerRows: createRows(
      {
        [issuerRole]: business.name,
        market: business.market,
        stallNumber: business.stallNumber ?? MISSING_VALUE,
        contactPhone: business.contactPhone
          ? parsePhone(business.contactPhone).formatNational()
          : MISSING_VALUE,
        address: business.address,
      },
      labels,
    ),
    hash: order.hash ?? null,
    url,
    printNote: printedAt
      ? `${labels.printedAt} ${formatLocalTime(printedAt, business)}`
      : null,
  };
}
