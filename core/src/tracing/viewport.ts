import { boundsOf, centreOfBounds, ringsOf, type Contours, type Point } from '../geometry';
import { clamp, fromMm, toMm, type Unit } from '../numbers';
import type { Affine } from './affine';

export interface PixelSize {
  width: number;
  height: number;
}

/** The user's enlargement of a canvas: a point p of it shows at p × scale + (x, y). */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MOST_ZOOM = 32;

/** Leaves room round an outline to drag its points outwards. */
const OUTLINE_SHARE = 0.72;
/** The sheet that a first outline is tapped out on. */
const BLANK_SHEET_MM: Point[] = [
  { x: 0, y: 0 },
  { x: 50, y: 50 },
];

export function centreOfCanvas({ width, height }: PixelSize): Point {
  return { x: width / 2, y: height / 2 };
}

/** Enlarges by `factor` and brings what showed at `from` to `to`, as far as the canvas stays covered. */
export function moveZoom(zoom: Zoom, canvas: PixelSize, factor: number, from: Point, to: Point): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MOST_ZOOM);
  const along = (axis: keyof Point, sidePx: number): number =>
    clamp(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, sidePx * (1 - scale), 0);
  return { scale, x: along('x', canvas.width), y: along('y', canvas.height) };
}

export function zoomAffine({ scale, x, y }: Zoom): Affine {
  return [scale, 0, 0, scale, x, y];
}

/** From an image's pixels to a canvas that shows all of it, centred. */
export function fitImage(image: PixelSize, canvas: PixelSize, marginPx = 0): Affine {
  const scale = Math.min((canvas.width - 2 * marginPx) / image.width, (canvas.height - 2 * marginPx) / image.height);
  return [scale, 0, 0, scale, (canvas.width - image.width * scale) / 2, (canvas.height - image.height * scale) / 2];
}

/** From millimetres, y up, to a canvas that shows all of the contours. */
export function fitContours(contours: Contours, canvas: PixelSize): Affine {
  const bounds = boundsOf(contours.outline.length > 1 ? ringsOf(contours).flat() : BLANK_SHEET_MM);
  const scale = OUTLINE_SHARE / (Math.max(bounds.width / canvas.width, bounds.height / canvas.height) || 1);
  const { x, y } = centreOfBounds(bounds);
  return [scale, 0, 0, -scale, canvas.width / 2 - x * scale, canvas.height / 2 + y * scale];
}

/** The smallest round step that is at least `leastMm`: 1, 2 or 5 of a decade in mm, and a power of two in inch. */
export function gridStepMm(leastMm: number, unit: Unit): number {
  const least = Math.max(fromMm(leastMm, unit), 1e-4);
  if (unit === 'inch') return toMm(2 ** Math.ceil(Math.log2(least)), unit);
  const decade = 10 ** Math.floor(Math.log10(least));
  return decade * ([1, 2, 5].find((step) => step * decade >= least) ?? 10);
}

export function snapToGrid({ x, y }: Point, stepMm: number): Point {
  return { x: Math.round(x / stepMm) * stepMm, y: Math.round(y / stepMm) * stepMm };
}
