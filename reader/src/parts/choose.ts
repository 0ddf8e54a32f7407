import { bestOf, ratio } from '../raster/statistics';
import type { Annotations } from './annotations';
import { OBJECTIONS } from './guards';
import { findLayouts, type Layout } from './layouts';
import { measure, type Measured } from './measure';
import { isLikely, isProven } from './proof';
import { type Envelope, findEnvelope } from './stock';
import type { View } from './view';

/** An end view in line settles the shape, so it outweighs the third size of a block and any one view alone. */
const IN_LINE_MERITS: Record<Layout['kind'], number> = { turned: 2, block: 0.7, lone: 0 };
/** A different answer with this share of the best one's merit leaves the drawing unread. */
const RIVAL = 0.9;
const SAME_SIZE = 1.02;

export interface Answer {
  measured: Measured;
  envelope: Envelope;
  isProven: boolean;
}

const merit = ({ measured: { score, kind, isInLine } }: Answer): number =>
  score + (isInLine ? IN_LINE_MERITS[kind] : 0);

function areSame(a: Envelope, b: Envelope): boolean {
  return (
    a.stockShape === b.stockShape &&
    Math.max(ratio(a.size, b.size), ratio(a.length, b.length), ratio(a.thickness ?? 1, b.thickness ?? 1)) <= SAME_SIZE
  );
}

/** The one envelope that the views and the numbers support. */
export function chooseAnswer(views: View[], annotations: Annotations): Answer | undefined {
  const answers = findLayouts(views)
    .flatMap((layout) => measure(layout, annotations))
    .flatMap((measured): Answer[] => {
      const envelope = (isProven(measured) || isLikely(measured)) && findEnvelope(measured, annotations, views);
      if (!envelope) return [];
      const claim = { ...annotations, ...measured, envelope, allViews: views };
      return OBJECTIONS.some((holdsAgainst) => holdsAgainst(claim))
        ? []
        : [{ measured, envelope, isProven: isProven(measured) }];
    });
  const proven = answers.filter((answer) => answer.isProven);
  const field = proven.length > 0 ? proven : answers;
  const best = bestOf(field, merit);
  return best && field.every((other) => areSame(other.envelope, best.envelope) || merit(other) < RIVAL * merit(best))
    ? best
    : undefined;
}
