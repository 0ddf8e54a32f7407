import * as z from 'zod';
import { materialRefSchema } from '../tools/material-choice';
import { LIMITS } from './limits';
import { recordIdSchema, recordStampSchema, revisionSchema } from './records';

export const calculationNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .refine(
    (name) => Array.from(name).length <= LIMITS.nameCodePoints,
    `A name has at most ${LIMITS.nameCodePoints} characters`,
  );

const jsonObjectSchema = z.record(z.string(), z.unknown());

export const calculationFieldsSchema = z.object({
  name: calculationNameSchema,
  /** Any word, so that a newer app can save its tools' work through an older server. */
  type: z
    .string()
    .regex(
      new RegExp(`^[\\w-]{1,${LIMITS.typeLength}}$`),
      `must be one word of at most ${LIMITS.typeLength} characters`,
    ),
  inputs: jsonObjectSchema,
  results: jsonObjectSchema,
  materialRef: materialRefSchema.nullable(),
  favourite: z.boolean(),
});
export type CalculationFields = z.infer<typeof calculationFieldsSchema>;

export const calculationSchema = calculationFieldsSchema.extend(recordStampSchema.shape);

export const createCalculationSchema = calculationFieldsSchema.extend({
  id: recordIdSchema.optional(),
  results: jsonObjectSchema.default({}),
  materialRef: materialRefSchema.nullable().default(null),
  favourite: z.boolean().default(false),
});

export const updateCalculationSchema = calculationFieldsSchema.extend({ baseRevision: revisionSchema }).partial();
