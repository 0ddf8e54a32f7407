import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { go } from '@/lib/navigation';
import { useCalculations } from '@/providers/records';
import { SavedRow } from './saved-row';

const MOST_RECENT = 3;

export function RecentWork(): ReactNode {
  const recent = useCalculations().slice(0, MOST_RECENT);
  if (recent.length === 0) return null;
  return (
    <Panel
      flush
      title="Recent"
      action={<Button label="See all" variant="ghost" className="-my-1.5 -mr-3" onPress={() => go('Saved')} />}
    >
      <View className="-mb-px">
        {recent.map((calculation) => (
          <SavedRow key={calculation.id} calculation={calculation} />
        ))}
      </View>
    </Panel>
  );
}
