import { formatCount, formatPlain } from './format';
import { isAbove, isBelow } from './rounding';
import { eitherWay, LONGEST_NUMBER, readSpelling, toAscii } from './spelling';
import { otherUnit, toMm, type Unit } from './units';

export type Parsed = { status: 'empty' } | { status: 'invalid'; message: string } | { status: 'ok'; value: number };

interface NumberRules {
  /** Names the kind in a refusal: "Invalid weight: …". */
  noun: string;
  /** The field's own unit mark, which may follow the number. */
  mark?: RegExp;
  zero?: boolean;
  signed?: boolean;
  whole?: boolean;
  commaIsDecimal?: boolean;
  min?: number;
  max?: number;
}

export const SMALLEST_SIZE_MM = 0.001;
const LARGEST_SIZE_MM = 1_000_000;
export const DENSITY_RANGE = { min: 0.5, max: 23 };
export const MOST_LOSS_PCT = 50;
/** These bounds keep every product and quotient of typed numbers finite. */
const SMALLEST_NUMBER = 1e-6;
const LARGEST_NUMBER = 1_000_000_000;

const SIZE_MARKS: Record<Unit, RegExp> = { mm: /mm\.?$/i, inch: /("|”|“|″|''|’’|in\.?|inch|inches)$/i };

function refuse(noun: string, cause: string): Parsed {
  return { status: 'invalid', message: `Invalid ${noun}: ${cause}` };
}

export function parseNumber(text: string, rules: NumberRules): Parsed {
  const { noun, mark, min, max = LARGEST_NUMBER } = rules;
  if (text.trim().length > LONGEST_NUMBER) return refuse(noun, `it is longer than ${LONGEST_NUMBER} characters`);
  const typed = toAscii(text);
  if (typed === '') return { status: 'empty' };

  const unmarked = mark ? typed.replace(mark, '') : typed;
  const spelled = readSpelling(unmarked.replace(rules.signed ? /^[-+]/ : /^-/, '').trim(), !!rules.commaIsDecimal);
  if ('cause' in spelled) return refuse(noun, spelled.cause);

  const { value } = spelled;
  const negative = typed.startsWith('-');
  if (negative && !rules.signed) return refuse(noun, 'it cannot be negative');
  if (rules.whole && !Number.isInteger(value)) return refuse(noun, 'it must be a whole number');
  if (min !== undefined && isBelow(value, min)) return refuse(noun, `it must be at least ${formatPlain(min)}`);
  if (value === 0 && !rules.zero && !rules.signed) return refuse(noun, 'it must be more than 0');
  if (value > 0 && value < SMALLEST_NUMBER && !rules.signed) return refuse(noun, 'it is too small');
  if (isAbove(value, max))
    return refuse(noun, `it must be at most ${max < 1000 ? formatPlain(max) : formatCount(max)}`);
  return { status: 'ok', value: negative && value > 0 ? -value : value };
}

export type SizeRules = Pick<NumberRules, 'zero' | 'signed'>;

/** Gives millimetres, whichever unit the text is in. */
export function parseSize(text: string, unit: Unit, rules: SizeRules = {}): Parsed {
  if (SIZE_MARKS[otherUnit(unit)].test(text.trim())) {
    return refuse('size', `this field is in ${unit}; switch the unit to type ${otherUnit(unit)}`);
  }
  const parsed = parseNumber(text, { ...rules, noun: 'size', mark: SIZE_MARKS[unit], max: Infinity });
  if (parsed.status !== 'ok') return parsed;
  const sizeMm = toMm(parsed.value, unit);
  if (Math.abs(sizeMm) > LARGEST_SIZE_MM)
    return refuse('size', `it must be at most ${formatCount(LARGEST_SIZE_MM)} mm`);
  if (sizeMm < SMALLEST_SIZE_MM && !rules.zero && !rules.signed) {
    return refuse('size', `it must be at least ${SMALLEST_SIZE_MM} mm`);
  }
  return { status: 'ok', value: sizeMm };
}

export function parsePercent(text: string, max = 100): Parsed {
  return parseNumber(text, { noun: 'percentage', mark: /%$/, zero: true, commaIsDecimal: true, max });
}

export function parseLoss(text: string): Parsed {
  return parsePercent(text, MOST_LOSS_PCT);
}

/** A count has no decimals, so the comma of "20,000" can only group. A point could still do either. */
export function parseCount(text: string, max?: number): Parsed {
  const [typed, thousands, mark, rest] = /^([1-9]\d{0,2})([., ])(\d{3})$/.exec(toAscii(text)) ?? [];
  if (typed && mark === '.') return refuse('count', eitherWay(typed));
  return parseNumber(typed ? thousands + rest : text, { noun: 'count', whole: true, min: 1, max });
}

export function parseWeight(text: string, rules: Pick<NumberRules, 'zero' | 'max'> = {}): Parsed {
  return parseNumber(text, { ...rules, noun: 'weight', mark: /kgs?\.?$/i });
}

export function parseDensity(text: string): Parsed {
  const parsed = parseNumber(text, { noun: 'density', mark: /g ?\/ ?(cm³|cm3|cc)$/i });
  const inRange = (value: number): boolean => value >= DENSITY_RANGE.min && value <= DENSITY_RANGE.max;
  if (parsed.status !== 'ok' || inRange(parsed.value)) return parsed;
  const fromKgPerM3 = parsed.value / 1000;
  const hint = inRange(fromKgPerM3) ? `. Did you mean ${formatPlain(fromKgPerM3)}?` : '';
  return refuse('density', `it runs from ${DENSITY_RANGE.min} to ${DENSITY_RANGE.max} g/cm³${hint}`);
}
