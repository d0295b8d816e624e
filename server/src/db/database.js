import { camelCase, mapKeys, memoize } from 'es-toolkit';
import pg from 'pg';
import { createStatementCombiner } from './combined-queries.js';

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 15_000;
const LOCK_TIMEOUT_MS = 10_000;
// Releases the business lock of a process that froze or lost its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
// A new connection must prepare and plan every statement again.
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;
const IN_FAILED_TRANSACTION_SQL_STATE = '25P02';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);

const getFieldName = memoize(camelCase);
const getStatementName = memoize(
  () => `statement_${getStatementName.cache.size}`,
);

/** Connections are pipelined: queries issued together run in order and share one round trip. */
export function createPool({ DATABASE_URL, DATABASE_POOL_SIZE }, logger) {
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    max: DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Compiling a plan takes far longer than running any of these statements.
    options: '-c jit=off',
    pipeline: true,
    types,
  });
  // An `error` event without a listener ends the process. The pool listens only to idle clients.
  const logError = error =>
    logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

function createQuery({ text, values }, { prepare = true } = {}) {
  const name = prepare ? getStatementName(text) : undefined;
  return { name, text, values, rowMode: 'array' };
}

function createQueryMethods(sendQuery) {
  /**
   * Runs an `sql` statement and returns its rows with camelCase keys. Pass `prepare: false` for a
   * statement with optional filters, so that PostgreSQL plans it for the actual values.
   */
  async function queryRows(statement, options) {
    const result = await sendQuery(createQuery(statement, options));
    const fieldNames = result.fields.map(field => getFieldName(field.name));
    return result.rows.map(columns => {
      const row = {};
      fieldNames.forEach((fieldName, index) => {
        row[fieldName] = columns[index];
      });
      return row;
    });
  }

  async function queryRow(statement, options) {
    const [row] = await queryRows(statement, options);
    return row;
  }

  return { queryRows, queryRow };
}

/** Sends `query` in one socket write with the others that are issued before the next tick. */
function sendBatchedQuery(client, query) {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return client.query(query);
}

async function runOnConnection(pool, beginStatement, callback) {
  const client = await pool.connect();
  let isOpen = true;
  let enqueuedWriteError;
  let connectionError;
  // When pg cannot serialise a value, it closes the prepared statement but goes on using its name.
  function detectConnectionError(error) {
    if (!(error instanceof pg.DatabaseError)) {
      connectionError = error;
    }
  }
  function sendQuery(query) {
    // A branch of a rejected Promise.all may still be running; it must not write after ROLLBACK.
    if (!isOpen || enqueuedWriteError) {
      return Promise.reject(new Error('transaction has ended'));
    }
    const resultPromise = sendBatchedQuery(client, query);
    resultPromise.catch(detectConnectionError);
    return resultPromise;
  }
  function enqueueQuery(query) {
    sendQuery(query).catch(error => {
      // That state would hide the error of the earlier statement that caused it.
      if (error.code !== IN_FAILED_TRANSACTION_SQL_STATE) {
        enqueuedWriteError ??= error;
      }
    });
  }
  // COMMIT shares a socket write with the last writes. One that pg could not serialise has failed
  // by the next tick; one that PostgreSQL refuses turns COMMIT into ROLLBACK.
  async function sendCommit() {
    const { stream } = client.connection;
    stream.cork();
    await new Promise(resolve => process.nextTick(resolve));
    const resultPromise = enqueuedWriteError
      ? Promise.reject(enqueuedWriteError)
      : client.query('COMMIT');
    stream.uncork();
    return resultPromise;
  }
  const enqueueWrite = statement => enqueueQuery(createQuery(statement));
  const combiner = createStatementCombiner({
    queryRow: createQueryMethods(sendQuery).queryRow,
    enqueueWrite,
  });
  const transaction = {
    ...createQueryMethods(query => {
      combiner.flushParts();
      return sendQuery(query);
    }),
    /**
     * Runs a statement whose result is not needed, without waiting for it. Later statements see its
     * effect, and its failure fails the transaction.
     */
    enqueueWrite(statement) {
      combiner.flushParts();
      enqueueWrite(statement);
    },
    /**
     * `enqueueWrite` for a statement that reads and writes only `tableName`. It is combined with
     * the adjacent ones for other tables.
     */
    enqueueTableWrite: combiner.addWrite,
    /**
     * `queryRows` for a statement that is combined with the others of this tick. Its rows arrive as
     * JSON, so it must cast a `numeric` column, and a timestamp has an offset instead of `Z`.
     */
    async queryTableRows(tableName, statement) {
      const rows = await combiner.addRead(tableName, statement);
      return rows.map(row => mapKeys(row, (_value, key) => getFieldName(key)));
    },
    runTransaction: nestedCallback => nestedCallback(transaction),
    readSnapshot: nestedCallback => nestedCallback(transaction),
  };
  try {
    enqueueQuery(beginStatement);
    const result = await callback(transaction);
    combiner.flushParts();
    isOpen = false;
    const { command } = await sendCommit();
    if (command !== 'COMMIT') {
      throw new Error('transaction was rolled back after a failed statement');
    }
    return result;
  } catch (error) {
    isOpen = false;
    // A statement after a failed write reports only that the transaction is aborted.
    const firstError = enqueuedWriteError ?? error;
    await client.query('ROLLBACK').catch(cause => {
      connectionError = cause;
    });
    throw firstError;
  } finally {
    client.release(connectionError);
  }
}

/** Wraps `pool`. A transaction has the same methods, and a nested one joins it. */
export function createDatabase(pool) {
  const { queryRows, queryRow } = createQueryMethods(query =>
    pool.query(query),
  );
  return {
    queryRows,
    queryRow,
    queryTableRows: (_tableName, statement) => queryRows(statement),
    runTransaction: callback => runOnConnection(pool, 'BEGIN', callback),
    readSnapshot: callback =>
      runOnConnection(
        pool,
        'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
        callback,
      ),
  };
}
