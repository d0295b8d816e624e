// Joins a transaction's consecutive reads, or its consecutive writes, into one statement of WITH
// clauses. For small statements, the driver's cost of each exceeds that of its rows.
import sql, { join, raw } from 'sql-template-tag';

function buildWithClauses(parts) {
  return join(
    parts.map(({ name, statement }) => sql`${raw(name)} AS (${statement})`),
  );
}

function buildRead(parts) {
  const columns = parts.map(
    ({ name }) => `ARRAY(SELECT row_to_json(${name}) FROM ${name})`,
  );
  return sql`
    WITH ${buildWithClauses(parts)} SELECT json_build_array(${raw(columns.join())}) AS results`;
}

/** `flushParts` must run before any other statement is sent, so that statements keep their order. */
export function createStatementCombiner({ queryRow, enqueueWrite }) {
  let parts = [];
  let pendingRead = null;

  function flushParts() {
    if (pendingRead) {
      pendingRead.resolve(queryRow(buildRead(parts)));
    } else if (parts.length > 0) {
      enqueueWrite(sql`WITH ${buildWithClauses(parts)} SELECT`);
    }
    parts = [];
    pendingRead = null;
  }

  /** The parts of a statement do not see each other's effects, so a table appears in it once. */
  function addPart(tableName, statement, { isRead }) {
    const name = `${tableName}_part`;
    if (
      isRead !== Boolean(pendingRead) ||
      parts.some(part => part.name === name)
    ) {
      flushParts();
    }
    return parts.push({ name, statement }) - 1;
  }

  async function addRead(tableName, statement) {
    const partIndex = addPart(tableName, statement, { isRead: true });
    if (!pendingRead) {
      pendingRead = {};
      pendingRead.promise = new Promise(resolve => {
        pendingRead.resolve = resolve;
      });
      queueMicrotask(flushParts);
    }
    const { results } = await pendingRead.promise;
    return results[partIndex];
  }

  function addWrite(tableName, statement) {
    addPart(tableName, statement, { isRead: false });
  }

  return { addRead, addWrite, flushParts };
}
