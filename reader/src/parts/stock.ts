import type { ComponentResult } from '@billetwise/core';
import { boxCentre } from '../raster/box';
import { AXES, middleOf, type Span } from '../scale/span';
import type { Annotations } from './annotations';
import { isPlain, isRound } from './clues';
import type { Measured } from './measure';
import { areApart, areSameSize, isBoxy, leewayPx, sizeAlong, spansView, type View } from './view';

export type Envelope = Pick<ComponentResult, 'stockShape' | 'size' | 'thickness' | 'length'>;

/** Notes that say a part is not round, though a view from its side looks so. */
const NOT_ROUND = /hex|a\/?f\b|\bsw|flats|\bsq|□|thk|thick|\bt\s?=/i;
/** A plain, bored part this many times as long as it is wide is round. A shorter stretch with no sign may be a hex. */
const TUBE_LENGTH = 2;
/** Two edges of a block within this share are one size. */
const SQUARE = 0.005;

/** A block is cut from square bar if it can be, and otherwise along its longest edge. */
function asBlock(edges: number[]): Envelope {
  const [thickness, size, length] = edges.toSorted((a, b) => a - b);
  if (size - thickness <= SQUARE * size) return { stockShape: 'square', size, length };
  // A square plate comes off a flat bar, and a square nut off a square one.
  if (length - size <= SQUARE * size && thickness >= size / 4)
    return { stockShape: 'square', size: length, length: thickness };
  return { stockShape: 'flat', size, thickness, length };
}

/** A circle that is out of line with the side view may be a logo or a balloon, unless the size is signed or drawn on it. */
function endShape({ views: [, view], sizes: [, { clue }], isInLine }: Measured): 'round' | 'hex' | undefined {
  const isOwn = isInLine || (clue && (!isPlain(clue.number) || (clue.span && spansView(view, clue.span))));
  return isOwn ? view.end?.stockShape : undefined;
}

/** With no end view, only a sign on a size tells round from hex, square or flat. */
function loneShape(
  { views: [view], overalls, sizes, matches }: Measured,
  { words }: Annotations,
  views: View[],
): 'round' | 'hex' | undefined {
  const isProjected = (other: View): boolean =>
    AXES.some(
      (along) => Math.abs(boxCentre(other.box)[along] - boxCentre(view.box)[along]) < sizeAlong(other, along) / 2,
    );
  const others = views.filter((other) => areApart(other, view) && isProjected(other) && !areSameSize(other, view));
  const widest = sizes[1].clue;
  if (widest?.number.kind === 'acrossFlats') return 'hex';
  if (others.some(({ end }) => end?.stockShape === 'hex')) return undefined;
  // Beside another square-cornered view, a diameter on a leader is more likely a hole in a plate.
  if (widest && isRound(widest.number) && (widest.span || !others.some(isBoxy))) return 'round';

  const { axis } = overalls[1].shownIn[0];
  const isCentred = (span: Span): boolean =>
    span.axis === axis && Math.abs(middleOf(span) - boxCentre(view.box)[axis]) <= leewayPx(overalls[1].px);
  const hasDiameter = matches.some(({ span }) => isRound(span.number) && isCentred(span));
  const isTube = isBoxy(view) && overalls[0].px >= TUBE_LENGTH * overalls[1].px;
  return hasDiameter && isTube && others.length === 0 && !words.some(({ text }) => NOT_ROUND.test(text))
    ? 'round'
    : undefined;
}

/** In the drawing's unit. Undefined when the views do not show the stock's shape. */
export function findEnvelope(measured: Measured, annotations: Annotations, views: View[]): Envelope | undefined {
  const values = measured.sizes.map(({ value }) => value);
  if (measured.kind === 'block') return asBlock(values);
  const stockShape = measured.kind === 'turned' ? endShape(measured) : loneShape(measured, annotations, views);
  return stockShape && { stockShape, size: values[1], length: values[0] };
}
