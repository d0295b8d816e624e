import { useTranslation } from 'react-i18next';
import { submitRecord } from '../../sync/submitRecord';
import { FormSheet } from '../forms/FormLayouts';
import { useForm, useRecordId } from '../forms/useForm';
import { PackagingFields } from './PackagingFields';
import {
  EMPTY_PRODUCT_VALUES,
  ProductFields,
  useProductSchema,
} from './ProductFields';

/** Adds a product without leaving the current form. Closes with the product. */
export function NewProductSheet({ name, offInventory = false, onClose }) {
  const { t } = useTranslation();
  const id = useRecordId();
  const form = useForm({
    initialValues: { ...EMPTY_PRODUCT_VALUES, name, offInventory },
    schema: useProductSchema(id),
    async onSubmit(values) {
      await submitRecord({ type: 'product', body: { id, ...values } });
      onClose({ id, onHand: '0.000', ...values });
    },
  });
  return (
    <FormSheet
      form={form}
      title={offInventory ? t('products.addOffInventory') : t('products.add')}
      caption={offInventory && t('products.offInventoryHint')}
      submitLabel={t('common.add')}
      onClose={onClose}
    >
      <ProductFields shouldFocus />
      <PackagingFields />
    </FormSheet>
  );
}
