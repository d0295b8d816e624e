import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { memoizeControl } from './memoizeControl';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A long `label` is truncated, and the `suffix` after it never is. */
export const Chip = memoizeControl(function ChipContent({
  label,
  suffix,
  icon: Icon,
  isSelected,
  style,
  ...props
}) {
  const color = isSelected ? 'textInverse' : 'primary';
  return (
    <Touchable
      aria-label={suffix ? `${label} ${suffix}` : label}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
      {Boolean(suffix) && (
        <Text variant="label" color={color} style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {Icon && <Icon size={sizes.iconSmall} color={colors[color]} />}
    </Touchable>
  );
});

/** Opens a filter's choices. It shows `valueLabel` instead of `label` while the filter is set. */
export function FilterChip({ label, valueLabel, onPress }) {
  return (
    <Chip
      label={valueLabel || label}
      aria-label={valueLabel ? `${label}: ${valueLabel}` : label}
      icon={ChevronDown}
      isSelected={Boolean(valueLabel)}
      onPress={onPress}
    />
  );
}

/** One choice among `options` (`{ value, label, suffix }`). `isStretched` makes the chips fill the row. */
export function ChoiceChips({
  label,
  options,
  value,
  onChange,
  isStretched,
  isDisabled,
  children,
}) {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={isStretched ? 'xs' : 'sm'}
      canWrap
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          suffix={option.suffix}
          isSelected={option.value === value}
          isDisabled={isDisabled && option.value !== value}
          onPress={() => onChange(option.value)}
          style={isStretched && styles.stretched}
        />
      ))}
      {children}
    </Row>
  );
}

/** One line of chips that scrolls sideways to the screen's edges. */
export function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: sizes.chipWidth,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  selected: {
    backgroundColor: colors.secondary,
    borderColor: colors.secondary,
  },
  suffix: { flexShrink: 0 },
  stretched: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
