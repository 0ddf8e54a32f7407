import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

/** A label with its value at the right, or under it where the two do not fit. */
export function FactLine({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text tone="quiet" className="shrink">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="mono" className="shrink">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}
