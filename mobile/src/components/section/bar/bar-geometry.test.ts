import { barMeasures, circleRing, contoursArea, rectangleRing, SHAPES } from '@billetwise/core';
import { Vector3 } from 'three';
import { expect, test } from 'vitest';
import { barGeometry } from './bar-geometry';

/** Right only for a closed surface whose triangles all face outwards. */
function volumeOf({ index, attributes }) {
  let volume = 0;
  for (let i = 0; i < index.count; i += 3) {
    const [a, b, c] = [0, 1, 2].map((corner) =>
      new Vector3().fromBufferAttribute(attributes.position, index.getX(i + corner)),
    );
    volume += a.dot(b.cross(c)) / 6;
  }
  return volume;
}

const CLOCKWISE_WITH_HOLES = {
  outline: rectangleRing(40, 20).reverse(),
  holes: [circleRing(8, { x: 12, y: 2 }), rectangleRing(6, 6).reverse()],
};

test.each([
  ...Object.values(SHAPES).map(({ sample }) => sample),
  { name: 'Two holes', contours: CLOCKWISE_WITH_HOLES },
])('$name: the solid holds its area times its length', ({ contours }) => {
  const { sizeMm, halfLengthMm } = barMeasures(contours.outline);
  expect(volumeOf(barGeometry(contours))).toBeCloseTo((contoursArea(contours) * 2 * halfLengthMm) / sizeMm ** 3, 5);
});
