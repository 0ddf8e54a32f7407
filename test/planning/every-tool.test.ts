import {
  calculatorModel,
  componentModel,
  foundryModel,
  orderModel,
  quoteModel,
  reopenInputs,
  startQuote,
  switchUnit,
  toSavedForm,
  type Entries,
  type ToolModel,
} from '@billetwise/core';
import { describe, expect, test } from 'vitest';
import { FURNACE, HEX, ORDER, shown, typed, values } from './support';

const SECTION = typed(HEX, { cavities: 2, discard: 8, containerDiameter: 156, barLength: 3000, pieces: 500 });
const PLAN = typed({ ...ORDER, section: { inputs: SECTION } }, { yield: 80, billetKg: 65 });
const PART = typed(componentModel.blank('mm'), {
  diameter: 20,
  partLength: 30,
  quantity: 900,
  rejects: 2,
  finishedWeight: 40,
});
const RATES = typed(quoteModel.blank('mm'), { metalPrice: 613, scrapPrice: 547, conversion: 41, margin: 12, tax: 18 });

/** The inputs again for each of their fields, those of their links included, with this text in that field. */
function withEachField(inputs: Entries, text: string): [string, Entries][] {
  const own = Object.keys(inputs.rawEntries).map((field) => [field, typed(inputs, { [field]: text })]);
  const linked = Object.entries(inputs).flatMap(([link, value]) =>
    value?.inputs
      ? withEachField(value.inputs, text).map(([field, inner]) => [
          `${link}.${field}`,
          { ...inputs, [link]: { inputs: inner } },
        ])
      : [],
  );
  return [...own, ...linked] as [string, Entries][];
}

describe.each<[string, ToolModel, Entries]>([
  ['a section', calculatorModel, SECTION],
  ['a heat', foundryModel, FURNACE],
  ['an order', orderModel, ORDER],
  ['an order with a typed yield', orderModel, PLAN],
  ['a component', componentModel, PART],
  ['a quote for a section', quoteModel, startQuote(RATES, { kind: 'section', inputs: SECTION })],
  ['a quote for an order', quoteModel, startQuote(RATES, { kind: 'order', inputs: PLAN })],
  ['a quote for a component', quoteModel, startQuote(RATES, { kind: 'component', inputs: PART })],
  [
    'a quote for weights',
    quoteModel,
    typed({ ...RATES, kind: 'weights' }, { metalKg: 314, finishedKg: 91, pieces: 999 }),
  ],
])('%s', (_, model, inputs) => {
  const figures = values(model, inputs);

  test('a refused field hides results, and changes none', () => {
    expect(Object.keys(figures).length).toBeGreaterThan(7);
    for (const [field, refused] of withEachField(inputs, '12abc'))
      expect(figures, field).toMatchObject(values(model, refused));
  });

  test('no entry gives a result, a working or a summary that is not a number', () => {
    const extremes = ['', '0', '0.000001', '0.001', '50', '1000000', '1000000000'];
    for (const [field, extreme] of extremes.flatMap((text) => withEachField(inputs, text))) {
      const outcome = model.evaluate(extreme);
      const texts = outcome.figures.map(({ text, hint = '', working }) => [text, hint, working!()]);
      expect(JSON.stringify([texts, model.summarise(extreme, outcome)]), field).not.toMatch(/NaN|Infinity|undefined/);
    }
  });

  test('it reopens with the same results, also after a switch of unit', () => {
    const reopened = reopenInputs(model, toSavedForm(model, switchUnit(inputs, 'inch', model.sizeFields)).inputs);
    expect(reopened.ok && values(model, reopened.inputs)).toMatchObject(figures);
    expect(reopened.ok && shown(model, switchUnit(reopened.inputs, 'mm', model.sizeFields))).toEqual(
      shown(model, inputs),
    );
  });
});
