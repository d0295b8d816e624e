import { DAY_MS } from '@dawnstall/domain/dates';
import { createLoss } from '../../server/test/support/stock.js';
import { createLot, createSale } from '../../server/test/support/trades.js';
import {
  fillField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectTab,
} from '../support/app.js';
import { addPhoto } from '../support/images.js';
import { createSampleStall } from '../support/sample-stall.js';
import { defineTour } from '../support/screenshots.js';

async function openSampleStock({ page, business, language, t }) {
  const { products, counterparties } = await createSampleStall(
    business,
    language,
  );
  const [tomato, bokChoy, , greenBeans, orange] = products;
  const occurredAt = new Date(Date.now() - 4 * DAY_MS).toISOString();
  await createLot(business, tomato, {
    qty: '320',
    costCents: 60800,
    occurredAt,
  });
  await createSale(business, {
    product: greenBeans,
    counterparty: counterparties[0],
    qty: '2800',
    allowNegativeStock: true,
  });
  await createLoss(business, bokChoy, { qty: '42.5', stage: 'sorting' });
  await createLoss(business, orange, {
    reason: 'damage',
    stage: 'transport',
    occurredAt,
  });
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Stock'));
  await getText(page, /\d%$/).waitFor();
  return products;
}

defineTour('stock', async tour => {
  const { page, t, captureScreen } = tour;
  const [tomato] = await openSampleStock(tour);
  await captureScreen('1-list');
  await pressButton(page, new RegExp(`^${tomato.name}`));
  await getText(page, t('stock.movements')).waitFor();
  await captureScreen('2-product');
  await pressButton(page, new RegExp(t('stock.sellFirst', { count: 4 })));
  await getText(page, t('stock.lot.void')).waitFor();
  await captureScreen('3-lot');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('losses.record'));
  await fillField(page, t('losses.qty'), '99');
  await addPhoto(page, t);
  await captureScreen('4-loss-form');
  await pressButton(page, t('losses.save'));
  await getText(page, t('stock.movements')).waitFor();
  await pressButton(page, t('common.back'));
  await pressButton(page, new RegExp(t('stock.lossRate')));
  await getText(page, t('losses.value')).waitFor();
  await captureScreen('5-losses');
  await pressButton(page, new RegExp(`^${tomato.name}`));
  await pressButton(page, t('losses.void'));
  await captureScreen('6-void');
  await pressButton(page, t('common.void'));
  await getText(page, t('stock.voided')).waitFor();
  await captureScreen('7-voided');
});

defineTour('count', async tour => {
  const { page, t, captureScreen } = tour;
  const [, , carrot] = await openSampleStock(tour);
  await pressButton(page, t('stock.more'));
  await captureScreen('1-menu');
  await pressButton(page, t('stock.count.history'));
  await getText(page, t('stock.count.emptyTitle')).waitFor();
  await captureScreen('2-empty');
  await pressButton(page, t('stock.count.start'));
  await pressButton(page, new RegExp(`^${carrot.name}`));
  await pressKeys(page, '2780');
  await pressButton(page, t('common.next'));
  await pressKeys(page, '12');
  await captureScreen('3-keypad');
  await pressButton(page.getByRole('dialog'), t('common.close'));
  await captureScreen('4-form');
  await pressButton(page, t('stock.count.save'));
  await pressButton(page, t('stock.count.confirm'));
  await getText(page, t('stock.count.differenceValue')).waitFor();
  await captureScreen('5-detail');
  await pressButton(page, t('common.back'));
  await captureScreen('6-history');
});

defineTour('voided-lot', async tour => {
  const { page, t, captureScreen, captureAfterText } = tour;
  const [tomato] = await openSampleStock(tour);
  await pressButton(page, new RegExp(`^${tomato.name}`));
  await pressButton(page, new RegExp(t('stock.sellFirst', { count: 4 })));
  await pressButton(page, t('stock.lot.void'));
  await captureScreen('1-confirm');
  await pressButton(page, t('common.void'));
  await captureAfterText(
    '2-voided',
    new RegExp(t('stock.voidedAt', { time: '.+' })),
  );
});
