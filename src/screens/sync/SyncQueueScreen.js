import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { CardList } from '../../components/lists/CardList';
import { Notice } from '../../components/Notice';
import { showError } from '../../components/overlays/Dialog';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useIsOnline } from '../../store/connection';
import { isDeferred, useQueueItems } from '../../store/offlineQueue';
import { syncNow } from '../../sync/queueSync';
import { QueueItemRow } from './QueueItemRow';

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const items = useQueueItems(item => item.syncStatus !== 'synced');
  const sections = [
    {
      title: t('sync.statuses.rejected'),
      items: items.filter(item => item.error),
    },
    {
      title: t('sync.statuses.pending'),
      items: items.filter(item => !item.error),
    },
  ];
  const canSync = items.some(
    item => item.syncStatus === 'pending' || isDeferred(item),
  );
  const sync = useAsyncAction(syncNow, {
    onError: error => showError(error, t('sync.syncFailed')),
  });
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
      {canSync && (
        <Footer>
          <Button
            label={t('sync.syncNow')}
            icon={RefreshCw}
            isBusy={sync.isRunning}
            onPress={sync.run}
          />
        </Footer>
      )}
    </Screen>
  );
}
