import type { Ring } from '@billetwise/core';
import type { Page } from '../page/page';
import { growBox, touchesEdge } from '../raster/box';
import { labelComponents, maskOf } from '../raster/components';
import { erode, spreadLabels } from '../raster/morphology';
import { blank, mapValues, type Mask, valueAt, WHITE } from '../raster/raster';
import { quantile } from '../raster/statistics';
import { type Candidate, largestPieces, toCandidate } from './candidate';

/** The palest tint that stands out from paper: in an export, and through a photo's noise. */
const PALEST = { clean: 250, photo: 244 };
/** Soft edges, and the white halos that some figures put around their lines, are narrower than twice this. */
const FRINGE_PX = 2.5;
/** A paler patch with no line round it is a shadow, or the noise that JPEG leaves beside lines. */
const PALEST_UNBORDERED = 235;
const BORDERED_SHARE = 0.93;
const LEAST_TINT_SHARE = 0.002;
/** Where a section has several tints, the line between tint and paper is drawn above the palest. */
const PALER_SHARE = 0.9;
const SAMPLE_STEP = 7;
const [TINT, PAPER] = [1, 2];

/** The inside of the areas whose tone is from `least` up to `below`, ink aside. */
function toned({ grey, ink }: Page, least: number, below: number): Mask {
  const mask = blank(grey);
  const tones = grey.data;
  for (let i = 0; i < tones.length; i++) if (tones[i] >= least && tones[i] < below && !ink.data[i]) mask.data[i] = 1;
  return erode(mask, FRINGE_PX);
}

function isBordered({ ink }: Page, ring: Ring): boolean {
  return (
    ring.filter(({ x, y }) => [-1, 0, 1].some((step) => valueAt(ink, x + step, y + step))).length >=
    BORDERED_SHARE * ring.length
  );
}

/** Sections filled with a tint. Each line is shared out between what lies on its two sides. */
export function tintedCandidates(page: Page, textPx: number): Candidate[] {
  const { grey } = page;
  const rough = toned(page, 0, page.isPhoto ? PALEST.photo : PALEST.clean).data;
  const tones: number[] = [];
  for (let i = 0; i < rough.length; i += SAMPLE_STEP) if (rough[i]) tones.push(grey.data[i]);
  if (tones.length * SAMPLE_STEP < LEAST_TINT_SHARE * rough.length) return [];

  const tone = quantile(tones, PALER_SHARE);
  const level = (tone + WHITE) / 2;
  const sides = toned(page, 0, level);
  const paper = toned(page, level, WHITE + 1).data;
  for (let i = 0; i < paper.length; i++) if (paper[i]) sides.data[i] = PAPER;
  spreadLabels(sides.data, sides.width);

  const pieces = labelComponents(
    mapValues(sides, (side) => Number(side === TINT)),
    4,
  );
  return largestPieces(
    pieces.components.filter(({ box }) => !touchesEdge(box, grey)),
    textPx,
  )
    .flatMap((piece) => {
      const within = growBox(piece.box, 1);
      return toCandidate('tinted', page, maskOf(pieces, [piece], within), within, textPx);
    })
    .flatMap((candidate) => {
      const { outline, holes } = candidate.contours;
      // In a bordered fill, a hole with no border is a label's white box.
      if (isBordered(page, outline))
        return [{ ...candidate, contours: { outline, holes: holes.filter((hole) => isBordered(page, hole)) } }];
      return tone <= PALEST_UNBORDERED ? [candidate] : [];
    });
}
