import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { unlinkCounterparty } from '../../api/linkedTrades';
import { useReportedPaymentsQuery } from '../../api/payments';
import { IconAvatar } from '../../components/Avatar';
import { TextButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { PaymentRow } from '../../components/orders/PaymentRow';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useCanWrite } from '../../store/session';

export function LinkCard({ counterparty: { id, name } }) {
  const { t } = useTranslation();
  const canUnlink = useCanWrite('manageRecords');
  const reports = useReportedPaymentsQuery(id).data?.items ?? [];

  async function confirmAndUnlink() {
    const isConfirmed = await confirmAction({
      title: t('linkedTrades.unlinkTitle', { name }),
      message: t('linkedTrades.unlinkMessage'),
      confirmLabel: t('linkedTrades.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unlinkCounterparty(id);
      showToast(t('linkedTrades.unlinked', { name }));
    }
  }

  const unlinking = useAsyncAction(confirmAndUnlink, { onError: showError });
  return (
    <RowCard>
      <ListRow
        leading={<IconAvatar icon={Link} tone="info" />}
        title={t('linkedTrades.linked')}
        caption={t('linkedTrades.linkedHint')}
      >
        {canUnlink && (
          <TextButton
            label={t('linkedTrades.unlink')}
            isDisabled={unlinking.isRunning}
            onPress={unlinking.run}
          />
        )}
      </ListRow>
      {reports.map(payment => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </RowCard>
  );
}
