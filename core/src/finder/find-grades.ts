import type { Alloy } from '../grades';
import { sum } from '../numbers';
import { checkGrade, isMet, type GradeCheck } from './check-grade';
import type { AlloyReading } from './reading';

export interface GradeMatches {
  /** Fewest doubts first, so green comes before amber, and then the tightest grade. */
  met: GradeCheck[];
  /** Nearest first. */
  failed: GradeCheck[];
}

/** Most brass fits some loose casting grade. The grade that leaves the least room says the most about the metal. */
function roomLeft({ limits }: GradeCheck): number {
  return sum(
    limits.map(({ limit: { kind, min = 0, max = 100 } }) =>
      kind === 'others' || (kind === 'element' && min > 0) ? max - min : 0,
    ),
  );
}

export function findGrades(reading: AlloyReading, alloys: readonly Alloy[]): GradeMatches {
  const checks = alloys.map((alloy) => checkGrade(reading, alloy));
  const met = checks
    .filter(isMet)
    .map((check) => ({ check, room: roomLeft(check) }))
    .sort((a, b) => a.check.doubts.length - b.check.doubts.length || a.room - b.room);
  return {
    met: met.map(({ check }) => check),
    failed: checks.filter(({ verdict }) => verdict === 'failed').sort((a, b) => a.distance - b.distance),
  };
}
