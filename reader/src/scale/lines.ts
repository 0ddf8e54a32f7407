import { findRuns } from '../raster/components';
import type { Mask } from '../raster/raster';
import { median, quantile } from '../raster/statistics';

/** A level stroke, followed through whatever crosses it. Upright ones are found in the transposed ink. */
export interface Line {
  /** Its first column, and the one past its last. */
  from: number;
  to: number;
  thicknessPx: number;
  /** By column from `from`: the height of its middle. */
  middles: number[];
  /** By column from `from`: how far unbroken ink reaches from its middle, on the longer side. */
  reaches: number[];
}

/** Anything thicker is metal, not a stroke of a pen. */
export const THICKEST_STROKE_PX = 16;
const SHORTEST_PX = 10;
const LEAST_SLIMNESS = 2.5;
/** A stroke keeps its thickness, or tapers as an arrowhead does, over this length. A corner of black metal does not. */
const SHAFT_PX = 6;
const MOST_TAPER = 0.7;
/** A faint line breaks up in a photo or a JPEG. */
const LONGEST_BREAK_PX = 3;
/** A line drawn by hand, or on curled paper, wanders by this much for its length. An arc soon wanders more. */
const WANDER = 0.025;
const WANDER_PX = 1.5;

/** For each pixel of ink, how many more lie unbroken above it and below it, counting itself, up to 255. */
function measureColumns({ width, data }: Mask): { above: Uint8ClampedArray; below: Uint8ClampedArray } {
  const above = new Uint8ClampedArray(data);
  const below = new Uint8ClampedArray(data);
  for (let i = width; i < data.length; i++) if (data[i]) above[i] = above[i - width] + 1;
  for (let i = data.length - width - 1; i >= 0; i--) if (data[i]) below[i] = below[i + width] + 1;
  return { above, below };
}

export function findLines(ink: Mask): Line[] {
  const { width, data } = ink;
  const { above, below } = measureColumns(ink);
  const thicknessAt = (i: number): number => above[i] + below[i] - 1;
  const middleAt = (i: number): number => Math.floor(i / width) + (1 + below[i] - above[i]) / 2;
  const taken = new Uint8Array(data.length);

  function follow(start: number, step: 1 | -1, level: number, thicknessPx: number): Pick<Line, 'middles' | 'reaches'> {
    const middles: number[] = [];
    const reaches: number[] = [];
    let gap = 0;
    for (let x = start, y = level; x >= 0 && x < width && gap <= LONGEST_BREAK_PX; x += step) {
      const own = Math.floor(y) * width + x;
      const i = data[own] ? own : data[own - width] ? own - width : own + width;
      gap = data[i] ? 0 : gap + 1;
      const middle = middleAt(i);
      const isOnCourse = Math.abs(middle - level) <= WANDER_PX + WANDER * Math.abs(x - start);
      if (gap === 0 && isOnCourse && thicknessAt(i) <= thicknessPx + 2) y += (middle - y) / 4;
      middles.push(y);
      reaches.push(gap === 0 ? thicknessAt(i) / 2 + Math.abs(middle - y) : 0);
      const rows = Math.min(below[i], THICKEST_STROKE_PX);
      for (let row = 1 - Math.min(above[i], THICKEST_STROKE_PX); row < rows; row++) taken[i + row * width] = 1;
    }
    return { middles: middles.slice(0, middles.length - gap), reaches: reaches.slice(0, reaches.length - gap) };
  }

  const { starts, ends } = findRuns(ink);
  const runs = [...starts.keys()].filter((run) => ends[run] - starts[run] >= SHORTEST_PX);
  const lines: Line[] = [];
  for (const run of runs.sort((a, b) => ends[b] - starts[b] - (ends[a] - starts[a]))) {
    const thickest = Math.min(THICKEST_STROKE_PX, (ends[run] - starts[run]) / LEAST_SLIMNESS);
    const fresh: number[] = [];
    for (let i = starts[run]; i < ends[run]; i++) if (!taken[i] && thicknessAt(i) <= thickest) fresh.push(i);
    const isShaft = (i: number, at: number): boolean =>
      fresh[at + SHAFT_PX] === i + SHAFT_PX &&
      Math.abs(thicknessAt(i + SHAFT_PX) - thicknessAt(i)) <= MOST_TAPER * SHAFT_PX;
    if (!fresh.some(isShaft)) continue;

    const thicknessPx = quantile(fresh.map(thicknessAt), 0.25);
    const thin = fresh.filter((i) => thicknessAt(i) <= thicknessPx);
    const start = thin[thin.length >> 1] % width;
    const level = median(thin.map(middleAt));
    const back = follow(start - 1, -1, level, thicknessPx);
    const on = follow(start, 1, level, thicknessPx);
    if (back.middles.length + on.middles.length < SHORTEST_PX) continue;
    lines.push({
      from: start - back.middles.length,
      to: start + on.middles.length,
      thicknessPx,
      middles: [...back.middles.reverse(), ...on.middles],
      reaches: [...back.reaches.reverse(), ...on.reaches],
    });
  }
  return lines;
}

/** The height of a line's middle at a position, or at its nearer end. */
export function levelAt({ from, middles }: Line, position: number): number {
  return middles[Math.min(middles.length - 1, Math.max(0, Math.floor(position) - from))];
}
