import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Calendar, openDialog } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const OPTIONS = { value: '2027-01-09', maxDate: '2027-01-09' };
const LATE_EVENING = new Date(2027, 0, 5, 23, 30);

test('the dialog resolves to the local date that was chosen', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, LATE_EVENING),
  );

  expect(await openDialog(OPTIONS)).toBe('2027-01-05');
});

test('the dialog resolves to undefined when dismissed', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await openDialog(OPTIONS)).toBeUndefined();
});

test('the dialog rejects when it cannot open', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onError }) =>
    onError(new Error('E_NO_ACTIVITY')),
  );

  await expect(openDialog(OPTIONS)).rejects.toThrow('E_NO_ACTIVITY');
});

test('the calendar reports the local date that was chosen', async () => {
  const onChange = jest.fn();
  await render(<Calendar {...OPTIONS} onChange={onChange} />);

  await fireEvent(screen.root, 'valueChange', {}, LATE_EVENING);

  expect(onChange).toHaveBeenCalledWith('2027-01-05');
});
