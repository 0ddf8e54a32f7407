import { LIMITS } from './limits';

/** With the `u` flag a whole pair is one character, so the range matches lone halves only. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** Why the server would refuse this JSON value whatever its fields are, if it would. */
export function whyUnstorable(value: unknown, depth = 1): string | undefined {
  if (typeof value === 'string') {
    return value.includes('\0') || LONE_SURROGATE.test(value)
      ? 'Text cannot hold a NUL or a lone surrogate.'
      : undefined;
  }
  if (typeof value === 'number') return Number.isFinite(value) ? undefined : 'A number is too large to store.';
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth > LIMITS.jsonDepth) return `JSON can be nested at most ${LIMITS.jsonDepth} deep.`;
  for (const part of Array.isArray(value) ? value : [...Object.keys(value), ...Object.values(value)]) {
    const cause = whyUnstorable(part, depth + 1);
    if (cause) return cause;
  }
  return undefined;
}
