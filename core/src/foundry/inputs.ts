import * as z from 'zod';
import { entriesSchema, formatPlain, parsePercent, setEntry, sum, type Unit } from '../numbers';
import { chooseMaterial, GENERIC_BRASS, materialChoiceSchema } from '../tools';
import { LOSS_STEPS, lossStepIdSchema } from './losses';

export const foundryInputsSchema = entriesSchema.extend({
  material: materialChoiceSchema,
  recoverable: z.record(lossStepIdSchema, z.boolean()),
});
export type FoundryInputs = z.infer<typeof foundryInputsSchema>;

export function blankFoundry(unit: Unit): FoundryInputs {
  const recoverable = { burnSlag: false, topSaw: true, discardSkin: true, draw: true };
  return chooseMaterial({ unit, rawEntries: {}, material: GENERIC_BRASS, recoverable }, GENERIC_BRASS);
}

/** Typing a step clears its parts, and typing a part puts their sum in the step. */
export function setLossEntry(inputs: FoundryInputs, field: string, text: string): FoundryInputs {
  const typed = setEntry(inputs, field, text);
  const step = LOSS_STEPS.find(({ id, parts }) => id === field || parts.some((part) => part.id === field));
  if (!step) return typed;
  if (step.id === field) return step.parts.reduce((cleared, part) => setEntry(cleared, part.id, ''), typed);

  const parts = step.parts.map(({ id }) => parsePercent(typed.rawEntries[id] ?? ''));
  const percents = parts.flatMap((part) => (part.status === 'ok' ? [part.value] : []));
  const addsUp = percents.length > 0 && parts.every(({ status }) => status !== 'invalid');
  return setEntry(typed, step.id, addsUp ? formatPlain(sum(percents)) : '');
}
