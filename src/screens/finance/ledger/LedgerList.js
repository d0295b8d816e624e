import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLedgerQuery } from '../../../api/ledger';
import { Amount } from '../../../components/Amount';
import { EmptyState } from '../../../components/EmptyState';
import { LedgerRow } from '../../../components/finance/AccountEntryRow';
import { CardList } from '../../../components/lists/CardList';
import { createDaySections } from '../../../components/lists/createDaySections';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { useToday } from '../../../store/session';

const renderEntry = entry => <LedgerRow entry={entry} />;

/** The period's entries, grouped by day. `header` stays on screen while another filter loads. */
export function LedgerList({
  period: { startDate, endDate },
  kind,
  category,
  header,
  emptyTitle,
  emptyMessage,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useLedgerQuery(
    useMemo(
      () => ({ startDate, endDate, kind, category }),
      [startDate, endDate, kind, category],
    ),
  );
  const { entries = [], totalCentsByDate } = query.data ?? {};
  const sections = createDaySections(entries, today).map(section => ({
    ...section,
    accessory: kind !== 'transfer' && (
      <Amount
        cents={totalCentsByDate[section.date] ?? 0}
        variant="label"
        hasPlusSign
      />
    ),
  }));
  // The key returns the list to the top when the period or kind changes.
  return (
    <CardList
      key={`${startDate}/${endDate}/${kind}`}
      header={
        query.isPartial ? (
          <Notice tone="neutral" message={t('sync.partialList')} />
        ) : (
          header
        )
      }
      sections={sections}
      renderItem={renderEntry}
      emptyState={
        <QueryView query={query} isInline>
          {() => (
            <EmptyState
              illustration="receipt"
              title={emptyTitle}
              message={emptyMessage}
              isCompact
            />
          )}
        </QueryView>
      }
      pagedQuery={query}
      hasFloatingButton
    />
  );
}
