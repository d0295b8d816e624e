import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatRemainingQty,
  formatConsignmentName,
} from '../../../components/consignments/consignedProducts';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { Tile } from '../../../components/TileGrid';
import { colors, radii, sizes, spacing, tones } from '../../../theme';
import { joinCaption } from '../../../utils/formatNames';

/** `showsConsignmentName` is for a consignor who has this product in several consignments. */
export function ConsignedTile({
  product,
  showsConsignmentName,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const { consignedLot } = product;
  const consignmentName =
    showsConsignmentName && formatConsignmentName(consignedLot);
  return (
    <Tile
      aria-label={joinCaption(
        product.name,
        consignedLot.consignorName,
        consignmentName,
        formatRemainingQty(consignedLot),
        t('consignments.consigned'),
      )}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, !isSelected && styles.unselected]}
    >
      <Row gap="xs">
        <ProductAvatar product={product} size={sizes.iconLarge} />
        <View style={styles.tag}>
          <Truck size={sizes.iconSmall} color={colors.text} />
        </View>
      </Row>
      <Text weight="medium" align="center" numberOfLines={2}>
        {product.name}
      </Text>
      <Caption color="warning" weight="bold" align="center" numberOfLines={2}>
        {consignedLot.consignorName}
      </Caption>
      {showsConsignmentName && (
        <Caption align="center">{consignmentName}</Caption>
      )}
      <Caption align="center">{formatRemainingQty(consignedLot)}</Caption>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: tones.warning.background },
  unselected: { borderColor: colors.accent },
  tag: {
    padding: spacing.xs,
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
  },
});
