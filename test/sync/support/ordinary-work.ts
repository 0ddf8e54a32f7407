import {
  calculatorModel,
  chooseMaterial,
  componentModel,
  foundryModel,
  orderModel,
  toSavedForm,
  type CalculationFields,
  type MaterialEntries,
} from '@billetwise/core';

const CW614N = { ref: { kind: 'grade', id: 'en-cw614n' }, name: 'CW614N', density: 8.46, family: 'brass' } as const;
const CUSTOMERS = ['Mehta Valves', 'Northern Locks', 'Apex Fittings', 'Jamnagar Inserts'];

function typed<I extends MaterialEntries>(blank: I, entries: Record<string, string>) {
  return chooseMaterial({ ...blank, rawEntries: { ...blank.rawEntries, ...entries } }, CW614N);
}

function section(index: number) {
  const size = String(12 + (index % 29));
  const [shape, sizes] = (
    [
      ['hex', { acrossFlats: size }],
      ['round', { diameter: size }],
      ['L', { legA: size, legB: '25', thickness: '4' }],
    ] as const
  )[index % 3];
  const press = {
    billetDiameter: '150',
    billetLength: '400',
    cavities: '2',
    discard: '8',
    barLength: '3000',
    pieces: '250',
  };
  return typed({ ...calculatorModel.blank('mm'), shape }, { ...sizes, ...press });
}

function setup(index: number) {
  const moulds = { moulds: '5', mouldDiameter: '150', mouldLength: '1200' };
  const losses = { burnSlag: '3', topSaw: '4.5', discardSkin: '8', draw: '2' };
  return typed(foundryModel.blank('mm'), { capacity: String(1000 + index), ...moulds, ...losses });
}

function savedForm(index: number) {
  if (index % 10 === 3) return toSavedForm(foundryModel, setup(index));
  if (index % 10 === 6) {
    return toSavedForm(
      componentModel,
      typed(componentModel.blank('mm'), { diameter: '20', partLength: '42', quantity: '5000' }),
    );
  }
  if (index % 5 !== 4) return toSavedForm(calculatorModel, section(index));
  const links = { section: { inputs: section(index) }, setup: { inputs: setup(index) } };
  return toSavedForm(orderModel, { ...orderModel.blank('mm'), ...links, rawEntries: { orderKg: '12500' } });
}

/** A plant's usual saves, as the tools make them. Of ten: six sections with cut bars, two orders, a heat and a batch. */
export function ordinaryCalculation(index: number): CalculationFields {
  const name = `Job ${1000 + ((index * 7919) % 9000)} ${CUSTOMERS[index % CUSTOMERS.length]}`;
  return { ...savedForm(index), name, favourite: index % 7 === 0 };
}
