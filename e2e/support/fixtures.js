import { test as baseTest, expect } from '@playwright/test';
import { createHttpBusiness } from '../../server/test/support/http-businesses.js';
import {
  getClockOffsetMs,
  shiftClock,
} from '../../server/test/support/test-clock.js';
import {
  extendTimeouts,
  FALLBACK_TIMEOUTS_MS,
} from '../../test/fallbackTimeouts.mjs';

export { queryDatabase } from '../../server/test/support/query-database.js';
export { expect };

async function addClockScripts(page, shouldExtendFallbackTimeouts) {
  await page.context().addInitScript(shiftClock, getClockOffsetMs());
  if (shouldExtendFallbackTimeouts) {
    await page.context().addInitScript(extendTimeouts, FALLBACK_TIMEOUTS_MS);
  }
}

export const test = baseTest.extend({
  shouldExtendFallbackTimeouts: [false, { option: true }],
  shouldAllowRenderErrors: [false, { option: true }],

  /** A new business, as a client for the factories in server/test/support. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  business: async ({}, provide) => provide(await createHttpBusiness()),

  /** Fails the test on an uncaught error in the app, or one that React logs for an error boundary. */
  async page(
    { page, shouldExtendFallbackTimeouts, shouldAllowRenderErrors },
    provide,
  ) {
    await addClockScripts(page, shouldExtendFallbackTimeouts);
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (
        !shouldAllowRenderErrors &&
        /^(Type|Range|Reference)Error/.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    await provide(page);
    // A route handler that is still running when the page closes would fail the test.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors).toEqual([]);
  },

  /** A function that opens a page with its own storage, as another phone. */
  async createPage({ browser, shouldExtendFallbackTimeouts }, provide) {
    const pages = [];
    await provide(async () => {
      const page = await browser.newPage();
      pages.push(page);
      await addClockScripts(page, shouldExtendFallbackTimeouts);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },
});
