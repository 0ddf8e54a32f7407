import { type Box, boxHeight, transposeBox } from '../raster/box';
import { type Mask, valueAt } from '../raster/raster';
import type { Word } from './word';

/** In text heights: the widest gap before a glyph, the least that is more than a speck, and the most that is added. */
const GAP = 0.6;
const LEAST_GLYPH = 0.1;
const MOST_ADDED = 3;
/** A line that passes by runs on this far above or below the text. */
const PASSING = 0.35;

/** A word's box, lengthened over ink beside it that may be glyphs stuck to a line. Undefined where there is none. */
export function withFlanks(ink: Mask, word: Pick<Word, 'box' | 'angleDeg'>): Box | undefined {
  const isLevel = word.angleDeg === 0;
  if (!isLevel && Math.abs(word.angleDeg) !== 90) return undefined;
  const box = isLevel ? word.box : transposeBox(word.box);
  const height = boxHeight(box);
  const hasInk = (x: number, from: number, to: number): boolean => {
    for (let y = box.top + from * height; y <= box.top + to * height; y++)
      if (isLevel ? valueAt(ink, x, y) : valueAt(ink, y, x)) return true;
    return false;
  };
  const isPassing = (x: number): boolean =>
    [-1, 0, 1].some((step) => hasInk(x + step, -PASSING, -PASSING) || hasInk(x + step, 1 + PASSING, 1 + PASSING)) &&
    [-1, 0, 1].some(
      (step) => hasInk(x + step, -2 * PASSING, -2 * PASSING) || hasInk(x + step, 1 + 2 * PASSING, 1 + 2 * PASSING),
    );

  const added = (start: number, way: number): number => {
    let [length, upper, lower] = [0, 0, 0];
    for (let along = 1; along <= Math.min(length + GAP * height, MOST_ADDED * height); along++) {
      const x = start + way * along;
      const [isUpper, isLower] = [hasInk(x, 0, 0.15), hasInk(x, 0.8, 0.95)];
      if ((!isUpper && !isLower) || isPassing(x)) continue;
      [length, upper, lower] = [along, upper + Number(isUpper), lower + Number(isLower)];
    }
    return Math.min(upper, lower) >= LEAST_GLYPH * height ? length : 0;
  };
  const [before, after] = [added(box.left, -1), added(box.right, 1)];
  const longer = { ...box, left: box.left - before, right: box.right + after };
  return before + after === 0 ? undefined : isLevel ? longer : transposeBox(longer);
}
