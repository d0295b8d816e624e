import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { memoizeControl } from '../memoizeControl';
import { Caption, FittedText } from '../Text';
import { Touchable } from '../Touchable';

const MAX_LARGE_TEXT_LENGTH = 8;
const MAX_COMPACT_TEXT_LENGTH = 5;

function selectTextVariant(text, isCompact) {
  const excessLength =
    text.length - (isCompact ? MAX_COMPACT_TEXT_LENGTH : MAX_LARGE_TEXT_LENGTH);
  if (excessLength <= 0) {
    return 'heading';
  }
  return isCompact && excessLength > 1 ? 'label' : 'title';
}

/** Shows one number that the keypad edits. It belongs in a `Row`, whose width the fields share. */
export const KeypadField = memoizeControl(function KeypadFieldContent({
  label,
  text,
  isActive,
  isCompact,
  flex = 1,
  onPress,
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={`${label}: ${text || 0}`}
      onPress={onPress}
      style={[
        styles.field,
        { flex },
        isCompact && styles.compact,
        isActive && styles.active,
      ]}
    >
      <Caption
        color={isActive ? 'textInverse' : 'textSecondary'}
        numberOfLines={1}
      >
        {label}
      </Caption>
      <FittedText
        variant={selectTextVariant(text, isCompact)}
        color={isActive ? 'textInverse' : 'text'}
      >
        {text || '0'}
      </FittedText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  field: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  compact: { paddingLeft: spacing.sm - spacing.xxs, paddingRight: 0 },
  active: { backgroundColor: colors.secondary, borderColor: colors.secondary },
});
