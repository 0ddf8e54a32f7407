import { longSide } from '../raster/box';
import { labelComponents, maskOf } from '../raster/components';
import { darkestNear, withoutStrokes } from '../raster/morphology';
import { blank, type Grey, mapValues, type Mask, WHITE } from '../raster/raster';

/** Thin grey dimension lines are darker than this, and JPEG noise is not. */
export const INK_LEVEL = 205;
/** A fill darker than this hides any line drawn on it, so it counts as ink itself. */
const SOLID_LEVEL = 90;
/** Wider than any stroke of a pen. */
const STROKE_WINDOW_PX = 16;
/** A stroke ends this far from its dark core towards paper, so that blur does not fatten it. */
const STROKE_EDGE = 0.62;
const CORE_WINDOW_PX = 8;
/** A fill covers more of the page than a grey arrowhead does. */
const LEAST_FILL_SHARE = 0.003;

/** Lines, lettering and solid black. A tinted fill is not ink, and the lines drawn on it are. */
export function findInk(grey: Grey): Mask {
  const ground = withoutStrokes(grey, STROKE_WINDOW_PX);
  const tints = labelComponents(
    mapValues(ground, (value) => Number(value >= SOLID_LEVEL && value < (INK_LEVEL + WHITE) / 2)),
  );
  const fills = tints.components.filter(
    ({ area, box }) => area >= Math.max(LEAST_FILL_SHARE * grey.data.length, STROKE_WINDOW_PX * longSide(box)),
  );
  const filled = maskOf(tints, fills).data;
  const cores = darkestNear(grey, CORE_WINDOW_PX).data;

  const ink = blank(grey);
  const [tones, share] = [grey.data, INK_LEVEL / WHITE];
  for (let i = 0; i < tones.length; i++) {
    const paper = filled[i] ? ground.data[i] : 255;
    if (tones[i] < share * paper && tones[i] - cores[i] <= STROKE_EDGE * (paper - cores[i])) ink.data[i] = 1;
  }
  return ink;
}
