import { type ComponentResult, sum } from '@billetwise/core';
import type { Random } from '../kit/random';

export const FAMILIES = ['shaft', 'fitting', 'bush', 'block'] as const;
export type Family = (typeof FAMILIES)[number];

/** In millimetres. */
export type Envelope = Pick<ComponentResult, 'stockShape' | 'size' | 'thickness' | 'length'>;

/** Picks a size between two bounds, in steps that suit the drawing's unit. */
export type Sizer = (lowMm: number, highMm: number) => number;

interface Step {
  /** The diameter, or across flats. */
  sizeMm: number;
  lengthMm: number;
  isHex: boolean;
}

export interface TurnedPart {
  steps: Step[];
  /** 0 for a solid part. */
  boreMm: number;
  envelope: Envelope;
}

export function turnedPart(family: Exclude<Family, 'block'>, random: Random, size: Sizer): TurnedPart {
  const stockMm = size(12, family === 'bush' ? 70 : 48);
  const count = random.pick({ shaft: [2, 3, 3, 4, 5], fitting: [1, 2, 2, 3, 3], bush: [1, 2, 2] }[family]);
  const widest = Math.floor(random.between(0, count));
  const steps = Array.from({ length: count }, (_, at): Step => {
    const share = 1 - 0.16 * Math.abs(at - widest);
    const isCollar = at === widest && count > 1 && family !== 'shaft';
    return {
      sizeMm: at === widest ? stockMm : size((share - 0.1) * stockMm, share * stockMm),
      lengthMm: isCollar ? size(0.2 * stockMm, 0.5 * stockMm) : size(0.45 * stockMm, 1.4 * stockMm),
      isHex: at === widest && family === 'fitting',
    };
  });
  const thinnestMm = Math.min(...steps.map((step) => step.sizeMm));
  return {
    steps,
    boreMm: family === 'shaft' ? 0 : size(0.4 * thinnestMm, 0.68 * thinnestMm),
    envelope: {
      stockShape: family === 'fitting' ? 'hex' : 'round',
      size: stockMm,
      length: sum(steps.map((step) => step.lengthMm)),
    },
  };
}

export function blockPart(random: Random, size: Sizer): Envelope {
  const widthMm = size(16, 60);
  const lengthMm = size(1.2 * widthMm, 2.8 * widthMm);
  return random.chance(0.25)
    ? { stockShape: 'square', size: widthMm, length: lengthMm }
    : { stockShape: 'flat', size: widthMm, thickness: size(0.25 * widthMm, 0.8 * widthMm), length: lengthMm };
}
