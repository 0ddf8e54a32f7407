import type { Page } from '../page/page';
import { growBox, touchesEdge } from '../raster/box';
import { labelComponents, maskOf } from '../raster/components';
import { dilate, distanceTo } from '../raster/morphology';
import { blank, countSet, crop, darkerThan, invert } from '../raster/raster';
import { ratio } from '../raster/statistics';
import { type Candidate, largestPieces, toCandidate } from './candidate';
import { meanWallPx } from './pen-line';

/** Halfway from a dark fill to paper, where a blurred edge truly lies. Grey dimension lines are lighter. */
const EDGE_LEVEL = 140;
/** Growing back by a diagonal restores square corners. */
const REGROWTH = Math.SQRT2;
/** Two openings that leave the same pixels, to within this, found the same thing. */
const SAME_AREA = 1.002;
const SPARE = 1.35;

/** Sections filled in black: what is left when everything as thin as a dimension line is worn away. */
export function solidCandidates(page: Page, thinPx: number, textPx: number): Candidate[] {
  const { grey } = page;
  const dark = darkerThan(grey, EDGE_LEVEL);
  for (let i = 0; i < dark.data.length; i++) dark.data[i] &= page.ink.data[i];
  const depths = distanceTo(invert(dark));
  const areas: number[] = [];
  // The larger radius also breaks off blunt arrowheads. The smaller spares walls little thicker than a line.
  return [thinPx + 1.5, thinPx / 2 + 1].flatMap((radiusPx) => {
    const core = blank(dark);
    for (let i = 0; i < depths.length; i++) if (depths[i] > radiusPx) core.data[i] = 1;
    const pieces = labelComponents(core);
    return largestPieces(
      pieces.components.filter(({ box }) => !touchesEdge(box, grey)),
      textPx,
    ).flatMap((piece) => {
      const within = growBox(piece.box, Math.ceil(REGROWTH * radiusPx) + 2);
      const mask = dilate(maskOf(pieces, [piece], within), REGROWTH * radiusPx);
      const inked = crop(dark, within).data;
      for (let i = 0; i < inked.length; i++) mask.data[i] &= inked[i];
      const area = countSet(mask);
      if (areas.some((other) => ratio(area, other) < SAME_AREA)) return [];
      // A wall that only just survives has been worn through in places.
      const whole = toCandidate('solid', page, mask, within, textPx).filter(
        ({ contours }) => meanWallPx(contours) > SPARE * 2 * radiusPx,
      );
      if (whole.length > 0) areas.push(area);
      return whole;
    });
  });
}
