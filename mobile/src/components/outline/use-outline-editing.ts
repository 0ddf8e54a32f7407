import { addHole, pointsOfPart, sameContours, type OutlinePart, type Point, type Tracing } from '@billetwise/core';
import { useState } from 'react';

const UNDO_STEPS = 100;

/** A ring that is being tapped out, corner by corner. */
export interface Placing {
  ring: 'outline' | 'hole';
  corners: Point[];
}

const FIRST_OUTLINE: Placing = { ring: 'outline', corners: [] };

export interface OutlineEditing {
  tracing: Tracing;
  selected?: OutlinePart;
  placing?: Placing;
  canUndo: boolean;
  /** The last change came from a size field. */
  typed: boolean;
  select(part: OutlinePart | undefined): void;
  change(tracing: Tracing): void;
  /** `amends` joins it to the change before, so that all the keys of one typed size undo together. */
  type(tracing: Tracing, amends: boolean): void;
  place(placing: Placing | undefined): void;
  closeRing(): void;
  undo(): void;
}

export function useOutlineEditing(tracing: Tracing, onChange: (tracing: Tracing) => void): OutlineEditing {
  const [history, setHistory] = useState({ past: [] as Tracing[], present: tracing, typed: false });
  const [chosen, select] = useState<OutlinePart>();
  const [placed, place] = useState<Placing>();

  // An outline that changed by other means, such as a pasted list, starts a history of its own.
  const past = sameContours(history.present, tracing) ? history.past : [];
  const placing = placed ?? (tracing.outline.length === 0 ? FIRST_OUTLINE : undefined);

  function moveTo(present: Tracing, before: Tracing[], typed = false): void {
    setHistory({ past: before, present, typed });
    onChange(present);
  }
  const withPresent = (): Tracing[] => [...past, tracing].slice(-UNDO_STEPS);
  const change = (next: Tracing): void => moveTo(next, withPresent());

  return {
    tracing,
    selected: !placing && chosen && pointsOfPart(tracing, chosen).length > 0 ? chosen : undefined,
    placing,
    canUndo: past.length > 0 || !!placing?.corners.length,
    typed: history.typed,
    select,
    change,
    type: (next, amends) => moveTo(next, amends ? past : withPresent(), true),
    place,
    closeRing() {
      if (!placing) return;
      const { ring, corners } = placing;
      change(ring === 'hole' ? addHole(tracing, corners) : { ...tracing, outline: corners, holes: [] });
      place(undefined);
      select(undefined);
    },
    undo() {
      if (placing?.corners.length) return place({ ...placing, corners: placing.corners.slice(0, -1) });
      place(undefined);
      moveTo(past[past.length - 1], past.slice(0, -1));
    },
  };
}
