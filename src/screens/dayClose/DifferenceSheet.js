import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FigureStrip } from '../../components/FigureStrip';
import { TextField } from '../../components/forms/fields';
import { FormSheet } from '../../components/forms/FormLayouts';
import { createTextSchema } from '../../components/forms/schemas';
import { useForm } from '../../components/forms/useForm';
import { Text } from '../../components/Text';
import { describeDifference, listCountFigures } from './figures';

const noteSchema = z.object({
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH, emptyValue: undefined }),
});

/** Asks to confirm a count that differs from `expectedCents`. Closes with `{ note }`. */
export function DifferenceSheet({
  expectedCents,
  countedCents,
  initialNote = '',
  onClose,
}) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { note: initialNote },
    schema: noteSchema,
    onSubmit: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={describeDifference(countedCents - expectedCents).label}
      submitLabel={t('dayClose.confirm')}
      onClose={onClose}
    >
      <FigureStrip
        figures={listCountFigures({ expectedCents, countedCents })}
      />
      <Text color="textSecondary">{t('dayClose.confirmMessage')}</Text>
      <TextField
        name="note"
        label={t('dayClose.note')}
        placeholder={t('common.optional')}
      />
    </FormSheet>
  );
}
