import type { Size } from '../fit/grid';
import { nearestLevel, SAME_LEVEL_PX } from '../fit/levels';
import { bestOf, ratio } from '../raster/statistics';
import { hasArrows, isMarked, lengthOf } from '../scale/span';
import type { Scale } from '../scale/vote';
import type { Anchored } from './anchor';
import type { Appraisal } from './appraise';

export type SettledSize = Size & { span: Anchored };

/** The printed sizes that will shape the outline. */
export interface Settled {
  scale: Scale;
  /** Those that agree with the scale, the most trusted first. */
  agreed: SettledSize[];
  /** Those that are plainly this outline's and clearly read, yet not drawn to that scale. */
  offScale: SettledSize[];
  /** Dimensions of this outline that can be neither matched nor believed. */
  unexplained: Anchored[];
}

/** A sketch is out by up to this, and more on a thin wall. A number that is further out was misread. */
const MOST_OFF_SCALE = 1.7;
const MOST_OFF_SCALE_WALL = 2.6;
const SAME_CIRCLE = 1.08;
/** Two numbers of a sketch may agree by chance. */
export const PROVES_SCALE = 3;

/** How many times too long or too short a span is drawn. */
export function misfit({ number, onOutline }: Anchored, scale: Scale): number {
  return ratio(number.value, lengthOf(onOutline) * scale[onOutline.axis]);
}

/** Two readings of one dimension line, one of which has missed an end. */
const overlaps = (a: Anchored, b: Anchored): boolean =>
  a.axis === b.axis && Math.abs(a.level - b.level) <= a.thicknessPx && Math.min(a.to, b.to) > Math.max(a.from, b.from);

export function settleSizes({ votes: [vote], spans, levels }: Appraisal): Settled | undefined {
  if (!vote) return undefined;
  const { scale } = vote;
  // A number beside an edge is not that edge's length when a dimension line gives it.
  const isTaken = ({ onOutline: { axis, from, to }, number }: Anchored): boolean =>
    spans.some(
      (other) =>
        other.isStrong &&
        isMarked(other) &&
        other.number !== number &&
        other.axis === axis &&
        other.onOutline.from === from &&
        other.onOutline.to === to,
    );
  const isOwn = (span: Anchored): boolean => span.isStrong && span.anchors === 2 && (isMarked(span) || !isTaken(span));
  // A number's own dimension line outranks a chance agreement somewhere else.
  const matches = vote.matches.filter(
    ({ span }) =>
      span.isStrong ||
      !spans.some(
        (other) =>
          other.number === span.number &&
          !overlaps(other, span) &&
          isOwn(other) &&
          isMarked(other) &&
          misfit(other, scale) <= MOST_OFF_SCALE,
      ),
  );
  const left = [...new Set(spans.map(({ number }) => number))].filter(
    (number) => !matches.some(({ span }) => span.number === number),
  );
  // A radius is mostly a fillet's, and a circle that has its size needs no other.
  const isOpenCallout = (span: Anchored): boolean =>
    span.isCallout &&
    span.number.kind !== 'radius' &&
    !matches.some(
      (match) => match.span.number.kind !== 'length' && ratio(lengthOf(match.span), lengthOf(span)) < SAME_CIRCLE,
    );
  // On a drawing that is to scale, a number that reaches from one end of its span to an edge had its other end missed.
  const hasMissedEnd = ({ axis, onOutline, number }: Anchored): boolean =>
    matches.length >= PROVES_SCALE &&
    [onOutline.from + number.value / scale[axis], onOutline.to - number.value / scale[axis]].some((end) => {
      const edge = nearestLevel(levels.edges[axis], end, SAME_LEVEL_PX);
      return edge !== undefined && edge !== onOutline.from && edge !== onOutline.to;
    });
  const dissenters = left
    .flatMap((number) => {
      const places = spans.filter(
        (span) =>
          span.number === number &&
          (isOpenCallout(span) || isOwn(span) || (span.isStrong && span.anchors === 1 && hasArrows(span))),
      );
      return bestOf(places, (span) => Number(isOwn(span)) - misfit(span, scale)) ?? [];
    })
    .filter((span) => !hasMissedEnd(span));
  const isBelieved = (span: Anchored): boolean =>
    span.number.isSure &&
    span.anchors === 2 &&
    misfit(span, scale) <= (span.ends === 'outer-arrows' ? MOST_OFF_SCALE_WALL : MOST_OFF_SCALE);
  return {
    scale,
    agreed: matches.map(({ span, value }) => ({
      ...span.onOutline,
      value,
      span,
      isFirm: span.isStrong || span.isCallout,
    })),
    offScale: dissenters
      .filter(isBelieved)
      .map((span) => ({ ...span.onOutline, value: span.number.value, span, isFirm: true })),
    unexplained: dissenters.filter((span) => !isBelieved(span) && !span.isCallout),
  };
}
