import * as z from 'zod';
import { switchUnit, type Unit } from '../numbers';
import { blankSectionEntries, SECTION_SIZE_FIELDS, sectionEntriesSchema } from '../sections';
import { chooseMaterial, GENERIC_BRASS, materialChoiceSchema } from '../tools';
import { partBoxSchema } from './part-box';

export const STOCK_SHAPES = ['round', 'hex', 'square', 'flat'] as const;

/** The Component Analyzer's own fields, beside those of its stock section. */
export const COMPONENT_LABELS = {
  knownSize: 'Measured size',
  partLength: 'Part length',
  allowance: 'Allowance',
  quantity: 'Quantity',
  density: 'Density',
  barLength: 'Bar length',
  remnant: 'Remnant',
  rejects: 'Rejects %',
  finishedWeight: 'Finished weight',
};

export const COMPONENT_SIZE_FIELDS = [
  ...SECTION_SIZE_FIELDS,
  'knownSize',
  'partLength',
  'allowance',
  'barLength',
  'remnant',
];

const positive = z.number().positive();

/** A part's own outer sizes, before they are rounded up to stock. */
const envelopeSchema = z.object({
  size: positive,
  length: positive,
  thickness: positive.optional(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export const componentInputsSchema = sectionEntriesSchema.extend({
  material: materialChoiceSchema,
  /** Names the photo while the app still holds it. The photo itself is never saved. */
  photoId: z.string().optional(),
  /** What was measured on an image. Absent when the user typed the sizes. */
  measured: z
    .object({
      by: z.enum(['reader', 'user']),
      box: partBoxSchema,
      /** In millimetres, unless there is a `known` side. */
      envelope: envelopeSchema,
      /** With no scale in the image: the side of the envelope that `knownSize` gives. */
      known: z.enum(['length', 'size']).optional(),
    })
    .optional(),
});
export type ComponentInputs = z.infer<typeof componentInputsSchema>;

export function blankComponentInputs(unit: Unit): ComponentInputs {
  const rawEntries = { allowance: '3', barLength: '3000', remnant: '150' };
  const metric = chooseMaterial({ ...blankSectionEntries('mm'), rawEntries, material: GENERIC_BRASS }, GENERIC_BRASS);
  return switchUnit(metric, unit, COMPONENT_SIZE_FIELDS);
}
