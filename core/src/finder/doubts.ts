import { formatContent, isUnconfirmed, limitTable, type Chemistry, type GradeLimit } from '../grades';
import { formatList, isAbove, isBelow } from '../numbers';
import { compareWithLimit, failureText, isBroken } from './check-limit';
import { contentByDifference, totalContent, type AlloyReading } from './reading';

const MOST_UNACCOUNTED = 1;
/** From here up, an element was probably added on purpose. */
const ALLOYING_CONTENT = 0.5;

/** The unmeasured elements that a minimum depends on. The remainder is not one: it is taken by difference. */
export function unmeasuredMinimums(reading: AlloyReading, alloy: Chemistry): string[] {
  const { listed, remainder } = limitTable(alloy);
  const needed = listed.flatMap(({ kind, elements, min }) => {
    if (!min || kind === 'remainder') return [];
    if (kind === 'element') return [elements[0]];
    return isBelow(totalContent(reading, elements).min, min) ? elements : [];
  });
  return [...new Set(needed)].filter((element) => !reading.has(element) && element !== remainder?.elements[0]);
}

/** A sum goes unchecked while part of it is unmeasured, though what was measured may already tell against it. */
function uncheckedBreach(reading: AlloyReading, limit: GradeLimit): string[] {
  const { kind, elements } = limit;
  const missing = (kind === 'sum' ? elements : [elements[0]]).filter((element) => !reading.has(element));
  if (kind === 'remainder' || elements.length === 1 || missing.length === 0) return [];
  const check =
    kind === 'sum'
      ? compareWithLimit({ ...limit, max: undefined }, contentByDifference(reading, elements))
      : compareWithLimit(limit, totalContent(reading, elements), false);
  return isBroken(check) ? [`Measure ${formatList(missing)}: the rest of the reading gives ${failureText(check)}`] : [];
}

/** Why a reading that breaks no limit may still be another metal. */
export function findDoubts(reading: AlloyReading, alloy: Chemistry): string[] {
  const { listed, named, remainder } = limitTable(alloy);
  const doubts = listed.flatMap((limit) => uncheckedBreach(reading, limit));

  const missing = unmeasuredMinimums(reading, alloy);
  if (missing.length > 0) {
    doubts.push(
      `${formatList(missing)} ${missing.length > 1 ? 'have minimums and were' : 'has a minimum and was'} not measured`,
    );
  }

  const unaccounted = contentByDifference(reading, []).min;
  if ((!remainder || reading.has(remainder.elements[0])) && isAbove(unaccounted, MOST_UNACCOUNTED)) {
    doubts.push(`${formatContent(unaccounted)} % of the metal is unaccounted for`);
  }

  for (const [element, { kind, max }] of reading) {
    if (kind === 'under' || isBelow(max, ALLOYING_CONTENT)) continue;
    // Silver counts as copper in "Cu+Ag", but sterling silver is no copper.
    const limited = listed.some((limit) =>
      limit.kind === 'sum' ? limit.elements.includes(element) : limit.elements[0] === element,
    );
    if (limited) continue;
    const cause = named.has(element) ? 'has no limit of its own' : 'is not listed';
    doubts.push(`${element} ${formatContent(max)} ${cause} in this grade`);
  }

  if (isUnconfirmed(alloy, 'composition')) doubts.push('Composition not confirmed');
  return doubts;
}
