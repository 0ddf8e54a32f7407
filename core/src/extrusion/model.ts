import { formatCount, formatPlain, formatSize } from '../numbers';
import { POINTS_FIELD, SECTION_SIZE_FIELDS, SHAPES } from '../sections';
import { figureText, type Fact, type Summary, type ToolModel } from '../tools';
import { evaluateCalculator, type CalculatorOutcome } from './evaluate';
import {
  blankCalculatorInputs,
  CALCULATOR_LABELS as LABELS,
  calculatorInputsSchema,
  type CalculatorInputs,
} from './inputs';

function ownFacts({ material, unit }: CalculatorInputs, outcome: CalculatorOutcome): Fact[] {
  const fact = (label: string, value: number | undefined, format: (value: number) => string): Fact[] =>
    value === undefined ? [] : [{ label, text: format(value) }];
  const size = (sizeMm: number): string => formatSize(sizeMm, unit);
  const press = [
    ...fact(LABELS.billetDiameter, outcome.billetDiameterMm, size),
    ...fact(LABELS.billetLength, outcome.billetLengthMm, size),
    ...fact(LABELS.containerDiameter, outcome.containerDiameterMm, size),
    ...fact(LABELS.cavities, outcome.cavities, formatCount),
    ...fact('Discard and skin', outcome.discardPercent, (percent) => `${formatPlain(percent)} %`),
  ];
  return [
    { label: 'Material', text: material.name },
    ...fact(LABELS.density, outcome.density, (density) => `${formatPlain(density)} g/cm³`),
    ...(outcome.billetDiameterMm === undefined && outcome.containerDiameterMm === undefined ? [] : press),
    ...fact(LABELS.barLength, outcome.barLengthMm, size),
    ...fact(LABELS.pieces, outcome.pieces, formatCount),
  ];
}

function summarise(inputs: CalculatorInputs, outcome: CalculatorOutcome): Summary | undefined {
  const { section, kgPerM, figures, warnings, picture } = outcome;
  if (!section || kgPerM === undefined) return undefined;
  return {
    subject: `${section.name}, ${inputs.material.name}`,
    headline: figureText(figures[0]),
    inputs: [...section.facts(), ...ownFacts(inputs, outcome)],
    results: figures,
    warnings,
    picture,
  };
}

/** The section in mm. What is left over from another shape, such as a long outline, is not saved with it. */
function derived({ shape, rawEntries }: CalculatorInputs, { section }: CalculatorOutcome): Record<string, unknown> {
  if (!section) return {};
  const { dims, bore, picture } = section;
  const sizes = { hollow: bore !== undefined, dims: { ...dims, inner: bore?.innerMm }, wall: bore?.wallMm };
  if (SHAPES[shape].drawn) return { ...sizes, ...picture.contours };
  return { ...sizes, outline: undefined, holes: undefined, rawEntries: { ...rawEntries, [POINTS_FIELD]: undefined } };
}

export const calculatorModel: ToolModel<CalculatorInputs, CalculatorOutcome> = {
  type: 'section',
  formatVersion: 1,
  schema: calculatorInputsSchema,
  sizeFields: [...SECTION_SIZE_FIELDS, 'billetDiameter', 'billetLength', 'containerDiameter', 'barLength'],
  blank: blankCalculatorInputs,
  evaluate: evaluateCalculator,
  summarise,
  derived,
  material: ({ material }) => material,
};
