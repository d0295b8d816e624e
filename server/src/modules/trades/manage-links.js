import { runBusinessTransaction } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { markBusinessChanged } from '../../events.js';
import { createRateLimit } from '../auth/rate-limits.js';
import { getCounterparty } from '../counterparties/service.js';
import {
  deleteBlock,
  deleteLinks,
  findBusinessByOwnerPhone,
  insertBlock,
} from '../links/counterparty-queries.js';
import { createNotification } from '../notifications/service.js';
import { failLinkedPayments } from '../payments/service.js';
import { runReceivedOrderTransaction } from './incoming-orders.js';
import {
  getLinkedLedger,
  runCounterpartyTransaction,
} from './linked-transactions.js';

const LOOKUP_LIMIT = {
  name: 'business_lookup',
  maxCount: 100,
  windowSeconds: 24 * 60 * 60,
};

/** Keeps about a quarter of the characters at each end, and hides the length. */
function maskName(name) {
  const characters = [...name];
  const prefix = characters.slice(0, Math.round(characters.length / 4));
  const suffix = characters.slice(Math.ceil((characters.length * 3) / 4));
  return `${prefix.join('')}**${suffix.join('')}`;
}

export async function lookUpBusiness(context, phone) {
  await createRateLimit(context, LOOKUP_LIMIT).consumePoint(context.userId);
  const business = await findBusinessByOwnerPhone(context, phone);
  return { maskedName: business ? maskName(business.name) : null };
}

/** Deletes the link `id`, or every link between the businesses, and fails its pending payments. */
async function deleteLinkSides(transaction, otherTransaction, id) {
  for (const [side, otherSide] of [
    [transaction, otherTransaction],
    [otherTransaction, transaction],
  ]) {
    const links = await deleteLinks(side, {
      linkedBusinessId: otherSide.businessId,
      id,
    });
    await failLinkedPayments(
      side,
      links.map(link => link.id),
    );
  }
}

/** Ends the mirroring. Both ledgers keep their records. */
export function unlinkCounterparty(context, id) {
  return runCounterpartyTransaction(context, id, async transaction => {
    const ledger = getLinkedLedger(transaction, id);
    if (ledger) {
      const { linkId, counterpartyId, transaction: otherTransaction } = ledger;
      await deleteLinkSides(transaction, otherTransaction, linkId);
      const { name } = await getCounterparty(otherTransaction, counterpartyId);
      await createNotification(otherTransaction, {
        type: 'link_removed',
        recordType: 'counterparty',
        recordId: counterpartyId,
        capability: 'manageRecords',
        params: { name },
      });
    }
    return getCounterparty(transaction, id);
  });
}

/** Declines the other business's open orders, unlinks it, and refuses its sales and consignments. */
export async function postBlock(transaction, otherTransaction) {
  await insertBlock(transaction, otherTransaction.businessId);
  await deleteLinkSides(transaction, otherTransaction);
}

export function blockSender(context, orderId) {
  return runReceivedOrderTransaction(context, orderId, postBlock);
}

export function unblockBusiness(context, businessId) {
  return runBusinessTransaction(context, async transaction => {
    requireRecord(
      await deleteBlock(transaction, businessId),
      'block',
      businessId,
    );
    markBusinessChanged({ ...transaction, businessId });
  });
}
