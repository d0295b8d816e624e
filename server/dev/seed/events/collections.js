import { randomUUID } from 'node:crypto';
import { listOrders } from '../../../src/modules/orders/service.js';
import { linkBankAccount } from '../../../src/modules/payment-collections/bank-link.js';
import { PROVIDER_NAMES } from '../../../src/modules/payment-collections/channels.js';
import { createCollection } from '../../../src/modules/payment-collections/create-collection.js';
import {
  handleWebhook,
  withdrawCollection,
} from '../../../src/modules/payment-collections/results.js';
import { getCollectionOptions } from '../../../src/modules/payment-collections/service.js';
import { createFake } from '../../fakes/collections.js';

const BANK_ACCOUNT = {
  accountType: 'personal',
  holderName: 'Chen Wei',
  accountNumber: '6200000000000005',
};
const SAMPLES_BY_AGE_DAYS = [
  { channel: 'bank', outcome: 'succeeded' },
  { channel: 'acquirer', outcome: 'succeeded' },
  { channel: 'bank', outcome: 'failed', message: 'Insufficient funds' },
  { channel: 'acquirer', outcome: 'withdrawn' },
  { channel: 'bank', outcome: 'succeeded' },
];

async function collectLatestSale(context, { channel, outcome, message }) {
  const { items } = await listOrders(context, {
    direction: 'sale',
    status: 'unpaid',
    limit: 1,
  });
  const orderId = items[0]?.id;
  if (
    !orderId ||
    (await getCollectionOptions(context, orderId)).payableCents === 0
  ) {
    return;
  }
  const { id, providerRef } = await createCollection(context, {
    id: randomUUID(),
    orderId,
    channel,
  });
  if (outcome === 'withdrawn') {
    await withdrawCollection(context, id);
  } else {
    await handleWebhook(
      { ...context, userId: undefined, providerName: PROVIDER_NAMES[channel] },
      { providerRef, status: outcome, message },
    );
  }
}

export function listEvents({ businesses: { distributor }, ageDays, dayIndex }) {
  const { providers } = createFake({ context: distributor.context });
  const context = { ...distributor.context, providers };
  if (dayIndex === 0) {
    return [{ hour: 1, run: () => linkBankAccount(context, BANK_ACCOUNT) }];
  }
  const sample = SAMPLES_BY_AGE_DAYS[ageDays];
  return sample
    ? [{ hour: 7.1, run: () => collectLatestSale(context, sample) }]
    : [];
}
