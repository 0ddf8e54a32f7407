import { distanceBetween, midpointOf, ORIGIN, sideOfLine } from './points';
import type { Circle, Point } from './types';

function circleOnDiameter(a: Point, b: Point): Circle {
  return { centre: midpointOf(a, b), radius: distanceBetween(a, b) / 2 };
}

function circleThrough(a: Point, b: Point, c: Point): Circle {
  const [toB, toC] = [distanceBetween(a, b) ** 2, distanceBetween(a, c) ** 2];
  const divisor = 2 * sideOfLine(a, b, c);
  const centre = {
    x: a.x + ((c.y - a.y) * toB - (b.y - a.y) * toC) / divisor,
    y: a.y + ((b.x - a.x) * toC - (c.x - a.x) * toB) / divisor,
  };
  return { centre, radius: distanceBetween(centre, a) };
}

function isOutside(point: Point, { centre, radius }: Circle): boolean {
  return distanceBetween(centre, point) > radius * (1 + 1e-10) + 1e-9;
}

/** Points in outline order are the method's worst case. A fixed shuffle keeps it linear and its answer repeatable. */
function shuffled(points: readonly Point[]): Point[] {
  const mixed = [...points];
  let seed = 1;
  for (let i = mixed.length - 1; i > 0; i--) {
    seed = (seed * 48271) % 2147483647;
    const j = seed % (i + 1);
    const held = mixed[i];
    mixed[i] = mixed[j];
    mixed[j] = held;
  }
  return mixed;
}

/** The smallest circle that holds every point, by Welzl's incremental method. */
export function enclosingCircle(outline: readonly Point[]): Circle {
  const points = shuffled(outline);
  let circle: Circle = { centre: points[0] ?? ORIGIN, radius: 0 };
  for (let i = 1; i < points.length; i++) {
    if (!isOutside(points[i], circle)) continue;
    circle = { centre: points[i], radius: 0 };
    for (let j = 0; j < i; j++) {
      if (!isOutside(points[j], circle)) continue;
      circle = circleOnDiameter(points[i], points[j]);
      for (let k = 0; k < j; k++) {
        if (isOutside(points[k], circle)) circle = circleThrough(points[i], points[j], points[k]);
      }
    }
  }
  return circle;
}
