import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { CounterpartyRow } from '../../components/counterparties/CounterpartyRow';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList, ListToolbar } from '../../components/lists/CardList';
import { createArchiveSections } from '../../components/lists/createArchiveSections';
import {
  NoResultsState,
  SearchField,
} from '../../components/lists/SearchField';
import { useFuzzySearch } from '../../components/lists/useFuzzySearch';
import { QueryView } from '../../components/QueryView';

export function CounterpartiesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useCounterpartiesQuery();
  const [searchText, setSearchText] = useState('');
  const counterparties = useMemo(
    () => query.data?.filter(({ isWalkIn }) => !isWalkIn) ?? [],
    [query.data],
  );
  const matches = useFuzzySearch(counterparties, searchText);
  return (
    <Screen>
      <StackHeader title={t('counterparties.title')} />
      <SyncBanner />
      {counterparties.length > 0 && (
        <ListToolbar>
          <SearchField
            label={t('counterparties.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </ListToolbar>
      )}
      <QueryView query={query}>
        {() => (
          <CardList
            sections={createArchiveSections(matches)}
            renderItem={counterparty => (
              <CounterpartyRow
                counterparty={counterparty}
                onPress={() =>
                  navigation.navigate('CounterpartyForm', {
                    recordId: counterparty.id,
                  })
                }
              />
            )}
            emptyState={
              counterparties.length > 0 ? (
                <NoResultsState />
              ) : (
                <EmptyState
                  illustration="people"
                  title={t('counterparties.emptyTitle')}
                  message={t('counterparties.emptyMessage')}
                />
              )
            }
            hasFloatingButton
          />
        )}
      </QueryView>
      <FloatingButton
        label={t('common.add')}
        icon={Plus}
        onPress={() => navigation.navigate('CounterpartyForm')}
      />
    </Screen>
  );
}
