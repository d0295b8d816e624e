import { sumBy } from '@dawnstall/domain/decimal';
import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { CounterpartyAvatar } from '../../components/counterparties/CounterpartyRow';
import { promptForCrateReturn } from '../../components/crates/crateActions';
import { useNamedCrateBalances } from '../../components/crates/useNamedCrateBalances';
import { EmptyState } from '../../components/EmptyState';
import { FigureStrip } from '../../components/FigureStrip';
import { CardList, ListToolbar } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import {
  NoResultsState,
  SearchField,
} from '../../components/lists/SearchField';
import { useFuzzySearch } from '../../components/lists/useFuzzySearch';
import { QueryView } from '../../components/QueryView';
import { formatCounterpartyName, joinCaption } from '../../utils/formatNames';

function TotalsCard({ balances }) {
  const { t } = useTranslation();
  return (
    <Card>
      <FigureStrip
        figures={[
          {
            label: t('crates.totalCount'),
            text: String(sumBy(balances, balance => balance.count)),
          },
          {
            label: t('crates.totalDeposit'),
            cents: sumBy(balances, balance => balance.depositCents),
          },
        ]}
      />
    </Card>
  );
}

function BalanceList({ balances }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchableBalances = useMemo(
    () =>
      orderBy(balances, ['count'], ['desc']).map(balance => ({
        ...balance,
        name: formatCounterpartyName(balance.counterparty),
        searchKey: balance.counterparty.searchKey,
      })),
    [balances],
  );
  const matches = useFuzzySearch(searchableBalances, searchText);
  return (
    <>
      {balances.length > 0 && (
        <ListToolbar>
          <SearchField
            label={t('crates.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </ListToolbar>
      )}
      <CardList
        header={matches.length > 0 && <TotalsCard balances={matches} />}
        sections={[{ items: matches }]}
        renderItem={balance => (
          <ListRow
            leading={<CounterpartyAvatar counterparty={balance.counterparty} />}
            title={balance.name}
            caption={joinCaption(
              t('crates.countOut', { count: balance.count }),
              balance.crateTypeName,
            )}
          >
            <Chip
              label={t('crates.takeBack')}
              onPress={() => promptForCrateReturn(balance)}
            />
          </ListRow>
        )}
        emptyState={
          balances.length > 0 ? (
            <NoResultsState />
          ) : (
            <EmptyState
              illustration="crate"
              title={t('crates.noBalancesTitle')}
              message={t('crates.noBalancesMessage')}
            />
          )
        }
      />
    </>
  );
}

export function CrateBalancesTab() {
  return (
    <QueryView query={useNamedCrateBalances()}>
      {balances => <BalanceList balances={balances} />}
    </QueryView>
  );
}
