import { isInStock } from '@dawnstall/domain/stock';
import { isEqual, partition } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  getSearchIndex,
  useRankedSearch,
} from '../../../components/lists/useRankedSearch';
import { memoizeControl } from '../../../components/memoizeControl';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { NewProductSheet } from '../../../components/products/NewProductSheet';
import {
  ProductPickerSheet,
  selectActiveProducts,
} from '../../../components/products/ProductPickerSheet';
import { Caption, Text } from '../../../components/Text';
import { Tile, TileGrid } from '../../../components/TileGrid';
import { colors, sizes, spacing } from '../../../theme';
import { ConsignedTile } from './ConsignedTile';
import { ProductSearchBar } from './ProductSearchBar';
import { ProductTile } from './ProductTile';

const MIN_OWN_TILE_COUNT = 2;

const AddProductTile = memoizeControl(function AddProductTileContent({
  addsOffInventory,
  onPress,
}) {
  const { t } = useTranslation();
  return (
    <Tile onPress={onPress} style={styles.addTile}>
      <Plus size={sizes.iconLarge} color={colors.primary} />
      <Text variant="caption" weight="medium" color="primary" align="center">
        {addsOffInventory ? t('products.addOffInventory') : t('products.add')}
      </Text>
    </Tile>
  );
});

/** A product that the stall has only on consignment gets no second tile to tap by mistake. */
function isOnlyConsigned(product, consignedProductIds) {
  return (
    consignedProductIds.has(product.id) &&
    !product.offInventory &&
    !isInStock(product)
  );
}

/** Returns at most `tileCount` of `matches`: the consigned products, then the stall's own. */
function selectTileProducts(matches, { tileCount, isSearching }) {
  const [consignedProducts, otherProducts] = partition(matches, product =>
    Boolean(product.consignedLot),
  );
  const consignedProductIds = new Set(
    consignedProducts.map(({ productId }) => productId),
  );
  const ownProducts = otherProducts.filter(
    product => isSearching || !isOnlyConsigned(product, consignedProductIds),
  );
  const reservedCount = Math.min(ownProducts.length, MIN_OWN_TILE_COUNT);
  return [
    ...consignedProducts.slice(0, tileCount - reservedCount),
    ...ownProducts,
  ].slice(0, tileCount);
}

function hasSimilarLot({ id, productId, consignedLot }, consignedProducts) {
  return consignedProducts.some(
    other =>
      other.id !== id &&
      other.productId === productId &&
      other.consignedLot.consignorName === consignedLot.consignorName,
  );
}

/** Search and tiles for the first products. The tile count leaves room for the lines beneath. */
function ProductTilesContent({
  direction,
  products,
  consignedProducts,
  selectedIds,
  addsOffInventory,
  onSelect,
}) {
  const { t } = useTranslation();
  const tileCount = useWindowDimensions().height >= sizes.tallWindow ? 8 : 5;
  const [searchText, setSearchText] = useState('');
  const searchInputRef = useRef(null);
  // Deferred, so that the first key's results are drawn before the clear button.
  const canClearSearch = useDeferredValue(searchText !== '');
  const activeProducts = useMemo(
    () => [...consignedProducts, ...selectActiveProducts(products)],
    [products, consignedProducts],
  );
  const matches = useRankedSearch(activeProducts, searchText);
  const tileProducts = useMemo(
    () =>
      selectTileProducts(matches, {
        tileCount,
        isSearching: matches !== activeProducts,
      }),
    [matches, activeProducts, tileCount],
  );

  function clearSearch() {
    searchInputRef.current?.clear();
    setSearchText('');
  }

  function selectProduct(product) {
    if (product) {
      clearSearch();
      onSelect(product);
    }
  }

  async function selectFromSheet(Component) {
    selectProduct(
      await openOverlay(Component, {
        name: searchText.trim(),
        offInventory: addsOffInventory,
        consignedProducts,
      }),
    );
  }

  return (
    <>
      {/* The uncontrolled input would lose `searchText` if it unmounted. */}
      {(activeProducts.length > 0 || searchText !== '') && (
        <ProductSearchBar
          inputRef={searchInputRef}
          canClear={canClearSearch}
          onChangeText={setSearchText}
          onClear={clearSearch}
          onFocus={() => getSearchIndex(activeProducts)}
          onShowAll={
            activeProducts.length > tileCount &&
            (() => selectFromSheet(ProductPickerSheet))
          }
        />
      )}
      {searchText !== '' && matches.length === 0 && (
        <Caption>{t('sale.noMatchingProduct')}</Caption>
      )}
      <TileGrid>
        {/* Keyed by index, so that a search updates the tiles' views instead of replacing them. */}
        {tileProducts.map((product, index) =>
          product.consignedLot ? (
            <ConsignedTile
              key={index}
              product={product}
              showsConsignmentName={hasSimilarLot(product, consignedProducts)}
              isSelected={selectedIds.includes(product.id)}
              onPress={() => selectProduct(product)}
            />
          ) : (
            <ProductTile
              key={index}
              product={product}
              direction={direction}
              isSelected={selectedIds.includes(product.id)}
              onPress={() => selectProduct(product)}
            />
          ),
        )}
        <AddProductTile
          addsOffInventory={addsOffInventory}
          onPress={() => selectFromSheet(NewProductSheet)}
        />
      </TileGrid>
    </>
  );
}

// `selectedIds` is a new array after every change to a line, so it is compared by value.
export const ProductTiles = memoizeControl(ProductTilesContent, isEqual);

const styles = StyleSheet.create({
  addTile: {
    justifyContent: 'center',
    paddingVertical: spacing.md,
    backgroundColor: colors.page,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
});
