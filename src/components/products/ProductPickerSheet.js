import { t } from 'i18next';
import { useProductsQuery } from '../../api/products';
import { formatQty, formatUnitPrice } from '../../utils/formatNumbers';
import { ListRow } from '../lists/ListRow';
import { openOverlay } from '../overlays/overlayStore';
import { PickerSheet } from '../overlays/PickerSheet';
import { Text } from '../Text';
import { NewProductSheet } from './NewProductSheet';
import { ProductAvatar } from './ProductAvatar';

export function selectActiveProducts(products) {
  return products.filter(product => !product.archived);
}

export function formatAvailability({ offInventory, onHand, unit }) {
  return offInventory
    ? t('products.offInventory')
    : t('products.onHand', { qty: formatQty(onHand, unit) });
}

/** Closes with the chosen or added product. `offInventory` applies to an added one. */
export function ProductPickerSheet({ offInventory, onClose }) {
  async function addProduct(name) {
    const product = await openOverlay(NewProductSheet, { name, offInventory });
    if (product) {
      onClose(product);
    }
  }
  return (
    <PickerSheet
      title={t('products.choose')}
      searchLabel={t('products.search')}
      query={useProductsQuery({ isRanked: true })}
      selectRecords={selectActiveProducts}
      action={{
        label: offInventory ? t('products.addOffInventory') : t('products.add'),
        onPress: addProduct,
      }}
      onClose={onClose}
      renderRecord={product => (
        <ListRow
          leading={<ProductAvatar product={product} />}
          title={product.name}
          caption={formatAvailability(product)}
          onPress={() => onClose(product)}
        >
          <Text variant="label">
            {formatUnitPrice(product.defaultPriceCents, product.unit)}
          </Text>
        </ListRow>
      )}
    />
  );
}
