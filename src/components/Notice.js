import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, tones } from '../theme';
import { formatError } from '../utils/formatError';
import { TextButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

/** A message that stays on screen. `action` is `{ label, onPress }`. */
export function Notice({ message, tone = 'info', action }) {
  const isAlert = tone === 'error' || tone === 'warning';
  const Icon = isAlert ? CircleAlert : Info;
  return (
    <Row style={[styles.notice, { backgroundColor: tones[tone].background }]}>
      <Icon size={sizes.icon} color={tones[tone].foreground} />
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="label"
        weight="regular"
        color={tone}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextButton color={tone} {...action} />}
    </Row>
  );
}

export function ErrorNotice({ error, action }) {
  return error ? (
    <Notice tone="error" message={formatError(error)} action={action} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: spacing.md },
});
