import {
  calculatorModel,
  componentModel,
  foundryModel,
  toSavedForm,
  type Entries,
  type Outcome,
  type SavedForm,
  type ToolModel,
} from '@billetwise/core';

function sample<I extends Entries, O extends Outcome>(
  name: string,
  model: ToolModel<I, O>,
  typed: Partial<I>,
): SavedForm & { name: string } {
  const blank = model.blank(typed.unit ?? 'mm');
  const inputs = { ...blank, ...typed, rawEntries: { ...blank.rawEntries, ...typed.rawEntries } };
  return { name, ...toSavedForm(model, inputs) };
}

export const SAMPLE_CALCULATIONS = [
  sample('Hex 17, two cavities', calculatorModel, {
    shape: 'hex',
    rawEntries: { acrossFlats: '17', billetDiameter: '150', billetLength: '400', cavities: '2', discard: '8' },
  }),
  sample('Angle for stair nosing', calculatorModel, {
    unit: 'inch',
    shape: 'L',
    rawEntries: { legA: '1-1/2', legB: '3/4', thickness: '1/8' },
  }),
  sample('Furnace 2', foundryModel, {
    rawEntries: {
      capacity: '1000',
      moulds: '5',
      mouldDiameter: '150',
      mouldLength: '1300',
      burnSlag: '3',
      topSaw: '6',
      discardSkin: '8',
      draw: '2',
    },
  }),
  sample('Valve spindle', componentModel, { rawEntries: { diameter: '16', partLength: '62', quantity: '2500' } }),
];
