import { serializeAmount } from '@dawnstall/domain/money';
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
import { PendingFormScreen } from '../../components/QueryView';
import { useCapability } from '../../store/session';
import { formatPhone } from '../../utils/formatNames';
import { CreditFields, creditFieldSchemas } from './CreditFields';

function createFormValues({
  name = '',
  phone,
  archived = false,
  creditLimitCents,
  paymentTermDays,
} = {}) {
  return {
    name,
    phone: phone ? formatPhone(phone) : '',
    archived,
    creditLimitCents: Number.isInteger(creditLimitCents)
      ? serializeAmount(creditLimitCents)
      : '',
    paymentTermDays: String(paymentTermDays ?? ''),
  };
}

function CounterpartyForm({ navigation, counterparties }) {
  const { t } = useTranslation();
  const canManageRecords = useCapability('manageRecords');
  const { id, record, saveRecord } = useRecordForm({
    type: 'counterparty',
    records: counterparties,
    updateRecord: updateCounterparty,
  });
  const form = useForm({
    initialValues: createFormValues(record),
    schema: useCounterpartySchema(id).extend(creditFieldSchemas),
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
      {canManageRecords && <CreditFields />}
    </RecordFormScreen>
  );
}

export function CounterpartyFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useCounterpartiesQuery();
  return route.params?.recordId && !query.data ? (
    <PendingFormScreen title={t('counterparties.edit')} query={query} />
  ) : (
    <CounterpartyForm navigation={navigation} counterparties={query.data} />
  );
}
