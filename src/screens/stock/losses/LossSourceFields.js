import { isInStock } from '@dawnstall/domain/stock';
import { useFormikContext } from 'formik';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../../api/products';
import { useOpenLotsQuery } from '../../../api/stock';
import { ConsignedProductRow } from '../../../components/consignments/ConsignedProductRow';
import { useConsignedProducts } from '../../../components/consignments/consignedProducts';
import { EmptyState } from '../../../components/EmptyState';
import { PickerField, useFormField } from '../../../components/forms/fields';
import { pickOption } from '../../../components/overlays/OptionSheet';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { useBusiness } from '../../../store/session';
import { sizes } from '../../../theme';
import { joinCaption } from '../../../utils/formatNames';
import { formatQty } from '../../../utils/formatNumbers';
import { formatLotName } from '../formatStock';
import { StockRow } from '../StockRow';

function StockPickerSheet({ onClose }) {
  const { t } = useTranslation();
  const consignedProducts = useConsignedProducts();
  const selectRecords = useCallback(
    products => [...consignedProducts, ...products.filter(isInStock)],
    [consignedProducts],
  );
  return (
    <PickerSheet
      title={t('losses.chooseProduct')}
      searchLabel={t('products.search')}
      query={useProductsQuery()}
      selectRecords={selectRecords}
      renderRecord={product => {
        const ProductRow = product.consignedLot
          ? ConsignedProductRow
          : StockRow;
        return (
          <ProductRow product={product} onPress={() => onClose(product.id)} />
        );
      }}
      emptyState={
        <EmptyState
          illustration="crate"
          title={t('losses.noStockTitle')}
          message={t('losses.noStockMessage')}
          isCompact
        />
      }
      onClose={onClose}
    />
  );
}

export function LossProductField({ product }) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();

  async function changeProduct() {
    const productId = await openOverlay(StockPickerSheet);
    if (productId && productId !== values.productId) {
      setValues({ ...values, productId, lot: null, packageCount: '' });
    }
  }

  return (
    <PickerField
      name="productId"
      label={t('products.product')}
      placeholder={t('products.choose')}
      valueLabel={
        product &&
        joinCaption(product.name, product.consignedLot?.consignorName)
      }
      leading={
        product && <ProductAvatar product={product} size={sizes.avatarSmall} />
      }
      pickValue={changeProduct}
    />
  );
}

/** Appears only when there is a choice of lots. */
export function LossLotField({ product }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const lots = useOpenLotsQuery(product).data ?? [];
  const selectedLot = useFormField('lot').value;

  async function pickLot() {
    const lotOptions = lots.map((lot, index) => ({
      lot,
      value: lot.id,
      label: `${index + 1}. ${formatLotName(lot, business)}`,
      caption: joinCaption(
        t('stock.remaining', { qty: formatQty(lot.remainingQty, lot.unit) }),
        lot.supplierName,
        lot.origin,
      ),
    }));
    const option = await pickOption({
      title: t('stock.lot.title'),
      options: [{ lot: null, label: t('losses.oldestFirst') }, ...lotOptions],
      value: selectedLot?.id,
    });
    return option?.lot;
  }

  if (lots.length < 2 && !selectedLot) {
    return null;
  }
  return (
    <PickerField
      name="lot"
      label={t('stock.lot.title')}
      valueLabel={
        selectedLot
          ? formatLotName(selectedLot, business)
          : t('losses.oldestFirst')
      }
      pickValue={pickLot}
    />
  );
}
