import {
  composeAffine,
  distanceBetween,
  fitContours,
  fitImage,
  formatSize,
  gridStepMm,
  gripOfPart,
  movePart,
  movePoint,
  partAt,
  partToDrag,
  ringsOf,
  snapToGrid,
  stepPart,
  type PixelSize,
  type Point,
  type Tracing,
  type Unit,
} from '@billetwise/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Path } from 'react-native-svg';
import { REACH_PX, type Drag } from '@/components/capture/use-touches';
import { ZoomCanvas } from '@/components/capture/zoom-canvas';
import { IconButton } from '@/components/ui/icon-button';
import type { Photo } from '@/lib/images/photo';
import { colors } from '@/lib/theme';
import { OutlineOverlay } from './outline-overlay';
import type { OutlineEditing } from './use-outline-editing';

const GRID_PX = 14;
/** On a blank sheet, points land on round numbers about this far apart. On a photo they follow the finger. */
const SNAP_PX = 3;
/** Small, so that the last corner of a thin wall is not taken for the first. */
const CLOSE_PX = 6;

interface Props {
  editing: OutlineEditing;
  unit: Unit;
  photo?: Photo;
  faultAt?: Point;
}

function Tools({ editing: { tracing, selected, placing, canUndo, select, undo } }: Pick<Props, 'editing'>): ReactNode {
  const step = (by: 1 | -1): void => select(stepPart(tracing, selected, by));
  return (
    <>
      <IconButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={undo} onPressIn={Keyboard.dismiss} />
      <IconButton label="Select previous" icon={ChevronLeft} disabled={!!placing} onPress={() => step(-1)} />
      <IconButton label="Select next" icon={ChevronRight} disabled={!!placing} onPress={() => step(1)} />
    </>
  );
}

export const OutlineCanvas = memo(function OutlineCanvas({ editing, unit, photo, faultAt }: Props): ReactNode {
  const { tracing, selected, placing } = editing;
  // A drag redraws only this canvas. The results and the 3D bar follow when it ends.
  const [dragged, setDragged] = useState<Tracing>();
  const fit = useCallback(
    (canvas: PixelSize) =>
      photo && tracing.toImage ? composeAffine(fitImage(photo, canvas), tracing.toImage) : fitContours(tracing, canvas),
    [photo, tracing],
  );
  const grips = useMemo(
    () => (placing ? [] : [...ringsOf(tracing).flat(), ...(selected ? [gripOfPart(tracing, selected)] : [])]),
    [tracing, selected, placing],
  );
  const snap = (point: Point, pixel: number): Point =>
    photo ? point : snapToGrid(point, gridStepMm(SNAP_PX * pixel, unit));

  function caption(pixel: number): string | undefined {
    if (placing?.corners.length === 0) return 'Tap the first corner';
    return photo || tracing.unscaled ? undefined : `Grid ${formatSize(gridStepMm(GRID_PX * pixel, unit), unit)}`;
  }

  function tap(at: Point, pixel: number): void {
    if (!placing) return editing.select(partAt(tracing, at, REACH_PX * pixel));
    const { corners } = placing;
    if (corners.length >= 3 && distanceBetween(at, corners[0]) <= CLOSE_PX * pixel) editing.closeRing();
    else editing.place({ ...placing, corners: [...corners, snap(at, pixel)] });
  }

  function drag(from: Point, pixel: number): Drag | undefined {
    const part = placing ? undefined : partToDrag(tracing, selected, from, REACH_PX * pixel);
    if (!part) return undefined;
    editing.select(part);
    const grip = gripOfPart(tracing, part);
    let moved = tracing;
    return {
      move(to) {
        const place = snap(movePoint(grip, movePoint(to, from, -1)), pixel);
        moved = movePart(tracing, part, movePoint(place, grip, -1));
        setDragged(moved);
      },
      end(completed) {
        setDragged(undefined);
        if (completed) editing.change(moved);
      },
    };
  }

  return (
    <ZoomCanvas
      label={photo ? 'Outline over the image' : 'Outline'}
      photo={photo}
      fit={fit}
      grips={grips}
      focus={selected ? gripOfPart(tracing, selected) : faultAt}
      caption={caption}
      onTap={tap}
      onDrag={drag}
      tools={<Tools editing={editing} />}
    >
      {(pen, pixel) => (
        <>
          {!photo && <Path d={pen.grid(gridStepMm(GRID_PX * pixel, unit))} stroke={colors.hairline} />}
          <OutlineOverlay
            pen={pen}
            tracing={dragged ?? tracing}
            selected={selected}
            placing={placing}
            faultAt={dragged ? undefined : faultAt}
          />
        </>
      )}
    </ZoomCanvas>
  );
});
