import { useTranslation } from 'react-i18next';
import {
  removeCounterparty,
  updateCounterparty,
  useCounterpartiesQuery,
} from '../../api/counterparties';
import {
  CounterpartyFields,
  useCounterpartySchema,
} from '../../components/counterparties/CounterpartyFields';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen';
import { useForm } from '../../components/forms/useForm';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { formatPhone } from '../../utils/formatNames';

function createFormValues({ name = '', phone, archived = false } = {}) {
  return { name, phone: phone ? formatPhone(phone) : '', archived };
}

export function CounterpartyFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { id, record, saveRecord } = useRecordForm({
    type: 'counterparty',
    records: useCounterpartiesQuery().data,
    updateRecord: updateCounterparty,
  });
  const form = useForm({
    initialValues: createFormValues(record),
    schema: useCounterpartySchema(id),
    onSubmit: saveRecord,
  });
  return (
    <RecordFormScreen
      form={form}
      title={record ? t('counterparties.edit') : t('counterparties.add')}
      record={record}
      removeRecord={removeCounterparty}
      // The screen beneath is the deleted counterparty's detail.
      onRemoved={() => navigation.pop(2)}
    >
      <CounterpartyFields
        shouldFocus={!record}
        isLinked={Boolean(record?.linkedBusinessId)}
      />
    </RecordFormScreen>
  );
}
