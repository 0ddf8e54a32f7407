import { clamp, roundTo } from './rounding';
import { fromMm, UNIT_MARK, type Unit } from './units';

/** The decimals that show `digits` significant digits of the value, and never fewer than `least`. */
function decimalsFor(value: number, least: number, digits: number): number {
  if (value === 0) return least;
  const magnitude = Math.floor(Math.log10(Math.abs(Number(value.toPrecision(digits)))));
  return clamp(digits - 1 - magnitude, least, 20);
}

/** Exactly this many decimals, with digits grouped from 10,000. */
export function formatFixed(value: number, decimals: number): string {
  const text = roundTo(value, decimals).toFixed(decimals);
  return text.replace(/^-?\d{5,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** At least this many decimals, and at least three significant digits. */
export function formatNumber(value: number, decimals: number): string {
  return formatFixed(value, decimalsFor(value, decimals, 3));
}

export function formatArea(areaMm2: number): string {
  return formatNumber(areaMm2, 1);
}

/** A weight or a length: two decimals, and whole from 1000. */
export function formatAmount(value: number): string {
  return Math.abs(roundTo(value, 2)) >= 1000 ? formatFixed(value, 0) : formatNumber(value, 2);
}

export function amountDecimals(value: number): number {
  return formatAmount(value).split('.')[1]?.length ?? 0;
}

/** An amount with every digit that it has, for one that other figures are worked from. */
export function formatExactAmount(value: number): string {
  let decimals = amountDecimals(value);
  while (decimals < 9 && roundTo(value, decimals) !== value) decimals++;
  return formatFixed(value, decimals);
}

export function formatPercent(percent: number): string {
  return formatNumber(percent, 2);
}

export function formatCount(count: number): string {
  return formatFixed(count, 0);
}

/** "1 bar", "20,000 parts". */
export function formatCounted(count: number, noun: string, plural = `${noun}s`): string {
  return `${formatCount(count)} ${count === 1 ? noun : plural}`;
}

/** As someone would type it: no grouping and no trailing zeros. */
export function formatPlain(value: number, decimals = 4): string {
  const shown = decimalsFor(value, decimals, 3);
  const text = roundTo(value, shown).toFixed(shown);
  return shown === 0 ? text : text.replace(/\.?0+$/, '');
}

/** Inch stock is named in fractions down to a 64th. */
function inchFraction(inches: number): string | undefined {
  let parts = Math.round(inches * 64);
  if (parts <= 0 || parts % 64 === 0 || Math.abs(inches * 64 - parts) > 1e-5) return undefined;
  let per = 64;
  while (parts % 2 === 0) [parts, per] = [parts / 2, per / 2];
  const whole = Math.floor(parts / per);
  return `${whole > 0 ? `${whole}-` : ''}${parts % per}/${per}`;
}

/** A size as text for a field: 88.9 mm is "3-1/2" in inch. */
export function sizeText(sizeMm: number, unit: Unit): string {
  const size = fromMm(sizeMm, unit);
  return (unit === 'inch' ? inchFraction(size) : undefined) ?? formatPlain(size);
}

/** A size with its unit: "17 mm", "3-1/2 in". */
export function formatSize(sizeMm: number, unit: Unit): string {
  return `${sizeText(sizeMm, unit)} ${UNIT_MARK[unit]}`;
}

/** "a, b and c". */
export function formatList(words: readonly string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}`;
}
