import { formatCount, formatPlain, formatSize } from '../numbers';
import { POINTS_FIELD, SECTION_SIZE_FIELDS, SHAPES } from '../sections';
import { figureText, type Fact, type Summary, type ToolModel } from '../tools';
import { densityText, knownFacts, productName } from '../tools/facts';
import { given } from '../tools/worked';
import { evaluateCalculator, type CalculatorOutcome } from './evaluate';
import {
  blankCalculatorInputs,
  CALCULATOR_LABELS as LABELS,
  calculatorInputsSchema,
  type CalculatorInputs,
} from './inputs';

function ownFacts({ material, unit }: CalculatorInputs, outcome: CalculatorOutcome): Fact[] {
  const size = (sizeMm: number | undefined): string | undefined => given(formatSize, sizeMm, unit);
  const press = {
    [LABELS.billetDiameter]: size(outcome.billetDiameterMm),
    [LABELS.billetLength]: size(outcome.billetLengthMm),
    [LABELS.containerDiameter]: size(outcome.containerDiameterMm),
    [LABELS.cavities]: given(formatCount, outcome.cavities),
    'Discard and skin': given((percent: number) => `${formatPlain(percent)} %`, outcome.discardPercent),
  };
  return knownFacts({
    Material: material.name,
    [LABELS.density]: given(densityText, outcome.density),
    ...(outcome.billetDiameterMm || outcome.containerDiameterMm ? press : {}),
    [LABELS.barLength]: size(outcome.barLengthMm),
    [LABELS.pieces]: given(formatCount, outcome.pieces),
  });
}

function summarise(inputs: CalculatorInputs, outcome: CalculatorOutcome): Summary | undefined {
  const { section, kgPerM, figures, warnings, picture } = outcome;
  if (!section || kgPerM === undefined) return undefined;
  return {
    subject: productName(section, inputs.material),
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
