import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme';

/** A goods line or crate type, above its `DraftCreditRow`s. `rowProps` go to `ListRow`. */
export function CreditTargetCard({ children, ...rowProps }) {
  return (
    <Card isPadded={false}>
      <ListRow {...rowProps}>
        {rowProps.onPress && (
          <CirclePlus size={sizes.iconLarge} color={colors.info} />
        )}
      </ListRow>
      {children}
    </Card>
  );
}

/** `cents` is undefined while the draft cannot be valued. */
export function DraftCreditRow({ label, cents, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Pencil size={sizes.iconSmall} color={colors.secondary} />
      <Text variant="label" color="primary" style={styles.label}>
        {label}
      </Text>
      {cents !== undefined && <Amount cents={-cents} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.tint,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
});
