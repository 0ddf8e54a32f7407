import { foundryModel, setLossEntry, sum, switchUnit, toSavedForm } from '@billetwise/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FURNACE, shown, typed, values } from './support';

const blank = foundryModel.blank('mm');

test('with no moulds the charge is the capacity, and four losses of 5 % leave 81.45 %', () => {
  expect(
    shown(foundryModel, typed(blank, { capacity: 1000, burnSlag: 5, topSaw: 5, discardSkin: 5, draw: 5 })),
  ).toMatchObject({
    chargeKg: '1000',
    yieldPct: '81.45',
    burnSlagKg: '50.00',
    topSawKg: '47.50',
    totalLossKg: '185.49',
    recoverableKg: '135.49',
    netLossKg: '50.00',
  });
});

test('five moulds set the charge, which fills 4.85 of them after the first loss', () => {
  expect(shown(foundryModel, FURNACE)).toMatchObject({ mouldKg: '195.27', chargeKg: '976.35', mouldsFilled: '4.85' });
  expect(foundryModel.evaluate(FURNACE).warnings).toEqual([]);
  expect(values(foundryModel, switchUnit(FURNACE, 'inch', foundryModel.sizeFields))).toEqual(
    values(foundryModel, FURNACE),
  );
});

test('too many moulds give a warning that says how many fit', () => {
  const outcome = foundryModel.evaluate(typed(FURNACE, { moulds: 7 }));
  expect(outcome.chargeKg).toBe(1000);
  expect(outcome.warnings).toEqual(['7 moulds need 1367 kg, more than the capacity of 1000 kg. Only 5 fit.']);
});

test('an empty form has no yield', () => {
  expect(foundryModel.evaluate(blank)).toMatchObject({ figures: [], needed: ['Capacity', 'Losses'] });
});

test.each([
  ['draw', '50.1', /at most 50/, ['chargeKg', 'mouldKg']],
  ['moulds', '4.5', /whole number/, ['yieldPct', 'mouldKg']],
  ['capacity', '0', /more than 0/, ['yieldPct', 'mouldKg']],
  ['mouldLength', '13o0', /Invalid size/, ['yieldPct']],
])('%s of %s is refused, and only what does not depend on it shows', (field, text, message, left) => {
  const { problems, figures } = foundryModel.evaluate(typed(FURNACE, { [field]: text }));
  expect(problems).toEqual({ [field]: expect.stringMatching(message) });
  expect(figures.map(({ id }) => id)).toEqual(left);
});

test('parts add up to their step, to at most 50, and typing the step clears them', () => {
  const split = setLossEntry(setLossEntry(FURNACE, 'burning', '1,1'), 'slag', '2.2');
  expect(split.rawEntries.burnSlag).toBe('3.3');
  expect(toSavedForm(foundryModel, split).inputs).toMatchObject({
    capacityKg: 1000,
    moulds: 5,
    mouldLenMm: 1300,
    mouldDiaMm: 150,
    losses: { burnSlag: 3.3, topSaw: 3, discardSkin: 8, draw: 4 },
    lossParts: { burning: 1.1, slag: 2.2 },
    recoverable: { burnSlag: false, topSaw: true, discardSkin: true, draw: true },
  });
  expect(foundryModel.evaluate(setLossEntry(split, 'slag', '49')).problems.burnSlag).toMatch(/at most 50/);
  expect(shown(foundryModel, setLossEntry(split, 'slag', 'x'))).not.toHaveProperty('yieldPct');
  expect(setLossEntry(split, 'burnSlag', '4').rawEntries).toMatchObject({ burnSlag: '4', burning: '', slag: '' });
});

test('the steps and the output add up to the charge', () => {
  const steps = <T>(each: fc.Arbitrary<T>) =>
    fc.record({ burnSlag: each, topSaw: each, discardSkin: each, draw: each });
  const percent = fc.integer({ min: 0, max: 5000 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 50_000 }),
      fc.integer({ min: 1, max: 40 }),
      steps(percent),
      steps(fc.boolean()),
      (capacity, moulds, losses, recoverable) => {
        const kg = values(foundryModel, typed({ ...FURNACE, recoverable }, { capacity, moulds, ...losses }));
        expect(sum([kg.burnSlagKg, kg.topSawKg, kg.discardSkinKg, kg.drawKg, kg.outputKg])).toBeCloseTo(kg.chargeKg, 8);
        expect(kg.recoverableKg + kg.netLossKg).toBeCloseTo(kg.chargeKg - kg.outputKg, 8);
        expect(kg.yieldPct).toBeCloseTo((100 * kg.outputKg) / kg.chargeKg, 9);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
