import { beforeEach, expect, inject, test } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import { readSuccessBody } from '../support/requests.js';
import { tamperWithDatabase, truncateChain } from '../support/tampering.js';
import { createCounterparty, createSale } from '../support/trades.js';

let business;
let counterparty;
let newestOrder;
let checkpoint;

function verifyCheckpoint(deviceCheckpoint) {
  return readSuccessBody(
    business.get(`/chain/checkpoint?${new URLSearchParams(deviceCheckpoint)}`),
  );
}

beforeEach(async () => {
  business = await createTestBusiness();
  counterparty = await createCounterparty(business);
  await createSale(business, { counterparty });
  newestOrder = await createSale(business, { counterparty });
  ({ checkpoint } = await verifyCheckpoint());
});

test('advances a checkpoint that the chain contains', async () => {
  const { hash } = await createSale(business, { counterparty });

  expect(await verifyCheckpoint(checkpoint)).toEqual({
    failure: null,
    checkpoint: { sequenceNumber: 3, hash },
  });
});

test('reports a truncated tail and keeps the checkpoint', async () => {
  await truncateChain(inject('databaseUrl'), newestOrder);

  expect(await verifyCheckpoint(checkpoint)).toEqual({
    failure: 'tail_truncated',
    checkpoint,
  });
});

test('reports a truncated tail that new sales have replaced', async () => {
  await truncateChain(inject('databaseUrl'), newestOrder);
  await createSale(business, { counterparty });
  await createSale(business, { counterparty });

  expect((await verifyCheckpoint(checkpoint)).failure).toBe('tail_rewritten');
});

test("resets the checkpoint after the owner's acknowledgement", async () => {
  await truncateChain(inject('databaseUrl'), newestOrder);

  await business.post('/chain/acknowledge');

  expect((await verifyCheckpoint(checkpoint)).failure).toBeNull();
});

test('reports a truncation that follows an acknowledgement', async () => {
  await business.post('/chain/acknowledge');
  const order = await createSale(business, { counterparty });
  const result = await verifyCheckpoint(checkpoint);

  await truncateChain(inject('databaseUrl'), order);

  expect((await verifyCheckpoint(result.checkpoint)).failure).toBe(
    'tail_truncated',
  );
});

test('ignores a revision relabelled as an acknowledgement', async () => {
  await truncateChain(inject('databaseUrl'), newestOrder);

  await tamperWithDatabase(inject('databaseUrl'), [
    `UPDATE chain_revisions SET record_type = 'chain', record_id = $1 WHERE business_id = $1`,
    business.id,
  ]);

  expect((await verifyCheckpoint(checkpoint)).failure).toBe('tail_truncated');
});

test("refuses a manager's acknowledgement", async () => {
  const manager = await createTestMember(business, 'manager');

  expect((await manager.post('/chain/acknowledge')).status).toBe(403);
});
