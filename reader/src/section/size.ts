import { boundsOf, type Contours, type DrawingResult, mapContours } from '@billetwise/core';
import { type Ruler, solveGrid, type Tie } from '../fit/grid';
import { tidy } from '../fit/tidy';
import { mapSizes, putBack, type Standard, standardContours } from '../fit/standard';
import { boxAround } from '../raster/box';
import { bestOf, ratio } from '../raster/statistics';
import { type Extent, perAxis } from '../scale/span';
import type { Scale } from '../scale/vote';
import type { PrintedNumber } from '../text/numbers';
import type { Appraisal } from './appraise';
import type { SettledSize } from './settle';

/** A section in the drawing's own unit, still with y down. */
export interface Sized {
  contours: Contours;
  ruler: Ruler;
  fitted?: DrawingResult['fitted'];
}

/** A fillet is hard to measure, so a printed radius within this of it is taken as its size. */
const SAME_RADIUS = 1.6;
/** A solved size this close to a printed one is that size. */
const SAME_SIZE = 1.001;

function tiesOf({ circles, standard }: Appraisal): Tie[] {
  const ties = circles.map(([first, second]) => ({ first, second, times: 1 }));
  return standard?.tie
    ? [...ties, { first: Object.values(standard.sizes)[0], second: standard.tie.extent, times: standard.tie.times }]
    : ties;
}

function fitStandard(standard: Standard, traced: Sized, scale: Scale, numbers: PrintedNumber[]): Sized | undefined {
  const printed = (size: number, among: PrintedNumber[], within: number): number =>
    bestOf(
      among.filter(({ value }) => ratio(value, size) <= within),
      ({ value }) => -ratio(value, size),
    )?.value ?? Number(size.toPrecision(4));
  const measure = ({ axis, from, to }: Extent): number =>
    printed(traced.ruler(axis, to) - traced.ruler(axis, from), numbers, SAME_SIZE);
  const radii = numbers.filter(({ kind }) => kind === 'radius');
  const all = {
    ...mapSizes(standard.sizes, measure),
    ...mapSizes(standard.radiiPx, (radiusPx) => printed(radiusPx * scale.x, radii, SAME_RADIUS)),
  };
  const { width, thickness, ...others } = all;
  const isSquare = standard.shape === 'flat' && width === thickness;
  const [shape, dims] = isSquare ? (['square', { ...others, side: width }] as const) : [standard.shape, all];

  const own = standardContours(shape, dims, standard.bore);
  if (!own) return undefined;
  const { minX, minY } = boundsOf(own.outline);
  const box = boxAround(traced.contours.outline);
  const contours = mapContours(own, ({ x, y }) => putBack({ x: x - minX, y: y - minY }, standard.lie, box));
  return { ...traced, contours, fitted: { shape, hollow: standard.bore !== undefined, bore: standard.bore, dims } };
}

/** Gives an outline its printed sizes. A standard shape is then built afresh from them, and so is exact. */
export function sizeSection(
  best: Appraisal,
  sizes: SettledSize[],
  scale: Scale,
  numbers: PrintedNumber[],
  doubt = 0,
): Sized {
  const { contours, levels, standard } = best;
  const anchored = sizes.filter(({ span }) => span.anchors === 2);
  const ruler = solveGrid(levels, anchored, tiesOf(best), scale, doubt);

  const traced = {
    contours: mapContours(tidy(contours, levels), (point) => perAxis((axis) => ruler(axis, point[axis]))),
    ruler,
  };
  return (standard && fitStandard(standard, traced, scale, numbers)) ?? traced;
}
