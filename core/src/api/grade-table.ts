import * as z from 'zod';
import { gradeSchema } from '../grades/grade-schema';

export const gradeTableSchema = z.object({
  /** A hash of the whole table, so that a removal changes it too. */
  version: z.string(),
  items: z.array(gradeSchema),
});
export type GradeTable = z.infer<typeof gradeTableSchema>;
