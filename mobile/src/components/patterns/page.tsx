import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TitleBar, type TitleBarProps } from '@/components/navigation/title-bar';

/** A screen: its title bar over whatever fills the rest. */
export function Page({ children, ...bar }: TitleBarProps & { children: ReactNode }): ReactNode {
  return (
    <View role="main" className="flex-1 bg-page">
      <TitleBar {...bar} />
      {children}
    </View>
  );
}
