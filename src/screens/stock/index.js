import { ProductFormScreen } from './ProductFormScreen';
import { ReceiveStockScreen } from './ReceiveStockScreen';

export const stockScreens = {
  ProductForm: ProductFormScreen,
  ReceiveStock: ReceiveStockScreen,
};
