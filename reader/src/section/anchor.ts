import { findCircles } from '../fit/circles';
import { findLevels, type Levels, middlesOf, nearestLevel } from '../fit/levels';
import { recogniseShape, type Standard } from '../fit/standard';
import type { Candidate } from '../outline/candidate';
import { boxGap, longSide } from '../raster/box';
import { type Extent, extentOf, isMarked, middleOf, type Span } from '../scale/span';
import type { Dimensioning } from '../scale/spans';
import type { PrintedNumber } from '../text/numbers';

/** A candidate, with the places on it that a dimension could run to. */
export interface Surveyed extends Candidate {
  standard?: Standard;
  /** Each circle along x and along y. */
  circles: [Extent, Extent][];
  levels: Levels;
  /** How near to one of its edges an extension line must come. */
  withinPx: number;
}

/** A span as it bears on one outline. */
export interface Anchored extends Span {
  /** Its ends, moved to the places on the outline that they meet. */
  onOutline: Extent;
  /** How many of its two ends meet one. */
  anchors: number;
  /** Placed by its Ø, R or A/F, not by a dimension line. */
  isCallout: boolean;
}

/** An extension line meets its edge within this, plus a share of the way to it for what straightening leaves. */
const MEETS_PX = 3;
const MEETS_SHARE = { clean: 0.003, photo: 0.008 };
/** In text heights: dimensions stand no further from their section. */
const FURTHEST = 16;
/** A span's weight by how many of its ends meet the outline. */
const ANCHOR_WEIGHTS = [0.2, 0.55, 1];
/** A callout fits any circle, so it says less than a dimension line. */
const CALLOUT = {
  weight: 0.6,
  isStrong: false,
  isCallout: true,
  anchors: 2,
  ends: 'gap',
  slackPx: 0,
  thicknessPx: 0,
} as const;

export function survey(candidate: Candidate, isPhoto: boolean): Surveyed {
  const { contours, box, strokePx } = candidate;
  const standard = recogniseShape(contours, isPhoto);
  const circles = findCircles(contours).map((circle): [Extent, Extent] => [
    extentOf(circle, 'x'),
    extentOf(circle, 'y'),
  ]);
  if (standard?.circle && standard.shape !== 'round') circles.unshift(standard.circle);
  const levels = findLevels(contours, [...Object.values(standard?.sizes ?? {}), ...circles.flat()]);
  const withinPx = Math.max(MEETS_PX, strokePx / 2) + (isPhoto ? MEETS_SHARE.photo : MEETS_SHARE.clean) * longSide(box);
  return { ...candidate, standard, circles, levels, withinPx };
}

function calloutSpans(number: PrintedNumber, { circles, standard }: Surveyed): Anchored[] {
  const at = (onOutline: Extent, across: Extent): Anchored => ({
    ...CALLOUT,
    ...onOutline,
    onOutline,
    level: middleOf(across),
    number,
  });
  if (number.kind === 'diameter') return circles.map(([along, across]) => at(along, across));
  if (number.kind === 'radius')
    return circles.map(([along, across]) => at({ ...along, from: middleOf(along) }, across));
  return number.kind === 'acrossFlats' && standard?.shape === 'hex' && standard.tie
    ? [at(standard.sizes.acrossFlats, standard.tie.extent)]
    : [];
}

function anchor(span: Span, { levels, withinPx }: Surveyed): Anchored {
  const { axis } = span;
  const lesser = [...middlesOf(levels.edges[axis]), ...levels.corners[axis]];
  const [from, to] = [span.from, span.to].map(
    (end) => nearestLevel(levels.edges[axis], end, withinPx + span.slackPx / 2) ?? nearestLevel(lesser, end, withinPx),
  );
  const anchors = from === to ? 0 : Number(from !== undefined) + Number(to !== undefined);
  const onOutline = { axis, from: from ?? span.from, to: to ?? span.to };
  return { ...span, weight: span.weight * ANCHOR_WEIGHTS[anchors], onOutline, anchors, isCallout: false };
}

/** Every way that the numbers near an outline might bear on it. */
export function anchorSpans(outline: Surveyed, { spans, textPx }: Dimensioning, numbers: PrintedNumber[]): Anchored[] {
  const near = numbers.filter(({ word }) => boxGap(word.box, outline.box) <= FURTHEST * textPx);
  const lined = new Set(spans.filter((span) => span.isStrong && isMarked(span)).map(({ number }) => number));
  return [
    ...spans.filter(({ number }) => near.includes(number)).map((span) => anchor(span, outline)),
    ...near.filter((number) => !lined.has(number)).flatMap((number) => calloutSpans(number, outline)),
  ];
}
