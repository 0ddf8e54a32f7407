import type { Point } from '../geometry';
import { clamp } from '../numbers';
import type { PixelSize } from './viewport';

const UPLOAD_LONG_SIDE_PX = 2048;
/** Of the image's side. It keeps the frame's corners apart under a thumb. */
const SMALLEST_FRAME = 0.1;

/** Quarter turns clockwise, and a frame in fractions of the image as it shows after them. */
export interface Crop {
  turns: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE_IMAGE: Crop = { turns: 0, left: 0, top: 0, right: 1, bottom: 1 };

/** Turns the image a quarter clockwise, and the frame with it. */
export function turnCrop({ turns, left, top, right, bottom }: Crop): Crop {
  return { turns: (turns + 1) % 4, left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

export function turnedSize({ width, height }: PixelSize, turns: number): PixelSize {
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}

type Span = [start: number, end: number];

function dragEnd([start, end]: Span, at: number, by: number, reach: number): Span | undefined {
  if (Math.min(Math.abs(at - start), Math.abs(at - end)) > reach) return undefined;
  return at < (start + end) / 2
    ? [clamp(start + by, 0, end - SMALLEST_FRAME), end]
    : [start, clamp(end + by, start + SMALLEST_FRAME, 1)];
}

function slide([start, end]: Span, by: number): Span {
  const shift = clamp(by, -start, 1 - end);
  return [start + shift, end + shift];
}

/** A drag that starts within `reach` of a side or a corner moves that. Any other moves the whole frame. */
export function dragCrop(crop: Crop, from: Point, to: Point, reach: Point): Crop {
  const across: Span = [crop.left, crop.right];
  const down: Span = [crop.top, crop.bottom];
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const [wider, taller] = [dragEnd(across, from.x, dx, reach.x), dragEnd(down, from.y, dy, reach.y)];
  const [[left, right], [top, bottom]] =
    wider || taller ? [wider ?? across, taller ?? down] : [slide(across, dx), slide(down, dy)];
  return { turns: crop.turns, left, top, right, bottom };
}

/** In the order that takes least memory: cut `area` from the unturned image, resize to each size, then turn. */
interface CropPlan {
  area: PixelSize & { originX: number; originY: number };
  resizes: PixelSize[];
  degrees: number;
}

function toPixels([start, end]: Span, sidePx: number): [origin: number, length: number] {
  const origin = clamp(Math.round(start * sidePx), 0, sidePx - 1);
  return [origin, clamp(Math.round(end * sidePx) - origin, 1, sidePx - origin)];
}

export function planCrop(image: PixelSize, crop: Crop): CropPlan {
  let upright = crop;
  while (upright.turns !== 0) upright = turnCrop(upright);
  const [originX, width] = toPixels([upright.left, upright.right], image.width);
  const [originY, height] = toPixels([upright.top, upright.bottom], image.height);

  // Android samples only neighbouring pixels, so one step of more than a half would drop thin lines.
  const resizes: PixelSize[] = [];
  const longSidePx = Math.max(width, height);
  for (let sidePx = longSidePx; sidePx > UPLOAD_LONG_SIDE_PX;) {
    sidePx = Math.max(sidePx / 2, UPLOAD_LONG_SIDE_PX);
    const shrunk = (px: number): number => Math.max(1, Math.round((px * sidePx) / longSidePx));
    resizes.push({ width: shrunk(width), height: shrunk(height) });
  }
  return { area: { originX, originY, width, height }, resizes, degrees: crop.turns * 90 };
}
