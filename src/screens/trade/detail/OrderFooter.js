import {
  calculatePayableCents,
  isIncomingOrder,
} from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { t } from 'i18next';
import { useOrderQuery } from '../../../api/orders';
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

function createRemovalAction({ id }) {
  return {
    label: t('linkedTrades.removeStock'),
    onPress: () => removeStock(id),
  };
}

function useFooterActions(order) {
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
    return [createRemovalAction(order)];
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

function DefaultFooter({ order }) {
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

/** Confirming the replacement also removes the order's stock, so it is the main action. */
function ReplacedOrderFooter({ order }) {
  const navigation = useNavigation();
  const replacement = useOrderQuery(order.replacedByOrderId).data;
  if (
    !replacement ||
    !isIncomingOrder(replacement) ||
    replacement.cancelledAt
  ) {
    return <DefaultFooter order={order} />;
  }
  return (
    <ActionFooter
      actions={[
        { ...createRemovalAction(order), variant: 'secondary' },
        {
          label: t('orderDetail.openReplacement'),
          onPress: () =>
            navigation.replace('OrderDetail', { orderId: replacement.id }),
        },
      ]}
    />
  );
}

export function OrderFooter({ order }) {
  return useCanWrite() && order.needsStockRemoval && order.replacedByOrderId ? (
    <ReplacedOrderFooter order={order} />
  ) : (
    <DefaultFooter order={order} />
  );
}
