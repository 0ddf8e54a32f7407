import { whatIsMissing } from '@billetwise/core';
import { memo, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';
import { FigureValue, useFigurePart, useShownIds } from './figure-value';
import { useShowWorking } from './working-sheet';

const Reading = memo(function Reading({ id, first }: { id: string; first: boolean }): ReactNode {
  const showWorking = useShowWorking();
  return (
    <Pressable
      role="button"
      onPress={() => showWorking(id)}
      className="justify-between rounded-control px-2 py-2 active:bg-pressed"
    >
      <Text variant="label">{useFigurePart(id, 'label')}</Text>
      <FigureValue id={id} variant={first ? 'figure' : 'monoLarge'} tone={first ? 'brass' : 'ink'} />
    </Pressable>
  );
});

function Awaiting({ reason }: { reason?: string }): ReactNode {
  const missing = useWatch(useWorksheet(), ({ outcome }) => whatIsMissing(outcome));
  return (
    <View className="min-h-16.5 justify-center gap-1 px-4 py-2">
      <Text variant="label">No result yet</Text>
      <Text numberOfLines={2}>{reason ?? missing}</Text>
    </View>
  );
}

/** The figures that stay in sight while the user types. The first that has a result is the headline. */
export function Readout({ ids, awaiting }: { ids: readonly string[]; awaiting?: string }): ReactNode {
  const shown = useShownIds(ids);
  if (shown.length === 0) return <Awaiting reason={awaiting} />;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-2"
    >
      {shown.map((id, place) => (
        <Reading key={id} id={id} first={place === 0} />
      ))}
    </ScrollView>
  );
}
