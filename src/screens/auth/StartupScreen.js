import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../assets/BrandMark';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { sizes, spacing } from '../../theme';

/** Continues the native launch screen while the stored state is read. */
export function StartupScreen({ hasFailed, onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      {hasFailed ? (
        <Card>
          <EmptyState
            illustration="error"
            title={t('auth.startupFailedTitle')}
            message={t('auth.startupFailedMessage')}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        </Card>
      ) : (
        <BrandMark size={sizes.illustrationSmall} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
});
