import { readFileSync } from 'node:fs';

export const openApi = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url)),
);

function mergeSchemas(schemas) {
  return Object.assign({}, ...schemas, {
    properties: Object.assign({}, ...schemas.map(schema => schema.properties)),
    required: schemas.flatMap(schema => schema.required ?? []),
  });
}

/** Lists the alternatives of `schema`, each without references and with its first `type` only. */
export function listVariants(schema) {
  if (schema.$ref) {
    return listVariants(
      openApi.components.schemas[schema.$ref.split('/').at(-1)],
    );
  }
  if (schema.allOf) {
    const parts = schema.allOf.map(part => listVariants(part)[0]);
    return [mergeSchemas(parts.filter(part => part.type))];
  }
  return (
    (schema.oneOf ?? schema.anyOf)?.flatMap(listVariants) ?? [
      { ...schema, type: [schema.type].flat()[0] },
    ]
  );
}
