import { roundTo } from '../numbers';
import type { LossStepId, MetalBalance } from './losses';

export type WaterfallStage = 'charge' | LossStepId | 'output';

/** One bar of the chart, in percent of the charge. */
export interface WaterfallSpan {
  kind: 'metal' | 'scrap' | 'loss';
  fromPct: number;
  widthPct: number;
}

export function waterfallSpan({ chargeKg, steps, outputKg }: MetalBalance, stage: WaterfallStage): WaterfallSpan {
  const ofCharge = (kg: number): number => roundTo((100 * kg) / chargeKg, 2);
  const loss = steps.find(({ step }) => step.id === stage);
  if (!loss) return { kind: 'metal', fromPct: 0, widthPct: stage === 'charge' ? 100 : ofCharge(outputKg) };
  return { kind: loss.isScrap ? 'scrap' : 'loss', fromPct: ofCharge(loss.afterKg), widthPct: ofCharge(loss.lostKg) };
}
