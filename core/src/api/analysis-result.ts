import * as z from 'zod';
import { unitSchema } from '../numbers';

/** Confidence is about the shape. A result below this is "Could not read". */
export const CONFIDENCE_THRESHOLD = 0.5;

const point = z.object({ x: z.number(), y: z.number() });
const ring = z.array(point).min(3);
const positive = z.number().positive();

const anyResult = z.object({
  /** "px" when the image gave no trustworthy scale: the proportions hold, and the user types one size. */
  unit: z.enum(['mm', 'px']),
  confidence: z.number().min(0).max(1),
  /** The uploaded image, after its EXIF rotation. */
  image: z.object({ widthPx: positive, heightPx: positive }),
  /** The unit that the drawing's numbers are in. Results are converted to millimetres either way. */
  printedUnit: unitSchema.optional(),
});

const sizeRead = z.object({
  /** In millimetres, even in a "px" result, where it is only a suggestion for the size to type. */
  value: positive,
  /** As printed: `Ø25`, `3/4"`. */
  label: z.string(),
  /** The dimension line's ends, in the outline's coordinates. */
  from: point,
  to: point,
});

export const drawingResultSchema = anyResult.extend({
  /** With y pointing up, and the lower left corner of its bounds at the origin. */
  outline: ring,
  holes: z.array(ring),
  /** The most trusted first. */
  sizes: z.array(sizeRead),
  /** From the outline's coordinates to image pixels (y down), as SVG's matrix(a b c d e f). */
  toImage: z.tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()]),
  /** In a "px" result: why no scale is given, as a sentence for the user. */
  scaleWithheld: z.string().optional(),
  printedKgPerM: positive.optional(),
  printedAreaMm2: positive.optional(),
  /** Where the outline is a standard shape: its sizes in millimetres, under that shape's field names. */
  fitted: z
    .object({
      shape: z.enum(['round', 'hex', 'square', 'flat', 'L', 'T', 'bulb', 'hinge']),
      hollow: z.boolean(),
      bore: z.enum(['round', 'same']).optional(),
      dims: z.record(z.string(), z.number().nonnegative()),
    })
    .optional(),
});
export type DrawingResult = z.infer<typeof drawingResultSchema>;

/** The part's own envelope. The phone rounds it up to stock and adds the allowance. */
export const componentResultSchema = anyResult.extend({
  source: z.enum(['drawing', 'photo']),
  stockShape: z.enum(['round', 'hex', 'square', 'flat']),
  /** Diameter, across flats, side, or a flat's width. */
  size: positive,
  thickness: positive.optional(),
  length: positive,
  /** What was measured, in image pixels (y down). Its length runs at `angleDeg`, clockwise from the x axis. */
  box: z.object({ centre: point, lengthPx: positive, sizePx: positive, angleDeg: z.number() }),
});
export type ComponentResult = z.infer<typeof componentResultSchema>;
