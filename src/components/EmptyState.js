import { StyleSheet, View } from 'react-native';
import { Illustration } from '../assets/Illustration';
import { sizes, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

/** An illustration, what is missing and the next step. `action` holds the props of a `Button`. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact,
}) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <Illustration
        name={illustration}
        size={isCompact ? sizes.illustrationSmall : sizes.illustration}
      />
      <Text
        role="heading"
        variant={isCompact ? 'title' : 'heading'}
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
