import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TitleBar, type TitleBarProps } from '@/components/navigation/title-bar';
import { useKeyboardHeight } from '@/hooks/use-keyboard-height';

interface Props extends TitleBarProps {
  /** Ends at the keyboard, as a searched list must. A `ScrollBody` makes its own room. */
  aboveKeyboard?: boolean;
  children: ReactNode;
}

function KeyboardRoom(): ReactNode {
  return <View style={{ height: useKeyboardHeight() }} />;
}

/** A screen: its title bar over whatever fills the rest. */
export function Page({ aboveKeyboard, children, ...bar }: Props): ReactNode {
  return (
    <View role="main" className="flex-1 bg-page">
      <TitleBar {...bar} />
      {children}
      {aboveKeyboard && <KeyboardRoom />}
    </View>
  );
}
