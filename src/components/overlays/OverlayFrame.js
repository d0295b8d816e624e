import { useEffect } from 'react';
import {
  Animated,
  Easing,
  Pressable,
  StyleSheet,
  useAnimatedValue,
} from 'react-native';
import { colors, spacing } from '../../theme';
import { KeyboardAwareView } from '../layout/KeyboardAwareView';
import { useOverlayBack } from '../layout/useHardwareBack';
import { hideToast } from './Toast';

const ENTRANCE_ANIMATION = {
  toValue: 1,
  duration: 160,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};

/** The scrim, entrance and dismissal that sheets and dialogs share. */
export function OverlayFrame({
  role,
  label,
  onDismiss,
  containerStyle,
  style,
  children,
}) {
  const progress = useAnimatedValue(0);
  useOverlayBack(onDismiss);
  useEffect(() => {
    hideToast();
    Animated.timing(progress, ENTRANCE_ANIMATION).start();
  }, [progress]);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [spacing.xl, 0],
  });

  return (
    <>
      <Animated.View style={[styles.scrim, { opacity: progress }]} />
      <KeyboardAwareView style={containerStyle}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role={role}
          aria-label={label}
          aria-modal
          onAccessibilityEscape={() => onDismiss()}
          style={[style, { opacity: progress, transform: [{ translateY }] }]}
        >
          {children}
        </Animated.View>
      </KeyboardAwareView>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
});
