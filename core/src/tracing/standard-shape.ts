import {
  boundsOf,
  centreOfBounds,
  countPoints,
  distanceBetween,
  mapContours,
  midpointOf,
  movePoint,
  ringsOf,
  SAME_PLACE_MM,
  sideOfLine,
  type Contours,
  type Point,
  type Ring,
} from '../geometry';
import { sum } from '../numbers';
import { applyAffine } from './affine';
import { nearestPart } from './selection';

/** The four quarter turns, plain and mirrored, as the first four numbers of an affine map. */
const POSES = [1, -1].flatMap((u) => [1, -1].flatMap((v) => [[u, 0, 0, v] as const, [0, u, v, 0] as const]));
/** Enough points to tell the poses apart. */
const POSE_SAMPLES = 24;
/** The sine of the largest turn between two facets of an arc. A corner turns further. */
const FACET_TURN = 0.1;

function misfit(shape: Contours, traced: Contours): number {
  const stride = Math.ceil(traced.outline.length / POSE_SAMPLES);
  const samples = traced.outline.filter((_, i) => i % stride === 0);
  return sum(samples.map((point) => nearestPart(shape, 'edge', point).distance));
}

/** A standard shape has one way up, and a drawing any. This turns and moves it to lie on the traced outline. */
export function layOver(shape: Contours, traced: Contours): Contours {
  const [from, to] = [shape, traced].map(({ outline }) => centreOfBounds(boundsOf(outline)));
  return POSES.map((pose) =>
    mapContours(shape, (point) => applyAffine([...pose, to.x, to.y], movePoint(point, from, -1))),
  )
    .map((contours) => ({ contours, misfit: misfit(contours, traced) }))
    .reduce((best, next) => (next.misfit < best.misfit - SAME_PLACE_MM * POSE_SAMPLES ? next : best)).contours;
}

/** Whether the contours are that shape's own points, in any pose. */
export function isPoseOf(shape: Contours, contours: Contours): boolean {
  if (countPoints(shape) !== countPoints(contours)) return false;
  const points = ringsOf(layOver(shape, contours)).flat();
  return points.every((point) => nearestPart(contours, 'point', point).distance <= SAME_PLACE_MM);
}

function facetTurn(a: Point, b: Point, c: Point): number {
  const [first, second] = [distanceBetween(a, b), distanceBetween(b, c)];
  const turn = sideOfLine(a, b, c) / (first * second);
  return Math.abs(first - second) < SAME_PLACE_MM && Math.abs(turn) < FACET_TURN ? turn : 0;
}

function bulgeFacets(ring: Ring): Ring {
  return ring.flatMap((from, i) => {
    const [before, to, after] = [-1, 1, 2].map((step) => ring[(i + step + ring.length) % ring.length]);
    const turn = facetTurn(before, from, to) || facetTurn(from, to, after);
    // The arc over a chord c that turns by t holds c²t/12, and so does a triangle ct/6 high.
    return turn === 0
      ? [from]
      : [from, movePoint(midpointOf(from, to), { x: to.y - from.y, y: from.x - to.x }, turn / 6)];
  });
}

/** A standard shape's faceted arcs fall short of its true area. This gives a polygon that weighs the same. */
export function withTrueArea({ outline, holes }: Contours): Contours {
  return { outline: bulgeFacets(outline), holes: holes.map(bulgeFacets) };
}
