import { EntryReader, formatSize, isAbove, type Unit } from '../numbers';
import { layOutDie, type DieFace, type SectionPicture } from '../sections';
import type { Figure, Outcome } from '../tools';
import { given } from '../tools/worked';
import { extrusionRatio, inEveryUnit, lengthPerBillet, lengthPerCavity, usableWeight } from './billet-figures';
import { barsFromBillet, barWeights } from './cut-bars';
import type { CalculatorInputs } from './inputs';
import { readValues, type CalculatorValues } from './read-inputs';
import { circleFigure, sectionFigures } from './section-figures';
import { cylinderWeight, kgPerMetre } from './weights';

export interface CalculatorOutcome extends Outcome, CalculatorValues {
  kgPerM?: number;
  billetKg?: number;
  picture?: SectionPicture;
}

function dieWarning({ cavities, diameterMm }: DieFace, unit: Unit): string {
  const die = `a die of ${formatSize(diameterMm, unit)}`;
  return cavities.length === 1
    ? `The section does not fit ${die}. Use a larger billet.`
    : `${cavities.length} cavities overlap or leave ${die}. Use fewer cavities or a larger billet.`;
}

function warningsOf(
  die: DieFace | undefined,
  ratio: Figure | undefined,
  bars: Figure | undefined,
  unit: Unit,
): string[] {
  const warnings = [];
  if (die && !die.fits) warnings.push(dieWarning(die, unit));
  if (ratio && !isAbove(ratio.value, 1))
    warnings.push('The extrusion ratio is 1 or less, so the die would not reduce the billet.');
  if (bars?.value === 0)
    warnings.push('The length per cavity is shorter than one bar. Use a longer billet or fewer cavities.');
  return warnings;
}

export function evaluateCalculator(inputs: CalculatorInputs): CalculatorOutcome {
  const { unit } = inputs;
  const reader = new EntryReader(inputs);
  const values = readValues(inputs, reader);
  const { section, density, billetDiameterMm, billetLengthMm, cavities, barLengthMm, pieces } = values;

  const kgPerM = given(kgPerMetre, section?.areaMm2, density);
  const billet = given(cylinderWeight, 'Billet', billetDiameterMm, billetLengthMm, density);
  const usable = given(usableWeight, billet?.value, values.discardPercent);
  const perBillet = given(lengthPerBillet, usable?.value, kgPerM);
  const perCavity = given(lengthPerCavity, perBillet?.value, cavities);
  const ratio = reader.isEmpty('containerDiameter')
    ? given(extrusionRatio, 'billet', billetDiameterMm, section?.areaMm2, cavities)
    : given(extrusionRatio, 'container', values.containerDiameterMm, section?.areaMm2, cavities);
  const cut = barLengthMm === undefined ? undefined : { barLengthMm, pieces };
  const bars = given(barsFromBillet, billetLengthMm, cavities, perCavity?.value, cut) ?? [];
  const die = given(layOutDie, section, cavities, billetDiameterMm, unit);

  return {
    ...values,
    kgPerM,
    billetKg: billet?.value,
    picture: section && { ...section.picture, metal: inputs.material.family, die },
    problems: reader.problems,
    needed: reader.needed,
    warnings: warningsOf(die, ratio, bars[0], unit),
    figures: [
      ...(section ? sectionFigures(section, density, unit) : []),
      ...[perBillet, perCavity].flatMap((metres) => given(inEveryUnit, metres) ?? []),
      ...[billet, usable, ratio, given(circleFigure, section, unit)].filter((figure) => figure !== undefined),
      ...(given(barWeights, kgPerM, cut) ?? []),
      ...bars,
    ],
  };
}
