import {
  calculatePayableCents,
  isIncomingOrder,
} from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import {
  canCollectOrder,
  CollectButton,
} from '../../../components/collections/CollectButton';
import { Footer } from '../../../components/layout/Screen';
import { showError } from '../../../components/overlays/Dialog';
import { Row } from '../../../components/Stack';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { spacing } from '../../../theme';
import {
  promptToConfirmOrder,
  promptToDisputeOrder,
  removeStock,
} from '../linked/linkedOrderActions';
import { getOrderForm } from '../orderForms';
import { formatPaymentAction, recordPayment } from './orderActions';

function AsyncButton({ onPress, ...props }) {
  const action = useAsyncAction(onPress, { onError: showError });
  return (
    <Button isDisabled={action.isRunning} onPress={action.run} {...props} />
  );
}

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
    <Footer>
      <Row>
        {canCollectOrder(order) && (
          <View style={styles.flexible}>
            <CollectButton order={order} />
          </View>
        )}
        {actions.map(action => (
          <AsyncButton
            key={action.label}
            style={[styles.flexible, styles.compact]}
            {...action}
          />
        ))}
      </Row>
    </Footer>
  );
}

// Each button's width follows its label, because equal widths wrap the longer label at 320 wide.
const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1 },
  compact: { paddingHorizontal: spacing.xs },
});
