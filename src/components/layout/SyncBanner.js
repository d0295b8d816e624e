import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../store/connection';
import { useQueueItems } from '../../store/offlineQueue';
import { useBusiness } from '../../store/session';
import { radii, sizes, spacing, tones } from '../../theme';
import { joinCaption } from '../../utils/formatNames';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function useBannerContent() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isReadOnly = useBusiness()?.isReadOnly;
  const pendingCount = useQueueItems(
    item => item.syncStatus === 'pending',
  ).length;
  const failedCount = useQueueItems(item => item.error).length;
  const pendingText =
    pendingCount > 0 && t('sync.pendingCount', { count: pendingCount });
  if (failedCount > 0) {
    return {
      tone: 'error',
      Icon: TriangleAlert,
      message: t('sync.rejectedCount', { count: failedCount }),
    };
  }
  if (!isOnline) {
    return {
      tone: 'warning',
      Icon: CloudOff,
      message: joinCaption(
        t('sync.offline'),
        pendingText || t('sync.showingSaved'),
      ),
    };
  }
  if (isReadOnly) {
    return {
      tone: 'warning',
      Icon: Lock,
      message: t('plan.readOnly.banner'),
      routeName: 'Plan',
    };
  }
  return pendingText
    ? { tone: 'info', Icon: CloudUpload, message: pendingText }
    : null;
}

/** Shows that the phone is offline, has unsynced records or is read-only, and opens the details. */
export function SyncBanner({ isRounded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = useBannerContent();
  if (!content) {
    return null;
  }
  const { tone, Icon, message, routeName = 'SyncQueue' } = content;
  return (
    <Touchable
      onPress={() => navigation.navigate(routeName)}
      style={[
        styles.banner,
        isRounded && styles.rounded,
        { backgroundColor: tones[tone].background },
      ]}
    >
      <Icon size={sizes.icon} color={tones[tone].foreground} />
      <Text
        variant="label"
        weight="regular"
        color={tone}
        style={styles.message}
      >
        {message}
      </Text>
      <Text variant="label" color={tone}>
        {t('common.view')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  rounded: { borderRadius: radii.card },
  message: { flex: 1 },
});
