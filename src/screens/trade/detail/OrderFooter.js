import {
  calculatePayableCents,
  isIncomingOrder,
} from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '../../../components/ActionFooter';
import {
  canCollectOrder,
  CollectButton,
} from '../../../components/collections/CollectButton';
import { useCanWrite } from '../../../store/session';
import {
  promptToConfirmOrder,
  promptToDisputeOrder,
  removeStock,
} from '../linked/linkedOrderActions';
import { getOrderForm } from '../orderForms';
import { formatPaymentAction, recordPayment } from './orderActions';

function useFooterActions(order) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTrade = useCanWrite();
  const isAwaitingAnswer = isIncomingOrder(order) && !order.cancelledAt;
  const paymentAction = !order.queueItem &&
    !isAwaitingAnswer &&
    calculatePayableCents(order) > 0 && {
      label: formatPaymentAction(order),
      onPress: () => recordPayment(order),
    };
  if (!canTrade) {
    return compact([paymentAction]);
  }
  if (order.needsStockRemoval) {
    return [
      {
        label: t('linkedTrades.removeStock'),
        onPress: () => removeStock(order.id),
      },
    ];
  }
  if (isAwaitingAnswer) {
    return [
      {
        label: t('linkedTrades.dispute'),
        variant: 'secondary',
        onPress: () => promptToDisputeOrder(order),
      },
      {
        label: t('linkedTrades.confirm'),
        onPress: () => promptToConfirmOrder(order),
      },
    ];
  }
  const orderForm = getOrderForm(order.direction);
  return [
    paymentAction || {
      label: orderForm.label,
      onPress: () => navigation.replace(orderForm.routeName),
    },
  ];
}

export function OrderFooter({ order }) {
  const actions = useFooterActions(order);
  return (
    actions.length > 0 && (
      <ActionFooter
        leading={canCollectOrder(order) && <CollectButton order={order} />}
        actions={actions}
      />
    )
  );
}
