import type { Page } from '../page/page';
import { type Box, boxHeight, boxWidth, growBox, joinBoxes, longSide, shareInside, wholePixels } from '../raster/box';
import { type Component, labelComponents } from '../raster/components';
import { bestOf, median, ratio } from '../raster/statistics';
import { detectText } from './detect';
import { findGlyphRows } from './glyph-rows';
import { readRow } from './read-row';
import { recognise, stripOf } from './recognise';
import type { Word } from './word';

/** A certain reading needs no second try, a likely one needs no support, and one that is not legible is noise. */
const CERTAIN = 0.95;
const LIKELY = 0.85;
const LEGIBLE = 0.55;
/** A drawing's sizes are lettered alike, to within this ratio. */
const ODD_SIZE = 1.45;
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

/** The height of the numbers that were read beyond doubt. NaN when there are none. */
function usualHeight(words: Word[]): number {
  const sure = words.filter((word) => word.confidence >= CERTAIN && charactersIn(word) > 1 && /[02-9]/.test(word.text));
  return median(sure.map(({ heightPx }) => heightPx));
}

/** Arrows, ticks and corners read as a few doubtful strokes, or as lettering of a size that the drawing does not use. */
function isPhantom(word: Word, textPx: number): boolean {
  const isSlight = charactersIn(word) < 2 || /^[\W1IiLlTtr]+$/.test(word.text);
  const isOddSized = ratio(word.heightPx, textPx) > ODD_SIZE;
  return isSlight ? isOddSized || word.confidence < LIKELY : isOddSized && word.confidence < LIKELY;
}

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
    const { heightPx } = stripOf(row.glyphs[0].box, row.angleDeg);
    if (row.glyphs.length === 1 && ratio(heightPx, usualHeight(words)) > ODD_SIZE) continue;
    if (++tries > MOST_ROWS) break;
    const word = await readEitherWay(row.angleDeg, (angleDeg) => readRow(grey, pieces, { ...row, angleDeg }));
    const merit = (one: Word): number => one.confidence * charactersIn(one);
    if (!isLegible(word) || earlier.some((other) => merit(other) >= merit(word))) continue;
    words = [...words.filter((other) => !earlier.includes(other)), word];
    for (const piece of [...row.glyphs, ...row.marks]) readAs.set(piece, word);
  }
  return words.filter((word) => !isPhantom(word, usualHeight(words)));
}

async function readBox({ grey }: Page, box: Box): Promise<Word | undefined> {
  const read = async (angleDeg: number): Promise<Word> => {
    const strip = stripOf(box, angleDeg);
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
  const textPx = usualHeight(words);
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
    if (!word || isPhantom(word, textPx)) continue;
    const main = bestOf(known, charactersIn);
    const gained = charactersIn(word) - known.reduce((count, other) => count + charactersIn(other), 0);
    if (!main || gained > 0)
      words = [...words.filter((other) => !known.includes(other)), { ...word, rival: main?.text }];
    else if (known.length > 1) continue;
    else if (gained < 0 || word.confidence <= main.confidence) main.rival = word.text;
    else Object.assign(main, { text: word.text, confidence: word.confidence, rival: main.text });
  }
  return words;
}
