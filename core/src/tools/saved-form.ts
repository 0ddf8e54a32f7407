import type { Entries } from '../numbers';
import type { MaterialRef } from './material-choice';
import type { Outcome, ToolModel } from './tool-model';

export interface SavedForm {
  type: string;
  inputs: Record<string, unknown>;
  results: Record<string, number>;
  materialRef: MaterialRef | null;
}

/** Results are worked out again on opening. These digits are for other readers, and keep a record small. */
const SAVED_DIGITS = 7;

export function toSavedForm<I extends Entries, O extends Outcome>(model: ToolModel<I, O>, inputs: I): SavedForm {
  const outcome = model.evaluate(inputs);
  const saved = { ...inputs, ...model.derived?.(inputs, outcome), formatVersion: model.formatVersion };
  return {
    type: model.type,
    inputs: JSON.parse(JSON.stringify(saved)) as Record<string, unknown>,
    results: Object.fromEntries(outcome.figures.map(({ id, value }) => [id, Number(value.toPrecision(SAVED_DIGITS))])),
    materialRef: model.material?.(inputs)?.ref ?? null,
  };
}

type Reopened<I> = { ok: true; inputs: I } | { ok: false; reason: string };

export const NEEDS_NEWER_APP = 'It was saved by a newer Billetwise. Update the app to open it.';

export function reopenInputs<I extends Entries>(model: ToolModel<I>, saved: Record<string, unknown>): Reopened<I> {
  if (Number(saved.formatVersion) > model.formatVersion) return { ok: false, reason: NEEDS_NEWER_APP };
  const parsed = model.schema.safeParse(saved);
  if (parsed.success) return { ok: true, inputs: parsed.data };
  const field = parsed.error.issues[0].path.join('.');
  return { ok: false, reason: `Its input “${field}” is missing or in a form that this version cannot read.` };
}
