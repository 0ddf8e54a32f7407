import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculate, calculatorWith } from '../../test/calculate';
import { boundsOf, contoursArea, distanceBetween, findOutlineFault, ringArea } from '../geometry';
import { setEntry } from '../numbers';
import { setBoreEntry } from './bore';
import { boreText, readSection, SHAPES } from './read-section';

const typedFor = (shape, sizes) =>
  Object.fromEntries(sizes.map((size, i) => [SHAPES[shape].fields[i].name, String(size)]));

test.each([
  ['round', [50], 1963.5],
  ['hex', [17], 250.28],
  ['square', [12], 144],
  ['flat', [40, 5], 200],
  ['L', [50, 50, 5], 475],
  ['L', [50, 50, 5, 0, 0], 475],
  ['L', [50, 50, 5, 7, 3.5], 480.26],
  ['L', [45, 45, 3, 7, 3.5], 266.26],
  ['T', [90, 80, 20, 30], 3600],
  ['bulb', [30, 8, 3], 116.55],
  ['hinge', [30, 8, 3], 119.66],
])('%s %j has an area of %d mm²', (shape, sizes, areaMm2) => {
  expect(calculate(typedFor(shape, sizes), { shape }).section.areaMm2).toBeCloseTo(areaMm2, 2);
});

test.each([
  ['L', [50, 5, 5], 'thickness'],
  ['L', [50, 20, 5, 16], 'rootRadius'],
  ['L', [50, 50, 5, 7, 11], 'toeRadius'],
  ['L', [50, 12, 3, 3, 5], 'toeRadius'],
  ['L', [50, 20, 5, 12, 4], 'toeRadius'],
  ['T', [90, 20, 20, 30], 'flangeThickness'],
  ['T', [30, 80, 20, 30], 'webThickness'],
  ['T', [90, 80, 20, 30, 31], 'rootRadius'],
  ['bulb', [8, 8, 3], 'bulbDiameter'],
  ['bulb', [30, 8, 9], 'thickness'],
  ['hinge', [7, 8, 3], 'knuckleDiameter'],
  ['hinge', [30, 8, 9], 'thickness'],
])('%s %j is refused at %s', (shape, sizes, field) => {
  const { problems, figures } = calculate(typedFor(shape, sizes), { shape });
  expect(problems).toEqual({ [field]: expect.stringMatching(/^Invalid size: it must be/) });
  expect(figures).toEqual([]);
});

test('an empty field is no error, and is listed as needed', () => {
  const { problems, needed } = calculate({ width: '40' }, { shape: 'flat', hollow: true });
  expect(problems).toEqual({});
  expect(needed.slice(0, 2)).toEqual(['Thickness', 'Inner size or Wall']);
});

describe('hollow', () => {
  const tube = (typed, chosen) => calculate(typed, { hollow: true, ...chosen });

  test.each([
    ['inner', '45'],
    ['inner', '40'],
    ['inner', '39.81'],
    ['wall', '0.09'],
    ['wall', '20'],
  ])('a 40 mm round with %s %s is refused', (field, text) => {
    const { problems, figures } = tube({ diameter: '40', [field]: text });
    expect(problems[field]).toMatch(/^Invalid size/);
    expect(figures).toEqual([]);
  });

  test('a wall of exactly 0.1 mm passes', () => {
    expect(tube({ diameter: '40', inner: '39.8' }).section.bore.wallMm).toBe(0.1);
  });

  test("the bore must fit a flat's smaller side, whichever that is", () => {
    expect(tube({ width: '40', thickness: '10', inner: '12' }, { shape: 'flat' }).problems.inner).toMatch(/thickness/);
    expect(tube({ width: '10', thickness: '40', inner: '12' }, { shape: 'flat' }).problems.inner).toMatch(/width/);
  });

  test('the bore is round unless it has the same shape', () => {
    const typed = { side: '25', wall: '1.5' };
    expect(tube(typed, { shape: 'square' }).section.areaMm2).toBeCloseTo(625 - Math.PI * 121, 9);
    expect(tube(typed, { shape: 'square', bore: 'same' }).section.areaMm2).toBe(141);
  });

  test('on a hinge it is the pin hole, and an L has none', () => {
    const hinge = tube({ ...typedFor('hinge', [30, 8, 3]), inner: '4' }, { shape: 'hinge', bore: 'same' });
    expect(hinge.section.areaMm2).toBeCloseTo(119.66 - 4 * Math.PI, 2);
    expect(tube({ ...typedFor('L', [50, 50, 5]), inner: '4' }, { shape: 'L' }).section.areaMm2).toBe(475);
  });

  test('the size typed last stands, and the other follows the outer size', () => {
    const texts = (entries) => [boreText(entries, 'inner'), boreText(entries, 'wall')];
    const byInner = setBoreEntry(calculatorWith({ diameter: '40' }, { hollow: true }), 'inner', '30');
    const byWall = setBoreEntry(byInner, 'wall', '2');
    expect(texts(byInner)).toEqual(['30', '5']);
    expect(texts(byWall)).toEqual(['36', '2']);
    expect(texts(setEntry(byWall, 'diameter', '50'))).toEqual(['46', '2']);
    expect(texts(setBoreEntry(byWall, 'wall', '2-'))).toEqual(['', '2-']);
  });
});

test.each(Object.values(SHAPES).filter(({ drawn }) => !drawn))(
  '$label: its exact area, its marks and its circle agree with its contours',
  (shape) => {
    const hundredths = (min, max) => fc.integer({ min, max }).map((size) => size / 100);
    const sizeOf = ({ name, optional }) =>
      optional ? hundredths(0, 800) : /hickness|Diameter/.test(name) ? hundredths(50, 2500) : hundredths(100, 20000);
    const holds = (sizes, wall, hollow, bore) => {
      const section = readSection(
        calculatorWith({ ...typedFor(shape.id, sizes), wall: String(wall) }, { shape: shape.id, hollow, bore }),
      );
      fc.pre(section !== undefined);
      const { contours, marks } = section.picture;
      expect(findOutlineFault(contours)).toBeUndefined();
      // Facets of 3° lose 0.046 % of a circle.
      expect(Math.abs(contoursArea(contours) - section.areaMm2) / ringArea(contours.outline)).toBeLessThan(0.001);

      const sizeMm = { ...section.dims, inner: section.bore?.innerMm };
      for (const { from, to, side, field } of marks.filter((mark) => 'side' in mark)) {
        expect(boundsOf([from, to])[side === 'top' || side === 'bottom' ? 'width' : 'height']).toBeCloseTo(
          sizeMm[field],
          6,
        );
      }
      const { centre, radius } = section.circumscribingCircle;
      expect(Math.max(...contours.outline.map((point) => distanceBetween(point, centre)))).toBeCloseTo(radius, 6);
    };
    fc.assert(
      fc.property(
        fc.tuple(...shape.fields.map(sizeOf)),
        hundredths(10, 500),
        fc.boolean(),
        fc.constantFrom('round', 'same'),
        holds,
      ),
      { seed: 3, numRuns: 150 },
    );
  },
);
