// Bounds the refresh of a paged list to a window: its visible pages and one on either side. Later
// pages are dropped. Earlier ones hold the scroll position, and are `isStale` until it returns.
import { queryClient, trimPages } from './queryClient';

const UNBOUNDED_WINDOW = { startIndex: 0, endIndex: Infinity };
const TOP_WINDOW = { startIndex: 0, endIndex: 2 };

const windowsByQuery = new WeakMap();

function findQuery(queryHash) {
  return queryClient.getQueryCache().get(queryHash);
}

function hasStalePage(pages) {
  return pages.some(page => page.isStale);
}

function isListObserver(observer) {
  return !observer.options.meta.isBackground;
}

function countLists(query) {
  return query?.observers.filter(isListObserver).length ?? 0;
}

/** Lists that share a query may show different pages of it. */
function getWindow(query) {
  const listCount = countLists(query);
  if (listCount === 0) {
    return TOP_WINDOW;
  }
  return (listCount === 1 && windowsByQuery.get(query)) || UNBOUNDED_WINDOW;
}

/** A visible row may be in no page, as a queued record is. */
function calculateWindow(pages, { visibleIds, isAtTop }) {
  const hasVisibleItem = page =>
    page.items.some(({ id }) => visibleIds.includes(id));
  const firstIndex = pages.findIndex(hasVisibleItem);
  if (firstIndex === -1) {
    return isAtTop ? TOP_WINDOW : UNBOUNDED_WINDOW;
  }
  return {
    startIndex: Math.max(0, Math.min(firstIndex - 1, pages.length - 3)),
    endIndex: pages.findLastIndex(hasVisibleItem) + 2,
  };
}

/** Returns the loaded page of `pageParam` if it precedes the window and no observer needs it. */
export function findPageBeforeWindow(queryHash, pageParam) {
  const query = findQuery(queryHash);
  const index = query?.state.data?.pageParams.indexOf(pageParam);
  const minIndex = query?.observers.every(isListObserver) ? 0 : 1;
  return index >= minIndex && index < getWindow(query).startIndex
    ? { ...query.state.data.pages[index], isStale: true }
    : undefined;
}

export function isAfterWindow(queryHash, pageIndex) {
  return pageIndex >= getWindow(findQuery(queryHash)).endIndex;
}

/** Makes the window include the page after the last loaded one. */
export function extendWindow(queryHash) {
  const query = findQuery(queryHash);
  if (windowsByQuery.has(query)) {
    const { startIndex, endIndex } = windowsByQuery.get(query);
    windowsByQuery.set(query, {
      startIndex,
      endIndex: Math.max(endIndex, query.state.data.pages.length + 1),
    });
  }
}

/** Moves the window to `viewport`, and refetches it if it gains a stale page. */
export function moveWindow(queryHash, viewport) {
  const query = findQuery(queryHash);
  const pages = query?.state.data?.pages;
  if (!pages) {
    return;
  }
  const previousStartIndex = windowsByQuery.get(query)?.startIndex;
  const { startIndex, endIndex } = calculateWindow(pages, viewport);
  windowsByQuery.set(query, { startIndex, endIndex });
  // A fetch in progress may have skipped the page without having marked it yet.
  const mayBeStale =
    hasStalePage(pages.slice(startIndex, endIndex)) ||
    query.state.fetchStatus === 'fetching';
  if (startIndex < previousStartIndex && mayBeStale) {
    queryClient.refetchQueries({ queryKey: query.queryKey, exact: true });
  }
}

/** Keeps only the first pages of a query that no list shows any more. */
function closeWindow(query) {
  windowsByQuery.delete(query);
  if (countLists(query) === 0) {
    // Unlike `setQueryData`, this leaves a stale query stale.
    query.setState({ data: trimPages(query.state.data) });
  }
  if (hasStalePage(query.state.data.pages)) {
    queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }
}

// An effect's clean-up would run too early: on a change of filter, the query still has its observer.
queryClient.getQueryCache().subscribe(({ type, query, observer }) => {
  if (
    type === 'observerRemoved' &&
    query.state.data?.pageParams &&
    isListObserver(observer)
  ) {
    closeWindow(query);
  }
});
