import * as z from 'zod';
import type { DrawingResult } from '../api';
import { calculatorInputsFromSection, type CalculatorInputs } from '../extrusion';
import { distanceBetween, type Ring } from '../geometry';
import { setEntry, type Unit } from '../numbers';
import { blankSectionEntries, readSection, sectionEntriesSchema, setContours, type Section } from '../sections';
import { chooseMaterial, GENERIC_BRASS, materialChoiceSchema } from '../tools';
import { fillSizes } from './fill-sizes';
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

const NO_POINTS: Ring = [];
const NO_HOLES: Ring[] = [];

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

/** The reader's standard shape, if its sizes make a section. A traced bore with few corners is not round. */
function asFitted(traced: DrawingInputs, { fitted, holes }: DrawingResult): DrawingInputs | undefined {
  if (!fitted) return undefined;
  const { inner, wall, ...outer } = fitted.dims;
  const bore = holes[0]?.length <= 6 ? 'same' : 'round';
  const hole: Record<string, number> = wall && (bore === 'same' || !inner) ? { wall } : { inner };
  const sizesMm = Object.entries({ ...outer, ...hole }).filter(([, sizeMm]) => sizeMm > 0);
  const inputs = fillSizes<DrawingInputs>(
    { ...traced, shape: fitted.shape, hollow: fitted.hollow, bore },
    Object.fromEntries(sizesMm),
  );
  return readSection(inputs) && inputs;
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
  const { shape, outline = NO_POINTS, holes = NO_HOLES, toImage, unscaled, suggestion } = inputs;
  const traced = { outline, holes, toImage, unscaled, suggestion };
  if (shape === 'custom') return traced;
  if (unscaled || outline.length === 0) return undefined;
  return section ? { ...traced, ...layOver(section.picture.contours, traced) } : traced;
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
  const laid = inputs.shape === 'custom' ? undefined : tracingOf(inputs, readSection(inputs));
  return calculatorInputsFromSection(laid ? setContours(inputs, withTrueArea(laid)) : inputs);
}
