import { sumBy } from '@dawnstall/domain/decimal';
import { orderBy, partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCrateBalancesQuery } from '../../api/crates';
import { Card } from '../../components/Card';
import { CounterpartyAvatar } from '../../components/counterparties/CounterpartyRow';
import { CrateBalanceRow } from '../../components/crates/CrateBalanceRow';
import { formatCrateCount } from '../../components/crates/formatCrateCount';
import { EmptyState } from '../../components/EmptyState';
import { FigureStrip } from '../../components/FigureStrip';
import { CardList } from '../../components/lists/CardList';
import {
  NoResultsState,
  SearchToolbar,
} from '../../components/lists/SearchField';
import { useRankedSearch } from '../../components/lists/useRankedSearch';
import { QueryView } from '../../components/QueryView';
import { formatCounterpartyName } from '../../utils/formatNames';

const renderBalance = balance => (
  <CrateBalanceRow
    balance={balance}
    leading={<CounterpartyAvatar counterparty={balance.counterparty} />}
    title={balance.name}
    caption={formatCrateCount(balance)}
  />
);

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

/** Searches by the counterparty's name or pinyin. Without `searchText`, the largest count is first. */
function useBalanceSearch(balances, searchText) {
  const searchableBalances = useMemo(
    () =>
      orderBy(balances, ['count'], ['desc']).map(balance => ({
        ...balance,
        name: formatCounterpartyName(balance.counterparty),
        searchKey: balance.counterparty.searchKey,
      })),
    [balances],
  );
  return useRankedSearch(searchableBalances, searchText);
}

function BalanceList({ balances }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [saleBalances, purchaseBalances] = partition(
    useBalanceSearch(balances, searchText),
    balance => balance.direction === 'sale',
  );
  return (
    <>
      {balances.length > 0 && (
        <SearchToolbar
          label={t('crates.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <CardList
        header={
          saleBalances.length > 0 && <TotalsCard balances={saleBalances} />
        }
        sections={[
          { items: saleBalances },
          { title: t('crates.supplierCrates'), items: purchaseBalances },
        ]}
        renderItem={renderBalance}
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
    <QueryView query={useCrateBalancesQuery()}>
      {balances => <BalanceList balances={balances} />}
    </QueryView>
  );
}
