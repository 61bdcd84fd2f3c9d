import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the open keyboard's height, or 0. It covers the window, which neither platform resizes. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
