import {
  boundsOf,
  centreOfBounds,
  distanceBetween,
  nearestOnSegment,
  ringContains,
  ringsOf,
  type Contours,
  type Point,
  type Ring,
} from '../geometry';

/** `ring` is 0 for the outline, then the holes from 1. An edge runs from point `index` to the next. */
export interface OutlinePart {
  kind: 'point' | 'edge' | 'hole';
  ring: number;
  index: number;
}

export function edgeOf(ring: Ring, index: number): [Point, Point] {
  return [ring[index], ring[(index + 1) % ring.length]];
}

/** Empty once the part is no longer there. */
export function pointsOfPart(contours: Contours, { kind, ring, index }: OutlinePart): Point[] {
  const points = ringsOf(contours)[ring] ?? [];
  if (index >= points.length) return [];
  if (kind === 'hole') return points;
  return kind === 'edge' ? edgeOf(points, index) : [points[index]];
}

export function gripOfPart(contours: Contours, part: OutlinePart): Point {
  return centreOfBounds(boundsOf(pointsOfPart(contours, part)));
}

export function nearestPart(contours: Contours, kind: 'point' | 'edge', at: Point): OutlinePart & { distance: number } {
  let nearest = { kind, ring: 0, index: 0, distance: Infinity };
  ringsOf(contours).forEach((points, ring) =>
    points.forEach((point, index) => {
      const distance = distanceBetween(at, kind === 'point' ? point : nearestOnSegment(at, ...edgeOf(points, index)));
      if (distance < nearest.distance) nearest = { kind, ring, index, distance };
    }),
  );
  return nearest;
}

/** What a touch means. Points come first, but the middle of a small hole or of a short edge can still be had. */
export function partAt(contours: Contours, at: Point, reach: number): OutlinePart | undefined {
  const { distance: toPoint, ...point } = nearestPart(contours, 'point', at);
  const { distance: toEdge, ...edge } = nearestPart(contours, 'edge', at);
  const hole = contours.holes.findIndex((ring) => ringContains(ring, at));
  if (hole >= 0 && toEdge > reach / 4) return { kind: 'hole', ring: hole + 1, index: 0 };
  if (toEdge > reach) return undefined;
  const edgeLength = distanceBetween(...edgeOf(ringsOf(contours)[edge.ring], edge.index));
  const pointReach = edgeLength < reach ? Infinity : Math.min(reach, Math.hypot(edgeLength / 3, toEdge));
  return toPoint <= pointReach ? point : edge;
}

/** A drag takes any point, but an edge or a hole only once it is selected, so that panning moves nothing. */
export function partToDrag(
  contours: Contours,
  selected: OutlinePart | undefined,
  at: Point,
  reach: number,
): OutlinePart | undefined {
  if (selected && selected.kind !== 'point' && distanceBetween(at, gripOfPart(contours, selected)) <= reach)
    return selected;
  const { distance, ...point } = nearestPart(contours, 'point', at);
  return distance <= reach ? point : undefined;
}

/** Walks through every point, edge and hole in turn, for those who cannot touch one. */
export function stepPart(contours: Contours, from: OutlinePart | undefined, by: 1 | -1): OutlinePart | undefined {
  const parts = ringsOf(contours).flatMap((points, ring): OutlinePart[] => [
    ...(ring > 0 ? [{ kind: 'hole' as const, ring, index: 0 }] : []),
    ...points.flatMap((_, index) => (['point', 'edge'] as const).map((kind) => ({ kind, ring, index }))),
  ]);
  const at = parts.findIndex(
    ({ kind, ring, index }) => kind === from?.kind && ring === from.ring && index === from.index,
  );
  return parts[((at < 0 && by < 0 ? 0 : at) + by + parts.length) % parts.length];
}

export function partName({ kind, ring, index }: OutlinePart): string {
  if (kind === 'hole') return `Hole ${ring}`;
  return `${kind === 'point' ? 'Point' : 'Edge'} ${index + 1}${ring > 0 ? ` of hole ${ring}` : ''}`;
}
