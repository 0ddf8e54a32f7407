import { bestOf, ratio, sumOf } from '../raster/statistics';
import type { PrintedNumber } from '../text/numbers';
import { AXES, type Axis, lengthOf, type Span } from './span';

/** The drawing's own units to a pixel, along each axis. */
export type Scale = Record<Axis, number>;

/** A number that agrees with a scale: on this span, read as this value. */
export interface Match<S extends Span = Span> {
  span: S;
  value: number;
  score: number;
}

export interface Vote<S extends Span = Span> {
  scale: Scale;
  /** The best first. */
  matches: Match<S>[];
  score: number;
}

/** A number agrees within this share of its span, or these pixels. */
const AGREES_SHARE = 0.015;
const AGREES_PX = 2.5;
/** A span this many times its tolerance says all that one can. A shorter one agrees with many scales. */
const TELLING = 40;
/** A repeated value, a doubtful reading and a second-choice reading each add less. */
const REPEAT_SHARE = 0.5;
const UNSURE_SHARE = 0.8;
const ALTERNATIVE_SHARE = 0.5;
/** A photo taken at a slant, or a picture fitted to a page, is stretched along one axis. More than usual needs a third number. */
const STRETCH = { photo: { usual: 1.05, most: 1.16 }, clean: { usual: 1, most: 1.08 } };
/** Scales nearer than this are the same answer. */
const SAME_SCALE = 1.04;
/** Only the weightiest spans propose scales, which bounds the time on a crowded sheet. */
const MOST_PROPOSERS = 150;

export function tolerancePx(span: Span): number {
  return Math.max(AGREES_PX, AGREES_SHARE * lengthOf(span), span.slackPx);
}

const isTelling = ({ span }: Match): boolean => lengthOf(span) >= TELLING * AGREES_PX;
const valuesOf = ({ value, alternatives }: PrintedNumber): number[] => [value, ...alternatives];

/** Each number votes once, on its best span that agrees. */
export function countVotes<S extends Span>(spans: S[], scale: Scale): Vote<S> {
  const best = new Map<PrintedNumber, Match<S>>();
  for (const span of spans) {
    const { number } = span;
    for (const value of valuesOf(number)) {
      const miss = Math.abs(value / scale[span.axis] - lengthOf(span)) / tolerancePx(span);
      if (miss > 1) continue;
      const telling = Math.min(1, Math.log(1 + lengthOf(span) / tolerancePx(span)) / Math.log(TELLING));
      const trust = (number.isSure ? 1 : UNSURE_SHARE) * (value === number.value ? 1 : ALTERNATIVE_SHARE);
      const score = span.weight * telling * trust * (1 - miss / 10);
      if (score > (best.get(number)?.score ?? 0)) best.set(number, { span, value, score });
    }
  }
  const matches = [...best.values()].sort((a, b) => b.score - a.score);
  const isRepeat = (match: Match): boolean => matches.find(({ value }) => value === match.value) !== match;
  return { scale, matches, score: sumOf(matches, (match) => match.score * (isRepeat(match) ? REPEAT_SHARE : 1)) };
}

function leastSquares(matches: Match[]): number {
  return (
    sumOf(matches, ({ span, value }) => span.weight * value * lengthOf(span)) /
    sumOf(matches, ({ span }) => span.weight * lengthOf(span) ** 2)
  );
}

function fitScale({ matches, scale }: Vote, isPhoto: boolean): Scale {
  const along = (axis: Axis): number => {
    const own = matches.filter(({ span }) => span.axis === axis);
    return leastSquares((isPhoto || scale.x !== scale.y) && own.some(isTelling) ? own : matches);
  };
  return { x: along('x'), y: along('y') };
}

/** The scales that the numbers support, the best first, each on evidence of its own. */
export function voteScale<S extends Span>(spans: S[], isPhoto: boolean): Vote<S>[] {
  const { usual, most } = isPhoto ? STRETCH.photo : STRETCH.clean;
  const proposals = spans
    .toSorted((a, b) => b.weight - a.weight)
    .slice(0, MOST_PROPOSERS)
    .flatMap((span) => valuesOf(span.number).map((value) => ({ span, size: value / lengthOf(span) })));
  const votes = proposals.map(({ span, size }) => {
    const slanted = proposals.filter(
      (other) =>
        span.isStrong && other.span.isStrong && other.span.axis !== span.axis && ratio(size, other.size) <= most,
    );
    const level = countVotes(spans, { x: size, y: size });
    const others = slanted
      .map((other) => countVotes(spans, { ...level.scale, [other.span.axis]: other.size }))
      .filter(({ scale, matches }) => ratio(scale.x, scale.y) <= usual || matches.filter(isTelling).length > 2);
    const rough = bestOf([level, ...others], (vote) => vote.score) ?? level;
    const refitted = countVotes(spans, fitScale(rough, isPhoto));
    return refitted.matches.length >= rough.matches.length ? refitted : rough;
  });

  const distinct: Vote<S>[] = [];
  for (const vote of votes.sort((a, b) => b.score - a.score)) {
    const repeats = (other: Vote): boolean =>
      AXES.every((axis) => ratio(vote.scale[axis], other.scale[axis]) < SAME_SCALE) ||
      other.matches.some(({ span, value }) => span === vote.matches[0].span && value === vote.matches[0].value);
    if (!distinct.some(repeats)) distinct.push(vote);
  }
  return distinct;
}
