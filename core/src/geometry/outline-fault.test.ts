import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findOutlineFault } from './outline-fault';
import { sideOfLine } from './points';
import { contoursArea, withoutRepeats } from './rings';

const ring = (text) =>
  text.split(' ').map((pair) => ({ x: Number(pair.split(',')[0]), y: Number(pair.split(',')[1]) }));
const contours = (outline, ...holes) => ({ outline: ring(outline), holes: holes.map(ring) });
const BOX = '0,0 20,0 20,20 0,20';

test.each([
  ['a bow tie', contours('0,0 10,10 10,0 0,10'), 'the outline crosses itself', '5,5'],
  ['a corner on an edge', contours('0,0 10,0 10,10 5,0 0,10'), 'the outline touches itself', '5,0'],
  ['a corner on a sloping edge', contours('0,0 1,3 -5,3 0.1,0.3 -5,0'), 'the outline touches itself', '0.1,0.3'],
  ['a spike', contours('0,0 15,0 10,0 10,10'), 'the outline touches itself', '10,0'],
  ['a straight line', contours('0,0 5,5 9,9'), 'the outline has no area', '0,0'],
  ['a hole through the edge', contours(BOX, '10,5 25,5 10,9'), 'hole 1 leaves the outline', '20,5'],
  ['a hole on the edge', contours(BOX, '10,5 20,7 10,9'), 'hole 1 touches the outline', '20,7'],
  ['a hole outside', contours(BOX, '30,5 35,5 30,9'), 'hole 1 lies outside the outline', '30,5'],
  ['holes that meet', contours(BOX, '2,2 8,2 8,8', '8,8 15,8 15,15'), 'hole 2 meets hole 1', '8,8'],
  ['a hole in a hole', contours(BOX, '6,6 8,6 8,8', '2,2 18,2 18,18 2,18'), 'hole 1 lies inside hole 2', '6,6'],
])('%s is named and placed', (_, shape, cause, at) => {
  expect(findOutlineFault(shape)).toMatchObject({ cause, at: ring(at)[0] });
});

test('either winding, a closing point, a doubled point and a point along an edge are all fine', () => {
  for (const shape of [
    contours('0,0 10,0 20,0 20,0 20,20 0,20 0,0', '5,5 5,15 15,15 15,5'),
    contours('0,20 20,20 20,0 0,0', '5,5 5,15 15,15 15,5 5,5'),
  ]) {
    expect(findOutlineFault(shape)).toBeUndefined();
    expect(contoursArea(shape)).toBe(300);
  }
});

/** Tries every pair of edges. On whole coordinates this is exact. */
function isSimple(points) {
  const edges = points.map((point, i) => [point, points[(i + 1) % points.length]]);
  const on = (p, [a, b]) =>
    p !== a && p !== b && sideOfLine(a, b, p) === 0 && (p.x - a.x) * (p.x - b.x) + (p.y - a.y) * (p.y - b.y) <= 0;
  const straddles = ([a, b], [c, d]) => sideOfLine(c, d, a) * sideOfLine(c, d, b) < 0;
  return (
    points.length >= 3 && edges.every((e) => edges.every((f) => !on(e[0], f) && !(straddles(e, f) && straddles(f, e))))
  );
}

test('it agrees with a check of every pair of edges', () => {
  const points = fc.array(fc.record({ x: fc.nat(6), y: fc.nat(6) }), { minLength: 3, maxLength: 8 });
  const agrees = (outline) =>
    (findOutlineFault({ outline, holes: [] }) === undefined) === isSimple(withoutRepeats(outline));
  fc.assert(fc.property(points, agrees), { seed: 5, numRuns: 5000 });
});
