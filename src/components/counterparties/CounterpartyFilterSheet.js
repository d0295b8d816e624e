import { partition } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { PickerSheet } from '../overlays/PickerSheet';
import { CounterpartyRow } from './CounterpartyRow';

function sortWalkInFirst(counterparties) {
  return partition(
    counterparties,
    counterparty => counterparty.isWalkIn,
  ).flat();
}

/** Closes with the chosen counterparty, archived or not, or with null for all of them. */
export function CounterpartyFilterSheet({ title, onClose }) {
  const { t } = useTranslation();
  return (
    <PickerSheet
      title={title}
      searchLabel={t('counterparties.search')}
      query={useCounterpartiesQuery()}
      renderRecord={counterparty => (
        <CounterpartyRow
          counterparty={counterparty}
          onPress={() => onClose(counterparty)}
        />
      )}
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
