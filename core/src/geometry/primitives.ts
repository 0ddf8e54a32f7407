import { ORIGIN } from './points';
import type { Point, Ring } from './types';

/** Facets of 3° stay within 0.04 % of the radius, and look round at any size that a phone can show. */
const FACET_RADIANS = Math.PI / 60;

export function circleArea(diameter: number): number {
  return (Math.PI / 4) * diameter ** 2;
}

export function pointOnCircle(centre: Point, radius: number, radians: number): Point {
  return { x: centre.x + radius * Math.cos(radians), y: centre.y + radius * Math.sin(radians) };
}

/** Both ends included. A radius of 0 is a sharp corner: one point. */
export function arcPoints(centre: Point, radius: number, fromRadians: number, toRadians: number): Point[] {
  if (radius === 0) return [centre];
  const sweep = toRadians - fromRadians;
  const facets = 2 * Math.max(1, Math.round(Math.abs(sweep) / FACET_RADIANS / 2));
  return Array.from({ length: facets + 1 }, (_, i) =>
    pointOnCircle(centre, radius, fromRadians + (sweep * i) / facets),
  );
}

export function circleRing(diameter: number, centre = ORIGIN): Ring {
  return arcPoints(centre, diameter / 2, 0, 2 * Math.PI).slice(0, -1);
}

/** Centred on the origin. */
export function rectangleRing(width: number, height: number): Ring {
  const [x, y] = [width / 2, height / 2];
  return [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ];
}
