import { StyleSheet } from 'react-native';
import { useBusiness } from '../../store/session';
import { spacing } from '../../theme';
import { Text } from '../Text';

export function BusinessSwitcher() {
  const business = useBusiness();
  return (
    <Text
      variant="name"
      color="textInverse"
      numberOfLines={1}
      style={styles.name}
    >
      {business.name}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, marginLeft: spacing.sm },
});
