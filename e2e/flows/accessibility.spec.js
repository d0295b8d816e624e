import { AxeBuilder } from '@axe-core/playwright';
import { openApp, selectTab } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { openScreen } from '../support/screens/navigation.js';
import { listOverlays, openOverlay } from '../support/screens/overlays.js';
import { createLargestRecords } from '../support/screens/records.js';
import { listScreens } from '../support/screens/table.js';
import { createTranslator } from '../support/screenshots.js';
import { openReceiptPage } from '../support/traceability.js';

const APP = '#phone';
const PUBLIC_PAGE = 'html';
const FRONT = ':not([aria-hidden=true], [aria-hidden=true] *)';
const CONTROL_WITHOUT_ROLE =
  '[tabindex="0"]:not([role], a, button, input, textarea)';
// axe accepts a placeholder as a label, but a phone stops reading it once the field has text.
const FIELD_WITHOUT_LABEL = ':is(input, textarea):not([aria-label])';
// A browser needs focus in a region to scroll it by keyboard. VoiceOver and TalkBack scroll any.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

let t;
let records;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  t = await createTranslator('en');
  records = await createLargestRecords('en', t);
});

/** Describes the serious axe violations and the controls without a role or label in `selector`. */
async function listViolations(page, selector) {
  // Evaluating axe's source costs more than a check, so each document gets it once.
  const hasAxe = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({
    page,
    axeSource: hasAxe ? ';' : undefined,
  })
    .options({ resultTypes: ['violations'] })
    .disableRules(selector === PUBLIC_PAGE ? [] : BROWSER_ONLY_RULES)
    .include(selector)
    // The default mode opens a second page, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  const unlabelledControls = await page
    .locator(selector)
    .locator(`:is(${CONTROL_WITHOUT_ROLE}, ${FIELD_WITHOUT_LABEL})${FRONT}`)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.map(
        ({ outerHTML }) => `no role or label: ${outerHTML.slice(0, 300)}`,
      ),
    );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    )
    .concat(unlabelledControls);
}

test('the screen table has every registered route', async ({ page }) => {
  await openApp(page, records.owner);
  await selectTab(page, 'Me');

  const routeNames = await page.evaluate(() => window.preview.listRouteNames());

  expect(new Set(listScreens(records).map(screen => screen.routeName))).toEqual(
    new Set(routeNames),
  );
});

test('no screen has an accessibility violation', async ({ page }) => {
  test.slow();
  await openApp(page, records.owner);

  for (const screen of listScreens(records)) {
    await openScreen(page, screen);
    expect.soft(await listViolations(page, APP), screen.name).toEqual([]);
  }
});

test('no sheet or dialog has an accessibility violation', async ({ page }) => {
  await openApp(page, records.owner);

  for (const overlay of listOverlays(t, records)) {
    await openOverlay(page, records, overlay);
    expect
      .soft(await listViolations(page, `[aria-modal]${FRONT}`), overlay.name)
      .toEqual([]);
  }
});

test('sign-in has no accessibility violation', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();

  expect(await listViolations(page, APP)).toEqual([]);
});

test('the public receipt has no accessibility violation', async ({ page }) => {
  await openReceiptPage(page, records.owner, records.order.id);

  expect(await listViolations(page, PUBLIC_PAGE)).toEqual([]);
});

test('the public settlement has no accessibility violation', async ({
  page,
}) => {
  await page.goto(
    `${process.env.TEST_SERVER_URL}/s/${records.settlement.token}`,
  );

  expect(await listViolations(page, PUBLIC_PAGE)).toEqual([]);
});
