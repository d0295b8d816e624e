import { createConsignment } from '../../server/test/support/consignments.js';
import { createHttpBusiness } from '../../server/test/support/http-businesses.js';
import { createRecipientCounterparty } from '../../server/test/support/http-linked-trades.js';
import { listAllItems } from '../../server/test/support/requests.js';
import { createProduct, createSale } from '../../server/test/support/trades.js';
import {
  getControl,
  getText,
  openApp,
  pressButton,
  selectTab,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { addPhoto } from '../support/images.js';
import { openAppointments } from '../support/market.js';
import { createTranslator } from '../support/screenshots.js';
import {
  bookApprovedAppointment,
  openReceiptPage,
} from '../support/traceability.js';

const CERTIFICATE_WIDTH = 840;
const t = await createTranslator('en');

async function sellTomatoes(seller, recipient, qty) {
  const [product] = await listAllItems(seller, '/products');
  const counterparty = await createRecipientCounterparty(seller, recipient);
  return createSale(seller, { product, counterparty, qty });
}

async function openIncomingOrder(page, business) {
  await openApp(page, business);
  await selectTab(page, 'Trade');
  await selectTab(page, 'Purchases');
  await pressButton(page, /^1 order to confirm/);
}

async function fetchImageBytes(path, headers) {
  const response = await fetch(process.env.TEST_SERVER_URL + path, { headers });
  return Buffer.from(await response.arrayBuffer());
}

test("follows a certificate from the supplier's appointment to the buyer's receipt page", async ({
  createPage,
  page: buyerPage,
  business: stall,
}) => {
  test.slow();
  const farm = await createHttpBusiness({
    name: 'Hillside Farm',
    role: 'supplier',
  });
  const buyer = await createHttpBusiness({ name: 'Golden Wok', role: 'buyer' });
  await createProduct(farm);
  const { certUrl } = await bookApprovedAppointment(farm, t, {
    origin: 'Shouguang',
  });

  await test.step('the farm receives its appointment as stock', async () => {
    const farmPage = await createPage();
    await openApp(farmPage, farm);
    await openAppointments(farmPage, t);
    await pressButton(farmPage, /^鲁V·12345/);
    await pressButton(farmPage, /^Own harvest/);
    await pressButton(farmPage, 'Add to stock');
    await expect(getText(farmPage, 'Received as')).toBeVisible();
    await farmPage.close();
  });

  await test.step("the stall confirms the farm's sale", async () => {
    await sellTomatoes(farm, stall, '1000');
    const stallPage = await createPage();
    await openIncomingOrder(stallPage, stall);
    await expect(getControl(stallPage, 'button', 'Origin proof')).toBeVisible();
    await pressButton(stallPage, 'Confirm');
    await pressButton(stallPage, 'Confirm purchase');
    await expect(getText(stallPage, /^Confirmed \d/)).toBeVisible();
    await stallPage.close();
  });

  const sale = await sellTomatoes(stall, buyer, '30');

  await test.step('the buyer opens the certificate in the app', async () => {
    await openIncomingOrder(buyerPage, buyer);
    await pressButton(buyerPage, 'Quality certificate');
    await expect(
      getControl(buyerPage, 'dialog', 'Quality certificate').locator('img'),
    ).toHaveJSProperty('naturalWidth', CERTIFICATE_WIDTH);
  });

  await test.step("the receipt page shows the appointment's image", async () => {
    await openReceiptPage(buyerPage, stall, sale.id);
    await getControl(buyerPage, 'link', 'Quality certificate').click();
    const image = getControl(buyerPage, 'img', 'Quality certificate');
    await expect(image).toHaveJSProperty('naturalWidth', CERTIFICATE_WIDTH);
    expect(
      await fetchImageBytes(`/r/${await image.getAttribute('src')}`),
    ).toEqual(await fetchImageBytes(certUrl, farm.headers));
  });
});

test('adds a certificate to a received consignment', async ({
  page,
  business,
}) => {
  await createConsignment(business);
  await openApp(page, business);
  await selectTab(page, 'Me');
  await pressButton(page, 'Consignment');
  await pressButton(page, /^Hillside Farm/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit truck');

  await addPhoto(page);
  await pressButton(page, 'Next');
  await getText(page, 'Add goods').waitFor();
  await pressButton(page, 'Next');
  await pressButton(page, 'Save');

  await pressButton(page, 'Buyers and certificates');
  await expect(getText(page, 'Quality certificate')).toBeVisible();
});
