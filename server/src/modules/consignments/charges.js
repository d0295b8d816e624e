// A charge moves an account, but is no finance entry: the settlement recovers it, so it is no expense.
import { MAX_CONSIGNMENT_CHARGES } from '@dawnstall/domain/consignments';
import { RuleError } from '@dawnstall/domain/errors';
import { omit } from 'es-toolkit';
import { assertCapability } from '../../authorization.js';
import { createRecordMetadata } from '../../business-time.js';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { postAccountEntry } from '../ledger/entries.js';
import { attachUploads } from '../uploads/service.js';
import * as queries from './charge-queries.js';
import { markChanged } from './queries.js';
import { assertStatusNotIn, getConsignmentForUpdate } from './transactions.js';

async function getStoredCharge(context, id) {
  return requireRecord(
    await queries.findCharge(context, id),
    'consignmentCharge',
    id,
  );
}

async function getCharge(context, id) {
  return omit(await getStoredCharge(context, id), ['accountId']);
}

async function assertAcceptsCharge(transaction, consignment) {
  assertStatusNotIn(consignment, ['voided']);
  const charges = await queries.listCharges(transaction, consignment);
  if (charges.length >= MAX_CONSIGNMENT_CHARGES) {
    throw new RuleError(
      'too_many_charges',
      `consignment (${consignment.id}) has ${charges.length} charges`,
      { maxCount: MAX_CONSIGNMENT_CHARGES },
    );
  }
}

async function postCharge(transaction, input) {
  const { id, consignmentId } = input;
  await assertAcceptsCharge(
    transaction,
    await getConsignmentForUpdate(transaction, consignmentId),
  );
  const charge = {
    ...input,
    ...createRecordMetadata(transaction, input.occurredAt),
    accountId: (await resolvePaymentAccount(transaction, input)).id,
  };
  await attachUploads(transaction, charge.imageUrls, {
    recordType: 'consignment',
    recordId: consignmentId,
    capability: charge.kind === 'advance' ? 'viewFinance' : 'trade',
  });
  queries.insertCharge(transaction, charge);
  postAccountEntry(transaction, {
    ...charge,
    kind: 'consignment_charge',
    sourceId: id,
    amountCents: -charge.amountCents,
  });
  markChanged(transaction, consignmentId);
  return getCharge(transaction, id);
}

export function createCharge(context, consignmentId, input) {
  if (input.kind === 'advance') {
    assertCapability(context, 'manageRecords');
  }
  const content = { ...input, consignmentId };
  return createIdempotently(context, {
    operation: 'createConsignmentCharge',
    content,
    create: transaction => postCharge(transaction, content),
    load: getCharge,
  });
}

/** Returns the money to its account. Voiding again changes nothing. */
export function voidCharge(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const charge = await getStoredCharge(transaction, id);
    if (!charge.voidedAt) {
      await getConsignmentForUpdate(transaction, charge.consignmentId);
      queries.markChargeVoided(transaction, id);
      postAccountEntry(
        transaction,
        {
          ...charge,
          ...createRecordMetadata(transaction),
          kind: 'consignment_charge_void',
          sourceId: id,
        },
        { occurredAt: charge.occurredAt },
      );
      markChanged(transaction, charge.consignmentId);
    }
    return getCharge(transaction, id);
  });
}
