import { useTranslation } from 'react-i18next';
import { submitRecord } from '../../sync/submitRecord';
import { FormSheet } from '../forms/FormLayouts';
import { useForm, useRecordId } from '../forms/useForm';
import {
  CounterpartyFields,
  useCounterpartySchema,
} from './CounterpartyFields';

/** Adds a counterparty without leaving the current form. Closes with the counterparty. */
export function NewCounterpartySheet({ name, ...sheetProps }) {
  const { t } = useTranslation();
  const id = useRecordId();
  const form = useForm({
    initialValues: { id, name, phone: '' },
    schema: useCounterpartySchema(id),
    async onSubmit(body) {
      await submitRecord({ type: 'counterparty', body });
      sheetProps.onClose({ ...body, isWalkIn: false });
    },
  });
  return (
    <FormSheet form={form} submitLabel={t('common.add')} {...sheetProps}>
      <CounterpartyFields shouldFocus />
    </FormSheet>
  );
}
