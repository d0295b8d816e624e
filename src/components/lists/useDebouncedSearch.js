import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the `search` parameter of a request, which is undefined while `searchText` is blank or null. */
export function useDebouncedSearch(searchText) {
  const [search] = useDebounce(
    searchText?.trim() || undefined,
    SEARCH_DEBOUNCE_MS,
  );
  return search;
}
