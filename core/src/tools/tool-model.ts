import type * as z from 'zod';
import { hasProblems, type Entries, type Problems, type Unit } from '../numbers';
import type { SectionPicture } from '../sections';
import type { MaterialChoice } from './material-choice';

/** One result, ready to show. */
export interface Figure {
  /** Carries its unit, and is its key in a saved calculation's `results`: "kgPerM". */
  id: string;
  label: string;
  value: number;
  text: string;
  unit: string;
  hint?: string;
  /** Its formula in words, then with the user's numbers in it. A function, so that typing does not pay for it. */
  working?: () => string[];
}

/** What a tool makes of its inputs. A figure is absent while anything that it depends on is refused or missing. */
export interface Outcome {
  problems: Problems;
  /** Labels of the empty fields that further results wait for. */
  needed: string[];
  warnings: string[];
  /** Most important first. */
  figures: Figure[];
}

export interface Fact {
  label: string;
  text: string;
}

export interface SummaryTable {
  title: string;
  columns: string[];
  rows: string[][];
}

/** A calculation in brief. The row in Saved, the job card and the shared text all read it. */
export interface Summary {
  /** What its PDF is called, where that is not a job card: "Quotation". */
  heading?: string;
  /** One line that says what was worked out, also offered as its name: "Hex 17 mm, CW614N". */
  subject: string;
  /** The one result that matters most, with its unit: "2.12 kg/m". */
  headline: string;
  inputs: Fact[];
  results: Figure[];
  tables?: SummaryTable[];
  warnings: string[];
  picture?: SectionPicture;
}

/** All that the app needs to draft, calculate, save, list and share one kind of calculation. */
export interface ToolModel<I extends Entries = Entries, O extends Outcome = Outcome> {
  /** A saved calculation's `type`. */
  type: string;
  formatVersion: number;
  schema: z.ZodType<I>;
  /** The fields that are typed in mm or inch. */
  sizeFields: readonly string[];
  blank(unit: Unit): I;
  /** What "New" keeps of the work before it. */
  carryOver?(fresh: I, previous: I): I;
  /** Runs on every keystroke, unless there is `evaluateInSteps`. */
  evaluate(inputs: I): O;
  /** The same work in short steps, where it could hold up typing. The first is quick and yields no figures. */
  evaluateInSteps?(inputs: I): Generator<O, O>;
  /** Nothing while there is no result worth saving. */
  summarise(inputs: I, outcome: O): Summary | undefined;
  /** Numbers derived from the typed text, saved beside it for other clients of the API. */
  derived?(inputs: I, outcome: O): Record<string, unknown>;
  material?(inputs: I): MaterialChoice | undefined;
}

export function figureText({ text, unit }: Figure): string {
  return unit ? `${text} ${unit}` : text;
}

/** The next thing for the user to do, while a result is missing. */
export function whatIsMissing({ problems, needed }: Outcome): string {
  if (hasProblems({ problems })) return 'Correct the marked field.';
  return needed.length > 0 ? `Still needed: ${needed[0]}` : 'Fill in the fields below.';
}
