import { getText, pressButton } from './app.js';

/** Sets the preview panel's printer fault, which is hidden at a phone's width. */
export function setPrinterFault(page, code) {
  return page.locator('#printer-fault').evaluate((select, value) => {
    select.value = value;
  }, code);
}

export function getNewestPaper(page) {
  return page.locator('.paper').first();
}

/** Chooses the preview's printer `name` in the search results. */
export async function selectPrinter(page, t, name) {
  await pressButton(page, name);
  await getText(page, t('printer.connectionHint')).waitFor();
}
