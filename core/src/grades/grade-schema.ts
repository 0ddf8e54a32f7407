import * as z from 'zod';
import { DENSITY_RANGE } from '../numbers';
import { compositionSchema, percent, span, sumLimitSchema, symbols } from './limit-schema';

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

const celsius = z.number().positive().max(HOTTEST_C);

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
