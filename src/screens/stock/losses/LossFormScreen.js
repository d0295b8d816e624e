import { moveInstantToDate } from '@dawnstall/domain/dates';
import { LOSS_REASONS, STAGES } from '@dawnstall/domain/losses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../../api/products';
import { AmountPanel } from '../../../components/AmountPanel';
import { useConsignedProducts } from '../../../components/consignments/consignedProducts';
import { DateField } from '../../../components/forms/DateField';
import {
  ChoiceField,
  NumberField,
  TextField,
} from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormLayouts';
import { tryParse } from '../../../components/forms/schemas';
import { useForm, useRecordId } from '../../../components/forms/useForm';
import { ImageField } from '../../../components/images/ImageField';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/overlays/Toast';
import { formatAvailability } from '../../../components/products/ProductPickerSheet';
import { findQueueItem } from '../../../store/offlineQueue';
import { useBusiness, useCapability, useToday } from '../../../store/session';
import { submitRecord } from '../../../sync/submitRecord';
import { formatQty, formatUnit } from '../../../utils/formatNumbers';
import {
  buildLossRequest,
  createEmptyLossValues,
  createLossSchema,
  createQueuedLossValues,
  parseLossQty,
} from './lossDraft';
import { LossLotField, LossProductField } from './LossSourceFields';

/** The `productId` param and form value name a product, or a consigned product by its lot's id. */
export function LossFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const today = useToday();
  const canViewFinance = useCapability('viewFinance');
  const canBackdate = useCapability('manageRecords');
  const id = useRecordId(route.params?.recordId);
  const [queueItem] = useState(() => findQueueItem(id));
  const products = [
    ...useConsignedProducts({ excludedRecordId: id }),
    ...(useProductsQuery({ excludedRecordId: id }).data ?? []),
  ];
  const findProduct = values =>
    products.find(product => product.id === values.productId);
  const form = useForm({
    initialValues: queueItem
      ? createQueuedLossValues(queueItem)
      : createEmptyLossValues({ productId: route.params?.productId, today }),
    schema: values => createLossSchema(findProduct(values), values.lot),
    onSubmit: saveLoss,
  });

  async function saveLoss(values) {
    const product = findProduct(values);
    const instant = queueItem?.body.occurredAt ?? new Date().toISOString();
    // An untouched date must not backdate a form that stayed open across the day cutoff.
    const occurredAt =
      values.date === form.initialValues.date
        ? instant
        : moveInstantToDate(instant, values.date, business);
    const { isSynced } = await submitRecord(
      buildLossRequest(values, { id, product, occurredAt }),
    );
    const qty = formatQty(values.qty, product.unit);
    showToast(
      isSynced
        ? t('losses.recorded', { name: product.name, qty })
        : t('sync.savedOnPhone'),
    );
    navigation.goBack();
  }

  const selectedProduct = findProduct(form.values);
  const consignedLot = selectedProduct?.consignedLot;
  const preview =
    selectedProduct &&
    tryParse(() => parseLossQty(form.values.qty, selectedProduct)).value;
  return (
    <FormScreen
      form={form}
      title={t('losses.record')}
      submitLabel={t('losses.save')}
    >
      <LossProductField product={selectedProduct} />
      <NumberField
        name="qty"
        label={t('losses.qty')}
        placeholder="0"
        suffix={selectedProduct && formatUnit(selectedProduct.unit, 2)}
        hint={selectedProduct && formatAvailability(selectedProduct)}
      />
      {consignedLot?.packageCount > 0 && (
        <NumberField
          name="packageCount"
          label={t('consignments.lostPackages')}
          placeholder={t('common.optional')}
          inputMode="numeric"
        />
      )}
      {consignedLot && (
        <Notice
          message={t('consignments.lossHint', {
            name: consignedLot.consignorName,
          })}
        />
      )}
      {canViewFinance && !consignedLot && (
        <AmountPanel
          label={t('losses.value')}
          cents={preview?.valueCents ?? 0}
        />
      )}
      <ChoiceField
        name="reason"
        label={t('losses.reason')}
        options={LOSS_REASONS.map(value => ({
          value,
          label: t(`losses.reasons.${value}`),
        }))}
        isStretched
      />
      <ChoiceField
        name="stage"
        label={t('losses.stage')}
        options={STAGES.map(value => ({
          value,
          label: t(`losses.stages.${value}`),
        }))}
        isStretched
      />
      <ImageField name="images" label={t('losses.photo')} maxCount={1} />
      {selectedProduct && !consignedLot && (
        <LossLotField product={selectedProduct} />
      )}
      {canBackdate && (
        <DateField name="date" label={t('common.date')} maxDate={today} />
      )}
      <TextField
        name="note"
        label={t('losses.note')}
        placeholder={t('common.optional')}
      />
    </FormScreen>
  );
}
