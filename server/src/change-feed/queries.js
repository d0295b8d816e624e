// A log is a subquery of one business's `id`, `record_id`, `source_id` and `xmin`. Its rows are
// inserted under the business lock and never changed, so their ids ascend in commit order.
import sql from 'sql-template-tag';

export function selectCatalogueLog({ businessId }, collection) {
  return sql`
    SELECT id, record_id, source_id, xmin FROM catalogue_changes
    WHERE business_id = ${businessId} AND collection = ${collection}`;
}

/** Lists the newest rows of `log` down to `minId`. `tag` differs between rows that share an id. */
export function listLogRows({ db }, log, { minId, limit }) {
  return db.queryRows(sql`
    SELECT id, record_id, concat(source_id, '/', xmin) AS tag FROM (${log}) log
    WHERE id >= ${minId} ORDER BY id DESC LIMIT ${limit}`);
}

/** Lists the `businessId` and `collection` of each catalogue log with more than `rowCount` rows. */
export function listOversizedLogs({ db }, rowCount) {
  return db.queryRows(sql`
    SELECT business_id, collection FROM catalogue_changes
    GROUP BY business_id, collection HAVING count(*) > ${rowCount}`);
}

/** Deletes all but the newest `rowCount` rows of a catalogue log. */
export function trimLog({ db }, { businessId, collection }, rowCount) {
  return db.queryRows(sql`
    DELETE FROM catalogue_changes
    WHERE business_id = ${businessId} AND collection = ${collection} AND id <= (
      SELECT id FROM (${selectCatalogueLog({ businessId }, collection)}) log
      ORDER BY id DESC OFFSET ${rowCount} LIMIT 1)`);
}
