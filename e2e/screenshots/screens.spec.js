// Every screen in every general state. SCREENS is a regular expression that selects screens by name.
import { expect, test } from '../support/fixtures.js';
import { openScreen, waitUntilIdle } from '../support/screens/navigation.js';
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
  recordsByLanguage[language] ??= await createLargestRecords(language, t);
  const records = recordsByLanguage[language];
  const screens = listScreens(records)
    .filter(({ name }) => SCREEN_NAME_PATTERN.test(name))
    .filter(screen => state.includesScreen?.(screen) ?? true);
  const tour = { page, t, records, screens };
  await openAppInState(page, records, state);
  await setTextSize(page, 'Default');
  await waitUntilIdle(page);
  await state.prepareApp?.(tour);
  const defects = [];
  for (const screen of screens) {
    await test.step(screen.name, async () => {
      await openScreen(page, screen, state);
      await state.prepareScreen?.(tour, screen);
      await captureScreen(screen.name);
      const screenDefects = await page.evaluate(listTextDefects);
      defects.push(...screenDefects.map(text => `${screen.name}: ${text}`));
    });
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
