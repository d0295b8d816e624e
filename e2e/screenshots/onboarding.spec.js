import { SAMPLE_ANSWERS } from '../../server/dev/seed/onboarding-data.js';
import {
  DOCUMENT_TYPES_BY_STEP,
  isDocumentRequired,
} from '../../server/domain/onboarding.js';
import { reviewOnboarding } from '../../server/test/support/onboarding.js';
import { fillField, getText, pressButton } from '../support/app.js';
import {
  chooseDocument,
  openOnboarding,
  saveDocuments,
} from '../support/onboarding.js';
import { defineTour } from '../support/screenshots.js';

const { license, representative, settlement } = SAMPLE_ANSWERS;
const TEXTS_BY_STEP = {
  license: {
    licenseName: 'Shouguang Chen Fresh Produce Trading Co.',
    creditCode: license.creditCode,
    address: license.address,
  },
  representative: {
    representativeName: representative.name,
    residentId: representative.residentId,
  },
  settlement: {
    personalNumber: settlement.accountNumber,
    bankName: settlement.bankName,
    branchName: settlement.branchName,
  },
  store: {},
};

defineTour('onboarding', async ({ page, business, t, captureScreen }) => {
  async function captureWithText(name, textKey) {
    await getText(page, t(textKey)).waitFor();
    await page.waitForFunction(
      () => !document.querySelector('[role=progressbar][aria-hidden]'),
    );
    await captureScreen(name);
  }

  async function captureReview(status) {
    await reviewOnboarding(business, { status });
    await captureWithText(
      `status-${status}`,
      `onboarding.statuses.${status}.title`,
    );
  }

  await openOnboarding(page, business, t);
  await captureWithText('status-draft', 'onboarding.introTitle');
  await pressButton(page, t('onboarding.start'));
  for (const [step, texts] of Object.entries(TEXTS_BY_STEP)) {
    await captureWithText(
      `step-${step}-empty`,
      `onboarding.steps.${step}.hint`,
    );
    await saveDocuments(
      page,
      t,
      DOCUMENT_TYPES_BY_STEP[step].filter(isDocumentRequired),
    );
    for (const [labelKey, text] of Object.entries(texts)) {
      await fillField(page, t(`onboarding.fields.${labelKey}`), text);
    }
    await captureWithText(`step-${step}-filled`, 'onboarding.next');
    await pressButton(page, t('onboarding.next'));
  }
  await captureWithText('form-review', 'onboarding.steps.review.title');
  await business.post('/dev/onboarding/availability', {
    businessId: business.id,
    isAvailable: false,
  });
  await pressButton(page, t('onboarding.submit'));
  await captureWithText(
    'status-submitted',
    'onboarding.statuses.submitted.title',
  );
  await captureReview('under_review');
  await captureReview('rejected');

  await pressButton(page, t('onboarding.resubmit'));
  await page.route('**/uploads', route => route.abort());
  await chooseDocument(page, t, 'id_front');
  await fillField(page, t('onboarding.fields.residentId'), '37078319800101');
  await pressButton(page, t('onboarding.next'));
  await captureWithText('form-errors', 'common.retry');
  await page.unrouteAll();
  await saveDocuments(page, t, ['id_front']);
  await fillField(
    page,
    t('onboarding.fields.residentId'),
    representative.residentId,
  );
  await pressButton(page, t('onboarding.next'));
  await pressButton(page, t('onboarding.submit'));
  await getText(page, t('onboarding.resubmitted')).waitFor();
  await captureReview('approved');
  await pressButton(page, t('onboarding.submittedDetails'));
  await captureWithText('details', 'onboarding.fields.creditCode');
});
