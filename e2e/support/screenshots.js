import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import i18next from 'i18next';
import { getText } from './app.js';
import { test } from './fixtures.js';

const LANGUAGES = ['en', 'zh-CN'];
const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 430: 932 };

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

export function waitForEntranceAnimations(page) {
  return page.waitForFunction(() =>
    [
      ...document.querySelectorAll(
        '[aria-modal], [data-testid=toastAnimatedContainer]:has(div)',
      ),
    ].every(element => getComputedStyle(element).opacity === '1'),
  );
}

/** A toast is opaque before its slide ends. `translateY` turns negative in the last few pixels. */
function waitForToastPosition(page) {
  return page.waitForFunction(() =>
    [
      ...document.querySelectorAll(
        '[data-testid=toastAnimatedContainer]:has(div)',
      ),
    ].every(
      element => new DOMMatrix(getComputedStyle(element).transform).m42 < 0,
    ),
  );
}

/** Returns the variants of each language at each of `widths`. */
export function listVariants(widths = [390, 320]) {
  return LANGUAGES.flatMap(language =>
    widths.map(width => ({
      language,
      viewport: { width, height: HEIGHTS_BY_WIDTH[width] },
    })),
  );
}

/**
 * Runs `visitScreens({ page, business, t, language, captureScreen, captureAfterText })` in each of
 * `variants`. `captureScreen(name)` saves build/screenshots/<language>-<width>/<tourName>-<name>.png,
 * and `captureAfterText(name, text)` first waits for `text`.
 */
export function defineTour(tourName, visitScreens, variants = listVariants()) {
  for (const { language, viewport } of variants) {
    const variant = `${language}-${viewport.width}`;
    test.describe(variant, () => {
      test.use({ locale: language, viewport });
      test(tourName, async ({ page, business }) => {
        async function captureScreen(name) {
          await waitForEntranceAnimations(page);
          await waitForToastPosition(page);
          await page.screenshot({
            path: fileURLToPath(
              new URL(
                `../../build/screenshots/${variant}/${tourName}-${name}.png`,
                import.meta.url,
              ),
            ),
          });
        }
        async function captureAfterText(name, text) {
          await getText(page, text).waitFor();
          await captureScreen(name);
        }
        await visitScreens({
          page,
          business,
          language,
          t: await createTranslator(language),
          captureScreen,
          captureAfterText,
        });
      });
    });
  }
}
