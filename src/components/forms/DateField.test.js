import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { createFakeServices } from '../../../test/fakeServices';
import { fillField, pressButton } from '../../../test/renderApp';
import { renderField } from '../../../test/renderField';
import { DateField } from './DateField';

function Calendar({ value, onChange }) {
  return (
    <TextInput aria-label="Calendar" value={value} onChangeText={onChange} />
  );
}

async function openPicker(datePicker, fieldProps) {
  await renderField(<DateField name="date" label="Date" {...fieldProps} />, {
    services: { ...createFakeServices(await createHttpBusiness()), datePicker },
    initialValues: { date: '2027-01-09' },
  });
  await pressButton('Date: 9 Jan 2027');
}

test('takes the date from the system dialog', async () => {
  await openPicker({ openDialog: async () => '2027-01-05' });

  expect(await screen.findByText('5 Jan 2027')).toBeOnTheScreen();
});

test.each([
  ['Done', '5 Jan 2027'],
  ['Close', '9 Jan 2027'],
])('after %s on the calendar shows %s', async (buttonName, expectedText) => {
  await openPicker({ Calendar });
  await fillField('Calendar', '2027-01-05');

  await pressButton(buttonName);

  expect(
    await screen.findByLabelText(`Date: ${expectedText}`),
  ).toBeOnTheScreen();
});

test('opens on minDate when the value is earlier', async () => {
  await openPicker({ Calendar }, { minDate: '2027-02-01' });

  expect(screen.getByLabelText('Calendar')).toHaveDisplayValue('2027-02-01');
});
