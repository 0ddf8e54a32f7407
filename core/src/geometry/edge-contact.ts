import { distanceBetween, nearestOnSegment, sideOfLine } from './points';
import { SAME_PLACE_MM } from './rings';
import type { Point, Ring } from './types';

/** Two edges that cross or touch. `rings` are their rings' places in the list, the lower first. */
export interface EdgeContact {
  crosses: boolean;
  at: Point;
  rings: [number, number];
}

interface Edge {
  from: Point;
  to: Point;
  ring: number;
  index: number;
  nextIndex: number;
}

/** The box round a run of edges. Edges that follow each other lie together, so halving the list makes tight boxes. */
interface Run {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
  size: number;
  edge: Edge;
  halves?: [Run, Run];
}

function runOf(edges: Edge[], start: number, size: number): Run {
  const edge = edges[start];
  if (size === 1) {
    const { from, to } = edge;
    const minX = Math.min(from.x, to.x) - SAME_PLACE_MM;
    const minY = Math.min(from.y, to.y) - SAME_PLACE_MM;
    return { minX, minY, maxX: Math.max(from.x, to.x), maxY: Math.max(from.y, to.y), size, edge, halves: undefined };
  }
  const a = runOf(edges, start, size >> 1);
  const b = runOf(edges, start + a.size, size - a.size);
  const minX = Math.min(a.minX, b.minX);
  const minY = Math.min(a.minY, b.minY);
  return { minX, minY, maxX: Math.max(a.maxX, b.maxX), maxY: Math.max(a.maxY, b.maxY), size, edge, halves: [a, b] };
}

function leadsTo(a: Edge, b: Edge): boolean {
  return a.ring === b.ring && a.nextIndex === b.index;
}

function liesOn(point: Point, { from, to }: Edge): boolean {
  const nearItsLine = Math.abs(sideOfLine(from, to, point)) <= SAME_PLACE_MM * distanceBetween(from, to);
  return nearItsLine && distanceBetween(point, nearestOnSegment(point, from, to)) <= SAME_PLACE_MM;
}

/** An end of `a` that lies on `b`, other than the corner that neighbours share. */
function touchingEnd(a: Edge, b: Edge): Point | undefined {
  if (!leadsTo(b, a) && liesOn(a.from, b)) return a.from;
  return !leadsTo(a, b) && liesOn(a.to, b) ? a.to : undefined;
}

function crossing(a: Edge, b: Edge): Point | undefined {
  const before = sideOfLine(b.from, b.to, a.from);
  const after = sideOfLine(b.from, b.to, a.to);
  if (before * after >= 0 || sideOfLine(a.from, a.to, b.from) * sideOfLine(a.from, a.to, b.to) >= 0) return undefined;
  const share = before / (before - after);
  return { x: a.from.x + (a.to.x - a.from.x) * share, y: a.from.y + (a.to.y - a.from.y) * share };
}

function contactBetween(a: Run, b: Run): EdgeContact | undefined {
  if (a.minX > b.maxX || b.minX > a.maxX || a.minY > b.maxY || b.minY > a.maxY) return undefined;
  if (a.halves && a.size >= b.size) return contactBetween(a.halves[0], b) ?? contactBetween(a.halves[1], b);
  if (b.halves) return contactBetween(a, b.halves[0]) ?? contactBetween(a, b.halves[1]);
  const touch = touchingEnd(a.edge, b.edge) ?? touchingEnd(b.edge, a.edge);
  const at = touch ?? crossing(a.edge, b.edge);
  return at && { crosses: !touch, at, rings: [a.edge.ring, b.edge.ring] };
}

function contactWithin({ halves }: Run): EdgeContact | undefined {
  return halves && (contactWithin(halves[0]) ?? contactWithin(halves[1]) ?? contactBetween(halves[0], halves[1]));
}

export function findEdgeContact(rings: Ring[]): EdgeContact | undefined {
  const edges = rings.flatMap((points, ring) =>
    points.map((from, index) => {
      const nextIndex = (index + 1) % points.length;
      return { from, to: points[nextIndex], ring, index, nextIndex };
    }),
  );
  return contactWithin(runOf(edges, 0, edges.length));
}
