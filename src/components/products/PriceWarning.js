import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../utils/formatNumbers';
import { Notice } from '../Notice';

/** A price this many times above or below the reference price probably has a misplaced decimal point. */
const SUSPICIOUS_PRICE_RATIO = 5;

/** Returns `priceCents` with its decimal point moved, if it is implausible beside `referenceCents`. */
export function suggestPriceCents(priceCents, referenceCents) {
  if (!priceCents || !referenceCents) {
    return undefined;
  }
  const ratio = referenceCents / priceCents;
  return Math.max(ratio, 1 / ratio) < SUSPICIOUS_PRICE_RATIO
    ? undefined
    : Math.round(priceCents * 10 ** Math.round(Math.log10(ratio)));
}

/** Warns of a price for which `suggestPriceCents` has a correction, and offers that correction. */
export function PriceWarning({ priceCents, referenceCents, onChange }) {
  const { t } = useTranslation();
  const suggestedCents = suggestPriceCents(priceCents, referenceCents);
  return (
    <Notice
      tone="warning"
      message={t('prices.decimalWarning', {
        amount: formatAmount(referenceCents),
      })}
      action={{
        label: t('prices.use', { amount: formatAmount(suggestedCents) }),
        onPress: () => onChange(suggestedCents),
      }}
    />
  );
}
