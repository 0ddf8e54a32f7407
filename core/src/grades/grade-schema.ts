import * as z from 'zod';
import { DENSITY_RANGE, isAbove } from '../numbers';
import { findElement } from './elements';

export const STANDARDS = ['UNS', 'EN', 'BS', 'JIS', 'IS'] as const;
export const FAMILIES = ['brass', 'copper'] as const;
export const HOTTEST_C = 4000;
export const STRONGEST_MPA = 10_000;

/** Counts code points, as a person counts letters. */
function words(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'It cannot be empty')
    .refine((text) => text.length <= most || [...text].length <= most, `It can have at most ${most} characters`);
}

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

const percent = z.number().min(0).max(100);
const celsius = z.number().positive().max(HOTTEST_C);

export const symbolSchema = z.string().refine((text) => findElement(text) === text, {
  error: ({ input }) => {
    const meant = findElement(String(input));
    return `“${String(input).slice(0, 20)}” is not an element’s symbol${meant ? `; write ${meant}` : ''}`;
  },
});

const symbols = z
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

const compositionSchema = z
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

function span(end: z.ZodNumber): z.ZodObject<Record<'min' | 'max', z.ZodOptional<z.ZodNumber>>, z.core.$strict> {
  return z
    .strictObject({ min: end.optional(), max: end.optional() })
    .superRefine(inOrder)
    .refine(({ min, max }) => min !== undefined || max !== undefined, {
      path: ['max'],
      error: 'Give a minimum or a maximum',
    });
}

const sumLimitSchema = span(percent).safeExtend({ elements: symbols.min(2, 'A sum needs at least two elements') });

const fields = {
  standard: z.enum(STANDARDS),
  name: words(120),
  aliases: z.array(words(60)).max(20),
  family: z.enum(FAMILIES),
  group: words(60),
  form: z.enum(['wrought', 'cast']),
  composition: compositionSchema,
  sumLimits: z.array(sumLimitSchema).max(10),
  /** The most that unlisted elements may total, leaving out `othersExclude`. */
  othersMax: percent,
  othersExclude: symbols,
  equivalents: z.array(z.strictObject({ standard: z.enum(STANDARDS), designation: words(60) })).max(30),
  liquidusC: celsius,
  hardness: words(120),
  tensileMPa: span(z.number().positive().max(STRONGEST_MPA)),
  extrusionTempC: celsius,
  annealTempC: span(celsius),
  note: words(500),
  caution: words(500),
  unconfirmed: z
    .array(
      z.enum([
        'composition',
        'equivalents',
        'density',
        'liquidusC',
        'hardness',
        'tensileMPa',
        'extrusionTempC',
        'annealTempC',
      ]),
    )
    .max(8),
  sources: z.array(words(500)).max(20),
};

const essentials = { designation: words(60), density: z.number().min(DENSITY_RANGE.min).max(DENSITY_RANGE.max) };

export const gradeSchema = z
  .strictObject({
    id: z.string().regex(/^\S{1,100}$/, 'An id is 1 to 100 characters with no spaces'),
    ...essentials,
    ...fields,
    composition: compositionSchema.min(1, 'A grade needs at least one element'),
  })
  .partial({
    name: true,
    aliases: true,
    group: true,
    form: true,
    sumLimits: true,
    othersMax: true,
    othersExclude: true,
    extrusionTempC: true,
    annealTempC: true,
    note: true,
    caution: true,
    unconfirmed: true,
    sources: true,
  });
export type Grade = z.infer<typeof gradeSchema>;

type Clearable<Shape extends z.ZodRawShape> = { [Key in keyof Shape]: z.ZodOptional<z.ZodNullable<Shape[Key]>> };

function clearable<Shape extends Record<string, z.ZodType>>(shape: Shape): Clearable<Shape> {
  return Object.fromEntries(Object.entries(shape).map(([key, field]) => [key, field.nullish()])) as Clearable<Shape>;
}

/** An update changes only the fields that it is given, so `null` is how it empties one. */
export const materialFieldsSchema = z.object({ ...essentials, ...clearable(fields) });
export type MaterialFields = z.infer<typeof materialFieldsSchema>;
