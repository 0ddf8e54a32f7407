import * as z from 'zod';
import { componentResultSchema, drawingResultSchema } from './analysis-result';

export const analysisKindSchema = z.enum(['drawing', 'component']);
export type AnalysisKind = z.infer<typeof analysisKindSchema>;

export const startedAnalysisSchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'done', 'failed', 'rejected']),
});
export type StartedAnalysis = z.infer<typeof startedAnalysisSchema>;

export const analysisJobSchema = startedAnalysisSchema.extend({
  kind: analysisKindSchema,
  result: z.union([drawingResultSchema, componentResultSchema]).nullable(),
  /** Why it failed or was rejected. */
  error: z.string().nullable(),
});
export type AnalysisJob = z.infer<typeof analysisJobSchema>;
