import { useEffect, useRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { sizes } from '../../theme';

/** Fills the window above the keyboard. Edge-to-edge Android needs the padding as iOS does. */
export function KeyboardAwareView({ style, ...props }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.view, style]}
      {...props}
    />
  );
}

function revealFocusedInput(scrollView, viewport) {
  if (!Keyboard.isVisible()) {
    return;
  }
  // The callback runs only when the input is a descendant of this scroll view.
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scrollView.getInnerViewRef(),
    (_left, top, _width, height) => {
      const minOffset = top + height + sizes.target - viewport.height;
      if (minOffset > viewport.offset) {
        scrollView.scrollTo({ y: minOffset });
      }
    },
  );
}

/** Keeps the focused field, with the error beneath it, in view above the keyboard. */
export function KeyboardAwareScrollView(props) {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  // iOS resizes the view before this event, and Android after it, so both trigger the check.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollRef.current, viewportRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput(scrollRef.current, viewportRef.current);
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
