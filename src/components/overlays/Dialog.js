import { t } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { formatError } from '../../utils/formatError';
import { Button } from '../Button';
import { Row } from '../Stack';
import { Text } from '../Text';
import { OverlayFrame } from './OverlayFrame';
import { openOverlay } from './overlayStore';

const TONE_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

function Dialog({
  tone,
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}) {
  const Icon = TONE_ICONS[tone];
  return (
    <OverlayFrame
      role="alertdialog"
      label={title}
      onDismiss={onClose}
      containerStyle={styles.container}
      style={styles.dialog}
    >
      <Row
        gap="md"
        style={[styles.section, { backgroundColor: tones[tone].background }]}
      >
        <Icon size={sizes.iconLarge} color={tones[tone].foreground} />
        <Text role="heading" variant="title" color={tone} style={styles.title}>
          {title}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.section}>
        <Text>{message}</Text>
        {content}
      </ScrollView>
      <Row canWrap style={styles.actions}>
        {cancelLabel !== undefined && (
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={onClose}
            style={styles.button}
          />
        )}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onClose(true)}
          style={styles.button}
        />
      </Row>
    </OverlayFrame>
  );
}

/** Asks `{ title, message, confirmLabel }`. Resolves to whether the user confirmed. */
export async function confirmAction({ isDestructive, ...props }) {
  const defaults = {
    tone: isDestructive ? 'error' : 'warning',
    cancelLabel: t('common.cancel'),
  };
  return Boolean(
    await openOverlay(Dialog, { ...defaults, isDestructive, ...props }),
  );
}

/** Shows `{ title, message }` until the user has read it. */
export function showMessage(props) {
  return openOverlay(Dialog, {
    tone: 'warning',
    confirmLabel: t('common.ok'),
    ...props,
  });
}

export function showError(error, title = t('common.actionFailed')) {
  return showMessage({ tone: 'error', title, message: formatError(error) });
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', alignItems: 'center' },
  dialog: {
    width: '88%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '80%',
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  section: { gap: spacing.md, padding: spacing.lg },
  title: { flex: 1 },
  actions: { padding: spacing.lg, paddingTop: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});
