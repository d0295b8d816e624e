import { screen } from '@testing-library/react-native';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { createInvitation } from '../../../server/test/support/members';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { fillField, pressButton, selectOption } from '../../../test/renderApp';

function findSwitcher(businessName) {
  return screen.findByRole('button', {
    name: `Switch business · ${businessName}`,
  });
}

test('lists a new invitation', async () => {
  await openProfileMenuItem(await createHttpBusiness(), 'Staff');

  await pressButton('Invite staff');
  await fillField('Mobile number', '13900002000');
  await pressButton('Invite');

  expect(
    await screen.findByText('Invited, not joined yet · 1'),
  ).toBeOnTheScreen();
});

test("changes a member's permission", async () => {
  const business = await createHttpBusiness();
  await createHttpMember(business, 'clerk', { name: 'Li Na' });
  await openProfileMenuItem(business, 'Staff');

  await pressButton(/Li Na/);
  await selectOption('Manager');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /Li Na.*Manager/ }),
  ).toBeOnTheScreen();
});

test('withdraws an invitation', async () => {
  const business = await createHttpBusiness();
  await createInvitation(business, { name: 'Li Na' });
  await openProfileMenuItem(business, 'Staff');

  await pressButton(/Li Na/);
  await pressButton('Withdraw invitation');
  await pressButton('Withdraw');

  expect(await screen.findByText('Just you so far')).toBeOnTheScreen();
});

test('leaves a business without announcing a removal', async () => {
  await openProfileMenuItem(
    await createHttpMember(await createHttpBusiness(), 'clerk'),
    'My permission',
  );

  await pressButton('Leave this business');
  await pressButton('Leave');

  await screen.findByText('Welcome to Dawnstall');
  expect(screen.queryByText('Your access has ended')).toBeNull();
});

test('opens the business whose invitation is accepted in the switcher', async () => {
  const business = await createHttpBusiness();
  await createInvitation(await createHttpBusiness({ name: 'Hillside Farm' }), {
    phone: business.user.phone,
  });
  await openProfileMenuItem(business, /^Switch business/);

  await pressButton('Accept');

  expect(await findSwitcher('Hillside Farm')).toBeOnTheScreen();
});

test("switches from a clerk's own new business back to the employer", async () => {
  const employer = await createHttpBusiness({ name: 'Hillside Farm' });
  await openProfileMenuItem(
    await createHttpMember(employer, 'clerk'),
    /^Switch business/,
  );
  await pressButton('Create my own business');
  await fillField('Business name', 'Zhou Fruit');
  await fillField('Market', 'West Market');
  await pressButton('Create business');

  await pressButton('Switch business · Zhou Fruit');
  await selectOption('Hillside Farm');

  expect(await findSwitcher('Hillside Farm')).toBeOnTheScreen();
});
