import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from './api/queryClient';
import { OverlayHost } from './components/overlays/OverlayHost';
// Inline requires would initialise i18next only after StartupScreen's first render.
import './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupScreen } from './screens/auth/StartupScreen';
import { ServicesContext } from './services/ServicesContext';
import { restoreState, startBackgroundTasks } from './startup';
import { colors } from './theme';

/** The entry point passes the device `services` and provides the safe area insets. */
export function App({ services }) {
  const [startupStatus, setStartupStatus] = useState('restoring');

  useEffect(() => {
    if (startupStatus === 'restoring') {
      restoreState(services).then(
        () => setStartupStatus('ready'),
        () => setStartupStatus('failed'),
      );
    }
    return startupStatus === 'ready'
      ? startBackgroundTasks(services)
      : undefined;
  }, [services, startupStatus]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <StatusBar barStyle="light-content" />
          <OverlayHost>
            {startupStatus === 'ready' ? (
              <RootNavigator />
            ) : (
              <StartupScreen
                hasFailed={startupStatus === 'failed'}
                onRetry={() => setStartupStatus('restoring')}
              />
            )}
          </OverlayHost>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.primary },
});
