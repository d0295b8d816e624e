import { RuleError } from '@dawnstall/domain/errors';
import {
  findPaymentById,
  getPayment,
  updatePaymentLink,
} from '../payments/service.js';
import { applyPlan, planAllocations } from './allocations.js';
import { getLinkedLedger } from './linked-transactions.js';
import { storePayment } from './postings.js';

const OPPOSITE_SIDES = { receivable: 'payable', payable: 'receivable' };

/** Returns the linked ledger's `{ transaction, payment }`, or null when `payment` has no copy there. */
export async function findMirror(transaction, payment) {
  const ledger = getLinkedLedger(transaction, payment.counterpartyId);
  return ledger && ledger.linkId === payment.linkId
    ? {
        transaction: ledger.transaction,
        payment: await getPayment(ledger.transaction, payment.id),
      }
    : null;
}

/** Returns null for a copy from an earlier link that no longer matches `payment`. */
async function resolveCopy({ transaction, counterpartyId }, payment) {
  const copy = await findPaymentById(transaction, payment.id);
  if (copy && !payment.linkId) {
    throw new RuleError(
      'id_conflict',
      `id (${payment.id}) is in use in the linked business`,
    );
  }
  if (copy) {
    const isMatch =
      copy.linkId === payment.linkId &&
      copy.counterpartyId === counterpartyId &&
      copy.status === payment.status;
    return isMatch ? copy : null;
  }
  return storePayment(
    transaction,
    {
      ...payment,
      counterpartyId,
      side: OPPOSITE_SIDES[payment.side],
      providerRef: null,
    },
    null,
  );
}

/**
 * Copies the whole payment to the linked ledger unless it is there already, and repeats `sharedPlan`,
 * the part of its allocation plan whose orders are in both ledgers.
 */
export async function mirrorPayment(transaction, payment, sharedPlan) {
  const ledger = getLinkedLedger(transaction, payment.counterpartyId);
  const copy = await resolveCopy(ledger, payment);
  if (!copy) {
    return null;
  }
  await updatePaymentLink(transaction, payment.id, ledger.linkId);
  await updatePaymentLink(ledger.transaction, payment.id, ledger.linkId);
  const plan = await planAllocations(
    ledger.transaction,
    copy,
    sharedPlan.map(({ order, amountCents }) => ({
      orderId: order.id,
      maxCents: amountCents,
    })),
  );
  await applyPlan(ledger.transaction, copy, plan);
  return { transaction: ledger.transaction, payment: copy };
}
