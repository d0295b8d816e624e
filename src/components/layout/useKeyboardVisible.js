import { useKeyboardStore } from './keyboardStore';

export function useKeyboardVisible() {
  return useKeyboardStore(state => state.keyboardTop !== null);
}
