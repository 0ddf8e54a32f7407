import { useKeyboardState } from 'react-native-keyboard-controller';

/** How much of the screen's foot the keyboard covers. Always 0 in a browser, which makes room by itself. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
