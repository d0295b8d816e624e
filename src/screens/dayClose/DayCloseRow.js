import { useNavigation } from '@react-navigation/native';
import { Amount } from '../../components/Amount';
import { IconAvatar } from '../../components/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { Caption } from '../../components/Text';
import { useBusiness, useToday } from '../../store/session';
import { formatInstant, formatRelativeDate } from '../../utils/formatDates';
import { formatMemberName, joinCaption } from '../../utils/formatNames';
import { describeDifference } from './figures';

export function DayCloseRow({ dayClose }) {
  const navigation = useNavigation();
  const { label, icon, tone } = describeDifference(dayClose.differenceCents);
  return (
    <ListRow
      leading={<IconAvatar icon={icon} tone={tone} />}
      title={formatRelativeDate(dayClose.businessDate, useToday())}
      caption={joinCaption(
        formatInstant(dayClose.occurredAt, useBusiness(), 'time'),
        formatMemberName(dayClose.member),
      )}
      onPress={() =>
        navigation.navigate('DayCloseDetail', { dayCloseId: dayClose.id })
      }
    >
      <Amount cents={dayClose.countedCents} />
      <Caption color={tone}>{label}</Caption>
    </ListRow>
  );
}
