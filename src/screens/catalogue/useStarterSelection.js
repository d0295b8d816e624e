import { omit } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { findExactProduceKey } from '../../components/products/matchProduce';
import { PRODUCE_BY_CATEGORY } from '../../components/products/produce';

/**
 * Lists the starter products that `products` lacks, as `suggestions`. A selected suggestion has the
 * `id` of the product that it will create, so that a retry is not a duplicate.
 */
export function useStarterSelection(products) {
  const { t } = useTranslation();
  const [selectedIdsByKey, setSelectedIdsByKey] = useState({});
  const matches = useMemo(
    () =>
      products.map(({ id, name }) => ({ id, key: findExactProduceKey(name) })),
    [products],
  );
  // A product that this selection is saving keeps its tile, so that the grid does not move.
  const existingKeys = new Set(
    matches
      .filter(({ id, key }) => id !== selectedIdsByKey[key])
      .map(({ key }) => key),
  );
  const suggestions = Object.entries(PRODUCE_BY_CATEGORY).flatMap(
    ([category, entries]) =>
      entries
        .filter(({ key }) => !existingKeys.has(key))
        .map(({ key, unit }) => ({
          key,
          id: selectedIdsByKey[key],
          name: t(`products.produce.${key}`),
          category,
          unit,
        })),
  );

  function toggleSuggestion({ key }) {
    const id = createUuid();
    setSelectedIdsByKey(current =>
      current[key] ? omit(current, [key]) : { ...current, [key]: id },
    );
  }

  return {
    suggestions,
    selection: suggestions.filter(suggestion => suggestion.id),
    toggleSuggestion,
  };
}
