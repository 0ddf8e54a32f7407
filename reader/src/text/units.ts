import { MM_PER_INCH, type Unit } from '@billetwise/core';
import { bestOf, ratio } from '../raster/statistics';
import type { PrintedNumber, PrintedUnit } from './numbers';
import type { Word } from './word';

interface DrawingUnit {
  unit: Unit;
  mmPerUnit: number;
  /** False when the numbers could as well be inches as millimetres. */
  isKnown: boolean;
}

const MM_PER: Record<PrintedUnit, number> = { mm: 1, cm: 10, m: 1000, inch: MM_PER_INCH };
/** Few sections are under 8 mm across, and few are over 8 inches. */
const EITHER_UNIT_BELOW = 8;

function fromMarks(numbers: PrintedNumber[]): PrintedUnit | undefined {
  const count = (unit: PrintedUnit): number => numbers.filter((number) => number.unit === unit).length;
  // A lone "m" is more often half of "mm" than a metre, and one inch mark among many numbers is a speck.
  const unit = bestOf<PrintedUnit>(['mm', 'inch', 'cm'], count) ?? 'mm';
  if (count(unit) === 0 && count('m') >= 2) return 'm';
  return count(unit) >= (unit === 'mm' ? 1 : Math.min(2, numbers.length / 2)) && count(unit) > 0 ? unit : undefined;
}

/** "25.4 [1.00]" and "1.00 [25.4]" each name their unit. */
function fromBrackets(numbers: PrintedNumber[], notes: string): PrintedUnit | undefined {
  const bracketed = [...notes.matchAll(/[[(](\d*\.\d+)/g)].map((match) => Number(match[1]));
  const pairs = (factor: number): number =>
    bracketed.filter((second) => numbers.some(({ value }) => ratio(value * factor, second) < 1.015)).length;
  const lead = pairs(MM_PER_INCH) - pairs(1 / MM_PER_INCH);
  return lead === 0 ? undefined : lead > 0 ? 'inch' : 'mm';
}

function fromNotes(notes: string): PrintedUnit | undefined {
  const isInch = /inch|UN[CF]\b/i.test(notes);
  const isMetric = /imet[er]|\bmm\b|inmm/i.test(notes);
  if (isInch !== isMetric) return isInch ? 'inch' : 'mm';
  return !isInch && /\bcm\b(?![²2-4])/.test(notes) ? 'cm' : undefined;
}

/** Inch drawings use fractions, drop the leading zero and run to three places. Metric ones may use a comma or an M thread. */
function fromSpelling(numbers: PrintedNumber[], areSmall: boolean): PrintedUnit | undefined {
  const count = (spelling: RegExp): number => numbers.filter(({ digits }) => spelling.test(digits)).length;
  if (count(areSmall ? /^\.\d\d|\/|\.\d{3}$/ : /^\.\d\d|\//) >= Math.max(1, Math.min(2, numbers.length))) return 'inch';
  return count(/\d,\d/) >= 2 || numbers.some(({ kind }) => kind === 'thread') ? 'mm' : undefined;
}

/** Pass the numbers that turned out to be sizes, so that a part number or a date has no say. */
export function findUnit(numbers: PrintedNumber[], words: Word[]): DrawingUnit {
  const notes = words.map(({ text }) => text).join('\n');
  const areSmall = numbers.every(({ value }) => value < EITHER_UNIT_BELOW);
  const found =
    fromMarks(numbers) ?? fromBrackets(numbers, notes) ?? fromNotes(notes) ?? fromSpelling(numbers, areSmall);
  const hasOtherMark = numbers.some(({ unit, isSure }) => unit !== undefined && isSure);
  return {
    unit: found === 'inch' ? 'inch' : 'mm',
    mmPerUnit: MM_PER[found ?? 'mm'],
    isKnown: found !== undefined || !(areSmall || hasOtherMark),
  };
}
