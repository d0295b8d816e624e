import { parseQty } from '@dawnstall/domain/quantity';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  removeProduct,
  updateProduct,
  useProductsQuery,
} from '../../api/products';
import { SwitchField } from '../../components/forms/fields';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen';
import { useForm } from '../../components/forms/useForm';
import { useRecordForm } from '../../components/forms/useRecordForm';
import { PackagingFields } from '../../components/products/PackagingFields';
import {
  EMPTY_PRODUCT_VALUES,
  ProductFields,
  useProductSchema,
} from '../../components/products/ProductFields';
import { PendingFormScreen } from '../../components/QueryView';
import { formatAmountInput, trimDecimal } from '../../utils/formatNumbers';
import { CategoryField } from './CategoryField';

function createFormValues(product) {
  return {
    ...EMPTY_PRODUCT_VALUES,
    ...pick(product, Object.keys(EMPTY_PRODUCT_VALUES)),
    defaultPrice: formatAmountInput(product.defaultPriceCents),
    tare: trimDecimal(product.tare ?? ''),
  };
}

function ProductForm({ products, onRemoved }) {
  const { t } = useTranslation();
  const {
    id,
    record: product,
    saveRecord,
  } = useRecordForm({
    type: 'product',
    records: products,
    updateRecord: updateProduct,
  });
  const form = useForm({
    initialValues: product ? createFormValues(product) : EMPTY_PRODUCT_VALUES,
    schema: useProductSchema(id),
    onSubmit: saveRecord,
  });
  const hasStock = Boolean(product) && parseQty(product.onHand) !== 0;
  return (
    <RecordFormScreen
      form={form}
      title={product ? t('products.edit') : t('products.add')}
      record={product}
      removeRecord={removeProduct}
      onRemoved={onRemoved}
    >
      <ProductFields
        isUnitFixed={product?.hasMovements}
        shouldFocus={!product}
      />
      <PackagingFields />
      <CategoryField />
      <SwitchField
        name="offInventory"
        label={t('products.offInventory')}
        hint={
          hasStock
            ? t('errors.product_has_stock')
            : t('products.offInventoryHint')
        }
        isDisabled={hasStock}
      />
    </RecordFormScreen>
  );
}

export function ProductFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useProductsQuery();
  return route.params?.recordId && !query.data ? (
    <PendingFormScreen title={t('products.edit')} query={query} />
  ) : (
    <ProductForm
      products={query.data}
      onRemoved={() => navigation.popToTop()}
    />
  );
}
