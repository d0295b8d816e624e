// An operation's input is `{ path, query, body }`, and a field is any value inside it.
import { uniqBy } from 'es-toolkit';
import { listVariants } from '../support/openapi.js';

export function getMediaType({ specification }) {
  return Object.keys(specification.requestBody?.content ?? {})[0];
}

export function getBodySchema(operation) {
  return operation.specification.requestBody?.content[getMediaType(operation)]
    .schema;
}

/** Describes the parameters at `location`, which is `path` or `query`, as one object. */
export function getParameterSchema({ specification }, location) {
  const parameters = (specification.parameters ?? []).filter(
    parameter => parameter.in === location,
  );
  return {
    type: 'object',
    properties: Object.fromEntries(
      parameters.map(({ name, schema }) => [name, schema]),
    ),
    required: parameters
      .filter(({ required }) => required)
      .map(({ name }) => name),
  };
}

function listSchemaFields(valueSchema, keys) {
  return listVariants(valueSchema).flatMap(schema => [
    { name: keys.join('.'), keys, schema },
    ...Object.entries(
      schema.items ? [schema.items] : (schema.properties ?? {}),
    ).flatMap(([key, childSchema]) =>
      listSchemaFields(childSchema, [...keys, key]),
    ),
  ]);
}

/** Lists `{ name, keys, schema }` for each parameter, for the body and for each value in it. */
export function listFields(operation) {
  const bodySchema = getBodySchema(operation);
  const parameterFields = ['path', 'query'].flatMap(location =>
    listSchemaFields(getParameterSchema(operation, location), [location]).slice(
      1,
    ),
  );
  const bodyFields = bodySchema ? listSchemaFields(bodySchema, ['body']) : [];
  return uniqBy([...parameterFields, ...bodyFields], field => field.name);
}
