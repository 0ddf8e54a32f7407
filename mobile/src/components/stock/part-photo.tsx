import {
  boxCorners,
  boxHandles,
  componentModel,
  distanceBetween,
  dragBoxHandle,
  movePoint,
  setPartBox,
  type PartBox,
  type Point,
} from '@billetwise/core';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { PAPER } from '@/components/capture/placed-photo';
import { REACH_PX, type Drag } from '@/components/capture/use-touches';
import { ZoomCanvas } from '@/components/capture/zoom-canvas';
import { useWorksheet } from '@/hooks/use-worksheet';
import type { Photo } from '@/lib/images/photo';
import { colors } from '@/lib/theme';

interface Props {
  photo: Photo;
  box: PartBox;
  /** The side that the user measures. Without one the sizes were printed, and the box only shows what was read. */
  known?: 'length' | 'size';
}

export const PartPhoto = memo(function PartPhoto({ photo, box, known }: Props): ReactNode {
  const sheet = useWorksheet(componentModel);
  const [dragged, setDragged] = useState<PartBox>();
  const grips = useMemo(() => (known ? boxHandles(box) : []), [box, known]);

  function drag(from: Point, pixel: number): Drag | undefined {
    const distances = grips.map((grip) => distanceBetween(grip, from));
    const side = distances.indexOf(Math.min(...distances, REACH_PX * pixel));
    if (side < 0) return undefined;
    let moved = box;
    return {
      move: (to) => setDragged((moved = dragBoxHandle(box, side, movePoint(grips[side], movePoint(to, from, -1))))),
      end(completed) {
        if (completed) sheet.update((inputs) => setPartBox(inputs, moved));
        setDragged(undefined);
      },
    };
  }

  const shown = dragged ?? box;
  const handles = boxHandles(shown);
  const measured = handles.filter((_, side) => side % 2 === (known === 'length' ? 0 : 1));
  return (
    <ZoomCanvas label="The measured box on the image" photo={photo} grips={grips} onDrag={drag}>
      {(pen) => (
        <G stroke={colors.tick} strokeWidth={2}>
          <Path testID="part-box" d={pen.rings([boxCorners(shown)])} fill={colors.tick} fillOpacity={0.12} />
          {known && <Path d={pen.line(measured)} stroke={colors.page} strokeWidth={4} />}
          {known && <Path d={pen.line(measured)} stroke={PAPER} strokeDasharray="6 4" />}
          {known &&
            handles.map((handle, side) => (
              <Path key={side} testID="box-handle" d={pen.dots([handle], 6)} fill={PAPER} />
            ))}
        </G>
      )}
    </ZoomCanvas>
  );
});
