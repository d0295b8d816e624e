import { Text as NativeText, StyleSheet } from 'react-native';
import { typography } from '../theme';
import { formatAmount } from '../utils/formatNumbers';
import { Text } from './Text';

const SMALL_CENTS_VARIANTS = {
  figure: 'heading',
  total: 'title',
  title: 'caption',
};

/** An amount that is never truncated. `hasSmallCents` suits the figure, total and title variants. */
export function Amount({
  cents,
  variant = 'name',
  hasSmallCents = false,
  hasPlusSign = false,
  ...props
}) {
  const text = `${hasPlusSign && cents > 0 ? '+' : ''}${formatAmount(cents)}`;
  return (
    <Text variant={variant} style={styles.amount} {...props}>
      {hasSmallCents ? text.slice(0, -3) : text}
      {hasSmallCents && (
        <NativeText
          style={{
            fontSize: typography[SMALL_CENTS_VARIANTS[variant]].fontSize,
          }}
        >
          {text.slice(-3)}
        </NativeText>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
