import { describe, expect, test } from 'vitest';
import { boundsOf, circleArea, contoursArea, findOutlineFault } from '../geometry';
import { applyAffine } from './affine';
import { addPointAfter, addRoundHole, canDeletePoint, deletePoint, movePart, removeHole } from './edits';
import { overallMeasures, partMeasures } from './measures';
import { partAt, partName, partToDrag, stepPart, type OutlinePart } from './selection';
import type { Tracing } from './tracing';
import { gridStepMm, moveZoom, NO_ZOOM, zoomAffine } from './viewport';

const xs = [0, 50, 50, 5, 5, 0];
const ys = [0, 0, 5, 5, 50, 50];
const angle: Tracing = { outline: xs.map((x, i) => ({ x, y: ys[i] })), holes: [] };
const part = (kind: OutlinePart['kind'], index: number, ring = 0): OutlinePart => ({ kind, index, ring });

describe('touching', () => {
  test('finds a point, the middle of a short edge, a hole or nothing', () => {
    expect(partAt(angle, { x: 51, y: 0.5 }, 4)).toEqual(part('point', 1));
    expect(partAt(angle, { x: 51, y: 2.5 }, 4)).toEqual(part('edge', 1));
    expect(partAt(angle, { x: 30, y: 30 }, 4)).toBeUndefined();
    expect(partAt(addRoundHole(angle, 'mm'), { x: 2.4, y: 2.4 }, 2)).toEqual(part('hole', 0, 1));
  });

  test('drags an edge only once it is selected', () => {
    expect(partToDrag(angle, undefined, { x: 25, y: 0 }, 4)).toBeUndefined();
    expect(partToDrag(angle, part('edge', 0), { x: 25, y: 0 }, 4)).toEqual(part('edge', 0));
  });

  test('is not needed to reach any part', () => {
    const steps = [
      stepPart(angle, undefined, 1),
      stepPart(angle, undefined, -1),
      stepPart(addRoundHole(angle, 'mm'), part('edge', 5), 1),
    ];
    expect(steps.map((step) => partName(step!))).toEqual(['Point 1', 'Edge 6', 'Hole 1']);
  });
});

test('a point is added, moved and deleted, but a ring keeps three', () => {
  const pulled = movePart(addPointAfter(angle, part('edge', 0)), part('point', 1), { x: 0, y: -2 });
  expect(contoursArea(pulled)).toBe(525);
  expect(deletePoint(pulled, part('point', 1))).toEqual(angle);
  expect(canDeletePoint({ outline: angle.outline.slice(0, 3), holes: [] }, part('point', 0))).toBe(false);
});

test.each([1, 4])('typing the end of a leg (edge %i) thickens that leg and keeps the overall size', (index) => {
  const thicker = partMeasures(angle, part('edge', index))[0].apply(6);
  expect(contoursArea(thicker)).toBe(520);
  expect(boundsOf(thicker.outline)).toEqual(boundsOf(angle.outline));
});

test('new holes land in the metal, and a typed one has the area of a true circle', () => {
  const bored = addRoundHole(angle, 'mm');
  expect(findOutlineFault(addRoundHole(addRoundHole(bored, 'inch'), 'mm'))).toBeUndefined();
  const [diameter] = partMeasures(bored, part('hole', 0, 1));
  expect(contoursArea(diameter.apply(3))).toBeCloseTo(475 - circleArea(3), 9);
  expect(removeHole(bored, 1)).toEqual(angle);
});

test('an overall size scales one way or both', () => {
  expect(contoursArea(overallMeasures(angle, false)[0].apply(100))).toBe(950);
  expect(contoursArea(overallMeasures(angle, true)[0].apply(100))).toBe(1900);
});

test('any one known size gives the scale, and the outline stays where it was on the image', () => {
  const tapped: Tracing = {
    ...movePart(angle, part('hole', 0), { x: 200, y: 100 }),
    unscaled: true,
    toImage: [1, 0, 0, -1, 0, 800],
  };
  const [height, edge] = [overallMeasures(tapped, false)[1], partMeasures(tapped, part('edge', 1))[0]];
  expect([height.valueMm, edge.valueMm]).toEqual([undefined, undefined]);
  for (const scaled of [height.apply(100), edge.apply(10)]) {
    expect([contoursArea(scaled), scaled.unscaled, scaled.outline[0]]).toEqual([1900, undefined, { x: 0, y: 0 }]);
    expect(applyAffine(scaled.toImage!, scaled.outline[2])).toEqual({ x: 250, y: 695 });
  }
});

test('zooming keeps the place under the fingers, and never uncovers the canvas', () => {
  const [canvas, fingers] = [
    { width: 300, height: 200 },
    { x: 100, y: 50 },
  ];
  const zoom = moveZoom(NO_ZOOM, canvas, 4, fingers, fingers);
  expect(applyAffine(zoomAffine(zoom), fingers)).toEqual(fingers);
  expect(moveZoom(zoom, canvas, 1, fingers, { x: 5000, y: -5000 })).toEqual({ scale: 4, x: 0, y: -600 });
  expect(moveZoom(zoom, canvas, 0.01, fingers, fingers)).toEqual(NO_ZOOM);
});

test('the grid is in round numbers of the unit', () => {
  expect([0.15, 1, 3, 7].map((leastMm) => gridStepMm(leastMm, 'mm'))).toEqual([0.2, 1, 5, 10]);
  expect(gridStepMm(3, 'inch')).toBe(3.175);
});
