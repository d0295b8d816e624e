import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCounterpartiesQuery,
  useCounterpartyEntriesQuery,
} from '../../api/counterparties';
import { useStatementQuery } from '../../api/statements';
import { Button } from '../../components/Button';
import { CounterpartyBar } from '../../components/counterparties/CounterpartyBar';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { createDaySections } from '../../components/lists/createDaySections';
import { Notice } from '../../components/Notice';
import { PeriodPicker } from '../../components/periods/PeriodPicker';
import { createCalendarPeriod } from '../../components/periods/periods';
import { QueryView } from '../../components/QueryView';
import { Tabs } from '../../components/Tabs';
import { useToday } from '../../store/session';
import { formatCounterpartyName } from '../../utils/formatNames';
import { DifferenceNotice, ReconciliationCard } from './Reconciliation';
import { ShareFooter } from './ShareFooter';
import { StatementEntryRow } from './StatementEntryRow';
import { SummaryCard } from './SummaryCard';

function StatementContent({ request, comparison }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useStatementQuery(request);
  const isSellerStatement = request.ledger === 'seller';
  return (
    <QueryView query={query}>
      {statement => (
        <>
          <CardList
            header={
              <>
                {comparison}
                {statement.unsyncedSaleCount > 0 && (
                  <Notice
                    tone="warning"
                    message={t('statements.unsynced', {
                      count: statement.unsyncedSaleCount,
                    })}
                  />
                )}
                <SummaryCard
                  statement={statement}
                  side={isSellerStatement ? 'payable' : statement.side}
                />
              </>
            }
            sections={createDaySections(statement.entries, today)}
            renderItem={entry => (
              <StatementEntryRow
                entry={entry}
                isSellerEntry={isSellerStatement}
              />
            )}
            pagedQuery={query}
            emptyState={
              <EmptyState
                illustration="receipt"
                title={t('statements.emptyTitle')}
                message={t('statements.emptyMessage')}
                isCompact
              />
            }
          />
          <ShareFooter request={request} statement={statement}>
            <Button
              label={t('statements.shareImage')}
              icon={ImageIcon}
              onPress={() => navigation.navigate('StatementImage', request)}
            />
          </ShareFooter>
        </>
      )}
    </QueryView>
  );
}

/** Returns the side with the larger balance, or else that of the newest of `recentEntries`. */
function getMainSide(
  { receivableCents = 0, payableCents = 0 } = {},
  recentEntries,
) {
  if (Math.abs(receivableCents) === Math.abs(payableCents)) {
    return recentEntries[0]?.side ?? 'receivable';
  }
  return Math.abs(receivableCents) > Math.abs(payableCents)
    ? 'receivable'
    : 'payable';
}

function isLinkedSeller(counterparty, recentEntries) {
  return (
    Boolean(counterparty?.linkedBusinessId) &&
    (counterparty.payableCents !== 0 ||
      recentEntries.some(({ side }) => side === 'payable'))
  );
}

export function StatementScreen({ route }) {
  const { t } = useTranslation();
  const { counterpartyId } = route.params;
  const counterparty = useCounterpartiesQuery().data?.find(
    ({ id }) => id === counterpartyId,
  );
  const recentEntries = useCounterpartyEntriesQuery(counterpartyId).data ?? [];
  const [period, setPeriod] = useState(
    createCalendarPeriod(useToday(), 'month'),
  );
  const [selectedLedger, setSelectedLedger] = useState(null);
  const hasSellerLedger = isLinkedSeller(counterparty, recentEntries);
  const ledgers = [
    'receivable',
    'payable',
    ...(hasSellerLedger ? ['seller'] : []),
  ];
  const ledger = ledgers.includes(selectedLedger)
    ? selectedLedger
    : getMainSide(counterparty, recentEntries);
  const comparisonsByLedger = {
    payable: (
      <DifferenceNotice
        counterpartyId={counterpartyId}
        onOpen={() => setSelectedLedger('seller')}
      />
    ),
    seller: <ReconciliationCard counterpartyId={counterpartyId} />,
  };
  return (
    <Screen>
      <StackHeader title={t('statements.title')}>
        <PeriodPicker period={period} onChange={setPeriod} />
      </StackHeader>
      {counterparty && (
        <CounterpartyBar name={formatCounterpartyName(counterparty)} />
      )}
      <Tabs
        options={ledgers.map(value => ({
          value,
          label: t(`statements.ledgers.${value}`),
        }))}
        value={ledger}
        onChange={setSelectedLedger}
      />
      <SyncBanner />
      {counterparty?.queueItem ? (
        <EmptyState
          illustration="offline"
          title={t('statements.unsyncedCounterpartyTitle')}
          message={t('statements.unsyncedCounterpartyMessage')}
        />
      ) : (
        <StatementContent
          key={[ledger, period.startDate, period.endDate].join()}
          request={{ counterpartyId, ledger, period }}
          comparison={hasSellerLedger && comparisonsByLedger[ledger]}
        />
      )}
    </Screen>
  );
}
