import * as z from 'zod';
import { isAbove } from '../numbers';
import { findElement } from './elements';

function inOrder({ min, max }: { min?: number; max?: number }, context: z.RefinementCtx): void {
  if (min === undefined || max === undefined || min <= max) return;
  context.addIssue({ code: 'custom', path: ['min'], message: `The minimum ${min} is above the maximum ${max}` });
}

function eachOnce(elements: string[], context: z.RefinementCtx, field: string[] = []): void {
  const seen = new Set<string>();
  elements.forEach((element, index) => {
    if (seen.has(element)) {
      context.addIssue({ code: 'custom', path: [index, ...field], message: `${element} is listed twice` });
    }
    seen.add(element);
  });
}

export const percent = z.number().min(0).max(100);

export const symbolSchema = z.string().refine((text) => findElement(text) === text, {
  error: ({ input }) => {
    const meant = findElement(String(input));
    return `“${String(input).slice(0, 20)}” is not an element’s symbol${meant ? `; write ${meant}` : ''}`;
  },
});

export const symbols = z
  .array(symbolSchema)
  .max(20)
  .superRefine((elements, context) => eachOnce(elements, context));

const limitSchema = z
  .strictObject({
    element: symbolSchema,
    min: percent.optional(),
    max: percent.optional(),
    isRemainder: z.boolean().default(false),
    /** The limit is on the sum with these elements, as in Cu + Ag. */
    includes: symbols.optional(),
    /** The same, for the minimum alone. */
    minIncludes: symbols.optional(),
  })
  .superRefine((limit, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const bounded = limit.min !== undefined || limit.max !== undefined;
    inOrder(limit, context);
    if (limit.isRemainder && bounded) refuse('isRemainder', 'The remainder has no minimum or maximum');
    if (!limit.isRemainder && !bounded) refuse('max', 'Give a minimum or a maximum, or make it the remainder');
    for (const field of ['includes', 'minIncludes'] as const) {
      if (limit[field]?.includes(limit.element)) refuse(field, `${limit.element} cannot include itself`);
    }
  });
export type CompositionRow = z.infer<typeof limitSchema>;

export const compositionSchema = z
  .array(limitSchema)
  .max(40)
  .superRefine((rows, context) => {
    const elements = rows.map((row) => row.element);
    eachOnce(elements, context, ['element']);
    const [, second] = rows.filter((row) => row.isRemainder);
    if (second) {
      const path = [rows.indexOf(second), 'isRemainder'];
      context.addIssue({ code: 'custom', path, message: 'Only one element can be the remainder' });
    }
    const included = new Set(rows.flatMap((row) => [...(row.includes ?? []), ...(row.minIncludes ?? [])]));
    const least = rows.reduce((total, row) => total + (included.has(row.element) ? 0 : (row.min ?? 0)), 0);
    if (isAbove(least, 100)) context.addIssue({ code: 'custom', message: 'The minimums add up to more than 100 %' });
  });

export function span(end: z.ZodNumber): z.ZodObject<Record<'min' | 'max', z.ZodOptional<z.ZodNumber>>, z.core.$strict> {
  return z
    .strictObject({ min: end.optional(), max: end.optional() })
    .superRefine(inOrder)
    .refine(({ min, max }) => min !== undefined || max !== undefined, {
      path: ['max'],
      error: 'Give a minimum or a maximum',
    });
}

export const sumLimitSchema = span(percent).safeExtend({
  elements: symbols.min(2, 'A sum needs at least two elements'),
});
