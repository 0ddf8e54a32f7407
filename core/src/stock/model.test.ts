import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { setEntry, type Unit } from '../numbers';
import { figureText, reopenInputs, toSavedForm } from '../tools';
import { drawBarCut } from './draw-bar-cut';
import type { ComponentInputs } from './inputs';
import { componentModel } from './model';

const ORDER = { acrossFlats: '17', partLength: '30', quantity: '20000', remnant: '200' };

function typed(entries: Record<string, string>, unit: Unit = 'mm'): ComponentInputs {
  const blank: ComponentInputs = { ...componentModel.blank(unit), shape: 'hex' };
  return Object.entries({ ...ORDER, ...entries }).reduce(
    (inputs, [field, text]) => setEntry(inputs, field, text),
    blank,
  );
}

function shown(inputs: ComponentInputs) {
  return Object.fromEntries(componentModel.evaluate(inputs).figures.map((figure) => [figure.id, figureText(figure)]));
}

test('20,000 parts from 17 mm hex', () => {
  expect(shown(typed({}))).toEqual({
    cutLengthMm: '33 mm',
    totalLengthM: '660.00 m',
    totalKg: '1404 kg',
    partsPerBar: '84',
    bars: '239',
    barsKg: '1525 kg',
  });
});

describe('published bar counts', () => {
  // Bills of Materials by the Numbers, chapter 5.
  test.each([
    ['6000', '500', '10', '84', 11, 457, 8, 4],
    ['8000', '540', '0', '35', 14, 398, 3, 7],
  ])('%s mm bars into %s mm', (barLength, partLength, remnant, quantity, partsPerBar, offcutMm, bars, spare) => {
    const outcome = componentModel.evaluate(typed({ barLength, partLength, remnant, quantity }));
    expect(outcome).toMatchObject({ bars, cut: { partsPerBar, offcutMm } });
    expect(outcome.figures[0].hint).toBe(`${spare} parts to spare`);
  });

  // Elementary Technical Mathematics, exercises 1.8 no. 52 and 1.12 no. 35.
  test.each([
    ['30', '2-1/2', '1/16', 11, 1.8125],
    ['32.63', '3.56', '0.15', 8, 2.95],
  ])('%s inch bars into %s', (barLength, partLength, allowance, partsPerBar, offcutInches) => {
    const { cut } = componentModel.evaluate(typed({ barLength, partLength, allowance, remnant: '0' }, 'inch'));
    expect(cut).toMatchObject({ partsPerBar, offcutMm: expect.closeTo(offcutInches * 25.4, 6) });
  });
});

test('parts that fill a bar exactly all count', () => {
  expect(shown(typed({ barLength: '3', remnant: '0', partLength: '0.1', allowance: '0.2' })).partsPerBar).toBe('10');
});

test('the defaults are the same lengths in inch', () => {
  const { cut } = componentModel.evaluate(setEntry(componentModel.blank('inch'), 'partLength', '1'));
  expect(cut).toMatchObject({ barLengthMm: 3000, remnantMm: 150, cutLengthMm: 28.4 });
});

test('rejects raise the count, and a finished weight gives the swarf', () => {
  expect(shown(typed({ rejects: '20', finishedWeight: '40' }))).toMatchObject({
    partsToCut: '25,000',
    totalLengthM: '825.00 m',
    bars: '298',
    swarfKg: '755.10 kg',
  });
});

test('hollow stock weighs less its bore', () => {
  expect(shown({ ...typed({ inner: '10' }), hollow: true }).totalKg).toBe('963.47 kg');
});

test.each([
  ['quantity', '0', 'at least 1', 'totalKg'],
  ['quantity', '2.5', 'a whole number', 'bars'],
  ['partLength', '3001', 'longer than the bar', 'totalKg'],
  ['partLength', '2798', 'has 2800 mm to cut', 'partsPerBar'],
  ['remnant', '3000', 'under the bar length', 'bars'],
  ['allowance', 'x', 'not a number', 'cutLengthMm'],
  ['rejects', '51', 'at most 50', 'bars'],
  ['finishedWeight', '64', 'weighs only 63.82 g', 'swarfKg'],
])('%s of %s is refused at its field', (field, text, cause, figure) => {
  const inputs = typed({ [field]: text });
  expect(componentModel.evaluate(inputs).problems).toEqual({ [field]: expect.stringContaining(cause) });
  expect(shown(inputs)).not.toHaveProperty(figure);
});

test('the bars make the order, and one fewer would not', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 1e7 }),
    fc.integer({ min: 1, max: 27_970 }),
    (quantity, tenths) => {
      const { bars, barsKg, totalKg } = componentModel.evaluate(
        typed({ quantity: `${quantity}`, partLength: `${tenths / 10}` }),
      );
      const perBar = Math.floor(28_000 / (tenths + 30));
      expect(bars! * perBar).toBeGreaterThanOrEqual(quantity);
      expect((bars! - 1) * perBar).toBeLessThan(quantity);
      expect(barsKg).toBeGreaterThan(totalKg!);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('a saved estimate reopens with the same summary', () => {
  const reopened = reopenInputs(componentModel, toSavedForm(componentModel, typed({})).inputs);
  if (!reopened.ok) throw new Error(reopened.reason);
  expect(componentModel.summarise(reopened.inputs, componentModel.evaluate(reopened.inputs))).toMatchObject({
    subject: '20,000 parts from Hex 17 mm, Brass',
    headline: '239 bars, 1525 kg',
  });
});

test('the picture of a bar has a block for each part, until they are too thin to see', () => {
  const blocks = (entries: Record<string, string>) =>
    drawBarCut(componentModel.evaluate(typed(entries)).cut!, 'mm', { width: 300, height: 30 }).map(
      ({ path }) => path.split('M').length - 1,
    );
  expect(blocks({})).toEqual([84, 1, 1]);
  expect(blocks({ partLength: '0.001', allowance: '0' })).toEqual([94, 1]);
});
