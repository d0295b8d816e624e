import { useMemo } from 'react';
import { useFuzzySearch } from './useFuzzySearch';

/** From the best kind of match to the worst. */
const MATCHERS = [
  ({ keys }, pattern) => keys.includes(pattern),
  ({ keys }, pattern) => keys.some(key => key.startsWith(pattern)),
  ({ words }, pattern) => words.some(word => word.startsWith(pattern)),
  ({ keys }, pattern) => keys.some(key => key.includes(pattern)),
];

/** A pinyin keyboard separates the syllables being composed with spaces or apostrophes. */
function normalizeText(text) {
  return text.toLowerCase().replace(/[\s'’]/g, '');
}

export function createSearchIndex(records) {
  return records.map(record => ({
    record,
    keys: [normalizeText(record.name), ...record.searchKey.split(' ')],
    words: record.name.toLowerCase().split(' '),
  }));
}

/** Lists the records whose name, pinyin or initials contain `searchText`. Ties keep their order. */
export function searchIndex(index, searchText) {
  const pattern = normalizeText(searchText.normalize('NFKC'));
  // One letter is the initials of every one-word name, which is no exact match.
  const matchers = /^[a-z]$/.test(pattern) ? MATCHERS.slice(1) : MATCHERS;
  const tiers = matchers.map(() => []);
  for (const entry of index) {
    if (MATCHERS.at(-1)(entry, pattern)) {
      tiers[matchers.findIndex(isMatch => isMatch(entry, pattern))].push(
        entry.record,
      );
    }
  }
  return tiers.flat();
}

/** Returns the literal matches of `searchText`, best first, or the fuzzy ones when there are none. */
export function useRankedSearch(records, searchText) {
  const isSearching = searchText.trim() !== '';
  const index = useMemo(
    () => isSearching && createSearchIndex(records),
    [records, isSearching],
  );
  const matches = useMemo(
    () => (index ? searchIndex(index, searchText) : records),
    [index, searchText, records],
  );
  const fuzzyMatches = useFuzzySearch(
    records,
    matches.length > 0 ? '' : searchText,
  );
  return matches.length > 0 ? matches : fuzzyMatches;
}
