import { cx } from 'class-variance-authority';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Awaiting } from './awaiting';
import { FigureValue, useFigurePart, useShownIds } from './figure-value';
import { useShowWorking } from './working-sheet';

const Reading = memo(function Reading({ id, headline }: { id: string; headline?: boolean }): ReactNode {
  const showWorking = useShowWorking();
  return (
    <Pressable
      role="button"
      onPress={() => showWorking(id)}
      className={cx('justify-between rounded-control p-2 active:bg-pressed', headline ? 'shrink' : 'h-full')}
    >
      <Text variant="label">{useFigurePart(id, 'label')}</Text>
      <FigureValue id={id} variant={headline ? 'figure' : 'monoLarge'} tone={headline ? 'brass' : 'ink'} />
    </Pressable>
  );
});

/**
 * Shows as many of its children as fit whole, since a cut "1000" reads as "10". The others wrap out of sight, in the
 * same layout pass. The row starts well off to the left, so that a child is never squeezed to make it fit.
 */
function AsManyAsFit({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1 overflow-hidden web:[overflow:clip]">
      <View className="absolute inset-y-0 -left-96 right-0 flex-row flex-wrap">
        <View className="h-full w-96" />
        {children}
      </View>
    </View>
  );
}

/**
 * The figures that stay in sight while the user types. The first that has a result is the headline. The others show
 * where there is room, so the page must list them too.
 */
export function Readout({ ids, awaiting }: { ids: readonly string[]; awaiting?: string }): ReactNode {
  const [first, ...others] = useShownIds(ids);
  if (!first) return <Awaiting reason={awaiting} />;
  return (
    <View testID="readout" className="min-h-16.5 flex-row pl-2">
      <Reading headline id={first} />
      <AsManyAsFit>
        {others.map((id) => (
          <Reading key={id} id={id} />
        ))}
      </AsManyAsFit>
    </View>
  );
}
