import { deriveStockFlag } from '@dawnstall/domain/stock';
import { compact, uniq } from 'es-toolkit';
import { t } from 'i18next';
import { useState } from 'react';
import { SearchToolbar } from '../../components/lists/SearchField';
import { useRankedSearch } from '../../components/lists/useRankedSearch';
import {
  BUILT_IN_CATEGORIES,
  formatCategory,
} from '../../components/products/categories';
import { useToday } from '../../store/session';
import { FilterChips } from './FilterChips';

/** Lists the flags and categories that at least one of `products` has. */
function listFilterOptions(products, today) {
  const flagOptions = ['oversold', 'ageing'].map(flag => {
    const isMatch = product => deriveStockFlag(product, today) === flag;
    const productCount = products.filter(isMatch).length;
    return {
      value: `flag:${flag}`,
      label: t(`stock.flagFilters.${flag}`, { productCount }),
      isMatch,
    };
  });
  const categories = uniq(
    compact([
      ...BUILT_IN_CATEGORIES.keys(),
      ...products.map(product => product.category),
    ]),
  );
  const categoryOptions = categories.map(category => ({
    value: `category:${category}`,
    label: formatCategory(category),
    isMatch: product => product.category === category,
  }));
  return [...flagOptions, ...categoryOptions].filter(option =>
    products.some(option.isMatch),
  );
}

/** Returns the `matches` among `products` and the `chips` that filter them. A search ignores the chips. */
export function useProductFilter(products, searchText) {
  const [value, setValue] = useState();
  const options = listFilterOptions(products, useToday());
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
