import { afterAll, beforeAll, expect, inject, test, vi } from 'vitest';
import { createDevConfig } from '../../dev/config.js';
import { dropDatabase, replaceDatabaseName } from '../../dev/databases.js';
import { startDevServer } from '../../dev/server.js';
import { createContext } from '../../src/app.js';
import { systemClock } from '../../src/clock.js';
import { createPool } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { getVerifiedOrder } from '../../src/modules/trades/order-revisions.js';
import { TEST_INSTANT } from '../support/app.js';
import { assertLedgerInvariants } from '../support/invariants.js';

const SEED_TIMEOUT_MS = 180_000;

const config = createDevConfig({
  DATABASE_URL: replaceDatabaseName(
    inject('databaseUrl'),
    `dawnstall_seed_${process.pid}`,
  ),
  HOST: '127.0.0.1',
  PORT: '0',
});
const logger = createLogger('error');
const pool = createPool(config, logger);

async function runDevStartup() {
  const { stopServer } = await startDevServer(config);
  await stopServer();
}

async function listOrders() {
  return (
    await pool.query('SELECT business_id, id FROM trade_orders ORDER BY id')
  ).rows;
}

beforeAll(async () => {
  vi.spyOn(systemClock, 'getInstant').mockReturnValue(TEST_INSTANT);
  await runDevStartup();
}, SEED_TIMEOUT_MS);

afterAll(async () => {
  vi.restoreAllMocks();
  await pool.end();
  await dropDatabase(config.DATABASE_URL);
}, SEED_TIMEOUT_MS);

test('creates a business of each role', async () => {
  const { rows } = await pool.query(
    'SELECT DISTINCT role FROM businesses ORDER BY role',
  );

  expect(rows.map(row => row.role)).toEqual([
    'buyer',
    'distributor',
    'supplier',
  ]);
});

test('adds nothing on a second start', async () => {
  const orders = await listOrders();

  await runDevStartup();

  expect(await listOrders()).toEqual(orders);
});

test('keeps the ledger invariants', async () => {
  const { rows: businesses } = await pool.query('SELECT id FROM businesses');

  await Promise.all(
    businesses.map(business => assertLedgerInvariants(business, pool)),
  );
});

test(
  'writes only orders that verify',
  { timeout: SEED_TIMEOUT_MS },
  async () => {
    const context = createContext({
      pool,
      config,
      logger,
      clock: systemClock,
      providers: {},
    });
    const failures = new Set();

    for (const { business_id: businessId, id } of await listOrders()) {
      const order = await getVerifiedOrder(
        { ...context, businessId, permission: 'owner' },
        id,
      );
      failures.add(order.verification.failure);
    }

    expect([...failures]).toEqual([null]);
  },
);
