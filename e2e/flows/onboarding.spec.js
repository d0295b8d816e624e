import {
  getOnboarding,
  rejectOnboarding,
  reviewOnboarding,
  submitOnboarding,
} from '../../server/test/support/onboarding.js';
import { getControl, getText, pressButton } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { openOnboarding, saveDocuments } from '../support/onboarding.js';
import { createTranslator } from '../support/screenshots.js';

const t = await createTranslator('en');

test('acceptance 11: shows the rejection reason and allows resubmission', async ({
  page,
  business,
}) => {
  await rejectOnboarding(business, {
    rejectReason: 'The ID photo is blurred.',
  });
  await openOnboarding(page, business, t);
  await expect(getText(page, 'The ID photo is blurred.')).toBeVisible();

  await pressButton(page, 'Correct and resubmit');
  await expect(getControl(page, 'textbox', 'Full name')).toHaveValue(
    'Chen Wei',
  );
  await saveDocuments(page, t, ['id_front']);
  await pressButton(page, 'Next');
  await pressButton(page, 'Submit');

  await expect(getText(page, 'Resubmitted')).toBeVisible();
  expect((await getOnboarding(business)).status).toBe('submitted');
});

test('shows an approval without a reload', async ({ page, business }) => {
  await submitOnboarding(business);
  await openOnboarding(page, business, t);
  await expect(getText(page, 'Application submitted')).toBeVisible();

  await reviewOnboarding(business, {
    status: 'approved',
    merchantNo: '898000000000001',
  });

  await expect(getText(page, '898000000000001')).toBeVisible();
});
