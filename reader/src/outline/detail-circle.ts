import { type Circle, distanceBetween, type Point, pointOnCircle } from '@billetwise/core';
import { solve } from 'ml-matrix';
import { type Mask, valueAt } from '../raster/raster';
import type { Border } from './faces';

/** A border lies on a circle within this. */
const ON_CIRCLE_PX = 3;
/** An arc must be this long to show its circle. */
const SHORTEST_ARC_PX = 60;
const SAMPLES = 48;
const MOSTLY = 0.9;

const mostly = <T>(items: T[], holds: (item: T) => boolean): boolean =>
  items.filter(holds).length >= MOSTLY * items.length;
const offCircle = (point: Point, { centre, radius }: Circle): number => distanceBetween(point, centre) - radius;

/** Kåsa's least-squares circle. */
function circleThrough(all: Point[]): Circle {
  const points = all.filter((_, i) => i % Math.ceil(all.length / SAMPLES) === 0);
  const [x, y, rest] = solve(
    points.map((p) => [2 * p.x, 2 * p.y, 1]),
    points.map((p) => [p.x ** 2 + p.y ** 2]),
    true,
  ).to1DArray();
  return { centre: { x, y }, radius: Math.sqrt(rest + x * x + y * y) };
}

/**
 * The borders that belong to a circle drawn round a detail, often with the outline's own pen.
 * A bore is crossed by straight lines only. A detail circle is crossed by the outline, bends and all.
 */
export function detailCircleBorders(borders: Border[], ink: Mask): Border[] {
  const bent = borders.filter(({ angleDeg }) => angleDeg === undefined);
  return bent
    .filter(({ points }) => points.length >= SHORTEST_ARC_PX)
    .flatMap((arc) => {
      const circle = circleThrough(arc.points);
      const liesOn = ({ points }: Border): boolean =>
        mostly(points, (point) => Math.abs(offCircle(point, circle)) <= ON_CIRCLE_PX);
      const rim = Array.from({ length: SAMPLES }, (_, i) =>
        pointOnCircle(circle.centre, circle.radius, (2 * Math.PI * i) / SAMPLES),
      );
      const isDrawn =
        liesOn(arc) &&
        mostly(rim, ({ x, y }) => [-1, 0, 1].some((step) => valueAt(ink, x + step, y) || valueAt(ink, x, y + step)));
      const entersIt = (border: Border): boolean =>
        !liesOn(border) &&
        border.points.every((point) => offCircle(point, circle) <= ON_CIRCLE_PX) &&
        border.points.some((point) => offCircle(point, circle) >= -ON_CIRCLE_PX);
      const leavesIt = (border: Border): boolean =>
        !liesOn(border) &&
        border.points.some((point) => Math.abs(offCircle(point, circle)) <= ON_CIRCLE_PX) &&
        !entersIt(border);
      const heavy = bent.filter(({ weightPx }) => weightPx >= 0.8 * arc.weightPx);
      return isDrawn && heavy.filter(entersIt).length >= 2 && heavy.filter(leavesIt).length >= 2
        ? borders.filter(liesOn)
        : [];
    });
}
