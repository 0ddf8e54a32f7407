import { median, ratio } from '../raster/statistics';
import { isSize } from './numbers';
import { stripOf } from './recognise';
import type { Word } from './word';

/** A certain reading needs no second try, a likely one needs no support, and one that is not legible is noise. */
export const CERTAIN = 0.95;
const LIKELY = 0.85;
const LEGIBLE = 0.5;
/** A drawing's sizes are lettered alike, to within this ratio. */
export const ODD_SIZE = 1.45;

const WIDEST_ONE = 0.7;

export const digitsOf = ({ text }: Pick<Word, 'text'>): string => text.replace(/\D/g, '');
export const charactersIn = ({ text }: Word): number => text.replace(/[^\da-zØ]/gi, '').length;
export const isLegible = (word: Word): boolean => word.confidence >= LEGIBLE && charactersIn(word) > 0;

/** Of two readings of one place, prefer a size, and "60" to the "09" that it looks like upside down. */
export function meritOf({ text, confidence }: Word): number {
  return confidence - (isSize(text) ? 0 : 0.35) - (/^0\d/.test(text) ? 0.1 : 0);
}

/** The height of the numbers that were read beyond doubt. NaN when there are none. */
export function usualHeight(words: Word[]): number {
  const sure = words.filter((word) => word.confidence >= CERTAIN && charactersIn(word) > 1 && /[02-9]/.test(word.text));
  const choices = [
    sure.filter(({ text }) => isSize(text)),
    sure,
    words.filter((word) => isSize(word.text) && digitsOf(word).length > 2),
  ];
  return median(choices.find((some) => some.length > 0)?.map(({ heightPx }) => heightPx) ?? []);
}

/** Arrows, ticks and corners read as a few doubtful strokes, or as lettering of a size that the drawing does not use. */
export function isPhantom(word: Word, textPx: number): boolean {
  const isSlight = charactersIn(word) < 2 || /^[\W1IiLlTtr]+$/.test(word.text);
  const isOddSized = ratio(word.heightPx, textPx) > ODD_SIZE;
  const { lengthPx } = stripOf(word.box, word.angleDeg);
  const isTooWide = /^\d$/.test(word.text) && lengthPx > (word.text === '1' ? WIDEST_ONE : 1) * word.heightPx;
  // With no other number to compare it to, a lone stroke is a dash.
  if (word.text === '1' && Number.isNaN(textPx)) return true;
  return isSlight ? isOddSized || isTooWide || word.confidence < LIKELY : isOddSized && word.confidence < LIKELY;
}

/** Upright text reads from the bottom up on most drawings, and from the top down on a few. */
export async function readEitherWay(angleDeg: number, read: (angleDeg: number) => Promise<Word>): Promise<Word> {
  const usual = await read(angleDeg);
  if (angleDeg !== -90 || meritOf(usual) >= CERTAIN) return usual;
  const other = await read(90);
  return meritOf(other) > meritOf(usual) + 1 - CERTAIN ? other : usual;
}
