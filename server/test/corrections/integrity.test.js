import { expect, inject } from 'vitest';
import { pool } from '../support/app.js';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import {
  createCredit,
  postCrateReturn,
  postCredit,
  postReplacement,
} from '../support/corrections.js';
import { setPlanStatus } from '../support/plans.js';
import { describeRefusal } from '../support/requests.js';
import { tamperWithDatabase } from '../support/tampering.js';
import { buildDeposit, buildLine } from '../support/trades.js';
import { test as baseTest } from './fixtures.js';

const test = baseTest.extend({
  // Altered rows break the invariants that the shared fixture checks.
  business: async ({ role }, use) => use(await createTestBusiness({ role })),
  order: async ({ business, product, crateType, issueOrder }, use) => {
    const order = await issueOrder({
      lines: [
        buildLine(product, {
          qty: '10',
          packageCount: 2,
          grossWeights: ['12'],
          tare: '1',
        }),
      ],
      deposits: [buildDeposit(crateType, 2)],
    });
    await createCredit(business, order, { qty: '1' });
    await use(order);
  },
});

function alterRows(business, statement) {
  return tamperWithDatabase(inject('databaseUrl'), [
    `${statement} WHERE business_id = $1`,
    business.id,
  ]);
}

async function listFailures(business) {
  const { body } = await business.get('/chain/verification');
  return body.findings.map(finding => finding.failure);
}

test('verifies an order with weighings, a deposit and a credit', async ({
  business,
  order,
}) => {
  await postCrateReturn(business, order, 1);

  expect(await listFailures(business)).toEqual([]);
});

test.for([
  "UPDATE trade_lines SET gross_weights = '{13.000}'",
  'UPDATE trade_lines SET tare = 2',
  'UPDATE trade_deposits SET count = 1',
  'UPDATE credit_note_lines SET amount_cents = 1',
  'UPDATE trade_orders SET credited_cents = 0',
  'UPDATE trade_orders SET replaces_order_id = id',
])(
  'detects "%s", and signs no credit after it',
  async (statement, { business, order }) => {
    await alterRows(business, statement);

    expect(await listFailures(business)).toEqual(['content_changed']);
    expect(
      describeRefusal(await postCredit(business, order, { qty: '1' })),
    ).toBe('409 record_altered');
  },
);

test('hashes no weighing, deposit, credit or replacement field for a plain sale', async ({
  issueOrder,
}) => {
  const { id } = await issueOrder();

  const { rows } = await pool.query(
    'SELECT payload FROM chain_revisions WHERE record_id = $1',
    [id],
  );

  expect(rows[0].payload).not.toMatch(
    /package|gross|tare|deposit|credit|replace/,
  );
});

test.for([
  ['credit note', (member, order) => postCredit(member, order, { qty: '1' })],
  ['crate return', (member, order) => postCrateReturn(member, order, 1)],
  ['correction', postReplacement],
  [
    'removal of a crate type',
    (member, order) =>
      member.delete(`/crate-types/${order.deposits[0].crateTypeId}`),
  ],
])(
  "refuses a read-only member's %s",
  async ([, sendRequest], { business, order }) => {
    await createTestMember(business, 'clerk');
    business.app.clock.setInstant('2027-01-08T21:00Z');
    const manager = await createTestMember(business, 'manager');
    await setPlanStatus(business, 'expired');

    expect(describeRefusal(await sendRequest(manager, order))).toBe(
      '402 member_read_only',
    );
  },
);
