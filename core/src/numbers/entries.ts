import * as z from 'zod';
import { sizeText } from './format';
import { parseSize, type Parsed, type SizeRules } from './parse';
import { otherUnit, unitSchema, type Unit } from './units';

/** What a user typed into a tool's fields. Every tool's inputs extend this. */
export const entriesSchema = z.object({
  unit: unitSchema,
  rawEntries: z.record(z.string(), z.string()),
  /** The text typed in the other unit, for sizes that were converted and not edited since. */
  typedBefore: z.record(z.string(), z.string()).optional(),
});
export type Entries = z.infer<typeof entriesSchema>;

export function setEntry<T extends Entries>(entries: T, field: string, text: string): T {
  const kept = Object.entries(entries.typedBefore ?? {}).filter(([name]) => name !== field);
  return {
    ...entries,
    rawEntries: { ...entries.rawEntries, [field]: text },
    typedBefore: kept.length > 0 ? Object.fromEntries(kept) : undefined,
  };
}

/** Writes sizes into their fields, as the user would have typed them. An unknown one empties its field. */
export function fillSizes<T extends Entries>(entries: T, sizesMm: Record<string, number | undefined>): T {
  return Object.entries(sizesMm).reduce(
    (filled, [field, sizeMm]) => setEntry(filled, field, sizeMm === undefined ? '' : sizeText(sizeMm, entries.unit)),
    entries,
  );
}

export function keepEntries<I extends Entries>(fresh: I, previous: I, fields: readonly string[]): I {
  const kept = Object.entries(previous.rawEntries).filter(([field]) => fields.includes(field));
  return { ...fresh, rawEntries: { ...fresh.rawEntries, ...Object.fromEntries(kept) } };
}

/** A converted size is read from the text first typed, so switching the unit never moves a result. */
export function parseSizeEntry(entries: Entries, field: string, rules?: SizeRules): Parsed {
  const before = entries.typedBefore?.[field];
  return before === undefined
    ? parseSize(entries.rawEntries[field] ?? '', entries.unit, rules)
    : parseSize(before, otherUnit(entries.unit), rules);
}

/** Converts the sizes that are there. Switching back restores the typed text. */
export function switchUnit<T extends Entries>(entries: T, unit: Unit, sizeFields: readonly string[]): T {
  if (unit === entries.unit) return entries;
  const rawEntries = { ...entries.rawEntries };
  const typedBefore: Record<string, string> = {};
  for (const field of sizeFields) {
    const before = entries.typedBefore?.[field];
    const parsed = parseSizeEntry(entries, field, { signed: true });
    if (before !== undefined) {
      rawEntries[field] = before;
    } else if (parsed.status === 'ok') {
      typedBefore[field] = entries.rawEntries[field];
      rawEntries[field] = sizeText(parsed.value, unit);
    }
  }
  return { ...entries, unit, rawEntries, typedBefore: Object.keys(typedBefore).length > 0 ? typedBefore : undefined };
}
