// A mutation is `{ field, value, isInvalid }`. A case is the list of mutations that one request gets.
import { range } from 'es-toolkit';
import { get, has, set } from 'es-toolkit/compat';
import seedrandom from 'seedrandom';
import { getMediaType } from './fields.js';
import { listCursors, listExtremeValues, listInvalidValues } from './values.js';

const SEED = process.env.BAD_INPUT_SEED ?? '1';
/** How many extreme values each field gets. */
export const CASE_COUNT = Number(process.env.BAD_INPUT_CASE_COUNT ?? 1);
// An invalid value costs less, because it does not reach the handler.
const INVALID_CASE_COUNT = 3 * CASE_COUNT;

function createSampler(name) {
  const generateRandom = seedrandom(`${SEED} ${name}`);
  return function sampleItems(items, count) {
    const remainingItems = [...items];
    return range(Math.min(count, items.length)).flatMap(() =>
      remainingItems.splice(
        Math.floor(generateRandom() * remainingItems.length),
        1,
      ),
    );
  };
}

/** Only a JSON body keeps a value's type, and a provider's free text is cleaned instead of refused. */
function isStrictField(operation, { keys, schema }) {
  const isFreeText =
    schema.type === 'string' && operation.path.startsWith('/hooks/');
  return (
    keys[0] === 'body' &&
    getMediaType(operation) === 'application/json' &&
    Boolean(schema.type) &&
    !isFreeText
  );
}

function listExtremeMutations(operation, field, references) {
  const values =
    field.name === 'query.cursor'
      ? listCursors(operation)
      : listExtremeValues(field.schema, references);
  return values.map(value => ({ field, value }));
}

export function listFieldCases(operation, field, references) {
  const sampleItems = createSampler(`${operation.name} ${field.name}`);
  const isInvalid = isStrictField(operation, field);
  return [
    ...sampleItems(listInvalidValues(field.schema), INVALID_CASE_COUNT).map(
      value => ({ field, value, isInvalid }),
    ),
    ...sampleItems(
      listExtremeMutations(operation, field, references),
      CASE_COUNT,
    ),
  ].map(mutation => [mutation]);
}

/** Combines extreme values of several fields, such as the largest quantity and the largest price. */
export function listCombinedCases(operation, fields, references) {
  const sampleItems = createSampler(operation.name);
  const mutationLists = fields
    .filter(
      ({ keys, schema }) =>
        keys.length > 1 && keys[0] !== 'path' && schema.format !== 'uuid',
    )
    .map(field => listExtremeMutations(operation, field, references));
  const caseCount = Math.ceil(
    (CASE_COUNT * Math.max(0, mutationLists.length - 1)) / 10,
  );
  return range(caseCount).map(() =>
    sampleItems(mutationLists, 2).flatMap(mutations =>
      sampleItems(mutations, 1),
    ),
  );
}

export function applyMutations(input, mutations) {
  const mutatedInput = structuredClone(input);
  for (const { field, value } of mutations) {
    // An earlier mutation may have replaced the field's parent.
    if (has(mutatedInput, field.keys)) {
      set(
        mutatedInput,
        field.keys,
        typeof value === 'function' ? value(get(input, field.keys)) : value,
      );
    }
  }
  return mutatedInput;
}
