import Fuse from 'fuse.js';
import { useMemo } from 'react';

const FUSE_OPTIONS = {
  keys: ['name', 'searchKey', 'phone'],
  threshold: 0.3,
  ignoreLocation: true,
};

/** Returns the `records` whose name, pinyin or phone is close to `searchText`, best first. */
export function useFuzzySearch(records, searchText) {
  const pattern = searchText?.normalize('NFKC').trim();
  const isSearching = Boolean(pattern);
  const index = useMemo(
    () => (isSearching ? new Fuse(records, FUSE_OPTIONS) : null),
    [records, isSearching],
  );
  return useMemo(
    () => (index ? index.search(pattern).map(result => result.item) : records),
    [index, pattern, records],
  );
}
