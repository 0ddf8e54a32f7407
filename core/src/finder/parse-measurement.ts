import { formatPlain, parseNumber, parsePercent, toAscii, type Parsed } from '../numbers';
import type { Measurement } from './reading';

type ParsedMeasurement = Exclude<Parsed, { status: 'ok' }> | { status: 'ok'; value: Measurement };
export type ContentUnit = '%' | 'ppm';

const LONGEST_MEASUREMENT = 60;
const PPM_PER_PERCENT = 10_000;

const PPM = /ppm|mg ?\/ ?kg|[uµμ]g ?\/ ?g/i;
const PERCENT = /(?:(?:wt|mass)\.? ?)?%|\b(?:pct|per ?cent)\b/i;
const UNIT_AFTER_NUMBER = new RegExp(`([\\d.,]) ?(?:${PPM.source}|${PERCENT.source})(?![\\d.,])`, 'g');
const NOT_DETECTED = /^(< ?(l\.?o\.?[dq]\.?|m?dl)( ?[:=] ?[\d.,]+)?|b\.?d\.?l\.?|n\.? ?d\.?|nil|not detected)$/;
const BALANCE = /^(bal|balance|rem|remainder|remaining|rest)\.?$/;
const UNCERTAINTY = / ?(±|\+ ?\/? ?-) ?[\d.,]+$/;
const AT_MOST = /^(?:<=?|≤|max\.?)(.*)$|^(.*?)\(?max\.?\)?$/;
const AT_LEAST = /^(?:>=?|≥|min\.?)(.*)$|^(.*?)\(?min\.?\)?$/;
const RANGE = /^(.+?)(?:-|~|to)(.*)$/;

export function unitNamed(text: string): ContentUnit | undefined {
  return PPM.test(text) ? 'ppm' : PERCENT.test(text) ? '%' : undefined;
}

function refuse(cause: string): { status: 'invalid'; message: string } {
  return { status: 'invalid', message: `Invalid percentage: ${cause}` };
}

function parseEnd(typed: string, unit: ContentUnit): Exclude<Parsed, { status: 'empty' }> {
  const text = unit === 'ppm' ? typed.replace(/^(\d{1,3}) (?=\d{3}\b)/, '$1') : typed;
  // No analysis is given in fractions, so 1/12 is a date and 57/59 a range.
  if (/\d[ /]+\d|\d ?\//.test(text)) return refuse('type a number, or a range as in 57-59');
  const parsed =
    unit === '%' ? parsePercent(text) : parseNumber(text, { noun: 'ppm', zero: true, max: 100 * PPM_PER_PERCENT });
  if (parsed.status === 'empty') return refuse('a number is missing');
  return parsed.status === 'ok' && unit === 'ppm' ? { ...parsed, value: parsed.value / PPM_PER_PERCENT } : parsed;
}

/** One element's content: "58.2", "57-59", "<0.005", "<LOD", "Bal.", "58,2 ± 0,1" or "120 ppm". */
export function parseMeasurement(text: string, unitIfUnmarked: ContentUnit = '%'): ParsedMeasurement {
  if (text.trim().length > LONGEST_MEASUREMENT) return refuse(`it is longer than ${LONGEST_MEASUREMENT} characters`);
  const typed = toAscii(text).toLowerCase();
  if (typed === '' || typed === '-') return { status: 'empty' };
  if (NOT_DETECTED.test(typed)) return { status: 'ok', value: { kind: 'measured', min: 0, max: 0 } };
  if (BALANCE.test(typed)) return { status: 'ok', value: { kind: 'balance', min: 0, max: 100 } };
  if (PPM.test(typed) && PERCENT.test(typed)) return refuse('it mixes % and ppm');

  const unit = unitNamed(typed) ?? unitIfUnmarked;
  const bare = typed.replace(UNIT_AFTER_NUMBER, '$1').replace(UNCERTAINTY, '');
  const [atMost, atLeast] = [AT_MOST.exec(bare), AT_LEAST.exec(bare)];
  const bound = atMost ?? atLeast;
  const range = bound ? null : RANGE.exec(bare);

  const from = parseEnd(bound ? (bound[1] ?? bound[2]) : (range?.[1] ?? bare), unit);
  if (from.status !== 'ok') return from;
  if (atMost) return { status: 'ok', value: { kind: 'under', min: 0, max: from.value } };
  if (atLeast) return { status: 'ok', value: { kind: 'measured', min: from.value, max: 100 } };
  const to = range ? parseEnd(range[2], unit) : from;
  if (to.status !== 'ok') return to;
  if (from.value > to.value) {
    return refuse(`the minimum ${formatPlain(from.value, 6)} is above the maximum ${formatPlain(to.value, 6)}`);
  }
  return { status: 'ok', value: { kind: 'measured', min: from.value, max: to.value } };
}

/** The plainest text, in percent, that parses to this measurement. */
export function measurementText({ kind, min, max }: Measurement): string {
  const [from, to] = [formatPlain(min, 9), formatPlain(max, 9)];
  if (kind === 'balance') return 'Bal.';
  if (kind === 'under') return `<${to}`;
  if (from === to) return from;
  return max === 100 ? `>${from}` : `${from}-${to}`;
}
