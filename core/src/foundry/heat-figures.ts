import { floorCount, formatFixed, formatPercent, formatPlain } from '../numbers';
import type { Figure } from '../tools';
import { sums, worked } from '../tools/worked';
import { inStepOrder, shareLeft, type LossPercents, type MetalBalance, type StepLoss } from './losses';

const CHARGE = { id: 'chargeKg', label: 'Charge per heat', unit: 'kg' };

export function fullCharge(capacityKg: number): Figure {
  return worked({
    ...CHARGE,
    value: capacityKg,
    words: 'the capacity, as no moulds are counted',
    numbers: () => sums`${capacityKg} kg`,
  });
}

export function chargeForMoulds(capacityKg: number, moulds: number, mouldKg: number): Figure {
  return worked({
    ...CHARGE,
    value: Math.min(capacityKg, moulds * mouldKg),
    words: 'the lesser of capacity and moulds × mould weight',
    numbers: () => sums`the lesser of ${capacityKg} kg and ${moulds} × ${mouldKg} kg`,
  });
}

export function mouldsFilled(chargeKg: number, { burnSlag }: LossPercents, mouldKg: number): Figure {
  return worked({
    id: 'mouldsFilled',
    label: 'Moulds filled',
    value: (chargeKg * shareLeft([burnSlag])) / mouldKg,
    // A mould that is nearly full must not show as a full one.
    format: (moulds) => formatFixed(Math.min(moulds, floorCount(moulds) + 0.99), 2),
    unit: '',
    hint: 'After burning and slag',
    words: 'charge × (1 − burning and slag) ÷ mould weight',
    numbers: () => sums`${chargeKg} kg × (1 − ${burnSlag} %) ÷ ${mouldKg} kg`,
  });
}

export const YIELD = { id: 'yieldPct', label: 'Yield', unit: '%', format: formatPercent };

export function yieldOfLosses(losses: LossPercents): Figure {
  const percents = inStepOrder(losses);
  return worked({
    ...YIELD,
    value: 100 * shareLeft(percents),
    hint: 'After all four losses',
    words: 'good metal ÷ charge, with each loss taken from what the one before left',
    numbers: () => percents.map((percent) => sums`(1 − ${percent} %)`).join(' × '),
  });
}

function stepFigure({ step, percent, isScrap, beforeKg, lostKg }: StepLoss): Figure {
  return worked({
    id: `${step.id}Kg`,
    label: step.label,
    value: lostKg,
    unit: 'kg',
    hint: `${formatPlain(percent)} %, ${isScrap ? 'scrap' : 'true loss'}`,
    words: 'metal that reaches this step × its loss',
    numbers: () => sums`${beforeKg} kg × ${percent} %`,
  });
}

export function balanceFigures({
  chargeKg,
  steps,
  outputKg,
  totalLossKg,
  recoverableKg,
  netLossKg,
}: MetalBalance): Figure[] {
  const terms = (some: StepLoss[], sign: string): string => some.map(({ lostKg }) => sums`${lostKg}`).join(sign) || '0';
  const totals = [
    {
      id: 'outputKg',
      label: 'Good metal',
      value: outputKg,
      words: 'charge − the loss at each step',
      numbers: () => sums`${chargeKg} − ${terms(steps, ' − ')}`,
    },
    {
      id: 'totalLossKg',
      label: 'Total loss',
      value: totalLossKg,
      hint: 'Scrap and net loss',
      words: 'charge − good metal',
      numbers: () => sums`${chargeKg} kg − ${outputKg} kg`,
    },
    {
      id: 'recoverableKg',
      label: 'Recoverable',
      value: recoverableKg,
      hint: 'Scrap to melt again',
      words: 'the sum of the steps marked as scrap',
      numbers: () =>
        terms(
          steps.filter(({ isScrap }) => isScrap),
          ' + ',
        ),
    },
    {
      id: 'netLossKg',
      label: 'Net loss',
      value: netLossKg,
      hint: 'Metal that is gone',
      words: 'total loss − recoverable',
      numbers: () => sums`${totalLossKg} kg − ${recoverableKg} kg`,
    },
  ];
  return [...totals.map((total) => worked({ ...total, unit: 'kg' })), ...steps.map(stepFigure)];
}
