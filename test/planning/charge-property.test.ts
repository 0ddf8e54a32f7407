import {
  addMetal,
  chargeModel,
  checkGrade,
  chooseTarget,
  failureText,
  isMet,
  metalOfAlloy,
  readingOfPercents,
  startCorrection,
  sum,
  type ChargeInputs,
} from '@billetwise/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GRADES } from '../grades/table';
import { shown, typed } from './support';

const RUNS = 1500;

const anyGrade = fc.constantFrom(...GRADES);
const share = fc.option(
  fc.integer({ min: 1, max: 600 }).map((thousandths) => thousandths / 1000),
  { freq: 2 },
);
const plant = fc.record({
  target: anyGrade,
  scraps: fc.array(anyGrade, { maxLength: 12 }),
  terms: fc.array(fc.record({ price: fc.integer({ min: 0, max: 900 }), most: share }), {
    minLength: 30,
    maxLength: 30,
  }),
  kg: fc.constantFrom(3, 48, 333, 1000, 2750, 25_000),
  margin: fc.constantFrom(0, 0, 0, 5, 10),
  burnOff: fc.record({
    Zn: fc.integer({ min: 0, max: 6 }),
    Pb: fc.integer({ min: 0, max: 2 }),
    Al: fc.integer({ min: 0, max: 20 }),
    P: fc.integer({ min: 0, max: 50 }),
  }),
});
type Plant = typeof plant extends fc.Arbitrary<infer Value> ? Value : never;

/** The pure metals are unlimited, so a charge always exists. */
function stock(start: ChargeInputs, { target, scraps, terms, kg, margin, burnOff }: Plant) {
  const inputs = [target, ...scraps].map(metalOfAlloy).reduce(addMetal, start);
  const entries = inputs.metals.flatMap(({ id }, place) => {
    const { price, most } = terms[place];
    const isPure = place < start.metals.length;
    return [
      [`price:${id}`, price + (isPure ? 500 : 0)],
      [`most:${id}`, isPure || !most ? '' : (most * kg).toFixed(2)],
    ];
  });
  const burnt = Object.entries(burnOff).map(([element, percent]) => [`burnOff:${element}`, percent]);
  return typed(inputs, { ...Object.fromEntries([...entries, ...burnt]), margin });
}

/** Melts the weights as they are printed, with arithmetic of its own, and puts the melt to the finder. */
function meltAsShown(
  inputs: ChargeInputs,
  { target, burnOff }: Plant,
  bath?: { kg: number; percents: Record<string, number> },
) {
  const texts = shown(chargeModel, inputs);
  if (!texts.addedKg) throw new Error(`${target.designation}: ${chargeModel.evaluate(inputs).obstacle}`);
  const weight = (id: string) => Number((texts[id] ?? '0').replace(/,/g, ''));
  const lots = inputs.metals.map(({ id, percents }) => ({
    kg: weight(`kg:${id}`),
    percents,
    burnt: burnOff as Record<string, number>,
  }));
  inputs.metals.forEach(({ id }) =>
    expect(weight(`kg:${id}`)).toBeLessThanOrEqual(Number(inputs.rawEntries[`most:${id}`] || Infinity)),
  );
  if (bath) lots.push({ kg: bath.kg - weight('pourOffKg'), percents: bath.percents, burnt: {} });

  const loadKg = sum(lots.map(({ kg }) => kg));
  let meltKg = loadKg;
  const elementsKg: Record<string, number> = {};
  for (const { kg, percents, burnt } of lots) {
    for (const [element, percent] of Object.entries(percents)) {
      const lostKg = (kg * percent * (burnt[element] ?? 0)) / 10_000;
      elementsKg[element] = (elementsKg[element] ?? 0) + (kg * percent) / 100 - lostKg;
      meltKg -= lostKg;
    }
  }
  const percents = Object.entries(elementsKg).map(([element, kg]) => [element, (100 * kg) / meltKg]);
  const check = checkGrade(readingOfPercents(Object.fromEntries(percents)), target);
  expect(isMet(check), `${target.designation}: ${check.failures.map(failureText)}`).toBe(true);
  return { loadKg, meltKg };
}

test('every charge, at the weights shown, passes the finder and makes the heat', () => {
  fc.assert(
    fc.property(plant, (works) => {
      const inputs = typed(stock(chooseTarget(chargeModel.blank('mm'), works.target), works), { heatKg: works.kg });
      expect(Math.abs(meltAsShown(inputs, works).meltKg / works.kg - 1)).toBeLessThan(0.002);
    }),
    { seed: 4, numRuns: RUNS, endOnFailure: true },
  );
});

test('every correction, at the weights shown, passes the finder and fits the furnace', () => {
  fc.assert(
    fc.property(
      plant,
      anyGrade,
      fc.integer({ min: 1, max: 100 }),
      fc.constantFrom(undefined, 1, 1.05, 1.5),
      (works, stray, tenths, room) => {
        // A heat of the target, with up to 10 % of the wrong scrap in it. Some grades have a minimum on Ni + Co.
        const percents: Record<string, number> = { Ni: 0, Co: 0 };
        for (const [alloy, part] of [
          [works.target, 1 - tenths / 1000],
          [stray, tenths / 1000],
        ] as const) {
          for (const [element, percent] of Object.entries(metalOfAlloy(alloy).percents))
            percents[element] = (percents[element] ?? 0) + part * percent;
        }
        const start = startCorrection(chargeModel.blank('mm'), works.target, readingOfPercents(percents));
        for (const element of Object.keys(percents)) percents[element] = Number(start.rawEntries[`bath:${element}`]);
        const capacity = room ? (room * works.kg).toFixed(2) : '';
        const inputs = typed(stock(start, works), { bathKg: works.kg, capacity });

        fc.pre(!/new heat/.test(chargeModel.evaluate(inputs).obstacle ?? ''));
        expect(meltAsShown(inputs, works, { kg: works.kg, percents }).loadKg).toBeLessThanOrEqual(
          Number(capacity || Infinity) + 1e-7,
        );
      },
    ),
    { seed: 5, numRuns: RUNS, endOnFailure: true },
  );
});
