import { t } from 'i18next';

/** Returns the label and route of the form that creates an order in `direction`. */
export function getOrderForm(direction) {
  return direction === 'sale'
    ? { label: t('sale.title'), routeName: 'NewSale' }
    : { label: t('purchases.title'), routeName: 'ReceiveStock' };
}

/** Resetting keeps a run of orders from stacking one detail screen on another. */
export function showSavedOrder(navigation, orderId) {
  navigation.reset({
    routes: [
      navigation.getState().routes[0],
      { name: 'OrderDetail', params: { orderId } },
    ],
  });
}
