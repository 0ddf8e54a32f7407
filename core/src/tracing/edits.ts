import {
  boundsOf,
  circleArea,
  circleRing,
  directionTo,
  distanceBetween,
  midpointOf,
  movePoint,
  ringArea,
  ringContains,
  ringsOf,
  type Contours,
  type Point,
  type Ring,
} from '../geometry';
import type { Unit } from '../numbers';
import { edgeOf, nearestPart, pointsOfPart, type OutlinePart } from './selection';
import { gridStepMm, snapToGrid } from './viewport';

/** Places tried along each side in search of room for a hole. Odd, so that the middle is one of them. */
const HOLE_SEARCH_STEPS = 31;
/** The sine of the angle within which a traced face counts as square to an edge. */
const SQUARE_WITHIN = 0.1;

function changeRing<T extends Contours>(contours: T, ring: number, change: (points: Ring) => Ring): T {
  const [outline, ...holes] = ringsOf(contours).map((points, i) => (i === ring ? change(points) : points));
  return { ...contours, outline, holes };
}

function movePoints<T extends Contours>(contours: T, ring: number, points: Point[], by: Point): T {
  const moved = new Set(points);
  return changeRing(contours, ring, (all) => all.map((point) => (moved.has(point) ? movePoint(point, by) : point)));
}

export function movePart<T extends Contours>(contours: T, part: OutlinePart, by: Point): T {
  return movePoints(contours, part.ring, pointsOfPart(contours, part), by);
}

/** Halves the edge that follows the point, so the new point is `index + 1`. */
export function addPointAfter<T extends Contours>(contours: T, { ring, index }: OutlinePart): T {
  return changeRing(contours, ring, (points) => [
    ...points.slice(0, index + 1),
    midpointOf(...edgeOf(points, index)),
    ...points.slice(index + 1),
  ]);
}

export function canDeletePoint(contours: Contours, part: OutlinePart): boolean {
  return part.kind === 'point' && ringsOf(contours)[part.ring].length > 3;
}

export function deletePoint<T extends Contours>(contours: T, { ring, index }: OutlinePart): T {
  return changeRing(contours, ring, (points) => points.filter((_, i) => i !== index));
}

export function addHole<T extends Contours>(contours: T, hole: Ring): T {
  return { ...contours, holes: [...contours.holes, hole] };
}

export function replaceHole<T extends Contours>(contours: T, ring: number, hole: Ring): T {
  return changeRing(contours, ring, () => hole);
}

export function removeHole<T extends Contours>(contours: T, ring: number): T {
  return { ...contours, holes: contours.holes.filter((_, i) => i + 1 !== ring) };
}

/** A polygon with exactly the circle's area, so that facets cost no weight. */
export function roundHole(diameter: number, centre: Point): Ring {
  return circleRing(diameter * Math.sqrt(circleArea(1) / ringArea(circleRing(1))), centre);
}

/** Bores a hole of a round size where the metal is thickest, for the user to move and size. */
export function addRoundHole<T extends Contours>(contours: T, unit: Unit): T {
  const { minX, minY, width, height } = boundsOf(contours.outline);
  let best = { centre: contours.outline[0], room: 0 };
  for (let i = 0.5; i < HOLE_SEARCH_STEPS; i++) {
    for (let j = 0.5; j < HOLE_SEARCH_STEPS; j++) {
      const centre = { x: minX + (width * i) / HOLE_SEARCH_STEPS, y: minY + (height * j) / HOLE_SEARCH_STEPS };
      const inMetal = ringsOf(contours).every((ring, r) => ringContains(ring, centre) === (r === 0));
      const room = inMetal ? nearestPart(contours, 'edge', centre).distance : 0;
      if (room > best.room) best = { centre, room };
    }
  }
  const diameter = gridStepMm((best.room || width / HOLE_SEARCH_STEPS) / 2, unit);
  return addHole(contours, roundHole(diameter, snapToGrid(best.centre, gridStepMm(diameter / 10, unit))));
}

/**
 * Gives an edge a length by moving the face at one of its ends, as when a wall is made thicker. It takes the end
 * that leaves the overall size alone, where there is one.
 */
export function stretchEdge<T extends Contours>(contours: T, { ring, index }: OutlinePart, length: number): T {
  const points = ringsOf(contours)[ring];
  const [from, to] = edgeOf(points, index);
  const direction = directionTo(from, to);
  const along = ({ x, y }: Point): number => x * direction.x + y * direction.y;
  const lengthNow = distanceBetween(from, to);
  const hasMetalPast = (end: Point, way: number): boolean =>
    points.some((point) => way * (along(point) - along(end)) > SQUARE_WITHIN * distanceBetween(point, end));
  const way = hasMetalPast(from, -1) && !hasMetalPast(to, 1) ? -1 : 1;

  const face = [way > 0 ? to : from];
  while (face.length < points.length - 1) {
    const next = points[(index + (way > 0 ? 1 : 0) + way * face.length + points.length) % points.length];
    if (Math.abs(along(directionTo(face[face.length - 1], next))) > SQUARE_WITHIN) break;
    face.push(next);
  }
  const by = way * (length - lengthNow);
  return movePoints(contours, ring, face, { x: direction.x * by, y: direction.y * by });
}
