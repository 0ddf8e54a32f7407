import * as z from 'zod';
import { alloyCopySchema, symbolSchema } from '../grades';
import { entriesSchema, setEntry } from '../numbers';
import type { ReadingRow } from './parse-reading';
import type { PastedReading } from './paste/pasted';

export const USUAL_ELEMENTS: readonly string[] = ['Cu', 'Zn', 'Pb', 'Fe', 'Sn', 'Ni', 'Al'];

const verdictLineSchema = z.object({
  designation: z.string(),
  verdict: z.enum(['met', 'doubtful', 'failed', 'unchecked']),
  /** The failures, else the doubts, else how many limits were checked. */
  reason: z.string(),
  remarks: z.string(),
});
export type VerdictLine = z.infer<typeof verdictLineSchema>;

/** `rawEntries` holds the text under each element's symbol, and the heat number under `heat`. */
export const finderInputsSchema = entriesSchema.extend({
  /** The rows below the usual ones. */
  addedElements: z.array(symbolSchema),
  target: alloyCopySchema.optional(),
  /** What the grade table said of this reading. A saved check lists, shares and reopens with it. */
  findings: z
    .object({
      /** The target, then the best grades met or, with none, the nearest. */
      lines: z.array(verdictLineSchema),
      metCount: z.number(),
      failedCount: z.number(),
    })
    .optional(),
});
export type FinderInputs = z.infer<typeof finderInputsSchema>;

export function readingRows({ addedElements, rawEntries }: FinderInputs): ReadingRow[] {
  return [...USUAL_ELEMENTS, ...addedElements].map((element) => ({ element, text: rawEntries[element] ?? '' }));
}

export function addElementRow(inputs: FinderInputs, element: string): FinderInputs {
  const present = readingRows(inputs).some((row) => row.element === element);
  return present ? inputs : { ...inputs, addedElements: [...inputs.addedElements, element] };
}

export function removeElementRow(inputs: FinderInputs, element: string): FinderInputs {
  return { ...setEntry(inputs, element, ''), addedElements: inputs.addedElements.filter((other) => other !== element) };
}

/** Empties every other row, so that nothing of the last sample is judged with this one. */
export function withPastedReading(inputs: FinderInputs, { rows, heat }: PastedReading): FinderInputs {
  return {
    ...inputs,
    addedElements: rows.map(({ element }) => element).filter((element) => !USUAL_ELEMENTS.includes(element)),
    rawEntries: {
      ...Object.fromEntries(rows.map(({ element, text }) => [element, text])),
      heat: heat ?? inputs.rawEntries.heat ?? '',
    },
  };
}
