import type { Page } from '../page/page';
import type { Span } from '../scale/span';
import { type Dimensioning, findSpans } from '../scale/spans';
import { eraseText } from '../text/erase';
import { findNumbers, type PrintedNumber } from '../text/numbers';
import { readText } from '../text/read-text';
import type { Word } from '../text/word';

/** Everything that a drawing says about its views. */
export interface Annotations extends Dimensioning {
  words: Word[];
  numbers: PrintedNumber[];
  /** The spans that are plainly their number's own. */
  strong: Span[];
  /** The page without its lettering. */
  bare: Page;
}

/** Undefined for a page with no size on it. */
export async function readAnnotations(page: Page): Promise<Annotations | undefined> {
  const words = await readText(page);
  const numbers = findNumbers(words);
  if (numbers.length === 0) return undefined;
  const bare = eraseText(page, words);
  const dimensioning = findSpans(bare.ink, numbers);
  return { ...dimensioning, strong: dimensioning.spans.filter(({ isStrong }) => isStrong), words, numbers, bare };
}
