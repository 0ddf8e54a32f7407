import { formatContent, formatContentRange, gradeLimits, limitTable, type Alloy, type Chemistry } from '../grades';
import { formatCounted } from '../numbers';
import { checkLimit, isBroken, type LimitCheck } from './check-limit';
import { findDoubts, unmeasuredMinimums } from './doubts';
import { contentByDifference, type AlloyReading } from './reading';

/** `doubtful` is met on what was measured. An `unchecked` grade is neither met nor failed. */
export type GradeVerdict = 'met' | 'doubtful' | 'failed' | 'unchecked';

export const VERDICT_WORDS: Record<GradeVerdict, string> = {
  met: 'Met',
  doubtful: 'Met on what was measured',
  failed: 'Not met',
  unchecked: 'No limit checked',
};

export interface GradeCheck<A extends Chemistry = Alloy> {
  alloy: A;
  verdict: GradeVerdict;
  /** The reading as it counts against this grade. */
  reading: AlloyReading;
  limits: LimitCheck[];
  failures: LimitCheck[];
  doubts: string[];
  /** Points of percent outside the limits, in all. */
  distance: number;
}

/** "Bal." says nothing about a grade that takes the same element by difference. */
function withoutBalance(reading: AlloyReading, remainder: string | undefined): AlloyReading {
  if (remainder === undefined || reading.get(remainder)?.kind !== 'balance') return reading;
  const rest = new Map(reading);
  rest.delete(remainder);
  return rest;
}

export function checkGrade<A extends Chemistry>(measured: AlloyReading, alloy: A): GradeCheck<A> {
  const reading = withoutBalance(measured, limitTable(alloy).remainder?.elements[0]);
  const stated = alloy.composition?.length ? gradeLimits(alloy, [...reading.keys()]) : [];
  const limits = stated.map((limit) => checkLimit(reading, limit));
  const failures = limits.filter(isBroken);
  const distance = failures.reduce((total, { under, over }) => total + under + over, 0);
  const check: GradeCheck<A> = { alloy, verdict: 'failed', reading, limits, failures, doubts: [], distance };
  if (failures.length > 0) return check;
  // A trace of something that the grade never mentions is no evidence for it.
  if (!limits.some(({ limit, found }) => found && limit.kind !== 'others')) return { ...check, verdict: 'unchecked' };
  const doubts = findDoubts(reading, alloy);
  return { ...check, verdict: doubts.length > 0 ? 'doubtful' : 'met', doubts };
}

export function isMet({ verdict }: Pick<GradeCheck, 'verdict'>): boolean {
  return verdict === 'met' || verdict === 'doubtful';
}

/** A limit that the app worked out counts only when it was checked. */
export function coverageText({ limits }: GradeCheck<Chemistry>): string {
  const checked = limits.filter(({ found }) => found).length;
  const total = limits.filter(({ limit, found }) => found || !limit.implied).length;
  return `${checked} of ${formatCounted(total, 'limit')} checked`;
}

/** The grade's elements that the reading lacks, but for its remainder. */
export function unmeasuredElements({ limits, reading }: GradeCheck<Chemistry>): string[] {
  const wanted = limits.flatMap(({ limit: { kind, elements } }) =>
    kind === 'sum' ? elements : kind === 'element' ? [elements[0]] : [],
  );
  const remainder = limits.find(({ limit }) => limit.kind === 'remainder')?.limit.elements[0];
  return [...new Set(wanted)].filter((element) => !reading.has(element) && element !== remainder);
}

/** "Zn 38.9 by difference", where the grade has a remainder that was not measured. */
export function remainderText({ alloy, reading }: GradeCheck<Chemistry>): string | undefined {
  const element = limitTable(alloy).remainder?.elements[0];
  if (element === undefined || reading.has(element)) return undefined;
  const { min, max } = contentByDifference(reading, []);
  const open = unmeasuredMinimums(reading, alloy).length > 0;
  return `${element} ${open ? `at most ${formatContent(max)}` : formatContentRange(min, max)} by difference`;
}
