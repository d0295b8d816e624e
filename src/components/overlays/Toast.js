import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import ToastMessage from 'react-native-toast-message';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { TextButton } from '../Button';
import { useBottomBarsHeight } from '../layout/bottomBars';
import { KeyboardAwareView } from '../layout/KeyboardAwareView';
import { useBottomInset } from '../layout/useBottomInset';
import { Row } from '../Stack';
import { Text } from '../Text';
import { selectActiveOverlay, useOverlayStore } from './overlayStore';

const MAX_SHEET_FOOTER_HEIGHT = 140;
const VISIBILITY_MS = 4_000;
const ACTION_VISIBILITY_MS = 10_000;

/**
 * Confirms a success. `action` (`{ label, onPress }`) offers the next step. Without one, touches
 * reach the screen beneath the toast.
 */
export function showToast(message, action) {
  ToastMessage.show({
    type: 'success',
    text1: message,
    visibilityTime: action ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  ToastMessage.hide();
}

/** Returns the height of the bars in front, so that a toast never covers a main button. */
function useBottomOffset() {
  const bottomInset = useBottomInset();
  const barsHeight = useBottomBarsHeight();
  return useOverlayStore(selectActiveOverlay)
    ? bottomInset + MAX_SHEET_FOOTER_HEIGHT
    : Math.max(bottomInset, barsHeight);
}

function Toast({ message, action }) {
  const marginBottom = useBottomOffset();
  function runAction() {
    hideToast();
    action.onPress();
  }
  return (
    <Row
      testID="toast"
      style={[styles.toast, !action && styles.passive, { marginBottom }]}
    >
      <CircleCheck size={sizes.icon} color={colors.textInverse} />
      <Text variant="label" color="textInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton label={action.label} color="accent" onPress={runAction} />
      )}
    </Row>
  );
}

function renderToast({ isVisible, text1, props }) {
  return isVisible && <Toast message={text1} action={props.action} />;
}

/** The library's own keyboard avoidance works only on iOS. */
export const ToastHost = memo(function ToastHostContent() {
  return (
    <KeyboardAwareView style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.layer}>
        <ToastMessage
          config={{ success: renderToast }}
          position="bottom"
          bottomOffset={spacing.md}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAwareView>
  );
});

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primary,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.lg },
});
