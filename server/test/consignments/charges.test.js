import { beforeEach, expect, test } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import {
  createCharge,
  createConsignment,
  getConsignment,
  postCharge,
  settleConsignment,
  voidCharge,
} from '../support/consignments.js';
import {
  advanceHours,
  createDayClose,
  getExpectedCents,
} from '../support/day-closes.js';
import { getLedger, setOpeningCash } from '../support/finance.js';

let business;
let consignment;

beforeEach(async () => {
  business = await createTestBusiness();
  consignment = await createConsignment(business);
});

test('shows a charge in the ledger', async () => {
  await createCharge(business, consignment);

  expect((await getLedger(business)).items).toMatchObject([
    {
      kind: 'consignment_charge',
      amountCents: -3000,
      consignmentCharge: {
        kind: 'freight',
        consignmentId: consignment.id,
        counterpartyName: 'Hillside Farm',
      },
    },
  ]);
});

test('posts a repeated charge once', async () => {
  const { id } = await createCharge(business, consignment);

  await createCharge(business, consignment, { id });

  expect(await getExpectedCents(business)).toBe(-3000);
});

test('returns the money once when a charge is voided twice', async () => {
  const charge = await createCharge(business, consignment);

  await voidCharge(business, charge);
  await voidCharge(business, charge);

  expect(await getExpectedCents(business)).toBe(0);
  expect((await getConsignment(business, consignment)).totals.feeCents).toBe(0);
});

test('offsets a cash charge from before a day close against that close', async () => {
  await setOpeningCash(business, 10_000);
  const occurredAt = advanceHours(business, 1);
  await createDayClose(business, { countedCents: 7000 });

  await createCharge(business, consignment, { occurredAt });

  expect(await getExpectedCents(business)).toBe(7000);
});

test("refuses a clerk's advance", async () => {
  const clerk = await createTestMember(business, 'clerk');

  expect(
    (await postCharge(clerk, consignment, { kind: 'advance' })).status,
  ).toBe(403);
});

test('shows a clerk no commission, advance or settlement', async () => {
  const clerk = await createTestMember(business, 'clerk');
  await createCharge(clerk, consignment);
  await createCharge(business, consignment, { kind: 'advance' });
  await settleConsignment(business, consignment);

  const detail = await getConsignment(clerk, consignment);

  expect(detail.charges).toMatchObject([{ kind: 'freight' }]);
  expect(JSON.stringify(detail)).not.toMatch(
    /commission|advance|totals|settlements|unsettledCents|dueCents/,
  );
});
