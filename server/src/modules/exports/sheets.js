// A field's name selects its header, cell type, width and translated values.
import { readFileSync } from 'node:fs';
import { isNil, memoize } from 'es-toolkit';

/** Stands for the walk-in or the unnamed owner. It cannot collide, because no stored name is empty. */
export const BUILT_IN_NAME = '';

/** The first pattern that matches applies. `enumName` defaults to the field's name. */
const FIELD_FORMATS = [
  [/Cents$/, { type: 'cents' }],
  [/qty$/i, { type: 'qty' }],
  [/Count$/, { type: 'integer' }],
  [/Rate$/, { type: 'ratio' }],
  [/Date$/, { type: 'date' }],
  [/At$/, { type: 'instant' }],
  [/Id$|^note$/, { width: 38 }],
  [/^is[A-Z]/, { enumName: 'boolean', width: 8 }],
  [/^(unit|direction|method)$/, { width: 10 }],
  [/accountName$/i, { enumName: 'accountName', width: 18 }],
  [/^(customer|supplier)Name$/, { enumName: 'counterpartyName', width: 28 }],
  [/^(counterparty|product|consignor|line)Name$/, { width: 28 }],
  [/Kind$/, { width: 20 }],
];

export const getLabels = memoize(language =>
  JSON.parse(readFileSync(new URL(`labels/${language}.json`, import.meta.url))),
);

/** A value without a translation, such as a business's own category, stays as it is. */
export function translateValue(labels, enumName, value) {
  const translations = labels.values[enumName];
  return translations && Object.hasOwn(translations, value)
    ? translations[value]
    : value;
}

function createColumn(labels, key) {
  const header = labels.columns[key];
  if (!header) {
    throw new Error(`labels.columns has no entry for field (${key})`);
  }
  const format = FIELD_FORMATS.find(([pattern]) => pattern.test(key))?.[1];
  return { key, header, type: 'text', enumName: key, ...format };
}

/** Describes a sheet for `createWorkbookStream`, with a column for each of `fieldNames`. */
export function createSheet(labels, sheetName, fieldNames, rows) {
  return {
    name: labels.sheets[sheetName],
    columns: fieldNames.map(fieldName => {
      const column = createColumn(labels, fieldName);
      return {
        ...column,
        getValue: row =>
          translateValue(labels, column.enumName, row[fieldName]),
      };
    }),
    rows,
  };
}

export function createSummaryRow(header, type, value) {
  return { fieldName: header, fieldValue: { type, value } };
}

/** Returns one summary row for each of `fields` that has a value. */
export function listSummaryRows(labels, fields) {
  return Object.entries(fields)
    .filter(([, value]) => !isNil(value))
    .map(([fieldName, value]) => {
      const { header, type, enumName } = createColumn(labels, fieldName);
      return createSummaryRow(
        header,
        type,
        translateValue(labels, enumName, value),
      );
    });
}

/** Describes a workbook's first sheet: `rows`, then how to read its amounts and times. */
export function createSummarySheet({ labels, timeZone, generatedAt }, rows) {
  return {
    name: labels.sheets.summary,
    columns: ['fieldName', 'fieldValue'].map(fieldName => ({
      ...createColumn(labels, fieldName),
      width: 32,
    })),
    rows: [
      ...rows,
      ...listSummaryRows(labels, { currency: 'CNY', generatedAt, timeZone }),
    ],
  };
}
