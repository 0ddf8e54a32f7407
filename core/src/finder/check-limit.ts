import { formatContent, formatContentRange, type GradeLimit } from '../grades';
import { isAbove, isBelow } from '../numbers';
import { totalContent, type AlloyReading, type Content } from './reading';

export interface LimitCheck {
  limit: GradeLimit;
  /** Absent when the reading lacks what the limit needs. */
  found?: Content;
  /** Points of percent under the minimum and over the maximum. Both are 0 within the limit. */
  under: number;
  over: number;
}

/** The base metal is the least exact figure of a reading. */
const REMAINDER_TOLERANCE = 0.5;

export function compareWithLimit(limit: GradeLimit, found: Content, checksMin = true): LimitCheck {
  const { kind, min, max } = limit;
  const tolerance = kind === 'remainder' ? REMAINDER_TOLERANCE : 0;
  const under = checksMin && min !== undefined && isBelow(found.min, min - tolerance) ? min - found.min : 0;
  const over = max !== undefined && isAbove(found.max, max + tolerance) ? found.max - max : 0;
  return { limit, found, under, over };
}

export function checkLimit(reading: AlloyReading, limit: GradeLimit): LimitCheck {
  const { kind, elements } = limit;
  if (kind === 'element' || kind === 'remainder') {
    if (reading.has(elements[0])) return compareWithLimit(limit, totalContent(reading, elements, elements[0]));
  } else {
    // Part of a sum can break its maximum, but only all of it can fall short of its minimum.
    const count = elements.filter((element) => reading.has(element)).length;
    const whole = count === elements.length;
    if (count > 0 && (whole || limit.max !== undefined)) {
      return compareWithLimit(limit, totalContent(reading, elements), whole);
    }
  }
  return { limit, found: undefined, under: 0, over: 0 };
}

export function isBroken({ under, over }: LimitCheck): boolean {
  return under > 0 || over > 0;
}

/** "Pb 3.5 > 3.0". Empty for a limit that holds. */
export function failureText({ limit, found, under, over }: LimitCheck): string {
  if (!found || (!under && !over)) return '';
  const { kind, label, elements, min = 0, max = 100, implied } = limit;
  const side = over ? `> ${formatContent(max)}` : `< ${formatContent(min)}`;
  const breach = `${formatContentRange(found.min, found.max)} ${under && over ? `is wider than ${formatContentRange(min, max)}` : side}`;
  if (kind === 'others') return `${label} (${elements.join(', ')}) ${breach}${implied ? ' (the app’s limit)' : ''}`;
  return `${label} ${breach}${implied ? ' (remainder)' : ''}`;
}
