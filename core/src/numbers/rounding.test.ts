import { expect, test } from 'vitest';
import { piecesIn } from './rounding';
import { toMm } from './units';

test.each([
  [3000, 200 / 3, 'mm', 45],
  [144, 1 / 3, 'inch', 432],
  [12, 1 / 128, 'inch', 1536],
  [3000, 66.6667, 'mm', 44],
  [2999.999, 1000, 'mm', 2],
  [600, 1000, 'mm', 0],
  [1, 1000, 'mm', 0],
] as const)('%d cut into lengths of %d %s gives %d', (length, piece, unit, pieces) => {
  expect(piecesIn(toMm(length, unit), toMm(piece, unit))).toBe(pieces);
});
