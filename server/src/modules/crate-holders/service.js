// A crate holder is a counterparty with unreturned crates, in either direction.
import { listChanges } from '../../change-feed/service.js';
import { createPage } from '../../http/pagination.js';
import { selectEntryLog } from '../counterparties/queries.js';
import * as queries from './queries.js';

const CRATE_HOLDER_FEED = {
  collection: 'counterparties',
  // Each order, cancellation and credit note posts a counterparty entry, even for 0 cents.
  selectEntryLog,
  readScope: queries.readCrateTypeDigest,
  listRecords: queries.listHoldersByIds,
};

export function listCrateHolderChanges(context, version) {
  return listChanges(context, CRATE_HOLDER_FEED, version);
}

export async function listCrateHolders(context, query) {
  const rows = await queries.listHolders(context, query);
  return createPage(rows, query.limit, holder => [holder.id]);
}
