import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextWidth } from '@/hooks/use-text-width';

/** Lays its children side by side, each at least `least` wide, and wraps them as the text grows. */
export function Columns({ least = 128, children }: { least?: number; children: ReactNode }): ReactNode {
  const flexBasis = useTextWidth(least);
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} className="max-w-full grow" style={{ flexBasis }}>
            {child}
          </View>
        ))}
    </View>
  );
}
