import type { Page } from '../page/page';
import { shareInside } from '../raster/box';
import { eraseText } from '../text/erase';
import { findNumbers, type PrintedNumber } from '../text/numbers';
import { readAround, readText } from '../text/read-text';
import type { Word } from '../text/word';
import { middleOf, pointAt } from './span';
import { type Dimensioning, findSpans } from './spans';

export interface Dimensioned {
  words: Word[];
  numbers: PrintedNumber[];
  /** The page with its text erased. */
  linework: Page;
  dimensioning: Dimensioning;
}

/** Where a number stands for each axis of its line: its angle, and how far before the line, in text heights. */
const PLACES = {
  x: [
    { angleDeg: 0, aside: 0 },
    { angleDeg: 0, aside: 0.75 },
  ],
  y: [
    { angleDeg: 0, aside: 0 },
    { angleDeg: -90, aside: 0 },
    { angleDeg: -90, aside: 0.75 },
  ],
};
const MOST_SECOND_LOOKS = 8;

function dimensioned(page: Page, words: Word[]): Dimensioned | undefined {
  const numbers = findNumbers(words);
  if (numbers.length === 0) return undefined;
  const linework = eraseText(page, words);
  return { words, numbers, linework, dimensioning: findSpans(linework.ink, numbers) };
}

/** Reads the text and the dimension lines, then looks again at each line left with no number. */
export async function readDimensions(page: Page): Promise<Dimensioned | undefined> {
  const first = dimensioned(page, await readText(page));
  if (!first) return undefined;

  const { unclaimed, textPx } = first.dimensioning;
  const found: Word[] = [];
  const isKnown = ({ box }: Word): boolean =>
    [...found, ...first.numbers.map(({ word }) => word)].some((word) => shareInside(word.box, box) > 0);
  for (const line of unclaimed.slice(0, MOST_SECOND_LOOKS)) {
    for (const { angleDeg, aside } of PLACES[line.axis]) {
      const word = await readAround(
        first.linework,
        pointAt(line.axis, middleOf(line), line.level - aside * textPx),
        angleDeg,
        textPx,
      );
      if (word && !isKnown(word)) found.push(word);
    }
  }
  return found.length > 0 ? dimensioned(page, [...first.words, ...found]) : first;
}
