import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { pressButton } from './app.js';

const PHOTO_PATH = fileURLToPath(
  new URL('../../test/receipt.jpg', import.meta.url),
);

export async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

/** Presses the button that opens the camera or the library, and supplies the sample photo. */
export function choosePhoto(page, buttonName) {
  return chooseFile(page, buttonName, PHOTO_PATH);
}

/** Adds one photo to the form in front. Pass a tour's `t` when the language may not be English. */
export async function addPhoto(page, t) {
  const removeButtons = page.getByRole('button', {
    name: t?.('images.remove', { number: '' }) ?? 'Remove photo',
  });
  const addLabel = t?.('images.add') ?? 'Add photo';
  await page.getByRole('button', { name: addLabel }).first().waitFor();
  const photoCount = await removeButtons.count();
  await pressButton(page, addLabel);
  await choosePhoto(
    page,
    t?.('images.chooseFromLibrary') ?? 'Choose from library',
  );
  await expect(removeButtons).toHaveCount(photoCount + 1);
}
