import type { Point } from '@billetwise/core';
import type { Page } from '../page/page';
import { type Box, boxHeight, boxWidth, growBox, joinBoxes, longSide, shareInside, wholePixels } from '../raster/box';
import { bestOf, sumOf } from '../raster/statistics';
import { detectText } from './detect';
import { withFlanks } from './flanks';
import { readFreeText } from './free-text';
import {
  CERTAIN,
  charactersIn,
  digitsOf,
  isLegible,
  isPhantom,
  meritOf,
  readEitherWay,
  usualHeight,
} from './judge-word';
import { isSize } from './numbers';
import { recognise, stripOf } from './recognise';
import type { Word } from './word';

/** Bounds the time that a page of prose can take. */
const MOST_BOXES = 40;
/** The detector does best on lettering about this tall, so the page is sized to suit, within these sides. */
const DETECTOR_TEXT_PX = 17;
const DETECTOR_SIDE_PX = { least: 384, usual: 960, most: 1120 };
/** Of a box's height, this much on each side is margin. */
const BOX_MARGIN = 0.16;
/** A second reading of the same characters replaces the first when it is this much more confident. */
const SURER = 0.1;
/** A word with this much of it inside a longer one is a piece of that one. */
const MOSTLY = 0.8;

async function readAlong({ grey }: Page, box: Box, angleDeg: number): Promise<Word> {
  const strip = stripOf(box, angleDeg);
  const tight = wholePixels(growBox(box, -BOX_MARGIN * Math.min(strip.heightPx, strip.lengthPx)));
  return {
    ...(await recognise(grey, strip)),
    box: tight,
    angleDeg,
    heightPx: (1 - 2 * BOX_MARGIN) * strip.heightPx,
    isWhole: false,
  };
}

async function readWithFlanks(
  page: Page,
  seed: Pick<Word, 'box' | 'angleDeg' | 'heightPx'>,
): Promise<Word | undefined> {
  const box = withFlanks(page.ink, seed);
  return (
    box && { ...(await readAlong(page, growBox(box, seed.heightPx / 6), seed.angleDeg)), box, heightPx: seed.heightPx }
  );
}

/** A number that has lost a digit to a line would otherwise pass for a clear one. */
async function completed(page: Page, word: Word): Promise<Word> {
  const longer = isSize(word.text) && (await readWithFlanks(page, word));
  return longer && digitsOf(longer).length > digitsOf(word).length ? { ...longer, rival: word.text } : word;
}

/** The number that stands at a place where one is expected, whatever it touches. */
export async function readAround(
  page: Page,
  { x, y }: Point,
  angleDeg: number,
  heightPx: number,
): Promise<Word | undefined> {
  const [across, down] = angleDeg === 0 ? [0, heightPx / 2] : [heightPx / 2, 0];
  const box = wholePixels({ left: x - across, top: y - down, right: x + across, bottom: y + down });
  const word = await readWithFlanks(page, { box, angleDeg, heightPx });
  return word && isSize(word.text) && isLegible(word) && !isPhantom(word, heightPx) ? word : undefined;
}

async function readBox(page: Page, box: Box): Promise<Word | undefined> {
  const readings: Word[] = [];
  if (boxHeight(box) < 1.8 * boxWidth(box)) readings.push(await readAlong(page, box, 0));
  if (boxHeight(box) > 0.8 * boxWidth(box))
    readings.push(await readEitherWay(-90, (angleDeg) => readAlong(page, box, angleDeg)));
  return bestOf(readings.filter(isLegible), (word) => meritOf(word) + 0.1 * digitsOf(word).length);
}

/** Free-standing text is found from its glyphs. One pass of the detector then finds what touches a line. */
export async function readText(page: Page): Promise<Word[]> {
  let words: Word[] = [];
  for (const word of await readFreeText(page)) {
    if (!words.some((other) => !other.isWhole && shareInside(word.box, other.box) > MOSTLY))
      words.push(await completed(page, word));
  }
  const textPx = usualHeight(words);
  const pagePx = Math.max(page.grey.width, page.grey.height);
  const sidePx = (pagePx * DETECTOR_TEXT_PX) / textPx || Math.min(pagePx, DETECTOR_SIDE_PX.usual);
  const boxes = await detectText(page.grey, Math.min(DETECTOR_SIDE_PX.most, Math.max(DETECTOR_SIDE_PX.least, sidePx)));

  let tries = 0;
  for (const box of boxes) {
    const known = words.filter((word) => shareInside(word.box, box) > 0.5 || shareInside(box, word.box) > 0.5);
    const shortSide = Math.min(boxWidth(box), boxHeight(box));
    const isCovered =
      known.length > 0 && longSide(joinBoxes(known.map((word) => word.box))) > longSide(box) - 0.8 * shortSide;
    if (isCovered && known.every((word) => word.confidence >= CERTAIN || /^\D{4,}$/.test(word.text))) continue;
    if (++tries > MOST_BOXES) break;

    const word = await readBox(page, box);
    if (!word || isPhantom(word, textPx)) continue;
    const main = bestOf(known, charactersIn);
    const gained = charactersIn(word) - sumOf(known, charactersIn);
    if (!main || gained > 0)
      words = [...words.filter((other) => !known.includes(other)), { ...word, rival: main?.text }];
    else if (known.length > 1 || gained < 0) continue;
    else if (meritOf(word) <= meritOf(main) + SURER) main.rival = word.text;
    else Object.assign(main, { text: word.text, confidence: word.confidence, rival: main.text });
  }
  return words.filter(
    (word) =>
      !words.some((other) => charactersIn(other) > charactersIn(word) && shareInside(word.box, other.box) > MOSTLY),
  );
}
