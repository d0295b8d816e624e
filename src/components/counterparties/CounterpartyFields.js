import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { useBusinessLookupQuery } from '../../api/linkedTrades';
import { TextField, useFormField } from '../forms/fields';
import { createPhoneSchema, createUniqueNameSchema } from '../forms/schemas';
import { Notice } from '../Notice';

export function useCounterpartySchema(counterpartyId) {
  const counterparties = useCounterpartiesQuery().data ?? [];
  return z.looseObject({
    name: createUniqueNameSchema(counterparties, counterpartyId),
    phone: createPhoneSchema({ emptyValue: null }),
  });
}

/** Names the business that the typed phone owns, so that a mistyped number is noticed. */
function BusinessMatchNotice() {
  const { t } = useTranslation();
  const phone = createPhoneSchema().safeParse(useFormField('phone').value).data;
  const name = useBusinessLookupQuery(phone).data?.maskedName;
  return name ? (
    <Notice message={t('linkedTrades.phoneMatch', { name })} />
  ) : null;
}

/** The sales of a counterparty that `isLinked` go to its linked business, whatever its phone. */
export function CounterpartyFields({ shouldFocus, isLinked }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="name"
        label={t('counterparties.name')}
        placeholder={t('counterparties.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={shouldFocus}
      />
      <TextField
        name="phone"
        label={t('counterparties.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
      />
      {isLinked ? (
        <Notice tone="neutral" message={t('linkedTrades.linkedPhoneHint')} />
      ) : (
        <BusinessMatchNotice />
      )}
    </>
  );
}
