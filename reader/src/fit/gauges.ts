import { type DrawingResult, type Ring, distanceBetween, type Point } from '@billetwise/core';
import { median } from '../raster/statistics';
import type { Axis, Extent } from '../scale/span';

export type StandardShape = NonNullable<DrawingResult['fitted']>['shape'];

/** An outline laid as the calculator lays its shapes, with its bounds from the origin to (width, height). */
interface Laid {
  ring: Ring;
  width: number;
  height: number;
}

/** Where a shape's sizes would lie on an outline, if it were that shape. */
export interface Gauged {
  sizes: Record<string, Extent>;
  radiiPx?: Record<string, number>;
  /** Its round part, along x and along y. */
  circle?: [Extent, Extent];
  /** A second extent that the shape fixes as a multiple of its first size. */
  tie?: { extent: Extent; times: number };
}

/** A corner rounded by less than this is a sharp one, blurred. */
const LEAST_RADIUS_PX = 9;

const alongX = (from: number, to: number): Extent => ({ axis: 'x', from, to });
const alongY = (from: number, to: number): Extent => ({ axis: 'y', from, to });

/** The metal along an axis, as the median of cuts at these shares of the other, so that one nick does not count. */
function chord({ ring, width, height }: Laid, axis: Axis, shares: number[]): Extent {
  const other = axis === 'x' ? 'y' : 'x';
  const cuts = shares.map((share) =>
    ring
      .filter((point) => Math.abs(point[other] - share * (axis === 'x' ? height : width)) <= 0.6)
      .map((point) => point[axis]),
  );
  return { axis, from: median(cuts.map((cut) => Math.min(...cut))), to: median(cuts.map((cut) => Math.max(...cut))) };
}

/** A fillet of radius r passes (√2 − 1) r from the corner that it rounds. */
function radiusAt({ ring }: Laid, corner: Point): number {
  const radius =
    ring.reduce((least, point) => Math.min(least, distanceBetween(point, corner)), Infinity) / (Math.SQRT2 - 1);
  return radius < LEAST_RADIUS_PX ? 0 : radius;
}

function headed(diameter: string): (laid: Laid) => Gauged {
  return (laid) => ({
    sizes: {
      width: alongX(0, laid.width),
      [diameter]: alongY(0, laid.height),
      thickness: chord(laid, 'y', [0.8, 0.87, 0.94]),
    },
    circle: [alongX(0, laid.height), alongY(0, laid.height)],
  });
}

/** A square is gauged as a flat, since only its numbers tell the two apart. */
export const GAUGES: Record<Exclude<StandardShape, 'square'>, (laid: Laid) => Gauged> = {
  round: ({ width, height }) => ({
    sizes: { diameter: alongY(0, height) },
    circle: [alongX(0, width), alongY(0, height)],
  }),
  hex: ({ width, height }) => ({
    sizes: { acrossFlats: alongY(0, height) },
    tie: { extent: alongX(0, width), times: 2 / Math.sqrt(3) },
  }),
  flat: ({ width, height }) => ({
    sizes: { width: alongX(0, width), thickness: alongY(0, width < height ? NaN : height) },
  }),
  L: (laid) => {
    const upright = chord(laid, 'x', [0.6, 0.7, 0.8]);
    const lying = chord(laid, 'y', [0.6, 0.7, 0.8]);
    return {
      sizes: { thickness: upright, legA: alongY(0, laid.height), legB: alongX(0, laid.width) },
      radiiPx: {
        rootRadius: radiusAt(laid, { x: upright.to, y: lying.to }),
        toeRadius: Math.min(lying.to, upright.to - upright.from, radiusAt(laid, { x: laid.width, y: lying.to })),
      },
      tie: { extent: lying, times: 1 },
    };
  },
  T: (laid) => {
    const web = chord(laid, 'x', [0.1, 0.25, 0.4]);
    const flange = chord(laid, 'y', [0.06, 0.14, 0.9]);
    return {
      sizes: {
        width: alongX(0, laid.width),
        height: alongY(0, laid.height),
        flangeThickness: flange,
        webThickness: web,
      },
      radiiPx: { rootRadius: Math.min(...[web.from, web.to].map((x) => radiusAt(laid, { x, y: flange.from }))) },
    };
  },
  bulb: headed('bulbDiameter'),
  hinge: headed('knuckleDiameter'),
};
