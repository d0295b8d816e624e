import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useOrderHistoryQuery } from '../../api/chain';
import { useOrderQuery } from '../../api/orders';
import { CounterpartyBar } from '../../components/counterparties/CounterpartyBar';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { QueryView } from '../../components/QueryView';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { formatCounterpartyName } from '../../utils/formatNames';
import { RevisionRow } from './RevisionRow';

export function OrderHistoryScreen({ route }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const order = useOrderQuery(route.params.orderId).data;
  const query = useOrderHistoryQuery(route.params.orderId);
  const counterpartyName = order && formatCounterpartyName(order.counterparty);

  function createSections(pages) {
    const revisionsByDate = groupBy(
      pages
        .flatMap(page => page.items)
        .map(revision => ({ ...revision, id: revision.sequenceNumber })),
      ({ change }) =>
        change ? formatInstant(change.recordedAt, business, 'date') : '',
    );
    return Object.entries(revisionsByDate).map(([title, items]) => ({
      title,
      items,
    }));
  }

  return (
    <Screen>
      <StackHeader title={t('verification.history.title')} />
      {order && <CounterpartyBar name={counterpartyName} note={order.number} />}
      <SyncBanner />
      <QueryView query={query}>
        {({ pages }) => (
          <CardList
            sections={createSections(pages)}
            renderItem={revision => (
              <RevisionRow
                revision={revision}
                direction={order?.direction}
                counterpartyName={counterpartyName}
              />
            )}
            emptyState={
              <EmptyState
                illustration="error"
                title={t('verification.altered')}
                message={t('verification.failures.revision_missing')}
              />
            }
            pagedQuery={query}
          />
        )}
      </QueryView>
    </Screen>
  );
}
