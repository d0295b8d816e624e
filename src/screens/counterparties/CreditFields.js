import {
  DEFAULT_PAYMENT_TERM_DAYS,
  MAX_PAYMENT_TERM_DAYS,
} from '@dawnstall/domain/credit';
import { RuleError } from '@dawnstall/domain/errors';
import { useTranslation } from 'react-i18next';
import { AmountField, NumberField } from '../../components/forms/fields';
import {
  createAmountSchema,
  createFieldSchema,
} from '../../components/forms/schemas';

function parseTermDays(typedText) {
  const text = typedText.normalize('NFKC');
  if (!/^\d+$/.test(text) || Number(text) > MAX_PAYMENT_TERM_DAYS) {
    throw new RuleError(
      'payment_terms_invalid',
      `text (${text}) is not a day count up to ${MAX_PAYMENT_TERM_DAYS}`,
      {
        maxDays: MAX_PAYMENT_TERM_DAYS,
      },
    );
  }
  return Number(text);
}

export const creditFieldSchemas = {
  creditLimitCents: createAmountSchema({ emptyValue: null }),
  paymentTermDays: createFieldSchema(parseTermDays, { emptyValue: null }),
};

export function CreditFields() {
  const { t } = useTranslation();
  return (
    <>
      <AmountField
        name="creditLimitCents"
        label={t('counterparties.creditLimit')}
        placeholder={t('counterparties.noCreditLimit')}
        hint={t('counterparties.creditLimitHint')}
      />
      <NumberField
        name="paymentTermDays"
        label={t('counterparties.paymentTerms')}
        placeholder={String(DEFAULT_PAYMENT_TERM_DAYS)}
        hint={t('counterparties.paymentTermsHint')}
        suffix={t('counterparties.days')}
        inputMode="numeric"
      />
    </>
  );
}
