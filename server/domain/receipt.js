// The receipt model: an order as translated, formatted text, ready for any output medium.
import { addMilliseconds } from './dates.js';
import { serializeAmount } from './money.js';
import { calculateDueCents, deriveOrderReference } from './orders.js';
import { MILLI_PER_UNIT, parseQty } from './quantity.js';
import { RECEIPT_LABELS } from './receipt-labels.js';
import { convertQty, convertUnitPrice, listCompatibleUnits } from './units.js';

const MISSING_VALUE = '—';
const AMOUNT_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
});
const QTY_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

function formatCents(amountCents) {
  return `${amountCents < 0 ? '-' : ''}¥${AMOUNT_FORMAT.format(Math.abs(amountCents) / 100)}`;
}

function formatLocalTime(instant, { utcOffsetMinutes }) {
  return addMilliseconds(instant, utcOffsetMinutes * 60_000)
    .slice(0, 16)
    .replace('T', ' ');
}

/** Returns a `{ label, value }` row for each field of `valuesByName` that has a value. */
function createRows(valuesByName, labels) {
  return Object.entries(valuesByName)
    .filter(([, value]) => value)
    .map(([name, value]) => ({ label: labels[name], value }));
}

function formatLineQty(line, unit, labels) {
  const qty = convertQty(parseQty(line.qty), line.unit, unit) / MILLI_PER_UNIT;
  const unitName =
    (qty !== 1 && labels.pluralUnits[unit]) || labels.units[unit];
  return `${QTY_FORMAT.format(qty)}${labels.unitSeparator}${unitName}`;
}

/** Jin is not a legal trade unit, so kg comes first in `quantities` and `unitPrices`. */
function createLine(line, labels) {
  // A price per kg converts to jin only with rounding, so it is not converted.
  const priceUnits = line.unit === 'jin' ? ['kg', 'jin'] : [line.unit];
  return {
    name: line.productName,
    details: createRows({ origin: line.origin ?? MISSING_VALUE }, labels),
    quantities: listCompatibleUnits(line.unit).map(unit =>
      formatLineQty(line, unit, labels),
    ),
    unitPrices: priceUnits.map(
      unit =>
        `${formatCents(convertUnitPrice(line.unitPriceCents, line.unit, unit))}/${labels.units[unit]}`,
    ),
    amount: formatCents(line.lineCents),
  };
}

function createAdjustmentRows({ subtotalCents, discountCents }, labels) {
  return discountCents > 0
    ? createRows(
        {
          subtotal: formatCents(subtotalCents),
          discount: formatCents(-discountCents),
        },
        labels,
      )
    : [];
}

function createPaymentRows(order, labels) {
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
    ...createRows({ due: dueCents > 0 && formatCents(dueCents) }, labels),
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
  const kind = order.isAltered ? 'altered' : order.status;
  const isHidden = isPublic && kind !== 'cancelled';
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
      },
      labels,
    ),
    lines: order.lines.map(line => createLine(line, labels)),
    adjustmentRows: createAdjustmentRows(order, labels),
    total: formatCents(order.totalCents),
    totalInCapitals: formatCapitals(serializeAmount(order.totalCents), {
      outSymbol: false,
      forceZheng: true,
    }),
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
