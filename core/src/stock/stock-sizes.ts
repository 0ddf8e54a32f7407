import { ceilCount, fromMm, isAbove, toMm, type Unit } from '../numbers';

/** The sizes that mills stock, in the unit's own numbers: every multiple of `step` up to `upTo`. */
const SERIES: Record<Unit, { upTo: number; step: number }[]> = {
  mm: [
    { upTo: 10, step: 0.5 },
    { upTo: 42, step: 1 },
    { upTo: 45, step: 5 },
    { upTo: 50, step: 2 },
    { upTo: Infinity, step: 5 },
  ],
  inch: [
    { upTo: 1 / 2, step: 1 / 32 },
    { upTo: 2, step: 1 / 16 },
    { upTo: 4, step: 1 / 8 },
    { upTo: Infinity, step: 1 / 4 },
  ],
};

/** Drawings print 7/16 as .438, which is half a thousandth of an inch over, and still comes from 7/16 bar. */
export const PRINTED_SLACK_MM = 0.015;

/** The next common bar size at or above a part's size, in the metric or the inch series. */
export function nextStockSizeMm(sizeMm: number, series: Unit): number {
  const size = fromMm(series === 'inch' ? sizeMm - PRINTED_SLACK_MM : sizeMm, series);
  const { step } = SERIES[series].find(({ upTo }) => !isAbove(size, upTo))!;
  return toMm(Math.max(1, ceilCount(size / step)) * step, series);
}
