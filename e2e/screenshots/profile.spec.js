import {
  createHttpBusiness,
  createHttpMember,
} from '../../server/test/support/http-businesses.js';
import { createInvitation } from '../../server/test/support/members.js';
import { upgradeBusiness } from '../../server/test/support/plans.js';
import {
  disconnectServer,
  fillField,
  getText,
  openApp,
  pressButton,
  reconnectServer,
  selectOption,
  selectTab,
} from '../support/app.js';
import { createSampleStall } from '../support/sample-stall.js';
import { defineTour } from '../support/screenshots.js';

defineTour('profile', async ({ page, business, t, captureScreen }) => {
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('business.profile'));
  await fillField(page, t('business.stallNumber'), 'B-17');
  await fillField(page, t('business.contactPhone'), '65529988');
  await pressButton(page, new RegExp(t('business.dayCutoff')));
  await captureScreen('cutoff');
  await selectOption(page, '18:00');
  await pressButton(page, t('common.save'));
  await getText(page, t('business.errors.contact_phone_invalid')).waitFor();
  await captureScreen('form');
  await fillField(page, t('business.contactPhone'), '010-65529988');
  await pressButton(page, t('common.save'));
  await getText(page, t('business.saved')).waitFor();
  await captureScreen('menu');
  await pressButton(page, t('profile.deletion.title'));
  await captureScreen('deletion');
  await pressButton(page, t('profile.deletion.start'));
  await captureScreen('deletion-confirmation');
});

defineTour('staff', async ({ page, business, t, captureScreen }) => {
  await createHttpMember(business, 'manager', { name: 'Li Na' });
  await upgradeBusiness(business);
  await createInvitation(business, { name: '小周' });
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('staff.title'));
  await getText(page, 'Li Na').waitFor();
  await captureScreen('list');
  await pressButton(page, t('staff.invite'));
  await captureScreen('invite');
  await pressButton(page, t('common.back'));
  await pressButton(page, /Li Na/);
  await captureScreen('member');
});

defineTour('clerk', async ({ page, business, t, captureScreen }) => {
  const clerk = await createHttpMember(business, 'clerk', { name: '小周' });
  await createInvitation(await createHttpBusiness({ name: 'Hillside Farm' }), {
    phone: clerk.user.phone,
    permission: 'manager',
  });
  await openApp(page, clerk);
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, new RegExp(t('staff.invitedTitle')));
  await captureScreen('switcher');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('business.profile'));
  await captureScreen('business');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('staff.ownPermission'));
  await captureScreen('permission');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('counterparties.title'));
  await pressButton(page, t('common.add'));
  await disconnectServer(page);
  await fillField(page, t('counterparties.name'), 'Lotus Hotpot');
  await pressButton(page, t('common.save'));
  await getText(page, t('sync.savedOnPhone')).waitFor();
  await business.delete(`/members/${clerk.memberId}`);
  await reconnectServer(page);
  await getText(page, t('staff.accessEndedTitle')).waitFor();
  await captureScreen('removed');
  await pressButton(page, t('common.ok'));
  await captureScreen('invitation');
  await pressButton(page, t('business.createOwn'));
  await captureScreen('create-business');
  await pressButton(page, t('common.view'));
  await captureScreen('unsynced');
});

defineTour(
  'counterparties',
  async ({ page, business, language, t, captureScreen }) => {
    const { counterparties } = await createSampleStall(business, language);
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Profile'));
    await pressButton(page, t('counterparties.title'));
    await selectTab(page, t('counterparties.sides.payable.title'));
    await captureScreen('payable');
    await selectTab(page, t('counterparties.sides.receivable.title'));
    await captureScreen('receivable');
    await pressButton(page, new RegExp(counterparties[0].name));
    await getText(
      page,
      t('counterparties.sides.receivable.entries.payment'),
    ).waitFor();
    await captureScreen('detail');
  },
);
