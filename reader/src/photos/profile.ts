import type { Point, Ring } from '@billetwise/core';
import { bestOf, median, sumOf } from '../raster/statistics';

/** Half a degree moves the end of a part ten diameters long by a twentieth of its diameter. */
const ANGLE_STEP_DEG = 0.5;
/** A bar is as even crosswise as lengthwise. This much lopsidedness is forgiven the longer way, for each doubling. */
const LONG_AXIS_FAVOUR = 0.015;

/** An outline measured along an axis, a pixel at a time. */
export interface Profile {
  angleDeg: number;
  /** How far the two sides lie from the axis: the first negative and the second positive. */
  sides: [number[], number[]];
  widths: number[];
  /** How far the middle strays from the axis, as a share of the width. A turned part seen from above gives 0. */
  lopsidedness: number;
  /** From a place along and across the axis to the photo. */
  toPhoto(along: number, across: number): Point;
}

export function profileAlong(outline: Ring, angleDeg: number): Profile {
  const [cos, sin] = [Math.cos, Math.sin].map((part) => part((angleDeg * Math.PI) / 180));
  const stations = outline.map(({ x, y }) => Math.floor(x * cos + y * sin));
  const start = Math.min(...stations);
  const low = new Array<number>(Math.max(...stations) - start + 1).fill(Infinity);
  const high = low.map(() => -Infinity);
  outline.forEach(({ x, y }, i) => {
    const station = stations[i] - start;
    low[station] = Math.min(low[station], y * cos - x * sin);
    high[station] = Math.max(high[station], y * cos - x * sin);
  });
  const widths = high.map((side, i) => side - low[i]);
  const middles = high.map((side, i) => (side + low[i]) / 2);
  const axis = median(middles);
  return {
    angleDeg,
    sides: [low.map((side) => side - axis), high.map((side) => side - axis)],
    widths,
    lopsidedness: sumOf(middles, (middle) => Math.abs(middle - axis)) / sumOf(widths, (width) => width) || 0,
    toPhoto: (along, across) => ({
      x: (start + along) * cos - (axis + across) * sin,
      y: (start + along) * sin + (axis + across) * cos,
    }),
  };
}

/** Along the line that mirrors the outline best. */
export function findProfile(outline: Ring): Profile {
  const merit = ({ lopsidedness, widths }: Profile): number =>
    LONG_AXIS_FAVOUR * Math.log2(widths.length) - lopsidedness;
  const bestAround = (centreDeg: number, stepDeg: number, steps: number): Profile =>
    bestOf(
      Array.from({ length: steps }, (_, step) => profileAlong(outline, centreDeg + (step - steps / 2) * stepDeg)),
      merit,
    )!;
  return bestAround(bestAround(0, 3, 60).angleDeg, ANGLE_STEP_DEG, 8);
}
