import { boxCentre } from '../raster/box';
import { cluster } from '../raster/groups';
import { ratio } from '../raster/statistics';
import { AXES, isMarked, otherAxis } from '../scale/span';
import type { PrintedNumber } from '../text/numbers';
import type { Word } from '../text/word';
import type { Appraisal } from './appraise';
import { MOST_STRAY } from './guards';

/** This many numbers in a row, evenly stepped in value and in place, are a chart's axis. */
const AXIS_LABELS = 5;
const EVEN = 1.06;
/** With more words than this and no scale, the page is prose or a plan, with a box somewhere on it. */
const MOST_WORDS_UNSCALED = 14;
/** An outline that accounts for fewer of the numbers is probably not what the drawing is of. */
const LEAST_OWN_SHARE = 1 / 3;

export function hasChartAxis(numbers: PrintedNumber[]): boolean {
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

/** How sure we are of the shape, from 0 to 1. Each dimension that runs to the outline vouches for it. */
export function shapeConfidence(
  { own, sidesReached, overruns, strayShare }: Appraisal,
  isScaled: boolean,
  words: Word[],
  numbers: PrintedNumber[],
): number {
  const vouching = own.filter(
    (span) =>
      span.anchors === 2 &&
      (isScaled ||
        span.isCallout ||
        (span.isStrong && isMarked(span)) ||
        (span.number.isSure && span.number.unit !== undefined) ||
        (span.isStrong && span.number.isSure)),
  );
  const isWordy = words.filter(({ text }) => /[a-z]{3}/i.test(text)).length > MOST_WORDS_UNSCALED;
  const isAside = own.length < LEAST_OWN_SHARE * numbers.length;
  const sides = sidesReached[0] + sidesReached[1];
  const evidence =
    vouching.length +
    Number(isScaled) -
    overruns -
    Math.floor(strayShare / MOST_STRAY) -
    (sides < 2 ? 2 : 0) -
    (isScaled ? 0 : 2 * Number(isWordy) + Number(isAside));
  return 1 - 0.5 ** Math.max(0, evidence);
}
