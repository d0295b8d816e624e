import { OrderDetailScreen } from './detail/OrderDetailScreen';
import { NewSaleScreen } from './sale/NewSaleScreen';

export const tradeScreens = {
  NewSale: NewSaleScreen,
  OrderDetail: OrderDetailScreen,
};
