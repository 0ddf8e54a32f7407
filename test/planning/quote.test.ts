import {
  componentModel,
  quoteModel,
  reopenInputs,
  startQuote,
  toSavedForm,
  whatIsMissing,
  type QuoteInputs,
} from '@billetwise/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FURNACE, HEX, ORDER, shown, typed, values } from './support';

const blank = quoteModel.blank('mm');
const WEIGHTS: QuoteInputs = { ...blank, kind: 'weights' };
const RATES = { currency: 'inr', metalPrice: 613, scrapPrice: 547, conversion: 41, margin: 12.5, tax: 18 };
const OF_ORDER = typed(startQuote(blank, { kind: 'order', inputs: ORDER }), RATES);

// Copper Development Association, https://live.copper.org/applications/rodbar/alloy360/whybrass.html
test('1000 fittings from 314 of bar, 91 finished, cost 142.88 net', () => {
  const inputs = typed(WEIGHTS, { metalKg: 314, finishedKg: 91, pieces: 1000, metalPrice: '$1.08', scrapPrice: 0.88 });
  expect(shown(quoteModel, inputs)).toMatchObject({
    scrapKg: '223.00',
    grossCost: '339.12',
    scrapCredit: '196.24',
    netCost: '142.88',
    pricePerPiece: '0.143',
  });
  expect(quoteModel.evaluate(inputs).figures.find(({ id }) => id === 'scrapKg')!.hint).toMatch(/^71.02 %/);
});

// Bills of Materials by the Numbers, chapter 5.
test('11 pieces of 500 mm from a 6 m bar at 54 cost 4.91 each', () => {
  const component = typed(componentModel.blank('mm'), {
    diameter: 20,
    partLength: 500,
    quantity: 11,
    barLength: 6000,
    remnant: 10,
  });
  const { bars, barsKg, cut } = componentModel.evaluate(component);
  expect([bars, cut!.partsPerBar]).toEqual([1, 11]);
  const inputs = typed(startQuote(blank, { kind: 'component', inputs: component }), { metalPrice: 54 / barsKg! });
  expect(shown(quoteModel, inputs).pricePerPiece).toBe('4.91');
  expect(quoteModel.evaluate(inputs).warnings).toEqual([expect.stringMatching(/no finished weight/)]);
  expect(JSON.stringify(quoteModel.summarise(inputs, quoteModel.evaluate(inputs)))).not.toMatch(/kg/i);
});

test('an order is credited only with its recoverable scrap', () => {
  const rawKg = 10_000 / (0.97 * 0.97 * 0.92 * 0.96);
  const price = (rawKg * 613 - (rawKg * 0.97 - 10_000) * 547 + 410_000) / 0.875;
  const quote = values(quoteModel, OF_ORDER);
  expect([quote.subtotal, quote.total]).toEqual([7_853_400, 9_267_012]);
  expect(quote.pricePerKg).toBeCloseTo(price / 10_000, 6);
  expect(quote.pricePerM).toBeCloseTo(price / 4700.59, 2);
  expect(quote.margin).toBeCloseTo(7_853_400 - price * 0.875, 3);
});

test('a section’s discard is bought and credited, and its bar length gives a price per piece', () => {
  const section = typed(HEX, { discard: 20, barLength: 3000 });
  const quote = values(
    quoteModel,
    typed(startQuote(blank, { kind: 'section', inputs: section }), { orderKg: 800, metalPrice: 10, scrapPrice: 5 }),
  );
  expect(quote).toMatchObject({ metalKg: 1000, scrapKg: 200, netCost: 9000, total: 9000 });
  expect(quote.pricePerPiece).toBeCloseTo(3 * quote.pricePerM, 9);
});

test('the customer’s summary holds no cost, rate, margin, working or die', () => {
  const outcome = quoteModel.evaluate(OF_ORDER);
  const { picture, ...summary } = quoteModel.summarise(OF_ORDER, outcome)!;
  expect(summary.results.map(({ id }) => id)).toEqual(['pricePerKg', 'pricePerM', 'subtotal', 'tax', 'total']);
  expect(summary.results.filter(({ working }) => working)).toEqual([]);
  expect(picture!.die).toBeUndefined();
  expect(JSON.stringify(summary, (key, value) => (key === 'value' ? undefined : value))).not.toMatch(
    /cost|margin|scrap|yield|conversion|613|547|12\.5/i,
  );
});

test.each([
  [{ margin: 100 }, 'margin'],
  [{ metalPrice: '1,250' }, 'metalPrice'],
  [{ scrapPrice: 9000 }, 'scrapPrice'],
])('%o is refused, with no price', (entries, field) => {
  const { problems, prices } = quoteModel.evaluate(typed(OF_ORDER, entries));
  expect([Object.keys(problems), prices]).toEqual([[field], []]);
});

test('there is no price while a finished weight, a loss or a count behind it is refused', () => {
  const part = typed(componentModel.blank('mm'), { diameter: 20, partLength: 30, quantity: 100, finishedWeight: 400 });
  const order = typed({ ...ORDER, setup: { inputs: typed(FURNACE, { draw: 60 }) } }, { yield: 80 });
  const outcomes = [
    startQuote(blank, { kind: 'component', inputs: part }),
    startQuote(blank, { kind: 'order', inputs: order }),
    typed(WEIGHTS, { metalKg: 314, finishedKg: 91, pieces: 2.5 }),
  ].map((inputs) => quoteModel.evaluate(typed(inputs, RATES)));
  expect(outcomes.flatMap(({ prices }) => prices)).toEqual([]);
  expect(outcomes.map(whatIsMissing)).toEqual([
    'Still needed: a valid finished weight in the component',
    'Still needed: a valid foundry setup in the order plan',
    'Correct the marked field.',
  ]);
});

test('a cost per piece is refused where there are no pieces', () => {
  expect(quoteModel.evaluate({ ...OF_ORDER, conversionPer: 'piece' }).problems.conversion).toMatch(/no pieces/);
});

test('a new quote keeps the rates and nothing of the customer', () => {
  expect(quoteModel.carryOver!(blank, typed(OF_ORDER, { customer: 'Acme' }))).toEqual(typed(blank, RATES));
});

test('a saved quote holds its order whole', () => {
  expect(reopenInputs(quoteModel, toSavedForm(quoteModel, OF_ORDER).inputs)).toEqual({ ok: true, inputs: OF_ORDER });
});

test('the printed rate, quantity and tax come to the printed total, in any currency', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 548_000, max: 999_999 }),
      fc.integer({ min: 1, max: 280 }),
      fc.constantFrom('INR', 'JPY', 'KWD'),
      fc.integer({ min: 1, max: 9_999_999 }),
      (price, tax, currency, grams) => {
        const order = { inputs: typed(ORDER, { orderKg: grams / 1000 }) };
        const inputs = typed({ ...OF_ORDER, order }, { metalPrice: price / 1000, tax: tax / 10, currency });
        const quote = shown(quoteModel, inputs);
        const kg = parseFloat(quoteModel.summarise(inputs, quoteModel.evaluate(inputs))!.subject);
        const minorUnits = (id: string) => Number(quote[id].replace(/\D/g, ''));
        expect(Math.round((minorUnits('pricePerKg') * Math.round(kg * 1000)) / 1000)).toBe(minorUnits('subtotal'));
        expect(minorUnits('subtotal') + minorUnits('tax')).toBe(minorUnits('total'));
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
