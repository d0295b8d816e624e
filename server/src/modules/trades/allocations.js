// Applies payments to orders in one business. An allocation plan is a list of
// `{ order, amountCents }`, whose orders were verified in this transaction.
import { RuleError } from '@dawnstall/domain/errors';
import {
  assertOrderAcceptsPayment,
  calculatePayableCents,
} from '@dawnstall/domain/orders';
import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { uniqBy } from 'es-toolkit';
import {
  findOpeningBalance,
  insertAllocation,
  insertReservation,
  listOrderPayments,
  updatePaymentOpeningCents,
} from '../payments/service.js';
import { listOpenOrders } from './open-item-queries.js';
import { getVerifiedOrder, reviseOrder } from './order-revisions.js';

function assertOrderMatchesPayment(order, { counterpartyId, side }) {
  if (
    order.counterpartyId !== counterpartyId ||
    LEDGER_SIDES[order.direction] !== side
  ) {
    throw new RuleError(
      'order_mismatch',
      `order (${order.id}) is not on the ${side} side of counterparty (${counterpartyId})`,
    );
  }
}

/**
 * Plans how the unallocated part of `payment` goes to `requests`, or to the oldest open orders when
 * that is omitted. A request is `{ orderId }` for as much as fits, with `maxCents` for at most that,
 * or with `amountCents` for exactly that. An altered order takes nothing, because a new revision
 * would sign its altered values.
 */
export async function planAllocations(transaction, payment, requests) {
  const orderRequests =
    requests ?? (await listOpenOrders(transaction, payment));
  const plan = [];
  let unallocatedCents = payment.amountCents - (payment.allocatedCents ?? 0);
  for (const request of uniqBy(orderRequests, ({ orderId }) => orderId)) {
    if (request.amountCents > unallocatedCents) {
      throw new RuleError(
        'allocation_exceeds_payment',
        `amountCents (${request.amountCents}) exceeds unallocatedCents (${unallocatedCents})`,
        { unallocatedCents },
      );
    }
    if (unallocatedCents === 0) {
      continue;
    }
    const order = await getVerifiedOrder(transaction, request.orderId);
    assertOrderMatchesPayment(order, payment);
    if (order.isAltered) {
      continue;
    }
    const amountCents =
      request.amountCents ??
      Math.min(
        calculatePayableCents(order),
        unallocatedCents,
        request.maxCents ?? Infinity,
      );
    if (amountCents > 0) {
      assertOrderAcceptsPayment(order, amountCents);
      plan.push({ order, amountCents });
      unallocatedCents -= amountCents;
    }
  }
  return plan;
}

/** Returns how much of the unallocated part of `payment`, up to `maxCents`, the opening balance takes. */
export async function planOpeningCents(transaction, payment, maxCents) {
  if (maxCents <= 0) {
    return 0;
  }
  const openingBalance = await findOpeningBalance(transaction, payment);
  return Math.min(
    maxCents,
    openingBalance?.payableCents ?? 0,
    payment.amountCents - (payment.allocatedCents ?? 0),
  );
}

/** Adds `amountCents`, which releases money when negative, to `openingCents`. Returns the payment. */
export async function applyOpeningCents(transaction, payment, amountCents) {
  const openingCents = payment.openingCents + amountCents;
  if (amountCents !== 0) {
    await updatePaymentOpeningCents(transaction, payment.id, openingCents);
  }
  return {
    ...payment,
    openingCents,
    allocatedCents: payment.allocatedCents + amountCents,
  };
}

/** Appends an allocation, which releases money when negative. Returns the revised order. */
export async function postAllocation(
  transaction,
  paymentId,
  { order, amountCents },
  action = 'pay',
) {
  await insertAllocation(transaction, {
    paymentId,
    orderId: order.id,
    amountCents,
  });
  return reviseOrder(
    transaction,
    {
      ...order,
      paidCents: order.paidCents + amountCents,
      payments: await listOrderPayments(transaction, order.id),
    },
    action,
  );
}

/** Allocates a succeeded payment as planned. Any other payment gets reservations instead. */
export async function applyPlan(transaction, payment, plan) {
  for (const { order, amountCents } of plan) {
    await (payment.status === 'succeeded'
      ? postAllocation(transaction, payment.id, { order, amountCents })
      : insertReservation(transaction, {
          paymentId: payment.id,
          orderId: order.id,
          amountCents,
        }));
  }
}

/** Turns the order's payments back into prepayments, in this ledger only. Returns the order. */
export async function releaseAllocations(transaction, paidOrder) {
  let order = paidOrder;
  for (const { id, allocatedCents } of paidOrder.payments) {
    if (allocatedCents > 0) {
      order = await postAllocation(
        transaction,
        id,
        { order, amountCents: -allocatedCents },
        'release_payment',
      );
    }
  }
  return order;
}
