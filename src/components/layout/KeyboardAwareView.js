import { useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { sizes } from '../../theme';
import { useKeyboardStore } from './keyboardStore';

/**
 * Fills the window from its top edge down to the keyboard. `KeyboardAvoidingView` would miss a
 * keyboard that stays open, as it can when a search field opens a form with a focused field.
 */
export function KeyboardAwareView({ style, ...props }) {
  const keyboardTop = useKeyboardStore(state => state.keyboardTop);
  const [height, setHeight] = useState(0);
  const paddingBottom =
    keyboardTop === null ? 0 : Math.max(height - keyboardTop, 0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.view, style, { paddingBottom }]}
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
