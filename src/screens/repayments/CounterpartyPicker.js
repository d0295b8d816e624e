import { useRoute } from '@react-navigation/native';
import { orderBy, partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { CounterpartyRowWithAgeing } from '../../components/counterparties/CounterpartyRow';
import { LedgerSideTabs } from '../../components/counterparties/LedgerSideTabs';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import {
  NoResultsState,
  SearchToolbar,
} from '../../components/lists/SearchField';
import { useRankedSearch } from '../../components/lists/useRankedSearch';
import { QueryView } from '../../components/QueryView';
import { useBusiness } from '../../store/session';

/** Returns the route's `side`, or else the side on which the business's role mostly trades. */
export function useRouteSide() {
  const { role } = useBusiness();
  return (
    useRoute().params?.side ?? (role === 'buyer' ? 'payable' : 'receivable')
  );
}

/** Lists the counterparties with a balance on the route's side, largest first, and then the others. */
export function CounterpartyPicker({
  hasWalkIn,
  emptyState,
  onSelect,
  ...listProps
}) {
  const { t } = useTranslation();
  const side = useRouteSide();
  const fieldName = `${side}Cents`;
  const query = useCounterpartiesQuery();
  const [searchText, setSearchText] = useState('');
  const candidates = useMemo(
    () =>
      orderBy(query.data ?? [], [fieldName], ['desc']).filter(candidate =>
        candidate.isWalkIn
          ? hasWalkIn && candidate[fieldName] > 0
          : !candidate.archived || candidate[fieldName] !== 0,
      ),
    [query.data, fieldName, hasWalkIn],
  );
  const [unsettled, settled] = partition(
    useRankedSearch(candidates, searchText),
    candidate => candidate[fieldName] !== 0,
  );
  return (
    <>
      <LedgerSideTabs side={side} />
      <SyncBanner />
      {candidates.length > 0 && (
        <SearchToolbar
          label={t('counterparties.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <QueryView query={query}>
        {() => (
          <CardList
            key={side}
            sections={[
              { items: unsettled },
              { title: t('repayments.nothingOwed'), items: settled },
            ]}
            renderItem={candidate => (
              <CounterpartyRowWithAgeing
                counterparty={candidate}
                side={side}
                onPress={() => onSelect(candidate)}
              />
            )}
            emptyState={candidates.length > 0 ? <NoResultsState /> : emptyState}
            {...listProps}
          />
        )}
      </QueryView>
    </>
  );
}
