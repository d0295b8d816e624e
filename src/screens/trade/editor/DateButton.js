import {
  calculateBusinessDate,
  moveInstantToDate,
} from '@dawnstall/domain/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/Button';
import { pickDate } from '../../../components/forms/DateField';
import { useBusiness, useCapability, useToday } from '../../../store/session';
import { spacing } from '../../../theme';
import { formatRelativeDate } from '../../../utils/formatDates';

/** The header action with which an owner or manager backdates the draft. */
export function DateButton({ occurredAt, updateDraft }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const today = useToday();
  const canBackdate = useCapability('manageRecords');
  const date = occurredAt ? calculateBusinessDate(occurredAt, business) : today;
  const label = formatRelativeDate(date, today);

  async function changeDate() {
    const selectedDate = await pickDate({
      title: t('common.date'),
      value: date,
      maxDate: today,
    });
    if (selectedDate && selectedDate !== date) {
      updateDraft({
        occurredAt:
          selectedDate < today
            ? moveInstantToDate(
                new Date().toISOString(),
                selectedDate,
                business,
              )
            : undefined,
      });
    }
  }

  return (
    canBackdate && (
      <View style={styles.action}>
        <TextButton
          label={label}
          aria-label={`${t('common.date')}: ${label}`}
          icon={CalendarDays}
          color={date === today ? 'textInverse' : 'accent'}
          onPress={changeDate}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  action: { paddingRight: spacing.sm },
});
