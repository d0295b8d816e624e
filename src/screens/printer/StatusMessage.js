import { StyleSheet } from 'react-native';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** A picture (`children`) above a `title` and what to do next. */
export function StatusMessage({ title, message, children }) {
  return (
    <Column gap="md" style={styles.container}>
      {children}
      <Text role="heading" variant="heading" color="primary" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: spacing.lg },
});
