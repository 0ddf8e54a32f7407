import { calculatorModel, type CalculatorInputs, type CalculatorOutcome } from '../src/extrusion';
import type { Outcome } from '../src/tools';

type Typed = Record<string, string>;

/** A new calculation with this text in its fields, and these choices. */
export function calculatorWith(typed: Typed, chosen: Partial<CalculatorInputs> = {}): CalculatorInputs {
  const blank = calculatorModel.blank('mm');
  return { ...blank, ...chosen, rawEntries: { ...blank.rawEntries, ...typed } };
}

export function calculate(typed: Typed, chosen?: Partial<CalculatorInputs>): CalculatorOutcome {
  return calculatorModel.evaluate(calculatorWith(typed, chosen));
}

export function valuesOf({ figures }: Outcome): Record<string, number> {
  return Object.fromEntries(figures.map(({ id, value }) => [id, value]));
}

export function textsOf({ figures }: Outcome): Record<string, string> {
  return Object.fromEntries(figures.map(({ id, text }) => [id, text]));
}
