import { useTranslation } from 'react-i18next';
import { useDayClosesQuery } from '../../api/dayCloses';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { QueryView } from '../../components/QueryView';
import { DayCloseRow } from './DayCloseRow';

export function DayCloseHistoryScreen() {
  const { t } = useTranslation();
  const query = useDayClosesQuery();
  return (
    <Screen>
      <StackHeader title={t('dayClose.history')} />
      <SyncBanner />
      <QueryView query={query}>
        {items => (
          <CardList
            sections={[{ items }]}
            renderItem={dayClose => <DayCloseRow dayClose={dayClose} />}
            emptyState={
              <EmptyState
                illustration="receipt"
                title={t('dayClose.emptyTitle')}
                message={t('dayClose.emptyMessage')}
              />
            }
            pagedQuery={query}
          />
        )}
      </QueryView>
    </Screen>
  );
}
