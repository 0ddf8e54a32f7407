import * as z from 'zod';
import { contoursSchema } from '../geometry';
import { entriesSchema, unitSchema, type Unit } from '../numbers';

/** The inputs of any tool that holds a section extend this. */
export const sectionEntriesSchema = entriesSchema.extend({
  shape: z.enum(['round', 'hex', 'square', 'flat', 'T', 'L', 'bulb', 'hinge', 'custom']),
  hollow: z.boolean(),
  /** Round unless it says otherwise. */
  bore: z.enum(['round', 'same']).optional(),
  /** A custom shape that was drawn or read from an image, in mm. A typed list in `rawEntries.points` comes first. */
  outline: contoursSchema.shape.outline.optional(),
  holes: contoursSchema.shape.holes.optional(),
  /** The unit in which `rawEntries.points` was typed. */
  pointsUnit: unitSchema.optional(),
});
export type SectionEntries = z.infer<typeof sectionEntriesSchema>;
export type ShapeId = SectionEntries['shape'];
export type BoreKind = NonNullable<SectionEntries['bore']>;

export function blankSectionEntries(unit: Unit): SectionEntries {
  return { unit, rawEntries: {}, shape: 'round', hollow: false };
}
