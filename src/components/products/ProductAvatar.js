import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { IconAvatar } from '../Avatar';
import { BUILT_IN_CATEGORIES } from './categories';

const DEFAULT_AVATAR = { icon: ShoppingBasket, tone: 'neutral' };

/** `product` needs only `name` and, where known, `category`. */
export function ProductAvatar({ product, size }) {
  return (
    <IconAvatar
      size={size}
      {...(BUILT_IN_CATEGORIES.get(product.category) ?? DEFAULT_AVATAR)}
    />
  );
}
