import { describe, expect, test } from 'vitest';
import { calculate, valuesOf } from '../../../test/calculate';

/** The sources give only the section's area, so a flat 10 mm thick stands for it. */
function press(areaMm2, typed) {
  return valuesOf(
    calculate({ width: (areaMm2 / 10).toFixed(6), thickness: '10', density: '2.7', ...typed }, { shape: 'flat' }),
  );
}

/** The sources give the butt's thickness. It has the container's diameter. */
function withButt(buttMm, containerMm, billetMm, lengthMm) {
  return {
    billetDiameter: String(billetMm),
    billetLength: String(lengthMm),
    containerDiameter: String(containerMm),
    discard: ((100 * buttMm * containerMm ** 2) / (lengthMm * billetMm ** 2)).toFixed(9),
  };
}

describe('E. Calvo Ordonez, PyExtrusion engineering library, github.com/enrique-co/pyextrusion@840c655', () => {
  test('GEO-01: the ratio is taken on a 210 mm container, or on the 203 mm billet without one', () => {
    const ratio = (typed) => press(500, { billetDiameter: '203', ...typed }).extrusionRatio;
    expect(ratio({ containerDiameter: '210' })).toBeCloseTo(69, 0);
    expect(ratio({ containerDiameter: '210', cavities: '2' })).toBeCloseTo(34.64, 2);
    expect(ratio({ cavities: '2' })).toBeCloseTo(32.37, 2);
  });

  test('GEO-02: a 203 × 600 billet with a 25 mm butt runs out 18.55 m from each of two cavities, and back', () => {
    const values = press(500, { ...withButt(25, 210, 203, 600), cavities: '2', barLength: '18550' });
    expect(values.billetKg).toBeCloseTo(52.43, 2);
    expect(values.billetKg - values.usableKg).toBeCloseTo(2.34, 2);
    expect(values.usableKg).toBeCloseTo(50.09, 2);
    expect(values.lengthPerCavityM).toBeCloseTo(18.55, 2);
    expect(values.shortestBilletMm).toBeCloseTo(600, 0);
  });

  test('case A of its tests/test_physical_butt.py: five 6 m bars from each of two cavities', () => {
    // Each bar carries a fifth of the strand's 1300 mm of trim and 27 mm of saw cuts.
    const cut = { cavities: '2', barLength: String(6000 + (1300 + 6 * 4 + 3) / 5), pieces: '240' };
    const values = press(1100 / 2.7, { ...withButt(15, 200, 190, 916.907), ...cut });
    expect(values.lengthPerCavityM).toBeCloseTo(31.327, 3);
    expect(values.billetKg - values.usableKg).toBeCloseTo(1.272, 3);
    expect(values.shortestBilletMm).toBeCloseTo(916.907, 3);
    expect(values).toMatchObject({ barsPerBillet: 10, billetsForLot: 24 });
  });
});

test('textbook exercise, mycoursehelp.com/QA/consider-the-extrusion-of-a-cylindrical-/58643/1', () => {
  const values = valuesOf(calculate({ diameter: '30', billetDiameter: '150', billetLength: '300' }));
  expect(values.extrusionRatio).toBeCloseTo(25, 9);
  expect(values.lengthPerCavityM).toBeCloseTo(7.5, 9);
});
