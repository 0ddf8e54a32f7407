import {
  formatAmount,
  formatCount,
  formatCounted,
  formatPercent,
  formatSize,
  M_PER_FT,
  sizeText,
  UNIT_MARK,
  type Unit,
} from '../numbers';
import type { Figure } from '../tools';
import { sums, worked } from '../tools/worked';
import type { Batch } from './read-batch';

function cutLength({ cutLengthMm, partLengthMm = 0, allowanceMm = 0 }: Batch, unit: Unit): Figure | undefined {
  if (!cutLengthMm) return undefined;
  return worked({
    id: 'cutLengthMm',
    label: 'Cut length',
    value: cutLengthMm,
    unit: UNIT_MARK[unit],
    hint: 'For each part',
    format: (sizeMm) => sizeText(sizeMm, unit),
    words: 'part length + allowance',
    numbers: () => `${formatSize(partLengthMm, unit)} + ${formatSize(allowanceMm, unit)}`,
  });
}

function partsToCut({ partsToCut, quantity = 0, rejectPct }: Batch): Figure | undefined {
  if (!partsToCut || !rejectPct) return undefined;
  return worked({
    id: 'partsToCut',
    label: 'Parts to cut',
    value: partsToCut,
    unit: '',
    hint: `${formatCount(partsToCut - quantity)} for rejects`,
    format: formatCount,
    words: 'quantity ÷ (1 − rejects), rounded up',
    numbers: () => sums`${quantity} ÷ (1 − ${rejectPct} %)`,
  });
}

function totalLength({ totalLengthM, partsToCut = 0, cutLengthMm = 0 }: Batch, unit: Unit): Figure | undefined {
  if (!totalLengthM) return undefined;
  return worked({
    id: 'totalLengthM',
    label: 'Total length',
    value: totalLengthM,
    unit: 'm',
    hint: unit === 'inch' ? `${formatAmount(totalLengthM / M_PER_FT)} ft` : 'Without remnants',
    words: 'parts × cut length ÷ 1000',
    numbers: () => sums`${partsToCut} × ${cutLengthMm} mm ÷ 1000`,
  });
}

function totalWeight({ totalKg, totalLengthM = 0, kgPerM = 0 }: Batch): Figure | undefined {
  if (!totalKg) return undefined;
  return worked({
    id: 'totalKg',
    label: 'Total weight',
    value: totalKg,
    unit: 'kg',
    hint: `At ${formatAmount(kgPerM)} kg/m`,
    words: 'total length × weight per metre',
    numbers: () => sums`${totalLengthM} m × ${kgPerM} kg/m`,
  });
}

function partsPerBar({ cut }: Batch): Figure | undefined {
  if (!cut) return undefined;
  return worked({
    id: 'partsPerBar',
    label: 'Parts per bar',
    value: cut.partsPerBar,
    unit: '',
    hint: 'After the remnant',
    format: formatCount,
    words: '(bar length − remnant) ÷ cut length, rounded down',
    numbers: () => sums`(${cut.barLengthMm} mm − ${cut.remnantMm} mm) ÷ ${cut.cutLengthMm} mm`,
  });
}

function barsToBuy({ bars, cut, partsToCut = 0 }: Batch): Figure | undefined {
  if (!bars || !cut) return undefined;
  const spare = bars * cut.partsPerBar - partsToCut;
  return worked({
    id: 'bars',
    label: 'Bars to buy',
    value: bars,
    unit: '',
    hint: `${formatCounted(spare, 'part')} to spare`,
    format: formatCount,
    words: 'parts ÷ parts per bar, rounded up',
    numbers: () => `${partsToCut} ÷ ${cut.partsPerBar}`,
  });
}

function barsWeight({ barsKg, cut, bars = 0, kgPerM = 0 }: Batch): Figure | undefined {
  if (!barsKg || !cut) return undefined;
  return worked({
    id: 'barsKg',
    label: 'Weight to buy',
    value: barsKg,
    unit: 'kg',
    hint: 'In whole bars',
    words: 'bars × bar length × weight per metre',
    numbers: () => sums`${bars} × ${cut.barLengthMm / 1000} m × ${kgPerM} kg/m`,
  });
}

function swarf({ finishedKg, totalKg, partsToCut = 0 }: Batch): Figure | undefined {
  if (!finishedKg || !totalKg) return undefined;
  const swarfKg = Math.max(0, totalKg - partsToCut * finishedKg);
  return worked({
    id: 'swarfKg',
    label: 'Swarf',
    value: swarfKg,
    unit: 'kg',
    hint: `${formatPercent((swarfKg / totalKg) * 100)} % of total weight`,
    words: 'total weight − parts × finished weight',
    numbers: () => sums`${totalKg} kg − ${partsToCut} × ${finishedKg} kg`,
  });
}

export function batchFigures(batch: Batch, unit: Unit): Figure[] {
  const figures = [barsToBuy, barsWeight, partsPerBar, cutLength, partsToCut, totalLength, totalWeight, swarf];
  return figures.flatMap((figure) => figure(batch, unit) ?? []);
}
