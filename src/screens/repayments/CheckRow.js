import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/lists/ListRow';
import { colors, radii, sizes } from '../../theme';

export function CheckRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <View style={[styles.box, isChecked && styles.checked]}>
          {isChecked && (
            <Check
              size={sizes.iconSmall}
              color={colors.textInverse}
              strokeWidth={3}
            />
          )}
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
});
