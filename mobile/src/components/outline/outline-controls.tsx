import { acceptSuggestion, addRoundHole, formatSize, overallMeasures, type Unit } from '@billetwise/core';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '@/components/patterns/columns';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import { MeasureFields } from './measure-fields';
import type { OutlineEditing, Placing } from './use-outline-editing';

const StillCheckbox = memo(Checkbox);

interface Props {
  editing: OutlineEditing;
  unit: Unit;
}

export function OverallSize({ editing, unit }: Props): ReactNode {
  const { tracing } = editing;
  // An image has the proportions right, whatever is wrong with its scale.
  const [even, setEven] = useState(!!tracing.toImage);
  return (
    <>
      <MeasureFields key={String(even)} measures={overallMeasures(tracing, even)} editing={editing} unit={unit} />
      {tracing.suggestion && (
        <Button
          label={`Use ${formatSize(tracing.suggestion.value, unit)} for the thick green line`}
          onPress={() => editing.change(acceptSuggestion(tracing))}
        />
      )}
      {!tracing.unscaled && <StillCheckbox label="Keep proportions" checked={even} onChange={setEven} />}
    </>
  );
}

export const RingButtons = memo(function RingButtons({
  editing: { tracing, change, select, place },
  unit,
}: Props): ReactNode {
  function bore(): void {
    change(addRoundHole(tracing, unit));
    select({ kind: 'hole', ring: tracing.holes.length + 1, index: 0 });
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Add hole" className="grow" onPress={bore} />
      <Button label="Draw hole" className="grow" onPress={() => place({ ring: 'hole', corners: [] })} />
      <Button label="Redraw" className="grow" onPress={() => place({ ring: 'outline', corners: [] })} />
    </View>
  );
});

export function PlacingControls({
  editing,
  placing: { ring, corners },
}: {
  editing: OutlineEditing;
  placing: Placing;
}): ReactNode {
  return (
    <>
      <Text role="status">
        Tap each corner of the {ring} in turn.{' '}
        {corners.length > 0 ? `${corners.length} so far.` : 'Zoom in for fine ones.'}
      </Text>
      <Columns>
        {editing.tracing.outline.length > 0 && <Button label="Cancel" onPress={() => editing.place(undefined)} />}
        <Button label={`Close ${ring}`} variant="primary" disabled={corners.length < 3} onPress={editing.closeRing} />
      </Columns>
    </>
  );
}
