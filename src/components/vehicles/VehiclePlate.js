import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';
import { formatPlate } from './formatPlate';

/** Draws `plate` like a truck's yellow number plate. `variant` is a text variant. */
export function VehiclePlate({ plate, variant }) {
  return (
    <View style={styles.plate}>
      <View style={styles.outline}>
        <Text variant={variant} align="center" style={styles.text}>
          {formatPlate(plate)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexShrink: 1,
    padding: spacing.xxs,
    backgroundColor: colors.accent,
    borderRadius: radii.control,
  },
  outline: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: 1.5,
    borderColor: colors.text,
    borderRadius: radii.control - spacing.xxs,
  },
  text: { letterSpacing: 1 },
});
