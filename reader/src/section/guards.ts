import { boundsOf, contoursArea, findOutlineFault } from '@billetwise/core';
import { ratio } from '../raster/statistics';
import { isMarked, lengthOf } from '../scale/span';
import type { Appraisal } from './appraise';
import { misfit, type Settled, type SettledSize } from './settle';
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
/** The numbers fix a section when doubting its drawn proportions moves its sizes and area by less than this. */
const FIXED = 1.008;
/** Chained sizes add up to their total within this, for their rounding. */
const MET = 1.01;
const MET_PX = 1.5;
/** Arrowheads and the knees of leaders leave less stray line than this. */
export const MOST_STRAY = 0.25;

function isFixedByNumbers(sized: Sized, doubted: Sized): boolean {
  const [a, b] = [sized, doubted].map(({ contours }) => ({
    ...boundsOf(contours.outline),
    area: contoursArea(contours),
  }));
  return (['width', 'height', 'area'] as const).every((measure) => ratio(a[measure], b[measure]) <= FIXED);
}

/** The drawing itself is evidence only when its numbers prove that it is to scale. */
function whyNotToScale(
  { votes: [vote, rival], sidesReached, style, holdsNumber }: Appraisal,
  { scale, agreed, offScale, unexplained }: Settled,
  isPhoto: boolean,
): string | undefined {
  const isFarOff = offScale.some(
    (size) =>
      misfit(size.span, scale) > NEARLY_TO_SCALE &&
      Math.abs(size.value / scale[size.axis] - lengthOf(size)) > NEARLY_TO_SCALE_PX,
  );
  if (isFarOff) return 'The drawing is not to scale, and its numbers do not give every size.';
  if (agreed.length < 2) return 'Only one dimension could be read, so nothing confirms it.';
  if (vote.score < LEAST_VOTE) return 'Too few of the numbers could be matched to their dimension lines.';
  const doubts = unexplained
    .filter((span) => isMarked(span) || span.anchors === 2)
    .map((span) => (span.anchors === 2 && misfit(span, scale) <= PLAUSIBLE ? 2 : 1));
  if ((rival?.score ?? 0) >= RIVAL_SHARE * vote.score || doubts.reduce((sum, doubt) => sum + doubt, 0) >= agreed.length)
    return 'The dimensions do not agree on one scale.';
  // The space inside an unrecognised dimension can pass for metal, and then lies beyond the last side reached.
  const mayHoldDimension = style === 'outlined' && (holdsNumber ? sidesReached.includes(1) : !sidesReached.includes(2));
  if (sidesReached[0] + sidesReached[1] < 2 || mayHoldDimension)
    return 'No dimension gives the overall size of this outline.';
  if (isPhoto && new Set(agreed.map(({ axis }) => axis)).size < 2)
    return 'The photo may be taken at a slant, and sizes were read in one direction only.';
  return undefined;
}

/** Why millimetres would not be safe to give, as a sentence for the user. */
export function whyWithheld(
  best: Appraisal,
  settled: Settled,
  [sized, doubted]: Sized[],
  isPhoto: boolean,
): string | undefined {
  if (best.overruns > 0) return 'A dimension runs past this outline, so part of the section may be missing.';
  if (best.strayShare > MOST_STRAY) return 'Other lines could not be told from the outline, so check its shape.';
  const sizes = [...settled.agreed, ...settled.offScale];
  const isMet = ({ axis, from, to, value, span }: SettledSize): boolean =>
    span.anchors < 2 ||
    ratio(sized.ruler(axis, to) - sized.ruler(axis, from), value) <= MET ||
    Math.abs(sized.ruler(axis, to) - sized.ruler(axis, from) - value) <= MET_PX * settled.scale[axis];
  if (!sizes.every(isMet) || findOutlineFault(sized.contours)) return 'The sizes that were read contradict each other.';
  const standAlone = sizes.every(
    ({ span, value }) => span.number.isSure && value === span.number.value && (span.isStrong || span.isCallout),
  );
  return isFixedByNumbers(sized, doubted) && standAlone && settled.unexplained.length === 0
    ? undefined
    : whyNotToScale(best, settled, isPhoto);
}
