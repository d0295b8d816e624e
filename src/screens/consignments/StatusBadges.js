import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const STATUS_TONES = {
  open: 'info',
  closed: 'warning',
  changed: 'warning',
  unpaid: 'warning',
  settled: 'success',
  voided: 'neutral',
};
const CONFIRMATION_TONES = {
  pending: 'warning',
  disputed: 'error',
  confirmed: 'success',
};

function deriveDisplayStatus({ status, needsSettlement, dueCents }) {
  if (status !== 'settled') {
    return status;
  }
  if (needsSettlement) {
    return 'changed';
  }
  return dueCents ? 'unpaid' : 'settled';
}

export function ConsignmentStatusBadge({ consignment }) {
  const { t } = useTranslation();
  const status = deriveDisplayStatus(consignment);
  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={t(`consignments.statuses.${status}`)}
    />
  );
}

/** `status` is null while the consignor cannot see the settlement in the app. */
export function ConfirmationBadge({ status }) {
  const { t } = useTranslation();
  return (
    status && (
      <Badge
        tone={CONFIRMATION_TONES[status]}
        label={t(`consignments.confirmationStatuses.${status}`)}
      />
    )
  );
}
