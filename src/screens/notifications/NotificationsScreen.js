import { calculateBusinessDate } from '@dawnstall/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  markAllNotificationsRead,
  useNotificationsQuery,
  useUnreadCount,
} from '../../api/notifications';
import { TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList, ListToolbar } from '../../components/lists/CardList';
import { createDaySections } from '../../components/lists/createDaySections';
import { ErrorNotice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useBusiness, useToday } from '../../store/session';
import { spacing } from '../../theme';
import { NotificationRow } from './NotificationRow';

const renderNotification = notification => (
  <NotificationRow notification={notification} />
);

export function NotificationsScreen() {
  const { t } = useTranslation();
  const business = useBusiness();
  const today = useToday();
  const query = useNotificationsQuery();
  const latestId = query.data?.pages[0].items[0]?.id;
  const canMarkAllRead = useUnreadCount() > 0 && Boolean(latestId);
  const markAllRead = useAsyncAction(() => markAllNotificationsRead(latestId));

  function createSections({ pages }) {
    return createDaySections(
      pages.flatMap(page => page.items),
      today,
      ({ createdAt }) => calculateBusinessDate(createdAt, business),
    );
  }

  return (
    <Screen>
      <StackHeader title={t('notifications.title')}>
        {canMarkAllRead && (
          <View style={styles.headerAction}>
            <TextButton
              label={t('notifications.markAllRead')}
              color="textInverse"
              isDisabled={markAllRead.isRunning}
              onPress={markAllRead.run}
            />
          </View>
        )}
      </StackHeader>
      <SyncBanner />
      {canMarkAllRead && markAllRead.error && (
        <ListToolbar>
          <ErrorNotice
            error={markAllRead.error}
            action={{ label: t('common.retry'), onPress: markAllRead.run }}
          />
        </ListToolbar>
      )}
      <QueryView query={query}>
        {data => (
          <CardList
            sections={createSections(data)}
            renderItem={renderNotification}
            pagedQuery={query}
            emptyState={
              <EmptyState
                illustration="stall"
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAction: { paddingRight: spacing.sm },
});
