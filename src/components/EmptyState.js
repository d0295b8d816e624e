import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Illustration } from '../assets/Illustration';
import { sizes, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

/**
 * An illustration, what is missing and the next step. `action` holds the props of a `Button`.
 * A short window always gets the `isCompact` size.
 */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact,
}) {
  const { height } = useWindowDimensions();
  const isSmall = isCompact || height < sizes.tallWindow;
  return (
    <View style={[styles.container, isSmall && styles.compact]}>
      {Boolean(illustration) && (
        <Illustration
          name={illustration}
          size={isSmall ? sizes.illustrationSmall : sizes.illustration}
        />
      )}
      <Text
        role="heading"
        variant={isSmall ? 'title' : 'heading'}
        color="primary"
        align="center"
      >
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compact: { gap: spacing.sm, paddingVertical: spacing.lg },
  action: {
    minWidth: '65%',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
