import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { memo } from 'react';
import {
  getProduceTint,
  ProduceDrawing,
} from '../../assets/produce/ProduceDrawing';
import { sizes } from '../../theme';
import { Avatar, IconAvatar } from '../Avatar';
import { BUILT_IN_CATEGORIES } from './categories';
import { findMentionedProduceKey } from './matchProduce';

const DEFAULT_AVATAR = { icon: ShoppingBasket, tone: 'neutral' };
const DRAWING_SCALE = 0.875;

const ProduceAvatar = memo(function ProduceAvatarContent({
  produceKey,
  category,
  size,
}) {
  return produceKey ? (
    <Avatar size={size} backgroundColor={getProduceTint(produceKey)}>
      <ProduceDrawing produceKey={produceKey} size={size * DRAWING_SCALE} />
    </Avatar>
  ) : (
    <IconAvatar
      size={size}
      {...(BUILT_IN_CATEGORIES.get(category) ?? DEFAULT_AVATAR)}
    />
  );
});

/** `product` needs only `name` and, where known, `category`. */
export function ProductAvatar({ product, size = sizes.avatar }) {
  return (
    <ProduceAvatar
      produceKey={findMentionedProduceKey(product.name)}
      category={product.category}
      size={size}
    />
  );
}
