import { useId } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radii, sizes, spacing } from '../theme';
import { memoizeControl } from './memoizeControl';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'textInverse',
  secondary: 'primary',
  destructive: 'textInverse',
};

function Gradient() {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        aria-hidden
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primaryHighlight} />
            <Stop offset="0.6" stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** A pill button. `variant` is `primary`, `secondary` or `destructive`. */
export const Button = memoizeControl(function ButtonContent({
  label,
  icon: Icon,
  variant = 'primary',
  isBusy,
  isDisabled,
  style,
  ...props
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && <Gradient />}
      <Row style={styles.content}>
        {isBusy ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          Icon && <Icon size={sizes.icon} color={colors[color]} />
        )}
        <Text variant="name" weight="bold" color={color} align="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
});

export const TextButton = memoizeControl(function TextButtonContent({
  label,
  icon: Icon,
  color = 'info',
  ...props
}) {
  return (
    <Touchable aria-label={label} style={styles.plain} {...props}>
      {Icon && <Icon size={sizes.icon} color={colors[color]} />}
      <Text weight="medium" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
});

export const IconButton = memoizeControl(function IconButtonContent({
  label,
  icon: Icon,
  color = 'textInverse',
  isBusy,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={styles.plain}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon size={sizes.iconLarge} color={colors[color]} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  content: { justifyContent: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  destructive: { backgroundColor: colors.error },
  plain: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
