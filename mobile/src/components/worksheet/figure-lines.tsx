import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { FactLine } from '@/components/patterns/fact-line';
import { Panel } from '@/components/ui/panel';
import { FigureHint, FigureValue, useFigurePart, useShownIds } from './figure-value';
import { useShowWorking } from './working-sheet';

const FigureLine = memo(function FigureLine({ id }: { id: string }): ReactNode {
  const showWorking = useShowWorking();
  return (
    <Pressable
      role="button"
      onPress={() => showWorking(id)}
      className="-mb-px min-h-11 justify-center border-b border-hairline px-3 py-2 active:bg-pressed"
    >
      <FactLine label={useFigurePart(id, 'label') ?? ''}>
        <FigureValue id={id} variant="mono" className="ml-auto" />
      </FactLine>
      <FigureHint id={id} />
    </Pressable>
  );
});

/** A panel with a line for each of these figures that has a result. */
export function FigureLines({ title, ids }: { title?: string; ids: readonly string[] }): ReactNode {
  const shown = useShownIds(ids);
  if (shown.length === 0) return null;
  return (
    <Panel flush title={title}>
      {shown.map((id) => (
        <FigureLine key={id} id={id} />
      ))}
    </Panel>
  );
}
