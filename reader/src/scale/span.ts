import type { Point } from '@billetwise/core';
import type { Box } from '../raster/box';
import type { PrintedNumber } from '../text/numbers';

export type Axis = 'x' | 'y';
export const AXES: readonly Axis[] = ['x', 'y'];

/** From one place to a higher one along an axis. */
export interface Extent {
  axis: Axis;
  from: number;
  to: number;
}

/** An extent that may be dimensioned. */
export interface Stretch extends Extent {
  /** Where its line lies on the other axis. */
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

export const middleOf = ({ from, to }: Pick<Extent, 'from' | 'to'>): number => (from + to) / 2;

export const otherAxis = (axis: Axis): Axis => (axis === 'x' ? 'y' : 'x');

export const hasArrows = ({ ends }: Stretch): boolean => ends === 'arrows' || ends === 'outer-arrows';

export const isMarked = ({ ends }: Stretch): boolean => ends !== 'plain' && ends !== 'gap';

export function perAxis<T>(value: (axis: Axis) => T): Record<Axis, T> {
  return { x: value('x'), y: value('y') };
}

export function extentOf(box: Box, axis: Axis): Extent {
  return axis === 'x' ? { axis, from: box.left, to: box.right } : { axis, from: box.top, to: box.bottom };
}

export function pointAt(axis: Axis, position: number, level: number): Point {
  return axis === 'x' ? { x: position, y: level } : { x: level, y: position };
}

export function endPoints({ axis, from, to, level }: Stretch): [Point, Point] {
  return [pointAt(axis, from, level), pointAt(axis, to, level)];
}
