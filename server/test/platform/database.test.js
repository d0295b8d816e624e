import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { generatePhone } from '../support/requests.js';
import { connectDatabase } from './connect-database.js';

const FAILING_STATEMENT = sql`SELECT 1 / 0`;

function insertUser(db, phone) {
  return db.queryRows(
    sql`INSERT INTO users (id, phone, created_at) VALUES (${randomUUID()}, ${phone}, now())`,
  );
}

test('returns camelCase keys, integer amounts, dates and UTC instants', async () => {
  const row = await connectDatabase().queryRow(sql`
    SELECT 9999999999::bigint AS total_cents, '2027-01-09'::date AS business_date,
      '2027-01-09 04:00+08'::timestamptz AS occurred_at`);

  expect(row).toEqual({
    totalCents: 9999999999,
    businessDate: '2027-01-09',
    occurredAt: '2027-01-08T20:00:00.000Z',
  });
});

test('rejects a transaction whose callback ignored a failed statement', async () => {
  const result = connectDatabase().runTransaction(transaction =>
    transaction.queryRows(FAILING_STATEMENT).catch(() => {}),
  );

  await expect(result).rejects.toThrow('rolled back');
});

test('reads an enqueued write later in the same transaction', async () => {
  const row = await connectDatabase().runTransaction(transaction => {
    transaction.enqueueWrite(
      sql`CREATE TEMPORARY TABLE sample ON COMMIT DROP AS SELECT 7 AS value`,
    );
    return transaction.queryRow(sql`SELECT value FROM sample`);
  });

  expect(row).toEqual({ value: 7 });
});

test('rejects a transaction whose last enqueued write fails', async () => {
  const result = connectDatabase().runTransaction(transaction =>
    transaction.enqueueWrite(FAILING_STATEMENT),
  );

  await expect(result).rejects.toThrow('division by zero');
});

test('reports a failed enqueued write instead of the statement behind it', async () => {
  const result = connectDatabase().runTransaction(transaction => {
    transaction.enqueueWrite(FAILING_STATEMENT);
    return transaction.queryRow(sql`SELECT 1`);
  });

  await expect(result).rejects.toThrow('division by zero');
});

test('reports a failed read instead of the enqueued write behind it', async () => {
  const result = connectDatabase().runTransaction(async transaction => {
    const rowPromise = transaction.queryRow(FAILING_STATEMENT);
    transaction.enqueueWrite(sql`SELECT 1`);
    await Promise.allSettled([rowPromise, transaction.queryRow(sql`SELECT 2`)]);
    return rowPromise;
  });

  await expect(result).rejects.toThrow('division by zero');
});

test('runs a statement again after its values could not be serialised', async () => {
  const db = connectDatabase();
  const selectValue = value =>
    db.runTransaction(transaction =>
      transaction.queryRow(sql`SELECT ${{ value }}::json -> 'value' AS value`),
    );
  await selectValue(1n).catch(() => {});

  expect(await selectValue(4)).toEqual({ value: 4 });
});

test('commits nothing when an enqueued write cannot be serialised', async () => {
  const db = connectDatabase();
  const phone = generatePhone();

  await db
    .runTransaction(async transaction => {
      await insertUser(transaction, phone);
      transaction.enqueueWrite(sql`SELECT ${{ value: 1n }}::json`);
    })
    .catch(() => {});

  expect(
    await db.queryRows(sql`SELECT FROM users WHERE phone = ${phone}`),
  ).toEqual([]);
});

test('refuses a statement after its transaction has ended', async () => {
  const endedTransaction = await connectDatabase().runTransaction(
    transaction => transaction,
  );

  await expect(endedTransaction.queryRows(sql`SELECT 1`)).rejects.toThrow(
    'transaction has ended',
  );
});

test('runs a statement that was first prepared behind a failed one', async () => {
  const db = connectDatabase();
  const statement = sql`SELECT 2 AS value`;
  await db
    .runTransaction(transaction =>
      Promise.all(
        [FAILING_STATEMENT, statement, statement].map(query =>
          transaction.queryRow(query),
        ),
      ),
    )
    .catch(() => {});

  expect(await db.queryRow(statement)).toEqual({ value: 2 });
});

test('recovers after its connection is terminated inside a transaction', async () => {
  const db = connectDatabase();
  await db
    .runTransaction(transaction =>
      transaction.queryRow(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
    )
    .catch(() => {});

  expect(await db.queryRow(sql`SELECT 3 AS value`)).toEqual({ value: 3 });
});

test('logs a constraint violation without the row values', async () => {
  const db = connectDatabase();
  const phone = generatePhone();
  await insertUser(db, phone);
  const logLines = [];
  const logger = createLogger('error', { write: line => logLines.push(line) });

  await insertUser(db, phone).catch(error => logger.error({ err: error }));

  expect(logLines).toEqual([expect.stringContaining('duplicate key')]);
  expect(logLines[0]).not.toContain(phone);
});

test.each([
  'stock_movements',
  'account_entries',
  'counterparty_entries',
  'payment_allocations',
  'chain_revisions',
])('keeps %s append-only', async tableName => {
  const deletion = connectDatabase().queryRows({
    text: `DELETE FROM ${tableName} WHERE false`,
  });

  await expect(deletion).rejects.toThrow('append-only');
});
