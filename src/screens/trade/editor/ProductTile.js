import { pick } from 'es-toolkit';
import { createContext, memo, use } from 'react';
import { memoizeControl } from '../../../components/memoizeControl';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { formatAvailability } from '../../../components/products/ProductPickerSheet';
import { FittedText, Text } from '../../../components/Text';
import { Tile } from '../../../components/TileGrid';
import { sizes } from '../../../theme';
import { formatQty, formatUnitPrice } from '../../../utils/formatNumbers';

const ProductContext = createContext();

const CAPTION_FIELDS = {
  sale: ['defaultPriceCents', 'unit'],
  purchase: ['offInventory', 'onHand', 'unit'],
};

/** A sale's tile shows the selling price, and a purchase's the quantity on hand. */
function formatTileCaption(
  { defaultPriceCents, offInventory, onHand, unit },
  direction,
) {
  if (direction === 'sale') {
    return defaultPriceCents > 0 && formatUnitPrice(defaultPriceCents, unit);
  }
  return offInventory
    ? formatAvailability({ offInventory })
    : formatQty(onHand, unit);
}

const TileCaption = memo(function TileCaptionContent({
  direction,
  ...product
}) {
  const text = formatTileCaption(product, direction);
  return (
    Boolean(text) && (
      <FittedText variant="caption" color="textSecondary">
        {text}
      </FittedText>
    )
  );
});

function ProductSummary({ direction }) {
  const product = use(ProductContext);
  return (
    <>
      <ProductAvatar product={product} size={sizes.avatarSmall} />
      <Text weight="medium" align="center" numberOfLines={2}>
        {product.name}
      </Text>
      <TileCaption
        direction={direction}
        {...pick(product, CAPTION_FIELDS[direction])}
      />
    </>
  );
}

const ProductButton = memoizeControl(function ProductButtonContent({
  direction,
  ...tileProps
}) {
  return (
    <Tile {...tileProps}>
      <ProductSummary direction={direction} />
    </Tile>
  );
});

/** Passes `product` by context, so that a search result renders without the button around it. */
export function ProductTile({ product, ...props }) {
  return (
    <ProductContext value={product}>
      <ProductButton {...props} />
    </ProductContext>
  );
}
