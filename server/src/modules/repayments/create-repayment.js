import { randomUUID } from 'node:crypto';
import { canWaiveRemainder, planRepayment } from '@dawnstall/domain/credit';
import { sumBy } from '@dawnstall/domain/decimal';
import { RuleError } from '@dawnstall/domain/errors';
import { partition } from 'es-toolkit';
import { assertCapability } from '../../authorization.js';
import { createIdempotently } from '../../db/transactions.js';
import { getCounterparty } from '../counterparties/service.js';
import { findPaymentById } from '../payments/service.js';
import { runCounterpartyTransaction } from '../trades/linked-transactions.js';
import { postOpeningWaiver } from '../trades/opening-balances.js';
import { getVerifiedOrder } from '../trades/order-revisions.js';
import { postWaiver } from '../trades/post-credit-note.js';
import { allocatePrepayment, postPayment } from '../trades/post-payment.js';
import { assertPrepaymentsCover } from '../trades/post-refunds.js';
import { listPrepayments } from '../trades/prepayments.js';
import { listOpenItems } from './open-items.js';

async function listPickedItems(transaction, input) {
  const items = await listOpenItems(transaction, input);
  if (!input.itemIds) {
    return items;
  }
  const missingId = input.itemIds.find(
    id => !items.some(item => item.id === id),
  );
  if (missingId) {
    throw new RuleError(
      'open_items_changed',
      `item (${missingId}) is not open`,
    );
  }
  return items.filter(item => input.itemIds.includes(item.id));
}

/** Converts the plan's `paidCents` to the requests of `postPayment`. */
function buildRequests({ allocations }) {
  const [orders, openingBalances] = partition(
    allocations.filter(allocation => allocation.paidCents > 0),
    ({ item }) => Boolean(item.number),
  );
  return {
    allocations: orders.map(allocation => ({
      orderId: allocation.item.id,
      amountCents: allocation.paidCents,
    })),
    openingCents: sumBy(openingBalances, allocation => allocation.paidCents),
  };
}

async function applyPrepayments(transaction, party, plan) {
  const prepayments = await listPrepayments(transaction, party);
  assertPrepaymentsCover(prepayments, plan.prepaidCents);
  let items = plan.allocations.map(({ item, prepaidCents }) => ({
    ...item,
    payableCents: prepaidCents,
  }));
  for (const { id, unallocatedCents } of prepayments) {
    const step = planRepayment({ items, amountCents: unallocatedCents });
    const { allocations, openingCents } = buildRequests(step);
    await allocatePrepayment(transaction, id, allocations, openingCents);
    items = step.allocations.map(({ item, remainingCents }) => ({
      ...item,
      payableCents: remainingCents,
    }));
  }
}

function assertWaiverMatchesPlan(transaction, { side, waiverCents }, plan) {
  assertCapability(transaction, 'manageRecords');
  if (waiverCents !== plan.remainingCents) {
    throw new RuleError(
      'open_items_changed',
      `waiverCents (${waiverCents}) differs from remainingCents (${plan.remainingCents})`,
    );
  }
  if (!canWaiveRemainder(plan, side)) {
    throw new RuleError(
      'waiver_not_allowed',
      `waiverCents (${waiverCents}) exceeds the maximum or credits the seller's ledger`,
    );
  }
}

async function waiveRemainder(transaction, { allocations }) {
  for (const { item, remainingCents } of allocations) {
    if (remainingCents === 0) {
      continue;
    }
    await (item.number
      ? postWaiver(transaction, await getVerifiedOrder(transaction, item.id), {
          id: randomUUID(),
          amountCents: remainingCents,
        })
      : postOpeningWaiver(transaction, item, remainingCents));
  }
}

async function postRepayment(transaction, input) {
  const plan = planRepayment({
    ...input,
    items: await listPickedItems(transaction, input),
  });
  if (input.waiverCents > 0) {
    assertWaiverMatchesPlan(transaction, input, plan);
  }
  if (plan.prepaidCents > 0) {
    await applyPrepayments(transaction, input, plan);
  }
  if (input.amountCents > 0) {
    await postPayment(transaction, { ...input, ...buildRequests(plan) });
  }
  if (input.waiverCents > 0) {
    await waiveRemainder(transaction, plan);
  }
}

/** Applies the prepayment, then the payment, then the waiver, in one transaction. */
export function createRepayment(context, input) {
  const { id, counterpartyId } = input;
  async function load(transaction) {
    return {
      counterparty: await getCounterparty(transaction, counterpartyId),
      payment: (await findPaymentById(transaction, id)) ?? null,
    };
  }
  return runCounterpartyTransaction(context, counterpartyId, lockedContext =>
    createIdempotently(lockedContext, {
      operation: 'createRepayment',
      content: input,
      async create(transaction) {
        await getCounterparty(transaction, counterpartyId);
        await postRepayment(transaction, input);
        return load(transaction);
      },
      load,
    }),
  );
}
