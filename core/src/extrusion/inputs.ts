import type * as z from 'zod';
import type { Unit } from '../numbers';
import { blankSectionEntries, sectionEntriesOf, sectionEntriesSchema, type SectionEntries } from '../sections';
import { chooseMaterial, GENERIC_BRASS, materialChoiceSchema, type MaterialChoice } from '../tools';

export const MOST_CAVITIES = 12;

/** The Calculator's own fields, beside those of its section. */
export const CALCULATOR_LABELS = {
  density: 'Density',
  billetDiameter: 'Billet diameter',
  billetLength: 'Billet length',
  cavities: 'Cavities',
  discard: 'Discard and skin %',
  containerDiameter: 'Container diameter',
  barLength: 'Bar length',
  pieces: 'Pieces',
};

export const calculatorInputsSchema = sectionEntriesSchema.extend({ material: materialChoiceSchema });
export type CalculatorInputs = z.infer<typeof calculatorInputsSchema>;

export function blankCalculatorInputs(unit: Unit): CalculatorInputs {
  const rawEntries = { cavities: '1', discard: '0' };
  return chooseMaterial({ ...blankSectionEntries(unit), rawEntries, material: GENERIC_BRASS }, GENERIC_BRASS);
}

/** A new calculation on the section of another tool's inputs, with their material and density where they have them. */
export function calculatorInputsFromSection(source: SectionEntries & { material?: MaterialChoice }): CalculatorInputs {
  const blank = chooseMaterial(blankCalculatorInputs(source.unit), source.material ?? GENERIC_BRASS);
  const section = sectionEntriesOf(source);
  const density = source.rawEntries.density ?? blank.rawEntries.density;
  return { ...blank, ...section, rawEntries: { ...blank.rawEntries, ...section.rawEntries, density } };
}
