import { t } from 'i18next';
import { formatAmount, formatQty } from '../../utils/formatNumbers';

export function formatEntryTitle({ kind, side, isCorrection }) {
  return t(
    [
      `statements.${isCorrection ? 'corrections' : 'kinds'}.${kind}`,
      'statements.categories.adjustments',
    ],
    { context: side },
  );
}

/** A payment may cover several orders, so it shows its method instead of an order number. */
export function formatEntryReference({ method, orderNumber }) {
  return method ? t(`payments.methods.${method}`) : orderNumber;
}

function createDetail(name, description, cents) {
  return { name, description, amount: formatAmount(cents) };
}

/** Returns the `{ name, description, amount }` rows that add up to the entry's amount, if it has any. */
export function listEntryDetails({
  lines,
  discountCents,
  creditLines,
  crates,
}) {
  return [
    ...lines.map(({ productName, qty, unit, unitPriceCents, lineCents }) =>
      createDetail(
        productName,
        `${formatQty(qty, unit)} × ${formatAmount(unitPriceCents)}`,
        lineCents,
      ),
    ),
    ...(discountCents > 0
      ? [createDetail(t('statements.discount'), '', -discountCents)]
      : []),
    ...creditLines.map(({ productName, kind, qty, unit, amountCents }) =>
      createDetail(
        productName,
        kind === 'allowance'
          ? t('statements.allowance')
          : t('statements.returned', { qty: formatQty(qty, unit) }),
        -amountCents,
      ),
    ),
    ...crates.map(({ name, count, depositCents }) =>
      createDetail(
        name,
        count > 0
          ? t('statements.cratesLent', { count })
          : t('statements.cratesReturned', { count: -count }),
        depositCents,
      ),
    ),
  ];
}

export function countEntryDetails({
  lines,
  discountCents,
  creditLines,
  crates,
}) {
  return (
    lines.length + creditLines.length + crates.length + Math.sign(discountCents)
  );
}
