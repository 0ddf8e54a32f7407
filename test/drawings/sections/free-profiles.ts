import { circleRing, type Point, pointOnCircle, type Ring } from '@billetwise/core';
import type { Side } from '../kit/dimensions';
import type { Random } from '../kit/random';
import type { Mark, PickSize, Profile } from './profile';

/** Overall width and height, and two wall thicknesses. */
interface Frame {
  w: number;
  h: number;
  t: number;
  f: number;
  size: PickSize;
  random: Random;
}

/** Sizes run between two corners, given by their places in the outline. */
interface Plan {
  outline: Ring;
  sizes: [number, number, Side][];
  holes?: Ring[];
  marks?: Mark[];
}

const ring = (...xy: number[]): Ring => xy.flatMap((x, i): Point[] => (i % 2 ? [] : [{ x, y: xy[i + 1] }]));

// prettier-ignore
const PLANS: Record<string, (frame: Frame) => Plan> = {
  channel: ({ w, h, t, f }) => ({
    outline: ring(0, 0, w, 0, w, h, w - t, h, w - t, f, t, f, t, h, 0, h),
    sizes: [[0, 1, 'bottom'], [0, 7, 'left'], [7, 6, 'top'], [1, 4, 'right']],
  }),
  beam: ({ w, h, t, f, random }) => {
    const [a, b] = [(w - t) / 2, (w + t) / 2];
    const heights: Plan['sizes'] = random.chance(0.5) ? [[1, 2, 'right'], [2, 5, 'right']] : [[0, 7, 'left']];
    return {
      outline: ring(0, 0, w, 0, w, f, b, f, b, h - f, w, h - f, w, h, 0, h, 0, h - f, a, h - f, a, f, 0, f),
      sizes: [[0, 1, 'bottom'], [9, 4, 'top'], [5, 6, 'right'], ...heights],
    };
  },
  zed: ({ w, h, t, f, size }) => {
    const a = size(0.3 * w, 0.5 * w);
    return {
      outline: ring(a, 0, w, 0, w, f, a + t, f, a + t, h, 0, h, 0, h - f, a, h - f),
      sizes: [[0, 1, 'bottom'], [5, 4, 'top'], [4, 2, 'top'], [0, 5, 'left'], [1, 2, 'right']],
    };
  },
  steps: ({ w, h, size }) => {
    const [a, b, c, d] = [size(0.2 * w, 0.4 * w), size(0.6 * w, 0.8 * w), size(0.2 * h, 0.4 * h), size(0.6 * h, 0.8 * h)];
    return {
      outline: ring(0, 0, w, 0, w, c, b, c, b, d, a, d, a, h, 0, h),
      sizes: [[7, 6, 'top'], [6, 4, 'top'], [4, 2, 'top'], [0, 7, 'left'], [1, 2, 'right'], [1, 4, 'right']],
    };
  },
  wedge: ({ w, h, size }) => ({
    outline: ring(0, 0, w, 0, size(0.3 * w, 0.7 * w), h, 0, h),
    sizes: [[0, 1, 'bottom'], [3, 2, 'top'], [0, 3, 'left']],
  }),
  track: ({ w, h, t, size }) => {
    const lip = size(0.25 * w, 0.35 * w);
    return {
      outline: ring(0, 0, w, 0, w, h, w - lip, h, w - lip, h - t, w - t, h - t, w - t, t, t, t, t, h - t, lip, h - t, lip, h, 0, h),
      sizes: [[0, 1, 'bottom'], [10, 3, 'top'], [0, 11, 'left'], [1, 6, 'right']],
    };
  },
  chambers: ({ w, h, t }) => {
    const chamber = (from: number, to: number): Ring => ring(from, t, to, t, to, h - t, from, h - t);
    return {
      outline: ring(0, 0, w, 0, w, h, 0, h),
      holes: [chamber(t, (w - t) / 2), chamber((w + t) / 2, w - t)],
      sizes: [[0, 1, 'bottom'], [1, 2, 'right']],
      marks: [{ from: { x: 0, y: h }, to: { x: t, y: h - t }, side: 'top', sizeMm: t }],
    };
  },
  terminal: ({ w, h, size }) => {
    const [a, c] = [size(0.55 * w, 0.75 * w), size(0.3 * h, 0.6 * h)];
    const bore = size(0.3 * Math.min(a, h), 0.55 * Math.min(a, h));
    const centre = { x: a / 2, y: h / 2 };
    return {
      outline: ring(0, 0, w, 0, w, c, a, h, 0, h),
      holes: [circleRing(bore, centre)],
      sizes: [[0, 1, 'bottom'], [0, 4, 'left'], [1, 2, 'right'], [4, 3, 'top']],
      marks: [{ at: pointOnCircle(centre, bore / 2, 0.6), towards: { x: Math.cos(0.6), y: Math.sin(0.6) }, sizeMm: bore, sign: 'Ø' }],
    };
  },
};

export const FREE_SHAPES = Object.keys(PLANS);

/** A profile that the calculator has no shape for, drawn to scale. */
export function freeProfile(name: string, random: Random, size: PickSize): Profile {
  const w = size(24, 120);
  const h = size(0.55 * w, 1.3 * w);
  const [t, f] = [0, 1].map(() => size(0.06 * Math.min(w, h), 0.17 * Math.min(w, h)));
  const { outline, holes = [], sizes, marks = [] } = PLANS[name]({ w, h, t, f, size, random });
  const spans = sizes.map(([first, second, side]): Mark => {
    const [from, to] = [outline[first], outline[second]];
    return { from, to, side, sizeMm: Math.abs(side === 'top' || side === 'bottom' ? to.x - from.x : to.y - from.y) };
  });
  return { name, truth: { outline, holes }, drawn: { outline, holes }, marks: [...spans, ...marks] };
}
