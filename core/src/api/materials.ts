import type * as z from 'zod';
import { materialFieldsSchema } from '../grades/grade-schema';
import { recordIdSchema, recordStampSchema, revisionSchema } from './records';

export const materialSchema = materialFieldsSchema.extend(recordStampSchema.shape);
export type Material = z.infer<typeof materialSchema>;

export const createMaterialSchema = materialFieldsSchema.extend({ id: recordIdSchema.optional() });

export const updateMaterialSchema = materialFieldsSchema.extend({ baseRevision: revisionSchema }).partial();
