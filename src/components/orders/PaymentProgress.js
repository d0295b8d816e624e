import { useTranslation } from 'react-i18next';
import { joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { ProgressPanel } from '../ProgressPanel';

export function PaymentProgress({ order }) {
  const { t } = useTranslation();
  const isPaid = order.dueCents <= 0;
  return (
    <ProgressPanel
      label={joinCaption(
        t('orderDetail.amountPaid', {
          context: order.direction,
          amount: formatAmount(order.paidCents),
        }),
        order.creditedCents > 0 &&
          t('orderDetail.amountCredited', {
            amount: formatAmount(order.creditedCents),
          }),
      )}
      valueLabel={
        isPaid
          ? t('orderDetail.nothingDue')
          : t('orders.amountDue', { amount: formatAmount(order.dueCents) })
      }
      fraction={
        isPaid ? 1 : (order.totalCents - order.dueCents) / order.totalCents
      }
      tone={isPaid ? 'success' : 'warning'}
    />
  );
}
