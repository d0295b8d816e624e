import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { useScaledWidth } from './fontScale';
import { Touchable } from './Touchable';

/** Lays out `Tile` children three to a row, or two with large text. */
export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/** A tile without its grid cell. */
export function TileButton({ isSelected, style, ...props }) {
  return (
    <Touchable
      style={[styles.tile, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

export function Tile(props) {
  const width = useScaledWidth() < sizes.narrowWindow ? '50%' : '33.33%';
  return (
    <View style={[styles.cell, { width }]}>
      <TileButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
});
