import { sum } from '../numbers';
import { distanceBetween, sideOfLine } from './points';
import type { Contours, Point, Ring } from './types';

/** Sizes are kept to 6 decimals, so places nearer than this are one place. */
export const SAME_PLACE_MM = 2e-6;

/** One object, so that what is remembered by identity stays remembered. */
export const NO_CONTOURS: Contours = { outline: [], holes: [] };

/** The shoelace formula, above 0 for an anticlockwise ring. It works from the first point, so a far origin costs no digits. */
export function signedRingArea(ring: Ring): number {
  let twice = 0;
  for (let i = 2; i < ring.length; i++) twice += sideOfLine(ring[0], ring[i - 1], ring[i]);
  return twice / 2;
}

export function ringArea(ring: Ring): number {
  return Math.abs(signedRingArea(ring));
}

export function contoursArea({ outline, holes }: Contours): number {
  return ringArea(outline) - sum(holes.map(ringArea));
}

/** The outline, then the holes. */
export function ringsOf({ outline, holes }: Contours): Ring[] {
  return [outline, ...holes];
}

export function countPoints(contours: Contours): number {
  return sum(ringsOf(contours).map((ring) => ring.length));
}

export function mapContours({ outline, holes }: Contours, move: (point: Point) => Point): Contours {
  const moved = (ring: Ring): Ring => ring.map((point) => move(point));
  return { outline: moved(outline), holes: holes.map(moved) };
}

export function ringContains(ring: Ring, point: Point): boolean {
  let inside = false;
  let from = ring[ring.length - 1];
  for (const to of ring) {
    if (from.y > point.y !== to.y > point.y && sideOfLine(from, to, point) > 0 === to.y > from.y) inside = !inside;
    from = to;
  }
  return inside;
}

/** Drops each point that repeats the one before it, and a closing point that repeats the first. */
export function withoutRepeats(ring: Ring): Ring {
  const kept = ring.filter((point, i) => i === 0 || distanceBetween(point, ring[i - 1]) > SAME_PLACE_MM);
  const closed = kept.length > 1 && distanceBetween(kept[0], kept[kept.length - 1]) <= SAME_PLACE_MM;
  return closed ? kept.slice(0, -1) : kept;
}
