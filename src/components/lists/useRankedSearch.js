import Fuse from 'fuse.js';
import { useMemo } from 'react';

// A phone number that is only similar belongs to someone else, so `phone` is not a fuzzy key.
const FUSE_OPTIONS = {
  keys: ['record.name', 'record.searchKey'],
  threshold: 0.3,
  ignoreLocation: true,
};

/** From the best kind of match to the worst. */
const MATCHERS = [
  ({ keys }, pattern) => keys.includes(pattern),
  ({ keys }, pattern) => keys.some(key => key.startsWith(pattern)),
  ({ words }, pattern) => words.some(word => word.startsWith(pattern)),
  ({ keys }, pattern) => keys.some(key => key.includes(pattern)),
  ({ record }, pattern) => record.phone?.includes(pattern),
];

/** A pinyin keyboard separates the syllables being composed with spaces or apostrophes. */
function normalizeText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’]/g, '');
}

export function createSearchIndex(records) {
  return records.map(record => ({
    record,
    keys: [normalizeText(record.name), ...(record.searchKey?.split(' ') ?? [])],
    words: record.name.toLowerCase().split(' '),
  }));
}

/**
 * Lists the records whose name, pinyin, initials or phone contain `searchText`, best first. Ties
 * keep their order. Without such a record, it lists the fuzzy matches.
 */
export function searchIndex(index, searchText) {
  const pattern = normalizeText(searchText);
  // One letter is the initials of every one-word name, which is no exact match.
  const matchers = /^[a-z]$/.test(pattern) ? MATCHERS.slice(1) : MATCHERS;
  const tiers = matchers.map(() => []);
  for (const entry of index) {
    const tierIndex = matchers.findIndex(isMatch => isMatch(entry, pattern));
    tiers[tierIndex]?.push(entry.record);
  }
  const matches = tiers.flat();
  return matches.length > 0
    ? matches
    : new Fuse(index, FUSE_OPTIONS)
        .search(pattern)
        .map(({ item }) => item.record);
}

/** Returns the `records` that match `searchText`, or all of them when it is blank or null. */
export function useRankedSearch(records, searchText) {
  const isSearching = Boolean(searchText?.trim());
  const index = useMemo(
    () => isSearching && createSearchIndex(records),
    [records, isSearching],
  );
  return useMemo(
    () => (index ? searchIndex(index, searchText) : records),
    [index, searchText, records],
  );
}
