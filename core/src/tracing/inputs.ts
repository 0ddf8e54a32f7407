import * as z from 'zod';
import type { DrawingResult } from '../api';
import { calculatorInputsFromSection, type CalculatorInputs } from '../extrusion';
import { contoursArea, distanceBetween, NO_CONTOURS, type Contours } from '../geometry';
import { fillSizes, setEntry, type Unit } from '../numbers';
import { blankSectionEntries, readSection, sectionEntriesSchema, setContours, type Section } from '../sections';
import { rememberRecent } from '../sections/remember';
import { chooseMaterial, GENERIC_BRASS, materialChoiceSchema } from '../tools';
import { isPoseOf, layOver, withTrueArea } from './standard-shape';
import { placementSchema, type Tracing } from './tracing';
import type { PixelSize } from './viewport';

export const drawingInputsSchema = sectionEntriesSchema.extend({
  ...placementSchema.shape,
  material: materialChoiceSchema,
  /** Names the photo while the app still holds it. The photo itself is never saved. */
  photoId: z.string().optional(),
  /** The standard shape that the outline was before its points were edited. */
  editedFrom: sectionEntriesSchema.shape.shape.optional(),
  /** What the reader found beside the outline. Absent when the user drew or typed the section. */
  reading: z
    .object({
      sizeLabels: z.array(z.string()),
      scaleWithheld: z.string().optional(),
      printedKgPerM: z.number().positive().optional(),
      printedAreaMm2: z.number().positive().optional(),
    })
    .optional(),
});
export type DrawingInputs = z.infer<typeof drawingInputsSchema>;

/** The share of its area that a faceted outline may differ from the shape that it was drawn from. */
const FACETS_COST = 0.01;
const remembered = rememberRecent<Contours>();

export function blankDrawingInputs(unit: Unit): DrawingInputs {
  return chooseMaterial({ ...blankSectionEntries(unit), material: GENERIC_BRASS }, GENERIC_BRASS);
}

/** A new photo starts a new section, in the same material. */
export function drawingToType(before: DrawingInputs, photoId: string | undefined, unit = before.unit): DrawingInputs {
  const blank = { ...blankSectionEntries(unit), material: before.material, photoId };
  return setEntry(blank, 'density', before.rawEntries.density ?? '');
}

/** Ready for the user to tap the corners on their photo. */
export function drawingToTrace(before: DrawingInputs, photoId: string, { height }: PixelSize): DrawingInputs {
  return { ...drawingToType(before, photoId), shape: 'custom', unscaled: true, toImage: [1, 0, 0, -1, 0, height] };
}

/** The reader's standard shape, as long as its sizes give the area of the outline that the user is shown. */
function asFitted(traced: DrawingInputs, result: DrawingResult): DrawingInputs | undefined {
  if (!result.fitted) return undefined;
  const { dims, ...form } = result.fitted;
  const inputs = fillSizes({ ...traced, ...form }, dims);
  const share = (readSection(inputs)?.areaMm2 ?? 0) / contoursArea(result);
  return Math.abs(share - 1) < FACETS_COST ? inputs : undefined;
}

export function drawingFromResult(before: DrawingInputs, photoId: string, result: DrawingResult): DrawingInputs {
  const { sizes, toImage, scaleWithheld, printedKgPerM, printedAreaMm2 } = result;
  const reading = { sizeLabels: sizes.map(({ label }) => label), scaleWithheld, printedKgPerM, printedAreaMm2 };
  const traced = setContours({ ...drawingToType(before, photoId, result.printedUnit), toImage, reading }, result);
  if (result.unit === 'mm') return asFitted(traced, result) ?? traced;
  return { ...traced, unscaled: true, suggestion: sizes.find(({ from, to }) => distanceBetween(from, to) > 0) };
}

/** What the outline editor shows. A typed shape has nothing to edit, unless there is a traced outline to lay it on. */
export function tracingOf(inputs: DrawingInputs, section: Section | undefined): Tracing | undefined {
  const { shape, outline = NO_CONTOURS.outline, holes = NO_CONTOURS.holes, toImage, unscaled, suggestion } = inputs;
  const traced = { outline, holes, toImage, unscaled, suggestion };
  if (shape === 'custom') return traced;
  if (unscaled || outline.length === 0) return undefined;
  const laid = section && remembered([section, outline], () => layOver(section.picture.contours, traced));
  return { ...traced, ...laid };
}

/** An edited standard shape becomes a custom one, and is itself again when the edit is undone. */
export function setTracing(inputs: DrawingInputs, tracing: Tracing): DrawingInputs {
  const { toImage, unscaled, suggestion } = tracing;
  const editedFrom = inputs.shape === 'custom' ? inputs.editedFrom : inputs.shape;
  const custom = setContours({ ...inputs, toImage, unscaled, suggestion, editedFrom }, tracing);
  const standard = editedFrom && readSection({ ...inputs, shape: editedFrom });
  return standard && isPoseOf(standard.picture.contours, tracing) ? { ...custom, shape: editedFrom } : custom;
}

/** An outline opens in the Calculator as a custom shape. A shape that was only typed stays what it is. */
export function calculatorInputsFromDrawing(inputs: DrawingInputs): CalculatorInputs {
  if (inputs.unscaled) return calculatorInputsFromSection({ ...inputs, outline: undefined, holes: undefined });
  const laid = inputs.shape === 'custom' ? undefined : tracingOf(inputs, readSection(inputs));
  return calculatorInputsFromSection(laid ? setContours(inputs, withTrueArea(laid)) : inputs);
}
