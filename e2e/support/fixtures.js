import { test as baseTest, expect } from '@playwright/test';
import { createHttpBusiness } from '../../server/test/support/http-businesses.js';

export { queryDatabase } from '../../server/test/support/query-database.js';
export { expect };

export const test = baseTest.extend({
  /** A new business, as a client for the factories in server/test/support. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  business: async ({}, provide) => provide(await createHttpBusiness()),

  /** Fails the test on an uncaught error in the app, or one that React logs for an error boundary. */
  async page({ page }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (/^(Type|Range|Reference)Error/.test(message.text())) {
        errors.push(message.text());
      }
    });
    await provide(page);
    expect(errors).toEqual([]);
  },
});
