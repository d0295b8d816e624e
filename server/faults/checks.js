// Each check resolves to a list of violations, as messages.
import { runWithClient } from '../src/db/migrate.js';
import { VIOLATION_QUERIES } from '../test/support/invariant-queries.js';
import {
  connectBusiness,
  listChainFindings,
} from '../test/support/production-businesses.js';

/** Concurrent clients pay the same sales, so only these refusals are expected. */
const EXPECTED_ERROR_CODES = ['payment_exceeds_due', 'collection_pending'];

/** A payment whose id no client sent (`$1`) came with its sale, and has the source `<sale id>/payment`. */
const EFFECTS_QUERY = `
  SELECT concat_ws('/', name, business_id, coalesce(order_id || '/payment', source_id::text)) AS key,
    sum(amount)::float8 AS amount
  FROM (
    SELECT 'counterparty', business_id, source_id, amount_cents FROM counterparty_entries
    UNION ALL SELECT 'account', business_id, source_id, amount_cents FROM account_entries
    UNION ALL SELECT 'stock', business_id, source_id, qty FROM stock_movements
  ) entry (name, business_id, source_id, amount)
  LEFT JOIN (
    SELECT DISTINCT payment_id, order_id FROM payment_allocations WHERE payment_id::text <> ALL ($1)
  ) allocation ON payment_id = source_id
  GROUP BY 1`;

/** These hold once every sale is confirmed and no payment is pending. */
const LINK_VIOLATION_QUERIES = {
  "a seller's receivable equals its linked buyer's payable": `
    SELECT link.id, seller.receivable_cents, buyer.payable_cents FROM active_counterparty_links link
    JOIN counterparty_balances seller USING (business_id, counterparty_id)
    LEFT JOIN counterparty_balances buyer
      ON (buyer.business_id, buyer.counterparty_id) = (linked_business_id, linked_counterparty_id)
    WHERE link.business_id = $1 AND seller.receivable_cents IS DISTINCT FROM buyer.payable_cents`,

  'a shared order has the same allocations in both ledgers': `
    SELECT order_id, payment_id FROM active_order_links JOIN payment_allocations allocation USING (order_id)
    WHERE seller_business_id = $1 GROUP BY order_id, payment_id
    HAVING sum(CASE allocation.business_id WHEN $1 THEN amount_cents ELSE -amount_cents END) <> 0`,
};

const ALLOWED_COUNTS = {
  acknowledged: [1],
  unacknowledged: [0, 1],
  refused: [0],
};

async function checkWrites({ writes, bank, queryRows }) {
  const paidRefs = bank.listPaidRefs();
  const collections = await queryRows(
    `SELECT id, provider_ref = ANY ($1) AS "isPaid"
     FROM payment_collections JOIN payments USING (business_id, id)`,
    [paidRefs],
  );
  const collectionsById = new Map(collections.map(row => [row.id, row]));
  const storedAmounts = new Map(
    (await queryRows(EFFECTS_QUERY, [writes.map(write => write.id)])).map(
      ({ key, amount }) => [key, amount],
    ),
  );
  const violations = [];
  if (collections.filter(row => row.isPaid).length !== paidRefs.length) {
    violations.push('the bank took money for an unknown providerRef');
  }
  for (const { name, id, outcome, errorCode, effects } of writes) {
    const addViolation = message =>
      violations.push(`${outcome} ${name} (${id}) ${message}`);
    let allowedCounts = ALLOWED_COUNTS[outcome];
    if (name === 'collection') {
      const rowCount = Number(collectionsById.has(id));
      if (!allowedCounts.includes(rowCount)) {
        addViolation(`has rowCount (${rowCount})`);
      }
      // Its entries depend on whether the bank took the money, whatever the client saw.
      allowedCounts = [collectionsById.get(id)?.isPaid ? 1 : 0];
    }
    const results = effects.map(effect => ({
      ...effect,
      storedAmount: storedAmounts.get(effect.key) ?? 0,
    }));
    const isAppliedTimes = count =>
      results.every(
        ({ amount, storedAmount }) => storedAmount === count * amount,
      );
    if (!allowedCounts.some(isAppliedTimes)) {
      addViolation(`has effects ${JSON.stringify(results)}`);
    }
    if (errorCode && !EXPECTED_ERROR_CODES.includes(errorCode)) {
      addViolation(`has errorCode (${errorCode})`);
    }
    effects.forEach(({ key }) => storedAmounts.delete(key));
  }
  return [
    ...violations,
    ...storedAmounts.keys().map(key => `entry (${key}) belongs to no write`),
  ];
}

function checkInvariants({ cluster }, business) {
  const queries = { ...VIOLATION_QUERIES, ...LINK_VIOLATION_QUERIES };
  return runWithClient(cluster.databaseUrl, async client => {
    const violations = [];
    for (const [invariant, query] of Object.entries(queries)) {
      const { rows } = await client.query(query, [business.id]);
      violations.push(
        ...rows.map(
          row => `invariant (${invariant}) fails for ${JSON.stringify(row)}`,
        ),
      );
    }
    return violations;
  });
}

async function checkChain({ servers }, business) {
  const findings = await listChainFindings(
    connectBusiness(servers[0], business),
  );
  return findings.map(
    finding => `chain has finding ${JSON.stringify(finding)}`,
  );
}

export async function listViolations(deployment, businesses) {
  // A crash resets the statistics that trigger automatic analysis, and these queries scan tables.
  await deployment.queryRows('ANALYZE');
  const lists = await Promise.all([
    deployment.servers
      .flatMap(server => server.crashOutputs)
      .map(output => `a server process exited by itself: ${output}`),
    checkWrites(deployment),
    ...businesses.map(business => checkInvariants(deployment, business)),
    ...businesses.map(business => checkChain(deployment, business)),
  ]);
  return lists.flat();
}
