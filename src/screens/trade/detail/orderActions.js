import { assertOrderCancellable } from '@dawnstall/domain/orders';
import { t } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { cancelOrder, payOrder } from '../../../api/orders';
import { confirmAction, showError } from '../../../components/overlays/Dialog';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { showToast } from '../../../components/overlays/Toast';
import { formatAmount } from '../../../utils/formatNumbers';
import { PaymentSheet } from '../PaymentSheet';

const MANUAL_PAYMENT_METHODS = ['cash', 'wechat', 'alipay', 'bank', 'other'];

export async function recordPayment(order) {
  const id = createUuid();
  const payment = await openOverlay(PaymentSheet, {
    title: t('payments.record', { context: order.direction }),
    order,
    methods: MANUAL_PAYMENT_METHODS,
    initialTender: { method: 'cash', amountCents: order.dueCents },
    saveTender: tender => payOrder(order.id, { id, ...tender }),
  });
  if (payment) {
    const amount = formatAmount(payment.amountCents);
    showToast(
      payment.allocatedCents > 0
        ? t('payments.recorded', { amount })
        : t('payments.recordedAsPrepayment', {
            amount,
            context: order.direction,
          }),
    );
  }
}

export async function confirmAndCancelOrder(order) {
  try {
    assertOrderCancellable(order);
    const isConfirmed = await confirmAction({
      title: t('orderDetail.cancelTitle'),
      message: t('orderDetail.cancelMessage', {
        context: order.direction,
        amount: formatAmount(order.totalCents),
      }),
      confirmLabel: t('orderDetail.cancel'),
      cancelLabel: t('orderDetail.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelOrder(order.id);
      showToast(t('orderDetail.cancelled'));
    }
  } catch (error) {
    await showError(error, t('orderDetail.cancelFailed'));
  }
}
