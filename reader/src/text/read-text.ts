import type { Page } from '../page/page';
import { type Box, boxHeight, boxWidth, growBox, joinBoxes, longSide, shareInside, wholePixels } from '../raster/box';
import { type Component, labelComponents } from '../raster/components';
import { bestOf, median } from '../raster/statistics';
import { detectText } from './detect';
import { findGlyphRows } from './glyph-rows';
import { readRow } from './read-row';
import { recognise, stripOf } from './recognise';
import type { Word } from './word';

/** A reading above the first needs no second try, and one under the second is noise. */
const CERTAIN = 0.95;
const LEGIBLE = 0.55;
/** Bounds the time that a page of prose can take. */
const MOST_ROWS = 160;
const MOST_BOXES = 60;
/** The detector does best on lettering about this tall, so the page is sized to suit, within these sides. */
const DETECTOR_TEXT_PX = 17;
const DETECTOR_SIDE_PX = { least: 512, usual: 960, most: 1120 };
/** Of a detector box's height, this much on each side is margin. */
const BOX_MARGIN = 0.16;

const digitsIn = ({ text }: Word): number => text.replace(/\D/g, '').length;
const charactersIn = ({ text }: Word): number => text.replace(/[^\da-zØ]/gi, '').length;
const isLegible = (word: Word): boolean => word.confidence >= LEGIBLE && charactersIn(word) > 0;

/** Upright text reads from the bottom up on most drawings, and from the top down on a few. */
async function readEitherWay(angleDeg: number, read: (angleDeg: number) => Promise<Word>): Promise<Word> {
  const merit = (word: Word): number => word.confidence - (/^0\d/.test(word.text) || digitsIn(word) === 0 ? 0.3 : 0);
  const usual = await read(angleDeg);
  if (angleDeg !== -90 || merit(usual) >= CERTAIN) return usual;
  const other = await read(90);
  return merit(other) > merit(usual) + 1 - CERTAIN ? other : usual;
}

async function readFreeText({ grey, ink }: Page): Promise<Word[]> {
  const pieces = labelComponents(ink);
  const readAs = new Map<Component, Word>();
  let words: Word[] = [];
  let tries = 0;
  for (const row of findGlyphRows(pieces)) {
    const earlier = words.filter((word) => row.glyphs.some((glyph) => readAs.get(glyph) === word));
    if (earlier.some((word) => word.isWhole && (word.confidence >= CERTAIN || charactersIn(word) > row.glyphs.length)))
      continue;
    if (++tries > MOST_ROWS) break;
    const word = await readEitherWay(row.angleDeg, (angleDeg) => readRow(grey, pieces, { ...row, angleDeg }));
    const merit = (one: Word): number => one.confidence * charactersIn(one);
    if (!isLegible(word) || earlier.some((other) => merit(other) >= merit(word))) continue;
    words = [...words.filter((other) => !earlier.includes(other)), word];
    for (const piece of [...row.glyphs, ...row.marks]) readAs.set(piece, word);
  }
  return words;
}

async function readBox({ grey }: Page, box: Box): Promise<Word | undefined> {
  const read = async (angleDeg: number): Promise<Word> => {
    const strip = stripOf(box, angleDeg as 0 | 90 | -90);
    const tight = wholePixels(growBox(box, -BOX_MARGIN * Math.min(strip.heightPx, strip.lengthPx)));
    return {
      ...(await recognise(grey, strip)),
      box: tight,
      angleDeg,
      heightPx: (1 - 2 * BOX_MARGIN) * strip.heightPx,
      isWhole: false,
    };
  };
  const readings: Word[] = [];
  if (boxHeight(box) < 1.8 * boxWidth(box)) readings.push(await read(0));
  if (boxHeight(box) > 0.8 * boxWidth(box)) readings.push(await readEitherWay(-90, read));
  return bestOf(readings.filter(isLegible), (word) => word.confidence + 0.1 * digitsIn(word));
}

/** Free-standing text is found from its glyphs. One pass of the detector then finds what touches a line. */
export async function readText(page: Page): Promise<Word[]> {
  let words = await readFreeText(page);
  const textPx = median(words.filter((word) => digitsIn(word) > 1).map((word) => word.heightPx));
  const sidePx = (Math.max(page.grey.width, page.grey.height) * DETECTOR_TEXT_PX) / textPx || DETECTOR_SIDE_PX.usual;
  const boxes = await detectText(page.grey, Math.min(DETECTOR_SIDE_PX.most, Math.max(DETECTOR_SIDE_PX.least, sidePx)));

  let tries = 0;
  for (const box of boxes) {
    const known = words.filter((word) => shareInside(word.box, box) > 0.5 || shareInside(box, word.box) > 0.5);
    const shortSide = Math.min(boxWidth(box), boxHeight(box));
    const isCovered =
      known.length > 0 && longSide(joinBoxes(known.map((word) => word.box))) > longSide(box) - 0.6 * shortSide;
    if (
      isCovered &&
      known.every((word) => word.confidence >= CERTAIN || (digitsIn(word) === 0 && charactersIn(word) > 3))
    )
      continue;
    if (++tries > MOST_BOXES) break;

    const word = await readBox(page, box);
    if (!word) continue;
    const main = bestOf(known, charactersIn);
    const gained = charactersIn(word) - known.reduce((count, other) => count + charactersIn(other), 0);
    if (!main || gained > 0 || (gained === 0 && word.confidence > main.confidence + 0.1)) {
      words = [...words.filter((other) => !known.includes(other)), { ...word, rival: main?.text }];
    } else if (word.text !== main.text) main.rival = word.text;
  }
  return words;
}
