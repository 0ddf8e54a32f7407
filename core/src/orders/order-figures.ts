import { YIELD } from '../foundry/heat-figures';
import { balanceMetal, shareLeft, type LossPercents, type ScrapFlags } from '../foundry/losses';
import { ceilCount, formatAmount, formatCount, M_PER_FT } from '../numbers';
import type { Figure } from '../tools';
import { sums, worked, type FigureParts } from '../tools/worked';
import type { Quantity, QuantityEntries } from './quantity';

/** The whole number that covers an exact quotient. */
function covering({ value, words, numbers, ...parts }: Omit<FigureParts, 'unit'>): Figure {
  return worked({
    ...parts,
    value: Math.max(1, ceilCount(value)),
    format: formatCount,
    unit: '',
    words: `${words}, rounded up`,
    numbers: () => sums`${numbers()} = ${value}, rounded up`,
  });
}

export function typedYield(percent: number): Figure {
  return worked({
    ...YIELD,
    value: percent,
    hint: 'As typed',
    words: 'the yield typed in this plan',
    numbers: () => sums`${percent} %`,
  });
}

export function lengthFigures(
  { basis }: QuantityEntries,
  { kg, metres, pieces, pieceLengthMm = 0 }: Quantity,
  kgPerM = 0,
): Figure[] {
  if (!metres) return [];
  const how = {
    kg: { words: 'order weight ÷ weight per metre', numbers: () => sums`${kg ?? 0} kg ÷ ${kgPerM} kg/m` },
    metres: { words: 'the length ordered', numbers: () => sums`${metres} m` },
    pieces: { words: 'pieces × piece length', numbers: () => sums`${pieces ?? 0} × ${pieceLengthMm / 1000} m` },
  }[basis];
  const figures = [
    worked({ id: 'metres', label: 'Metres', value: metres, unit: 'm', ...how }),
    worked({
      id: 'feet',
      label: 'Feet',
      value: metres / M_PER_FT,
      unit: 'ft',
      words: `metres ÷ ${M_PER_FT}`,
      numbers: () => sums`${metres} m ÷ ${M_PER_FT}`,
    }),
  ];
  if (basis === 'kg' || !kg) return figures;
  const numbers = (): string => sums`${metres} m × ${kgPerM} kg/m`;
  return [
    worked({
      id: 'orderKg',
      label: 'Order weight',
      value: kg,
      unit: 'kg',
      words: 'metres × weight per metre',
      numbers,
    }),
    ...figures,
  ];
}

export function rawMaterial(orderKg: number, yieldPct: number): Figure {
  return worked({
    id: 'rawKg',
    label: 'Raw material',
    value: (orderKg * 100) / yieldPct,
    unit: 'kg',
    hint: 'To charge in all',
    words: 'order weight ÷ yield',
    numbers: () => sums`${orderKg} kg ÷ ${yieldPct} %`,
  });
}

const COUNTS = {
  billets: { label: 'Billets', each: 'billet weight' },
  moulds: { label: 'Moulds', each: 'mould weight' },
  heats: { label: 'Heats', each: 'charge per heat' },
};

export function countToMake(id: keyof typeof COUNTS, rawKg: number, eachKg: number): Figure {
  return covering({
    id,
    label: COUNTS[id].label,
    value: rawKg / eachKg,
    hint: `${formatAmount(eachKg)} kg each`,
    words: `raw material ÷ ${COUNTS[id].each}`,
    numbers: () => sums`${rawKg} kg ÷ ${eachKg} kg`,
  });
}

export function billetsAtPress(orderKg: number, { discardSkin, draw }: LossPercents, billetKg: number): Figure {
  return covering({
    id: 'pressBillets',
    label: 'Billets at the press',
    value: orderKg / shareLeft([discardSkin, draw]) / billetKg,
    hint: 'After melt and saw losses',
    words: 'order weight ÷ ((1 − discard and skin) × (1 − draw loss)) ÷ billet weight',
    numbers: () => sums`${orderKg} kg ÷ ((1 − ${discardSkin} %) × (1 − ${draw} %)) ÷ ${billetKg} kg`,
  });
}

/** The setup's share of scrap in all that is lost, which also holds for a typed yield. */
export function recoverableKg(orderKg: number, rawKg: number, losses: LossPercents, recoverable: ScrapFlags): number {
  const balance = balanceMetal(rawKg, losses, recoverable);
  return balance.totalLossKg === 0 ? 0 : (Math.max(0, rawKg - orderKg) * balance.recoverableKg) / balance.totalLossKg;
}

export function freshMetal(rawKg: number, scrapKg: number): Figure {
  return worked({
    id: 'freshKg',
    label: 'Fresh metal',
    value: rawKg - scrapKg,
    unit: 'kg',
    hint: `With ${formatAmount(scrapKg)} kg of scrap melted again`,
    words: 'raw material − recoverable scrap',
    numbers: () => sums`${rawKg} kg − ${scrapKg} kg`,
  });
}
