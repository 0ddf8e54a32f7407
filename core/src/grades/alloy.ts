import * as z from 'zod';
import type { MaterialChoice, MaterialRef } from '../tools';
import { gradeSchema, type Grade, type MaterialFields } from './grade-schema';

/** A standard grade or one of the user's own materials. A `Grade` is one as it stands. */
export type Alloy = Pick<Grade, 'id' | 'designation' | 'density'> & Partial<Grade> & { own?: true };

/** What a reading is checked against. */
export type Chemistry = Pick<Alloy, 'composition' | 'sumLimits' | 'othersMax' | 'othersExclude' | 'unconfirmed'>;

export type ConfirmableField = NonNullable<Grade['unconfirmed']>[number];

export function alloyOfMaterial(material: MaterialFields & { id: string }): Alloy {
  const given = Object.entries(material).filter(([key, value]) => value !== null && key in gradeSchema.shape);
  const { id, designation, density } = material;
  return { ...Object.fromEntries(given), id, designation, density, own: true };
}

export function alloyRef({ id, own }: Alloy): MaterialRef {
  return { kind: own ? 'own' : 'grade', id };
}

export function findAlloy(alloys: readonly Alloy[], { kind, id }: MaterialRef): Alloy | undefined {
  return alloys.find((alloy) => alloy.id === id && alloyRef(alloy).kind === kind);
}

export function alloyChoice(alloy: Alloy): MaterialChoice {
  return { ref: alloyRef(alloy), name: alloy.designation, density: alloy.density, family: alloy.family };
}

export function isUnconfirmed(alloy: Chemistry, field: ConfirmableField): boolean {
  return alloy.unconfirmed?.includes(field) ?? false;
}

/** The part of an alloy that a saved calculation keeps, so that it gives the same verdict after the table changes. */
export const alloyCopySchema = gradeSchema
  .pick({
    id: true,
    standard: true,
    designation: true,
    family: true,
    density: true,
    composition: true,
    sumLimits: true,
    othersMax: true,
    othersExclude: true,
    caution: true,
    unconfirmed: true,
  })
  .partial({ standard: true, family: true, composition: true })
  .extend({ own: z.literal(true).optional() });
export type AlloyCopy = z.infer<typeof alloyCopySchema>;

export function copyOfAlloy(alloy: Alloy): AlloyCopy {
  const kept = Object.entries(alloy).filter(
    ([key, value]) => key in alloyCopySchema.shape && !(Array.isArray(value) && value.length === 0),
  );
  return Object.fromEntries(kept) as AlloyCopy;
}
