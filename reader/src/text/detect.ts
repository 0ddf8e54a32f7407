import { resize } from '../page/load';
import { type Box, boxArea, boxHeight, boxWidth, growBox, wholePixels } from '../raster/box';
import { labelComponents } from '../raster/components';
import { blank, type Grey } from '../raster/raster';
import { ocrModels, runModel } from './models';

/** PP-OCR's own settings: its input's sides, the level of its map that is text, and how far a box is grown. */
const SIDE_MULTIPLE = 32;
const TEXT_LEVEL = 0.3;
const UNCLIP = 1.6;
/** Smaller marks on the map are noise. */
const LEAST_AREA_PX = 12;

/** Boxes around the lines of text, found with the image's long side at `sidePx`. */
export async function detectText(grey: Grey, sidePx: number): Promise<Box[]> {
  const shrink = sidePx / Math.max(grey.width, grey.height);
  const fit = (side: number): number => Math.max(1, Math.round((side * shrink) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
  const input = await resize(grey, fit(grey.width), fit(grey.height));
  const map = await runModel((await ocrModels()).detector, input);
  const text = blank(input);
  for (let i = 0; i < map.length; i++) if (map[i] > TEXT_LEVEL) text.data[i] = 1;

  const across = grey.width / input.width;
  const down = grey.height / input.height;
  return labelComponents(text)
    .components.filter(({ area }) => area >= LEAST_AREA_PX)
    .map(({ box }) => growBox(box, (UNCLIP * boxArea(box)) / (2 * (boxWidth(box) + boxHeight(box)))))
    .map((box) =>
      wholePixels({
        left: box.left * across,
        top: box.top * down,
        right: box.right * across,
        bottom: box.bottom * down,
      }),
    );
}
