import { hasCapability } from '@dawnstall/domain/permissions';
import { pick } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { MAX_ITEMS_PER_KIND } from '../trades/action-item-queries.js';
import { listChangedConsignments } from './queries.js';
import { serializeSummary } from './read-consignments.js';
import {
  listDisputedSettlements,
  listSettlementsToConfirm,
} from './settlement-queries.js';

async function listConsignmentsToSettle(context, limit) {
  const consignments = await listChangedConsignments(context, limit);
  return consignments
    .toReversed()
    .map(consignment => serializeSummary(context, consignment))
    .filter(summary => summary.needsSettlement)
    .map(summary => ({
      ...pick(summary, ['id', 'number', 'counterpartyName']),
      amountCents: summary.unsettledCents,
      reason: null,
    }));
}

const LIST_FUNCTIONS_BY_KIND = {
  consignment_to_settle: listConsignmentsToSettle,
  settlement_to_confirm: listSettlementsToConfirm,
  settlement_disputed: listDisputedSettlements,
};

export function listActionItems(context) {
  if (!hasCapability(context.permission, 'manageRecords')) {
    return { items: [] };
  }
  return readSnapshot(context, async snapshot => {
    const groups = await Promise.all(
      Object.entries(LIST_FUNCTIONS_BY_KIND).map(async ([kind, listItems]) => {
        const items = await listItems(snapshot, MAX_ITEMS_PER_KIND);
        return items.map(item => ({ ...item, kind }));
      }),
    );
    return { items: groups.flat() };
  });
}
