import { expect } from 'vitest';
import { pool } from './app.js';
import { VIOLATION_QUERIES } from './invariant-queries.js';

/**
 * Asserts that every stored total of `business` equals the sum of its entries, that its order
 * numbers have no gaps and that its chain is unbroken. `databasePool` selects another database.
 */
export async function assertLedgerInvariants(business, databasePool = pool) {
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await databasePool.query(query, [business.id]);
    expect(rows, invariant).toEqual([]);
  }
}
