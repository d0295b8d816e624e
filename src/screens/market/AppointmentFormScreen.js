import {
  MAX_PLATE_LENGTH,
  MAX_PRODUCE_LENGTH,
  normalizePlate,
} from '@dawnstall/domain/appointments';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createAppointment } from '../../api/appointments';
import { NumberField, TextField } from '../../components/forms/fields';
import { FormScreen } from '../../components/forms/FormLayouts';
import {
  createQtySchema,
  createTextSchema,
  selectionSchema,
} from '../../components/forms/schemas';
import { useForm, useRecordId } from '../../components/forms/useForm';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/Toast';
import { Caption } from '../../components/Text';
import {
  CertificateFields,
  certificateFieldSchemas,
  createCertificateValues,
  removeLocalCertificates,
  uploadCertificates,
} from '../../components/traceability/CertificateFields';
import { PlateField } from '../../components/vehicles/PlateField';
import { useIsOnline } from '../../store/connection';
import { useBusiness } from '../../store/session';
import { formatUnit, trimDecimal } from '../../utils/formatNumbers';
import { SlotFields } from './SlotFields';
import { useBookingCalendar } from './useBookingCalendar';

const appointmentSchema = z.object({
  date: z.string(),
  slot: selectionSchema,
  plate: z
    .string()
    .transform(normalizePlate)
    .pipe(createTextSchema({ maxLength: MAX_PLATE_LENGTH })),
  produce: createTextSchema({ maxLength: MAX_PRODUCE_LENGTH }),
  weightKg: createQtySchema('kg'),
  origin: createTextSchema({ emptyValue: undefined }),
  ...certificateFieldSchemas,
});

function createInitialValues({ dates, listSlots }, template = {}) {
  const [, tomorrow] = dates;
  const { slot = null, plate = '', produce = '', weightKg = '' } = template;
  // Documents certify one shipment, so they are copied only when that shipment was not admitted.
  const isSameShipment = ['rejected', 'cancelled'].includes(template.status);
  const isSameDate = isSameShipment && listSlots(template.date).includes(slot);
  return {
    date: isSameDate ? template.date : tomorrow,
    slot,
    plate,
    produce,
    weightKg: trimDecimal(weightKg),
    origin: template.origin ?? '',
    ...createCertificateValues(isSameShipment ? template : {}),
  };
}

/** `route.params.template` is the appointment to book again. */
export function AppointmentFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const calendar = useBookingCalendar();
  const id = useRecordId();
  const form = useForm({
    initialValues: createInitialValues(calendar, route.params?.template),
    schema: appointmentSchema,
    onSubmit: submitAppointment,
  });

  async function submitAppointment({ certImages, originImages, ...fields }) {
    const images = { certImages, originImages };
    const imageUrls = await uploadCertificates(images, business.id);
    await createAppointment({ id, ...fields, ...imageUrls });
    showToast(t('market.submitted'));
    // Replaces this form, and the template's detail if that is beneath it.
    navigation.popTo('AppointmentDetail', { appointmentId: id });
    removeLocalCertificates(images);
  }

  const hasDocuments =
    form.values.certImages.length > 0 && form.values.originImages.length > 0;
  return (
    <FormScreen
      form={form}
      title={t('market.newAppointment')}
      submitLabel={t('market.submit')}
      isSubmitDisabled={!hasDocuments}
    >
      {!isOnline && (
        <Notice tone="warning" message={t('market.needsConnection')} />
      )}
      <SlotFields />
      <PlateField />
      <TextField
        name="produce"
        label={t('market.produce')}
        placeholder={t('market.producePlaceholder')}
      />
      <NumberField
        name="weightKg"
        label={t('market.weight')}
        placeholder="0"
        suffix={formatUnit('kg')}
      />
      <TextField
        name="origin"
        label={t('stock.origin')}
        placeholder={t('traceability.originPlaceholder')}
      />
      <CertificateFields />
      {form.submitCount > 0 && !form.isValid ? (
        <Notice tone="error" message={t('market.formIncomplete')} />
      ) : (
        <Caption>{t('market.documentsHint')}</Caption>
      )}
    </FormScreen>
  );
}
