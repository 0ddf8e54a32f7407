import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** Keeps screen readers and the Tab key out of content that is covered or off screen. */
export function OutOfReach({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return (
    <View className="flex-1" collapsable={false} aria-hidden={when} {...Platform.select({ web: { inert: when } })}>
      {children}
    </View>
  );
}
