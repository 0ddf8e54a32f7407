import { type Box, boxAround, boxCentre, transposeBox } from '../raster/box';
import type { PrintedNumber } from '../text/numbers';
import { levelAt, type Line } from './lines';
import { type Axis, lengthOf, type Stretch } from './span';
import type { LinedStretch } from './stretches';

/** In text heights: how far a number stands from its line, from the end of its line, and at the end of a leader. */
const BESIDE = 3;
export const BEYOND = 1.6;
export const LEADER = 7;
/** A number is centred when it is within this share of the stretch from the middle. */
const CENTRED = 0.12;
/** What each kind of end says for a stretch being a dimension. */
export const END_WEIGHTS: Record<Stretch['ends'], number> = {
  arrows: 1,
  'outer-arrows': 0.95,
  ticks: 0.95,
  plain: 0.4,
  gap: 0.45,
};
/** A bare line that stops at its two extension lines, with the number in its middle. */
const BRACKET_WEIGHT = 0.75;

/** A number's box, turned so that the axis runs from left to right. */
export const boxAlong = (axis: Axis, { word }: PrintedNumber): Box =>
  axis === 'x' ? word.box : transposeBox(word.box);

/** From 0 to 1: how well a number sits on a stretch, as its size would. */
export function weigh(stretch: LinedStretch, number: PrintedNumber): number {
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
    return (
      END_WEIGHTS[ends] *
      nearness *
      (isCramped ? 0.8 : ends === 'arrows' ? 0.62 : 0.5) *
      (1 - (0.2 * distance) / LEADER)
    );
  }
  const isCentred = Math.abs(centre - (from + to) / 2) <= CENTRED * lengthOf(stretch);
  if (ends !== 'plain') return END_WEIGHTS[ends] * nearness * (isCentred ? 1 : isBroken ? 0.4 : 0.8);
  const isInBreak = aside === 0 && stretch.breaks.some(([start, end]) => start < centre && centre < end);
  const stopsAtEnds = from - extent[0] < heightPx && extent[1] - to < heightPx;
  const isBracket = isCentred && stretch.passes === 0 && (stopsAtEnds || isInBreak);
  return nearness * (isBracket ? BRACKET_WEIGHT : END_WEIGHTS.plain * (isCentred ? 1 : 0.5));
}

/** The far ends of the lines that turn off a dimension line's tails, to lead to its number. */
export function shoulderTips({ from, to, extent, level, thicknessPx }: LinedStretch, crossLines: Line[]): Box[] {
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
export function gapAround(axis: Axis, number: PrintedNumber, crossLines: Line[]): Stretch | undefined {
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
