import { formatColumnLetters } from '@dawnstall/domain/imports';
import { t } from 'i18next';
import { formatCategory } from '../../components/products/categories';
import { formatError } from '../../utils/formatError';
import { formatPhone, joinCaption } from '../../utils/formatNames';
import {
  formatAmount,
  formatQty,
  formatUnit,
  formatUnitPrice,
} from '../../utils/formatNumbers';

function formatProductLines(product) {
  const { unit, category, defaultPriceCents, tare, qty, costCents } = product;
  const cost =
    costCents > 0
      ? t('imports.cost', { amount: formatAmount(costCents) })
      : t('imports.noCost');
  return [
    joinCaption(
      defaultPriceCents > 0
        ? formatUnitPrice(defaultPriceCents, unit)
        : t('imports.noPrice', { unit: formatUnit(unit) }),
      category && formatCategory(category),
      tare && t('imports.tare', { qty: formatQty(tare, unit) }),
    ),
    product.offInventory
      ? t('products.offInventory')
      : joinCaption(
          t('products.onHand', { qty: formatQty(qty, unit) }),
          Number(qty) > 0 && cost,
          product.origin,
        ),
  ];
}

function formatCounterpartyLines(counterparty) {
  const { phone, creditLimitCents, paymentTermDays } = counterparty;
  const formatDebt = (labelKey, cents) =>
    cents > 0 && `${t(labelKey)} ${formatAmount(cents)}`;
  return [
    joinCaption(
      formatDebt('counterparties.owesYou', counterparty.receivableCents),
      formatDebt('counterparties.youOwe', counterparty.payableCents),
    ),
    joinCaption(
      phone && formatPhone(phone),
      creditLimitCents !== null &&
        t('counterparties.creditLimitAmount', {
          amount: formatAmount(creditLimitCents),
        }),
      paymentTermDays !== null &&
        t('counterparties.termDays', { count: paymentTermDays }),
    ),
  ];
}

/** Returns the captions of a row that has no error. */
export function formatRowLines(kind, { reason, existing, record }) {
  if (reason) {
    return [t(`imports.reasons.${reason}`)];
  }
  if (existing) {
    return [
      t(existing.archived ? 'imports.existsArchived' : 'imports.existsAs', {
        name: existing.name,
      }),
    ];
  }
  return (
    kind === 'products'
      ? formatProductLines(record)
      : formatCounterpartyLines(record)
  ).filter(Boolean);
}

/** Names a cell, such as `Column D · Price · “ask”`. */
export function formatCellLocation({ columnIndex, field, text }) {
  return joinCaption(
    columnIndex !== null &&
      t('imports.column', { letters: formatColumnLetters(columnIndex) }),
    field && t(`imports.fields.${field}`),
    text && `“${text}”`,
  );
}

export function formatCellError(error) {
  const { code, details } = error;
  return code === 'unit_mismatch'
    ? t('imports.unitMismatch', {
        fromUnit: formatUnit(details.fromUnit),
        toUnit: formatUnit(details.toUnit),
      })
    : formatError(error);
}
