import { findElement, formatContent } from '../grades';
import { hasProblems, isAbove, type Problems } from '../numbers';
import { parseMeasurement } from './parse-measurement';
import { contentByDifference, totalContent, type AlloyReading, type Measurement } from './reading';

export interface ReadingRow {
  element: string;
  text: string;
}

interface ParsedReading {
  /** Absent while nothing is measured or anything is refused: a verdict on part of a reading could pass the wrong metal. */
  reading?: AlloyReading;
  /** By element, or under `total`. */
  problems: Problems;
}

/** Analysers do not normalise exactly. */
export const HIGHEST_TOTAL_PCT = 101;

export function parseReading(rows: readonly ReadingRow[]): ParsedReading {
  const reading = new Map<string, Measurement>();
  const problems: Problems = {};
  let balance: string | undefined;
  for (const row of rows) {
    const element = findElement(row.element);
    const parsed = parseMeasurement(row.text);
    if (parsed.status === 'empty') continue;
    if (!element) problems[row.element] = `${row.element} is not an element’s symbol`;
    else if (parsed.status === 'invalid') problems[element] = parsed.message;
    else if (reading.has(element)) problems[element] = `${element} is given twice`;
    else if (parsed.value.kind === 'balance' && balance) problems[element] = `${balance} is already the balance`;
    else {
      if (parsed.value.kind === 'balance') balance = element;
      reading.set(element, parsed.value);
    }
  }

  const least = totalContent(reading, [...reading.keys()]).min;
  if (isAbove(least, HIGHEST_TOTAL_PCT)) {
    problems.total = `The values add up to ${formatContent(least)} %, more than ${HIGHEST_TOTAL_PCT}`;
  }
  if (hasProblems({ problems }) || reading.size === (balance ? 1 : 0)) return { problems };
  if (balance) reading.set(balance, { kind: 'balance', ...contentByDifference(reading, [balance]) });
  return { reading, problems };
}
