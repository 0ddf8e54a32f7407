import type { Contours, Point, Ring } from '@billetwise/core';
import { contours } from 'd3-contour';
import type { Mask } from './raster';
import { bestOf } from './statistics';

/** The borders of a mask's main piece, with a point at every pixel, moved by `origin`. */
export function traceMask({ width, height, data }: Mask, origin: Point = { x: 0, y: 0 }): Contours | undefined {
  // d3 only indexes the values, so the bytes need no copying into an array.
  const pieces = contours()
    .size([width, height])
    .smooth(false)
    .contour(data as unknown as number[], 0.5).coordinates;
  const rings = bestOf(pieces, ([outer]) => outer.length)?.map((ring): Ring =>
    ring.slice(1).map(([x, y]) => ({ x: x + origin.x, y: y + origin.y })),
  );
  return rings && { outline: rings[0], holes: rings.slice(1) };
}
