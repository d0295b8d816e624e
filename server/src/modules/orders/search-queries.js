// A search is a list of sources. Each has `keys`, and `matches`, which selects the `id` and
// `business_date` of one key's orders from an index that is sorted by date.
import sql, { join } from 'sql-template-tag';
import { formatSerial, NUMBER_PREFIXES, parseNumberSearch } from './numbers.js';

const DIRECTION_KEYS = sql`
  unnest(${Object.keys(NUMBER_PREFIXES)}::text[], ${Object.values(NUMBER_PREFIXES)}::text[])
    AS source (key, prefix)`;
const NUMBER_DATE_PART = sql`prefix || to_char(counter.business_date::timestamp, 'YYMMDD-')`;

function findNameMatches({ db, businessId }, search) {
  const text = search.toLowerCase();
  // search_key holds all of a name's ASCII text in lower case, without spaces.
  const containsText = /^\p{ASCII}+$/u.test(text)
    ? sql`strpos(search_key, ${text.replaceAll(' ', '')}) > 0`
    : sql`strpos(lower(name), ${text}) > 0`;
  const isMatch = sql`business_id = ${businessId} AND ${containsText}`;
  return db.queryRow(sql`
    SELECT (SELECT json_agg(id) FROM counterparties WHERE ${isMatch}) AS counterparty_ids,
      (SELECT json_agg(id) FROM products WHERE ${isMatch}) AS product_ids`);
}

/** Returns the sources that can match `search`. */
export async function listSearchSources(context, search) {
  const { businessId } = context;
  const text = search.toUpperCase();
  const { datePart, serial } = parseNumberSearch(text);
  const { counterpartyIds, productIds } = await findNameMatches(
    context,
    search,
  );
  const selectOrders = condition => sql`
    SELECT id, business_date FROM trade_orders WHERE business_id = ${businessId} AND ${condition}`;
  // OFFSET 0 keeps a subquery from being merged into a join that may scan its table.
  const selectNumberedOrders = (dayCondition, orderCondition) => sql`
    SELECT id, counter.business_date
    FROM (
      SELECT business_date FROM order_counters counter
      WHERE business_id = ${businessId} AND direction = key AND ${dayCondition}
      ORDER BY business_date DESC
    ) counter, LATERAL (${selectOrders(orderCondition)} OFFSET 0) numbered`;
  return [
    {
      keys: sql`(VALUES (${text})) AS source (key)`,
      matches: sql`${selectOrders(sql`reference = key`)} OFFSET 0`,
    },
    counterpartyIds && {
      keys: sql`unnest(${counterpartyIds}::uuid[]) AS key`,
      matches: selectOrders(sql`counterparty_id = key`),
    },
    productIds && {
      keys: sql`unnest(${productIds}::uuid[]) AS key`,
      matches: sql`
        SELECT order_id AS id, business_date FROM trade_lines
        WHERE business_id = ${businessId} AND product_id = key`,
    },
    serial && {
      keys: DIRECTION_KEYS,
      matches: selectNumberedOrders(
        sql`order_count >= ${serial}`,
        sql`number = ${NUMBER_DATE_PART} || ${formatSerial(serial)}`,
      ),
    },
    datePart && {
      keys: DIRECTION_KEYS,
      matches: selectNumberedOrders(
        sql`strpos(${NUMBER_DATE_PART}, ${datePart}) > 0`,
        sql`business_date = counter.business_date AND strpos(number, ${text}) > 0`,
      ),
    },
  ].filter(Boolean);
}

/** Selects `id` and `business_date` from every source, with `clauses` applied to each key's matches. */
export function selectMatches(searchSources, clauses) {
  return join(
    searchSources.map(
      ({ keys, matches }) => sql`
        SELECT id, business_date
        FROM ${keys}, LATERAL (SELECT * FROM (${matches}) candidate ${clauses} OFFSET 0) match`,
    ),
    ' UNION ALL ',
  );
}
