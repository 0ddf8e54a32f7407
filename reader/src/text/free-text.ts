import type { Page } from '../page/page';
import { type Component, labelComponents } from '../raster/components';
import { ratio } from '../raster/statistics';
import { findGlyphRows, isSlight } from './glyph-rows';
import {
  CERTAIN,
  charactersIn,
  isLegible,
  isPhantom,
  meritOf,
  ODD_SIZE,
  readEitherWay,
  usualHeight,
} from './judge-word';
import { readRow } from './read-row';
import { stripOf } from './recognise';
import type { Word } from './word';

/** These bound the time that a page of prose, or a photo's texture, can take. */
const MOST_ROWS = 160;
const MOST_ILLEGIBLE = 25;

/** The text whose glyphs touch no line. Each row is read with everything around it blanked out. */
export async function readFreeText({ grey, ink }: Page): Promise<Word[]> {
  const pieces = labelComponents(ink);
  const readAs = new Map<Component, Word>();
  const worth = (word: Word): number => meritOf(word) * charactersIn(word);
  let words: Word[] = [];
  let [tries, illegible] = [0, 0];
  for (const row of findGlyphRows(pieces)) {
    const earlier = words.filter((word) => row.glyphs.some((glyph) => readAs.get(glyph) === word));
    const isSettled = (word: Word): boolean =>
      charactersIn(word) > row.glyphs.length || (word.confidence >= CERTAIN && charactersIn(word) > 1);
    const isOddSized =
      (row.glyphs.length === 1 || row.glyphs.every(isSlight)) &&
      ratio(stripOf(row.glyphs[0].box, row.angleDeg).heightPx, usualHeight(words)) > ODD_SIZE;
    if (isOddSized || earlier.some((word) => word.isWhole && isSettled(word))) continue;
    if (++tries > MOST_ROWS || illegible > MOST_ILLEGIBLE + words.length / 2) break;

    const word = await readEitherWay(row.angleDeg, (angleDeg) => readRow(grey, pieces, { ...row, angleDeg }));
    illegible += Number(!isLegible(word));
    if (!isLegible(word) || earlier.some((other) => worth(other) >= worth(word))) continue;
    words = [...words.filter((other) => !earlier.includes(other)), word];
    for (const piece of [...row.glyphs, ...row.marks]) readAs.set(piece, word);
  }
  const textPx = usualHeight(words);
  return words.filter((word) => !isPhantom(word, textPx));
}
