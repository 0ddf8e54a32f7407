import { distanceBetween, type Ring, ringArea } from '@billetwise/core';
import { type Box, boxArea, boxCentre, longSide, shareInside } from '../raster/box';
import { AXES, type Axis, type Extent, extentOf, lengthOf } from '../scale/span';
import type { EndView } from './end-view';

/** Two lengths on the page are the same within this share, or these pixels: a stroke's width and a little skew. */
const SAME_SHARE = 0.02;
const SAME_PX = 4;
/** In area. The two sides of a bold outline differ by less. */
const CLEARLY_LARGER = 1.15;
/** A block fills more of its bounds than a circle does, which is 79 %. */
const BLOCK_FILL = 0.84;

/** The silhouette of what may be one view of the part, to the middle of its outline. */
export interface View {
  box: Box;
  outline: Ring;
  /** Set when it is round or hex. */
  end?: EndView;
}

export const sizeAlong = ({ box }: View, axis: Axis): number => lengthOf(extentOf(box, axis));

export const isBoxy = ({ outline, box }: View): boolean => ringArea(outline) >= BLOCK_FILL * boxArea(box);

export const leewayPx = (lengthPx: number): number => Math.max(SAME_PX, SAME_SHARE * lengthPx);

export const areAlike = (aPx: number, bPx: number): boolean => Math.abs(aPx - bPx) <= leewayPx(aPx);

/** How far one extent passes each end of another. Negative where it stops short. */
export const overhangs = (base: Extent, other: Extent): number[] => [base.from - other.from, other.to - base.to];

/** Whether something runs from one end of a view to the other. */
export function spansView({ box }: View, extent: Extent): boolean {
  return overhangs(extentOf(box, extent.axis), extent).every((px) => Math.abs(px) <= leewayPx(lengthOf(extent)));
}

/** Whether something stays between the ends of a view. */
export function isWithin({ box }: View, extent: Extent): boolean {
  return overhangs(extentOf(box, extent.axis), extent).every((px) => px <= leewayPx(lengthOf(extent)));
}

/** False for two tracings of one view. */
export const areApart = (a: View, b: View): boolean => shareInside(a.box, b.box) === 0;

export const areSameSize = (a: View, b: View): boolean =>
  AXES.every((axis) => areAlike(sizeAlong(a, axis), sizeAlong(b, axis)));

export const areConcentric = (a: View, b: View): boolean =>
  distanceBetween(boxCentre(a.box), boxCentre(b.box)) <= leewayPx(longSide(a.box));

/** Whether a view lies within a larger one. */
export const holds = (outer: View, inner: View): boolean =>
  AXES.every((axis) => isWithin(outer, extentOf(inner.box, axis))) &&
  boxArea(outer.box) > CLEARLY_LARGER * boxArea(inner.box);
