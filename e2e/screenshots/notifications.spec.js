import { insertNotification } from '../../server/test/support/http-notifications.js';
import { createSale } from '../../server/test/support/trades.js';
import {
  disconnectServer,
  getControl,
  getText,
  openApp,
  pressButton,
} from '../support/app.js';
import { defineTour } from '../support/screenshots.js';

const NOTIFICATIONS = [
  { names: ['Garlic', '大蒜'], ageHours: 72, isRead: true },
  {
    names: [
      'Shouguang greenhouse vine cherry tomatoes',
      '寿光大棚一级精品串收樱桃小番茄',
    ],
    shortageQty: '9999999.999',
    unit: 'jin',
    ageHours: 24,
  },
  {
    names: ['Cucumber', '黄瓜'],
    shortageQty: '3.000',
    unit: 'box',
    ageHours: 0.5,
    isRead: true,
  },
  { names: ['Tomato', '西红柿'] },
];

defineTour(
  'notifications',
  async ({ page, business, t, language, captureScreen }) => {
    await openApp(page, business);
    await pressButton(page, t('notifications.title'));
    await getText(page, t('notifications.emptyTitle')).waitFor();
    await captureScreen('empty');

    const order = await createSale(business);
    for (const { names, ...options } of NOTIFICATIONS) {
      await insertNotification(business, order, {
        productName: names[language === 'en' ? 0 : 1],
        ...options,
      });
    }
    await openApp(page, business);
    await getControl(page, 'button', t('notifications.openUnread')).waitFor();
    await captureScreen('bell');

    await pressButton(page, t('notifications.openUnread'));
    await getText(page, t('common.yesterday')).waitFor();
    await captureScreen('list');

    await disconnectServer(page);
    await pressButton(page, t('notifications.markAllRead'));
    await page.getByRole('alert').waitFor();
    await captureScreen('offline');
  },
);
