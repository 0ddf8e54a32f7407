import type { Candidate } from '../outline/candidate';
import { longSide } from '../raster/box';
import { AXES, hasArrows, perAxis } from '../scale/span';
import type { Dimensioning } from '../scale/spans';
import { type Vote, voteScale } from '../scale/vote';
import type { PrintedNumber } from '../text/numbers';
import { type Anchored, anchorSpans, survey, type Surveyed } from './anchor';

/** How well a candidate accounts for the drawing's dimensions. */
export interface Appraisal extends Surveyed {
  spans: Anchored[];
  votes: Vote<Anchored>[];
  /** The dimensions that are this outline's: those that agree on a scale, and those that plainly run to it. */
  own: Anchored[];
  /** Along each axis, how many of the two sides of its bounds they reach. */
  sidesReached: number[];
  /** How many run past its bounds. */
  overruns: number;
  /** Its stray line, over its long side. */
  strayShare: number;
  score: number;
}

/** A fill says where the metal is. A bare outline leaves it to be inferred. */
const STYLE_SCORES: Record<Candidate['style'], number> = { solid: 0.6, hatched: 0.5, tinted: 0.3, outlined: 0 };
/** On the vote's own scale, where one good dimension scores 1. */
const SCORES = { side: 0.35, strong: 0.4, overrun: -0.8, stray: -0.8, standard: 0.35 };

export function appraise(
  candidate: Candidate,
  dimensioning: Dimensioning,
  numbers: PrintedNumber[],
  isPhoto: boolean,
): Appraisal {
  const outline = survey(candidate, isPhoto);
  const { levels, withinPx, style, standard, box, strayPx = 0 } = outline;
  const spans = anchorSpans(outline, dimensioning, numbers);
  const votes = voteScale(spans, isPhoto);
  const strong = spans.filter((span) => span.isStrong && span.anchors === 2);
  const own = [...new Set([...(votes[0]?.matches.map(({ span }) => span) ?? []), ...strong])];

  const sides = perAxis((axis) => [Math.min(...levels.edges[axis]), Math.max(...levels.edges[axis])]);
  const sidesReached = AXES.map((axis) => {
    const ends = own.flatMap(({ onOutline }) => (onOutline.axis === axis ? [onOutline.from, onOutline.to] : []));
    return sides[axis].filter((side) => ends.includes(side)).length;
  });
  const overruns = spans
    .filter((span) => span.isStrong && (own.includes(span) || (span.anchors === 1 && hasArrows(span))))
    .filter(
      ({ onOutline: { axis, from, to } }) => from < sides[axis][0] - withinPx || to > sides[axis][1] + withinPx,
    ).length;
  const strayShare = Math.min(1, strayPx / longSide(box));

  const score =
    (votes[0]?.score ?? 0) +
    STYLE_SCORES[style] +
    SCORES.side * (sidesReached[0] + sidesReached[1]) +
    SCORES.strong * strong.length +
    SCORES.overrun * overruns +
    SCORES.stray * strayShare +
    (standard ? SCORES.standard : 0);
  return { ...outline, spans, votes, own, sidesReached, overruns, strayShare, score };
}
