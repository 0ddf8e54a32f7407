import { ceilCount, piecesIn, roundTo } from '../numbers';

/** How one bar divides. A lathe parts off every piece, so the last one takes its allowance too. */
export interface BarCut {
  barLengthMm: number;
  cutLengthMm: number;
  remnantMm: number;
  partsPerBar: number;
  /** What is left besides the remnant, too short for another part. */
  offcutMm: number;
}

export function divideBar(barLengthMm: number, remnantMm: number, cutLengthMm: number): BarCut {
  const usableMm = barLengthMm - remnantMm;
  const partsPerBar = piecesIn(usableMm, cutLengthMm);
  const offcutMm = Math.max(0, roundTo(usableMm - partsPerBar * cutLengthMm, 6));
  return { barLengthMm, cutLengthMm, remnantMm, partsPerBar, offcutMm };
}

/** Rejects are a share of the parts that are made, so 100 good ones at 20 % take 125. */
export function partsToMake(quantity: number, rejectPct: number): number {
  return ceilCount(quantity / (1 - rejectPct / 100));
}
