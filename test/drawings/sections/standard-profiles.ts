import { readSection, type Section, type ShapeId } from '@billetwise/core';
import type { Random } from '../kit/random';
import type { PickSize, Profile } from './profile';

type Sizes = Record<string, number>;
export type StandardShape = Exclude<ShapeId, 'custom'>;

const SIZES: Record<StandardShape, (size: PickSize, overall: number, random: Random) => Sizes> = {
  round: (_, diameter) => ({ diameter }),
  hex: (_, acrossFlats) => ({ acrossFlats }),
  square: (_, side) => ({ side }),
  flat: (size, width) => ({ width, thickness: size(0.12 * width, 0.7 * width) }),
  L: (size, legA, random) => {
    const thickness = size(0.08 * legA, 0.22 * legA);
    return {
      legA,
      legB: size(0.6 * legA, legA),
      thickness,
      ...(random.chance(0.4) && { rootRadius: size(0.6 * thickness, thickness) }),
    };
  },
  T: (size, width, random) => ({
    width,
    height: size(0.6 * width, 1.2 * width),
    flangeThickness: size(0.08 * width, 0.22 * width),
    webThickness: size(0.08 * width, 0.3 * width),
    ...(random.chance(0.3) && { rootRadius: size(0.06 * width, 0.12 * width) }),
  }),
  bulb: (size, width) => ({
    width,
    bulbDiameter: size(0.3 * width, 0.5 * width),
    thickness: size(0.07 * width, 0.16 * width),
  }),
  hinge: (size, width) => ({
    width,
    knuckleDiameter: size(0.3 * width, 0.5 * width),
    thickness: size(0.07 * width, 0.13 * width),
  }),
};

export const STANDARD_SHAPES = Object.keys(SIZES) as StandardShape[];

/** One of the calculator's shapes. A sketch has each size drawn up to a fifth off. */
export function standardProfile(shape: StandardShape, random: Random, size: PickSize, isSketch: boolean): Profile {
  const sizes = SIZES[shape](size, size(16, 110), random);
  const room = sizes.bulbDiameter ?? sizes.knuckleDiameter ?? Math.min(...Object.values(sizes));
  const hollow = shape !== 'L' && shape !== 'T' && room > 6 && random.chance(0.35);
  if (hollow) sizes.inner = size(0.35 * room, 0.75 * room);
  const bore = random.pick(['round', 'same'] as const);
  const sectionOf = (stretch: () => number): Section | undefined => {
    const rawEntries = Object.fromEntries(
      Object.entries(sizes).map(([name, sizeMm]) => [name, (sizeMm * stretch()).toFixed(4)]),
    );
    return readSection({ unit: 'mm', shape, hollow, bore, rawEntries });
  };
  const truth = sectionOf(() => 1);
  const drawn = isSketch ? sectionOf(() => random.between(0.8, 1.2)) : truth;
  if (!truth || !drawn) return standardProfile(shape, random, size, isSketch);

  const printed: Sizes = { ...sizes, wall: truth.bore?.wallMm ?? 0 };
  return {
    name: `${hollow ? 'hollow ' : ''}${shape}${isSketch ? ' sketch' : ''}`,
    truth: truth.picture.contours,
    drawn: drawn.picture.contours,
    marks: drawn.picture.marks
      .filter(({ field }) => printed[field] > 0 && (field !== 'wall' || random.chance(0.3)))
      .map(({ field, text, ...place }) => ({ ...place, sizeMm: printed[field], sign: /^[ØR]/.exec(text)?.[0] })),
  };
}
