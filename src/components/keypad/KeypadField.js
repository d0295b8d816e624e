import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_LARGE_TEXT_LENGTH = 8;

/** Shows one number that the keypad edits. It belongs in a `Row`, whose width the fields share. */
export function KeypadField({ label, text, isActive, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={`${label}: ${text || 0}`}
      onPress={onPress}
      style={[styles.field, isActive && styles.active]}
    >
      <Caption
        color={isActive ? 'textInverse' : 'textSecondary'}
        numberOfLines={1}
      >
        {label}
      </Caption>
      <Text
        variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'title' : 'heading'}
        color={isActive ? 'textInverse' : 'text'}
      >
        {text || '0'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  active: { backgroundColor: colors.secondary, borderColor: colors.secondary },
});
