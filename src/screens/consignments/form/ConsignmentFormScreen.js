import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createConsignment,
  updateConsignment,
  useConsignmentQuery,
} from '../../../api/consignments';
import { useProductsQuery } from '../../../api/products';
import { FormScreen } from '../../../components/forms/FormLayouts';
import { useForm, useRecordId } from '../../../components/forms/useForm';
import { useKeyboardVisible } from '../../../components/layout/useKeyboardVisible';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/overlays/Toast';
import { PendingFormScreen } from '../../../components/QueryView';
import { StepIndicator } from '../../../components/StepIndicator';
import {
  removeLocalCertificates,
  uploadCertificates,
} from '../../../components/traceability/CertificateFields';
import { useIsOnline } from '../../../store/connection';
import { useBusiness, useCapability } from '../../../store/session';
import { useBackdating } from '../useBackdating';
import {
  createConsignmentSchema,
  createNewConsignmentValues,
  createStoredConsignmentValues,
  createDetailsSchema,
  prepareConsignmentInput,
  uploadChangedCertificates,
} from './consignmentDraft';
import { ConsignmentSummary } from './ConsignmentSummary';
import { DetailsFields } from './DetailsFields';
import { LotFields } from './LotFields';

const STEPS = ['details', 'lots', 'summary'];

/** `saveValues` receives the parsed values of the last step. */
function ConsignmentForm({ title, initialValues, isEditing, saveValues }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardVisible();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const form = useForm({
    initialValues,
    schema: step === 'details' ? createDetailsSchema : createConsignmentSchema,
    onSubmit: values =>
      step === 'summary' ? saveValues(values) : setStepIndex(stepIndex + 1),
  });

  function openPreviousStep() {
    form.setErrors({});
    setStepIndex(stepIndex - 1);
  }

  const saveLabel = isEditing
    ? t('common.save')
    : t('consignments.form.confirm');
  return (
    <FormScreen
      key={step}
      form={form}
      title={title}
      submitLabel={step === 'summary' ? saveLabel : t('consignments.form.next')}
      onBack={stepIndex > 0 ? openPreviousStep : undefined}
      subheader={
        !isKeyboardVisible && (
          <StepIndicator
            currentIndex={stepIndex}
            steps={STEPS.map((name, index) => ({
              label: t(`consignments.form.steps.${name}`),
              isComplete: index < stepIndex,
            }))}
          />
        )
      }
    >
      {!isOnline && (
        <Notice tone="warning" message={t('consignments.needsConnection')} />
      )}
      {step === 'details' && <DetailsFields isEditing={isEditing} />}
      {step === 'lots' && <LotFields />}
      {step === 'summary' && <ConsignmentSummary values={form.values} />}
    </FormScreen>
  );
}

/** Opens the form with `createValues(query.data)`. A later refetch does not reset it. */
function FormLoader({ query, createValues, ...formProps }) {
  const [initialValues, setInitialValues] = useState(null);
  if (query.data && !initialValues) {
    setInitialValues(createValues(query.data));
  }
  return initialValues ? (
    <ConsignmentForm initialValues={initialValues} {...formProps} />
  ) : (
    <PendingFormScreen title={formProps.title} query={query} />
  );
}

function NewConsignmentForm({ params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const id = useRecordId();
  const { today, getOccurredAt } = useBackdating();

  async function saveValues(values) {
    await createConsignment({
      id,
      ...(await prepareConsignmentInput(values)),
      ...(values.certImages && (await uploadCertificates(values, business.id))),
      appointmentId: params.appointmentId,
      occurredAt: getOccurredAt(values.date),
    });
    if (values.certImages) {
      removeLocalCertificates(values);
    }
    showToast(t('consignments.form.received'));
    navigation.replace('ConsignmentDetail', { consignmentId: id });
  }

  return (
    <FormLoader
      title={t('consignments.receive')}
      query={useProductsQuery()}
      createValues={products =>
        createNewConsignmentValues(params, { products, today })
      }
      saveValues={saveValues}
    />
  );
}

function StoredConsignmentForm({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const canManage = useCapability('manageRecords');
  const query = useConsignmentQuery(id);
  const title = t('consignments.edit');

  async function saveValues(values) {
    await updateConsignment(id, {
      ...(await prepareConsignmentInput(values)),
      ...(await uploadChangedCertificates(values, business.id)),
    });
    removeLocalCertificates(values);
    showToast(t('consignments.form.saved'));
    navigation.goBack();
  }

  if (!canManage) {
    return <PendingFormScreen title={title} query={{ isForbidden: true }} />;
  }
  return (
    <FormLoader
      title={title}
      query={query}
      createValues={createStoredConsignmentValues}
      saveValues={saveValues}
      isEditing
    />
  );
}

/**
 * Edits the consignment that the `consignmentId` param names. Otherwise the params are optional
 * initial values: `{ appointmentId, plate, origin, lines: [{ name, qty, unit }] }`.
 */
export function ConsignmentFormScreen({ route: { params = {} } }) {
  return params.consignmentId ? (
    <StoredConsignmentForm id={params.consignmentId} />
  ) : (
    <NewConsignmentForm params={params} />
  );
}
