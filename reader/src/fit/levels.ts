import { type Contours, type Point, type Ring, ringsOf, withoutRepeats } from '@billetwise/core';
import simplify from 'simplify-js';
import { boxAround } from '../raster/box';
import { bestOf, median } from '../raster/statistics';
import { type Axis, type Extent, extentOf, perAxis } from '../scale/span';

/** Along each axis, the places that a dimension of an outline could run to. */
export interface Levels {
  /** Its level and upright edges, and the extremes of each ring, in rising order. */
  edges: Record<Axis, number[]>;
  /** Its other corners, and the middle of each hole. */
  corners: Record<Axis, number[]>;
}

/** Smooths away the steps of pixels and the nicks where other lines join. */
const ROUGHNESS_PX = 1.6;
/** An edge is level when it rises by less than this, and is this long. */
const LEVEL_SLOPE = 0.03;
const SHORTEST_EDGE_PX = 7;
/** Edges nearer than this are in line. */
export const SAME_LEVEL_PX = 2.5;
/** A stub of an extension line stands this far proud of an edge. */
const STUB_PX = 5;
/** The finished outline stays this close to the traced one: under 1 % of the area, even on a thin curved wall. */
const FINISH_PX = 0.45;

/** Douglas-Peucker from the ring's outermost point, since the starting point is always kept. */
function simplifyRing(ring: Ring, tolerancePx: number): Ring {
  const start = ring.indexOf(bestOf(ring, ({ x, y }) => x + y) ?? ring[0]);
  return simplify([...ring.slice(start), ...ring.slice(0, start + 1)], tolerancePx, true).slice(0, -1);
}

function flatEdges(ring: Ring, corners: Ring, axis: Axis): { level: number; lengthPx: number }[] {
  const other = axis === 'x' ? 'y' : 'x';
  const places = new Map(ring.map((point, i) => [point, i]));
  return corners.flatMap((from, i) => {
    const to = corners[(i + 1) % corners.length];
    const lengthPx = Math.abs(to[other] - from[other]);
    if (lengthPx < SHORTEST_EDGE_PX || Math.abs(to[axis] - from[axis]) > ROUGHNESS_PX + LEVEL_SLOPE * lengthPx)
      return [];
    const [first, last] = [places.get(from) ?? 0, places.get(to) ?? 0];
    const points = first < last ? ring.slice(first, last) : [...ring.slice(first), ...ring.slice(0, last)];
    return [{ level: median(points.map((point) => point[axis])), lengthPx }];
  });
}

export function nearestLevel(levels: readonly number[], position: number, withinPx: number): number | undefined {
  return bestOf(
    levels.filter((level) => Math.abs(level - position) <= withinPx),
    (level) => -Math.abs(level - position),
  );
}

/** `known` are the extents of circles and standard shapes, which are measured better than any one edge. */
export function findLevels(contours: Contours, known: Extent[]): Levels {
  const rings = ringsOf(contours).map((ring) => ({
    ring,
    corners: simplifyRing(ring, ROUGHNESS_PX),
    box: boxAround(ring),
  }));
  const edges = perAxis((axis) => {
    const levels: number[] = [];
    const add = (level: number, apartPx: number): void => {
      if (nearestLevel(levels, level, apartPx) === undefined) levels.push(level);
    };
    for (const { from, to } of known.filter((extent) => extent.axis === axis))
      for (const end of [from, to]) add(end, SAME_LEVEL_PX);
    const flats = rings.flatMap(({ ring, corners }) => flatEdges(ring, corners, axis));
    for (const { level } of flats.sort((a, b) => b.lengthPx - a.lengthPx)) add(level, SAME_LEVEL_PX);
    for (const { from, to } of rings.map(({ box }) => extentOf(box, axis)))
      for (const end of [from, to]) add(end, STUB_PX);
    return levels.sort((a, b) => a - b);
  });
  const corners = perAxis((axis) =>
    rings.flatMap(({ corners: points, box }) => [
      ...points.map((point) => point[axis]),
      (extentOf(box, axis).from + extentOf(box, axis).to) / 2,
    ]),
  );
  return { edges, corners };
}

/** A traced ring with few points: straight where it runs along an edge, and smooth elsewhere. */
export function tidyRing(ring: Ring, { edges }: Levels): Ring {
  const at = (i: number): Point => ring[(i + ring.length) % ring.length];
  const smooth = ring.map((point, i) =>
    perAxis((axis) => {
      const level = nearestLevel(edges[axis], point[axis], ROUGHNESS_PX);
      const runsAlong = (way: number): boolean =>
        Math.abs(at(i + way * SHORTEST_EDGE_PX)[axis] - (level ?? NaN)) <= ROUGHNESS_PX;
      return level !== undefined && (runsAlong(1) || runsAlong(-1))
        ? level
        : [-2, -1, 0, 1, 2].reduce((sum, step) => sum + at(i + step)[axis] / 5, 0);
    }),
  );
  return withoutRepeats(simplifyRing(smooth, FINISH_PX));
}
