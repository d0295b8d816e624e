import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';
import { formatError } from '../utils/formatError';
import { EmptyState } from './EmptyState';
import { Screen, ScreenContent } from './layout/Screen';
import { StackHeader } from './layout/StackHeader';
import { Skeleton } from './Skeleton';

export function NotPermittedState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="locked"
      title={t('common.notPermitted')}
      message={t('errors.not_permitted')}
    />
  );
}

function ErrorState({ query: { error, isForbidden, refetch }, isCompact }) {
  const { t } = useTranslation();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isShortWindow = useWindowDimensions().height <= sizes.shortWindow;
  // In a short tab, the illustration would move Retry behind the floating button.
  const hasIllustration = !isAboveTabBar || !isShortWindow;
  if (isForbidden || error.code === 'not_permitted') {
    return <NotPermittedState />;
  }
  const action = {
    label: t('common.retry'),
    variant: 'secondary',
    onPress: refetch,
  };
  return error.code === 'connection_failed' ? (
    <EmptyState
      illustration={hasIllustration && 'offline'}
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}
      action={action}
      isCompact={isCompact}
    />
  ) : (
    <EmptyState
      illustration={hasIllustration && 'error'}
      title={t('common.loadFailed')}
      message={formatError(error)}
      action={action}
      isCompact={isCompact}
    />
  );
}

/**
 * Renders `children(data)` once `query` has data, cached or fresh, and until then the loading,
 * offline or error state. `isInline` is for use inside content that already scrolls. A query
 * that is disabled for the member's permission has `isForbidden`.
 */
export function QueryView({ query, isInline, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  const state =
    query.isError || query.isForbidden ? (
      <ErrorState query={query} isCompact={isInline} />
    ) : (
      <Skeleton />
    );
  return isInline ? (
    state
  ) : (
    <ScreenContent hasFloatingButton>{state}</ScreenContent>
  );
}

/** Stands in for a form while the `query` that it needs has no data. */
export function PendingFormScreen({ title, query }) {
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
