import { isUnconfirmed } from '../grades';
import { coverageText, isMet, remainderText, unmeasuredElements, type GradeCheck } from './check-grade';
import { failureText } from './check-limit';

/** A check in words. A part with nothing to say is empty. */
export interface CheckNotes {
  failures: string[];
  /** Its doubts. A failed grade has one too if its composition is not confirmed. */
  warnings: string[];
  cautions: string[];
  /** What was and was not measured. */
  extent: string[];
}

export function checkNotes(check: GradeCheck): CheckNotes {
  const { alloy, failures, doubts } = check;
  const met = isMet(check);
  const unmeasured = unmeasuredElements(check);
  const said = (parts: (string | false | undefined)[]): string[] => parts.filter((part) => typeof part === 'string');
  return {
    failures: failures.map(failureText),
    warnings: said([...doubts, !met && isUnconfirmed(alloy, 'composition') && 'Composition not confirmed']),
    cautions: said([alloy.caution && `Caution: ${alloy.caution}`]),
    extent: said([
      met && coverageText(check),
      unmeasured.length > 0 && `${unmeasured.join(', ')} not measured`,
      met && remainderText(check),
    ]),
  };
}
