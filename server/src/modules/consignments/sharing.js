import { RuleError } from '@dawnstall/domain/errors';
import { markBusinessChanged } from '../../events.js';
import { findRecipient } from '../links/counterparty-queries.js';
import { createNotification } from '../notifications/service.js';
import { postBlock } from '../trades/manage-links.js';
import { updateRecipient } from './queries.js';
import { findSharingBusiness } from './settlement-queries.js';
import {
  assertStatusNotIn,
  changeConsignment,
  runConsignorTransaction,
} from './transactions.js';

async function getRecipient(transaction, { id, consignorId }) {
  const recipient = await findRecipient(transaction, consignorId);
  if (!recipient) {
    throw new RuleError(
      'consignor_not_found',
      `no business accepts the records of counterparty (${consignorId})`,
    );
  }
  if (await findSharingBusiness(transaction, id, recipient.id)) {
    throw new RuleError(
      'id_conflict',
      `id (${id}) is in use in the consignor's business`,
    );
  }
  return recipient;
}

/** Sharing changes nothing in the consignor's ledger, so only the stall's lock is held. */
export function shareConsignment(context, id) {
  return changeConsignment(context, id, async (transaction, consignment) => {
    assertStatusNotIn(consignment, ['voided']);
    if (consignment.recipientBusinessId) {
      return;
    }
    const recipient = await getRecipient(transaction, consignment);
    updateRecipient(transaction, id, recipient.id);
    const recipientContext = { ...transaction, businessId: recipient.id };
    markBusinessChanged(recipientContext);
    await createNotification(recipientContext, {
      type: 'consignment_shared',
      recordType: 'consignment',
      recordId: id,
      capability: 'trade',
      params: { name: consignment.consigneeName, number: consignment.number },
    });
  });
}

export function unshareConsignment(context, id) {
  return changeConsignment(context, id, transaction =>
    updateRecipient(transaction, id, null),
  );
}

export function blockConsignee(context, id) {
  return runConsignorTransaction(context, id, postBlock);
}
