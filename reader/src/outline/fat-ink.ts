import { trueBox } from '../fit/standard';
import { inset } from '../fit/tidy';
import { growBox } from '../raster/box';
import { median } from '../raster/statistics';
import { extentOf, isMarked } from '../scale/span';
import type { Dimensioning } from '../scale/spans';
import type { Candidate } from './candidate';
import { meanWallPx } from './pen-line';

/** Less than this cannot be told from rounding, and more than this share of a wall is not a pen's doing. */
const LEAST_PX = 0.4;
const MOST_WALL_SHARE = 0.2;
const MOST_PX = 3;

/**
 * Catalogues draw a line around a black section, which adds up to a tenth to a thin wall.
 * It shows as ink that stands outside both extension lines of an overall size.
 */
export function withoutFatInk(solid: Candidate, { spans }: Dimensioning): Candidate {
  const mostPx = Math.min(MOST_PX, MOST_WALL_SHARE * meanWallPx(solid.contours));
  const box = trueBox(solid.contours.outline);
  const depths = spans
    .filter((span) => span.isStrong && isMarked(span))
    .map((span) => [span.from - extentOf(box, span.axis).from, extentOf(box, span.axis).to - span.to])
    .filter((ends) => ends.every((end) => Math.abs(end) <= mostPx + 1))
    .map(([first, second]) => (first + second) / 2);
  const depthPx = Math.min(mostPx, -median(depths.map((depth) => -depth)));
  return depthPx >= LEAST_PX
    ? { ...solid, contours: inset(solid.contours, depthPx), box: growBox(solid.box, -depthPx) }
    : solid;
}
