import { ringContains, ringsOf } from '@billetwise/core';
import { boxCentre, joinBoxes, longSide } from '../raster/box';
import { cluster } from '../raster/groups';
import { ratio } from '../raster/statistics';
import { AXES, isMarked, otherAxis } from '../scale/span';
import type { PrintedNumber } from '../text/numbers';
import type { Word } from '../text/word';
import type { Anchored } from './anchor';
import type { Appraisal } from './appraise';
import { MOST_STRAY } from './guards';

/** This many numbers in a row, evenly stepped in value and in place, are a chart's axis. */
const AXIS_LABELS = 5;
const EVEN = 1.06;
/** With more words than this and no scale, the page is prose or a plan, with a box somewhere on it. */
const MOST_WORDS_UNSCALED = 14;
/** An outline that accounts for fewer of the numbers is probably not what the drawing is of. */
const LEAST_OWN_SHARE = 1 / 3;
/** With a scale it is still a key or a detail, when it is this small beside the spread of the numbers. */
const LEAST_SIZE_SHARE = 0.15;

function hasChartAxis(numbers: PrintedNumber[]): boolean {
  return AXES.some((axis) => {
    const place = ({ word }: PrintedNumber, along = axis): number => boxCentre(word.box)[along];
    const rows = cluster(
      numbers,
      (a, b) => Math.abs(place(a, otherAxis(axis)) - place(b, otherAxis(axis))) < a.word.heightPx / 2,
    );
    return rows.some((row) => {
      const steps = row
        .sort((a, b) => place(a) - place(b))
        .slice(1)
        .map((number, i) => ({ value: number.value - row[i].value, px: place(number) - place(row[i]) }));
      return steps.some(
        (step) =>
          step.value !== 0 &&
          steps.filter(({ value, px }) => Math.abs(value / step.value - 1) < 1e-6 && ratio(px, step.px) <= EVEN)
            .length >=
            AXIS_LABELS - 1,
      );
    });
  });
}

function isPlainlyADimension(span: Anchored): boolean {
  const { isSure, unit } = span.number;
  return span.isCallout || (span.isStrong && (isMarked(span) || (isSure && unit !== undefined)));
}

/** What lies beyond the last side reached may be a pictorial view's depth, or the space inside a dimension. */
function isBoundedByDimensions(
  { sidesReached, style, contours, standard }: Appraisal,
  numbers: PrintedNumber[],
): boolean {
  const sides = sidesReached[0] + sidesReached[1];
  if (standard?.shape === 'round') return sides > 0;
  if (style === 'solid') return sides >= 2;
  const isOnMetal = ({ word }: PrintedNumber): boolean =>
    ringsOf(contours).filter((ring) => ringContains(ring, boxCentre(word.box))).length === 1;
  return sidesReached.includes(2) && !(style === 'outlined' && sidesReached.includes(1) && numbers.some(isOnMetal));
}

/** How sure we are of the shape, from 0 to 1. Each dimension that runs to the outline vouches for it. */
export function shapeConfidence(best: Appraisal, isScaled: boolean, words: Word[], numbers: PrintedNumber[]): number {
  const { spans, own, overruns, strayShare } = best;
  const foreign = spans.filter((span) => span.isStrong && span.ends === 'arrows' && span.anchors === 0);
  // The zone numbers round a sheet's frame step like an axis too.
  const isChart = hasChartAxis(numbers) && !own.some(({ ends }) => ends === 'arrows');
  if (isChart || foreign.length > own.length || !isBoundedByDimensions(best, numbers)) return 0;

  const vouching = own.filter((span) => span.anchors === 2 && (isScaled || isPlainlyADimension(span)));
  const isWordy = words.filter(({ text }) => /[a-z]{3}/i.test(text)).length > MOST_WORDS_UNSCALED;
  const isSmall = longSide(best.box) < LEAST_SIZE_SHARE * longSide(joinBoxes(numbers.map(({ word }) => word.box)));
  const isAside = own.length < LEAST_OWN_SHARE * numbers.length && (isSmall || !isScaled);

  const evidence =
    vouching.length +
    Number(isScaled) -
    overruns -
    Math.floor(strayShare / MOST_STRAY) -
    2 * Number(isWordy && !isScaled) -
    2 * Number(isAside);
  return 1 - 0.5 ** Math.max(0, evidence);
}
