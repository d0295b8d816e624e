// A consignment's figures as translated text, for the screens, the image and the PDF.
import { CHARGE_KINDS } from '@dawnstall/domain/consignments';
import { sumBy } from '@dawnstall/domain/decimal';
import { parseQty } from '@dawnstall/domain/quantity';
import { compact, groupBy } from 'es-toolkit';
import { t } from 'i18next';
import {
  formatAmount,
  formatQty,
  formatUnitPrice,
} from '../../utils/formatNumbers';

export function formatCommission({ kind, basisPoints, rateCents, unit }) {
  if (kind === 'percentage') {
    return `${basisPoints / 100}%`;
  }
  return kind === 'per_weight'
    ? formatUnitPrice(rateCents, unit)
    : t('consignments.perPackage', { amount: formatAmount(rateCents) });
}

export function formatPackageCount(count) {
  return count ? t('orders.packageCount', { count }) : null;
}

/**
 * Names `amountCents`, which is positive when the consignee owes it, for a reader in `role`. An
 * amount that `isSettled` may have been paid, so it is called proceeds instead of a debt.
 */
export function formatAmountLabel(amountCents, role, isSettled) {
  return t(
    `consignments.${isSettled ? 'proceedsLabels' : 'amountLabels'}.${role}`,
    { context: amountCents < 0 ? 'negative' : undefined },
  );
}

/** Returns the `{ name, label, qty, packageCount }` parts that add up to the lot's received quantity. */
export function listLotParts(lot, isClosed) {
  return ['sold', 'lost', isClosed ? 'shrinkage' : 'remaining'].map(name => {
    const qty = lot[`${name}Qty`];
    return {
      name,
      label: t(`consignments.parts.${parseQty(qty) < 0 ? 'surplus' : name}`),
      qty,
      packageCount: lot[`${name}PackageCount`],
    };
  });
}

/** Returns the `{ label, value }` rows of what a lot earned. */
export function listLotSalesRows({
  unit,
  wasteQty,
  creditCents,
  netSalesCents,
  averagePriceCents,
}) {
  return compact([
    parseQty(wasteQty) > 0 && {
      label: t('consignments.returnedAsWaste'),
      value: formatQty(wasteQty, unit),
    },
    creditCents > 0 && {
      label: t('consignments.credits'),
      value: formatAmount(-creditCents),
    },
    { label: t('consignments.netSales'), value: formatAmount(netSalesCents) },
    {
      label: t('consignments.averagePrice'),
      value:
        averagePriceCents === null
          ? '–'
          : formatUnitPrice(averagePriceCents, unit),
    },
  ]);
}

/** Returns the `{ label, value }` rows that add up to the amount owed, less any `settledCents`. */
export function listAmountRows({ totals, commission, charges }, settledCents) {
  const chargesByKind = groupBy(
    charges.filter(charge => !charge.voidedAt),
    charge => charge.kind,
  );
  return compact([
    [t('consignments.netSales'), totals.netSalesCents],
    [
      t('consignments.commissionAt', { rate: formatCommission(commission) }),
      -totals.commissionCents,
    ],
    ...CHARGE_KINDS.map(
      kind =>
        chargesByKind[kind] && [
          t(`consignments.chargeKinds.${kind}`),
          -sumBy(chargesByKind[kind], charge => charge.amountCents),
        ],
    ),
    settledCents && [t('consignments.settledEarlier'), -settledCents],
  ]).map(([label, cents]) => ({ label, value: formatAmount(cents) }));
}
