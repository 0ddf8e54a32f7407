import { findOutlineFault, type Tracing, type Unit } from '@billetwise/core';
import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/patterns/notice';
import { Text } from '@/components/ui/text';
import type { Photo } from '@/lib/images/photo';
import { OutlineCanvas } from './outline-canvas';
import { OverallSize, PlacingControls, RingButtons } from './outline-controls';
import { PartControls } from './part-controls';
import { useOutlineEditing } from './use-outline-editing';

interface Props {
  /** Plain contours in millimetres, or a tracing of `photo`. With no outline yet, the user taps one out. */
  contours: Tracing;
  onChange: (contours: Tracing) => void;
  unit: Unit;
  photo?: Photo;
  /** A standard shape has size fields of its own. */
  hideOverallSize?: boolean;
}

export const OutlineEditor = memo(function OutlineEditor({
  contours,
  onChange,
  unit,
  photo,
  hideOverallSize,
}: Props): ReactNode {
  const editing = useOutlineEditing(contours, onChange);
  const { selected, placing } = editing;
  // While a size is typed, the digits go first and the picture follows.
  const deferred = useDeferredValue(editing);
  const drawn = editing.typed && !placing ? deferred : editing;
  const fault = useMemo(() => (placing ? undefined : findOutlineFault(drawn.tracing)), [drawn.tracing, placing]);
  const hint = contours.unscaled
    ? 'Type one size that you know: either of these, or tap an edge or a hole.'
    : 'Drag a point, or tap a point, an edge or a hole to change it.';
  return (
    <View className="gap-3">
      <OutlineCanvas editing={drawn} unit={unit} photo={contours.toImage && photo} faultAt={fault?.at} />
      {fault && <Notice tone="error" text={`No result: ${fault.cause}.${fault.at ? ' The place is circled.' : ''}`} />}
      {placing ? (
        <PlacingControls editing={editing} placing={placing} />
      ) : (
        <>
          {selected ? (
            <PartControls editing={editing} part={selected} unit={unit} />
          ) : (
            <Text variant="small">{hint}</Text>
          )}
          {!hideOverallSize && <OverallSize editing={editing} unit={unit} />}
          <RingButtons editing={drawn} unit={unit} />
        </>
      )}
    </View>
  );
});
