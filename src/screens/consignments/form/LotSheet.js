import { listCompatibleUnits } from '@dawnstall/domain/units';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { TextButton } from '../../../components/Button';
import { NumberField, TextField } from '../../../components/forms/fields';
import { FormSheet } from '../../../components/forms/FormLayouts';
import {
  createQtySchema,
  createTextSchema,
  packageCountSchema,
} from '../../../components/forms/schemas';
import { useForm } from '../../../components/forms/useForm';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { isWeightUnit } from '../../../components/products/PackagingFields';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { ProductPickerSheet } from '../../../components/products/ProductPickerSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column, Row } from '../../../components/Stack';
import { formatUnit, trimDecimal } from '../../../utils/formatNumbers';

function createLotSchema({ unit }) {
  return z.looseObject({
    qty: createQtySchema(unit),
    packageCount: packageCountSchema,
    origin: createTextSchema({ emptyValue: undefined }),
  });
}

/** Resolves to the product fields of a lot, or to undefined when the user dismisses the picker. */
export async function pickLotProduct() {
  const product = await openOverlay(ProductPickerSheet);
  return (
    product && {
      productId: product.id,
      productName: product.name,
      unit: product.unit,
      isNewProduct: false,
    }
  );
}

/** Edits `lot`. Closes with the lot, or with null when the user removes it, which `canRemove` offers. */
export function LotSheet({ lot, canRemove, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: {
      ...lot,
      qty: trimDecimal(lot.qty),
      packageCount: String(lot.packageCount ?? ''),
      origin: lot.origin ?? '',
    },
    schema: createLotSchema,
    onSubmit: onClose,
  });
  const { productName, unit } = form.values;
  const units = listCompatibleUnits(unit);

  async function changeProduct() {
    form.setValues({ ...form.values, ...(await pickLotProduct()) });
  }

  return (
    <FormSheet
      form={form}
      title={productName}
      leading={<ProductAvatar product={{ name: productName }} />}
      accessory={
        units.length > 1 && (
          <SegmentedControl
            label={t('products.unit')}
            value={unit}
            onChange={value => form.setFieldValue('unit', value)}
            options={units.map(value => ({ value, label: formatUnit(value) }))}
          />
        )
      }
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <Row gap="md" style={styles.fields}>
        <Column isFlexible>
          <NumberField
            name="packageCount"
            label={t('consignments.form.packages')}
            placeholder={t('common.optional')}
            inputMode="numeric"
          />
        </Column>
        <Column isFlexible>
          <NumberField
            name="qty"
            label={
              isWeightUnit(unit)
                ? t('consignments.form.netWeight')
                : t('products.qty')
            }
            placeholder="0"
            suffix={formatUnit(unit, 2)}
          />
        </Column>
      </Row>
      <TextField
        name="origin"
        label={t('purchases.origin')}
        placeholder={t('common.optional')}
      />
      {canRemove && (
        <Row isSpread canWrap>
          <TextButton
            label={t('consignments.form.changeProduct')}
            onPress={changeProduct}
          />
          <TextButton
            label={t('sale.removeLine')}
            color="error"
            onPress={() => onClose(null)}
          />
        </Row>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
});
