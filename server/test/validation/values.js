// The values that replace a field of a valid request. A function derives one from the valid value.
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { routes } from '../../src/routes.js';

/** JSON.stringify cannot nest this deeply, so `serializeJson` substitutes the text. */
const DEEP_ARRAY = 'DEEP_ARRAY';
const NESTING_DEPTH = 20_000;

/** No field accepts these. */
const INVALID_VALUES = [
  1e30,
  JSON.rawJSON('1e999'),
  JSON.rawJSON('9007199254740993'),
  DEEP_ARRAY,
];
const INVALID_VALUES_BY_TYPE = {
  string: [
    'a\u0000b',
    '\ud800',
    '9'.repeat(100_000),
    -1,
    0.5,
    true,
    ['1'],
    { toString: 1 },
  ],
  integer: [0.5, -1e30, '1', true, [1], { valueOf: 1 }],
  boolean: ['true', 0, [], {}],
  array: ['1', { length: 1 }, [null]],
  object: ['1', 1, [{}]],
};

const EXTREME_INSTANTS = [
  '2000-01-01T00:00:00.000Z',
  '2099-12-31T23:59:59.999Z',
  '2027-01-08T20:00:00.000000001+23:59',
  '2026-12-31T23:59:60Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
];
const EXTREME_DATES = [
  '2000-01-01',
  '2099-12-31',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  'infinity',
];
const EXTREME_DECIMALS = [
  '0',
  '0.001',
  '9999999.999',
  '999999999999.999',
  '-999999999999.999',
  '1e3',
];
const EXTREME_INTEGERS = [
  0,
  -1,
  2 ** 15,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MIN_SAFE_INTEGER,
];
const CURSOR_VALUES = [
  1,
  randomUUID(),
  '0'.repeat(64),
  ...EXTREME_DATES,
  ...EXTREME_INSTANTS,
  ...EXTREME_INTEGERS,
  ...EXTREME_DECIMALS,
  ...INVALID_VALUES_BY_TYPE.string,
  null,
];

export function serializeJson(value) {
  return JSON.stringify(value)?.replaceAll(
    `"${DEEP_ARRAY}"`,
    () => '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  );
}

/** Lists the values that a JSON field with `schema` must refuse. */
export function listInvalidValues({ type, minimum, maximum, maxLength }) {
  return [
    ...INVALID_VALUES,
    ...(INVALID_VALUES_BY_TYPE[type] ?? []),
    ...[minimum - 1, maximum + 1].filter(Number.isFinite),
    ...(maxLength ? ['a'.repeat(maxLength + 1)] : []),
  ];
}

function listExtremeTexts({ maxLength = 1_000 }) {
  // U+FDFA expands to 18 characters in NFKC, U+0130 to 2 in lower case, and U+5E84 to 6 in pinyin.
  const longestTexts = ['\ufdfa', '\u0130', '\u5e84', '9'].map(character =>
    character.repeat(maxLength),
  );
  return [
    '',
    ' ',
    '%_\\',
    `'"<&{$1}`,
    '__proto__',
    'constructor',
    '\u200b',
    '🥬',
    '0000-00',
    ...longestTexts,
  ];
}

function listExtremeStrings(schema, { ids, imageUrls }) {
  const valuesByFormat = {
    uuid: [
      randomUUID(),
      '00000000-0000-0000-0000-000000000000',
      id => String(id).toUpperCase(),
      ...ids,
    ],
    date: EXTREME_DATES,
    'date-time': EXTREME_INSTANTS,
    binary: [
      new Blob([]),
      new Blob(['\u0000'.repeat(1_000)]),
      new Blob(['PK\u0003\u0004']),
      new Blob(['"a,b\n\u0000']),
      file => file.slice(0, file.size / 2),
    ],
  };
  if (schema.pattern && !schema.format) {
    return schema.pattern.includes('uploads')
      ? imageUrls
      : [...EXTREME_DECIMALS, '0000-01', '9999-12'];
  }
  return (
    schema.enum ?? valuesByFormat[schema.format] ?? listExtremeTexts(schema)
  );
}

/**
 * Lists the values at or near the limits of `schema`, most of which reach the handler. `references`
 * holds the `ids` and `imageUrls` of records that the field is not meant to name.
 */
export function listExtremeValues(schema, references) {
  const valuesByType = {
    string: listExtremeStrings(schema, references),
    integer: [...EXTREME_INTEGERS, schema.minimum, schema.maximum],
    boolean: [true, false],
    array: [
      [],
      items => [items, items].flat(),
      items =>
        Array(schema.maxItems ?? 1_000)
          .fill(items)
          .flat(),
    ],
    object: [
      {},
      fields => ({
        ...fields,
        ['__proto__']: { id: 1 },
        businessId: references.ids[0],
      }),
    ],
  };
  return [...new Set([null, undefined, ...(valuesByType[schema.type] ?? [])])];
}

function encodeCursor(sortKey) {
  return Buffer.from(serializeJson(sortKey)).toString('base64url');
}

/** The OpenAPI file keeps a cursor opaque, so this asks the route's schema for a sort key that it accepts. */
function findValidSortKey({ specification }) {
  const { query } = routes.find(
    route => route.operationId === specification.operationId,
  );
  const listIssues = sortKey =>
    (
      query.safeParse({ cursor: encodeCursor(sortKey) }).error?.issues ?? []
    ).filter(({ path }) => path[0] === 'cursor');
  function findValidValue(length, index) {
    const findIssue = value =>
      listIssues(Array(length).fill(value)).find(
        ({ path }) => path[1] === index,
      );
    // An enum's issue lists its `values`.
    return (
      CURSOR_VALUES.find(value => !findIssue(value)) ??
      findIssue(null)?.values?.[0]
    );
  }
  return range(1, 10)
    .values()
    .map(length => range(length).map(index => findValidValue(length, index)))
    .find(sortKey => listIssues(sortKey).length === 0);
}

export function listCursors(operation) {
  const sortKey = findValidSortKey(operation) ?? [];
  return [
    null,
    {},
    DEEP_ARRAY,
    [...sortKey, 1],
    ...sortKey.flatMap((_value, index) =>
      CURSOR_VALUES.map(value => sortKey.with(index, value)),
    ),
  ].map(encodeCursor);
}
