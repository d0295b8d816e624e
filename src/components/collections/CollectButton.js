import { isSharedOrder } from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

/** True for an open sale, and for an open purchase that its seller has in the app too. */
export function canCollectOrder(order) {
  return (
    order.dueCents > 0 &&
    !order.queueItem &&
    !order.cancelledAt &&
    !order.isAltered &&
    (order.direction === 'sale' || isSharedOrder(order))
  );
}

/** Opens the order's pending collection, or starts one. Renders nothing unless `canCollectOrder`. */
export function CollectButton({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!canCollectOrder(order)) {
    return null;
  }
  const pendingPayment = order.paymentAttempts.find(
    ({ source, status }) => source === 'provider' && status === 'pending',
  );
  return pendingPayment ? (
    <Button
      label={t('collections.openRequest')}
      variant="secondary"
      onPress={() =>
        navigation.navigate('CollectionDetail', {
          collectionId: pendingPayment.id,
        })
      }
    />
  ) : (
    <Button
      label={t('collections.collect', { context: order.direction })}
      variant="secondary"
      onPress={() =>
        navigation.navigate('NewCollection', { orderId: order.id })
      }
    />
  );
}
