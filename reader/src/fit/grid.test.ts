import { expect, test } from 'vitest';
import { solveGrid } from './grid';

/** A channel 400 by 200 px, with every wall drawn 40 px thick. */
const CHANNEL = { edges: { x: [0, 40, 360, 400], y: [0, 160, 200] }, corners: { x: [], y: [] } };
const SCALE = { x: 0.1, y: 0.1 };
const WIDTH = { axis: 'x', from: 0, to: 400, value: 40, isFirm: true } as const;
const WALL = { axis: 'x', from: 0, to: 40, value: 3, isFirm: true } as const;

test('a wall that is dimensioned once sets every wall drawn like it', () => {
  const ruler = solveGrid(CHANNEL, [WIDTH, WALL], [], SCALE);
  expect(ruler('x', 400)).toBeCloseTo(40, 3);
  expect(ruler('x', 400) - ruler('x', 360)).toBeCloseTo(3, 2);
  expect(ruler('y', 200) - ruler('y', 160)).toBeCloseTo(3, 1);
});

test('doubt moves only what no number fixes', () => {
  const ruler = solveGrid(CHANNEL, [WIDTH, WALL], [], SCALE, 0.2);
  expect(ruler('x', 360)).toBeCloseTo(37, 2);
  expect(ruler('y', 160)).toBeGreaterThan(17);
});
