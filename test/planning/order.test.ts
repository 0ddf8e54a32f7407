import {
  alloyChoice,
  chooseMaterial,
  orderModel,
  reopenInputs,
  startOrder,
  switchUnit,
  calculatorModel,
  toSavedForm,
  type OrderInputs,
} from '@billetwise/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { grade } from '../grades/table';
import { FURNACE, HEX, ORDER, shown, typed, values } from './support';

const blank = orderModel.blank('mm');

test('10 t of 17 mm hex', () => {
  expect(shown(orderModel, ORDER)).toEqual({
    metres: '4701',
    feet: '15,422',
    yieldPct: '83.10',
    rawKg: '12,034',
    billets: '201',
    pressBillets: '189',
    moulds: '62',
    heats: '13',
    freshKg: '10,361',
  });
  expect(orderModel.evaluate(ORDER).figures.find(({ id }) => id === 'heats')!.working!()).toEqual([
    'raw material ÷ charge per heat, rounded up',
    '= 12033.653 kg ÷ 976.3481 kg = 12.32517, rounded up',
    '= 13',
  ]);
});

test('a typed yield and billet weight need no links, and a count forgives rounding dust', () => {
  expect(shown(orderModel, typed(blank, { orderKg: 1000, yield: 80, billetKg: 100 }))).toEqual({
    rawKg: '1250',
    billets: '13',
    yieldPct: '80.00',
  });
  expect(shown(orderModel, typed(blank, { orderKg: 700, yield: 70, billetKg: 100 })).billets).toBe('10');
});

test('a refused yield or billet weight is not replaced by the link’s', () => {
  expect(Object.keys(shown(orderModel, typed(ORDER, { yield: 0, billetKg: 'x' })))).toEqual(['metres', 'feet']);
});

test('fresh metal is never less than the order, whatever yield is typed', () => {
  expect(values(orderModel, typed(ORDER, { yield: 99 })).freshKg).toBeGreaterThan(10_000);
});

test('an order in metres or in pieces is weighed by its section', () => {
  const inMetres = shown(orderModel, typed<OrderInputs>({ ...ORDER, basis: 'metres' }, { orderMetres: '1500 m' }));
  expect(inMetres).toMatchObject({ orderKg: '3191', rawKg: '3840' });
  expect(
    shown(orderModel, typed<OrderInputs>({ ...ORDER, basis: 'pieces' }, { pieces: 500, pieceLength: 3000 })),
  ).toEqual(inMetres);
});

test('cut bars in the Calculator become the order, to the millimetre', () => {
  const inputs = switchUnit(typed(HEX, { pieces: 500, barLength: 3000 }), 'inch', calculatorModel.sizeFields);
  expect(values(orderModel, startOrder(blank, { section: { inputs } })).metres).toBe(1500);
});

test('links that differ in material or discard get a warning each, which its remedy settles', () => {
  const differing = { ...ORDER, section: { inputs: chooseMaterial(HEX, alloyChoice(grade('CW614N'))) } };
  const { warnings, mismatches } = orderModel.evaluate(differing);
  expect(warnings).toEqual([
    expect.stringMatching(/CW614N at 8.47 .* Brass at 8.5/),
    expect.stringMatching(/0 % in the section and 8 %/),
  ]);
  const [discard] = orderModel.evaluate(mismatches[0].settled).mismatches;
  expect(orderModel.evaluate(discard.settled).warnings).toEqual([]);
});

test('a fault in a link is named, and hides what depends on it', () => {
  const { needed, figures } = orderModel.evaluate({ ...ORDER, setup: { inputs: typed(FURNACE, { capacity: 0 }) } });
  expect(needed).toEqual(['a valid foundry setup']);
  expect(figures.map(({ id }) => id)).not.toContain('heats');
});

test('a saved plan holds its links whole', () => {
  expect(reopenInputs(orderModel, toSavedForm(orderModel, ORDER).inputs)).toEqual({ ok: true, inputs: ORDER });
});

test('a larger order never needs less', () => {
  const kg = fc.integer({ min: 1, max: 50_000_000 }).map((hundredths) => hundredths / 100);
  const percent = fc.integer({ min: 0, max: 50 });
  fc.assert(
    fc.property(
      kg,
      kg,
      fc.record({ burnSlag: percent, topSaw: percent, discardSkin: percent, draw: percent }),
      (a, b, losses) => {
        const plan = (orderKg: number) =>
          values(orderModel, typed({ ...ORDER, setup: { inputs: typed(FURNACE, losses) } }, { orderKg }));
        const [smaller, larger] = [plan(Math.min(a, b)), plan(Math.max(a, b))];
        expect(Object.keys(larger)).toHaveLength(9);
        for (const id of Object.keys(larger)) expect(larger[id], id).toBeGreaterThanOrEqual(smaller[id]);
        expect(larger.pressBillets).toBeLessThanOrEqual(larger.billets);
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});
