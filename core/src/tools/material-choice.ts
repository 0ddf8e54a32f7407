import * as z from 'zod';
import { formatPlain, setEntry, type Entries } from '../numbers';

export const materialRefSchema = z.object({ kind: z.enum(['grade', 'own']), id: z.string().min(1).max(100) });
export type MaterialRef = z.infer<typeof materialRefSchema>;

/** A calculation's own copy of its material, so that it reopens the same after the material changes or goes. */
export const materialChoiceSchema = z.object({
  ref: materialRefSchema.optional(),
  name: z.string(),
  density: z.number(),
  family: z.enum(['brass', 'copper']).optional(),
});
export type MaterialChoice = z.infer<typeof materialChoiceSchema>;

export const GENERIC_BRASS: MaterialChoice = { name: 'Brass', density: 8.5 };

export interface MaterialEntries extends Entries {
  material: MaterialChoice;
}

/** A picked material fills the `density` field, which stays editable. */
export function chooseMaterial<T extends MaterialEntries>(entries: T, material: MaterialChoice): T {
  return setEntry({ ...entries, material }, 'density', formatPlain(material.density, 6));
}
