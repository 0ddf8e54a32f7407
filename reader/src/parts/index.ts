import type { ComponentResult } from '@billetwise/core';
import { type Outcome, rejected } from '../outcome';
import { loadImage } from '../page/load';
import { preparePage } from '../page/page';
import { readPhoto } from '../photos';
import { growBox } from '../raster/box';
import { crop, levelAtShare, WHITE } from '../raster/raster';
import type { Word } from '../text/word';
import { type Annotations, readAnnotations } from './annotations';
import { chooseAnswer } from './choose';
import { findViews } from './find-views';
import { toResult } from './to-result';

/** A stamp on a part or a coin may read as a word or two. This many make the image a document. */
const WORDS_IN_DOCUMENT = 5;
const LEGIBLE = 0.9;
/** Around a number on a drawing, all but this share is as light as this. */
const MOST_INK_NEARBY = 0.25;
const PAPER_LEVEL = 235;

/** Glints on metal can pass for digits and arrows, but they do not stand on bare paper. */
function isDimensioned({ strong, linework }: Annotations): boolean {
  const isOnPaper = ({ box, heightPx }: Word): boolean =>
    levelAtShare(crop(linework.grey, growBox(box, Math.round(heightPx)), WHITE), MOST_INK_NEARBY) >= PAPER_LEVEL;
  return strong.some(({ number }) => number.isSure && isOnPaper(number.word));
}

function isDocument({ words }: Annotations): boolean {
  return words.filter(({ text, confidence }) => text.length > 1 && confidence >= LEGIBLE).length >= WORDS_IN_DOCUMENT;
}

/** A part's envelope, from its drawing or from a photo of the part itself. */
export async function readPart(file: Buffer): Promise<Outcome<ComponentResult>> {
  const loaded = await loadImage(file);
  const page = await preparePage(loaded);
  const annotations = page && (await readAnnotations(page));
  if (!annotations || !(isDimensioned(annotations) || isDocument(annotations))) return readPhoto(file, loaded.image);

  const answer = chooseAnswer(findViews(annotations), annotations);
  return answer
    ? { status: 'done', result: toResult(answer, annotations) }
    : rejected('No view on the sheet matches the sizes printed on it.');
}
