import { memoize, range } from 'es-toolkit';
import Fuse from 'fuse.js';
import { useMemo } from 'react';

// A phone number that is only similar belongs to someone else, so `phone` is not a fuzzy key.
const FUSE_OPTIONS = {
  keys: ['keys'],
  threshold: 0.3,
  ignoreLocation: true,
};

const MAX_FUZZY_CANDIDATE_COUNT = 20;

/** A pinyin keyboard separates the syllables being composed with spaces or apostrophes. */
function normalizeText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’]/g, '');
}

/** A space precedes each key and word, and follows each key. */
const getIndexEntry = memoize(
  record => ({
    record,
    keys: ` ${normalizeText(record.name)} ${record.searchKey ?? ''} `,
    words: ` ${record.name.toLowerCase()}`,
    phone: record.phone,
  }),
  { cache: new WeakMap() },
);

export function createSearchIndex(records) {
  return records.map(getIndexEntry);
}

/** A field calls this on focus, so that the index is built before the first key. */
export const getSearchIndex = memoize(createSearchIndex, {
  cache: new WeakMap(),
});

/** Stops counting above `maxMissCount`. It starts at the last pair, because names share prefixes. */
function countMissingPairs(keys, pairs, maxMissCount) {
  let missCount = 0;
  for (
    let index = pairs.length - 1;
    index >= 0 && missCount <= maxMissCount;
    index--
  ) {
    missCount += keys.includes(pairs[index]) ? 0 : 1;
  }
  return missCount;
}

/** Fuzzy matching is slow, so it gets the entries that share the most letter pairs with `pattern`. */
function selectFuzzyCandidates(index, pattern) {
  if (index.length <= MAX_FUZZY_CANDIDATE_COUNT) {
    return index;
  }
  const pairs = range(pattern.length - 1).map(start =>
    pattern.slice(start, start + 2),
  );
  const entriesByMissCount = range(pairs.length + 1).map(() => []);
  let maxMissCount = pairs.length;
  for (const entry of index) {
    const missCount = countMissingPairs(entry.keys, pairs, maxMissCount);
    if (missCount <= maxMissCount) {
      const entries = entriesByMissCount[missCount];
      entries.push(entry);
      if (entries.length === MAX_FUZZY_CANDIDATE_COUNT) {
        maxMissCount = missCount - 1;
      }
    }
  }
  return entriesByMissCount.flat().slice(0, MAX_FUZZY_CANDIDATE_COUNT);
}

/** Lists the tests of an entry that contains `pattern`, from the best kind of match to the worst. */
function createMatchers(pattern) {
  const prefix = ` ${pattern}`;
  const wholeKey = `${prefix} `;
  // One letter is the initials of every one-word name, which is no exact match.
  const canBeExact = !/^[a-z]$/.test(pattern);
  return [
    ({ keys }) => canBeExact && keys.includes(wholeKey),
    ({ keys }) => keys.includes(prefix),
    ({ words }) => words.includes(prefix),
    ({ keys }) => keys.includes(pattern),
    ({ phone }) => phone.includes(pattern),
  ];
}

/**
 * Lists the records whose name, pinyin, initials or phone contain `searchText`, best first. Ties
 * keep their order. Without such a record, it lists the fuzzy matches.
 */
export function searchIndex(index, searchText) {
  const pattern = normalizeText(searchText);
  const entries = index.filter(
    ({ keys, phone }) => keys.includes(pattern) || phone?.includes(pattern),
  );
  if (entries.length === 0) {
    return new Fuse(selectFuzzyCandidates(index, pattern), FUSE_OPTIONS)
      .search(pattern)
      .map(({ item }) => item.record);
  }
  const matchers = createMatchers(pattern);
  const tiers = matchers.map(() => []);
  for (const entry of entries) {
    tiers[matchers.findIndex(isMatch => isMatch(entry))].push(entry.record);
  }
  return tiers.flat();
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
