import { boxAround, boxGap } from '../raster/box';
import { bestOf } from '../raster/statistics';
import { endPoints, isMarked, lengthOf } from '../scale/span';
import type { Annotations } from './annotations';
import { isRound, REACH } from './clues';
import { CORNERS_PER_FLAT } from './end-view';
import type { Measured } from './measure';
import type { Envelope } from './stock';
import { areApart, coincide, intervalOf, leewayPx, overhangs, type View } from './view';

/** A size may pass the envelope by this much, for rounding and tolerances. */
const OVERSIZE = 1.02;

/** A dimension that starts on a view and ends off it means that some of the part was lost in tracing. */
function runsPast({ views: own, matches }: Measured, { spans, textPx }: Annotations, views: View[]): boolean {
  const agreed = matches.map(({ span }) => span);
  return spans.some((span) => {
    if (!span.isStrong) return false;
    const leeway = leewayPx(lengthOf(span));
    const gapTo = (view: View): number => boxGap(view.box, boxAround(endPoints(span)));
    const holders = views.filter((view) => Math.max(...overhangs(intervalOf(view.box, span.axis), span)) <= leeway);
    const view = bestOf(own, (one) => -gapTo(one))!;
    if (
      gapTo(view) > REACH * textPx ||
      holders.some((holder) => own.includes(holder) || (areApart(holder, view) && gapTo(holder) <= REACH * textPx))
    )
      return false;
    const [least, most] = overhangs(intervalOf(view.box, span.axis), span).sort((a, b) => a - b);
    return agreed.includes(span) ? most <= lengthOf(span) + leeway : Math.abs(least) <= leeway;
  });
}

/** A clearly printed size that the envelope cannot hold means that the views are a detail, or are broken short. */
function isOutgrown(
  _: Measured,
  { numbers, spans }: Annotations,
  _views: View[],
  { stockShape, size, length }: Envelope,
): boolean {
  const widest = stockShape === 'hex' ? CORNERS_PER_FLAT * size : size;
  const isTurned = stockShape === 'round' || stockShape === 'hex';
  return numbers.some((number) => {
    const isAcross = isRound(number) || number.kind === 'acrossFlats';
    if (
      !number.isSure ||
      !(isAcross || spans.some((span) => span.number === number && span.isStrong && isMarked(span)))
    )
      return false;
    return number.value > OVERSIZE * (isAcross && isTurned ? widest : Math.max(widest, length));
  });
}

/** An overall dimension whose number is not the size taken for it is misread, or the view is not to scale. */
function isContradicted({ extents, sizes }: Measured, { spans }: Annotations): boolean {
  return extents.some(({ shownIn }, i) => {
    const overall = spans.filter(
      (span) =>
        span.isStrong &&
        shownIn.some(({ view, axis }) => axis === span.axis && coincide(intervalOf(view.box, axis), span)),
    );
    return overall.length > 0 && sizes[i].source === 'scaled';
  });
}

type Objection = (measured: Measured, annotations: Annotations, views: View[], envelope: Envelope) => boolean;

/** Any one of these shows that a layout is not the whole part. */
export const OBJECTIONS: Objection[] = [runsPast, isOutgrown, isContradicted];
