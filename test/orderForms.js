import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../server/test/support/http-businesses';
import {
  createCounterparty,
  createStockedProduct,
} from '../server/test/support/trades';
import { createFakeServices } from './fakeServices';
import { pressButton, pressKeys, renderApp } from './renderApp';

/** A business with 100 kg of Tomato at 2.00, the counterparty Golden Wok, and its owner's phone. */
export async function createStall({
  role = 'distributor',
  ...productOptions
} = {}) {
  const business = await createHttpBusiness({ role });
  const [product, counterparty] = await Promise.all([
    createStockedProduct(business, productOptions),
    createCounterparty(business),
  ]);
  return {
    business,
    product,
    counterparty,
    services: createFakeServices(business),
  };
}

export async function openNewSale(options) {
  const stall = await createStall(options);
  await renderApp(stall.services);
  await pressButton('New sale');
  return stall;
}

export async function addSaleLine(qty) {
  await pressButton(/^Tomato/);
  await pressKeys(qty);
  await pressButton('Done');
}

export function getTotal() {
  return screen.getByRole('status');
}

export async function listOrders(business) {
  return (await business.get('/orders')).body.items;
}
