import type { Entries, Summary, ToolLink, ToolModel } from '@billetwise/core';
import type { Drafts } from '@/lib/drafts';
import { readSaved } from '@/lib/saved/read-saved';
import type { SavedCalculation } from '@/lib/store';
import { fingerprint } from '@/lib/store/lists';

export function summaryOf<I extends Entries>(model: ToolModel<I>, { inputs }: ToolLink<I>): Summary | undefined {
  return model.summarise(inputs, model.evaluate(inputs));
}

export function linkToDraft<I extends Entries>(drafts: Drafts, model: ToolModel<I>): ToolLink<I> {
  const { inputs, opened } = drafts.of(model).getState();
  return { inputs, saved: opened && { id: opened.id, name: opened.name, fingerprint: opened.fingerprint } };
}

/** Inputs that are a tool's draft keep its tie to the saved calculation. */
export function linkToInputs<I extends Entries>(drafts: Drafts, model: ToolModel<I>, inputs: I): ToolLink<I> {
  const draft = linkToDraft(drafts, model);
  return draft.inputs === inputs ? draft : { inputs };
}

export function linkToSaved<I extends Entries>(
  model: ToolModel<I>,
  calculation: SavedCalculation,
): ToolLink<I> | undefined {
  const reading = calculation.type === model.type ? readSaved(calculation) : undefined;
  if (!reading?.ok) return undefined;
  const { id, name } = calculation;
  return {
    inputs: reading.inputs as I,
    saved: { id, name, fingerprint: fingerprint('calculations', { ...calculation }) },
  };
}
