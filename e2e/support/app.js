import { expect } from '@playwright/test';
import { createLabelPattern } from '../../test/controlNames.mjs';

export async function storeSession(page, { token, profile }) {
  await page.goto('/legal.html');
  await page.evaluate(entries => Object.assign(localStorage, entries), {
    'secure:sessionToken': token,
    'storage:profile': JSON.stringify(profile),
  });
}

/** Opens the app on a phone on which the member that `business` acts as is signed in. */
export async function openApp(page, business) {
  await storeSession(page, business);
  await page.goto('/');
  await expect(page.getByRole('tab').first()).toBeVisible();
}

/** Drops every request to the server while the preview itself stays loadable, as on a phone. */
export function disconnectServer(page) {
  return page.route(`${process.env.TEST_SERVER_URL}/**`, route =>
    route.abort(),
  );
}

export async function reconnectServer(page) {
  await page.unrouteAll();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Finds text on the screen or overlay in front; those behind it stay mounted. */
export function getText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first();
}

export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first();
}

export function pressButton(page, name) {
  return getControl(page, 'button', createLabelPattern(name)).click();
}

export function pressDialogButton(page, name) {
  return pressButton(page.getByRole('alertdialog'), name);
}

export function selectOption(page, name) {
  return getControl(page, 'radio', createLabelPattern(name)).click();
}

export function selectTab(page, name) {
  return getControl(page, 'tab', name).click();
}

export function fillField(page, name, text) {
  return getControl(page, 'textbox', name).fill(text);
}

export async function pressKeys(page, digits) {
  for (const digit of digits) {
    await page
      .getByRole('dialog')
      .getByRole('button')
      .getByText(digit, { exact: true })
      .click();
  }
}

/** Waits until the reads that the offline forms need are stored. */
export function waitForOfflineData(page) {
  return page.waitForFunction(() =>
    [
      '/products',
      '/counterparties',
      '/accounts',
      '/crate-types',
      'saleRankings',
    ].every(queryName =>
      Object.keys(localStorage).some(key => key.includes(`"${queryName}"`)),
    ),
  );
}
