// Runs random operations on a linked pair. It has no reference model: it compares the two ledgers,
// and each ledger's reports, with each other.
import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { getStatement } from '../statements/fixtures.js';
import { linkBankAccount } from '../support/collections.js';
import { listTakings } from '../support/day-closes.js';
import { listAccounts } from '../support/finance.js';
import {
  createLinkedPair,
  getPairBalances,
  confirmOrder,
} from '../support/linked-trades.js';
import { getOpenItems } from '../support/repayments.js';
import { listAllItems, readSuccessBody } from '../support/requests.js';
import { createCrateType, getBalanceCents } from '../support/trades.js';
import { operations } from './operations/linked-trades.js';
import {
  assertRandomSequences,
  PROPERTY_TIMEOUT_MS,
} from './random-sequences.js';

async function createState() {
  const pair = await createLinkedPair();
  await linkBankAccount(pair.seller);
  return {
    ...pair,
    business: pair.seller,
    crateType: await createCrateType(pair.seller),
    orderIds: [pair.order.id],
    paymentIds: [],
    collections: [],
  };
}

function listLedgers({ seller, recipient, counterparty, order }) {
  return [
    {
      business: seller,
      counterparty,
      side: 'receivable',
      direction: 'sale',
      sign: 1,
    },
    {
      business: recipient,
      counterparty: { id: order.counterpartyId },
      side: 'payable',
      direction: 'purchase',
      sign: -1,
    },
  ];
}

async function assertLedgerConsistent(ledger) {
  const { business, counterparty, side, sign } = ledger;
  const [balanceCents, { summary }, openItems, { findings }] =
    await Promise.all([
      getBalanceCents(business, counterparty.id),
      getStatement(ledger, { side }),
      getOpenItems(business, counterparty, side),
      readSuccessBody(business.get('/chain/verification')),
    ]);
  expect(summary.closingCents - sign * balanceCents).toBe(0);
  expect(summary.broughtForwardCents).toBe(0);
  expect(openItems.dueCents - openItems.prepaymentCents).toBe(
    summary.closingCents,
  );
  expect(findings).toEqual([]);
  expect(await listCrates(ledger)).toEqual(
    summary.crates.map(({ count, depositCents }) => ({ count, depositCents })),
  );
}

async function listCrates({ business, direction }) {
  const balances = await listAllItems(business, '/crate-balances', {
    direction,
  });
  return balances.map(({ count, depositCents }) => ({ count, depositCents }));
}

async function assertSellerReportsAgree({ seller }) {
  const [{ days }, orders, takings, accounts] = await Promise.all([
    readSuccessBody(seller.get('/reports/summary')),
    listAllItems(seller, '/orders'),
    listTakings(seller),
    listAccounts(seller),
  ]);
  const sales = orders.filter(order => order.status !== 'cancelled');
  expect(days.at(-1)).toMatchObject({
    saleCount: sales.length,
    saleDueCents: sumBy(sales, sale => sale.dueCents),
  });
  expect(
    sumBy(
      takings,
      item =>
        item.saleCents +
        item.repaidCents +
        item.prepaidCents +
        item.refundCents,
    ),
  ).toBe(sumBy(accounts, account => account.balanceCents));
}

async function getPosition(ledger) {
  const { items, prepaymentCents } = await getOpenItems(
    ledger.business,
    ledger.counterparty,
    ledger.side,
  );
  return {
    dueCentsByOrderId: Object.fromEntries(
      items.map(item => [item.id, item.dueCents]),
    ),
    prepaymentCents,
    crates: await listCrates(ledger),
  };
}

async function assertLedgersAgree(pair) {
  for (const id of pair.orderIds) {
    expect((await confirmOrder(pair.recipient, { id })).status).toBeLessThan(
      500,
    );
  }
  const [sellerCents, recipientCents] = await getPairBalances(pair);
  expect(sellerCents + recipientCents).toBe(0);
  const [sellerLedger, recipientLedger] = listLedgers(pair);
  await assertLedgerConsistent(recipientLedger);
  expect(await getPosition(recipientLedger)).toEqual(
    await getPosition(sellerLedger),
  );
}

test(
  'keeps linked ledgers in agreement through a random sequence of operations',
  { timeout: PROPERTY_TIMEOUT_MS },
  () =>
    assertRandomSequences({
      operations,
      maxStepCount: 30,
      createState,
      assertAfterStep: pair =>
        Promise.all([
          ...listLedgers(pair).map(assertLedgerConsistent),
          assertSellerReportsAgree(pair),
        ]),
      assertAfterSequence: assertLedgersAgree,
    }),
);
