// Builds a valid request for any operation of the OpenAPI file.
import { randomUUID } from 'node:crypto';
import { maxBy, union } from 'es-toolkit';
import { getToday } from '../support/finance.js';
import { listVariants, openApi } from '../support/openapi.js';
import { generatePhone } from '../support/requests.js';
import {
  createCounterparty,
  createCrateType,
  createSale,
  createStockedProduct,
} from '../support/trades.js';
import { createUpload } from '../support/uploads.js';

export const operations = Object.entries(openApi.paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      specification: operation,
      bodySchema: operation.requestBody?.content['application/json']?.schema,
      queryParameters: (operation.parameters ?? []).filter(
        parameter => parameter.in === 'query' && parameter.required,
      ),
    })),
);

/** Values that a schema alone cannot supply, by field name. */
const FIELD_FACTORIES = [
  [/^productId$/, async member => (await createStockedProduct(member)).id],
  [
    /^(counterparty|consignor)Id$/,
    async member => (await createCounterparty(member)).id,
  ],
  [
    /^crateTypeId$/,
    async member => (await createCrateType(member.owner ?? member)).id,
  ],
  [/^orderId$/, async member => (await createSale(member)).id],
  [/^commission$/, () => ({ kind: 'percentage', basisPoints: 500 })],
  [/^figuresHash$/, () => '0'.repeat(64)],
  [/^slot$/, () => '22:00-24:00'],
  [/Url$/, async member => (await createUpload(member)).url],
  [/phone$/i, generatePhone],
  [/date$/i, getToday],
];

/**
 * Builds the smallest value that satisfies `valueSchema` and has the optional `includedFields`. Records
 * that it refers to belong to `member`. `fieldFactories` take precedence over FIELD_FACTORIES.
 */
export async function buildValue(
  member,
  valueSchema,
  fieldName = '',
  options = {},
) {
  const { includedFields = [], fieldFactories = [] } = options;
  const [, createValue] =
    [...fieldFactories, ...FIELD_FACTORIES].find(([pattern]) =>
      pattern.test(fieldName),
    ) ?? [];
  const listIncludedFields = ({ properties = {} }) =>
    includedFields.filter(name => name in properties);
  const schema = maxBy(
    listVariants(valueSchema),
    variant => listIncludedFields(variant).length,
  );
  if (createValue && listIncludedFields(schema).length === 0) {
    return createValue(member);
  }
  switch (schema.type) {
    case 'object': {
      const fields = {};
      for (const name of union(
        schema.required ?? [],
        listIncludedFields(schema),
      )) {
        fields[name] = await buildValue(
          member,
          schema.properties[name],
          name,
          options,
        );
      }
      return fields;
    }
    case 'array':
      return [await buildValue(member, schema.items, '', options)];
    case 'integer':
      return 1;
    case 'boolean':
      return true;
    default:
      return schema.format === 'uuid'
        ? randomUUID()
        : (schema.enum?.[0] ?? '1');
  }
}

/** Resolves to `{ status, body }`. `body` is empty for a response that is not JSON. */
export async function sendRequest({ app, headers }, { method, url, body }) {
  const response = await app.fetchResponse(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const isJson = response.headers.get('Content-Type').includes('json');
  return { status: response.status, body: isJson ? await response.json() : {} };
}

/** Builds a request that needs no records, for the checks that precede validation. */
export function buildBareRequest({ method, path }) {
  return { method, url: path.replaceAll(/{\w+}/g, randomUUID()) };
}

export async function buildValidRequest(member, operation, pathParams) {
  const { method, path, bodySchema, queryParameters } = operation;
  const query = new URLSearchParams();
  for (const { name, schema } of queryParameters) {
    query.set(name, await buildValue(member, schema, name));
  }
  return {
    method,
    url: `${path.replaceAll(/{(\w+)}/g, (_, name) => pathParams[name])}?${query}`,
    body: bodySchema && (await buildValue(member, bodySchema)),
  };
}
