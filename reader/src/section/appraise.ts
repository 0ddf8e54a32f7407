import { type Contours, ringContains, ringsOf } from '@billetwise/core';
import { findCircles } from '../fit/circles';
import { findLevels, type Levels, middlesOf, nearestLevel } from '../fit/levels';
import { recogniseShape, type Standard } from '../fit/standard';
import type { Candidate } from '../outline/candidate';
import { boxCentre, boxGap, longSide } from '../raster/box';
import { AXES, type Axis, type Extent, extentOf, middleOf, type Span } from '../scale/span';
import type { Dimensioning } from '../scale/spans';
import { type Vote, voteScale } from '../scale/vote';
import type { PrintedNumber } from '../text/numbers';

/** A span as it bears on one outline. */
export interface Anchored extends Span {
  /** Its ends, moved to the places on the outline that they meet. */
  onOutline: Extent;
  /** How many of its two ends meet one. */
  anchors: number;
  /** Placed by its Ø, R or A/F, not by a dimension line. */
  isCallout?: boolean;
}

/** How well a candidate accounts for the drawing's dimensions. */
export interface Appraisal extends Candidate {
  standard?: Standard;
  /** Each circle along x and along y. */
  circles: [Extent, Extent][];
  levels: Levels;
  spans: Anchored[];
  votes: Vote<Anchored>[];
  /** The dimensions that are this outline's: those that agree on a scale, and those that plainly run to it. */
  own: Anchored[];
  /** Along each axis, how many of the two sides of its bounds they reach. */
  sidesReached: number[];
  /** How many run past its bounds. */
  overruns: number;
  /** A number is written on its metal. */
  holdsNumber: boolean;
  /** Its stray line, over its long side. */
  strayShare: number;
  score: number;
}

/** An extension line meets its edge within this, plus a share of the way to it for what straightening leaves. */
const MEETS_PX = 3;
const MEETS_SHARE = { clean: 0.003, photo: 0.008 };
/** In text heights: dimensions stand no further from their section. */
const FURTHEST = 16;
/** A span's weight by how many of its ends meet the outline. */
const ANCHOR_WEIGHTS = [0.2, 0.55, 1];
/** A Ø, R or A/F names its own place, with no dimension line. */
const CALLOUT_WEIGHT = 0.6;
/** A fill says where the metal is. A bare outline leaves it to be inferred. */
const STYLE_SCORES: Record<Candidate['style'], number> = { solid: 0.6, hatched: 0.5, tinted: 0.3, outlined: 0 };
const SCORES = { side: 0.35, strong: 0.4, overrun: -0.8, stray: -0.8, standard: 0.35 };

function calloutSpans(
  numbers: PrintedNumber[],
  circles: [Extent, Extent][],
  standard: Standard | undefined,
): Anchored[] {
  const flats: [Extent, Extent][] =
    standard?.shape === 'hex' && standard.tie ? [[standard.sizes.acrossFlats, standard.tie.extent]] : [];
  return numbers.flatMap((number) => {
    const places =
      number.kind === 'acrossFlats' ? flats : number.kind === 'diameter' || number.kind === 'radius' ? circles : [];
    return places.map(([along, across]): Anchored => {
      const onOutline = number.kind === 'radius' ? { ...along, from: middleOf(along) } : along;
      return {
        ...onOutline,
        level: middleOf(across),
        slackPx: 0,
        ends: 'gap',
        thicknessPx: 0,
        number,
        weight: CALLOUT_WEIGHT,
        isStrong: false,
        onOutline,
        anchors: 2,
        isCallout: true,
      };
    });
  });
}

function anchor(span: Span, { edges, corners }: Levels, withinPx: number): Anchored {
  const own = edges[span.axis];

  const [from, to] = [span.from, span.to].map(
    (end) =>
      nearestLevel(own, end, withinPx + span.slackPx / 2) ??
      nearestLevel([...middlesOf(own), ...corners[span.axis]], end, withinPx),
  );
  const anchors = from === to ? 0 : Number(from !== undefined) + Number(to !== undefined);
  return {
    ...span,
    weight: span.weight * ANCHOR_WEIGHTS[anchors],
    onOutline: { axis: span.axis, from: from ?? span.from, to: to ?? span.to },
    anchors,
  };
}

function circlesOf(contours: Contours, standard: Standard | undefined): [Extent, Extent][] {
  const whole = findCircles(contours).map((box): [Extent, Extent] => [extentOf(box, 'x'), extentOf(box, 'y')]);
  return standard?.circle && standard.shape !== 'round' ? [standard.circle, ...whole] : whole;
}

export function appraise(
  candidate: Candidate,
  dimensioning: Dimensioning,
  numbers: PrintedNumber[],
  isPhoto: boolean,
): Appraisal {
  const { contours, box, strokePx, style } = candidate;
  const standard = recogniseShape(contours, isPhoto);
  const circles = circlesOf(contours, standard);
  const levels = findLevels(contours, [...Object.values(standard?.sizes ?? {}), ...circles.flat()]);
  const withinPx = Math.max(MEETS_PX, strokePx / 2) + (isPhoto ? MEETS_SHARE.photo : MEETS_SHARE.clean) * longSide(box);
  const isNear = ({ word }: PrintedNumber): boolean => boxGap(word.box, box) <= FURTHEST * dimensioning.textPx;

  const spans = [
    ...dimensioning.spans.filter(({ number }) => isNear(number)).map((span) => anchor(span, levels, withinPx)),
    ...calloutSpans(
      numbers.filter(
        (number) =>
          isNear(number) &&
          !dimensioning.spans.some((span) => span.isStrong && span.number === number && span.ends !== 'plain'),
      ),
      circles,
      standard,
    ),
  ];
  const votes = voteScale(spans, isPhoto);
  const agreed = votes[0]?.matches.map(({ span }) => span) ?? [];
  const plain = spans.filter((span) => span.isStrong && span.anchors === 2);
  const own = [...new Set([...agreed, ...plain])];

  const boundsAlong = (axis: Axis): number[] => [
    levels.edges[axis][0],
    levels.edges[axis][levels.edges[axis].length - 1],
  ];
  const sidesReached = AXES.map(
    (axis) =>
      boundsAlong(axis).filter((side) =>
        own.some(({ onOutline }) => onOutline.axis === axis && (onOutline.from === side || onOutline.to === side)),
      ).length,
  );
  const overruns = [
    ...new Set([
      ...own,
      ...spans.filter(({ isStrong, anchors, ends }) => isStrong && anchors === 1 && ends !== 'plain'),
    ]),
  ].filter(({ axis, onOutline, isStrong }) => {
    const [low, high] = boundsAlong(axis);
    return isStrong && (onOutline.from < low - withinPx || onOutline.to > high + withinPx);
  }).length;
  const holdsNumber = numbers.some(
    ({ word }) => ringsOf(contours).filter((ring) => ringContains(ring, boxCentre(word.box))).length === 1,
  );
  const strayShare = Math.min(1, (candidate.strayPx ?? 0) / longSide(box));
  const score =
    SCORES.stray * strayShare +
    (votes[0]?.score ?? 0) +
    STYLE_SCORES[style] +
    SCORES.side * (sidesReached[0] + sidesReached[1]) +
    SCORES.strong * plain.length +
    SCORES.overrun * overruns +
    (standard ? SCORES.standard : 0);
  return {
    ...candidate,
    standard,
    circles,
    levels,
    spans,
    votes,
    own,
    sidesReached,
    overruns,
    holdsNumber,
    strayShare,
    score,
  };
}
