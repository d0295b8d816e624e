import { act, screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { createFakeServices } from '../../../test/fakeServices';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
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
