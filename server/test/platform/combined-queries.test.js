import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { connectDatabase } from './connect-database.js';

const SELECT_VALUES = sql`SELECT item_value FROM items ORDER BY item_value`;
const SELECT_STATEMENT_TEXT = sql`SELECT current_query() AS statement_text`;

function runWithItemsTable(callback) {
  return connectDatabase().runTransaction(db => {
    db.enqueueWrite(
      sql`CREATE TEMPORARY TABLE items (item_value bigint) ON COMMIT DROP`,
    );
    return callback(db);
  });
}

function insertItem(db, value) {
  db.enqueueTableWrite('items', sql`INSERT INTO items VALUES (${value})`);
}

test('sends the reads of one tick as one statement', async () => {
  const [[{ statementText }]] = await runWithItemsTable(db =>
    Promise.all([
      db.queryTableRows('statements', SELECT_STATEMENT_TEXT),
      db.queryTableRows('items', SELECT_VALUES),
    ]),
  );

  expect(statementText).toContain('FROM items');
});

test('returns each combined read its own rows, in order', async () => {
  const results = await runWithItemsTable(db =>
    Promise.all([
      db.queryTableRows('items', SELECT_VALUES),
      db.queryTableRows(
        'series',
        sql`SELECT * FROM generate_series(1, ${2}::integer) AS row_number ORDER BY 1 DESC`,
      ),
    ]),
  );

  expect(results).toEqual([[], [{ rowNumber: 2 }, { rowNumber: 1 }]]);
});

test('applies two writes to one table in order', async () => {
  const rows = await runWithItemsTable(db => {
    insertItem(db, 1);
    db.enqueueTableWrite('items', sql`UPDATE items SET item_value = 10`);
    return db.queryRows(SELECT_VALUES);
  });

  expect(rows).toEqual([{ itemValue: 10 }]);
});

test('shows a combined read only the writes that were issued before it', async () => {
  const rows = await runWithItemsTable(db => {
    insertItem(db, 1);
    const rowsPromise = db.queryTableRows('item_values', SELECT_VALUES);
    insertItem(db, 2);
    return rowsPromise;
  });

  expect(rows).toEqual([{ itemValue: 1 }]);
});

test('sends a combined write before a later separate write', async () => {
  const rows = await runWithItemsTable(db => {
    insertItem(db, 1);
    db.enqueueWrite(sql`DELETE FROM items`);
    return db.queryRows(SELECT_VALUES);
  });

  expect(rows).toEqual([]);
});

test('rejects a transaction whose last combined write fails', async () => {
  const result = runWithItemsTable(db => insertItem(db, 'text'));

  await expect(result).rejects.toThrow('invalid input syntax');
});
