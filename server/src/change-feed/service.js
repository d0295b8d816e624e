// Tells a device that keeps a whole collection which of its records have changed.
// A version is `<id>.<id>.<digest>`: the id of each log's newest row, then a digest of those rows'
// tags and of the scope. A restored database lacks the rows, or has others under their ids.
import { hash } from 'node:crypto';
import { difference, uniq } from 'es-toolkit';
import { readSnapshot } from '../db/transactions.js';
import { listLogRows, selectCatalogueLog } from './queries.js';

export const MAX_LOG_ROW_COUNT = 1_000;
const VERSION_PATTERN = /^(\d{1,15})\.(\d{1,15})\./;

/** `rows` has a row of each log, or undefined for a log that was empty. */
function formatVersion(rows, scope) {
  const content = JSON.stringify([rows.map(row => row?.tag), scope]);
  return [
    ...rows.map(row => row?.id ?? 0),
    hash('sha256', content, 'base64url'),
  ].join('.');
}

async function readLog(snapshot, log, knownId) {
  const rows = await listLogRows(snapshot, log, {
    minId: knownId ?? 0,
    limit: knownId === undefined ? 1 : MAX_LOG_ROW_COUNT,
  });
  return {
    newestRow: rows[0],
    knownRow: rows.find(({ id }) => id === knownId),
    laterRows: rows.filter(({ id }) => id > knownId),
    isTruncated: rows.length === MAX_LOG_ROW_COUNT,
  };
}

/**
 * Resolves to the changes after `version`. `feed` has:
 * - `collection`: its name in `catalogue_changes`
 * - `selectEntryLog(context)`: the log of the entries that its records sum
 * - `readScope(context)`: whatever else the records depend on. A change requires a reload.
 * - `listRecords(context, ids)`: the existing records among `ids`
 */
export function listChanges(context, feed, version) {
  const knownIds = version?.match(VERSION_PATTERN)?.slice(1).map(Number) ?? [];
  return readSnapshot(context, async snapshot => {
    const [scope, ...logs] = await Promise.all([
      feed.readScope(snapshot),
      ...[
        selectCatalogueLog(snapshot, feed.collection),
        feed.selectEntryLog(snapshot),
      ].map((log, index) => readLog(snapshot, log, knownIds[index])),
    ]);
    const knownRows = logs.map(log => log.knownRow);
    const newestRows = logs.map(log => log.newestRow);
    const requiresReload =
      version !== formatVersion(knownRows, scope) ||
      logs.some(log => log.isTruncated);
    const changedIds = requiresReload
      ? []
      : uniq(logs.flatMap(log => log.laterRows).map(row => row.recordId));
    const items =
      changedIds.length > 0 ? await feed.listRecords(snapshot, changedIds) : [];
    return {
      version: formatVersion(newestRows, scope),
      requiresReload,
      items,
      removedIds: difference(
        changedIds,
        items.map(item => item.id),
      ),
    };
  });
}
