import type { Page } from '../page/page';
import { growBox, shareInside } from '../raster/box';
import { labelComponents, maskOf } from '../raster/components';
import { dilate } from '../raster/morphology';
import { crop, levelAtShare, WHITE } from '../raster/raster';
import { type Strip, stripOf } from './recognise';
import type { Word } from './word';

/** A glyph may stand this far out of its word's box, in text heights. */
const OVERHANG = 0.2;
/** A glyph's soft edge, which would be left as a faint tint. */
const FRINGE_PX = 3;

/** The detector's boxes take in an arrow that points at the word. */
const isArrow = (piece: Strip, { heightPx }: Word): boolean =>
  piece.lengthPx > heightPx && piece.heightPx < heightPx / 2;

/** The page without its lettering. Only ink wholly inside a word goes, so lines that pass through one stay whole. */
export function eraseText(page: Page, words: Word[]): Page {
  const pieces = labelComponents(page.ink);
  const grey = { ...page.grey, data: Uint8Array.from(page.grey.data) };
  const ink = { ...page.ink, data: Uint8Array.from(page.ink.data) };
  // A small bore reads as an "O", and a small section as an "L" or a "T".
  for (const word of words.filter(({ text }) => !/^[^1-9]$|^[0Oo\s]+$/.test(text))) {
    const reach = growBox(word.box, Math.ceil(OVERHANG * word.heightPx));
    const glyphs = pieces.components.filter(
      ({ box }) => shareInside(box, reach) === 1 && !isArrow(stripOf(box, word.angleDeg), word),
    );
    const box = growBox(reach, FRINGE_PX);
    const own = maskOf(pieces, glyphs, box);
    const ground = levelAtShare(crop(page.grey, box, WHITE), 0.7);
    dilate(own, FRINGE_PX).data.forEach((isNear, at) => {
      const x = box.left + (at % own.width);
      const i = (box.top + Math.floor(at / own.width)) * grey.width + x;
      if (!isNear || x < 0 || x >= grey.width || (ink.data[i] && !own.data[at])) return;
      grey.data[i] = ground;
      ink.data[i] = 0;
    });
  }
  return { ...page, grey, ink };
}
