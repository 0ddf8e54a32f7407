import type { Size } from '../fit/grid';
import { bestOf, ratio } from '../raster/statistics';
import { isMarked, lengthOf } from '../scale/span';
import type { Scale } from '../scale/vote';
import type { Anchored, Appraisal } from './appraise';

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

/** How many times too long or too short a span is drawn. */
export function misfit({ number, onOutline }: Anchored, scale: Scale): number {
  return ratio(number.value, lengthOf(onOutline) * scale[onOutline.axis]);
}

export function settleSizes({ votes: [vote], spans }: Appraisal): Settled | undefined {
  if (!vote) return undefined;
  const { scale } = vote;
  const isOwn = (span: Anchored): boolean => span.isStrong && span.anchors === 2;
  // A number's own dimension line outranks a chance agreement somewhere else.
  const matches = vote.matches.filter(
    ({ span }) =>
      span.isStrong ||
      !spans.some(
        (other) =>
          other.number === span.number &&
          Math.abs(other.level - span.level) > other.thicknessPx &&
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
    !!span.isCallout &&
    span.number.kind !== 'radius' &&
    !matches.some(
      (match) => match.span.number.kind !== 'length' && ratio(lengthOf(match.span), lengthOf(span)) < SAME_CIRCLE,
    );
  const dissenters = left.flatMap((number) => {
    const places = spans.filter(
      (span) =>
        span.number === number &&
        (isOpenCallout(span) || isOwn(span) || (span.isStrong && span.anchors === 1 && isMarked(span))),
    );
    return bestOf(places, (span) => Number(isOwn(span)) - misfit(span, scale)) ?? [];
  });
  const isBelieved = (span: Anchored): boolean =>
    span.number.isSure &&
    span.anchors === 2 &&
    misfit(span, scale) <= (span.ends === 'outer-arrows' ? MOST_OFF_SCALE_WALL : MOST_OFF_SCALE);
  return {
    scale,
    agreed: matches.map(({ span, value }) => ({ ...span.onOutline, value, span })),
    offScale: dissenters.filter(isBelieved).map((span) => ({ ...span.onOutline, value: span.number.value, span })),
    unexplained: dissenters.filter((span) => !isBelieved(span) && !span.isCallout),
  };
}
