import { OrderDetailScreen } from './detail/OrderDetailScreen';
import { TradeActionItemsScreen } from './linked/TradeActionItemsScreen';
import { ReceiveStockScreen } from './receipt/ReceiveStockScreen';
import { NewSaleScreen } from './sale/NewSaleScreen';

export const tradeScreens = {
  NewSale: NewSaleScreen,
  OrderDetail: OrderDetailScreen,
  ReceiveStock: ReceiveStockScreen,
  TradeActionItems: TradeActionItemsScreen,
};
