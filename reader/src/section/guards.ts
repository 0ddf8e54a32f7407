import { boundsOf, contoursArea } from '@billetwise/core';
import { nearestLevel } from '../fit/levels';
import { boxGap } from '../raster/box';
import { ratio } from '../raster/statistics';
import { AXES, type Axis, extentOf, hasArrows, isMarked, lengthOf } from '../scale/span';
import type { Scale } from '../scale/vote';
import type { PrintedNumber } from '../text/numbers';
import type { Anchored } from './anchor';
import type { Appraisal } from './appraise';
import { misfit, PROVES_SCALE, type Settled, type SettledSize } from './settle';
import type { Sized } from './size';

/** Two good dimensions score about 2, and a few chance agreements under 1. */
const LEAST_VOTE = 1.2;
/** A second scale with this share of the vote is a rival. */
const RIVAL_SHARE = 0.7;
/** A size this near to scale is a draughtsman's rounding, or ink that is fatter than a thin wall. */
const NEARLY_TO_SCALE = 1.035;
const NEARLY_TO_SCALE_PX = 4.5;
/** A doubtful number this near to its drawn size was probably read right, so the drawing is probably not to scale. */
const PLAUSIBLE = 1.7;
/** A photo is expected to be stretched, so there a number that touches a line will do, if read this clearly. */
const LEAST_LONE_CONFIDENCE = 0.9;
/** The numbers fix a section when doubting its drawn proportions moves its sizes and area by less than this. */
const FIXED = 1.008;
/** Chained sizes add up to their total within this, for their rounding. */
const MET_SHARE = 0.01;
const MET_PX = 1.5;
/** In text heights: two rows of dimensions. */
const BESIDE = 6;
/** Arrowheads and the knees of leaders leave less stray line than this. */
export const MOST_STRAY = 0.2;
/** A few dimensions may run to the centre of an arc, or to a corner that is rounded off. */
const MOST_ADRIFT_SHARE = 0.4;

export function meetsSizes({ ruler }: Sized, sizes: SettledSize[], scale: Scale): boolean {
  return sizes.every(
    ({ axis, from, to, value, span, isFirm }) =>
      !isFirm ||
      span.anchors < 2 ||
      Math.abs(ruler(axis, to) - ruler(axis, from) - value) <= Math.max(MET_SHARE * value, MET_PX * scale[axis]),
  );
}

export function isFixedByNumbers(sized: Sized, doubted: Sized): boolean {
  const [a, b] = [sized, doubted].map(({ contours }) => ({
    ...boundsOf(contours.outline),
    area: contoursArea(contours),
  }));
  return (['width', 'height', 'area'] as const).every((measure) => ratio(a[measure], b[measure]) <= FIXED);
}

/** The drawing itself is evidence only when its numbers prove that it is to scale. */
function whyNotToScale(
  { votes: [vote, rival], box }: Appraisal,
  { scale, agreed, offScale, unexplained }: Settled,
  isPhoto: boolean,
): string | undefined {
  const isFarOff = (span: Anchored): boolean =>
    misfit(span, scale) > NEARLY_TO_SCALE &&
    Math.abs(span.number.value / scale[span.axis] - lengthOf(span.onOutline)) > NEARLY_TO_SCALE_PX;
  const isOverall = (span: Anchored): boolean =>
    ratio(lengthOf(span), lengthOf(extentOf(box, span.axis))) < NEARLY_TO_SCALE;
  const isPlausible = (span: Anchored): boolean =>
    (isMarked(span) || isOverall(span)) && span.anchors === 2 && misfit(span, scale) <= PLAUSIBLE;
  if (
    offScale.some(({ span }) => isFarOff(span)) ||
    unexplained.some((span) => isPlausible(span) && (isFarOff(span) || isOverall(span)))
  ) {
    return 'The drawing is not to scale, and its dimensions do not give every size.';
  }
  if (agreed.length < 2) return 'Only one dimension could be matched, so nothing confirms it.';
  // A stretched axis agrees with whatever its one number says.
  const restsOnDoubt = (axis: Axis): boolean => {
    const long = agreed.filter((size) => size.axis === axis && lengthOf(size) > lengthOf(extentOf(box, axis)) / 3);
    return (
      long.length === 1 &&
      !long[0].span.number.isSure &&
      !(isPhoto && long[0].span.number.word.confidence >= LEAST_LONE_CONFIDENCE)
    );
  };
  if (ratio(scale.x, scale.y) > FIXED && AXES.some(restsOnDoubt))
    return 'One of the main dimensions could not be read clearly.';
  if (vote.score < LEAST_VOTE) return 'Too few of the numbers could be matched to their dimension lines.';
  const isDisputed = (rival?.score ?? 0) >= RIVAL_SHARE * vote.score || unexplained.length >= agreed.length;
  return isDisputed ? 'The dimensions do not agree on one scale.' : undefined;
}

