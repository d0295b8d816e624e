import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import { findCounterparty, listEntries } from './queries.js';

export async function listCounterpartyEntries(context, counterpartyId, query) {
  requireRecord(
    await findCounterparty(context, counterpartyId),
    'counterparty',
    counterpartyId,
  );
  const rows = await listEntries(context, counterpartyId, query);
  return createPage(rows, query.limit, entry => [entry.businessDate, entry.id]);
}
