import { NEEDS_NEWER_APP, reopenInputs, type Entries, type Summary, type ToolModel } from '@billetwise/core';
import type { SavedCalculation } from '@/lib/store';
import { toolOfType } from '@/lib/tools';

type Reading = { ok: true; model: ToolModel; inputs: Entries; summary?: Summary } | { ok: false; reason: string };

/** Keyed by the inputs, which a pending rename or star leaves as they are. */
const readings = new WeakMap<object, Reading>();

function read({ type, inputs: saved }: SavedCalculation): Reading {
  const model = toolOfType(type)?.model;
  if (!model) return { ok: false, reason: NEEDS_NEWER_APP };
  const reopened = reopenInputs(model, saved);
  if (!reopened.ok) return reopened;
  try {
    return { ...reopened, model, summary: model.summarise(reopened.inputs, model.evaluate(reopened.inputs)) };
  } catch {
    // Any client of the API may have written these inputs, and one bad record must not take Home and Saved with it.
    return { ok: false, reason: 'Its inputs cannot be worked out by this version.' };
  }
}

/** A saved calculation's inputs and summary, or why this version cannot open it. Worked out once, when first shown. */
export function readSaved(calculation: SavedCalculation): Reading {
  const reading = readings.get(calculation.inputs) ?? read(calculation);
  readings.set(calculation.inputs, reading);
  return reading;
}
