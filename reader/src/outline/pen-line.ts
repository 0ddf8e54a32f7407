import { contoursArea, distanceBetween, type Ring, ringArea, ringsOf, type Contours } from '@billetwise/core';
import simplify from 'simplify-js';
import { median, sumOf } from '../raster/statistics';
import { THICKEST_STROKE_PX } from '../scale/lines';
import { extentOf, isMarked, lengthOf } from '../scale/span';
import type { Dimensioning } from '../scale/spans';
import type { Candidate } from './candidate';

/** An outline pen is usually up to the first of these times as wide as the dimension lines, and never over the second. */
const HEAVY_PEN = 3.3;
const HEAVIEST_PEN = 5;
/** A chamber narrower than this many walls is the inside of an outlined wall. */
const NARROWEST_CHAMBER = 5;
/** A pen line has a space on one side all the way round. Metal has free arms, which lengthen only its outer border. */
const LEAST_ARMS = 1.25;

export const widestPenPx = (thinPx: number): number => Math.min(HEAVIEST_PEN * thinPx + 1, 1.5 * THICKEST_STROKE_PX);

function perimeter(ring: Ring): number {
  const corners = simplify(ring, 1);
  return sumOf([...corners.keys()], (i) => distanceBetween(corners[i], corners[(i + 1) % corners.length]));
}

export function meanWallPx(contours: Contours): number {
  return (2 * contoursArea(contours)) / sumOf(ringsOf(contours), perimeter);
}

/** A thin black ring is a tube's wall or the line around a solid bar, and the bar has many times the area. */
export function isPenLine({ contours, box }: Candidate, { spans, thinPx }: Dimensioning): boolean {
  const wallPx = meanWallPx(contours);
  if (wallPx > widestPenPx(thinPx)) return false;
  const strong = spans.filter(({ isStrong }) => isStrong);
  if (strong.some((span) => isMarked(span) && lengthOf(span) <= 1.3 * wallPx + 2)) return false;
  if (wallPx <= 1.5 * thinPx) return true;

  const inner = sumOf(contours.holes, perimeter);
  if ((2 * sumOf(contours.holes, ringArea)) / inner < NARROWEST_CHAMBER * wallPx) return true;
  const hasArms = perimeter(contours.outline) > LEAST_ARMS * inner;
  // An overall size runs to the outer edge of metal, and to the middle of a line.
  const shortfalls = strong
    .map((span) => lengthOf(extentOf(box, span.axis)) - lengthOf(span))
    .filter((short) => Math.abs(short) < 1.5 * wallPx);
  const isSizedOutside = median(shortfalls) <= wallPx / 3;
  return [hasArms, isSizedOutside, wallPx > HEAVY_PEN * thinPx].filter(Boolean).length < 2;
}
