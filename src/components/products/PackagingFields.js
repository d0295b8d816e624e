import { listCompatibleUnits } from '@dawnstall/domain/units';
import { useTranslation } from 'react-i18next';
import { useCrateTypesQuery } from '../../api/crates';
import { useBusiness } from '../../store/session';
import { formatAmount, formatUnit } from '../../utils/formatNumbers';
import { ChoiceField, NumberField, useFormField } from '../forms/fields';

export function isWeightUnit(unit) {
  return listCompatibleUnits('kg').includes(unit);
}

/** A product's tare, for a business that weighs, and its crate type, for one that lends crates. */
export function PackagingFields() {
  const { t } = useTranslation();
  const { usesWeighing } = useBusiness();
  const unit = useFormField('unit').value;
  const crateTypeId = useFormField('crateTypeId').value;
  const crateOptions = (useCrateTypesQuery().data ?? [])
    .filter(({ id, archived }) => !archived || id === crateTypeId)
    .map(({ id, name, depositCents }) => ({
      value: id,
      label: name,
      suffix: formatAmount(depositCents),
    }));
  return (
    <>
      {usesWeighing && isWeightUnit(unit) && (
        <NumberField
          name="tare"
          label={t('products.tare')}
          hint={t('products.tareHint')}
          placeholder={t('common.optional')}
          suffix={formatUnit(unit)}
        />
      )}
      {crateOptions.length > 0 && (
        <ChoiceField
          name="crateTypeId"
          label={t('products.crateType')}
          hint={t('products.crateTypeHint')}
          options={[
            { value: null, label: t('products.noCrate') },
            ...crateOptions,
          ]}
        />
      )}
    </>
  );
}
