import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { Amount } from './Amount';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** Figures side by side, each `{ label, cents or text, color, hasPlusSign, onPress }`. Long ones wrap. */
export function FigureStrip({ figures }) {
  return (
    <View style={styles.clip}>
      <View style={styles.strip}>
        {figures
          .filter(Boolean)
          .map(({ label, cents, text, color, hasPlusSign, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.figure}>
              <Caption>{label}</Caption>
              {text === undefined ? (
                <Amount
                  cents={cents}
                  variant="title"
                  color={color}
                  hasPlusSign={hasPlusSign}
                  hasSmallCents
                />
              ) : (
                <Text variant="title" color={color}>
                  {text}
                </Text>
              )}
            </Touchable>
          ))}
      </View>
    </View>
  );
}

// Every figure has a left border; the negative margin clips that of the first on each line.
const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    columnGap: spacing.xs,
    marginLeft: -spacing.md - 1,
  },
  figure: {
    flexGrow: 1,
    minHeight: sizes.target,
    gap: spacing.xxs,
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderColor: colors.cardBorder,
  },
});
