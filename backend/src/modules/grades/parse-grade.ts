import { findElement, gradeSchema, readSpelling, toAscii, type Grade } from '@billetwise/core';
import type * as z from 'zod';

type Container = Record<PropertyKey, unknown>;

/** What a value that the schema refused can only have meant, or else the value as it is. */
function meaning(value: unknown, issue: z.core.$ZodIssue): unknown {
  if (typeof value !== 'string') return value ?? undefined;
  const text = toAscii(value);
  if (text === '') return undefined;
  if (issue.code === 'invalid_value')
    return issue.values.find((option) => String(option).toLowerCase() === text.toLowerCase()) ?? value;
  if (issue.code === 'invalid_type' && issue.expected === 'number') {
    const spelled = readSpelling(text, false);
    return 'value' in spelled ? spelled.value : value;
  }
  return (issue.code === 'custom' && findElement(text)) || value.trim();
}

/** Reads a row as people and spreadsheets write it: null or "" for a field left out, "8.5" for 8.5, "en" for EN, "PB" for Pb. */
export function parseGrade(row: unknown): z.ZodSafeParseResult<Grade> {
  const asWritten = gradeSchema.safeParse(row);
  if (asWritten.success) return asWritten;
  const mended = structuredClone(row);
  for (const issue of asWritten.error.issues) {
    const holder = issue.path.slice(0, -1).reduce((outer, key) => (outer as Container | undefined)?.[key], mended);
    const field = issue.path.at(-1);
    if (holder instanceof Object && field !== undefined)
      Reflect.set(holder, field, meaning(Reflect.get(holder, field), issue));
  }
  // Through JSON, so that an emptied field is gone and not merely undefined.
  return gradeSchema.safeParse(JSON.parse(JSON.stringify(mended)));
}
