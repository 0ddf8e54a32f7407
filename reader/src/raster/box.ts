import type { Point } from '@billetwise/core';

/** In pixels, with y down. `right` and `bottom` lie just past the last pixel. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const boxWidth = (box: Box): number => box.right - box.left;
export const boxHeight = (box: Box): number => box.bottom - box.top;
export const boxArea = (box: Box): number => boxWidth(box) * boxHeight(box);
export const longSide = (box: Box): number => Math.max(boxWidth(box), boxHeight(box));
export const boxCentre = (box: Box): Point => ({ x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 });

export function growBox(box: Box, by: number): Box {
  return { left: box.left - by, top: box.top - by, right: box.right + by, bottom: box.bottom + by };
}

export function transposeBox(box: Box): Box {
  return { left: box.top, top: box.left, right: box.bottom, bottom: box.right };
}

export function joinBoxes(boxes: readonly Box[]): Box {
  return boxes.reduce((a, b) => ({
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  }));
}

export function boxAround(points: readonly Point[]): Box {
  return joinBoxes(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}

export function wholePixels({ left, top, right, bottom }: Box): Box {
  return { left: Math.floor(left), top: Math.floor(top), right: Math.ceil(right), bottom: Math.ceil(bottom) };
}

/** How much of `box` lies in `other`, from 0 to 1. */
export function shareInside(box: Box, other: Box): number {
  const width = Math.min(box.right, other.right) - Math.max(box.left, other.left);
  const height = Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top);
  return width > 0 && height > 0 ? (width * height) / boxArea(box) : 0;
}

/** The shortest distance between two boxes: 0 when they meet. */
export function boxGap(a: Box, b: Box): number {
  return Math.hypot(Math.max(0, a.left - b.right, b.left - a.right), Math.max(0, a.top - b.bottom, b.top - a.bottom));
}

export function touchesEdge(box: Box, { width, height }: { width: number; height: number }): boolean {
  return box.left <= 0 || box.top <= 0 || box.right >= width || box.bottom >= height;
}
