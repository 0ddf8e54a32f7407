import { type Mask, valueAt } from '../raster/raster';
import { levelAt, type Line } from './lines';

/** In text heights. */
const LONGEST_ARROW = 2.6;
const LONGEST_TICK = 1.2;
/** An arrowhead's length over its half-width: from a right-angled V to a needle. */
const BLUNTEST = 0.75;
const SHARPEST = 12;
/** Its barbs stand at least this far clear of the line. */
const LEAST_BARB_PX = 1.5;
const SHORTEST_ARROW_PX = 5;
/** A tick stands this far clear of the line that it crosses. Blur fills a corner by less. */
const LEAST_TICK_PX = 2.7;
const TICK_ANGLES = [45, 60, 120, 135].map((degrees) => (degrees * Math.PI) / 180);

/**
 * The length of the arrowhead that starts at `tip` and widens in the direction `way`, or 0.
 * It follows the outermost ink that is mirrored in the line, so filled, hollow and open heads all count.
 */
export function arrowLength(ink: Mask, line: Line, tip: number, way: 1 | -1, textPx: number): number {
  const shaft = line.thicknessPx / 2;
  const halfWidths: number[] = [];
  let [peak, peakAt] = [0, 0];
  for (let along = 0, last = shaft + 3; along < LONGEST_ARROW * textPx; along++) {
    const x = tip + way * (along + 1.5);
    const y = levelAt(line, x);
    const isInk = (offset: number): boolean => valueAt(ink, x, y + offset) > 0;
    const isMirrored = (half: number): boolean =>
      (isInk(half) && (isInk(-half) || isInk(1 - half))) || (isInk(-half) && isInk(half - 1));
    const isCrossed = along >= 3 && line.reaches[Math.floor(x) - line.from] > 2 * last + 4;
    let half = isCrossed ? last : last + 2;
    while (!isCrossed && half > 0 && !isMirrored(half)) half -= 0.5;
    halfWidths.push((last = half));
    // The first columns may still be in the blurred corner of a crossing line.
    const isInCorner = along < 3 || (along < 3 + 3 * shaft && peakAt === along - 1 && half < peak);
    if (half > peak || isInCorner) [peak, peakAt] = [half, along];
    if (along > 2 * peakAt + SHORTEST_ARROW_PX + 6 * shaft) return 0;
    if (peak < shaft + LEAST_BARB_PX || half > (peak + shaft) / 2) continue;

    const length = peakAt + 2;
    const early = Math.min(...halfWidths.slice(0, Math.ceil(length / 3)));
    const isWedge =
      early <= Math.min(peak - 1, 0.75 * peak) && halfWidths[Math.floor(0.75 * peakAt)] >= shaft + 0.3 * (peak - shaft);
    const isShaped = length >= Math.max(SHORTEST_ARROW_PX, BLUNTEST * peak) && length <= SHARPEST * peak;
    return isWedge && isShaped && peak >= 1.5 * shaft ? along + 1 : 0;
  }
  return 0;
}

/** Whether a short stroke crosses the line here at this angle, and stands this far out on both sides. */
function hasStroke(ink: Mask, line: Line, position: number, angle: number, leastPx: number, textPx: number): boolean {
  const y = levelAt(line, position);
  return [1, -1].every((way) => {
    const isInk = (along: number): boolean =>
      [-0.7, 0, 0.7].some((aside) =>
        valueAt(ink, position + way * along * Math.cos(angle) + aside, y + way * along * Math.sin(angle)),
      );
    let length = 1;
    while (length <= LONGEST_TICK * textPx && isInk(length)) length++;
    return length >= leastPx && length <= LONGEST_TICK * textPx;
  });
}

/** An oblique stroke or a dot, which stands in for an arrowhead. */
export function hasTick(ink: Mask, line: Line, position: number, slackPx: number, textPx: number): boolean {
  const clearPx = Math.max(Math.min(slackPx, 1.5 * line.thicknessPx), line.thicknessPx / 2) + LEAST_TICK_PX;
  return TICK_ANGLES.some((angle) =>
    hasStroke(ink, line, position, angle, clearPx / Math.abs(Math.cos(angle)), textPx),
  );
}

/** A short square stroke, which stands in for both arrowhead and extension line. */
export function hasBar(ink: Mask, line: Line, position: number, textPx: number): boolean {
  return hasStroke(ink, line, position, Math.PI / 2, line.thicknessPx + LEAST_TICK_PX, textPx);
}
