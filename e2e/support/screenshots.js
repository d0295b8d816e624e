import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import i18next from 'i18next';
import { test } from './fixtures.js';

const LANGUAGES = ['en', 'zh-CN'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export async function createTranslator(language) {
  const directoryUrl = new URL(`../../src/i18n/${language}/`, import.meta.url);
  const entries = readdirSync(directoryUrl)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(new URL(fileName, directoryUrl))),
    ]);
  return i18next.createInstance().init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(entries) } },
    interpolation: { escapeValue: false },
  });
}

function waitForEntranceAnimations(page) {
  return page.waitForFunction(() =>
    [
      ...document.querySelectorAll(
        '[aria-modal], [data-testid=toastAnimatedContainer]:has(div)',
      ),
    ].every(element => getComputedStyle(element).opacity === '1'),
  );
}

/**
 * Runs `visitScreens({ page, business, t, language, captureScreen })` in each language and width.
 * `captureScreen(name)` saves build/screenshots/<language>-<width>/<tourName>-<name>.png.
 */
export function defineTour(tourName, visitScreens) {
  for (const language of LANGUAGES) {
    for (const viewport of VIEWPORTS) {
      const variant = `${language}-${viewport.width}`;
      test.describe(variant, () => {
        test.use({ locale: language, viewport });
        test(tourName, async ({ page, business }) => {
          async function captureScreen(name) {
            await waitForEntranceAnimations(page);
            await page.screenshot({
              path: fileURLToPath(
                new URL(
                  `../../build/screenshots/${variant}/${tourName}-${name}.png`,
                  import.meta.url,
                ),
              ),
            });
          }
          await visitScreens({
            page,
            business,
            language,
            t: await createTranslator(language),
            captureScreen,
          });
        });
      });
    }
  }
}
