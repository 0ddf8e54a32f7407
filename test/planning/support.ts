import { calculatorModel, foundryModel, orderModel, type Entries, type ToolModel } from '@billetwise/core';

export function typed<I extends Entries>(inputs: I, entries: Record<string, string | number>): I {
  const texts = Object.entries(entries).map(([field, text]) => [field, String(text)]);
  return { ...inputs, rawEntries: { ...inputs.rawEntries, ...Object.fromEntries(texts) } };
}

export function shown<I extends Entries>(model: ToolModel<I>, inputs: I) {
  return Object.fromEntries(model.evaluate(inputs).figures.map(({ id, text }) => [id, text]));
}

export function values<I extends Entries>(model: ToolModel<I>, inputs: I) {
  return Object.fromEntries(model.evaluate(inputs).figures.map(({ id, value }) => [id, value]));
}

export const HEX = typed(
  { ...calculatorModel.blank('mm'), shape: 'hex' as const },
  { acrossFlats: 17, billetDiameter: 150, billetLength: 400 },
);
export const FURNACE = typed(foundryModel.blank('mm'), {
  capacity: 1000,
  moulds: 5,
  mouldDiameter: 150,
  mouldLength: 1300,
  burnSlag: 3,
  topSaw: 3,
  discardSkin: 8,
  draw: 4,
});
export const ORDER = typed(
  { ...orderModel.blank('mm'), section: { inputs: HEX }, setup: { inputs: FURNACE } },
  { orderKg: 10_000 },
);
