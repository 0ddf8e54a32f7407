import type { Ring } from '@billetwise/core';
import { type Box, growBox, shareInside } from '../raster/box';
import { AXES, type Axis, lengthOf } from '../scale/span';
import type { EndView } from './end-view';

/** Two lengths on the page are the same within this share, or these pixels: a stroke's width and a little skew. */
const SAME_SHARE = 0.02;
const SAME_PX = 4;

/** The silhouette of what may be one view of the part, to the middle of its outline. */
export interface View {
  box: Box;
  outline: Ring;
  /** Set when it is round or hex. */
  end?: EndView;
}

export interface Interval {
  from: number;
  to: number;
}

export const otherAxis = (axis: Axis): Axis => (axis === 'x' ? 'y' : 'x');

export const intervalOf = (box: Box, axis: Axis): Interval =>
  axis === 'x' ? { from: box.left, to: box.right } : { from: box.top, to: box.bottom };

export const middleOf = ({ from, to }: Interval): number => (from + to) / 2;

export const sizeAlong = ({ box }: View, axis: Axis): number => lengthOf(intervalOf(box, axis));

export const leewayPx = (lengthPx: number): number => Math.max(SAME_PX, SAME_SHARE * lengthPx);

export const areAlike = (aPx: number, bPx: number): boolean => Math.abs(aPx - bPx) <= leewayPx(aPx);

export function coincide(a: Interval, b: Interval): boolean {
  return Math.max(Math.abs(a.from - b.from), Math.abs(a.to - b.to)) <= leewayPx(lengthOf(a));
}

/** False for two tracings of one view. */
export const areApart = (a: View, b: View): boolean => shareInside(a.box, b.box) === 0;

export const areSameSize = (a: View, b: View): boolean =>
  AXES.every((axis) => areAlike(sizeAlong(a, axis), sizeAlong(b, axis)));

/** Whether a view lies within a larger one. */
export const holds = (outer: View, inner: View): boolean =>
  shareInside(inner.box, growBox(outer.box, SAME_PX)) > 0.999 && !areSameSize(outer, inner);

/** How far one interval passes each end of another. Negative where it stops short. */
export function overhangs(base: Interval, other: Interval): [number, number] {
  return [base.from - other.from, other.to - base.to];
}
