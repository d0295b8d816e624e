// Builds the input that an operation accepts, with the records that it needs.
import { randomUUID } from 'node:crypto';
import { createReceiptToken } from '@dawnstall/domain/receipt-token';
import { merge } from 'es-toolkit';
import { SAMPLE_ANSWERS } from '../../dev/seed/onboarding-data.js';
import { SAMPLE_DOCUMENT_TYPES } from '../../dev/seed/onboarding-images.js';
import { buildValue } from '../isolation/operations.js';
import { createPathParams } from '../isolation/record-factories.js';
import { pool, TEST_INSTANT } from '../support/app.js';
import { createAppointment } from '../support/appointments.js';
import { createTestBusiness, createTestUser } from '../support/businesses.js';
import {
  BANK_ACCOUNT,
  createCollectableSale,
  createCollection,
} from '../support/collections.js';
import {
  createConsignment,
  previewSettlement,
  settleConsignment,
} from '../support/consignments.js';
import { createAccount } from '../support/finance.js';
import { postCounterpartyPayment } from '../support/linked-trades.js';
import { createInvitation } from '../support/members.js';
import { patchApplication, postSubmission } from '../support/onboarding.js';
import { generatePhone, readSuccessBody } from '../support/requests.js';
import {
  buildDeposit,
  createCrateType,
  createLot,
  createProduct,
  createSale,
  createStockedProduct,
} from '../support/trades.js';
import { createImage, createUpload } from '../support/uploads.js';
import { getBodySchema, getParameterSchema } from './fields.js';

const FIELD_FACTORIES = [
  [
    /accountId$/i,
    async member => (await createAccount(member, { name: randomUUID() })).id,
  ],
  [/^imageUrls$/, async member => [(await createUpload(member)).url]],
  [/^url$/, async member => (await createUpload(member)).url],
  [/^file$/, async () => new Blob([await createImage().jpeg().toBuffer()])],
  [/At$/, () => TEST_INSTANT],
  [/^name$/, () => randomUUID()],
  [/^timeZone$/, () => 'Asia/Shanghai'],
  [/^plate$/, () => '鲁V12345'],
  [/^tare$/, () => '0.5'],
  [/^proof$/, () => `test:${randomUUID()}`],
  [/^accountNumber$/, () => BANK_ACCOUNT.accountNumber],
  [/^creditCode$/, () => SAMPLE_ANSWERS.license.creditCode],
  [/^residentId$/, () => SAMPLE_ANSWERS.representative.residentId],
];

/**
 * For the operations whose fields depend on each other or on earlier requests. Each takes the owner
 * and the generated input, and resolves to changes to that input and, optionally, another `caller`.
 */
