import { calculateLineCents } from '@dawnstall/domain/orders';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createLot } from '../../api/lots';
import { AmountPanel } from '../../components/AmountPanel';
import {
  AmountField,
  NumberField,
  PickerField,
  TextField,
} from '../../components/forms/fields';
import { FormScreen } from '../../components/forms/FormLayouts';
import {
  createAmountSchema,
  createQtySchema,
  createTextSchema,
  selectionSchema,
} from '../../components/forms/schemas';
import { useForm, useRecordId } from '../../components/forms/useForm';
import { openOverlay } from '../../components/overlays/overlayStore';
import { showToast } from '../../components/overlays/Toast';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import {
  formatAvailability,
  ProductPickerSheet,
} from '../../components/products/ProductPickerSheet';
import { sizes } from '../../theme';
import { formatQty, formatUnit } from '../../utils/formatNumbers';

function createReceiptSchema({ product }) {
  return z
    .object({
      product: selectionSchema,
      qty: createQtySchema(product?.unit),
      unitCost: createAmountSchema(),
      origin: createTextSchema({ emptyValue: undefined }),
    })
    .transform(({ qty, unitCost, origin }) => ({
      productId: product.id,
      qty,
      origin,
      costCents: calculateLineCents({
        qty,
        unit: product.unit,
        unitPriceCents: unitCost,
      }),
    }));
}

export function ReceiveStockScreen({ navigation }) {
  const { t } = useTranslation();
  const id = useRecordId();
  const form = useForm({
    initialValues: { product: null, qty: '', unitCost: '', origin: '' },
    schema: createReceiptSchema,
    onSubmit: receiveStock,
  });
  const { product } = form.values;

  async function receiveStock(input) {
    await createLot({ id, ...input });
    showToast(
      t('stock.received', {
        name: product.name,
        qty: formatQty(input.qty, product.unit),
      }),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('stock.receive')}
      submitLabel={t('stock.addToStock')}
    >
      <PickerField
        name="product"
        label={t('products.product')}
        placeholder={t('products.choose')}
        valueLabel={product?.name}
        leading={
          product && (
            <ProductAvatar product={product} size={sizes.avatarSmall} />
          )
        }
        hint={
          product &&
          (product.offInventory
            ? t('stock.startsTracking')
            : formatAvailability(product))
        }
        pickValue={() => openOverlay(ProductPickerSheet)}
      />
      <NumberField
        name="qty"
        label={t('products.qty')}
        placeholder="0"
        suffix={product && formatUnit(product.unit, 2)}
      />
      <AmountField
        name="unitCost"
        label={t('stock.unitCost')}
        suffix={
          product && t('products.perUnit', { unit: formatUnit(product.unit) })
        }
      />
      <TextField
        name="origin"
        label={t('stock.origin')}
        placeholder={t('common.optional')}
      />
      <AmountPanel
        label={t('stock.lotCost')}
        cents={
          createReceiptSchema(form.values).safeParse(form.values).data
            ?.costCents ?? 0
        }
      />
    </FormScreen>
  );
}
