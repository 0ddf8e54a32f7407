import { alloyRef, copyOfAlloy, findAlloy, type Alloy } from '../grades';
import { checkGrade, type GradeCheck } from './check-grade';
import { checkNotes } from './check-notes';
import { findGrades, type GradeMatches } from './find-grades';
import { readingRows, type FinderInputs, type VerdictLine } from './finder-inputs';
import { parseReading } from './parse-reading';

export interface FinderResults {
  /** Absent while there is no valid reading. */
  matches?: GradeMatches;
  target?: GradeCheck;
}

const MET_KEPT = 8;
const NEAREST_KEPT = 3;

/** A keystroke needs the results twice, for the findings and for the lists, and goes through the table once. */
const worked = new WeakMap<FinderInputs['rawEntries'], { alloys: readonly Alloy[]; matches?: GradeMatches }>();

/** The table that gave each set of findings, for those made since the app started. */
const tableOf = new WeakMap<object, readonly Alloy[]>();

/** The pinned grade as the table now has it, or the check's own copy if the table has lost it. */
export function liveTarget(pinned: Alloy | undefined, alloys: readonly Alloy[]): Alloy | undefined {
  return pinned && (findAlloy(alloys, alloyRef(pinned)) ?? pinned);
}

export function finderResults(inputs: FinderInputs, alloys: readonly Alloy[]): FinderResults {
  const { reading } = parseReading(readingRows(inputs));
  let known = worked.get(inputs.rawEntries);
  if (known?.alloys !== alloys)
    worked.set(inputs.rawEntries, (known = { alloys, matches: reading && findGrades(reading, alloys) }));
  const target = liveTarget(inputs.target, alloys);
  return { matches: known.matches, target: target && checkGrade(reading ?? new Map(), target) };
}

function verdictLine(check: GradeCheck): VerdictLine {
  const { failures, warnings, extent, cautions } = checkNotes(check);
  const reasons = [failures, check.doubts, extent].find((parts) => parts.length > 0) ?? [];
  return {
    designation: check.alloy.designation,
    verdict: check.verdict,
    reason: reasons.join(' · '),
    remarks: [...warnings, ...extent, ...cautions].filter((part) => !reasons.includes(part)).join(' · '),
  };
}

/** The inputs with what this table says of them. */
export function withFindings(inputs: FinderInputs, alloys: readonly Alloy[]): FinderInputs {
  const { matches, target } = finderResults(inputs, alloys);
  if (!matches || (alloys.length === 0 && !target)) return { ...inputs, findings: undefined };
  const { met, failed } = matches;
  const best = met.length > 0 ? met.slice(0, MET_KEPT) : failed.slice(0, NEAREST_KEPT);
  const kept = target ? [target, ...best.filter(({ alloy }) => alloy !== target.alloy)] : best;
  const findings = { lines: kept.map(verdictLine), metCount: met.length, failedCount: failed.length };
  tableOf.set(findings, alloys);
  return { ...inputs, findings };
}

export function withTarget(inputs: FinderInputs, alloy: Alloy | undefined): FinderInputs {
  return { ...inputs, target: alloy && copyOfAlloy(alloy) };
}

/** Whether this table would say something else. One more grade that fails is not worth telling. */
export function findingsOutdated(inputs: FinderInputs, alloys: readonly Alloy[]): boolean {
  if (inputs.findings && tableOf.get(inputs.findings) === alloys) return false;
  const gist = ({ findings }: FinderInputs): string =>
    [
      findings?.metCount,
      findings?.lines.map((line) => [line.designation, line.verdict, line.reason, line.remarks]),
    ].join();
  return gist(inputs) !== gist(withFindings(inputs, alloys));
}
