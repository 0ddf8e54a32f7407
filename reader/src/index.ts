import { type ComponentResult, CONFIDENCE_THRESHOLD, type DrawingResult } from '@billetwise/core';
import { type Outcome, rejected } from './outcome';
import { readPart } from './parts';
import { readSection } from './section/read-section';

/** Reads a JPEG or PNG. The models load on the first call. Read one image at a time: they share one runtime. */
export async function readImage(
  image: Buffer,
  kind: 'drawing' | 'component',
): Promise<Outcome<DrawingResult | ComponentResult>> {
  const outcome = kind === 'drawing' ? await readSection(image) : await readPart(image);
  const isUnsure = outcome.status === 'done' && outcome.result.confidence < CONFIDENCE_THRESHOLD;
  return isUnsure ? rejected('The shape could not be told from the other lines.') : outcome;
}
