import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { useCrateBalancesQuery, useCrateTypesQuery } from '../../api/crates';

/** The crate balances query, each balance with an `id`, its `counterparty` and `crateTypeName`. */
export function useNamedCrateBalances() {
  const query = useCrateBalancesQuery();
  const counterparties = useCounterpartiesQuery().data;
  const crateTypes = useCrateTypesQuery().data;
  const data = useMemo(() => {
    const counterpartiesById = keyBy(counterparties ?? [], ({ id }) => id);
    const crateTypesById = keyBy(crateTypes ?? [], ({ id }) => id);
    return query.data
      ?.map(balance => ({
        ...balance,
        id: `${balance.counterpartyId}:${balance.crateTypeId}`,
        counterparty: counterpartiesById[balance.counterpartyId],
        crateTypeName: crateTypesById[balance.crateTypeId]?.name,
      }))
      .filter(balance => balance.counterparty && balance.count > 0);
  }, [query.data, counterparties, crateTypes]);
  return { ...query, data };
}
