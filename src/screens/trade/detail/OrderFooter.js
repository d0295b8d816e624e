import {
  calculatePayableCents,
  isIncomingOrder,
} from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '../../../components/ActionFooter';
import {
  canCollectOrder,
  CollectButton,
} from '../../../components/collections/CollectButton';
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
  if (order.needsStockRemoval) {
    return [
      {
        label: t('linkedTrades.removeStock'),
        onPress: () => removeStock(order.id),
      },
    ];
  }
  if (isIncomingOrder(order) && !order.cancelledAt) {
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
    !order.queueItem && calculatePayableCents(order) > 0
      ? {
          label: formatPaymentAction(order),
          onPress: () => recordPayment(order),
        }
      : {
          label: orderForm.label,
          onPress: () => navigation.replace(orderForm.routeName),
        },
  ];
}

export function OrderFooter({ order }) {
  const actions = useFooterActions(order);
  return (
    <ActionFooter
      leading={canCollectOrder(order) && <CollectButton order={order} />}
      actions={actions}
    />
  );
}
