import type { CalculatorOutcome } from '../extrusion';
import type { FoundryOutcome } from '../foundry/evaluate';
import { yieldOfLosses } from '../foundry/heat-figures';
import { EntryReader, hasProblems, parseNumber, parseWeight, type Parsed } from '../numbers';
import type { Outcome } from '../tools';
import { given } from '../tools/worked';
import { evaluateSection, evaluateSetup, type OrderInputs } from './inputs';
import { findMismatches, type LinkMismatch } from './mismatches';
import {
  billetsAtPress,
  countToMake,
  freshMetal,
  lengthFigures,
  rawMaterial,
  recoverableKg,
  typedYield,
} from './order-figures';
import { readQuantity, type Quantity } from './quantity';

export interface OrderOutcome extends Outcome {
  section?: CalculatorOutcome;
  heat?: FoundryOutcome;
  quantity: Quantity;
  yieldPct?: number;
  billetKg?: number;
  rawKg?: number;
  scrapKg?: number;
  mismatches: LinkMismatch[];
}

const parseYield = (text: string): Parsed =>
  parseNumber(text, { noun: 'percentage', mark: /%$/, commaIsDecimal: true, min: 1, max: 100 });

/** What a link lacks, under the name of the link. */
function neededIn(name: string, outcome: Outcome | undefined): string[] {
  if (!outcome) return [`a ${name}`];
  if (hasProblems(outcome)) return [`a valid ${name}`];
  return outcome.needed.slice(0, 1).map((label) => `${label} in the ${name}`);
}

export function evaluateOrder(inputs: OrderInputs): OrderOutcome {
  const reader = new EntryReader(inputs);
  const section = given(evaluateSection, inputs.section);
  const heat = given(evaluateSetup, inputs.setup);
  const losses = heat?.setup.losses;

  const quantity = readQuantity(reader, inputs, section?.kgPerM);
  const yielded = reader.isEmpty('yield')
    ? given(yieldOfLosses, losses)
    : given(typedYield, reader.number('yield', parseYield));
  const billetKg = reader.isEmpty('billetKg') ? section?.billetKg : reader.number('billetKg', parseWeight);
  const raw = given(rawMaterial, quantity.kg, yielded?.value);
  const rawKg = raw?.value;
  const scrapKg = given(recoverableKg, quantity.kg, rawKg, losses, inputs.setup?.inputs.recoverable);
  const mismatches = findMismatches(inputs);

  const figures = [
    raw,
    given(countToMake, 'heats', rawKg, heat?.chargeKg),
    given(countToMake, 'moulds', rawKg, heat?.mouldKg),
    given(countToMake, 'billets', rawKg, billetKg),
    yielded,
    lengthFigures(inputs, quantity, section?.kgPerM),
    given(billetsAtPress, quantity.kg, losses, billetKg),
    given(freshMetal, rawKg, scrapKg),
  ];
  return {
    section,
    heat,
    quantity,
    yieldPct: yielded?.value,
    billetKg,
    rawKg,
    scrapKg,
    mismatches,
    problems: reader.problems,
    needed: [
      ...reader.needed,
      ...(section?.kgPerM && billetKg ? [] : neededIn('section', section)),
      ...neededIn('foundry setup', heat),
    ],
    warnings: [...mismatches.map(({ warning }) => warning), ...(heat?.warnings ?? []), ...(section?.warnings ?? [])],
    figures: figures.flatMap((some) => some ?? []),
  };
}
