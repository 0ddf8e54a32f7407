import { boxArea } from '../raster/box';
import { sumOf } from '../raster/statistics';
import type { Measured } from './measure';
import { areAlike, areApart, sizeAlong, type View } from './view';

/** The numbers that agree on a scale must weigh this much in all, which one alone never does. */
const LEAST_EVIDENCE = 1.05;
/** A size that is only scaled off the page needs this much behind the scale. */
const EVIDENCE_TO_SCALE = 1.6;
/** A silhouette with less than this share of a view's bounds is a hole or a pocket in it, and no rival. */
const FEATURE_SHARE = 0.25;

/** Whether the numbers prove the sizes. One that is not printed must at least be the same in two views. */
export function isProven({ witnesses, sizes, extents, isInLine }: Measured): boolean {
  const evidence = sumOf([...witnesses.values()], (weight) => weight);
  const isSeenTwice = (i: number): boolean =>
    isInLine && (extents[i].end !== undefined || extents[i].shownIn.length > 1);
  return (
    evidence >= LEAST_EVIDENCE &&
    sizes.every(({ source }, i) => source !== 'scaled' || (isSeenTwice(i) && evidence >= EVIDENCE_TO_SCALE))
  );
}

/** Whether views in line give the proportions with no numbers to prove them: each is traced the same way every time. */
export function isLikely({ isInLine, extents, sizes }: Measured, views: View[]): boolean {
  const isSteady = ({ view, axis }: Measured['extents'][number]['shownIn'][number]): boolean =>
    views.every(
      (other) =>
        areApart(other, view) ||
        areAlike(sizeAlong(view, axis), sizeAlong(other, axis)) ||
        boxArea(other.box) < FEATURE_SHARE * boxArea(view.box),
    );
  return (
    isInLine &&
    sizes.some(({ clue }) => clue?.span?.isStrong) &&
    sizes.every(({ source }, i) => source !== 'scaled' || extents[i].shownIn.some(isSteady))
  );
}
