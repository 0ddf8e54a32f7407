import * as z from 'zod';
import { LIST_NAMES, LISTS, type Fields } from './lists';

const fieldsSchema = z.record(z.string(), z.unknown());

const bodySchema = z.object({
  /** Its place in the queue. */
  order: z.number(),
  list: z.enum(LIST_NAMES),
  action: z.enum(['create', 'update', 'delete']),
  id: z.string(),
  /** The record's name, for messages and for a copy. */
  name: z.string(),
  /** The phone's clock. It is only shown, and only until the server's date arrives. */
  at: z.string(),
  /** The labels that it sets. */
  labels: fieldsSchema.optional(),
  /** The whole of the new content. */
  content: fieldsSchema.optional(),
  /** The fingerprint of the content that the user opened. A rename or a star has none. */
  opened: z.string().optional(),
  /** The id that it takes if it has to become a copy. */
  copyId: z.string().optional(),
  /** The id of the copy that it has become, while the record's later changes are being pointed there. */
  becameId: z.string().optional(),
  /** Why the server refused it for good. */
  refusal: z.string().optional(),
});

export type ChangeBody = z.infer<typeof bodySchema>;
export type NewChange = Omit<ChangeBody, 'order'>;

export interface Change extends ChangeBody {
  /** Its Idempotency-Key, and the end of its storage key. */
  key: string;
}

/** The record that a change with content makes where there is none. */
export function recordMadeBy({ list, name, labels, content }: NewChange): Fields {
  return { ...LISTS[list].otherLabels, ...labels, ...content, [LISTS[list].nameField]: name };
}

export const changeBodySchema = bodySchema.refine(
  (change) => !change.content || LISTS[change.list].schema.safeParse(recordMadeBy(change)).success,
);

/** Two tabs may take the same place at once. */
export function inQueueOrder(a: Change, b: Change): number {
  return a.order - b.order || (a.key < b.key ? -1 : 1);
}
