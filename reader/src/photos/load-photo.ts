import type { Point } from '@billetwise/core';
import sharp from 'sharp';
import { decode } from '../page/load';
import { greyAt, type Raster } from '../raster/raster';
import { sumOf } from '../raster/statistics';

/** A part's edge is still sharp at this size when the focus is a little off, and the grain of a bench has faded. */
const LONG_SIDE_PX = 560;
/** The first blur only calms sensor noise. The second is as soft as the edge of a shadow. */
const FINE_BLUR = 0.7;
const COARSE_BLUR = 3;

/** Red, green and blue. */
export type Planes = Raster[];

export interface Photo {
  fine: Planes;
  coarse: Planes;
}

export async function loadPhoto(file: Buffer): Promise<Photo> {
  const { data, info } = await decode(file)
    .resize(LONG_SIDE_PX, LONG_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const blurred = async (sigma: number): Promise<Planes> => {
    const pixels = await sharp(data, { raw: info })
      .blur({ sigma, precision: 'float', minAmplitude: 0.02 })
      .raw()
      .toBuffer();
    return [0, 1, 2].map((plane) => ({
      width,
      height,
      data: new Uint8Array(width * height).map((_, i) => pixels[i * channels + plane]),
    }));
  };
  return { fine: await blurred(FINE_BLUR), coarse: await blurred(COARSE_BLUR) };
}

export function toneAt(planes: Planes, { x, y }: Point): number {
  return sumOf(planes, (plane) => greyAt(plane, x, y)) / planes.length;
}
