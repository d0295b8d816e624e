import { sumBy } from '@dawnstall/domain/decimal';
import { orderBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgeingTotals } from '../../api/ageing';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CounterpartyRowWithAgeing } from '../../components/counterparties/CounterpartyRow';
import { LedgerSideTabs } from '../../components/counterparties/LedgerSideTabs';
import { EmptyState } from '../../components/EmptyState';
import { ImportButton } from '../../components/imports/ImportButton';
import { KeyFigure } from '../../components/KeyFigure';
import { FloatingButton, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { createArchiveSections } from '../../components/lists/createArchiveSections';
import {
  NoResultsState,
  SearchToolbar,
} from '../../components/lists/SearchField';
import { useRankedSearch } from '../../components/lists/useRankedSearch';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { useCanWrite, useCapability } from '../../store/session';
import { formatAmount } from '../../utils/formatNumbers';
import { AgeingBar } from './AgeingBar';
import { CounterpartiesMenu } from './CounterpartiesMenu';

/** A side includes the walk-in and archived counterparties, so that its total equals Home's. */
function selectCounterparties(counterparties, side) {
  if (!side) {
    return counterparties.filter(({ isWalkIn }) => !isWalkIn);
  }
  const fieldName = `${side}Cents`;
  return orderBy(
    counterparties.filter(counterparty => counterparty[fieldName] > 0),
    [fieldName],
    ['desc'],
  );
}

function TotalCard({ side, counterparties, isFiltered }) {
  const { t } = useTranslation();
  const totals = useAgeingTotals(side, isFiltered ? counterparties : undefined);
  const totalCents = sumBy(
    counterparties,
    counterparty => counterparty[`${side}Cents`],
  );
  return (
    <Card>
      <KeyFigure
        label={t(`counterparties.sides.${side}.total`)}
        badge={
          <Badge
            label={t(`counterparties.sides.${side}.count`, {
              count: counterparties.length,
            })}
          />
        }
        cents={totalCents}
      />
      {totals && (
        <AgeingBar bucketCents={totals.bucketCents} totalCents={totalCents} />
      )}
      {totals?.overdueCount > 0 && (
        <Notice
          tone="warning"
          message={t('counterparties.overdueTotal', {
            amount: formatAmount(totals.overdueCents),
            parties: t(`counterparties.sides.${side}.count`, {
              count: totals.overdueCount,
            }),
          })}
        />
      )}
    </Card>
  );
}

function NoCounterpartiesState({ side }) {
  const { t } = useTranslation();
  const keyPrefix = side ? `counterparties.sides.${side}` : 'counterparties';
  return (
    <>
      <EmptyState
        illustration={side ? 'receipt' : 'people'}
        title={t(`${keyPrefix}.emptyTitle`)}
        message={t(`${keyPrefix}.emptyMessage`)}
      />
      {!side && <ImportButton kind="counterparties" />}
    </>
  );
}

/** A `side` param of `receivable` or `payable` lists the debts on that side, largest first. */
export function CounterpartiesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const side = route.params?.side ?? null;
  const canViewFinance = useCapability('viewFinance');
  const canAdd = useCanWrite();
  const query = useCounterpartiesQuery();
  const [searchText, setSearchText] = useState('');
  const counterparties = useMemo(
    () => selectCounterparties(query.data ?? [], side),
    [query.data, side],
  );
  const matches = useRankedSearch(counterparties, searchText);
  const hasTotal = Boolean(side) && canViewFinance && matches.length > 0;

  function renderCounterparty(counterparty) {
    return (
      <CounterpartyRowWithAgeing
        counterparty={counterparty}
        side={side}
        onPress={() =>
          navigation.navigate('CounterpartyDetail', {
            counterpartyId: counterparty.id,
          })
        }
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('counterparties.title')}>
        <CounterpartiesMenu side={side} />
      </StackHeader>
      <LedgerSideTabs side={side} hasAllTab />
      <SyncBanner />
      {counterparties.length > 0 && (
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
            header={
              hasTotal && (
                <TotalCard
                  side={side}
                  counterparties={matches}
                  isFiltered={matches.length < counterparties.length}
                />
              )
            }
            sections={createArchiveSections(matches)}
            renderItem={renderCounterparty}
            emptyState={
              counterparties.length > 0 ? (
                <NoResultsState />
              ) : (
                <NoCounterpartiesState side={side} />
              )
            }
            hasFloatingButton={canAdd}
          />
        )}
      </QueryView>
      {canAdd && (
        <FloatingButton
          label={t('common.add')}
          icon={Plus}
          onPress={() => navigation.navigate('CounterpartyForm')}
        />
      )}
    </Screen>
  );
}
