import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Amount } from './Amount';
import { Row } from './Stack';
import { Text } from './Text';

/** A tinted line that shows the live result of what is being typed. */
export function AmountPanel({ label, cents }) {
  return (
    <Row isSpread style={styles.panel}>
      <Text>{label}</Text>
      <Amount cents={cents} variant="title" />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.tint,
    borderRadius: radii.control,
  },
});
