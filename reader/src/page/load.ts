import sharp, { type Sharp } from 'sharp';
import type { Grey } from '../raster/raster';

/** Thin lines and small lettering survive at this size, and a whole read still takes seconds. */
const LONG_SIDE_PX = 1600;
/** Enlarging further only turns lines into broad smears. */
const MOST_ENLARGEMENT = 4;
/** Channels count alike, since by luminance a pale yellow fill is as good as white. */
const THIRDS: [number, number, number] = [1 / 3, 1 / 3, 1 / 3];

export interface Loaded {
  grey: Grey;
  /** The size of the file's image, after its EXIF rotation. */
  image: { widthPx: number; heightPx: number };
}

/** The image upright and on white, as a viewer shows it. */
export function decode(file: Buffer): Sharp {
  return sharp(file, { autoOrient: true }).flatten({ background: 'white' }).toColourspace('srgb');
}

async function toGrey(pipeline: Sharp): Promise<Grey> {
  const { data, info } = await pipeline.extractChannel(0).raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}

export async function loadImage(file: Buffer): Promise<Loaded> {
  const pipeline = decode(file);
  const { width, height } = (await pipeline.metadata()).autoOrient;
  const side = Math.min(LONG_SIDE_PX, MOST_ENLARGEMENT * Math.max(width, height));
  // Mitchell does not ring, and a ring beside a line would read as a second line or a tint.
  pipeline.resize(side, side, { fit: 'inside', kernel: 'mitchell' }).recomb([THIRDS, THIRDS, THIRDS]);
  return { grey: await toGrey(pipeline), image: { widthPx: width, heightPx: height } };
}

export function resize(grey: Grey, width: number, height: number): Promise<Grey> {
  const raw = { width: grey.width, height: grey.height, channels: 1 } as const;
  return toGrey(sharp(grey.data, { raw }).resize(width, height, { fit: 'fill', kernel: 'linear' }));
}
