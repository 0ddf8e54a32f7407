import fc from 'fast-check';
import { expect, test } from 'vitest';
import { enclosingCircle } from './enclosing-circle';
import { distanceBetween } from './points';
import { circleRing, pointOnCircle, rectangleRing } from './primitives';

test("a rectangle's circle is its diagonal, and a circle's is itself", () => {
  expect(enclosingCircle(rectangleRing(30, 40)).radius).toBeCloseTo(25, 9);
  expect(enclosingCircle(circleRing(50, { x: 900_000, y: -3 })).radius).toBeCloseTo(25, 6);
});

test('it holds every point, and no centre nearby does with less', () => {
  const points = fc.array(fc.record({ x: fc.nat(40), y: fc.nat(40) }), { minLength: 1, maxLength: 30 });
  const holds = (outline) => {
    const reach = (from) => Math.max(...outline.map((point) => distanceBetween(from, point)));
    const { centre, radius } = enclosingCircle(outline);
    expect(reach(centre)).toBeCloseTo(radius, 7);
    const nearby = Array.from({ length: 60 }, (_, i) => reach(pointOnCircle(centre, 0.01, (i * Math.PI) / 30)));
    expect(Math.min(...nearby)).toBeGreaterThan(radius);
  };
  fc.assert(fc.property(points, holds), { seed: 6, numRuns: 500 });
});
