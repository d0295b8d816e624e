import { t } from 'i18next';
import { useCallback } from 'react';
import { useProductsQuery } from '../../api/products';
import { joinCaption } from '../../utils/formatNames';
import { formatQty, formatUnitPrice } from '../../utils/formatNumbers';
import { ConsignedProductRow } from '../consignments/ConsignedProductRow';
import {
  formatConsignor,
  formatRemainingQty,
} from '../consignments/consignedProducts';
import { ListRow } from '../lists/ListRow';
import { openOverlay } from '../overlays/overlayStore';
import { PickerSheet } from '../overlays/PickerSheet';
import { Text } from '../Text';
import { NewProductSheet } from './NewProductSheet';
import { ProductAvatar } from './ProductAvatar';

export function selectActiveProducts(products) {
  return products.filter(product => !product.archived);
}

export function formatAvailability({
  offInventory,
  onHand,
  unit,
  consignedLot,
}) {
  if (consignedLot) {
    return joinCaption(
      formatConsignor(consignedLot),
      formatRemainingQty(consignedLot),
    );
  }
  return offInventory
    ? t('products.offInventory')
    : t('products.onHand', { qty: formatQty(onHand, unit) });
}

/**
 * Closes with the chosen or added product. `offInventory` applies to an added one.
 * `consignedProducts` are listed first.
 */
export function ProductPickerSheet({
  offInventory,
  consignedProducts,
  onClose,
}) {
  const selectRecords = useCallback(
    products => [
      ...(consignedProducts ?? []),
      ...selectActiveProducts(products),
    ],
    [consignedProducts],
  );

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
      selectRecords={selectRecords}
      action={{
        label: offInventory ? t('products.addOffInventory') : t('products.add'),
        onPress: addProduct,
      }}
      onClose={onClose}
      renderRecord={product =>
        product.consignedLot ? (
          <ConsignedProductRow
            product={product}
            onPress={() => onClose(product)}
          />
        ) : (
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
        )
      }
    />
  );
}
