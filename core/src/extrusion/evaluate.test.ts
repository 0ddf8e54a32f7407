import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculate, calculatorWith, textsOf, valuesOf } from '../../test/calculate';
import { drawDieFace, drawSection, SHAPES } from '../sections';
import { calculatorModel } from './model';

const BILLET = { billetDiameter: '150', billetLength: '400' };
const hexJob = (typed = {}, chosen = {}) =>
  calculate({ acrossFlats: '17', ...BILLET, cavities: '2', ...typed }, { shape: 'hex', ...chosen });

describe('results', () => {
  test('a 50 mm brass round needs nothing but its diameter', () => {
    const outcome = calculate({ diameter: '50' });
    expect(textsOf(outcome)).toEqual({
      areaMm2: '1963.5',
      kgPerM: '16.69',
      kgPerFt: '5.09',
      circumscribingCircleMm: '50.00',
    });
    expect(outcome.needed).toEqual(['Billet diameter', 'Billet length']);
  });

  test('thin wire keeps three digits', () => {
    expect(textsOf(calculate({ diameter: '1' })).kgPerM).toBe('0.00668');
  });

  test('a billet gives lengths in three units, less the discard', () => {
    expect(textsOf(hexJob())).toMatchObject({
      billetKg: '60.08',
      lengthPerBilletM: '28.24',
      lengthPerBilletFt: '92.66',
      lengthPerBilletMm: '28,243',
      lengthPerCavityM: '14.12',
      lengthPerCavityFt: '46.33',
      lengthPerCavityMm: '14,121',
      extrusionRatio: '35.30',
      circumscribingCircleMm: '19.63',
    });
    expect(textsOf(hexJob({ discard: '8' }))).toMatchObject({ usableKg: '55.28', lengthPerBilletM: '25.98' });
  });

  test.each([
    ['density', '8500', /Did you mean 8.5/, 'kgPerM', 'areaMm2'],
    ['cavities', '13', /at most 12/, 'lengthPerCavityM', 'lengthPerBilletM'],
    ['cavities', '1.5', /whole number/, 'extrusionRatio', 'lengthPerBilletM'],
    ['discard', '51', /at most 50/, 'lengthPerBilletM', 'billetKg'],
    ['containerDiameter', '140', /^Invalid size: .*billet diameter/, 'extrusionRatio', 'lengthPerCavityM'],
    ['billetLength', '0', /^Invalid size/, 'billetKg', 'kgPerM'],
  ])('%s of %s is refused, and takes away only what depends on it', (field, text, message, gone, kept) => {
    const outcome = hexJob({ [field]: text });
    expect(outcome.problems).toEqual({ [field]: expect.stringMatching(message) });
    expect(valuesOf(outcome)).not.toHaveProperty(gone);
    expect(valuesOf(outcome)).toHaveProperty(kept);
  });

  test('a crowded die and a ratio of 1 or less warn, and hide nothing', () => {
    const outcome = calculate({ diameter: '75', ...BILLET, cavities: '4' });
    expect(outcome.warnings).toEqual([
      expect.stringMatching(/^4 cavities overlap or leave/),
      expect.stringMatching(/ratio is 1 or less/),
    ]);
    expect(textsOf(outcome).lengthPerCavityM).toBe('0.400');
    expect(hexJob().warnings).toEqual([]);
  });
});

describe('cut bars', () => {
  test('whole bars, their offcut and the billet that would do', () => {
    expect(textsOf(hexJob({ barLength: '3000', pieces: '100' }))).toMatchObject({
      pieceKg: '6.38',
      lotKg: '638.22',
      barsPerBillet: '8',
      offcutMm: '2121',
      shortestBilletMm: '339.92',
      billetsForLot: '13',
    });
  });

  test('a strand of exactly three bars gives three', () => {
    const outcome = calculate({
      diameter: '30',
      billetDiameter: '150',
      billetLength: '300',
      barLength: '2500',
      density: '8.47',
    });
    expect(valuesOf(outcome)).toMatchObject({ barsPerBillet: 3, offcutMm: 0 });
    expect(textsOf(outcome).shortestBilletMm).toBe('300.00');
  });

  test('a bar longer than the strand gives none, and says so', () => {
    const outcome = hexJob({ barLength: '15000', pieces: '4' });
    expect(valuesOf(outcome).barsPerBillet).toBe(0);
    expect(valuesOf(outcome)).not.toHaveProperty('billetsForLot');
    expect(outcome.warnings[0]).toMatch(/shorter than one bar/);
  });

  test('a billet sawn to the shown shortest length gives as many bars', () => {
    const job = fc.record({
      billetLength: fc.integer({ min: 200, max: 2000 }).map(String),
      barLength: fc.integer({ min: 50, max: 6000 }).map(String),
    });
    const holds = (typed) => {
      const first = textsOf(hexJob(typed));
      expect(textsOf(hexJob({ ...typed, billetLength: first.shortestBilletMm })).barsPerBillet).toBe(
        first.barsPerBillet,
      );
    };
    fc.assert(fc.property(job, holds), { seed: 1, numRuns: 300 });
  });
});

test('whatever is typed, no figure, working or drawing holds NaN or Infinity', () => {
  const number = fc.constantFrom('0.001', '0.2', '1', '2', '3', '8', '12', '30', '150', '999999');
  const text = fc.oneof({ weight: 20, arbitrary: number }, { weight: 1, arbitrary: fc.string({ maxLength: 5 }) });
  const fields = [...calculatorModel.sizeFields, 'density', 'cavities', 'discard', 'pieces', 'points'];
  const typed = fc.record(Object.fromEntries(fields.map((field) => [field, text])));
  const chosen = fc.record({
    shape: fc.constantFrom(...Object.keys(SHAPES)),
    hollow: fc.boolean(),
    unit: fc.constantFrom('mm', 'inch'),
  });
  const frame = { width: 300, height: 200 };
  const holds = (...args) => {
    const { figures, picture, problems } = calculatorModel.evaluate(calculatorWith(...args));
    const drawings = [
      picture && drawSection(picture, frame),
      picture?.die && drawDieFace(picture.contours, picture.die, frame),
    ];
    const shown = figures.map(({ value, text, working }) => [String(value), text, working()]);
    expect(JSON.stringify([shown, problems, drawings])).not.toMatch(/NaN|Infinity|undefined/);
  };
  fc.assert(fc.property(typed, chosen, holds), { seed: 2, numRuns: 1000 });
});
