import type * as z from 'zod';
import { calculatorInputsSchema, calculatorModel, type CalculatorInputs } from '../extrusion';
import { evaluateFoundry } from '../foundry/evaluate';
import { foundryInputsSchema, type FoundryInputs } from '../foundry/inputs';
import { formatPlain, setEntry } from '../numbers';
import { evaluatesLink, linkSchema, type ToolLink } from './link';
import { quantityEntriesSchema, withCutBars } from './quantity';

export const orderInputsSchema = quantityEntriesSchema.extend({
  section: linkSchema(calculatorInputsSchema).optional(),
  setup: linkSchema(foundryInputsSchema).optional(),
});
export type OrderInputs = z.infer<typeof orderInputsSchema>;

export const evaluateSection = evaluatesLink(calculatorModel.evaluate);
export const evaluateSetup = evaluatesLink(evaluateFoundry);

interface OrderStart {
  section?: ToolLink<CalculatorInputs>;
  setup?: ToolLink<FoundryInputs>;
  orderKg?: number;
}

/** An order that another tool hands over. */
export function startOrder(base: OrderInputs, { section, setup, orderKg }: OrderStart): OrderInputs {
  const linked = { ...base, section, setup };
  if (orderKg) return setEntry({ ...linked, basis: 'kg' }, 'orderKg', formatPlain(orderKg, 2));
  return section ? withCutBars(linked, section.inputs) : linked;
}

export function withSectionMaterial(setup: FoundryInputs, { section }: OrderInputs): FoundryInputs {
  if (!section) return setup;
  return setEntry({ ...setup, material: section.inputs.material }, 'density', section.inputs.rawEntries.density ?? '');
}
