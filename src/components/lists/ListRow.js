import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { useFontScale } from '../fontScale';
import { Column, Row } from '../Stack';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_TEXT_WIDTH = 96;

/** The style of text that fills a wrapping row, and moves its neighbour down before it gets narrow. */
export function useFlexibleTextStyle(minWidth = MIN_TEXT_WIDTH) {
  return [styles.text, { flexBasis: minWidth * useFontScale() }];
}

/** Shows `trailing` beside `children`, or beneath them when that would leave them too narrow. */
export function SplitRow({ trailing, minTextWidth, children }) {
  const textStyle = useFlexibleTextStyle(minTextWidth);
  return (
    <View style={styles.split}>
      <Column gap="xxs" style={textStyle}>
        {children}
      </Column>
      {trailing && (
        <Column gap="xxs" style={styles.trailing}>
          {trailing}
        </Column>
      )}
    </View>
  );
}

/** A row: `leading` avatar, `title` over `caption` or `badge`, and `children` on the right. */
export function ListRow({
  leading,
  title,
  caption,
  badge,
  hasChevron,
  minTextWidth,
  children,
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {leading}
      <Column isFlexible>
        <SplitRow trailing={children} minTextWidth={minTextWidth}>
          <Text variant="name" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(caption) && <Caption>{caption}</Caption>}
          {badge && <Row>{badge}</Row>}
        </SplitRow>
      </Column>
      {hasChevron && (
        <ChevronRight size={sizes.icon} color={colors.textSecondary} />
      )}
    </Touchable>
  );
}

/** A label with its value, given as `value` text or as `children`. */
export function DetailRow({ label, value, children }) {
  const labelStyle = useFlexibleTextStyle();
  return (
    <View style={styles.split}>
      <Text color="textSecondary" style={labelStyle}>
        {label}
      </Text>
      {children ?? (
        <Text weight="medium" align="right">
          {value}
        </Text>
      )}
    </View>
  );
}

export function SectionHeading({ title, style, children }) {
  return (
    <Row isSpread style={[styles.heading, style]}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  split: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end' },
  heading: { paddingHorizontal: spacing.xxs },
});