const SETUPS_BY_OPERATION = {
  async 'POST /auth/verify'({ app }) {
    const phone = generatePhone();
    await readSuccessBody(app.post('/auth/code', { phone }));
    return { body: { phone, code: app.smsGateway.findCode(phone) } };
  },
  'POST /businesses': async ({ app }) => ({
    caller: await createTestUser(app),
  }),
  'POST /imports': buildImportChanges,
  'POST /imports/preview': buildImportChanges,
  'POST /invitations/{id}/accept': inviteUser,
  'POST /invitations/{id}/decline': inviteUser,
  async 'POST /notifications/read'(owner) {
    const { id } = await createPathParams(
      { owner },
      { path: '/notifications/{id}' },
    );
    return { body: { latestId: id } };
  },
  'POST /finance-entries': (_owner, { body }) =>
    body.toAccountId && {
      body: { kind: body.fromAccountId ? 'transfer' : 'income' },
    },
  async 'POST /orders/{id}/credit-notes'(owner) {
    const { id, lines, deposits } = await createDepositSale(owner);
    const crateReturns = [{ crateTypeId: deposits[0].crateTypeId, count: 1 }];
    return {
      path: { id },
      body: { lines: [{ lineId: lines[0].id, qty: '1' }], crateReturns },
    };
  },
  async 'POST /counterparties/{id}/repayments'(owner, { path }) {
    const order = await createSale(owner, { counterparty: path });
    await createPrepayment(owner, path.id);
    return { body: { itemIds: [order.id] } };
  },
  async 'POST /crate-returns'(owner) {
    const { counterpartyId, deposits } = await createDepositSale(owner);
    return { body: { counterpartyId, crateTypeId: deposits[0].crateTypeId } };
  },
  'POST /consignments/{id}/settlements': async (owner, { path }) => ({
    body: { figuresHash: (await previewSettlement(owner, path)).figuresHash },
  }),
  async 'POST /losses'(owner) {
    const product = await createProduct(owner);
    return {
      body: {
        productId: product.id,
        lotId: (await createLot(owner, product)).id,
      },
    };
  },
  async 'POST /payments'(owner) {
    const { id: orderId, counterpartyId } = await createSale(owner);
    return { body: { counterpartyId, allocations: [{ orderId }] } };
  },
  async 'POST /payments/{id}/allocations'(owner) {
    const { id: orderId, counterpartyId } = await createSale(owner);
    const id = await createPrepayment(owner, counterpartyId);
    return { path: { id }, body: { allocations: [{ orderId }] } };
  },
  async 'POST /counterparties/{id}/refunds'(owner, { path }) {
    await createPrepayment(owner, path.id);
  },
  async 'POST /order-confirmations'(owner) {
    const { id } = await createPathParams(
      { owner },
      { path: '/orders/{id}/confirm' },
    );
    return { body: { orderIds: [id] } };
  },
  'POST /collections': async owner => ({
    body: { orderId: (await createCollectableSale(owner)).id },
  }),
  'POST /onboarding/submissions': async ({ app }) => ({
    caller: await createApplicant(app),
  }),
  async 'POST /hooks/onboarding'({ app }) {
    const applicant = await createApplicant(app);
    await readSuccessBody(postSubmission(applicant));
    const { rows } = await pool.query(
      'SELECT submission_id FROM onboardings WHERE business_id = $1',
      [applicant.id],
    );
    return { caller: applicant, body: { submissionId: rows[0].submission_id } };
  },
  async 'POST /hooks/market'(owner) {
    const { reference } = await createAppointment(owner);
    return { body: { reference, passCode: 'PASS-1' } };
  },
  async 'POST /hooks/collection'(owner) {
    const { providerRef } = await createCollection(
      owner,
      await createCollectableSale(owner),
    );
    return { body: { providerRef } };
  },
};

function buildImportChanges() {
  const csv = `Name,Unit,Price\n${randomUUID()},kg,1\n`;
  return { body: { file: new Blob([csv]) } };
}

async function inviteUser(owner) {
  const caller = await createTestUser(owner.app);
  const { id } = await createInvitation(owner, { phone: caller.phone });
  return { caller, path: { id } };
}

async function createDepositSale(owner) {
  return createSale(owner, {
    product: await createStockedProduct(owner),
    deposits: [buildDeposit(await createCrateType(owner), 1)],
  });
}

async function createPrepayment(owner, counterpartyId) {
  const id = randomUUID();
  await readSuccessBody(
    postCounterpartyPayment(owner, counterpartyId, {
      id,
      amountCents: 1000,
      allocations: [],
    }),
  );
  return id;
}

async function createApplicant(app) {
  const applicant = await createTestBusiness({ app });
  const documents = await Promise.all(
    SAMPLE_DOCUMENT_TYPES.map(async type => ({
      type,
      url: (await createUpload(applicant)).url,
    })),
  );
  await readSuccessBody(
    patchApplication(applicant, { answers: SAMPLE_ANSWERS, documents }),
  );
  return applicant;
}

/** Creates the parameters of a public page: a settlement's under /s/, and otherwise a sale's. */
async function createTokenParams({ owner }, { path }) {
  const token = path.startsWith('/s/')
    ? (await settleConsignment(owner, await createConsignment(owner))).token
    : createReceiptToken({
        businessId: owner.id,
        orderId: (await createSale(owner)).id,
      });
  return { token, id: randomUUID() };
}

/** Resolves to `{ caller, input }`, where `input` has each of `fields`, optional ones included. */
export async function buildValidInput(members, operation, fields) {
  const { owner } = members;
  const options = {
    includedFields: fields.flatMap(field => field.keys),
    fieldFactories: FIELD_FACTORIES,
  };
  const bodySchema = getBodySchema(operation);
  const input = {
    path: await (
      operation.path.includes('{token}') ? createTokenParams : createPathParams
    )(members, operation),
    query: await buildValue(
      owner,
      getParameterSchema(operation, 'query'),
      '',
      options,
    ),
    body: bodySchema && (await buildValue(owner, bodySchema, '', options)),
  };
  const { caller = owner, ...overrides } =
    (await SETUPS_BY_OPERATION[operation.name]?.(owner, input)) ?? {};
  return { caller, input: merge(input, overrides) };
}
