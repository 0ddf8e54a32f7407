import { type DrawingResult, findOutlineFault } from '@billetwise/core';
import { type Outcome, rejected } from '../outcome';
import { findCandidates } from '../outline/candidates';
import { loadImage } from '../page/load';
import { type Page, preparePage } from '../page/page';
import { bestOf } from '../raster/statistics';
import { readDimensions } from '../scale/read-dimensions';
import { findPrintedFigures } from '../text/notes';
import type { PrintedNumber } from '../text/numbers';
import { findUnit } from '../text/units';
import type { Word } from '../text/word';
import { appraise, type Appraisal } from './appraise';
import { whyWithheld } from './guards';
import { hasChartAxis, shapeConfidence } from './refuse';
import { placeSection } from './result';
import { settleSizes } from './settle';
import { sizeSection } from './size';

/** How far the drawn proportions are doubted, to see whether the numbers alone fix the section. */
const DOUBT = 0.15;

function measure(best: Appraisal, page: Page, words: Word[], numbers: PrintedNumber[]): DrawingResult | undefined {
  const settled = settleSizes(best);
  if (!settled) return undefined;
  const sizes = [...settled.agreed, ...settled.offScale];
  const { unit, mmPerUnit, isKnown } = findUnit(
    sizes.map(({ span }) => span.number),
    words,
  );
  const [scaled, doubted] = [0, DOUBT].map((doubt) => sizeSection(best, sizes, settled.scale, numbers, doubt));
  const scaleWithheld =
    whyWithheld(best, settled, [scaled, doubted], page.isPhoto) ??
    (isKnown ? undefined : 'The drawing does not say whether its sizes are millimetres or inches.');

  const sized = scaleWithheld ? { ...sizeSection(best, [], { x: 1, y: 1 }, []), fitted: undefined } : scaled;
  return {
    unit: scaleWithheld ? 'px' : 'mm',
    ...placeSection({ sized, factor: scaleWithheld ? 1 : mmPerUnit, sizes, mmPerUnit }, best.box, page),
    confidence: shapeConfidence(best, !scaleWithheld, words, numbers),
    image: page.image,
    printedUnit: isKnown ? unit : undefined,
    scaleWithheld,
    ...findPrintedFigures(words),
  };
}

/** The stages, in order: page, text, spans, outlines, then the one outline that the dimensions choose. */
export async function readSection(file: Buffer): Promise<Outcome<DrawingResult>> {
  const page = await preparePage(await loadImage(file));
  if (!page) return rejected('The image is not a drawing on paper.');

  const read = await readDimensions(page);
  if (!read) return rejected('No sizes were found.');
  const { words, numbers, linework, dimensioning } = read;
  if (hasChartAxis(numbers)) return rejected('The image is a chart.');

  const appraisals = findCandidates(linework, dimensioning, numbers).map((candidate) =>
    appraise(candidate, dimensioning, numbers, page.isPhoto),
  );
  const best = bestOf(appraisals, ({ score }) => score);
  const result = best && measure(best, page, words, numbers);
  return result && !findOutlineFault(result)
    ? { status: 'done', result }
    : rejected('No dimensioned outline was found.');
}
