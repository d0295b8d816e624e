import { sumBy } from './decimal.js';
import { InputError } from './errors.js';
import { MAX_BASIS_POINTS } from './limits.js';
import { distributeCents, prorateCents } from './money.js';
import { MILLI_PER_UNIT, parseQty, serializeQty } from './quantity.js';
import { convertQty } from './units.js';

export const CONSIGNMENT_STATUSES = ['open', 'closed', 'settled', 'voided'];
export const WEIGHT_UNITS = ['kg', 'jin'];
export const FEE_KINDS = ['freight', 'unloading', 'entry_fee', 'other_fee'];
export const CHARGE_KINDS = [...FEE_KINDS, 'advance'];
export const CONSIGNED_MOVEMENT_KINDS = [
  'sale',
  'sale_cancellation',
  'return_to_stock',
  'return_as_waste',
  'allowance',
  'loss',
  'loss_void',
];
export const MAX_CONSIGNMENT_LOTS = 50;
export const MAX_CONSIGNMENT_CHARGES = 200;

/** Throws when one of `lots` lacks the measure that `commission` is charged on. */
export function assertCommissionApplies({ kind }, lots) {
  if (
    kind === 'per_weight' &&
    lots.some(lot => !WEIGHT_UNITS.includes(lot.unit))
  ) {
    throw new InputError(
      'commission_needs_weight',
      `commission.kind (${kind}) requires every lot in kg or jin`,
    );
  }
  if (kind === 'per_package' && lots.some(lot => !lot.packageCount)) {
    throw new InputError(
      'commission_needs_packages',
      `commission.kind (${kind}) requires a packageCount on every lot`,
    );
  }
}

/** A quantity that was recorded without a package count converts at the lot's average package. */
function calculatePackageCounts(lot, isClosed) {
  if (!lot.packageCount) {
    return {
      soldPackageCount: null,
      lostPackageCount: null,
      remainingPackageCount: null,
      shrinkagePackageCount: null,
    };
  }
  const estimateCount = qty =>
    prorateCents(lot.packageCount, parseQty(qty), parseQty(lot.qty));
  const soldPackageCount =
    lot.soldPackageCount + estimateCount(lot.uncountedSoldQty);
  const lostPackageCount =
    lot.lostPackageCount + estimateCount(lot.uncountedLostQty);
  const balanceCount = lot.packageCount - soldPackageCount - lostPackageCount;
  return {
    soldPackageCount,
    lostPackageCount,
    remainingPackageCount: isClosed ? 0 : balanceCount,
    shrinkagePackageCount: isClosed ? balanceCount : 0,
  };
}

/** Goods returned as waste stay in `soldQty`, but earned nothing. */
function calculateKeptMilli({ soldQty, wasteQty }) {
  return parseQty(soldQty) - parseQty(wasteQty);
}

/**
 * Derives a lot's figures from the sums of its movements, so that qty = sold + lost + remaining +
 * shrinkage. Remaining and shrinkage are negative when more was sold than received.
 */
export function calculateLotFigures(lot, isClosed) {
  const balanceMilli =
    parseQty(lot.qty) - parseQty(lot.soldQty) - parseQty(lot.lostQty);
  const netSalesCents = lot.salesCents - lot.creditCents;
  const keptMilli = calculateKeptMilli(lot);
  return {
    remainingQty: serializeQty(isClosed ? 0 : balanceMilli),
    shrinkageQty: serializeQty(isClosed ? balanceMilli : 0),
    ...calculatePackageCounts(lot, isClosed),
    netSalesCents,
    averagePriceCents:
      keptMilli > 0
        ? prorateCents(netSalesCents, MILLI_PER_UNIT, keptMilli)
        : null,
  };
}

/** Returns the measure of a lot that `commission` is charged on: cents, thousandths or packages. */
function calculateCommissionBase({ kind, unit }, lot) {
  if (kind === 'percentage') {
    return lot.netSalesCents;
  }
  if (kind === 'per_package') {
    return lot.soldPackageCount ?? 0;
  }
  return WEIGHT_UNITS.includes(lot.unit)
    ? convertQty(calculateKeptMilli(lot), lot.unit, unit)
    : 0;
}

/** Rounds once, on the whole consignment. */
function calculateCommissionCents(commission, lots) {
  const base = sumBy(lots, lot => calculateCommissionBase(commission, lot));
  if (commission.kind === 'percentage') {
    return prorateCents(base, commission.basisPoints, MAX_BASIS_POINTS);
  }
  return commission.kind === 'per_weight'
    ? prorateCents(commission.rateCents, base, MILLI_PER_UNIT)
    : commission.rateCents * base;
}

/** Returns each lot's share of the commission. */
export function distributeCommission(commission, lots) {
  return distributeCents(
    calculateCommissionCents(commission, lots),
    lots.map(lot => calculateCommissionBase(commission, lot)),
  );
}

/** Returns the cumulative totals. `amountCents` is owed to the consignor, or by them if negative. */
export function calculateConsignmentTotals({ commission, lots, charges }) {
  const sumCharges = kinds =>
    sumBy(charges, ({ kind, amountCents, voidedAt }) =>
      kinds.includes(kind) && !voidedAt ? amountCents : 0,
    );
  const netSalesCents = sumBy(lots, lot => lot.netSalesCents);
  const commissionCents = calculateCommissionCents(commission, lots);
  const feeCents = sumCharges(FEE_KINDS);
  const advanceCents = sumCharges(['advance']);
  return {
    netSalesCents,
    commissionCents,
    feeCents,
    advanceCents,
    amountCents: netSalesCents - commissionCents - feeCents - advanceCents,
  };
}

/**
 * Returns what a settlement posts: the cumulative `totals` less those of the previous settlement.
 * The settlements of a consignment therefore add up to its totals, without rounding drift.
 */
export function calculateSettlementChanges(totals, settledTotals) {
  return Object.fromEntries(
    Object.entries(totals).map(([fieldName, cents]) => [
      fieldName,
      cents - (settledTotals?.[fieldName] ?? 0),
    ]),
  );
}

export function isLotInUse({ soldQty, lostQty }) {
  return parseQty(soldQty) + parseQty(lostQty) > 0;
}
