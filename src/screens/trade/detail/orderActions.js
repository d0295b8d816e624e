import {
  assertOrderCancellable,
  isReceivedOrder,
  isSharedOrder,
} from '@dawnstall/domain/orders';
import { t } from 'i18next';
import { cancelOrder, payOrder } from '../../../api/orders';
import { promptForPayment } from '../../../components/orders/paymentActions';
import { confirmAction, showError } from '../../../components/overlays/Dialog';
import { showToast } from '../../../components/overlays/Toast';
import { formatAmount } from '../../../utils/formatNumbers';
import { getOrderForm } from '../orderForms';

export function formatPaymentAction(order) {
  return isReceivedOrder(order)
    ? t('linkedTrades.report')
    : t('payments.record', { context: order.direction });
}

export function recordPayment(order) {
  return promptForPayment({
    title: formatPaymentAction(order),
    order,
    savePayment: input => payOrder(order.id, input),
  });
}

async function offerCreditNote(order, navigation) {
  const isAccepted = await confirmAction({
    title: t('orderDetail.correctFailed'),
    message: t('orderDetail.creditInstead'),
    confirmLabel: t('creditNotes.title'),
  });
  if (isAccepted) {
    navigation.navigate('CreditNoteForm', { orderId: order.id });
  }
}

/** Refuses an order that cannot be replaced before the user has typed the correction. */
export async function openCorrectionForm(order, navigation, { canCredit }) {
  try {
    // A correction releases the order's payments before it cancels the order.
    assertOrderCancellable({ ...order, paidCents: 0 });
    navigation.navigate(getOrderForm(order.direction).routeName, {
      replacesOrderId: order.id,
    });
  } catch (error) {
    await (canCredit && error.code === 'order_has_credits'
      ? offerCreditNote(order, navigation)
      : showError(error, t('orderDetail.correctFailed')));
  }
}

export async function confirmAndCancelOrder(order) {
  try {
    assertOrderCancellable(order);
    const isConfirmed = await confirmAction({
      title: t('orderDetail.cancelTitle'),
      message: t('orderDetail.cancelMessage', {
        context: isSharedOrder(order) ? 'shared' : order.direction,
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
