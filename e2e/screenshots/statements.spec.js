import { writeFile } from 'node:fs/promises';
import {
  getText,
  openApp,
  pressButton,
  selectOption,
  selectTab,
} from '../support/app.js';
import { defineTour } from '../support/screenshots.js';
import { createSampleAccount } from '../support/statements.js';

defineTour(
  'statement',
  async ({ page, business, language, t, captureScreen }) => {
    const outputPathPrefix = `${import.meta.dirname}/../../build/screenshots/${language}-${page.viewportSize().width}/statement`;

    async function openStatement(member, counterpartyName) {
      await openApp(page, member);
      await selectTab(page, t('common.tabs.Profile'));
      await pressButton(page, t('counterparties.title'));
      await pressButton(page, new RegExp(counterpartyName));
      await pressButton(page, t('statements.title'));
      await selectPeriod(t('common.last30Days'));
    }

    async function selectPeriod(label) {
      await pressButton(page, new RegExp(`^${t('periods.title')}:`));
      await selectOption(page, label);
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await getText(page, t('statements.broughtForward')).waitFor();
    }

    async function saveSharedImage(name) {
      await pressButton(page, t('statements.sendImage'));
      const dataUri = await page
        .locator('#system-dialog[open] img')
        .getAttribute('src');
      await writeFile(
        `${outputPathPrefix}-${name}.png`,
        dataUri.split(',')[1],
        'base64',
      );
      await page.locator('#system-dialog button').click();
    }

    async function saveSharedPdf(name) {
      const [documentTab] = await Promise.all([
        page.waitForEvent('popup'),
        pressButton(page, t('statements.sharePdf')),
      ]);
      await documentTab.getByRole('table').waitFor();
      await documentTab.pdf({
        path: `${outputPathPrefix}-${name}.pdf`,
        format: 'A5',
      });
      await documentTab.close();
    }

    const { buyer, names, createDatedSale } = await createSampleAccount(
      business,
      language,
    );
    await openStatement(business, names.buyer);
    await captureScreen('summary');
    await saveSharedPdf('shared');
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 2000);
    await getText(
      page,
      t('statements.kinds.credit_note'),
    ).scrollIntoViewIfNeeded();
    await captureScreen('entries');
    await pressButton(page, t('statements.shareImage'));
    await saveSharedImage('shared');
    await captureScreen('preview');
    await pressButton(page, t('common.back'));
    await selectPeriod(t('common.yesterday'));
    await captureScreen('empty');

    await openStatement(buyer, names.seller);
    await getText(page, t('statements.seeWhy')).waitFor();
    await captureScreen('buyer');
    await pressButton(page, t('statements.seeWhy'));
    await getText(page, t('statements.comparison')).waitFor();
    await captureScreen('reconciliation');

    for (let ageDays = 25; ageDays > 0; ageDays--) {
      await createDatedSale(ageDays, [String(20 + ageDays), '8', '30'], {
        payments: ageDays % 4 ? [] : [{ amountCents: 10000, method: 'wechat' }],
      });
    }
    await page.evaluate(() => localStorage.clear());
    await openStatement(business, names.buyer);
    await pressButton(page, t('statements.shareImage'));
    await getText(page, t('statements.summarised')).waitFor();
    await captureScreen('preview-long');
    await saveSharedImage('shared-long');
    await saveSharedPdf('shared-long');
  },
);
