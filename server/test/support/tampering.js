// Changes that only someone with access to the database can make.
import pg from 'pg';

/** Runs `statements`, each `[text, ...values]`, with the append-only triggers off. */
export async function tamperWithDatabase(databaseUrl, ...statements) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    for (const [text, ...values] of statements) {
      const [, table] = text.match(/^(?:UPDATE|DELETE FROM|INSERT INTO) (\w+)/);
      await client.query(`BEGIN; ALTER TABLE ${table} DISABLE TRIGGER USER`);
      await client.query(text, values);
      await client.query(`ALTER TABLE ${table} ENABLE TRIGGER USER; COMMIT`);
    }
  } finally {
    await client.end();
  }
}

/** Lists the statements that delete an unpaid order's rows, but not its revisions. */
export function listOrderDeletions({ id }) {
  return [
    ['DELETE FROM trade_lines WHERE order_id = $1', id],
    ['DELETE FROM trade_orders WHERE id = $1', id],
  ];
}

/** Deletes the business's newest order with its revisions, which leaves a consistent chain. */
export function truncateChain(databaseUrl, newestOrder) {
  return tamperWithDatabase(databaseUrl, ...listOrderDeletions(newestOrder), [
    'DELETE FROM chain_revisions WHERE record_id = $1',
    newestOrder.id,
  ]);
}
