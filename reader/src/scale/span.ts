import type { Point } from '@billetwise/core';
import type { PrintedNumber } from '../text/numbers';

export type Axis = 'x' | 'y';
export const AXES: readonly Axis[] = ['x', 'y'];

/** A stretch of the page that may be dimensioned: from `from` to `to` along its axis, at `level` on the other. */
export interface Stretch {
  axis: Axis;
  from: number;
  to: number;
  level: number;
  /** How much longer or shorter it may be, for the width of the strokes at its ends. */
  slackPx: number;
  /** Arrowheads between the ends or outside them, oblique ticks, bare crossing lines, or no line at all. */
  ends: 'arrows' | 'outer-arrows' | 'ticks' | 'plain' | 'gap';
  thicknessPx: number;
}

/** A stretch that a number may give the size of. */
export interface Span extends Stretch {
  number: PrintedNumber;
  /** From 0 to 1: how well the stretch is marked, and how well the number sits on it. */
  weight: number;
  /** Marked as a dimension at both ends, and plainly this number's. A number has one at most. */
  isStrong: boolean;
}

export const lengthOf = ({ from, to }: Pick<Stretch, 'from' | 'to'>): number => to - from;

export const isMarked = ({ ends }: Stretch): boolean => ends !== 'plain' && ends !== 'gap';

export function endPoints({ axis, from, to, level }: Stretch): [Point, Point] {
  const at = (position: number): Point => (axis === 'x' ? { x: position, y: level } : { x: level, y: position });
  return [at(from), at(to)];
}
