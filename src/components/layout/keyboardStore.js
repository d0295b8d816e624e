import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

// Android sends only the `Did` events.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

/**
 * `keyboardTop` is the y coordinate of the keyboard in the window, or null while it is hidden.
 * It is shared because a view that mounts while the keyboard is open receives no event.
 */
export const useKeyboardStore = create(() => ({ keyboardTop: null }));

function setKeyboardTop(keyboardTop, event) {
  if (keyboardTop !== useKeyboardStore.getState().keyboardTop) {
    Keyboard.scheduleLayoutAnimation(event);
    useKeyboardStore.setState({ keyboardTop });
  }
}

// With Prefer Cross-Fade Transitions on, iOS reports a hidden keyboard at `screenY` 0.
Keyboard.addListener(SHOW_EVENT, event =>
  setKeyboardTop(event.endCoordinates.screenY || null, event),
);
Keyboard.addListener(HIDE_EVENT, event => setKeyboardTop(null, event));
