import { memoize } from 'es-toolkit';
import { createSignedHeaders } from '../../src/providers/signature.js';
import { routes } from '../../src/routes.js';
import { pool } from '../support/app.js';
import { getMediaType } from './fields.js';
import { serializeJson } from './values.js';

function formatText(value) {
  return typeof value === 'string' ? value : String(JSON.stringify(value));
}

/** A lone surrogate becomes its invalid UTF-8 sequence. */
function encodeParameter(value) {
  return formatText(value)
    .split('\ud800')
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function listEntries(fields) {
  return Object.entries(fields ?? {}).filter(
    ([, value]) => value !== undefined,
  );
}

function formatUrl(operation, { path, query }) {
  const parameters = listEntries(query).map(
    ([name, value]) => `${name}=${encodeParameter(value)}`,
  );
  return `${operation.path.replaceAll(/{(\w+)}/g, (_, name) => encodeParameter(path[name]))}?${parameters.join('&')}`;
}

function encodeBody({ app }, operation, body) {
  if (
    getMediaType(operation) === 'multipart/form-data' &&
    typeof body === 'object'
  ) {
    const form = new FormData();
    listEntries(body).forEach(([name, value]) =>
      form.append(name, value instanceof Blob ? value : formatText(value)),
    );
    return { body: form };
  }
  return encodeText({ app }, operation, serializeJson(body));
}

/** Returns `{ body, headers }`, signed if the operation is a webhook. */
export function encodeText({ app }, { specification }, text) {
  const { signedBy } = routes.find(
    route => route.operationId === specification.operationId,
  );
  const headers = signedBy
    ? createSignedHeaders(
        app.context.config.gateways[signedBy[0]].secret,
        text ?? '',
      )
    : { 'Content-Type': 'application/json' };
  return { body: text, headers };
}

/** Resolves to `{ status, body }`. `body` is empty unless the response is a JSON refusal. */
export async function sendInput(
  operation,
  { caller, input },
  { body, headers } = encodeBody(caller, operation, input.body),
) {
  const response = await caller.app.fetchResponse(formatUrl(operation, input), {
    method: operation.method,
    headers: { ...caller.headers, ...headers },
    body,
  });
  const text = await response.text();
  const isJsonRefusal =
    !response.ok && response.headers.get('Content-Type').includes('json');
  return {
    status: response.status,
    body: isJsonRefusal ? JSON.parse(text) : {},
  };
}

/** Keeps a rate limit from refusing a request before its handler reads the input. */
export function resetRateLimits(business) {
  return pool.query('DELETE FROM rate_limits WHERE key LIKE ANY ($1)', [
    [`%${business.id}`, `%${business.user.id}`],
  ]);
}

// The subquery hides the ids from the planner, so that the plan is cached.
const getChecksumStatement = memoize(async () => {
  const { rows } = await pool.query(`
    SELECT format(
      'SELECT %L AS name, sum(hashtext(record::text)) AS checksum FROM %I record WHERE %I = ANY ((SELECT $1::uuid[])::uuid[])',
      table_name || '.' || column_name, table_name, column_name) AS statement
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
      AND (column_name LIKE '%business_id' OR (table_name, column_name) = ('businesses', 'id'))`);
  return rows.map(row => row.statement).join(' UNION ALL ');
});

/** Resolves to a checksum of the businesses' rows in each table that refers to a business. */
export async function calculateRowChecksums(businessIds) {
  const { rows } = await pool.query({
    name: 'row_checksums',
    text: await getChecksumStatement(),
    values: [businessIds],
  });
  return Object.fromEntries(rows.map(row => [row.name, row.checksum]));
}
