import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference, flattenObject, union } from 'es-toolkit';
import i18next from 'i18next';
import './index';

const PLURAL_SUFFIX = /_(zero|one|other)$/;
const PLACEHOLDER = /\{\{.+?\}\}|<\w+>/g;
const LITERAL_KEY = /(?:\bt\(\s*|i18nKey=)['"]([\w.]+)['"]/g;
const KEY_PREFIX = /keyPrefix: '([\w.]+)'/g;
// The code is an error constructor's first argument, or its second after an HTTP status.
const ERROR_CODE =
  /(?:new (?:Api|Input|Rule)Error|super)\(\s*(?:\d+,\s*)?'(\w+)'/g;

/** Maps each key to its placeholders. Plural forms count as one key, and so does an array. */
function getPlaceholdersByKey(language) {
  const textsByKey = flattenObject(
    i18next.getResourceBundle(language, 'translation'),
  );
  const placeholdersByKey = {};
  for (const [fullKey, text] of Object.entries(textsByKey)) {
    const key = fullKey.replace(PLURAL_SUFFIX, '').replace(/\.\d+\..+/, '');
    placeholdersByKey[key] = union(
      placeholdersByKey[key] ?? [],
      String(text).match(PLACEHOLDER) ?? [],
    ).sort();
  }
  return placeholdersByKey;
}

function readProductionSources(directory) {
  const directoryPath = join(__dirname, '../..', directory);
  return readdirSync(directoryPath, { recursive: true })
    .filter(path => path.endsWith('.js') && !path.endsWith('.test.js'))
    .map(path => readFileSync(join(directoryPath, path), 'utf8'));
}

function listCaptures(source, pattern) {
  return Array.from(source.matchAll(pattern), match => match[1]);
}

/** A key without a feature name is relative to the file's `keyPrefix` option. */
function listLiteralKeys(source) {
  const [keyPrefix] = listCaptures(source, KEY_PREFIX);
  return listCaptures(source, LITERAL_KEY).map(key =>
    keyPrefix && !key.includes('.') ? `${keyPrefix}.${key}` : key,
  );
}

const englishPlaceholders = getPlaceholdersByKey('en');
const chinesePlaceholders = getPlaceholdersByKey('zh-CN');
const englishKeys = Object.keys(englishPlaceholders).sort();

test('both languages have the same keys', () => {
  expect(Object.keys(chinesePlaceholders).sort()).toEqual(englishKeys);
});

test('both languages have the same placeholders', () => {
  expect(chinesePlaceholders).toEqual(englishPlaceholders);
});

test('every literal key in the app is translated', () => {
  const usedKeys = readProductionSources('src').flatMap(listLiteralKeys);

  expect(usedKeys).toContain('auth.signIn');
  expect(difference(usedKeys, englishKeys)).toEqual([]);
});

test.each([
  ['server/src', 'rate_limited'],
  ['server/domain', 'unit_mismatch'],
  ['src', 'phone_invalid'],
])('every error code thrown in %s is translated', (directory, knownCode) => {
  const codes = readProductionSources(directory).flatMap(source =>
    listCaptures(source, ERROR_CODE),
  );

  expect(codes).toContain(knownCode);
  expect(codes.filter(code => !englishKeys.includes(`errors.${code}`))).toEqual(
    [],
  );
});
