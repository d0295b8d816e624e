import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { PrimaryBar } from '../components/layout/HeaderBars';
import { Screen, ScreenContent } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';

function RenderErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      {navigation.canGoBack() ? (
        <StackHeader title={t('common.appName')} />
      ) : (
        <PrimaryBar />
      )}
      <ScreenContent>
        <EmptyState
          illustration="error"
          title={t('common.renderFailedTitle')}
          message={t('common.renderFailedMessage')}
          action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
        />
      </ScreenContent>
    </Screen>
  );
}

/** Confines a render error to its screen. Uncaught, it would end a release build. */
export function ScreenErrorBoundary({ children }) {
  return (
    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
      {children}
    </ErrorBoundary>
  );
}
