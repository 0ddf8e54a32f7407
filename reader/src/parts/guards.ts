import { boxAround, boxGap } from '../raster/box';
import { bestOf, ratio } from '../raster/statistics';
import { endPoints, extentOf, isMarked, lengthOf, type Stretch } from '../scale/span';
import type { PrintedNumber } from '../text/numbers';
import type { Annotations } from './annotations';
import { isRound, REACH, spansOver } from './clues';
import { CORNERS_PER_FLAT } from './end-view';
import type { Measured } from './measure';
import type { Envelope } from './stock';
import { areApart, holds, isWithin, leewayPx, overhangs, spansView, type View } from './view';

/** A size may pass the envelope by this much, for rounding and tolerances. */
const OVERSIZE = 1.02;
/** Nearer than this, two sizes or scales are one thing measured badly. A misreading or a detail is further out. */
const NEAR_MISS = 1.12;
/** A shorter dimension cannot tell a near miss from a hit. */
const TELLING_PX = 100;

/** A layout taken for the part, with all that it is judged on. */
interface Claim extends Measured, Annotations {
  envelope: Envelope;
  allViews: View[];
}

const widestOf = ({ stockShape, size }: Envelope): number => (stockShape === 'hex' ? CORNERS_PER_FLAT * size : size);

const gapBetween = (view: View, span: Stretch): number => boxGap(view.box, boxAround(endPoints(span)));

/** A dimension that starts on a view and ends off it means that some of the part was lost in tracing. */
function runsPast({ views, allViews, matches, strong, textPx }: Claim): boolean {
  return strong.some((span) => {
    const isNear = (view: View): boolean => gapBetween(view, span) <= REACH * textPx;
    const view = bestOf(views, (one) => -gapBetween(one, span))!;
    const owners = [...views, ...allViews.filter((other) => areApart(other, view) && isNear(other))];
    if (!isNear(view) || owners.some((owner) => isWithin(owner, span))) return false;
    const leeway = leewayPx(lengthOf(span));
    const [least, most] = overhangs(extentOf(view.box, span.axis), span).sort((a, b) => a - b);
    return matches.some((match) => match.span === span) ? most <= lengthOf(span) + leeway : Math.abs(least) <= leeway;
  });
}

/** Paper fenced in by dimensions is never dimensioned itself. If a larger tracing is, read or not, it is the true view. */
function isInsideView({ views, allViews, dimensionLines, textPx }: Claim): boolean {
  return views.some((view) =>
    allViews
      .filter((outer) => holds(outer, view))
      .some((outer) =>
        dimensionLines.some((line) => {
          const gap = gapBetween(outer, line);
          return spansView(outer, line) && !isWithin(view, line) && gap > textPx / 2 && gap <= REACH * textPx;
        }),
      ),
  );
}

/** A wider dimension at the same scale, away from a lone view, is on another view of the part that was not traced. */
function hasLostView({ kind, views: [view], envelope, matches }: Claim): boolean {
  return (
    kind === 'lone' &&
    matches.some(({ span, value }) => span.isStrong && value > OVERSIZE * widestOf(envelope) && !isWithin(view, span))
  );
}

/** A clearly printed size that the envelope cannot hold means that the views are a detail, or are broken short. */
function isOutgrown({ envelope, views, sizes, numbers, strong }: Claim): boolean {
  const { stockShape, length } = envelope;
  const widest = widestOf(envelope);
  const isTurned = stockShape === 'round' || stockShape === 'hex';
  const isFullyDimensioned = sizes.every(({ clue }) => clue);
  return numbers.some((number) => {
    const span = strong.find((one) => one.number === number && isMarked(one));
    const isAcross = isRound(number) || number.kind === 'acrossFlats';
    const isMisread =
      span && isFullyDimensioned && views.some((view) => isWithin(view, span) && !spansView(view, span));
    const room = isAcross && isTurned ? widest : Math.max(widest, length);
    return number.isSure && (isAcross || span) && !isMisread && number.value > OVERSIZE * room;
  });
}

/** A dimension right across a view outranks any other way of sizing it. If it does not fit, one of the two is wrong. */
function isContradicted({ overalls, sizes, strong, numbers, witnesses }: Claim): boolean {
  const isIgnored = (number: PrintedNumber): boolean => !witnesses.has(number);
  return sizes.some(({ source, value, clue }, i) => {
    if (clue?.span?.isStrong) return false;
    if (spansOver(overalls[i], strong).some(({ number }) => isIgnored(number))) return true;
    return source === 'scaled' && numbers.some((number) => isIgnored(number) && ratio(number.value, value) < NEAR_MISS);
  });
}

/** A leader may have been taken for the circle next to its own. The view's longest dimension then just misses. */
function missesScale({ views, strong, witnesses, scale, linework }: Claim): boolean {
  const telling = strong.filter(
    (span) =>
      lengthOf(span) >= TELLING_PX &&
      views.some((view) => isWithin(view, span)) &&
      ratio(span.number.value / lengthOf(span), scale) < NEAR_MISS,
  );
  const longest = bestOf(telling, lengthOf);
  return !linework.isPhoto && longest !== undefined && !witnesses.has(longest.number);
}

/** Where most of a view's dimensions disagree, they are misread, and one of them may fit a size by chance. */
function isOutvoted({ views, sizes, strong, matches, witnesses, textPx }: Claim): boolean {
  const agreed = [...matches, ...sizes.map(({ clue }) => clue)].map((evidence) => evidence?.span);
  const own = strong.filter((span) =>
    views.some((view) => isWithin(view, span) && gapBetween(view, span) <= REACH * textPx),
  );
  const against = own.filter((span) => !agreed.includes(span)).length;
  const restsOnValue = sizes.some(({ clue }) => clue?.isLoose);
  return against > (restsOnValue ? Math.max(0, own.length - against - 1) : witnesses.size);
}

/** Any one of these shows that a layout is not the whole part at its true scale. */
export const OBJECTIONS: ((claim: Claim) => boolean)[] = [
  runsPast,
  isInsideView,
  hasLostView,
  isOutgrown,
  isContradicted,
  missesScale,
  isOutvoted,
];
