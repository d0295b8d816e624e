// The payment routes' operations, each in a transaction of its own.
import { RuleError } from '@dawnstall/domain/errors';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { getCounterparty } from '../counterparties/service.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import {
  getPayment,
  listReportedPayments,
  updatePaymentAccount,
} from '../payments/service.js';
import { runCounterpartyTransaction } from './linked-transactions.js';
import {
  assertPaymentSide,
  assertPaymentStatus,
  failPayment,
  settlePayment,
} from './payment-status.js';
import { allocatePrepayment, postPayment } from './post-payment.js';
import { postPaymentAccountEntry } from './postings.js';

/** Runs `callback(transaction)` under the locks of the payment's counterparty. */
export async function runPaymentTransaction(context, paymentId, callback) {
  const { counterpartyId } = await getPayment(context, paymentId);
  return runCounterpartyTransaction(context, counterpartyId, callback);
}

export function createPayment(context, input) {
  return runCounterpartyTransaction(
    context,
    input.counterpartyId,
    lockedContext =>
      createIdempotently(lockedContext, {
        operation: 'createPayment',
        content: input,
        async create(transaction) {
          await getCounterparty(transaction, input.counterpartyId);
          return postPayment(transaction, input);
        },
        load: getPayment,
      }),
  );
}

export function createAllocations(context, paymentId, input) {
  return runPaymentTransaction(context, paymentId, lockedContext =>
    createIdempotently(lockedContext, {
      operation: 'createAllocations',
      content: { ...input, paymentId },
      create: transaction =>
        allocatePrepayment(transaction, paymentId, input.allocations),
      load: transaction => getPayment(transaction, paymentId),
    }),
  );
}

export async function listPendingReports(context, counterpartyId) {
  await getCounterparty(context, counterpartyId);
  return { items: await listReportedPayments(context, counterpartyId) };
}

function runReportTransaction(context, paymentId, side, callback) {
  return runPaymentTransaction(context, paymentId, async transaction => {
    const payment = await getPayment(transaction, paymentId);
    assertPaymentSide(payment, side);
    if (payment.source !== 'report') {
      throw new RuleError(
        'payment_status_conflict',
        `payment (${paymentId}) has source (${payment.source}), expected report`,
      );
    }
    return callback(transaction, payment);
  });
}

export function acceptReportedPayment(context, paymentId, input) {
  return runReportTransaction(
    context,
    paymentId,
    'receivable',
    (transaction, payment) => {
      assertPaymentStatus(payment, ['pending', 'succeeded']);
      return settlePayment(transaction, paymentId, input);
    },
  );
}

export function rejectReportedPayment(context, paymentId, reason) {
  return runReportTransaction(context, paymentId, 'receivable', transaction =>
    failPayment(transaction, paymentId, reason),
  );
}

export function withdrawReportedPayment(context, paymentId) {
  return runReportTransaction(context, paymentId, 'payable', transaction =>
    failPayment(transaction, paymentId),
  );
}

/** Names the account of a payment that has none, and moves it if the payment has succeeded. */
export function assignPaymentAccount(context, paymentId, { accountId }) {
  return runBusinessTransaction(context, async transaction => {
    const payment = await getPayment(transaction, paymentId);
    assertPaymentStatus(payment, ['pending', 'succeeded']);
    const account = await resolvePaymentAccount(transaction, {
      accountId,
      method: payment.method,
    });
    if (payment.accountId === account.id) {
      return payment;
    }
    if (payment.accountId) {
      throw new RuleError(
        'payment_has_account',
        `payment (${paymentId}) has accountId (${payment.accountId})`,
      );
    }
    await updatePaymentAccount(transaction, paymentId, account.id);
    if (payment.status === 'succeeded') {
      await postPaymentAccountEntry(transaction, {
        ...payment,
        accountId: account.id,
      });
    }
    return getPayment(transaction, paymentId);
  });
}
