// Each factory takes one business's `{ owner, clerk, caller }` clients and resolves to a record with an `id`.
import { randomUUID } from 'node:crypto';
import { createAppointment } from '../support/appointments.js';
import { createTestBusiness } from '../support/businesses.js';
import {
  createCollectableSale,
  createCollection,
} from '../support/collections.js';
import {
  createCharge,
  createConsignment,
  createSharedConsignment,
  settleConsignment,
} from '../support/consignments.js';
import { createDayClose } from '../support/day-closes.js';
import { replaceExport } from '../support/exports.js';
import { createAccount, createFinanceEntry } from '../support/finance.js';
import { confirmOrder, sendSale } from '../support/linked-trades.js';
import { createInvitation } from '../support/members.js';
import { listAllItems, readSuccessBody } from '../support/requests.js';
import { createLoss, createStockCount } from '../support/stock.js';
import {
  createCounterparty,
  createCrateType,
  createLot,
  createProduct,
  createSale,
  createStockedProduct,
  postPayment,
} from '../support/trades.js';
import { createUpload } from '../support/uploads.js';

async function createIncomingOrder({ owner }) {
  const seller = await createTestBusiness({ app: owner.app });
  const counterparty = await createCounterparty(seller, {
    phone: owner.user.phone,
  });
  return sendSale({ seller, counterparty });
}

async function createConfirmedPurchase({ owner }) {
  return readSuccessBody(
    confirmOrder(owner, await createIncomingOrder({ owner })),
  );
}

async function createLinkedCounterparty(members) {
  return { id: (await createConfirmedPurchase(members)).counterpartyId };
}

async function createBlockedBusiness({ owner }) {
  const order = await createIncomingOrder({ owner });
  await readSuccessBody(owner.post(`/orders/${order.id}/block-sender`));
  return (await listAllItems(owner, '/blocked-businesses'))[0];
}

async function createPayment(member, order) {
  const id = randomUUID();
  await readSuccessBody(postPayment(member, order, { id, amountCents: 100 }));
  return { id };
}

async function createSentPaymentReport({ owner, clerk }) {
  return createPayment(clerk, await createConfirmedPurchase({ owner }));
}

async function createReceivedPaymentReport({ owner }) {
  const buyer = await createTestBusiness({ app: owner.app });
  const counterparty = await createCounterparty(owner, {
    phone: buyer.user.phone,
  });
  const order = await sendSale({ seller: owner, counterparty });
  await readSuccessBody(confirmOrder(buyer, order));
  return createPayment(buyer, order);
}

async function createDebtor({ owner }) {
  return { id: (await createSale(owner)).counterpartyId };
}

async function createNotification({ owner, caller }) {
  await createIncomingOrder({ owner });
  return (await listAllItems(caller, '/notifications'))[0];
}

/** Returns a settlement that another business has shared with `owner`, its consignor. */
async function createIncomingSettlement({ owner }) {
  const stall = await createTestBusiness({ app: owner.app });
  return settleConsignment(
    stall,
    await createSharedConsignment(stall, owner.user.phone),
  );
}

/** The first pattern that matches a path gives the factory of the record that its `{id}` names. */
const RECORD_FACTORIES = [
  [
    /^\/accounts\//,
    ({ owner }) =>
      createAccount(owner, { name: randomUUID(), openingBalanceCents: 5000 }),
  ],
  [/^\/appointments\//, ({ clerk }) => createAppointment(clerk)],
  [/^\/blocked-businesses\//, createBlockedBusiness],
  [
    /^\/collections\//,
    async ({ owner, clerk }) =>
      createCollection(clerk, await createCollectableSale(owner)),
  ],
  [
    /^\/consignment-charges\//,
    async ({ owner }) => createCharge(owner, await createConsignment(owner)),
  ],
  [
    /^\/consignments\/{id}\/block$/,
    async members => ({
      id: (await createIncomingSettlement(members)).consignmentId,
    }),
  ],
  [/^\/consignments\//, ({ owner }) => createConsignment(owner)],
  [/^\/counterparties\/{id}\/link\b/, createLinkedCounterparty],
  [/^\/counterparties\//, createDebtor],
  [/^\/day-closes\//, ({ owner }) => createDayClose(owner)],
  [/^\/crate-types\//, ({ owner }) => createCrateType(owner)],
  [/^\/exports\//, ({ owner }) => replaceExport(owner)],
  [/^\/finance-entries\//, ({ owner }) => createFinanceEntry(owner)],
  [/^\/invitations\//, ({ owner }) => createInvitation(owner)],
  [
    /^\/losses\//,
    async ({ owner }) => createLoss(owner, await createStockedProduct(owner)),
  ],
  [
    /^\/lots\//,
    async ({ owner }) => createLot(owner, await createProduct(owner)),
  ],
  [/^\/members\//, ({ clerk }) => ({ id: clerk.memberId })],
  [/^\/notifications\//, createNotification],
  [/^\/orders\/{id}\/(confirm|dispute|block-sender)/, createIncomingOrder],
  [/^\/orders\/{id}\/remove-stock$/, createConfirmedPurchase],
  [
    /^\/orders\//,
    async ({ clerk }) =>
      createSale(clerk, { product: await createStockedProduct(clerk) }),
  ],
  [/^\/payments\/{id}\/(accept|reject)$/, createReceivedPaymentReport],
  [/^\/payments\/{id}\/(withdraw|account)$/, createSentPaymentReport],
  [
    /^\/payments\//,
    async ({ owner }) => createPayment(owner, await createSale(owner)),
  ],
  [/^\/products\//, ({ owner }) => createStockedProduct(owner)],
  [/^\/settlements\//, createIncomingSettlement],
  [
    /^\/stock-counts\//,
    async ({ owner }) =>
      createStockCount(owner, [[await createStockedProduct(owner), '90']]),
  ],
  [/^\/uploads\//, ({ owner }) => createUpload(owner)],
];

/** Creates a record that the member with `permission` can reach, and returns the path's parameters. */
export async function createPathParams(
  members,
  { path },
  permission = 'owner',
) {
  if (!path.includes('{')) {
    return {};
  }
  const [, createRecord] =
    RECORD_FACTORIES.find(([pattern]) => pattern.test(path)) ?? [];
  if (!createRecord) {
    throw new Error(`RECORD_FACTORIES has no entry for path (${path})`);
  }
  const { id } = await createRecord({
    ...members,
    caller: members[permission],
  });
  return { id, businessId: members.owner.id };
}

export async function createRecordOfEachType(members) {
  for (const [, createRecord] of RECORD_FACTORIES) {
    await createRecord({ ...members, caller: members.owner });
  }
}
