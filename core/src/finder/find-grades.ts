import type { Alloy } from '../grades';
import { checkGrade, countLimits, isMet, type GradeCheck } from './check-grade';
import type { AlloyReading } from './reading';

export interface GradeMatches {
  /** Green before amber, then the fewest doubts and the most limits checked. */
  met: GradeCheck[];
  /** Nearest first. */
  failed: GradeCheck[];
}

export function findGrades(reading: AlloyReading, alloys: readonly Alloy[]): GradeMatches {
  const checks = alloys.map((alloy) => checkGrade(reading, alloy));
  const met = checks
    .filter(isMet)
    .map((check) => ({ check, checked: countLimits(check).checked }))
    .sort((a, b) => a.check.doubts.length - b.check.doubts.length || b.checked - a.checked);
  return {
    met: met.map(({ check }) => check),
    failed: checks.filter(({ verdict }) => verdict === 'failed').sort((a, b) => a.distance - b.distance),
  };
}
