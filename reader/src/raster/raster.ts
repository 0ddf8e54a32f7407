import type { Point } from '@billetwise/core';
import { type Box, boxHeight, boxWidth } from './box';

/** One byte a pixel, row by row. In the reader y points down, and pixel i covers the positions from i to i + 1. */
export interface Raster {
  width: number;
  height: number;
  data: Uint8Array;
}

/** 0 is black and 255 is paper. */
export type Grey = Raster;
/** 1 inside and 0 outside. */
export type Mask = Raster;

export const WHITE = 255;

export function blank({ width, height }: Pick<Raster, 'width' | 'height'>, value = 0): Raster {
  return { width, height, data: new Uint8Array(width * height).fill(value) };
}

/** Sends every pixel through a function of its value alone. */
export function mapValues(raster: Raster, to: (value: number) => number): Raster {
  const table = Uint8ClampedArray.from({ length: 256 }, (_, value) => to(value));
  const from = raster.data;
  const data = new Uint8Array(from.length);
  for (let i = 0; i < data.length; i++) data[i] = table[from[i]];
  return { width: raster.width, height: raster.height, data };
}

export function darkerThan(grey: Grey, level: number): Mask {
  return mapValues(grey, (value) => Number(value < level));
}

export function invert(mask: Mask): Mask {
  return mapValues(mask, (value) => Number(!value));
}

export function countSet({ data }: Mask): number {
  let count = 0;
  for (let i = 0; i < data.length; i++) count += data[i];
  return count;
}

/** The value that this share of the pixels is at or under. */
export function levelAtShare({ data }: Grey, share: number): number {
  const counts = new Uint32Array(256);
  for (let i = 0; i < data.length; i++) counts[data[i]]++;
  let seen = 0;
  return counts.findIndex((count) => (seen += count) >= share * data.length);
}

export function valueAt({ width, height, data }: Raster, x: number, y: number, outside = 0): number {
  return x >= 0 && y >= 0 && x < width && y < height ? data[Math.floor(y) * width + Math.floor(x)] : outside;
}

/** Bilinear, with paper beyond the edges. */
export function greyAt(grey: Grey, x: number, y: number): number {
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  const across = x - 0.5 - left;
  const down = y - 0.5 - top;
  const upper = valueAt(grey, left, top, WHITE) * (1 - across) + valueAt(grey, left + 1, top, WHITE) * across;
  const lower = valueAt(grey, left, top + 1, WHITE) * (1 - across) + valueAt(grey, left + 1, top + 1, WHITE) * across;
  return upper * (1 - down) + lower * down;
}

/** A new image, each of whose pixels comes from the place in `grey` that `source` names. */
export function warp(grey: Grey, width: number, height: number, source: (x: number, y: number) => Point): Grey {
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = source(x + 0.5, y + 0.5);
      data[y * width + x] = greyAt(grey, from.x, from.y) + 0.5;
    }
  }
  return { width, height, data };
}

/** The box is in whole pixels, and may reach past the edges. */
export function crop(raster: Raster, box: Box, outside = 0): Raster {
  const part = blank({ width: boxWidth(box), height: boxHeight(box) }, outside);
  const left = Math.max(0, box.left);
  const right = Math.min(raster.width, box.right);
  for (let y = Math.max(0, box.top); left < right && y < Math.min(raster.height, box.bottom); y++) {
    const row = raster.data.subarray(y * raster.width + left, y * raster.width + right);
    part.data.set(row, (y - box.top) * part.width + left - box.left);
  }
  return part;
}

/** Swaps x and y, so that code written for rows serves columns too. */
export function transpose({ width, height, data }: Raster): Raster {
  const swapped = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) swapped[x * height + y] = data[y * width + x];
  return { width: height, height: width, data: swapped };
}
