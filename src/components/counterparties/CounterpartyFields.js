import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { TextField } from '../forms/fields';
import { createPhoneSchema, createUniqueNameSchema } from '../forms/schemas';

export function useCounterpartySchema(counterpartyId) {
  const counterparties = useCounterpartiesQuery().data ?? [];
  return z.looseObject({
    name: createUniqueNameSchema(counterparties, counterpartyId),
    phone: createPhoneSchema({ emptyValue: null }),
  });
}

export function CounterpartyFields({ shouldFocus }) {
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
    </>
  );
}
