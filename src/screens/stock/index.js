import { ProductFormScreen } from './ProductFormScreen';

export const stockScreens = {
  ProductForm: ProductFormScreen,
};
