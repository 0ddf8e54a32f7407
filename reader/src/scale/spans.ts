import { fillHoles } from '../raster/components';
import { type Box, boxArea, boxAround, boxCentre, boxGap, transposeBox } from '../raster/box';
import { type Mask, transpose } from '../raster/raster';
import { bestOf, median } from '../raster/statistics';
import type { PrintedNumber } from '../text/numbers';
import { findLines, levelAt, type Line } from './lines';
import { AXES, type Axis, isMarked, lengthOf, otherAxis, type Span, type Stretch } from './span';
import { findStretches, type LinedStretch } from './stretches';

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

/** In text heights: how far a number stands from its line, from the end of its line, and at the end of a leader. */
const BESIDE = 3;
const BEYOND = 1.6;
const LEADER = 7;
/** A number is centred when it is within this share of the stretch from the middle. */
const CENTRED = 0.12;
/** What each kind of end says for a stretch being a dimension. */
const END_WEIGHTS: Record<Stretch['ends'], number> = {
  arrows: 1,
  'outer-arrows': 0.95,
  ticks: 0.95,
  plain: 0.4,
  gap: 0.45,
};
/** A bare line that stops at its two extension lines, with the number in its middle. */
const BRACKET_WEIGHT = 0.75;
const SHOULDER_WEIGHT = 0.75;
const LEADER_WEIGHT = 0.3;
const LEAST_STRONG_WEIGHT = 0.5;
const USUAL_THIN_PX = 3;
/** In square text heights: a three-cornered space under this is a hollow arrowhead, which would break its line. */
const HOLLOW_ARROW = 0.5;

const boxAlong = (axis: Axis, { word }: PrintedNumber): Box => (axis === 'x' ? word.box : transposeBox(word.box));

function weigh(stretch: LinedStretch, number: PrintedNumber): number {
  const { from, to, level, extent, fences, ends } = stretch;
  const { heightPx, angleDeg } = number.word;
  const box = boxAlong(stretch.axis, number);
  const aside = Math.max(0, box.top - level, level - box.bottom) / heightPx;
  // Level text may label an upright dimension. Turned text always runs along its own.
  if (aside > BESIDE || (angleDeg !== 0 && (stretch.axis === 'x' || Math.abs(angleDeg) !== 90))) return 0;
  const reach = BEYOND * heightPx;
  const widest = ends === 'arrows' ? LEADER * heightPx : 2 * reach;
  const isBroken = stretch.breaks.some(
    ([start, end]) => end - start > heightPx / 2 && (start < box.left - widest || end > box.right + widest),
  );
  if (isBroken && ends !== 'outer-arrows') return 0;

  const centre = boxCentre(box).x;
  const nearness = 1 - (0.4 * aside) / BESIDE;
  if (centre < from || centre > to) {
    const isOnTail =
      box.right > extent[0] - reach && box.left < extent[1] + reach && centre > fences[0] && centre < fences[1];
    const distance = Math.max(from - box.right, box.left - to, 0) / heightPx;
    if (!isOnTail || distance > LEADER || (ends === 'plain' && stretch.passes > 0)) return 0;
    // A number goes outside when there is no room for it inside.
    const isCramped = ends === 'outer-arrows' || lengthOf(stretch) < box.right - box.left + 2 * reach;
    return END_WEIGHTS[ends] * nearness * (isCramped ? 0.8 : 0.5) * (1 - (0.2 * distance) / LEADER);
  }
  const isCentred = Math.abs(centre - (from + to) / 2) <= CENTRED * lengthOf(stretch);
  if (ends !== 'plain') return END_WEIGHTS[ends] * nearness * (isCentred ? 1 : isBroken ? 0.4 : 0.8);
  const isInBreak = aside === 0 && stretch.breaks.some(([start, end]) => start < centre && centre < end);
  const stopsAtEnds = from - extent[0] < heightPx && extent[1] - to < heightPx;
  const isBracket = isCentred && stretch.passes === 0 && (stopsAtEnds || isInBreak);
  return nearness * (isBracket ? BRACKET_WEIGHT : END_WEIGHTS.plain * (isCentred ? 1 : 0.5));
}

/** The far ends of the lines that turn off a dimension line's tails, to lead to its number. */
function shoulderTips({ from, to, extent, level, thicknessPx }: LinedStretch, crossLines: Line[]): Box[] {
  const meets = (a: number, b: number): boolean => Math.abs(a - b) <= thicknessPx + 2;
  const tails = extent.filter((end) => end < from - 4 * thicknessPx || end > to + 4 * thicknessPx);
  return crossLines
    .filter(
      (line) =>
        tails.some((tail) => meets(levelAt(line, level), tail)) && meets(line.from, level) !== meets(line.to, level),
    )
    .map((line) => boxAround([{ x: levelAt(line, level), y: meets(line.from, level) ? line.to : line.from }]));
}

/** A number that stands midway between two extension lines, with no dimension line. */
function gapAround(axis: Axis, number: PrintedNumber, crossLines: Line[]): Stretch | undefined {
  const box = boxAlong(axis, number);
  const { x, y: level } = boxCentre(box);
  const sides = crossLines
    .filter((line) => line.from < box.bottom + number.word.heightPx && line.to > box.top - number.word.heightPx)
    .filter((line) => lengthOf(line) >= number.word.heightPx / 2)
    .map((line) => levelAt(line, level));
  const from = Math.max(...sides.filter((side) => side < (box.left + x) / 2));
  const to = Math.min(...sides.filter((side) => side > (box.right + x) / 2));
  const isCentred = Math.abs(x - (from + to) / 2) / (to - from) <= CENTRED;
  return isCentred ? { axis, from, to, level, slackPx: 0, ends: 'gap', thicknessPx: 0 } : undefined;
}

/** Pairs each number with the stretches that it might measure. `ink` has had its text erased. */
export function findSpans(ink: Mask, numbers: PrintedNumber[]): Dimensioning {
  const textPx = median(numbers.map(({ word }) => word.heightPx));
  const filled = fillHoles(ink, ({ area, box }) => area < HOLLOW_ARROW * textPx ** 2 && area < 0.7 * boxArea(box) + 10);
  const views = { x: filled, y: transpose(filled) };
  const lines = { x: findLines(views.x), y: findLines(views.y) };
  const stuck = numbers.filter(({ word }) => !word.isWhole);
  const stretches = AXES.flatMap((axis) =>
    findStretches(
      axis,
      views[axis],
      lines[axis],
      textPx,
      stuck.map((number) => boxAlong(axis, number)),
    ),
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
