import { RefreshControl } from 'react-native';
import { refreshQueries } from '../../api/queryClient';
import { colors } from '../../theme';
import { useAsyncAction } from '../useAsyncAction';

/** Returns the pull-to-refresh control that refetches the reads in use. */
export function useRefreshControl() {
  const refresh = useAsyncAction(refreshQueries);
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors.secondary}
      colors={[colors.primary]}
    />
  );
}
