import type { Point } from '@billetwise/core';
import { countSet, darkerThan, type Mask } from '../raster/raster';
import { flatten } from './flatten';
import { findInk, INK_LEVEL } from './ink';
import type { Loaded } from './load';
import { straighten } from './straighten';

/** A tight crop of a solid bar leaves about this much paper. Most photos of other things leave less. */
const LEAST_PAPER_SHARE = 0.3;

/** A drawing as dark ink on white paper, with its lines level. Later stages work in its pixels. */
export interface Page extends Loaded {
  ink: Mask;
  /** Unevenly lit, and so perhaps taken at a slant: its two axes may differ in scale. */
  isPhoto: boolean;
  /** From this page's pixels to those of the uploaded image. */
  toImage(point: Point): Point;
}

/** Undefined when the image is not of paper. */
export async function preparePage({ grey: loaded, image }: Loaded): Promise<Page | undefined> {
  const { grey: flat, isPhoto } = await flatten(loaded);
  if (1 - countSet(darkerThan(flat, INK_LEVEL)) / flat.data.length < LEAST_PAPER_SHARE) return undefined;

  const { grey, toSource } = await straighten(flat, isPhoto);
  const toImage = (point: Point): Point => {
    const { x, y } = toSource(point.x, point.y);
    return { x: (x * image.widthPx) / loaded.width, y: (y * image.heightPx) / loaded.height };
  };
  return { grey, image, ink: findInk(grey), isPhoto, toImage };
}
