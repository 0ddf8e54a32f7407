import type { Point } from '@billetwise/core';
import type { Page } from '../page/page';
import { valueAt, WHITE } from '../raster/raster';
import { quantile } from '../raster/statistics';

/** How a line is drawn. */
export interface Stroke {
  widthPx: number;
  /** The width of a black line with as much ink, so a grey line is light however wide it is. */
  weightPx: number;
}

const SAMPLES = 32;
const FURTHEST_PX = 40;
/** Junctions and arrowheads only ever add ink, so the lighter samples tell the truth. */
const LIGHTER_SHARE = 0.3;
// prettier-ignore
const WAYS = [[1, 0], [0, 1], [1, 1], [1, -1]];

function strokeAt({ grey, ink }: Page, { x, y }: Point): Stroke {
  const cuts = WAYS.map(([dx, dy]) => {
    const isInk = (step: number): boolean =>
      Math.abs(step) < FURTHEST_PX && valueAt(ink, x + step * dx, y + step * dy) > 0;
    let [first, last, darkness] = [-1, 1, 0];
    while (isInk(first)) first--;
    while (isInk(last)) last++;
    for (let step = first; step <= last; step++)
      darkness += 1 - valueAt(grey, x + step * dx, y + step * dy, WHITE) / WHITE;
    return { widthPx: (last - first - 1) * Math.hypot(dx, dy), weightPx: darkness * Math.hypot(dx, dy) };
  });
  return cuts.reduce((least, cut) => (cut.weightPx < least.weightPx ? cut : least));
}

/** The stroke that runs along these points. */
export function strokeAlong(page: Page, points: Point[]): Stroke {
  const step = Math.ceil(points.length / SAMPLES);
  const strokes = points.filter((_, i) => i % step === step >> 1).map((point) => strokeAt(page, point));
  const lighter = (measure: keyof Stroke): number =>
    quantile(
      strokes.map((stroke) => stroke[measure]),
      LIGHTER_SHARE,
    );
  return { widthPx: lighter('widthPx'), weightPx: lighter('weightPx') };
}
