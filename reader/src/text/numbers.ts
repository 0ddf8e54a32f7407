import { findPhrases, joinWords } from './phrases';
import type { Word } from './word';

export type PrintedUnit = 'mm' | 'cm' | 'm' | 'inch';

/** A size on the drawing, in the drawing's own unit. */
export interface PrintedNumber {
  value: number;
  /** Other values that the same ink could be, for a scale to confirm. */
  alternatives: number[];
  kind: 'length' | 'diameter' | 'radius' | 'thickness' | 'acrossFlats' | 'thread';
  /** Only where the number itself carries one. */
  unit?: PrintedUnit;
  /** The digits as printed: `.875`, `12,5`, `1 1/2`. */
  digits: string;
  /** Read clearly enough to set a size with no scale to check it. */
  isSure: boolean;
  word: Word;
}

const SURE = 0.9;

const KINDS: [PrintedNumber['kind'], RegExp][] = [
  ['thread', /^M\s?\d|UN[CF]|BSP|NPT/],
  ['diameter', /[ØøΦφ]|dia|^[oi]\.?d|[oi]\.?d\.?$/i],
  ['radius', /^r|\dR$|rad/i],
  ['acrossFlats', /a\/?f|^sw|hex/i],
  ['thickness', /^t\s?=|wall|thk|thick/i],
];

const COUNT = String.raw`(?:\d{1,2}\s?[x×-]\s?(?=[ØøΦφRM])|\d{1,2}[x×]\s)`;
const PREFIX = String.raw`(?:[ØøΦφRM]|dia\.?|[oi]\.?d\.?|sw|a\/?f|hex|sq|wall|[a-z]{1,2}\d?\s?(?==))\s?=?`;
const DIGITS = String.raw`(?:\d+[ -])?\d+\/\d+|\d*[.,]\s?\d+|\d+`;
const UNIT = String.raw`m\s?[mn]|cm|m|in(?:ch(?:es)?)?|["″”]|''?`;
const TOLERANCE = String.raw`(?:[±+]|\s-)[\d.,/+ -]*|[f-kmnp]s?\d{1,2}(?:\/[a-z]\d{1,2})?|(?<=M[\d.,]+)\s?[x×]\s?[\d.,]+`;
const SUFFIX = String.raw`typ\w*|thru.*|ref|max|min|nom|dia|[oi]\.?d|a\/?f|hex|sq|wall|thk|thick|r|rad|\(?\d+\s?(?:x|pl\w*)\)?|\[.*|\(.*`;
const SIZE = new RegExp(
  `^${COUNT}?(?:${PREFIX})?\\s?(${DIGITS})\\s?(${UNIT})?\\.?\\s?(?:${TOLERANCE})?\\s?(?:${SUFFIX})?\\.?$`,
  'i',
);

const NOTE_BEFORE = /(?:no|nr|rev|scale|fig|figure|page|sheet|qty)[.:]?$/i;
const NOTE_AFTER = /^(?:[kK][gN]|lb|deg|[cm]m[2-4²]|sq\.? ?[mi])/;

function unitOf(mark: string | undefined): PrintedUnit | undefined {
  const name = mark?.toLowerCase().replace(/^m.+/, 'mm');
  return name === undefined || name === 'mm' || name === 'cm' || name === 'm' ? name : 'inch';
}

function valueOf(digits: string): number {
  const fraction = /^(?:(\d+)[ -])?(\d+)\/(2|4|8|16|32|64)$/.exec(digits);
  if (!fraction) return Number(digits.replace(/[.,]\s?/, '.'));
  const [, whole = '', above, below] = fraction;
  if (Number(above) < Number(below)) return Number(whole) + Number(above) / Number(below);
  // "11/2" is "1 1/2" with its space lost.
  return whole === '' && above.length > 1 ? valueOf(`${above[0]} ${above.slice(1)}/${below}`) : NaN;
}

function parse(reading: string): Pick<PrintedNumber, 'value' | 'kind' | 'unit' | 'digits'> | undefined {
  const text = reading
    .replace(/^[-_—<>|:~*'"\s]+|[-_—<>|:~*,\s]+$/g, '')
    .replace(/^\((.*)\)$/, '$1')
    .replace(/(?<=[\d.,])[Oo](?![dD.])|[Oo](?=[.,]\d)/g, '0')
    .replace(/(?<=\d[.,]?)S(?![a-z])/gi, '5')
    // A crossed seven.
    .replace(/(?<=\d)t(?=[\d.,]|$)|^t(?=\d)/g, '7')
    // No size starts with a zero and another digit: that zero is a Ø.
    .replace(/^[0OoQ@]\s?(?=\d)/, 'Ø');
  const [, digits, mark] = SIZE.exec(text) ?? [];
  const value = digits === undefined ? NaN : valueOf(digits);
  if (!(value > 0)) return undefined;
  const bare = text.replace(new RegExp(`^${COUNT}`, 'i'), '');
  return { value, digits, unit: unitOf(mark), kind: KINDS.find(([, sign]) => sign.test(bare))?.[0] ?? 'length' };
}

export const isSize = (text: string): boolean => parse(text) !== undefined;

/** "1" and "3/8" are one size. The number in "0.539 kg/m" or "No. 4471" is none. */
function sizesIn(phrase: Word[]): Word[] {
  const whole = joinWords(phrase);
  if (phrase.length > 1 && parse(whole.text)) return [whole];
  return phrase.filter(
    (_, i) => !NOTE_BEFORE.test(phrase[i - 1]?.text ?? '') && !NOTE_AFTER.test(phrase[i + 1]?.text ?? ''),
  );
}

/** The words that are sizes. Angles, ratios, weights, part numbers and bracketed second units are not. */
export function findNumbers(words: Word[]): PrintedNumber[] {
  return findPhrases(words)
    .flatMap(sizesIn)
    .flatMap((word) => {
      const [own, rival] = [word.text, word.rival ?? ''].map(parse);
      const size = own ?? (/[°[\]]|[a-z]{3}/i.test(word.text) ? undefined : rival);
      if (!size) return [];
      // Two readings that agree vouch for each other. A point with nothing after it has lost its digits.
      const isClear = rival ? rival.value === size.value : word.isWhole;
      const isSure = size === own && isClear && word.confidence >= SURE && !/^\D*\d+[.,]$/.test(word.text);
      const others = [rival?.value ?? size.value];
      // A line through a number can hide its decimal point.
      if (!isSure && /^\d{2,}$/.test(size.digits)) others.push(size.value / 10, size.value / 100);
      if (word.angleDeg !== 0 && /^[69]$/.test(size.digits)) others.push(15 - size.value);
      return [{ ...size, alternatives: others.filter((value) => value !== size.value), isSure, word }];
    });
}
