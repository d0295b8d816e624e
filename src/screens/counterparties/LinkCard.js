import { sumBy } from '@dawnstall/domain/decimal';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { unlinkCounterparty } from '../../api/linkedTrades';
import { createPayment, useReportedPaymentsQuery } from '../../api/payments';
import { IconAvatar } from '../../components/Avatar';
import { TextButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { promptForPayment } from '../../components/orders/paymentActions';
import { PaymentRow } from '../../components/orders/PaymentRow';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useCapability } from '../../store/session';

export function LinkCard({ counterparty: { id, name, payableCents } }) {
  const { t } = useTranslation();
  const canUnlink = useCapability('manageRecords');
  const reports = useReportedPaymentsQuery(id).data?.items ?? [];
  const reservedCents = sumBy(
    reports.filter(({ side }) => side === 'payable'),
    report => report.amountCents,
  );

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

  function reportLumpPayment() {
    return promptForPayment({
      title: t('linkedTrades.report'),
      order: {
        direction: 'purchase',
        totalCents: payableCents,
        paidCents: 0,
        reservedCents,
      },
      savePayment: input =>
        createPayment({ ...input, counterpartyId: id, side: 'payable' }),
    });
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
      {payableCents > reservedCents && (
        <ListRow
          leading={<IconAvatar icon={HandCoins} tone="success" />}
          title={t('linkedTrades.report')}
          caption={t('linkedTrades.reportLumpHint')}
          onPress={reportLumpPayment}
          hasChevron
        />
      )}
    </RowCard>
  );
}
