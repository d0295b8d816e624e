import { clamp } from 'es-toolkit';
import { useRef } from 'react';
import { Animated, StyleSheet, useAnimatedValue, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch or double tap to zoom, and drag to pan. Unzoomed, a swipe calls `onSwipe(1 or -1)`. */
export function ZoomView({ onSwipe, children }) {
  const layoutRef = useRef({ width: 0, height: 0 });
  const transformRef = useRef({ scale: 1, x: 0, y: 0 });
  const animatedScale = useAnimatedValue(1);
  const translateX = useAnimatedValue(0);
  const translateY = useAnimatedValue(0);

  function updateTransform({ scaleChange = 1, changeX = 0, changeY = 0 }) {
    const previous = transformRef.current;
    const scale = clamp(previous.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (layoutRef.current.width * (scale - 1)) / 2;
    const maxY = (layoutRef.current.height * (scale - 1)) / 2;
    const x = clamp(previous.x + changeX, -maxX, maxX);
    const y = clamp(previous.y + changeY, -maxY, maxY);
    transformRef.current = { scale, x, y };
    animatedScale.setValue(scale);
    translateX.setValue(x);
    translateY.setValue(y);
  }

  const isZoomed = () => transformRef.current.scale > 1;
  const gesture = useSimultaneousGestures(
    usePinchGesture({ onUpdate: updateTransform }),
    usePanGesture({
      maxPointers: 1,
      onUpdate: updateTransform,
      onDeactivate({ translationX, canceled }) {
        if (
          !canceled &&
          !isZoomed() &&
          Math.abs(translationX) > MIN_SWIPE_DISTANCE
        ) {
          onSwipe(-Math.sign(translationX));
        }
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: MIN_SWIPE_DISTANCE,
      onActivate: () =>
        updateTransform({
          scaleChange: isZoomed() ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE,
        }),
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          layoutRef.current = nativeEvent.layout;
        }}
        style={styles.frame}
      >
        <Animated.View
          style={[
            styles.frame,
            {
              transform: [
                { translateX },
                { translateY },
                { scale: animatedScale },
              ],
            },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
