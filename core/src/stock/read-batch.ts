import { kgPerMetre } from '../extrusion';
import {
  ceilCount,
  formatAmount,
  formatSize,
  isAbove,
  isBelow,
  parseCount,
  parseDensity,
  parseLoss,
  parseNumber,
  type EntryReader,
  type Unit,
} from '../numbers';
import { readSection, type Section } from '../sections';
import { divideBar, partsToMake, type BarCut } from './bars';
import { COMPONENT_LABELS as LABELS, type ComponentInputs } from './inputs';

/** A batch in plain numbers. Each is absent while anything that it depends on is empty or refused. */
export interface Batch {
  section?: Section;
  density?: number;
  kgPerM?: number;
  partLengthMm?: number;
  allowanceMm?: number;
  cutLengthMm?: number;
  /** Good parts. */
  quantity?: number;
  rejectPct?: number;
  /** The quantity and its rejects. */
  partsToCut?: number;
  totalLengthM?: number;
  totalKg?: number;
  cut?: BarCut;
  bars?: number;
  barsKg?: number;
  /** Of one part. */
  finishedKg?: number;
}

function readCut(reader: EntryReader, cutLengthMm: number | undefined, unit: Unit): BarCut | undefined {
  const barLengthMm = reader.size('barLength', { need: LABELS.barLength });
  const remnantMm = reader.size('remnant', { zero: true, otherwise: 0 });
  if (barLengthMm === undefined || remnantMm === undefined) return undefined;
  if (!isBelow(remnantMm, barLengthMm)) {
    return reader.refuse('remnant', `Invalid size: it must be under the bar length (${formatSize(barLengthMm, unit)})`);
  }
  if (cutLengthMm === undefined) return undefined;
  const cut = divideBar(barLengthMm, remnantMm, cutLengthMm);
  if (cut.partsPerBar > 0) return cut;
  const usable = formatSize(barLengthMm - remnantMm, unit);
  return reader.refuse(
    'partLength',
    `Invalid size: with its allowance it is longer than the bar, which has ${usable} to cut`,
  );
}

function readFinishedKg(reader: EntryReader, stockGrams: number | undefined): number | undefined {
  const grams = reader.number('finishedWeight', (text) =>
    parseNumber(text, { noun: 'weight', mark: /g(ms?|rams?)?\.?$/i }),
  );
  if (grams && stockGrams && isAbove(grams, stockGrams)) {
    return reader.refuse(
      'finishedWeight',
      `Invalid weight: the stock for one part weighs only ${formatAmount(stockGrams)} g`,
    );
  }
  return grams && grams / 1000;
}

/** Every number joined by `&&` here is above 0 when it is there. */
export function readBatch(inputs: ComponentInputs, reader: EntryReader): Batch {
  const section = readSection(inputs, reader);
  const typedLengthMm = reader.size('partLength', { need: LABELS.partLength });
  const allowanceMm = reader.size('allowance', { zero: true, otherwise: 0 });
  const quantity = reader.number('quantity', parseCount, { need: LABELS.quantity });
  const rejectPct = reader.number('rejects', parseLoss, { otherwise: 0 });
  const density = reader.number('density', parseDensity, { need: LABELS.density });

  const withAllowanceMm = allowanceMm === undefined ? undefined : typedLengthMm && typedLengthMm + allowanceMm;
  const cut = readCut(reader, withAllowanceMm, inputs.unit);
  const [partLengthMm, cutLengthMm] = reader.problems.partLength ? [] : [typedLengthMm, withAllowanceMm];

  const kgPerM = section && density && kgPerMetre(section.areaMm2, density);
  const partsToCut = rejectPct === undefined ? undefined : quantity && partsToMake(quantity, rejectPct);
  const totalLengthM = partsToCut && cutLengthMm && (partsToCut * cutLengthMm) / 1000;
  const totalKg = totalLengthM && kgPerM && totalLengthM * kgPerM;
  const bars = partsToCut && cut && Math.max(1, ceilCount(partsToCut / cut.partsPerBar));
  const barsKg = cut && bars && kgPerM && (bars * cut.barLengthMm * kgPerM) / 1000;
  const finishedKg = readFinishedKg(reader, kgPerM && partLengthMm && kgPerM * partLengthMm);

  const typed = { section, density, partLengthMm, allowanceMm, quantity, rejectPct, finishedKg };
  return { ...typed, kgPerM, cutLengthMm, partsToCut, totalLengthM, totalKg, cut, bars, barsKg };
}
