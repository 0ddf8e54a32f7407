import * as z from 'zod';
import { distanceBetween, midpointOf, movePoint, ORIGIN, pointOnCircle, pointSchema, type Point } from '../geometry';
import { centreOfCanvas, type PixelSize } from '../tracing/viewport';

const SMALLEST_BOX_PX = 4;

/** Round a part on its photo, in pixels with y down. Its length runs at `angleDeg`, clockwise from the x axis. */
export const partBoxSchema = z.object({
  centre: pointSchema,
  lengthPx: z.number().positive(),
  sizePx: z.number().positive(),
  angleDeg: z.number(),
});
export type PartBox = z.infer<typeof partBoxSchema>;

/** A box to start from, where the reader gave none. */
export function centredBox(image: PixelSize): PartBox {
  const sidePx = Math.min(image.width, image.height);
  return { centre: centreOfCanvas(image), lengthPx: sidePx * 0.6, sizePx: sidePx * 0.3, angleDeg: 0 };
}

function outwards({ angleDeg }: PartBox, side: number): Point {
  return pointOnCircle(ORIGIN, 1, ((angleDeg + 90 * side) * Math.PI) / 180);
}

/** The middles of the four sides, going round. The even ones are the ends of the length. */
export function boxHandles(box: PartBox): Point[] {
  return [0, 1, 2, 3].map((side) =>
    movePoint(box.centre, outwards(box, side), (side % 2 === 0 ? box.lengthPx : box.sizePx) / 2),
  );
}

export function boxCorners(box: PartBox): Point[] {
  return boxHandles(box).map((handle, side, all) => movePoint(movePoint(handle, all[(side + 1) % 4]), box.centre, -1));
}

/** The opposite side stays. An end goes anywhere and turns the box with it, and a long side slides. */
export function dragBoxHandle(box: PartBox, side: number, to: Point): PartBox {
  const fixed = boxHandles(box)[(side + 2) % 4];
  const [dx, dy] = [to.x - fixed.x, to.y - fixed.y];
  if (side % 2 === 0) {
    const lengthPx = distanceBetween(fixed, to);
    const angleDeg = (Math.atan2(dy, dx) * 180) / Math.PI - 90 * side;
    return lengthPx < SMALLEST_BOX_PX ? box : { ...box, centre: midpointOf(fixed, to), lengthPx, angleDeg };
  }
  const out = outwards(box, side);
  const sizePx = Math.max(SMALLEST_BOX_PX, dx * out.x + dy * out.y);
  return { ...box, centre: movePoint(fixed, out, sizePx / 2), sizePx };
}
