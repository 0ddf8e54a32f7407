import type { Page } from '../page/page';
import { boxHeight, boxWidth, growBox } from '../raster/box';
import { findRuns } from '../raster/components';
import { crop, type Grey, levelAtShare, type Mask, transpose, WHITE } from '../raster/raster';
import { ratio } from '../raster/statistics';
import { detectText } from '../text/detect';
import type { Word } from '../text/word';
import type { Annotations } from './annotations';

/** Bare paper is at least this light, once the page is flattened. */
const PAPER_LEVEL = 235;
/** Some stretch of a drawing's lines is this long, with paper from near to far on both sides, specks aside. */
const LINE_PX = { length: 28, near: 6, far: 22 };
const SPECKS = 0.03;
/** Around a number on a drawing, all but this share is bare paper. */
const MOST_INK_NEARBY = 0.25;
/** A stamp on a part or a coin may read as a word or two. This many legible ones make the image a document. */
const WORDS_IN_DOCUMENT = 5;
const LEGIBLE = 0.9;
/** The threads or flutes of a part give fewer and shorter lines than a paragraph does. */
const WRITING = { lines: 5, slimness: 4 };
/** Enough to find the lines of a whole page, though not to read them. */
const DETECTOR_SIDE_PX = 736;

function hasLevelLine(grey: Grey, ink: Mask): boolean {
  const { length, near, far } = LINE_PX;
  const isPaper = (left: number, top: number): boolean =>
    levelAtShare(crop(grey, { left, top, right: left + length, bottom: top + far - near }), SPECKS) >= PAPER_LEVEL;
  const { starts, ends } = findRuns(ink);
  return starts.some((start, run) => {
    const y = Math.floor(start / ink.width);
    for (let i = start; i + length <= ends[run]; i += length) {
      if (isPaper(i % ink.width, y - far) && isPaper(i % ink.width, y + near)) return true;
    }
    return false;
  });
}

/** Reading the glints on a part as text takes seconds, so a photo is first checked for lines in both directions. */
export function mayBeDrawing({ grey, ink, isPhoto }: Page): boolean {
  return !isPhoto || (hasLevelLine(grey, ink) && hasLevelLine(transpose(grey), transpose(ink)));
}

/** Glints can pass for digits and arrows, but they do not stand on bare paper. */
export function isDocument({ strong, words, linework }: Annotations): boolean {
  const isOnPaper = ({ box, heightPx }: Word): boolean =>
    levelAtShare(crop(linework.grey, growBox(box, Math.round(heightPx)), WHITE), MOST_INK_NEARBY) >= PAPER_LEVEL;
  const legible = words.filter(({ text, confidence }) => text.length > 1 && confidence >= LEGIBLE);
  return legible.length >= WORDS_IN_DOCUMENT || strong.some(({ number }) => number.isSure && isOnPaper(number.word));
}

/** Lines of writing in any script. From afar a paragraph is a grey rectangle with sharp edges, as a part is. */
export async function isWriting(grey: Grey): Promise<boolean> {
  const boxes = await detectText(grey, DETECTOR_SIDE_PX);
  return boxes.filter((box) => ratio(boxWidth(box), boxHeight(box)) >= WRITING.slimness).length >= WRITING.lines;
}
