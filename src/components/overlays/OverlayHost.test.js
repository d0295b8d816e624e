import { act, screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { createFakeServices } from '../../../test/fakeServices';
import { openNewSale } from '../../../test/orderForms';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { refreshQueries } from '../../api/queryClient';
import { setOverlaysSuspended } from './overlayStore';

async function suspendFilledSheet() {
  await renderApp(createFakeServices(await createHttpBusiness()));
  await pressButton('New sale');
  await pressButton('Add off-inventory product');
  await fillField('Name', 'Bok choy');
  await act(() => setOverlaysSuspended(true));
}

test('a suspended sheet stops hiding the screen', async () => {
  await suspendFilledSheet();

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('a resumed sheet keeps what was typed', async () => {
  await suspendFilledSheet();

  await act(() => setOverlaysSuspended(false));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bok choy');
});

test('returns to sign-in when the session ends while a sheet is open', async () => {
  const { business } = await openNewSale();
  await pressButton(/^Tomato/);
  await screen.findByText('Done');
  await business.delete('/auth/session');

  await act(() => refreshQueries());

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});
