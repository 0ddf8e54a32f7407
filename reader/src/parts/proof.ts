import { sumOf } from '../raster/statistics';
import type { Measured } from './measure';
import { isBoxy } from './view';

/** The numbers that agree on a scale must weigh this much in all, which one alone never does. */
const LEAST_EVIDENCE = 1.04;

/** Whether every size is printed, or is the sum of printed sizes, and the numbers bear one another out. */
export function isProven({ kind, witnesses, sizes, isInLine }: Measured): boolean {
  // One number may give both sides of a square, but not a length and a diameter.
  if (kind !== 'block' && sizes[0].clue?.number === sizes[1].clue?.number) return false;
  const isAnchored = isInLine || sizes.some(({ clue }) => clue?.span?.isStrong);
  return (
    isAnchored &&
    sumOf([...witnesses.values()], (weight) => weight) >= LEAST_EVIDENCE &&
    sizes.every(({ source }) => source !== 'scaled')
  );
}

/** Whether views in line give the proportions, though the numbers do not prove the sizes. */
export function isLikely({ kind, views, isInLine, overalls, sizes }: Measured): boolean {
  if (!isInLine || (kind === 'block' && !views.every(isBoxy))) return false;
  return (
    sizes.some(({ clue }) => clue?.span?.isStrong) &&
    sizes.every(({ source }, i) => source !== 'scaled' || overalls[i].isCertain)
  );
}
