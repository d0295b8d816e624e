import { beforeEach, describe, expect, test } from 'vitest';
import { changeLogPurgeJob } from '../../src/change-feed/purge.js';
import { runJob } from '../../src/jobs/scheduler.js';
import { pool } from '../support/app.js';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import { collectChanges, getChanges } from '../support/change-feeds.js';
import { createConsignment } from '../support/consignments.js';
import { createLinkedPair } from '../support/linked-trades.js';
import { readSuccessBody } from '../support/requests.js';
import {
  createCounterparty,
  createProduct,
  createSale,
  createStockedProduct,
} from '../support/trades.js';

let business, product;
beforeEach(async () => {
  business = await createTestBusiness();
  product = await createStockedProduct(business, { qty: '100' });
  await createStockedProduct(business, { name: 'Unchanged' });
});

test('requires a reload without a version', async () => {
  expect((await business.get('/product-changes')).body).toMatchObject({
    requiresReload: true,
    items: [],
  });
});

test('lists nothing for the current version', async () => {
  const { version } = await getChanges(business, 'product');

  expect(await getChanges(business, 'product', version)).toEqual({
    version,
    requiresReload: false,
    items: [],
    removedIds: [],
  });
});

test('lists only the product that a sale drew from', async () => {
  const { items } = await collectChanges(business, 'product', () =>
    createSale(business, { product, qty: '30' }),
  );

  expect(items).toMatchObject([{ id: product.id, onHand: '70.000' }]);
});

test("lists only the customer of a business's first sale", async () => {
  const counterparty = await createCounterparty(business);

  const { items } = await collectChanges(business, 'counterparty', () =>
    createSale(business, {
      product,
      counterparty,
      qty: '10',
      unitPriceCents: 450,
    }),
  );

  expect(items).toMatchObject([{ id: counterparty.id, balanceCents: 4500 }]);
});

test('lists a renamed counterparty', async () => {
  const { id } = await createCounterparty(business);

  const { items } = await collectChanges(business, 'counterparty', () =>
    business.patch(`/counterparties/${id}`, { name: 'Lotus Canteen' }),
  );

  expect(items).toMatchObject([{ id, name: 'Lotus Canteen' }]);
});

test('lists a deleted product in removedIds', async () => {
  const { id } = await createProduct(business);

  const changes = await collectChanges(business, 'product', () =>
    business.delete(`/products/${id}`),
  );

  expect(changes).toMatchObject({ items: [], removedIds: [id] });
});

test('lists a product whose unit a consignment has fixed', async () => {
  const newProduct = await createProduct(business);

  const { items } = await collectChanges(business, 'product', () =>
    createConsignment(business, { product: newProduct }),
  );

  expect(items).toMatchObject([{ id: newProduct.id, hasMovements: true }]);
});

test('omits valueCents for a clerk', async () => {
  const clerk = await createTestMember(business, 'clerk');

  const { items } = await collectChanges(clerk, 'product', () =>
    createSale(business, { product }),
  );

  expect(items.map(item => 'valueCents' in item)).toEqual([false]);
});

test("requires a reload after the member's permission changes", async () => {
  const clerk = await createTestMember(business, 'clerk');

  const { requiresReload } = await collectChanges(clerk, 'product', () =>
    business.patch(`/members/${clerk.memberId}`, { permission: 'manager' }),
  );

  expect(requiresReload).toBe(true);
});

test('requires a reload after a linked business closes', async () => {
  const { seller, recipient } = await createLinkedPair();

  const { requiresReload } = await collectChanges(seller, 'counterparty', () =>
    readSuccessBody(recipient.user.delete('/profile')),
  );

  expect(requiresReload).toBe(true);
});

function logProductChanges(rowCount) {
  return pool.query(
    `INSERT INTO catalogue_changes (business_id, collection, record_id)
     SELECT $1, 'products', $2 FROM generate_series(1, $3)`,
    [business.id, product.id, rowCount],
  );
}

test('requires a reload after 1,000 changes', async () => {
  const { requiresReload } = await collectChanges(business, 'product', () =>
    logProductChanges(1000),
  );

  expect(requiresReload).toBe(true);
});

describe('the purge', () => {
  const purgeLogs = () => runJob(business.app.context, changeLogPurgeJob);

  test('leaves 1,000 rows of a log', async () => {
    await logProductChanges(1200);

    await purgeLogs();

    const { rowCount } = await pool.query(
      `SELECT FROM catalogue_changes WHERE business_id = $1 AND collection = 'products'`,
      [business.id],
    );
    expect(rowCount).toBe(1000);
  });

  test('makes a version whose changes it deleted require a reload', async () => {
    const changes = await collectChanges(business, 'product', async () => {
      await logProductChanges(1200);
      await purgeLogs();
    });

    expect(changes.requiresReload).toBe(true);
  });

  test.each([
    ['product', createProduct],
    ['counterparty', createCounterparty],
  ])('keeps a recent %s change', async (recordType, createRecord) => {
    await logProductChanges(1200);

    const { items } = await collectChanges(business, recordType, async () => {
      await createRecord(business, { name: 'Recent' });
      await purgeLogs();
    });

    expect(items).toMatchObject([{ name: 'Recent' }]);
  });
});

test.each([
  ['lacks', 'DELETE FROM catalogue_changes'],
  ['reuses the id of', 'UPDATE catalogue_changes SET source_id = DEFAULT'],
])(
  "requires a reload when a restored database %s the version's row",
  async (_description, statement) => {
    const { id } = await createProduct(business);

    const { requiresReload } = await collectChanges(business, 'product', () =>
      pool.query(`${statement} WHERE record_id = $1`, [id]),
    );

    expect(requiresReload).toBe(true);
  },
);

test('misses no sale that commits between or during its reads', async () => {
  const products = await Promise.all(
    Array.from({ length: 12 }, () => createStockedProduct(business)),
  );
  let { version } = await getChanges(business, 'product');
  const changedIds = [];
  async function readNextChanges() {
    const changes = await getChanges(business, 'product', version);
    changedIds.push(...changes.items.map(({ id }) => id));
    version = changes.version;
  }

  let isSelling = true;
  const salesPromise = Promise.all(
    products.map(soldProduct => createSale(business, { product: soldProduct })),
  ).finally(() => {
    isSelling = false;
  });
  while (isSelling) {
    await readNextChanges();
  }
  await salesPromise;
  await readNextChanges();

  expect(changedIds.sort()).toEqual(products.map(({ id }) => id).sort());
});
