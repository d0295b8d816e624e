// Every screen in every general state. SCREENS is a regular expression that selects screens by name.
import { expect, test } from '../support/fixtures.js';
import {
  openScreen,
  scrollToEnd,
  waitUntilIdle,
} from '../support/screens/navigation.js';
import { listOverlays, openOverlay } from '../support/screens/overlays.js';
import { createLargestRecords } from '../support/screens/records.js';
import {
  openAppInState,
  SCREEN_STATES,
  setTextSize,
} from '../support/screens/states.js';
import { listScreens } from '../support/screens/table.js';
import { listTextDefects } from '../support/screens/text-defects.js';
import { defineTour, listVariants } from '../support/screenshots.js';

const SCREEN_NAME_PATTERN = new RegExp(process.env.SCREENS ?? '');
const recordsByLanguage = {};

async function captureState(state, { page, language, t, captureScreen }) {
  test.slow();
  recordsByLanguage[language] ??= await createLargestRecords(language, t);
  const records = recordsByLanguage[language];
  const screens = listScreens(records)
    .filter(({ name }) => SCREEN_NAME_PATTERN.test(name))
    .filter(screen => state.includesScreen?.(screen) ?? true);
  const tour = { page, t, records, screens };
  const defects = [];

  async function captureAndCheck(name) {
    await captureScreen(name);
    const texts = await page.evaluate(listTextDefects);
    defects.push(...texts.map(text => `${name}: ${text}`));
  }

  async function captureDetails(screen) {
    if (await scrollToEnd(page)) {
      await captureAndCheck(`${screen.name}-end`);
    }
    for (const overlay of listOverlays(t, records)) {
      if (overlay.screenName === screen.name) {
        await openOverlay(page, records, overlay);
        await captureAndCheck(`sheet-${overlay.name}`);
      }
    }
  }

  await openAppInState(page, records, state);
  await setTextSize(page, 'Default');
  await waitUntilIdle(page);
  await state.prepareApp?.(tour);
  for (const screen of screens) {
    await openScreen(page, screen, state);
    await state.prepareScreen?.(tour, screen);
    await captureAndCheck(screen.name);
    if (state.includesDetails) {
      await captureDetails(screen);
    }
  }
  expect(defects).toEqual([]);
}

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  defineTour(
    `screens-${stateName}`,
    tour => captureState(state, tour),
    listVariants(state.widths),
  );
}
