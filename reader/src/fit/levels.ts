import { type Contours, directionTo, type Point, type Ring, ringsOf } from '@billetwise/core';
import simplify from 'simplify-js';
import { boxAround } from '../raster/box';
import { bestOf, median } from '../raster/statistics';
import { type Axis, type Extent, extentOf, lengthOf, otherAxis, perAxis } from '../scale/span';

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
const MOST_RISE_PX = 8;
const SHORTEST_EDGE_PX = 7;
/** Edges nearer than this are in line. */
export const SAME_LEVEL_PX = 2.5;
/** A stub of an extension line stands this far proud of an edge. */
const STUB_PX = 5;
/** A flat this short, almost in line with a longer one, is a nick in it, and must not take that edge's dimension. */
const NICK_SHARE = 0.1;
const LEAST_TURN = Math.PI / 7;

/** Douglas-Peucker from the ring's outermost point, since the starting point is always kept. */
export function simplifyRing(ring: Ring, tolerancePx: number): Ring {
  const start = ring.indexOf(bestOf(ring, ({ x, y }) => x + y) ?? ring[0]);
  return simplify([...ring.slice(start), ...ring.slice(0, start + 1)], tolerancePx, true).slice(0, -1);
}

/** Under `x`, a ring's upright edges: each at a level of x, running from one y to another. Likewise under `y`. */
export function flatEdges(ring: Ring): Record<Axis, { level: number; from: number; to: number }[]> {
  const corners = simplifyRing(ring, ROUGHNESS_PX);
  const places = new Map(ring.map((point, i) => [point, i]));
  return perAxis((axis) =>
    corners.flatMap((start, i) => {
      const end = corners[(i + 1) % corners.length];
      const { from, to } = extentOf(boxAround([start, end]), otherAxis(axis));
      if (
        to - from < SHORTEST_EDGE_PX ||
        Math.abs(end[axis] - start[axis]) > ROUGHNESS_PX + Math.min(MOST_RISE_PX, LEVEL_SLOPE * (to - from))
      )
        return [];
      const [first, last] = [places.get(start) ?? 0, places.get(end) ?? 0];
      const points = first < last ? ring.slice(first, last) : [...ring.slice(first), ...ring.slice(0, last)];
      return [{ level: median(points.map((point) => point[axis])), from, to }];
    }),
  );
}

/** Any point of a curve would meet some extension line by chance. */
function isCorner(point: Point, i: number, ring: Ring): boolean {
  const [before, after] = [
    directionTo(ring.at(i - 1) ?? point, point),
    directionTo(point, ring[(i + 1) % ring.length]),
  ];
  return before.x * after.x + before.y * after.y < Math.cos(LEAST_TURN);
}

export function nearestLevel(levels: readonly number[], position: number, withinPx: number): number | undefined {
  return bestOf(
    levels.filter((level) => Math.abs(level - position) <= withinPx),
    (level) => -Math.abs(level - position),
  );
}

/** Where centre lines run: through the whole outline, and through each wall or gap. */
export function middlesOf(edges: number[]): number[] {
  return edges.map((edge, i) => (edge + edges[(i + 1) % edges.length]) / 2);
}

/** `known` are the extents of circles and standard shapes, which are measured better than any one edge. */
export function findLevels(contours: Contours, known: Extent[]): Levels {
  const rings = ringsOf(contours).map((ring) => ({
    flats: flatEdges(ring),
    corners: simplifyRing(ring, ROUGHNESS_PX).filter(isCorner),
    box: boxAround(ring),
  }));
  const edges = perAxis((axis) => {
    const levels: number[] = [];
    const add = (level: number, apartPx: number): void => {
      if (nearestLevel(levels, level, apartPx) === undefined) levels.push(level);
    };
    for (const { from, to } of known.filter((extent) => extent.axis === axis))
      for (const end of [from, to]) add(end, SAME_LEVEL_PX);
    const flats = rings.flatMap((ring) => ring.flats[axis]).sort((a, b) => lengthOf(b) - lengthOf(a));
    for (const flat of flats) {
      const isNick = flats.some(
        (edge) => Math.abs(edge.level - flat.level) <= STUB_PX && lengthOf(flat) < NICK_SHARE * lengthOf(edge),
      );
      if (!isNick) add(flat.level, SAME_LEVEL_PX);
    }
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
