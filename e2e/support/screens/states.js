import { createHttpMemberClient } from '../../../server/test/support/http-businesses.js';
import { setPlanStatus } from '../../../server/test/support/plans.js';
import { openApp } from '../app.js';
import { openScreen } from './navigation.js';
import { SUBMITTERS_BY_SCREEN } from './submitters.js';
import { findScreen } from './table.js';

const QUEUED_FORM_NAMES = ['NewSale', 'LossForm', 'FinanceEntryForm'];

/** Sets the preview panel's "Text size", which is hidden at a phone's width. */
export function setTextSize(page, label) {
  return page.locator('#font-scale').selectOption({ label }, { force: true });
}

function disconnectNetwork(page) {
  return page.locator('#offline').dispatchEvent('click');
}

function clearAllCaches(page) {
  return page.evaluate(() => window.preview.clearAllCaches());
}

async function disconnectAfterCaching({ page, screens }) {
  for (const screen of screens) {
    await openScreen(page, screen);
  }
  await disconnectNetwork(page);
  await page.evaluate(() => window.preview.clearMemoryCache());
}

async function queueRecords({ page, t, records }) {
  for (const [index, formName] of QUEUED_FORM_NAMES.entries()) {
    await openScreen(page, findScreen(records, formName));
    await SUBMITTERS_BY_SCREEN[formName](page, t, records);
    await page.waitForFunction(
      itemCount =>
        Object.keys(localStorage).filter(key => key.includes('queue/'))
          .length === itemCount,
      index + 1,
    );
  }
}

/**
 * The states that any screen can be in. `selectMember` defaults to the owner, `prepareApp` runs
 * once the app is open, and `includesScreen` defaults to every screen. `includesDetails` adds the
 * end of each screen that scrolls, and the sheets and dialogs.
 */
export const SCREEN_STATES = {
  loaded: { widths: [320, 390, 430], includesDetails: true },
  'large-text': {
    includesDetails: true,
    prepareApp: ({ page }) => setTextSize(page, 'Largest'),
  },
  loading: {
    areReadsStalled: true,
    async prepareApp({ page }) {
      await page.evaluate(() => window.preview.stallReads());
      await clearAllCaches(page);
    },
  },
  error: {
    async prepareApp({ page }) {
      await page.route(`${process.env.TEST_SERVER_URL}/**`, route =>
        route.fulfill({
          status: 500,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { code: 'internal_error', message: 'simulated failure' },
        }),
      );
      await clearAllCaches(page);
    },
  },
  'offline-cached': { prepareApp: disconnectAfterCaching },
  'offline-uncached': {
    async prepareApp({ page }) {
      await disconnectNetwork(page);
      await clearAllCaches(page);
    },
  },
  'pending-sync': {
    async prepareApp(tour) {
      await disconnectAfterCaching(tour);
      await queueRecords(tour);
    },
  },
  saving: {
    includesScreen: ({ name }) => name in SUBMITTERS_BY_SCREEN,
    prepareApp: ({ page }) => page.evaluate(() => window.preview.stallWrites()),
    async prepareScreen({ page, t, records }, { name }) {
      await SUBMITTERS_BY_SCREEN[name](page, t, records);
      await page.locator('[aria-busy=true]:visible').first().waitFor();
    },
  },
  clerk: { selectMember: ({ clerk }) => clerk },
  'read-only': {
    planStatus: 'expired',
    selectMember: ({ manager }) => manager,
  },
};

/** Opens the app as the state's member, under the state's plan. */
export async function openAppInState(page, records, state) {
  const member = state.selectMember?.(records) ?? records.owner;
  await setPlanStatus(records.owner, state.planStatus ?? 'active');
  await openApp(page, await createHttpMemberClient(member, member.id));
}