/**
 * A wall given on a leader, as "t = 2", has no line to measure, so some wall must be drawn that thick.
 * Where few numbers prove the scale, the same goes for any unused number beside the section.
 */
function hasUndrawnSize(
  { levels, box }: Appraisal,
  { scale, agreed, offScale }: Settled,
  numbers: PrintedNumber[],
): boolean {
  const mustBeDrawn = ({ kind, isSure, word }: PrintedNumber): boolean =>
    kind === 'thickness' ||
    (agreed.length < PROVES_SCALE && kind === 'length' && isSure && boxGap(word.box, box) <= BESIDE * word.heightPx);
  const isDrawn = ({ value }: PrintedNumber): boolean =>
    AXES.some((axis) =>
      levels.edges[axis].some(
        (edge) => nearestLevel(levels.edges[axis], edge + value / scale[axis], MET_PX) !== undefined,
      ),
    );
  const used = [...agreed, ...offScale].map(({ span }) => span.number);
  return numbers.some((number) => mustBeDrawn(number) && !used.includes(number) && !isDrawn(number));
}

/** Why millimetres would not be safe to give, as a sentence for the user. */
export function whyWithheld(
  best: Appraisal,
  settled: Settled,
  numbers: PrintedNumber[],
  isFixed: boolean,
  isPhoto: boolean,
): string | undefined {
  if (best.overruns > 0) return 'A dimension runs past this outline, so part of the section may be missing.';
  if (best.strayShare > MOST_STRAY) return 'Other lines could not be told from the outline, so check its shape.';
  const sizes = [...settled.agreed, ...settled.offScale];

  const adrift = sizes.filter(({ span }) => span.isStrong && span.anchors < 2).length;
  if (best.style !== 'solid' && adrift >= Math.max(2, MOST_ADRIFT_SHARE * sizes.length))
    return 'Some dimensions run to edges that this outline lacks, so check its shape.';

  const isLeftOut = (other: Anchored): boolean =>
    hasArrows(other) &&
    other.anchors === 2 &&
    sizes.every(
      ({ span, from, to }) =>
        span.number !== other.number && (from !== other.onOutline.from || to !== other.onOutline.to),
    );
  const mayLackSize = settled.offScale.length > 0 && best.spans.some(isLeftOut);
  const standAlone = sizes.every(
    ({ span, value }) => span.number.isSure && value === span.number.value && (span.isStrong || span.isCallout),
  );

  if (isFixed && standAlone && !mayLackSize && settled.unexplained.length === 0) return undefined;

  if (hasUndrawnSize(best, settled, numbers)) return 'One of the dimensions matches nothing as it is drawn.';
  const mayBeSlanted = isPhoto && !isFixed && new Set(sizes.map(({ axis }) => axis)).size < 2;
  return (
    whyNotToScale(best, settled, isPhoto) ??
    (mayBeSlanted ? 'The photo may be taken at a slant, and sizes were read in one direction only.' : undefined)
  );
}
