import {
  addMetal,
  calculatorModel,
  chargeModel,
  chooseTarget,
  componentModel,
  drawingModel,
  finderModel,
  foundryModel,
  metalOfAlloy,
  orderModel,
  quoteModel,
  setContours,
  SHAPES,
  startQuote,
  toSavedForm,
  withFindings,
  withTarget,
  type Entries,
  type ToolModel,
} from '@billetwise/core';
import { grade, GRADES } from '../../grades/table';
import { FURNACE, HEX, ORDER, typed } from '../../planning/support';

function sample<I extends Entries>(model: ToolModel<I>, inputs: I, entries: Record<string, string | number> = {}) {
  const filled = typed(inputs, entries);
  return { summary: model.summarise(filled, model.evaluate(filled))!, saved: toSavedForm(model, filled) };
}

const reading = typed(withTarget(finderModel.blank('mm'), grade('C36000')), {
  Cu: 58.2,
  Zn: 'Bal.',
  Pb: 3.3,
  Fe: 0.2,
  Sn: 0.2,
  heat: 'H-2417',
});
const traced = {
  ...setContours(drawingModel.blank('mm'), SHAPES.custom.sample.contours),
  reading: { sizeLabels: [], printedKgPerM: 1.2 },
};
const scrap = metalOfAlloy(grade('CW617N'));
const charge = addMetal(chooseTarget(chargeModel.blank('mm'), grade('CW614N')), scrap);
const rates = {
  currency: 'INR',
  metalPrice: 613,
  scrapPrice: 547,
  conversion: 41,
  margin: 12,
  tax: 18,
  seller: 'Jamnagar Extrusions',
  terms: 'Ex works, valid for 7 days',
};

/** A full calculation of each tool, by its title. */
export const SAMPLES = {
  Calculator: sample(
    calculatorModel,
    { ...HEX, hollow: true },
    { inner: 8, cavities: 4, discard: 8, containerDiameter: 155, barLength: 3000, pieces: 500 },
  ),
  'Read Drawing': sample(drawingModel, traced),
  'Component Analyzer': sample(
    componentModel,
    { ...componentModel.blank('mm'), shape: 'hex' },
    { acrossFlats: 17, partLength: 30, quantity: 20_000, rejects: 2, finishedWeight: 40 },
  ),
  Foundry: sample(foundryModel, FURNACE, { moulds: 6 }),
  'Order Plan': sample(orderModel, ORDER),
  'Grade Finder': sample(finderModel, withFindings(reading, GRADES)),
  'Charge Mix': sample(chargeModel, charge, {
    heatKg: 1000,
    'price:Cu': 800,
    'price:Zn': 260,
    'price:Pb': 190,
    [`price:${scrap.id}`]: 500,
    [`most:${scrap.id}`]: 600,
  }),
  Quote: sample(quoteModel, startQuote(quoteModel.blank('mm'), { kind: 'order', inputs: ORDER }), rates),
};
