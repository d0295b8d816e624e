import { expect } from '@playwright/test';
import { drawSampleDocument } from '../../server/dev/seed/onboarding-images.js';
import { getControl, openApp, pressButton, selectTab } from './app.js';

export async function openOnboarding(page, business, t) {
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('onboarding.title'));
}

/** Supplies the sample drawing of the document `type` through the document picker. */
export async function chooseDocument(page, t, type) {
  await page
    .getByRole('button', { name: t(`onboarding.documents.${type}`) })
    .click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, t('images.chooseFile'));
  const image = await drawSampleDocument(type);
  await (
    await fileChooserPromise
  ).setFiles({
    name: `${type}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await image.bytes()),
  });
}

/** Chooses each of `types`, and waits until the server has saved it. */
export async function saveDocuments(page, t, types) {
  for (const type of types) {
    const responsePromise = page.waitForResponse(
      response => response.request().method() === 'PATCH',
    );
    await chooseDocument(page, t, type);
    await responsePromise;
    const title = t(`onboarding.documents.${type}`);
    await expect(
      getControl(page, 'button', t('onboarding.replaceDocument', { title })),
    ).toBeEnabled();
  }
}
