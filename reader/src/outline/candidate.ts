import type { Contours } from '@billetwise/core';
import type { Page } from '../page/page';
import { type Box, boxArea, boxAround, boxHeight, boxWidth, longSide } from '../raster/box';
import { type Component, fillHoles } from '../raster/components';
import type { Mask } from '../raster/raster';
import { ratio } from '../raster/statistics';
import { traceMask } from '../raster/trace';
import { strokeAlong } from './stroke';

/** One reading of which part of the page is metal. */
export interface Candidate {
  style: 'solid' | 'tinted' | 'hatched' | 'outlined';
  /** In page pixels, with a point at every pixel. */
  contours: Contours;
  box: Box;
  /** The width of the line drawn around it. The contours run along the middle of that line. */
  strokePx: number;
  /** For a bare outline: the length of line that looks like outline too, and that it leaves unexplained. */
  strayPx?: number;
}

/** A section is at least this many text heights across. */
const SMALLEST_SECTION = 2.2;
/** Each method offers its few largest pieces. */
const MOST_PIECES = 3;
/** In square text heights: a smaller opening may be a hollow arrowhead, a centroid mark or the inside of a digit. */
const CLEAR_HOLE = 0.7;
const LEAST_HOLE_PX = 80;

export function largestPieces<Piece extends { box: Box }>(pieces: Piece[], textPx: number): Piece[] {
  return pieces
    .filter(({ box }) => longSide(box) >= SMALLEST_SECTION * textPx)
    .sort((a, b) => boxArea(b.box) - boxArea(a.box))
    .slice(0, MOST_PIECES);
}

function isBlemish({ area, box }: Component, textPx: number): boolean {
  const cover = area / boxArea(box);
  const isRound = Math.abs(cover - Math.PI / 4) < 0.04 && ratio(boxWidth(box), boxHeight(box)) < 1.12;
  return area < LEAST_HOLE_PX || (area < CLEAR_HOLE * textPx ** 2 && !isRound && cover < 0.9);
}

/** `mask` covers `within`, a box on the page. */
export function toCandidate(
  style: Candidate['style'],
  page: Page,
  mask: Mask,
  within: Box,
  textPx: number,
): Candidate[] {
  const contours = traceMask(
    fillHoles(mask, (hole) => isBlemish(hole, textPx)),
    { x: within.left, y: within.top },
  );
  if (!contours) return [];
  const strokePx = style === 'solid' ? 0 : strokeAlong(page, contours.outline).widthPx;
  return [{ style, contours, box: boxAround(contours.outline), strokePx }];
}
