import * as z from 'zod';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

export const recordIdSchema = z.guid('must be a UUID');
export const revisionSchema = z.int().min(0);

/** What the server adds to the fields of a calculation or a material. */
export const recordStampSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  revision: revisionSchema,
  createdAt: z.string(),
  updatedAt: z.string(),
});

/** The answer to a repeated POST or PUT whose record has been deleted since. */
export const deletedRecordSchema = recordStampSchema
  .pick({ id: true, revision: true })
  .extend({ deleted: z.literal(true) });
export type DeletedRecord = z.infer<typeof deletedRecordSchema>;

export interface ChangePage<Item> {
  items: Item[];
  deletedIds: string[];
  /** The `since` of the next fetch. The first fetch starts from 0. */
  cursor: number;
  hasMore: boolean;
}

export function changePageSchema<Item>(item: z.ZodType<Item>): z.ZodType<ChangePage<Item>> {
  return z.object({
    items: z.array(item),
    deletedIds: z.array(z.string()),
    cursor: revisionSchema,
    hasMore: z.boolean(),
  });
}
