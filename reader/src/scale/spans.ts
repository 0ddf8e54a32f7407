import { type Box, boxArea, boxGap } from '../raster/box';
import { fillHoles } from '../raster/components';
import { type Mask, transpose } from '../raster/raster';
import { bestOf, median } from '../raster/statistics';
import type { PrintedNumber } from '../text/numbers';
import { findLines, type Line } from './lines';
import { BEYOND, boxAlong, END_WEIGHTS, gapAround, LEADER, shoulderTips, weigh } from './placement';
import { AXES, type Axis, isMarked, lengthOf, otherAxis, type Span, type Stretch } from './span';
import { findStretches, withoutBorrowedTicks } from './stretches';

export interface Dimensioning {
  spans: Span[];
  /** Every line with arrows or ticks at both ends, whether or not its number was read. */
  dimensionLines: Stretch[];
  /** Those of them that no number sits on, the longest first. */
  unclaimed: Stretch[];
  /** The level strokes under `x`, and under `y` the upright ones, with x and y swapped. */
  lines: Record<Axis, Line[]>;
  /** The usual height of a digit. */
  textPx: number;
  /** The usual width of a dimension line. */
  thinPx: number;
}

/** A number that a line leads to is its own. One that is merely the nearest only may be. */
const SHOULDER_WEIGHT = 0.75;
const LEADER_WEIGHT = 0.3;
/** Above any bare crossing or gap. */
const LEAST_STRONG_WEIGHT = 0.5;
/** For a drawing with no dimension line to measure. */
const USUAL_THIN_PX = 3;
/** In square text heights: a three-cornered space under this is a hollow arrowhead, which would break its line. */
const HOLLOW_ARROW = 0.5;

/** Pairs each number with the stretches that it might measure. `ink` has had its text erased. */
export function findSpans(ink: Mask, numbers: PrintedNumber[]): Dimensioning {
  const textPx = median(numbers.map(({ word }) => word.heightPx));
  const filled = fillHoles(ink, ({ area, box }) => area < HOLLOW_ARROW * textPx ** 2 && area < 0.7 * boxArea(box) + 10);
  const views = { x: filled, y: transpose(filled) };
  const lines = { x: findLines(views.x), y: findLines(views.y) };
  const stuck = numbers.filter(({ word }) => !word.isWhole);
  const stuckAlong = (axis: Axis): Box[] => stuck.map((number) => boxAlong(axis, number));
  const stretches = withoutBorrowedTicks(
    AXES.flatMap((axis) => findStretches(axis, views[axis], lines[axis], textPx, stuckAlong(axis))),
  );
  const sizes = numbers.filter(({ kind }) => kind !== 'radius');

  const pairs = stretches.flatMap((stretch) => {
    const tips = isMarked(stretch) ? shoulderTips(stretch, lines[otherAxis(stretch.axis)]) : [];
    const isLedTo = (number: PrintedNumber): boolean =>
      tips.some((tip) => boxGap(tip, boxAlong(stretch.axis, number)) <= BEYOND * textPx);
    return sizes
      .map((number) => ({
        stretch,
        number,
        weight: Math.max(weigh(stretch, number), isLedTo(number) ? SHOULDER_WEIGHT : 0),
      }))
      .filter(({ weight }) => weight > 0);
  });
  const claimed = new Set<Stretch | PrintedNumber>();
  const spans = pairs
    .sort((a, b) => b.weight - a.weight)
    .map(({ stretch, number, weight }): Span => {
      const isFree = !claimed.has(stretch) && !claimed.has(number);
      const isStrong = isFree && weight >= LEAST_STRONG_WEIGHT;
      if (isStrong) claimed.add(stretch).add(number);
      return { ...stretch, number, weight: isFree ? weight : weight / 2, isStrong };
    });

  const dimensionLines = stretches.filter(isMarked);
  const loose = sizes.filter((number) => !claimed.has(number));
  const unclaimed = dimensionLines.filter((line) => !claimed.has(line)).sort((a, b) => lengthOf(b) - lengthOf(a));
  for (const stretch of unclaimed) {
    const bounds = { left: stretch.extent[0], right: stretch.extent[1], top: stretch.level, bottom: stretch.level };
    const distance = (number: PrintedNumber): number => boxGap(bounds, boxAlong(stretch.axis, number));
    const number = bestOf(loose, (one) => -distance(one));
    if (number && distance(number) <= LEADER * textPx)
      spans.push({ ...stretch, number, weight: LEADER_WEIGHT, isStrong: false });
  }
  for (const number of sizes) {
    for (const gap of [gapAround('x', number, lines.y), gapAround('y', number, lines.x)]) {
      if (gap) spans.push({ ...gap, number, weight: END_WEIGHTS.gap / (claimed.has(number) ? 2 : 1), isStrong: false });
    }
  }
  const thinPx =
    median(spans.filter(({ isStrong }) => isStrong).map(({ thicknessPx }) => thicknessPx)) || USUAL_THIN_PX;
  return { spans, dimensionLines, unclaimed, lines, textPx, thinPx };
}
