import { boxGap } from '../raster/box';
import { lengthOf, type Span } from '../scale/span';
import type { PrintedNumber } from '../text/numbers';
import type { Annotations } from './annotations';
import { CORNERS_PER_FLAT } from './end-view';
import type { Extent } from './layouts';
import { areAlike, coincide, intervalOf, middleOf } from './view';

/** What each way of giving a size says for a number being this one, beside 1 for a dimension line with arrows. */
const SIGNED_WEIGHT = 0.6;
const ORDINATE_WEIGHT = 0.5;
const NEARBY_WEIGHT = 0.25;
/** A second-choice reading of the ink counts for this share. */
const ALTERNATIVE_SHARE = 0.5;
/** In text heights: how far from its view a number may stand, and how far out of line with the edge that it gives. */
export const REACH = 14;
const IN_LINE = 1;

/** A printed number that may be the size of an extent. */
export interface Clue {
  number: PrintedNumber;
  /** In the drawing's unit. */
  value: number;
  /** The length on the page that it would stand for. */
  px: number;
  weight: number;
  span?: Span;
}

export const isRound = ({ kind }: PrintedNumber): boolean => kind === 'diameter' || kind === 'thread';

const isPlain = ({ kind }: PrintedNumber): boolean => kind === 'length' || kind === 'thickness';

function onDimensionLines({ shownIn, px }: Extent, spans: Span[]): Clue[] {
  return spans
    .filter(
      (span) =>
        areAlike(px, lengthOf(span)) &&
        shownIn.some(({ view, axis }) => span.axis === axis && coincide(intervalOf(view.box, axis), span)),
    )
    .flatMap((span) => {
      const { number, weight } = span;
      const first = { number, span, weight, value: number.value, px: lengthOf(span) };
      return [first, ...number.alternatives.map((value) => ({ ...first, value, weight: ALTERNATIVE_SHARE * weight }))];
    });
}

function onLeader({ end, px }: Extent, number: PrintedNumber): Clue[] {
  const { kind, value } = number;
  const signed = { number, value, px, weight: SIGNED_WEIGHT };
  // With no end view, a hex may be drawn across its flats or across its corners.
  if (!end) return kind === 'acrossFlats' ? [signed, { ...signed, px: px / CORNERS_PER_FLAT }] : [];
  if (isPlain(number)) return [{ ...signed, weight: NEARBY_WEIGHT }];
  if ((end.stockShape === 'hex') !== (kind === 'acrossFlats')) return [];
  return [{ ...signed, value: kind === 'radius' ? 2 * value : value }];
}

/** An ordinate stands in line with the edge whose distance from the far edge it gives. */
function asOrdinate({ shownIn, px }: Extent, number: PrintedNumber): Clue[] {
  const { box, heightPx } = number.word;
  const isInLine = shownIn.some(({ view, axis }) => {
    const { from, to } = intervalOf(view.box, axis);
    return [from, to].some((edge) => Math.abs(edge - middleOf(intervalOf(box, axis))) <= IN_LINE * heightPx);
  });
  return isInLine && isPlain(number) ? [{ number, value: number.value, px, weight: ORDINATE_WEIGHT }] : [];
}

export function findClues(extent: Extent, { spans, numbers, textPx }: Annotations): Clue[] {
  const views = [...extent.shownIn, ...(extent.end ? [extent.end] : [])].map(({ view }) => view);
  const near = numbers.filter(({ word }) => views.some(({ box }) => boxGap(box, word.box) <= REACH * textPx));
  const clues = [
    ...onDimensionLines(extent, spans),
    ...near.flatMap((number) => [...onLeader(extent, number), ...asOrdinate(extent, number)]),
  ];
  return clues.filter(({ number }) => extent.isAcross || isPlain(number));
}
