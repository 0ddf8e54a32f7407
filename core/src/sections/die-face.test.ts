import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculate } from '../../test/calculate';
import { distanceBetween, findOutlineFault, ORIGIN, rectangleRing } from '../geometry';

const pictureOf = (shape, typed, cavities, billetDiameter = 150) =>
  calculate({ ...typed, cavities: String(cavities), billetDiameter: String(billetDiameter) }, { shape }).picture;

function cavityOutlines({ contours, die }) {
  return die.cavities.map((place) => {
    const [sin, cos] = [Math.sin, Math.cos].map((of) => of((place.turnDegrees * Math.PI) / 180));
    return contours.outline.map((point) => {
      const [x, y] = [point.x - die.sectionCentre.x + place.x, point.y - die.sectionCentre.y + place.y];
      return { x: x * cos + y * sin, y: y * cos - x * sin };
    });
  });
}

test.each([
  ['round', { diameter: '74' }, 2, true],
  ['round', { diameter: '75' }, 2, false],
  ['round', { diameter: '151' }, 1, false],
  ['round', { diameter: '49' }, 7, true],
  ['round', { diameter: '36' }, 12, true],
  ['round', { diameter: '38' }, 12, false],
  ['flat', { width: '120', thickness: '5' }, 6, true],
  ['flat', { width: '5', thickness: '120' }, 6, true],
])('%s %j × %d fits a 150 mm die: %s', (shape, typed, cavities, fits) => {
  expect(pictureOf(shape, typed, cavities).die.fits).toBe(fits);
});

test('cavities that are said to fit stand apart inside the die, and the others do not', () => {
  const size = (min, max) => fc.integer({ min, max }).map(String);
  const [large, small] = [size(20, 80), size(2, 8)];
  const typed = fc.record({
    diameter: large,
    acrossFlats: large,
    width: large,
    height: large,
    legA: large,
    legB: large,
    thickness: small,
    flangeThickness: small,
    webThickness: small,
    knuckleDiameter: size(8, 19),
  });
  const holds = (shape, sizes, count, dieMm) => {
    const picture = pictureOf(shape, sizes, count, dieMm);
    const holes = cavityOutlines(picture);
    const inside = holes.flat().every((point) => distanceBetween(ORIGIN, point) <= dieMm / 2 + 1e-6);
    const apart = findOutlineFault({ outline: rectangleRing(9000, 9000), holes }) === undefined;
    expect(holes).toHaveLength(count);
    expect(picture.die.fits).toBe(inside && apart);
  };
  const shape = fc.constantFrom('round', 'hex', 'flat', 'L', 'T', 'hinge');
  fc.assert(fc.property(shape, typed, fc.integer({ min: 1, max: 12 }), fc.integer({ min: 60, max: 300 }), holds), {
    seed: 7,
    numRuns: 400,
  });
});
