import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../theme';

// The native pickers work in the phone's time zone, so both conversions use it too.
const parseDate = date => (date ? dayjs(date).toDate() : undefined);
const serializeDate = date => dayjs(date).format('YYYY-MM-DD');

function createPickerProps({ value, minDate, maxDate, onChange }) {
  return {
    mode: 'date',
    value: parseDate(value),
    minimumDate: parseDate(minDate),
    maximumDate: parseDate(maxDate),
    onValueChange: (_event, date) => onChange(serializeDate(date)),
  };
}

export function Calendar({ language, ...props }) {
  return (
    <DateTimePicker
      {...createPickerProps(props)}
      display="inline"
      locale={language}
      themeVariant="light"
      accentColor={colors.primary}
      style={styles.calendar}
    />
  );
}

export function openDialog(options) {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...createPickerProps({ ...options, onChange: resolve }),
      onDismiss: resolve,
      onError: reject,
    }),
  );
}

/**
 * Has either `openDialog({ value, minDate, maxDate })`, which resolves to the chosen date if any,
 * or a `Calendar` component that the app presents. Dates are `YYYY-MM-DD` strings.
 */
export const datePicker = Platform.select({
  android: { openDialog },
  ios: { Calendar },
});

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
