// An order form stays usable on a device that has never fetched its products or counterparties.
import { useMemo } from 'react';
import { useCounterpartiesQuery } from '../../../api/counterparties';
import { useCrateTypesQuery } from '../../../api/crates';
import { applyQueueToCounterparties } from '../../../api/pending/counterparties';
import { applyQueueToProducts } from '../../../api/pending/products';
import { useProductsQuery } from '../../../api/products';
import { useQueryWithQueue } from '../../../api/queryHooks';
import { useConsignedProducts } from '../../../components/consignments/consignedProducts';
import { useIsOnline } from '../../../store/connection';

const NO_RECORDS = [];

/** When `query` has no data and cannot get any, returns the queued records with `isPartial`. */
function useQueuedRecordsFallback(query, applyItems) {
  const isOnline = useIsOnline();
  const fallbackQuery = useQueryWithQueue(
    { ...query, data: NO_RECORDS, isPartial: true },
    applyItems,
  );
  // Unlike isError, errorUpdateCount keeps its value during a refetch.
  return !query.data && (!isOnline || query.errorUpdateCount > 0)
    ? fallbackQuery
    : query;
}

/** The stock leaves out `draft`, which is in the queue while a rejected sale is being edited. */
export function useEditorProductsQuery(draft) {
  return useQueuedRecordsFallback(
    useProductsQuery({ excludedRecordId: draft.id, isRanked: true }),
    applyQueueToProducts,
  );
}

/** Returns the crate types that a new line can lend, of which a purchase has none. */
export function useActiveCrateTypes(direction) {
  const { data = NO_RECORDS } = useCrateTypesQuery();
  return useMemo(
    () => data.filter(({ archived }) => direction === 'sale' && !archived),
    [data, direction],
  );
}

export function useEditorCounterpartiesQuery() {
  return useQueuedRecordsFallback(
    useCounterpartiesQuery(),
    applyQueueToCounterparties,
  );
}

/** Returns the consigned products that a new line can name, of which a purchase has none. */
export function useEditorConsignedProducts(direction, draftId) {
  const products = useConsignedProducts({ excludedRecordId: draftId });
  return direction === 'sale' ? products : NO_RECORDS;
}
