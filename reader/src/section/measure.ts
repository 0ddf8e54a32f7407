import { type DrawingResult, findOutlineFault } from '@billetwise/core';
import type { Page } from '../page/page';
import { boxAround, longSide } from '../raster/box';
import type { Dimensioned } from '../scale/read-dimensions';
import { findPrintedFigures } from '../text/notes';
import { findUnit } from '../text/units';
import type { Appraisal } from './appraise';
import { isFixedByNumbers, meetsSizes, whyWithheld } from './guards';
import { shapeConfidence } from './refuse';
import { placeSection } from './result';
import { misfit, settleSizes } from './settle';
import { sizeSection } from './size';

/** How far the drawn proportions are doubted, to see whether the numbers alone fix the section. */
const DOUBT = 0.15;
/** Anything larger is a room or the span of a beam. */
const LARGEST_SECTION_MM = 2000;
/** A sketch this far off scale has no shape that one typed size would make right. */
const MISSHAPEN = 1.15;

/** The chosen outline in millimetres, or in pixels with the reason why. Undefined where neither would be right. */
export function measureSection(
  best: Appraisal,
  page: Page,
  { words, numbers }: Dimensioned,
): DrawingResult | undefined {
  const settled = settleSizes(best);
  if (!settled) return undefined;
  const { scale, agreed, offScale } = settled;
  const sizes = [...agreed, ...offScale];
  const { unit, mmPerUnit, isKnown } = findUnit(
    sizes.map(({ span }) => span.number),
    words,
  );
  const [sized, doubted] = [0, DOUBT].map((doubt) => sizeSection(best, sizes, scale, numbers, doubt));
  const isConsistent = meetsSizes(sized, sizes, scale) && !findOutlineFault(sized.contours);
  // Moving edges keeps straight lines straight, but only a standard shape's arcs can be redrawn.
  const keepsForm = sized.fitted !== undefined || best.circles.length === 0;
  const isFixed = isConsistent && keepsForm && isFixedByNumbers(sized, doubted);
  const scaleWithheld =
    (isConsistent
      ? whyWithheld(best, settled, numbers, isFixed, page.isPhoto)
      : 'The dimensions that were read contradict each other.') ??
    (isKnown ? undefined : 'The drawing does not say whether its sizes are millimetres or inches.');

  const isTooLarge = longSide(boxAround(sized.contours.outline)) * mmPerUnit > LARGEST_SECTION_MM;
  const isMisshapen = !isFixed && offScale.some(({ span }) => misfit(span, scale) > MISSHAPEN);
  if (scaleWithheld ? isMisshapen : isTooLarge) return undefined;

  // With no scale, the numbers that were read still give the best proportions.
  const shown = scaleWithheld
    ? { ...(isConsistent ? sized : sizeSection(best, [], scale, [])), fitted: undefined }
    : sized;
  return {
    unit: scaleWithheld ? 'px' : 'mm',
    ...placeSection(
      { sized: shown, factor: scaleWithheld ? 1 / scale.x : mmPerUnit, sizes, mmPerUnit },
      best.box,
      page,
    ),
    confidence: shapeConfidence(best, !scaleWithheld, words, numbers),
    image: page.image,
    printedUnit: isKnown ? unit : undefined,
    scaleWithheld,
    ...findPrintedFigures(words),
  };
}
