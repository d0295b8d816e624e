import { RuleError } from '@dawnstall/domain/errors';
import { createIdempotently } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { findLink } from '../links/counterparty-queries.js';
import { insertConfirmedOrderLink } from '../links/order-queries.js';
import { findSettlementRecord, updateDispute } from '../settlements/queries.js';
import {
  linkTransactions,
  mirrorSalePayments,
} from '../trades/confirm-order.js';
import { getVerifiedOrder, reviseOrder } from '../trades/order-revisions.js';
import { copyCreditNotes } from '../trades/post-credit-note.js';
import { mapLines, postAdvances } from './consignor-postings.js';
import { moveConsignorStock } from './consignor-stock.js';
import { notifyAboutSettlement, postSettlement } from './post-settlement.js';
import { markConfirmed } from './queries.js';
import { getSettlement, getSettlementRow } from './read-settlement.js';
import { runConsignorTransaction } from './transactions.js';

async function linkLedgers(transaction, consigneeTransaction, { consignorId }) {
  const link = await findLink(consigneeTransaction, consignorId);
  const { recipient, seller } = await linkTransactions(
    transaction,
    consigneeTransaction,
    {
      sellerBusinessId: consigneeTransaction.businessId,
      sellerCounterpartyId: consignorId,
      recipientCounterpartyId: link?.linkedCounterpartyId,
    },
  );
  return { consignor: recipient, consignee: seller };
}

async function appendConfirmation(transaction, id) {
  const order = await getVerifiedOrder(transaction, id);
  return reviseOrder(
    transaction,
    { ...order, confirmedAt: transaction.now },
    'confirm',
  );
}

async function postConfirmation({ consignor, consignee }, id, previousId) {
  const original = await appendConfirmation(consignee, id);
  const settlement = {
    ...original.settlement,
    lines: await mapLines(consignor, consignee, original.settlement.lines),
  };
  await postSettlement(
    consignor,
    { id, counterpartyId: consignor.lockedCounterpartyId },
    settlement,
  );
  const copy = await appendConfirmation(consignor, id);
  // The creditor takes the seller's part in the link, and so accepts the other's payments.
  await (copy.direction === 'sale'
    ? insertConfirmedOrderLink(consignor, copy)
    : insertConfirmedOrderLink(consignee, original));
  await moveConsignorStock(consignor, settlement);
  const previous =
    previousId && (await findSettlementRecord(consignor, previousId));
  await postAdvances(consignor, id, {
    charges: settlement.figures.charges,
    settledCharges: previous?.figures.charges ?? [],
  });
  await copyCreditNotes(consignor, original, original.creditNotes);
  await mirrorSalePayments(consignee, original);
  updateDispute(consignee, id, null);
}

/** Runs a consignor's `callback(transaction, consigneeTransaction, consignment, settlement)`. */
async function answerSettlement(context, id, callback) {
  const { consignmentId } = await getSettlementRow(context, id);
  return runConsignorTransaction(
    context,
    consignmentId,
    async (transaction, consigneeTransaction, consignment) => {
      const settlement = consignment.settlements.find(
        candidate => candidate.id === id,
      );
      await callback(
        transaction,
        consigneeTransaction,
        consignment,
        requireRecord(settlement, 'settlement', id),
      );
      return getSettlement(transaction, id);
    },
  );
}

/**
 * Posts the settlement in the consignor's ledger, with the same id. Its figures include the earlier
 * settlements', so those are confirmed first. Confirming it again changes nothing.
 */
export function confirmSettlement(context, id) {
  return answerSettlement(
    context,
    id,
    async (transaction, consigneeTransaction, consignment, settlement) => {
      if (settlement.confirmationStatus === 'confirmed') {
        return;
      }
      const { settlements } = consignment;
      const ledgers = await linkLedgers(
        transaction,
        consigneeTransaction,
        consignment,
      );
      const included = settlements.slice(
        0,
        settlements.indexOf(settlement) + 1,
      );
      for (const [index, candidate] of included.entries()) {
        if (candidate.confirmationStatus !== 'confirmed') {
          // Claims the id in the consignor's business, where no other record may have it.
          await createIdempotently(transaction, {
            operation: 'confirmSettlement',
            content: { id: candidate.id, consignmentId: consignment.id },
            create: () =>
              postConfirmation(ledgers, candidate.id, included[index - 1]?.id),
            load: getSettlement,
          });
        }
      }
      if (settlement === settlements.at(-1)) {
        markConfirmed(consigneeTransaction, consignment.id);
      }
      await notifyAboutSettlement(
        consigneeTransaction,
        'settlement_confirmed',
        settlement,
        { name: consignment.consignorName },
      );
    },
  );
}

export function disputeSettlement(context, id, reason) {
  return answerSettlement(
    context,
    id,
    async (transaction, consigneeTransaction, consignment, settlement) => {
      const { status, disputeReason } = await getSettlementRow(transaction, id);
      if (status === 'confirmed') {
        throw new RuleError(
          'settlement_already_confirmed',
          `settlement (${id}) is confirmed`,
        );
      }
      if (disputeReason === reason) {
        return;
      }
      updateDispute(consigneeTransaction, id, {
        reason,
        settlementIndex: consignment.settlements.length - 1,
      });
      await notifyAboutSettlement(
        consigneeTransaction,
        'settlement_disputed',
        settlement,
        { name: consignment.consignorName, reason },
      );
    },
  );
}
