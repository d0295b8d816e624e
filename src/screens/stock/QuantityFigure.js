import { ProductAvatar } from '../../components/products/ProductAvatar';
import { Column, Row } from '../../components/Stack';
import { Caption, FittedText } from '../../components/Text';
import { sizes } from '../../theme';
import { formatQty } from '../../utils/formatNumbers';

/** The large quantity that leads a card. `product` needs `name` and `unit`. */
export function QuantityFigure({
  product,
  label,
  badge,
  qty,
  color = 'primary',
}) {
  return (
    <Row gap="md">
      <ProductAvatar product={product} size={sizes.avatarLarge} />
      <Column isFlexible>
        <Row isSpread canWrap gap="xs">
          <Caption>{label}</Caption>
          {badge}
        </Row>
        <FittedText variant="total" color={color}>
          {formatQty(qty, product.unit)}
        </FittedText>
      </Column>
    </Row>
  );
}
