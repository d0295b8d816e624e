import {
  createConsignment,
  sellConsigned,
} from '../../server/test/support/consignments.js';
import { createHttpMember } from '../../server/test/support/http-businesses.js';
import { listAllItems } from '../../server/test/support/requests.js';
import { createLoss } from '../../server/test/support/stock.js';
import {
  createCounterparty,
  createProduct,
  createSale,
} from '../../server/test/support/trades.js';
import {
  disconnectServer,
  fillField,
  getControl,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from '../support/app.js';
import { addPhoto } from '../support/images.js';
import { openAppointments } from '../support/market.js';
import { defineTour } from '../support/screenshots.js';
import {
  bookApprovedAppointment,
  openReceiptPage,
} from '../support/traceability.js';

const NAMES = {
  en: {
    produce: 'Tomato',
    origin: 'Shouguang',
    supplier: 'Green Valley Co-op',
    buyers: [
      'Golden Wok',
      'No. 2 Experimental Middle School Canteen',
      'Auntie Zhao',
    ],
  },
  'zh-CN': {
    produce: '西红柿',
    origin: '山东寿光',
    supplier: '绿谷合作社',
    buyers: ['金锅饭店', '北京市丰台区第二实验中学东校区学生食堂', '赵阿姨'],
  },
};

defineTour(
  'traceability',
  async ({ page, business, t, language, captureScreen }) => {
    const { produce, origin, supplier, buyers } = NAMES[language];
    const pressRow = text => pressButton(page, new RegExp(`^${text}`));

    async function captureAtText(name, text) {
      await getText(page, text).evaluate(element =>
        element.scrollIntoView({ block: 'center' }),
      );
      await page.waitForFunction(
        () => !document.querySelector('[role=progressbar][aria-hidden]'),
      );
      await captureScreen(name);
    }

    const product = await createProduct(business, {
      name: produce,
      unit: 'jin',
      defaultPriceCents: 235,
    });
    await createCounterparty(business, { name: supplier });
    await bookApprovedAppointment(business, t, { produce, origin });
    await openApp(page, business);
    await openAppointments(page, t);
    await pressRow('鲁V·');
    await captureAtText('01-appointment', t('traceability.receiveAs'));

    await pressRow(t('traceability.receiptTypes.order'));
    await captureAtText('02-receive', t('traceability.certificatesAttached'));
    await pressButton(page, t('purchases.chooseSupplier'));
    await pressRow(supplier);
    await pressButton(page, t('purchases.save'));
    await pressKeys(page, '1.8');
    await captureScreen('03-cost');
    await pressButton(page, t('common.done'));
    await pressButton(page, t('purchases.save'));
    await pressRow(t('traceability.orderLots', { count: 1 }));
    await selectTab(page, t('traceability.tabs.buyers'));
    await captureAtText('04-no-buyers', t('traceability.noBuyersTitle'));

    const sales = [];
    for (const [index, name] of buyers.entries()) {
      const phone = index < 2 ? `1390000100${index}` : undefined;
      const counterparty = await createCounterparty(business, { name, phone });
      for (const qty of ['1250.5', '480', '260'].slice(index)) {
        sales.push(await createSale(business, { product, counterparty, qty }));
      }
    }
    await createLoss(business, product, { qty: '85' });
    await page.reload();
    await openAppointments(page, t);
    await pressRow('鲁V·');
    await captureAtText('05-received', t('traceability.receivedAs'));

    await pressRow(produce);
    await captureAtText('06-lot', t('traceability.profit'));
    await selectTab(page, t('traceability.tabs.buyers'));
    await captureAtText('07-buyers', buyers[0]);
    await pressRow(buyers[0]);
    await captureAtText('08-buyer', sales[0].number);
    await pressRow(sales[0].number);
    await captureAtText('09-sale', t('traceability.provenance'));
    await pressButton(page, t('market.documents.cert'));
    await captureAtText('10-viewer', t('market.documents.cert'));

    await page.reload();
    await selectTab(page, t('common.tabs.Stock'));
    await pressRow(produce);
    await getControl(page, 'button', t('purchases.title')).click();
    await pressKeys(page, '500');
    await pressButton(page, t('common.next'));
    await pressKeys(page, '2');
    await pressButton(page, t('common.done'));
    await pressRow(t('traceability.certificates'));
    await addPhoto(page, t);
    await captureScreen('11-attach');
    await pressButton(page, t('common.done'));
    await getControl(page, 'button', t('market.documents.cert')).waitFor();
    await captureAtText('12-attached', t('market.documents.cert'));

    await openReceiptPage(page, business, sales[0].id);
    await captureAtText('13-public', t('traceability.provenance'));
    await getControl(page, 'link', t('market.documents.origin')).click();
    await captureScreen('14-public-viewer');

    await bookApprovedAppointment(business, t, {
      produce,
      origin,
      plate: '冀J52816',
    });
    await openApp(page, business);
    await openAppointments(page, t);
    await pressRow('冀J·');
    await pressRow(t('traceability.receiptTypes.consignment'));
    await pressRow(t('consignments.consignor'));
    await pressRow(supplier);
    await fillField(page, t('consignments.form.rate'), '5');
    await pressButton(page, t('consignments.form.next'));
    await captureAtText('15-consignment', produce);
    await pressButton(page, t('consignments.form.next'));
    await pressButton(page, t('consignments.form.confirm'));
    await captureAtText(
      '16-consigned',
      t('traceability.buyersAndCertificates'),
    );
    const [consignment] = await listAllItems(business, '/consignments');
    await sellConsigned(await createHttpMember(business, 'clerk'), consignment);
    await pressButton(page, t('traceability.buyersAndCertificates'));
    await captureAtText('17-consigned-lot', t('traceability.commission'));
  },
);

defineTour(
  'lot-offline',
  async ({ page, business, t, language, captureAfterText }) => {
    const { produce, supplier, buyers } = NAMES[language];
    const pressRow = text => pressButton(page, new RegExp(`^${text}`));

    async function openLot() {
      await pressRow(buyers[0]);
      await pressRow(t('traceability.orderLots', { count: 1 }));
    }

    const consignment = await createConsignment(business, {
      consignor: await createCounterparty(business, { name: supplier }),
      product: await createProduct(business, { name: produce, unit: 'jin' }),
    });
    await sellConsigned(business, consignment, {
      counterparty: await createCounterparty(business, { name: buyers[0] }),
    });
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Trade'));
    await openLot();
    await selectTab(page, t('traceability.tabs.buyers'));
    await getText(page, t('traceability.buyerCount', { count: 1 })).waitFor();
    await disconnectServer(page);
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));
    await pressButton(page, t('sale.title'));
    await pressRow(`${produce} · ${supplier}`);
    await pressKeys(page, '250');
    await pressButton(page, t('common.done'));
    await selectOption(page, t('payments.methods.cash'));
    await pressButton(page, t('sale.save'));
    await getText(page, t('sync.statuses.pending')).waitFor();
    await pressButton(page, t('common.back'));
    // At 320 wide the toast and its action cover the order's row.
    await page.getByTestId('toast').waitFor({ state: 'detached' });
    await openLot();
    await captureAfterText('1-details', '¥35.00');
    await selectTab(page, t('traceability.tabs.buyers'));
    await captureAfterText(
      '2-buyers',
      t('traceability.buyerCount', { count: 2 }),
    );
    await pressRow(t('counterparties.walkIn'));
    await captureAfterText('3-buyer', t('sync.statuses.pending'));
  },
);
