import * as z from 'zod';
import { sum } from '../numbers';

export const lossStepIdSchema = z.enum(['burnSlag', 'topSaw', 'discardSkin', 'draw']);
export type LossStepId = z.infer<typeof lossStepIdSchema>;

export interface LossStep {
  id: LossStepId;
  label: string;
  parts: readonly { id: string; label: string }[];
}

/** In the order that the metal meets them. */
export const LOSS_STEPS: readonly LossStep[] = [
  {
    id: 'burnSlag',
    label: 'Burning and slag',
    parts: [
      { id: 'burning', label: 'Burning' },
      { id: 'slag', label: 'Slag' },
    ],
  },
  {
    id: 'topSaw',
    label: 'Top and saw cutting',
    parts: [
      { id: 'topCut', label: 'Top cut' },
      { id: 'sawCut', label: 'Saw cut' },
    ],
  },
  {
    id: 'discardSkin',
    label: 'Discard and skin',
    parts: [
      { id: 'discard', label: 'Discard' },
      { id: 'skin', label: 'Skin' },
    ],
  },
  { id: 'draw', label: 'Draw loss', parts: [] },
];

export type LossPercents = Record<LossStepId, number>;
export type ScrapFlags = Record<LossStepId, boolean>;

export interface StepLoss {
  step: LossStep;
  percent: number;
  isScrap: boolean;
  beforeKg: number;
  lostKg: number;
  afterKg: number;
}

export interface MetalBalance {
  chargeKg: number;
  steps: StepLoss[];
  outputKg: number;
  totalLossKg: number;
  recoverableKg: number;
  netLossKg: number;
}

/** The share of the metal that comes through these losses, each taken from what the one before left. */
export function shareLeft(percents: readonly number[]): number {
  return percents.reduce((share, percent) => share * (1 - percent / 100), 1);
}

export function inStepOrder(losses: LossPercents): number[] {
  return LOSS_STEPS.map(({ id }) => losses[id]);
}

export function balanceMetal(chargeKg: number, losses: LossPercents, recoverable: ScrapFlags): MetalBalance {
  let leftKg = chargeKg;
  const steps = LOSS_STEPS.map((step) => {
    const beforeKg = leftKg;
    const lostKg = (beforeKg * losses[step.id]) / 100;
    leftKg -= lostKg;
    return { step, percent: losses[step.id], isScrap: recoverable[step.id], beforeKg, lostKg, afterKg: leftKg };
  });
  // Summed, not subtracted, so that a loss of nothing is exactly 0.
  const recoverableKg = sum(steps.map(({ isScrap, lostKg }) => (isScrap ? lostKg : 0)));
  const netLossKg = sum(steps.map(({ isScrap, lostKg }) => (isScrap ? 0 : lostKg)));
  return { chargeKg, steps, outputKg: leftKg, totalLossKg: recoverableKg + netLossKg, recoverableKg, netLossKg };
}
