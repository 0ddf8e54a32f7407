export type { CalculatorOutcome } from './evaluate';
export {
  CALCULATOR_LABELS,
  calculatorInputsFromSection,
  calculatorInputsSchema,
  MOST_CAVITIES,
  type CalculatorInputs,
} from './inputs';
export * from './model';
export { sectionFigures } from './section-figures';
export * from './weights';
