// The parts that the bookkeeping and transfer forms share.
import { isCashOverdraft, MAX_ENTRY_IMAGES } from '@dawnstall/domain/finance';
import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { parseTypedAmount } from '@dawnstall/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useCapability, useToday } from '../../store/session';
import { sizes, typography } from '../../theme';
import { formatAccountName } from '../../utils/formatNames';
import { formatAmount, formatAmountInput } from '../../utils/formatNumbers';
import { DateField } from '../forms/DateField';
import { AmountField, TextField } from '../forms/fields';
import {
  createFieldSchema,
  createTextSchema,
  requirePositive,
} from '../forms/schemas';
import { ImageField } from '../images/ImageField';
import { Notice } from '../Notice';
import { Text } from '../Text';

export function parseEntryAmount(typedText) {
  return requirePositive(parseTypedAmount(typedText));
}

export const commonFieldsSchema = z.object({
  amountCents: createFieldSchema(parseEntryAmount),
  date: z.string(),
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH, emptyValue: undefined }),
  images: z.array(z.unknown()),
});

export function createCommonValues({
  amountCents,
  date,
  note = '',
  images = [],
}) {
  return { amountCents: formatAmountInput(amountCents), date, note, images };
}

export function EntryAmountField({ autoFocus }) {
  const { t } = useTranslation();
  return (
    <AmountField
      name="amountCents"
      label={t('finance.amount')}
      leading={<Text variant="heading">¥</Text>}
      inputStyle={styles.amountInput}
      autoFocus={autoFocus}
    />
  );
}

export function EntryDetailFields() {
  const { t } = useTranslation();
  const today = useToday();
  const canBackdate = useCapability('manageRecords');
  return (
    <>
      <TextField
        name="note"
        label={t('finance.note')}
        placeholder={t('common.optional')}
      />
      <ImageField
        name="images"
        label={t('finance.photos')}
        maxCount={MAX_ENTRY_IMAGES}
      />
      {canBackdate && (
        <DateField name="date" label={t('common.date')} maxDate={today} />
      )}
    </>
  );
}

export function OverdraftWarning({ account, typedAmount }) {
  const { t } = useTranslation();
  const amountCents =
    commonFieldsSchema.shape.amountCents.safeParse(typedAmount).data;
  return amountCents && isCashOverdraft(account, amountCents) ? (
    <Notice
      tone="warning"
      message={t('finance.overdraftWarning', {
        name: formatAccountName(account.name),
        amount: formatAmount(account.balanceCents - amountCents),
      })}
    />
  ) : null;
}

const styles = StyleSheet.create({
  amountInput: {
    minHeight: sizes.key,
    fontSize: typography.total.fontSize,
    fontWeight: typography.total.fontWeight,
  },
});
