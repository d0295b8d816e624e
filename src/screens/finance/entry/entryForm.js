// The parts that the bookkeeping and transfer forms share.
import { MAX_ENTRY_IMAGES } from '@dawnstall/domain/finance';
import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { parseTypedAmount } from '@dawnstall/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { DateField } from '../../../components/forms/DateField';
import { AmountField, TextField } from '../../../components/forms/fields';
import {
  createFieldSchema,
  createTextSchema,
  requirePositive,
} from '../../../components/forms/schemas';
import { ImageField } from '../../../components/images/ImageField';
import { Text } from '../../../components/Text';
import { useCapability, useToday } from '../../../store/session';
import { sizes, typography } from '../../../theme';
import { formatAmountInput } from '../../../utils/formatNumbers';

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

const styles = StyleSheet.create({
  amountInput: {
    minHeight: sizes.key,
    fontSize: typography.total.fontSize,
    fontWeight: typography.total.fontWeight,
  },
});
