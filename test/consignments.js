import {
  createConsignment,
  createSharedConsignment,
  sellConsigned,
} from '../server/test/support/consignments';
import { createHttpBusiness } from '../server/test/support/http-businesses';
import {
  createCounterparty,
  createStockedProduct,
} from '../server/test/support/trades';
import { openProfileMenuItem } from './openProfileMenuItem';
import { pressButton, selectTab } from './renderApp';

/** Hillside Farm's consignment had 1,000 jin of Tomato at 5%, of which 100 were sold at 2.00. */
export async function createSellingStall() {
  const business = await createHttpBusiness();
  const counterparty = await createCounterparty(business);
  const product = await createStockedProduct(business, {
    unit: 'jin',
    qty: '10',
  });
  const consignment = await createConsignment(business, { product });
  const addSale = () => sellConsigned(business, consignment, { counterparty });
  await addSale();
  return { business, consignment, addSale };
}

export async function createSharedSale() {
  const [business, consignor] = await Promise.all([
    createHttpBusiness(),
    createHttpBusiness({ role: 'supplier' }),
  ]);
  const consignment = await createSharedConsignment(
    business,
    consignor.user.phone,
  );
  await sellConsigned(business, consignment);
  return { business, consignor, consignment };
}

export async function openConsignment(member, tabName = 'Selling') {
  const services = await openProfileMenuItem(member, 'Consignment');
  await selectTab(tabName);
  await pressButton(/^Hillside Farm/);
  return services;
}
