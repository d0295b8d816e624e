// The parts of the receipt model that describe goods, crates and the credits against them.
import { sumBy } from './decimal.js';
import { MILLI_PER_UNIT, parseQty } from './quantity.js';
import { createRows, formatCents, MISSING_VALUE } from './receipt-rows.js';
import { convertQty, convertUnitPrice, listCompatibleUnits } from './units.js';

const QTY_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });

function formatCount(count, unit, labels) {
  const unitName =
    (count !== 1 && labels.pluralUnits[unit]) || labels.units[unit];
  return `${QTY_FORMAT.format(count)}${labels.unitSeparator}${unitName}`;
}

export function formatQty(qtyMilli, unit, labels) {
  return formatCount(qtyMilli / MILLI_PER_UNIT, unit, labels);
}

/** Jin is not a legal trade unit, so kg comes first. */
function listQuantities({ qty, unit }, labels) {
  return listCompatibleUnits(unit).map(targetUnit =>
    formatQty(convertQty(parseQty(qty), unit, targetUnit), targetUnit, labels),
  );
}

/** Weighings stay in the line's unit, so that the buyer can compare them with the scale. */
function formatWeighing({ packageCount, grossWeights, tare, unit }, labels) {
  if (!grossWeights?.length) {
    return {};
  }
  const tareMilli = packageCount && tare ? parseQty(tare) : 0;
  return {
    weighings:
      grossWeights.length > 1 &&
      grossWeights.map(weight => QTY_FORMAT.format(Number(weight))).join(' + '),
    gross: tareMilli && formatQty(sumBy(grossWeights, parseQty), unit, labels),
    tare:
      tareMilli &&
      `${packageCount} × ${QTY_FORMAT.format(Number(tare))} = ${formatQty(packageCount * tareMilli, unit, labels)}`,
  };
}

export function createLine(line, labels) {
  // A price per kg converts to jin only with rounding, so it is not converted.
  const priceUnits = line.unit === 'jin' ? ['kg', 'jin'] : [line.unit];
  return {
    name: line.productName,
    details: createRows(
      {
        packageCount: line.packageCount && String(line.packageCount),
        ...formatWeighing(line, labels),
        origin: line.origin ?? MISSING_VALUE,
      },
      labels,
    ),
    quantities: listQuantities(line, labels),
    unitPrices: priceUnits.map(
      unit =>
        `${formatCents(convertUnitPrice(line.unitPriceCents, line.unit, unit))}/${labels.units[unit]}`,
    ),
    amount: formatCents(line.lineCents),
  };
}

/** Returns the rows between the goods and the total, or none when those are equal. */
export function createAdjustmentRows(order, labels) {
  const { subtotalCents, discountCents, deposits = [] } = order;
  const rows = [
    ...createRows(
      { discount: discountCents > 0 && formatCents(-discountCents) },
      labels,
    ),
    ...deposits.map(({ crateTypeName, count, unitPriceCents, lineCents }) => ({
      label: `${labels.deposit} · ${crateTypeName}`,
      note: `${formatCount(count, 'crate', labels)} × ${formatCents(unitPriceCents)}`,
      value: formatCents(lineCents),
    })),
  ];
  return rows.length > 0
    ? [{ label: labels.subtotal, value: formatCents(subtotalCents) }, ...rows]
    : [];
}

function formatCreditedQty({ qty, count }, line, labels) {
  if (qty && line) {
    return listQuantities({ qty, unit: line.unit }, labels).join(' = ');
  }
  return count ? formatCount(count, 'crate', labels) : undefined;
}

/** A waiver tells how the order was settled, so `isPublic` omits it. */
export function createCreditRows(order, { isPublic, labels }) {
  const { lines, deposits = [], creditNotes = [] } = order;
  const credits = creditNotes
    .flatMap(creditNote => creditNote.lines)
    .filter(({ kind }) => !(isPublic && kind === 'waiver'));
  const netCents =
    order.totalCents - sumBy(credits, credit => credit.amountCents);
  return [
    ...credits.map(credit => {
      const line = [...lines, ...deposits].find(
        ({ id }) => id === credit.lineId,
      );
      const kindLabel = labels.credits[credit.kind];
      return {
        label: line
          ? `${kindLabel} · ${line.productName ?? line.crateTypeName}`
          : kindLabel,
        note: formatCreditedQty(credit, line, labels),
        value: formatCents(-credit.amountCents),
      };
    }),
    ...createRows(
      { netTotal: credits.length > 0 && formatCents(netCents) },
      labels,
    ),
  ];
}
