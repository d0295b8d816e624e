import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatConsignor,
  formatRemainingQty,
  formatTruckName,
} from '../../../components/consignments/consignedProducts';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { Tile } from '../../../components/TileGrid';
import { colors, radii, sizes, spacing, tones } from '../../../theme';
import { joinCaption } from '../../../utils/formatNames';

/** `showsTruck` is for a consignor who has this product on several trucks. */
export function ConsignedTile({ product, showsTruck, isSelected, onPress }) {
  const { t } = useTranslation();
  const { consignedLot } = product;
  const truckName = showsTruck && formatTruckName(consignedLot);
  return (
    <Tile
      aria-label={joinCaption(
        product.name,
        formatConsignor(consignedLot),
        truckName,
        formatRemainingQty(consignedLot),
      )}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, !isSelected && styles.unselected]}
    >
      <View style={styles.tag}>
        <Text
          variant="chip"
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t('consignments.consigned')}
        </Text>
      </View>
      <Row gap="xs">
        <ProductAvatar product={product} size={sizes.iconLarge} />
        <Text weight="medium" numberOfLines={2}>
          {product.name}
        </Text>
      </Row>
      <Caption color="warning" weight="medium" align="center" numberOfLines={2}>
        {consignedLot.consignorName}
      </Caption>
      {showsTruck && <Caption align="center">{truckName}</Caption>}
      <Caption align="center">{formatRemainingQty(consignedLot)}</Caption>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: 0, backgroundColor: tones.warning.background },
  unselected: { borderColor: colors.accent },
  tag: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.accent,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
});
