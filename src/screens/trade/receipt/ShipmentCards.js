import { sumBy } from '@dawnstall/domain/decimal';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import FileBadge from 'lucide-react-native/icons/file-badge';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAppointmentQuery } from '../../../api/appointments';
import { IconAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card, CardBody, RowCard } from '../../../components/Card';
import { FormSheet } from '../../../components/forms/FormLayouts';
import { useForm } from '../../../components/forms/useForm';
import { ListRow } from '../../../components/lists/ListRow';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { isWeightUnit } from '../../../components/products/PackagingFields';
import { ProgressPanel } from '../../../components/ProgressPanel';
import { Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import {
  CertificateFields,
  certificateFieldSchemas,
  createCertificateValues,
  removeLocalCertificates,
  uploadCertificates,
} from '../../../components/traceability/CertificateFields';
import { CertificateTiles } from '../../../components/traceability/CertificateTiles';
import { VehiclePlate } from '../../../components/vehicles/VehiclePlate';
import { useBusiness } from '../../../store/session';
import { joinCaption } from '../../../utils/formatNames';
import { formatQty } from '../../../utils/formatNumbers';

/** The appointment being received, with the weight of `lines` against its estimate. */
export function AppointmentCard({ appointmentId, lines }) {
  const { t } = useTranslation();
  const appointment = useAppointmentQuery(appointmentId).data;
  if (!appointment) {
    return null;
  }
  const { plate, produce, origin, weightKg } = appointment;
  const enteredMilli = sumBy(lines, ({ qty, unit }) =>
    isWeightUnit(unit) ? convertQty(parseQty(qty), unit, 'kg') : 0,
  );
  return (
    <Card>
      <Row isSpread canWrap>
        <VehiclePlate plate={plate} variant="name" />
        <Badge
          label={t('traceability.certificatesAttached')}
          icon={FileBadge}
          tone="success"
        />
      </Row>
      <Text variant="name">{joinCaption(produce, origin)}</Text>
      <ProgressPanel
        label={t('traceability.bookedQty', { qty: formatQty(weightKg, 'kg') })}
        valueLabel={t('traceability.enteredQty', {
          qty: formatQty(serializeQty(enteredMilli), 'kg'),
        })}
        fraction={enteredMilli / parseQty(weightKg)}
        tone="info"
      />
      <Caption>{t('traceability.estimateHint')}</Caption>
    </Card>
  );
}

/** Uploads before it closes, because a stored draft keeps URLs but not local images. */
function CertificateSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const form = useForm({
    initialValues: createCertificateValues(draft),
    schema: z.object(certificateFieldSchemas),
    async onSubmit(values) {
      onClose(await uploadCertificates(values, business.id));
      removeLocalCertificates(values);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('traceability.certificates')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <CertificateFields />
    </FormSheet>
  );
}

export function CertificateCard({ editor: { draft, updateDraft } }) {
  const { t } = useTranslation();

  async function editCertificates() {
    updateDraft(await openOverlay(CertificateSheet, { draft }));
  }

  return (
    <RowCard>
      <ListRow
        leading={<IconAvatar icon={FileBadge} tone="success" />}
        title={t('traceability.certificates')}
        caption={
          draft.replacedOrder
            ? t('traceability.certificatesKept')
            : t('traceability.certificatesHint')
        }
        hasChevron
        onPress={editCertificates}
      />
      {Boolean(draft.certUrl ?? draft.originUrl) && (
        <CardBody>
          <CertificateTiles record={draft} />
        </CardBody>
      )}
    </RowCard>
  );
}
