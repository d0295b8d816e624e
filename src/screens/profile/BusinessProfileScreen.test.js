import { screen } from '@testing-library/react-native';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { fillField, pressButton, selectOption } from '../../../test/renderApp';

function openBusinessProfile(member) {
  return openProfileMenuItem(member, 'Business profile');
}

test('saves a landline and a day cutoff', async () => {
  const business = await createHttpBusiness();
  await openBusinessProfile(business);

  await fillField('Contact phone', '010-65529988');
  await pressButton('New day starts at: Midnight');
  await selectOption('18:00');
  await pressButton('Save');

  await screen.findByText('Business profile saved');
  expect((await business.get('/profile')).body.businesses).toMatchObject([
    { contactPhone: '+861065529988', dayCutoffMinutes: 1080 },
  ]);
});

test('is read-only for a manager', async () => {
  const business = await createHttpBusiness();
  await business.patch('/businesses/current', { contactPhone: '01065529988' });

  await openBusinessProfile(await createHttpMember(business, 'manager'));

  await screen.findByText('010 6552 9988');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
