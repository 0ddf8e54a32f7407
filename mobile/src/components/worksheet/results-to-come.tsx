import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Placeholder } from '@/components/patterns/placeholder';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { toolOfType } from '@/lib/tools';
import { useTwoColumns } from './tool-body';

/** Says what an empty column of results is for. A phone has no such column. */
export function ResultsToCome({ text }: { text: string }): ReactNode {
  const sheet = useWorksheet();
  const beside = useTwoColumns();
  if (!useWatch(sheet, ({ outcome }) => beside && outcome.figures.length === 0)) return null;
  return (
    <View className="min-h-64 rounded-panel border border-hairline">
      <Placeholder icon={toolOfType(sheet.model.type)?.icon} title="Results show here as you type" text={text} />
    </View>
  );
}
