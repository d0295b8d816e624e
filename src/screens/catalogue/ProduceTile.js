import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import { Caption, TileLabel } from '../../components/Text';
import { Tile } from '../../components/TileGrid';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatUnit } from '../../utils/formatNumbers';

export function ProduceTile({ product, isSelected, onPress }) {
  return (
    <Tile
      role="checkbox"
      aria-checked={isSelected}
      aria-label={product.name}
      onPress={onPress}
      isSelected={isSelected}
      style={styles.tile}
    >
      <ProductAvatar product={product} size={sizes.avatarLarge} />
      <TileLabel label={product.name} align="center" style={styles.name} />
      <Caption>{formatUnit(product.unit)}</Caption>
      {isSelected && (
        <View style={styles.checkMark}>
          <Check
            size={sizes.iconSmall}
            color={colors.textInverse}
            strokeWidth={3}
          />
        </View>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.xxs },
  name: { marginTop: spacing.xs },
  checkMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
