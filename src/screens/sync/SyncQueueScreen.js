import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { CardList } from '../../components/lists/CardList';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../store/connection';
import { isUnsynced, useQueueItems } from '../../store/offlineQueue';
import { QueueItemRow } from './QueueItemRow';

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const items = useQueueItems(isUnsynced);
  const sections = ['rejected', 'pending'].map(syncStatus => ({
    title: t(`sync.statuses.${syncStatus}`),
    items: items.filter(item => item.syncStatus === syncStatus),
  }));
  return (
    <Screen>
      <StackHeader title={t('sync.title')} />
      <CardList
        header={
          !isOnline && (
            <Notice tone="warning" message={t('sync.offlineExplanation')} />
          )
        }
        sections={sections}
        renderItem={item => <QueueItemRow queueItem={item} />}
        emptyState={
          <EmptyState
            illustration="synced"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
