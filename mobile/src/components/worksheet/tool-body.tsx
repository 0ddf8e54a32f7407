import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '@/components/patterns/scroll-body';
import { useWide } from '@/hooks/use-wide';

/** Inputs over results on a phone, and beside them on a wide screen. */
export function ToolBody({ inputs, results }: { inputs: ReactNode; results: ReactNode }): ReactNode {
  const wide = useWide();
  const column = wide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <ScrollBody broad>
      <View className={wide ? 'flex-row items-start gap-4' : 'gap-3'}>
        <View className={column}>{inputs}</View>
        <View className={column}>{results}</View>
      </View>
    </ScrollBody>
  );
}
