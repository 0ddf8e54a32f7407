import { contoursArea } from '@billetwise/core';
import { expect, test } from 'vitest';
import { fillHoles, labelComponents } from './components';
import { open, withoutStrokes } from './morphology';
import { countSet, mapValues, type Mask } from './raster';
import { traceMask } from './trace';

function mask(picture: string): Mask {
  const rows = picture.trim().split(/\s+/);
  return {
    width: rows[0].length,
    height: rows.length,
    data: Uint8Array.from(rows.join(''), (mark) => Number(mark === '#')),
  };
}

const BLOCK_ON_A_LINE = mask(`
  ..........
  ..........
  ..###.....
  ..######..
  ..###.....
  ..........
  ..........`);

test('pieces join across corners only with 8 neighbours, and never round the edge of the image', () => {
  const pieces = mask(`
    #..#
    .#.#
    #...`);
  expect(labelComponents(pieces, 8).components.map(({ area }) => area)).toEqual([3, 2]);
  expect(labelComponents(pieces, 4).components.map(({ area }) => area)).toEqual([1, 2, 1, 1]);
});

test('an opening takes a line off a block', () => {
  expect(labelComponents(open(BLOCK_ON_A_LINE, 1.5)).components).toEqual([
    { label: 1, area: 9, box: { left: 2, top: 2, right: 5, bottom: 5 } },
  ]);
});

test('a grey closing does the same, and leaves the block where it was', () => {
  const closed = withoutStrokes(
    mapValues(BLOCK_ON_A_LINE, (set) => (set ? 100 : 255)),
    2,
  );
  expect(mapValues(closed, (tone) => Number(tone === 100))).toEqual(open(BLOCK_ON_A_LINE, 1.5));
});

test('a traced ring has its hole, and the area of its pixels', () => {
  const tube = mask(`
    ......
    .####.
    .#..#.
    .####.
    ......`);
  const traced = traceMask(tube)!;
  expect(traced.holes).toHaveLength(1);
  expect(contoursArea(traced)).toBe(countSet(tube));
  expect(countSet(fillHoles(tube))).toBe(12);
});
