import { boxGap } from '../raster/box';
import { extentOf, lengthOf, middleOf, type Span } from '../scale/span';
import type { PrintedNumber } from '../text/numbers';
import type { Annotations } from './annotations';
import { CORNERS_PER_FLAT } from './end-view';
import type { Overall } from './layouts';
import { areAlike, spansView } from './view';

/** What each way of giving a size says for a number being this one, beside 1 for a dimension line with arrows. */
const SIGNED_WEIGHT = 0.65;
const ORDINATE_WEIGHT = 0.5;
const LOOSE_WEIGHT = 0.4;
/** A second-choice reading of the ink counts for this share. */
const ALTERNATIVE_SHARE = 0.5;
/** In text heights: how far from its view a number may stand, and how far out of line with the edge that it gives. */
export const REACH = 14;
const IN_LINE = 1;

/** A printed number that may be one of the overall sizes. */
export interface Clue {
  number: PrintedNumber;
  /** In the drawing's unit. */
  value: number;
  /** The length on the page that it would stand for. */
  px: number;
  weight: number;
  span?: Span;
  /** No line, sign or place ties it to the size: only its value does. */
  isLoose?: boolean;
}

export const isRound = ({ kind }: PrintedNumber): boolean => kind === 'diameter' || kind === 'thread';

export const isPlain = ({ kind }: PrintedNumber): boolean => kind === 'length' || kind === 'thickness';

/** The spans that run from one end of an overall size to the other. */
export function spansOver({ shownIn, px }: Overall, spans: Span[]): Span[] {
  return spans.filter(
    (span) =>
      areAlike(px, lengthOf(span)) && shownIn.some(({ view, axis }) => span.axis === axis && spansView(view, span)),
  );
}

function onDimensionLine(span: Span): Clue[] {
  const { number, weight } = span;
  const first = { number, span, weight, value: number.value, px: lengthOf(span) };
  return [first, ...number.alternatives.map((value) => ({ ...first, value, weight: ALTERNATIVE_SHARE * weight }))];
}

function onLeader({ end, px }: Overall, number: PrintedNumber): Clue[] {
  const { kind, value } = number;
  const signed = { number, value, px, weight: SIGNED_WEIGHT };
  // With no end view, a hex may be drawn across its flats or across its corners.
  if (!end)
    return kind === 'acrossFlats'
      ? [signed, { ...signed, px: px / CORNERS_PER_FLAT }]
      : kind === 'diameter'
        ? [{ ...signed, weight: LOOSE_WEIGHT }]
        : [];
  if ((end.stockShape === 'hex') !== (kind === 'acrossFlats')) return [];
  return [{ ...signed, value: kind === 'radius' ? 2 * value : value }];
}

/** An ordinate stands in line with the edge that it gives. Any other bare number may have lost its faint line. */
function withoutLine({ shownIn, px, isCertain }: Overall, number: PrintedNumber): Clue[] {
  const { box, heightPx } = number.word;
  const isOrdinate = shownIn.some(({ view, axis }) => {
    const { from, to } = extentOf(view.box, axis);
    return [from, to].some((edge) => Math.abs(edge - middleOf(extentOf(box, axis))) <= IN_LINE * heightPx);
  });
  if (!isOrdinate && !(isCertain && number.isSure)) return [];
  return [
    { number, value: number.value, px, weight: isOrdinate ? ORDINATE_WEIGHT : LOOSE_WEIGHT, isLoose: !isOrdinate },
  ];
}

export function findClues(overall: Overall, { spans, numbers, textPx }: Annotations): Clue[] {
  const views = [...overall.shownIn, ...(overall.end ? [overall.end] : [])].map(({ view }) => view);
  const near = numbers.filter(({ word }) => views.some(({ box }) => boxGap(box, word.box) <= REACH * textPx));
  const clues = [
    ...spansOver(overall, spans).flatMap(onDimensionLine),
    ...near.flatMap((number) => (isPlain(number) ? withoutLine : onLeader)(overall, number)),
  ];
  return clues.filter(({ number }) => overall.isAcross || isPlain(number));
}
