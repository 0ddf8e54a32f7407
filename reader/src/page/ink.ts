import { labelComponents, maskOf } from '../raster/components';
import { withoutStrokes } from '../raster/morphology';
import { darkerThan, type Grey, mapValues, type Mask, WHITE } from '../raster/raster';

/** Thin grey dimension lines are darker than this, and JPEG noise is not. */
export const INK_LEVEL = 205;
/** A fill darker than this hides any line drawn on it, so it counts as ink itself. */
export const SOLID_LEVEL = 90;
/** Wider than any stroke of a pen. */
const STROKE_WINDOW_PX = 16;
/** A fill covers more of the page than a grey arrowhead does. */
const LEAST_FILL_SHARE = 0.003;

/** Lines, lettering and solid black. A tinted fill is not ink, and the lines drawn on it are. */
export function findInk(grey: Grey): Mask {
  const ink = darkerThan(grey, INK_LEVEL);
  const ground = withoutStrokes(grey, STROKE_WINDOW_PX);
  const tints = labelComponents(
    mapValues(ground, (value) => Number(value >= SOLID_LEVEL && value < (INK_LEVEL + WHITE) / 2)),
  );
  const fills = tints.components.filter(({ area }) => area >= LEAST_FILL_SHARE * grey.data.length);
  if (fills.length === 0) return ink;

  const filled = maskOf(tints, fills).data;
  const share = INK_LEVEL / WHITE;
  for (let i = 0; i < filled.length; i++) if (filled[i]) ink.data[i] = Number(grey.data[i] < share * ground.data[i]);
  return ink;
}
