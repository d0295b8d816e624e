import { deriveStockFlag } from '@dawnstall/domain/stock';
import { compact, countBy, intersection, union, uniq } from 'es-toolkit';
import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { SearchToolbar } from '../../components/lists/SearchField';
import { useRankedSearch } from '../../components/lists/useRankedSearch';
import {
  BUILT_IN_CATEGORIES,
  formatCategory,
} from '../../components/products/categories';
import { useToday } from '../../store/session';
import { FilterChips } from './FilterChips';

function summarizeProducts(products, today) {
  return {
    countsByFlag: countBy(products, product => deriveStockFlag(product, today)),
    categories: compact(uniq(products.map(product => product.category))),
  };
}

/** Lists the flags and categories that at least one product has, built-in categories first. */
function listFilterOptions({ countsByFlag, categories }, today) {
  const flagOptions = ['oversold', 'ageing']
    .filter(flag => countsByFlag[flag])
    .map(flag => ({
      value: `flag:${flag}`,
      label: t(`stock.flagFilters.${flag}`, {
        productCount: countsByFlag[flag],
      }),
      isMatch: product => deriveStockFlag(product, today) === flag,
    }));
  const categoryOptions = union(
    intersection([...BUILT_IN_CATEGORIES.keys()], categories),
    categories,
  ).map(category => ({
    value: `category:${category}`,
    label: formatCategory(category),
    isMatch: product => product.category === category,
  }));
  return [...flagOptions, ...categoryOptions];
}

/** Returns the `matches` among `products` and the `chips` that filter them. A search ignores the chips. */
export function useProductFilter(products, searchText) {
  const [value, setValue] = useState();
  const today = useToday();
  const options = listFilterOptions(
    useMemo(() => summarizeProducts(products, today), [products, today]),
    today,
  );
  const searchMatches = useRankedSearch(products, searchText);
  if (searchText || options.length === 0) {
    return { matches: searchMatches, chips: null };
  }
  const selectedOption = options.find(option => option.value === value);
  return {
    matches: selectedOption
      ? products.filter(selectedOption.isMatch)
      : products,
    chips: (
      <FilterChips
        options={options}
        value={selectedOption?.value}
        onChange={setValue}
      />
    ),
  };
}

/** The field that `SearchToggle` opens. `searchText` is null while it is closed. */
export function ProductSearchBar({ searchText, onChange }) {
  return (
    searchText !== null && (
      <SearchToolbar
        label={t('products.search')}
        value={searchText}
        onChange={onChange}
        autoFocus
      />
    )
  );
}
