import {
  addOrderUsage,
  setPlanStatus,
} from '../../server/test/support/plans.js';
import { getText, openApp, pressButton, selectTab } from '../support/app.js';
import { queryDatabase } from '../support/fixtures.js';
import { createReadOnlyMember, setStoreOutcome } from '../support/plans.js';
import { defineTour } from '../support/screenshots.js';

defineTour('plan', async ({ page, business, t, captureScreen }) => {
  await addOrderUsage(business, 212, queryDatabase);
  await openApp(page, business);
  await setStoreOutcome(page, 'store_unavailable');
  await selectTab(page, t('common.tabs.Profile'));
  await getText(page, t('plan.upgrade')).waitFor();
  await captureScreen('1-panel');
  await pressButton(page, t('plan.title'));
  await getText(page, t('plan.errors.store_unavailable')).waitFor();
  await captureScreen('2-unavailable');
  await setStoreOutcome(page, 'success');
  await pressButton(page, t('common.retry'));
  await getText(page, /¥298/).waitFor();
  await captureScreen('3-free');
  await setPlanStatus(business, 'active');
  await getText(page, t('plan.manage')).waitFor();
  await captureScreen('4-active');
  await setPlanStatus(business, 'grace');
  await getText(page, t('plan.fixPayment')).waitFor();
  await captureScreen('5-grace');
  await pressButton(page, t('common.back'));
  await getText(page, t('profile.signedInAs')).scrollIntoViewIfNeeded();
  await captureScreen('6-grace-panel');
});

defineTour('expiry', async ({ page, business, t, captureScreen }) => {
  await createReadOnlyMember(business);
  await addOrderUsage(business, 284, queryDatabase);
  await openApp(page, business);
  const actionItem = getText(page, t('plan.actionItems.expired'));
  await actionItem.scrollIntoViewIfNeeded();
  await captureScreen('1-home');
  await actionItem.click();
  await getText(page, /¥298/).waitFor();
  await captureScreen('2-plan');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('staff.title'));
  await getText(page, t('plan.readOnly.label')).waitFor();
  await captureScreen('3-staff');
});
