const UNAVAILABLE_CHANNELS = ['bank', 'acquirer'].map(channel => ({
  channel,
  providerName: null,
  state: 'unavailable',
}));
const UNCONFIGURED_FIELDS_BY_PATH = {
  '/market': { isAvailable: false, displayName: null },
  '/onboarding': { providerName: null },
  '/plan': { stores: [] },
  '/collection-channels': { items: UNAVAILABLE_CHANNELS },
  '/orders/*/collection-options': { channels: UNAVAILABLE_CHANNELS },
};

/** The tests share one server, so this rewrites its responses to those of one without providers. */
export async function simulateUnconfiguredProviders(page) {
  for (const [path, fields] of Object.entries(UNCONFIGURED_FIELDS_BY_PATH)) {
    await page.route(process.env.TEST_SERVER_URL + path, async route => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), ...fields },
      });
    });
  }
}
