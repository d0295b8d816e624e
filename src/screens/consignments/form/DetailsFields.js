import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useConsignmentsQuery } from '../../../api/consignments';
import { useCounterpartiesQuery } from '../../../api/counterparties';
import { CounterpartyRow } from '../../../components/counterparties/CounterpartyRow';
import { NewCounterpartySheet } from '../../../components/counterparties/NewCounterpartySheet';
import { DateField } from '../../../components/forms/DateField';
import {
  AmountField,
  ChoiceField,
  NumberField,
  PickerField,
  TextField,
  useFormField,
} from '../../../components/forms/fields';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import { CertificateFields } from '../../../components/traceability/CertificateFields';
import { PlateField } from '../../../components/vehicles/PlateField';
import { useCapability, useToday } from '../../../store/session';
import { COMMISSION_BASES, createCommissionValues } from './consignmentDraft';

const selectConsignors = counterparties =>
  counterparties.filter(({ archived, isWalkIn }) => !archived && !isWalkIn);

function ConsignorSheet({ onClose }) {
  const { t } = useTranslation();
  const addLabel = t('consignments.form.addConsignor');

  async function addConsignor(name) {
    const consignor = await openOverlay(NewCounterpartySheet, {
      title: addLabel,
      caption: t('consignments.form.phoneHint'),
      name,
    });
    if (consignor) {
      onClose(consignor);
    }
  }

  return (
    <PickerSheet
      title={t('consignments.form.chooseConsignor')}
      searchLabel={t('counterparties.search')}
      query={useCounterpartiesQuery()}
      selectRecords={selectConsignors}
      action={{ label: addLabel, onPress: addConsignor }}
      renderRecord={consignor => (
        <CounterpartyRow
          counterparty={consignor}
          onPress={() => onClose(consignor)}
        />
      )}
      onClose={onClose}
    />
  );
}

function ConsignorField() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const recentConsignments = useConsignmentsQuery().data ?? [];

  /** Until a rate is typed, the terms are those of the consignor's previous consignment. */
  async function changeConsignor() {
    const consignor = await openOverlay(ConsignorSheet);
    if (consignor) {
      const commission = recentConsignments.find(
        ({ counterpartyId }) => counterpartyId === consignor.id,
      )?.commission;
      setValues({
        ...values,
        consignor,
        ...(commission &&
          values.commissionRate === '' &&
          createCommissionValues(commission)),
      });
    }
  }

  return (
    <PickerField
      name="consignor"
      label={t('consignments.consignor')}
      placeholder={t('consignments.form.chooseConsignor')}
      valueLabel={values.consignor?.name}
      pickValue={changeConsignor}
    />
  );
}

function CommissionFields() {
  const { t } = useTranslation();
  const basis = useFormField('commissionBasis').value;
  const RateField = basis === 'percentage' ? NumberField : AmountField;
  return (
    <>
      <ChoiceField
        name="commissionBasis"
        label={t('consignments.commission')}
        isStretched
        options={COMMISSION_BASES.map(value => ({
          value,
          label: t(`consignments.form.bases.${value}`),
        }))}
      />
      <RateField
        name="commissionRate"
        label={t('consignments.form.rate')}
        suffix={t(`consignments.form.rateSuffixes.${basis}`)}
      />
    </>
  );
}

export function DetailsFields({ isEditing }) {
  const { t } = useTranslation();
  const today = useToday();
  const canBackdate = useCapability('manageRecords') && !isEditing;
  const acceptsCertificates = Boolean(useFormField('certImages').value);
  return (
    <>
      <ConsignorField />
      <PlateField />
      <CommissionFields />
      {canBackdate && (
        <DateField
          name="date"
          label={t('consignments.arrived')}
          maxDate={today}
        />
      )}
      <TextField
        name="note"
        label={t('finance.note')}
        placeholder={t('consignments.form.notePlaceholder')}
      />
      {acceptsCertificates && <CertificateFields />}
    </>
  );
}
