import { partition } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { submitRecord } from '../../sync/submitRecord';
import { FormSheet } from '../forms/FormLayouts';
import { useForm, useRecordId } from '../forms/useForm';
import { openOverlay } from '../overlays/overlayStore';
import { PickerSheet } from '../overlays/PickerSheet';
import {
  CounterpartyFields,
  useCounterpartySchema,
} from './CounterpartyFields';
import { CounterpartyRow } from './CounterpartyRow';

function NewCounterpartySheet({ title, name, onClose }) {
  const { t } = useTranslation();
  const id = useRecordId();
  const form = useForm({
    initialValues: { name, phone: '' },
    schema: useCounterpartySchema(id),
    async onSubmit(values) {
      await submitRecord({ type: 'counterparty', body: { id, ...values } });
      onClose({ id, isWalkIn: false, ...values });
    },
  });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('common.add')}
      onClose={onClose}
    >
      <CounterpartyFields shouldFocus />
    </FormSheet>
  );
}

function sortWalkInFirst(counterparties) {
  return partition(
    counterparties,
    counterparty => counterparty.isWalkIn,
  ).flat();
}

function selectActiveCounterparties(counterparties) {
  return sortWalkInFirst(
    counterparties.filter(counterparty => !counterparty.archived),
  );
}

function CounterpartySheet({ onClose, ...props }) {
  const { t } = useTranslation();
  return (
    <PickerSheet
      searchLabel={t('counterparties.search')}
      query={useCounterpartiesQuery()}
      renderRecord={counterparty => (
        <CounterpartyRow
          counterparty={counterparty}
          onPress={() => onClose(counterparty)}
        />
      )}
      onClose={onClose}
      {...props}
    />
  );
}

/** Closes with the chosen counterparty, or with one added under `addLabel`. */
export function CounterpartyPickerSheet({ title, addLabel, onClose }) {
  async function addCounterparty(name) {
    const counterparty = await openOverlay(NewCounterpartySheet, {
      title: addLabel,
      name,
    });
    if (counterparty) {
      onClose(counterparty);
    }
  }
  return (
    <CounterpartySheet
      title={title}
      selectRecords={selectActiveCounterparties}
      action={{ label: addLabel, onPress: addCounterparty }}
      onClose={onClose}
    />
  );
}

/** Closes with the chosen counterparty, archived or not, or with null for all of them. */
export function CounterpartyFilterSheet({ title, onClose }) {
  const { t } = useTranslation();
  return (
    <CounterpartySheet
      title={title}
      selectRecords={sortWalkInFirst}
      action={{
        label: t('common.all'),
        icon: Users,
        onPress: () => onClose(null),
      }}
      onClose={onClose}
    />
  );
}
