import { checkGrade, readingOfPercents } from '../finder';
import type { Chemistry, CompositionRow } from '../grades';
import { clamp, isAbove, roundTo, sum } from '../numbers';
import type { Percents } from './melt';

/** Each element this far along its range. The remainder, or else the largest element, makes up 100 where it can. */
function percentsAt(rows: CompositionRow[], share: number): Percents {
  const percents = rows.map(({ min = 0, max = min }) => min + share * (max - min));
  const remainder = rows.findIndex(({ isRemainder }) => isRemainder);
  const base = remainder >= 0 ? remainder : percents.indexOf(Math.max(...percents));
  percents[base] = clamp(percents[base] + 100 - sum(percents), rows[base].min ?? 0, rows[base].max ?? 100);
  return Object.fromEntries(rows.map(({ element }, row) => [element, roundTo(percents[row], 8)]));
}

/** What scrap of an alloy is taken to hold: the middle of each range, or less where the middles would not be that alloy. */
export function nominalPercents(alloy: Chemistry): Percents {
  const rows = alloy.composition ?? [];
  if (rows.length === 0) return {};
  const isPossible = (percents: Percents): boolean =>
    !isAbove(roundTo(sum(Object.values(percents)), 6), 100) &&
    checkGrade(readingOfPercents(percents), alloy).verdict !== 'failed';
  return [0.5, 0.25, 0.1].map((share) => percentsAt(rows, share)).find(isPossible) ?? percentsAt(rows, 0);
}
