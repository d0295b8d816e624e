import { StockCountDetailScreen } from './counts/StockCountDetailScreen';
import { StockCountFormScreen } from './counts/StockCountFormScreen';
import { StockCountsScreen } from './counts/StockCountsScreen';
import { LossDetailScreen } from './losses/LossDetailScreen';
import { LossesScreen } from './losses/LossesScreen';
import { LossFormScreen } from './losses/LossFormScreen';
import { LotDetailScreen } from './product/LotDetailScreen';
import { ProductDetailScreen } from './product/ProductDetailScreen';
import { ProductFormScreen } from './ProductFormScreen';

export const stockScreens = {
  LossDetail: LossDetailScreen,
  Losses: LossesScreen,
  LossForm: LossFormScreen,
  LotDetail: LotDetailScreen,
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
  StockCountDetail: StockCountDetailScreen,
  StockCountForm: StockCountFormScreen,
  StockCounts: StockCountsScreen,
};
