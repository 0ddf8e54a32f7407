import { toAscii } from './spelling';

export const FRACTION_KEYS = ['-', '/', '1/2', '1/4', '3/4', '1/8', '3/8', '5/8', '7/8', '1/16'];

/** A sign is added to the text. A fraction follows the whole inches, in place of any fraction that is there. */
export function pressFractionKey(text: string, key: string): string {
  if (key.length === 1) return text + key;
  const whole = /^\d+(?![\d/]| \/)/.exec(toAscii(text))?.[0];
  return Number(whole) > 0 ? `${whole}-${key}` : key;
}
