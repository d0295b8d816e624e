import sql, { join } from 'sql-template-tag';
import { parseNumberSearch } from './numbers.js';

const SERIAL = sql`split_part(number, '-', 2)`;

/** search_key holds all of a name's ASCII text in lower case, without spaces. */
function parseNameSearch(search) {
  const text = search.toLowerCase();
  return /^\p{ASCII}+$/u.test(text)
    ? { nameColumn: sql`search_key`, namePart: text.replaceAll(' ', '') }
    : { nameColumn: sql`lower(name)`, namePart: sql`lower(${search})` };
}

function parseSearch(search) {
  const reference = search.toUpperCase();
  const { nameColumn, namePart } = parseNameSearch(search);
  return {
    ...parseNumberSearch(reference),
    reference,
    namePart,
    isNameMatch: sql`strpos(${nameColumn}, ${namePart}) > 0`,
    isNumberMatch: sql`strpos(number, ${reference}) > 0`,
  };
}

/** Tests the row `trade_order`, at a cost that does not depend on how many names match. */
export function buildSearchCondition(businessId, search) {
  const { reference, serial, datePart, isNameMatch, isNumberMatch } =
    parseSearch(search);
  const hasMatchingName = (table, id) => sql`
    (SELECT ${isNameMatch} FROM ${table} WHERE business_id = ${businessId} AND id = ${id} LIMIT 1)`;
  const conditions = [
    sql`reference = ${reference}`,
    serial && sql`${SERIAL} = ${serial}`,
    datePart && isNumberMatch,
    hasMatchingName(sql`counterparties`, sql`counterparty_id`),
    // OFFSET 0 keeps a subquery from being merged into a join that may scan its table.
    sql`EXISTS (
      SELECT FROM trade_lines WHERE order_id = trade_order.id AND business_id = ${businessId}
        AND ${hasMatchingName(sql`products`, sql`product_id`)} OFFSET 0)`,
  ];
  return sql`(${join(conditions.filter(Boolean), ' OR ')})`;
}

function findSearchKeys(
  { db, businessId },
  { namePart, isNameMatch, datePart },
  maxKeyCount,
) {
  const selectCandidates = (table, content, substring) => sql`(
    SELECT * FROM ${table}
    WHERE create_suffix_vector(business_id, ${content}) @@ (SELECT create_substring_query(${businessId}, ${substring}))
    OFFSET 0
  ) candidate WHERE business_id = ${businessId}`;
  const selectNamedIds = table => sql`
    SELECT id FROM ${selectCandidates(table, sql`search_key || lower(name)`, namePart)}
      AND ${isNameMatch}`;
  const numberDatePart = sql`format_number_date_part(direction, business_date)`;
  const selectDates = sql`
    SELECT DISTINCT business_date FROM ${selectCandidates(sql`order_counters`, numberDatePart, datePart)}`;
  const collectKeys = keys => sql`to_json(ARRAY(${keys} LIMIT ${maxKeyCount}))`;
  return db.queryRow(sql`
    SELECT ${collectKeys(selectNamedIds(sql`counterparties`))} AS counterparty_ids,
      ${collectKeys(selectNamedIds(sql`products`))} AS product_ids, ${collectKeys(selectDates)} AS dates`);
}

/**
 * Returns the sources of the orders that `buildSearchCondition` accepts. Each has up to `maxKeyCount`
 * `keys`, and `matches`, which selects one key's orders from an index that is sorted by date.
 */
export async function listSearchSources(context, search, maxKeyCount = null) {
  const { businessId } = context;
  const terms = parseSearch(search);
  const { reference, serial, isNumberMatch } = terms;
  const { counterpartyIds, productIds, dates } = await findSearchKeys(
    context,
    terms,
    maxKeyCount,
  );
  const selectOrders = condition => sql`
    SELECT id, business_date FROM trade_orders WHERE business_id = ${businessId} AND ${condition}`;
  return [
    {
      keys: [reference],
      keyType: sql`text`,
      matches: sql`${selectOrders(sql`reference = key`)} OFFSET 0`,
    },
    {
      keys: serial ? [serial] : [],
      keyType: sql`text`,
      matches: selectOrders(sql`${SERIAL} = key`),
    },
    {
      keys: dates,
      keyType: sql`date`,
      matches: selectOrders(sql`business_date = key AND ${isNumberMatch}`),
    },
    {
      keys: counterpartyIds,
      keyType: sql`uuid`,
      matches: selectOrders(sql`counterparty_id = key`),
    },
    {
      keys: productIds,
      keyType: sql`uuid`,
      matches: sql`
        SELECT order_id AS id, business_date FROM trade_lines
        WHERE business_id = ${businessId} AND product_id = key`,
    },
  ].filter(({ keys }) => keys.length > 0);
}

/** Selects `id` and `business_date` from every source, with `clauses` applied to each key's matches. */
export function selectMatches(searchSources, clauses) {
  return join(
    searchSources.map(
      ({ keys, keyType, matches }) => sql`
        SELECT id, business_date
        FROM unnest(${keys}::${keyType}[]) AS key, LATERAL (SELECT * FROM (${matches}) candidate ${clauses} OFFSET 0) match`,
    ),
    ' UNION ALL ',
  );
}
