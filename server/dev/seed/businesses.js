import { randomUUID } from 'node:crypto';
import { updateBusiness } from '../../src/modules/businesses/service.js';
import {
  createCounterparty,
  listCounterparties,
} from '../../src/modules/counterparties/service.js';
import { createBusiness } from '../../src/modules/members/create-business.js';
import { productInputSchema } from '../../src/modules/products/schemas.js';
import { createProduct } from '../../src/modules/products/service.js';
import { setSubscriptionStatus } from '../fakes/stores.js';
import { SAMPLE_BUSINESSES } from './sample-data.js';

/** Creates the login's business. Returns its sample data with ids, and its owner's `context`. */
export async function createSampleBusiness(userContext, { role, name }) {
  const sample = SAMPLE_BUSINESSES[role];
  const business = await createBusiness(userContext, {
    id: randomUUID(),
    name,
    role,
    market: 'East Market',
  });
  const context = {
    ...userContext,
    businessId: business.id,
    permission: 'owner',
  };
  await setSubscriptionStatus(context, 'active');
  await updateBusiness(context, { usesWeighing: Boolean(sample.usesWeighing) });
  const [walkIn] = (await listCounterparties(context, { limit: 1 })).items;
  const products = sample.products.map(product => ({
    id: randomUUID(),
    ...product,
  }));
  for (const product of products) {
    await createProduct(
      context,
      productInputSchema.parse({
        ...product,
        defaultPriceCents: product.priceCents,
      }),
    );
  }
  const customers = [];
  for (const [index, customerName] of sample.customerNames.entries()) {
    customers.push(
      await createCounterparty(context, {
        id: randomUUID(),
        name: customerName,
        phone: `+861390000100${index}`,
      }),
    );
  }
  const suppliers = sample.suppliers.map((supplier, index) => ({
    ...supplier,
    id: randomUUID(),
    phone: `+861390000200${index}`,
  }));
  for (const { id, name: supplierName, phone } of suppliers) {
    await createCounterparty(context, { id, name: supplierName, phone });
  }
  return { ...sample, context, products, customers, suppliers, walkIn };
}
