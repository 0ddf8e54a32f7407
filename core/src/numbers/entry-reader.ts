import { parseSizeEntry, type Entries } from './entries';
import type { Parsed, SizeRules } from './parse';

/** A message for each field that is refused, by field name. */
export type Problems = Record<string, string>;

export function hasProblems({ problems }: { problems: Problems }): boolean {
  return Object.keys(problems).length > 0;
}

interface WhenEmpty {
  /** The label under which an empty field is listed as still needed. */
  need?: string;
  /** The value of an empty field. */
  otherwise?: number;
}

/** Turns typed text into numbers, and gathers what is wrong or missing on the way. Either gives `undefined`. */
export class EntryReader {
  readonly problems: Problems = {};
  readonly needed: string[] = [];
  private readonly entries: Entries;

  constructor(entries: Entries) {
    this.entries = entries;
  }

  /** A size in the entries' unit, as millimetres. */
  size(field: string, options: WhenEmpty & SizeRules = {}): number | undefined {
    return this.take(field, parseSizeEntry(this.entries, field, options), options);
  }

  number(field: string, parse: (text: string) => Parsed, options: WhenEmpty = {}): number | undefined {
    return this.take(field, parse(this.entries.rawEntries[field] ?? ''), options);
  }

  isEmpty(field: string): boolean {
    return (this.entries.rawEntries[field] ?? '').trim() === '';
  }

  refuse(field: string, message: string): undefined {
    this.problems[field] ??= message;
  }

  private take(field: string, parsed: Parsed, { need, otherwise }: WhenEmpty): number | undefined {
    if (parsed.status === 'ok') return parsed.value;
    if (parsed.status === 'invalid') return this.refuse(field, parsed.message);
    if (need) this.needed.push(need);
    return otherwise;
  }
}
