import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../api/notifications';
import { spacing } from '../../theme';
import { IconButton } from '../Button';
import { UnreadDot } from '../UnreadDot';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useUnreadCount() > 0;
  return (
    <View>
      <IconButton
        label={
          hasUnread ? t('notifications.openUnread') : t('notifications.title')
        }
        icon={Bell}
        onPress={() => navigation.navigate('Notifications')}
      />
      {hasUnread && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm + spacing.xxs,
  },
});
