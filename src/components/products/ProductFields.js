import { parseTypedQty, serializeQty } from '@dawnstall/domain/quantity';
import { UNITS } from '@dawnstall/domain/units';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useProductsQuery } from '../../api/products';
import { formatUnit } from '../../utils/formatNumbers';
import {
  AmountField,
  ChoiceField,
  TextField,
  useFormField,
} from '../forms/fields';
import {
  createAmountSchema,
  createUniqueNameSchema,
  tryParse,
} from '../forms/schemas';
import { isWeightUnit } from './PackagingFields';

export const EMPTY_PRODUCT_VALUES = {
  name: '',
  category: null,
  unit: 'kg',
  defaultPrice: '',
  tare: '',
  crateTypeId: null,
  offInventory: false,
  archived: false,
};

function parseTare({ tare, unit }) {
  const tareMilli = isWeightUnit(unit)
    ? parseTypedQty(tare.trim() || '0', unit)
    : 0;
  return tareMilli > 0 ? serializeQty(tareMilli) : null;
}

export function useProductSchema(productId) {
  const products = useProductsQuery().data ?? [];
  return z
    .looseObject({
      name: createUniqueNameSchema(products, productId),
      defaultPrice: createAmountSchema({ emptyValue: 0 }),
    })
    .transform(({ defaultPrice, ...fields }, refinement) => {
      const { value: tare, errorText } = tryParse(() => parseTare(fields));
      if (errorText) {
        refinement.addIssue({
          code: 'custom',
          path: ['tare'],
          message: errorText,
        });
      }
      return { ...fields, tare, defaultPriceCents: defaultPrice };
    });
}

/** The fields that every product form has: name, unit and price. */
export function ProductFields({ isUnitFixed, shouldFocus }) {
  const { t } = useTranslation();
  const unit = useFormField('unit').value;
  return (
    <>
      <TextField
        name="name"
        label={t('products.name')}
        placeholder={t('products.namePlaceholder')}
        autoFocus={shouldFocus}
      />
      <ChoiceField
        name="unit"
        label={t('products.unit')}
        hint={isUnitFixed && t('errors.unit_fixed')}
        options={UNITS.map(value => ({ value, label: formatUnit(value) }))}
        isDisabled={isUnitFixed}
        isStretched
      />
      <AmountField
        name="defaultPrice"
        label={t('products.price')}
        suffix={t('products.perUnit', { unit: formatUnit(unit) })}
      />
    </>
  );
}
