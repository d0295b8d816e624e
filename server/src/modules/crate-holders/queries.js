import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import sql, { empty } from 'sql-template-tag';
import { buildPageLimit, selectIds } from '../../db/queries.js';
import { selectCrateBalances } from '../crates/deposit-queries.js';

const DIRECTIONS = sql`unnest((SELECT ${ORDER_DIRECTIONS}::text[])) AS listed_direction`;

/** Selects the counterparties with unreturned crates among `ids`, a relation of one column. */
function selectHolders(businessId, ids) {
  const balances = selectCrateBalances(businessId, {
    counterpartyId: sql`listed_id`,
    direction: sql`listed_direction`,
  });
  return sql`
    SELECT counterparty.*, balances FROM ${ids} AS listed (listed_id), LATERAL (
      SELECT json_agg(json_build_object('direction', listed_direction, 'crateTypeId', crate_type_id,
        'crateTypeName', crate_type_name, 'count', count, 'depositCents', deposit_cents,
        'rates', rates) ORDER BY listed_direction, crate_type_id) AS balances
      FROM ${DIRECTIONS}, LATERAL (${balances}) balance HAVING count(*) > 0
    ) holder, LATERAL (
      SELECT id, name, search_key, is_walk_in FROM counterparties
      WHERE business_id = ${businessId} AND id = listed_id LIMIT 1
    ) counterparty`;
}

export function listHoldersByIds({ db, businessId }, ids) {
  return db.queryRows(selectHolders(businessId, selectIds(ids)));
}

/** Reads `limit + 1` ids of each direction before merging them, so a page's cost is constant. */
export function listHolders({ db, businessId }, { limit, cursor }) {
  const pageIds = sql`(
    SELECT DISTINCT counterparty_id FROM ${DIRECTIONS}, LATERAL (
      SELECT DISTINCT counterparty_id FROM trade_deposits
      WHERE business_id = ${businessId} AND direction = listed_direction AND outstanding_count > 0
        ${cursor ? sql`AND counterparty_id > ${cursor[0]}` : empty}
      ORDER BY counterparty_id ${buildPageLimit(limit)}
    ) deposit
    ORDER BY counterparty_id ${buildPageLimit(limit)})`;
  return db.queryRows(
    sql`${selectHolders(businessId, pageIds)} ORDER BY listed_id`,
  );
}

export function readCrateTypeDigest({ db, businessId }) {
  return db.queryRow(sql`
    SELECT md5(string_agg(concat(id, name), '' ORDER BY id))
    FROM crate_types WHERE business_id = ${businessId}`);
}
