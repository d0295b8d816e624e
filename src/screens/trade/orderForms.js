import { t } from 'i18next';

/** Returns the label and route of the form that creates an order in `direction`. */
export function getOrderForm(direction) {
  return direction === 'sale'
    ? { label: t('sale.title'), routeName: 'NewSale' }
    : { label: t('purchases.title'), routeName: 'ReceiveStock' };
}
