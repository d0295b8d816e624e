import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { markNotificationRead } from '../../api/notifications';
import { IconAvatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { UnreadDot } from '../../components/UnreadDot';
import { useBusiness } from '../../store/session';
import { spacing } from '../../theme';
import { formatInstant } from '../../utils/formatDates';
import { joinCaption } from '../../utils/formatNames';
import { describeNotification } from './notificationTypes';

export function NotificationRow({ notification }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRead, createdAt } = notification;
  const { icon, tone, title, message, destination } =
    describeNotification(notification);
  const time = formatInstant(createdAt, useBusiness(), 'time');

  function openRecord() {
    if (!isRead) {
      // Offline, the record still opens and the notification stays unread.
      Promise.allSettled([markNotificationRead(notification)]);
    }
    if (destination) {
      navigation.navigate(...destination);
    }
  }

  return (
    <Touchable
      aria-label={joinCaption(
        !isRead && t('notifications.unread'),
        title,
        message,
        time,
      )}
      onPress={openRecord}
      style={styles.row}
    >
      <IconAvatar icon={icon} tone={isRead ? 'neutral' : tone} />
      <Column gap="xxs" isFlexible>
        <Row isSpread>
          <Text variant="name" weight={isRead ? 'regular' : 'bold'}>
            {title}
          </Text>
          {!isRead && <UnreadDot style={styles.dot} />}
        </Row>
        <Text variant="label" weight="regular" color="textSecondary">
          {message}
        </Text>
        <Caption>{time}</Caption>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dot: { alignSelf: 'flex-start', marginTop: spacing.sm - spacing.xxs },
});
