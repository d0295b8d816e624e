import { Children, Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme';

export const Divider = memo(function DividerContent({ isInset }) {
  return <View style={[styles.divider, isInset && styles.inset]} />;
});

export function Card({ isPadded = true, style, ...props }) {
  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...props} />
  );
}

/** A card whose children are rows, separated by dividers. */
export function RowCard({ children, ...props }) {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider isInset />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** The padded part of a card that has a heading, tabs or rows. */
export function CardBody({ children }) {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  body: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
  divider: { height: 1, backgroundColor: colors.cardBorder },
  inset: { marginHorizontal: spacing.lg },
});
