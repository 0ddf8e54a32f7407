import type { PressableProps } from 'react-native';
import { switchTo, useScreenName } from '@/lib/navigation';
import type { Tool } from '@/lib/tools';

/** Whether the tool is on screen, and the props of a button that leads to it. */
export function useToolLink({ id }: Tool): [boolean, PressableProps] {
  const current = useScreenName((name) => name === id);
  const state = { 'aria-current': current, accessibilityState: { selected: current } };
  return [current, { role: 'button', onPress: () => switchTo(id), ...state }];
}
