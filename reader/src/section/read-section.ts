import { type DrawingResult, findOutlineFault } from '@billetwise/core';
import { type Outcome, rejected } from '../outcome';
import { findCandidates } from '../outline/candidates';
import { loadImage } from '../page/load';
import { preparePage } from '../page/page';
import { bestOf } from '../raster/statistics';
import { readDimensions } from '../scale/read-dimensions';
import { appraise } from './appraise';
import { measureSection } from './measure';

/** The stages, in order: page, text and dimension lines, outlines, then the one outline that the dimensions choose. */
export async function readSection(file: Buffer): Promise<Outcome<DrawingResult>> {
  const page = await preparePage(await loadImage(file));
  if (!page) return rejected('The image is not a drawing on paper.');

  const read = await readDimensions(page);
  if (!read) return rejected('No sizes were found.');
  const { numbers, linework, dimensioning } = read;

  const candidates = findCandidates(linework, dimensioning, numbers);
  const appraisals = candidates.map((candidate) => appraise(candidate, dimensioning, numbers, page.isPhoto));
  const best = bestOf(appraisals, ({ score }) => score);
  const result = best && measureSection(best, page, read);
  return result && !findOutlineFault(result)
    ? { status: 'done', result }
    : rejected('No dimensioned outline was found.');
}
