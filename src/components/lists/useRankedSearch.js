import { memoize, range, sumBy } from 'es-toolkit';
import Fuse from 'fuse.js';
import { useMemo } from 'react';

// A phone number that is only similar belongs to someone else, so `phone` is not a fuzzy key.
const FUSE_OPTIONS = {
  keys: ['record.name', 'record.searchKey'],
  threshold: 0.3,
  ignoreLocation: true,
};

const MAX_FUZZY_CANDIDATE_COUNT = 60;

/** From the best kind of match to the worst. A space precedes each key and word, and follows each key. */
const MATCHERS = [
  ({ keys }, pattern) => keys.includes(` ${pattern} `),
  ({ keys }, pattern) => keys.includes(` ${pattern}`),
  ({ words }, pattern) => words.includes(` ${pattern}`),
  ({ keys }, pattern) => keys.includes(pattern),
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
  return records.map(record => {
    const keysText = `${normalizeText(record.name)} ${record.searchKey ?? ''}`;
    return {
      record,
      keys: ` ${keysText} `,
      words: ` ${record.name.toLowerCase()}`,
    };
  });
}

const getSearchIndex = memoize(createSearchIndex, { cache: new WeakMap() });

/** Fuzzy matching is slow, so it gets the entries that share the most letter pairs with `pattern`. */
function selectFuzzyCandidates(index, pattern) {
  if (index.length <= MAX_FUZZY_CANDIDATE_COUNT) {
    return index;
  }
  const pairs = range(pattern.length - 1).map(start =>
    pattern.slice(start, start + 2),
  );
  const entriesByMissCount = range(pairs.length + 1).map(() => []);
  for (const entry of index) {
    const missCount = sumBy(pairs, pair => (entry.keys.includes(pair) ? 0 : 1));
    entriesByMissCount[missCount].push(entry);
  }
  return entriesByMissCount.flat().slice(0, MAX_FUZZY_CANDIDATE_COUNT);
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
    : new Fuse(selectFuzzyCandidates(index, pattern), FUSE_OPTIONS)
        .search(pattern)
        .map(({ item }) => item.record);
}

/** Returns the `records` that match `searchText`, or all of them when it is blank or null. */
export function useRankedSearch(records, searchText) {
  return useMemo(
    () =>
      searchText?.trim()
        ? searchIndex(getSearchIndex(records), searchText)
        : records,
    [records, searchText],
  );
}
