import { expect, test } from 'vitest';
import { findPrintedFigures } from './notes';
import { findNumbers } from './numbers';
import { findUnit } from './units';
import type { Word } from './word';

/** One line of the page for each text. A "|" parts the words of a line. */
function page(...lines: string[]): Word[] {
  return lines.flatMap((line, row) =>
    line.split('|').map((text, column) => ({
      text,
      confidence: 0.99,
      box: { left: 100 * column, top: 100 * row, right: 100 * column + 80, bottom: 100 * row + 20 },
      angleDeg: 0,
      heightPx: 20,
      isWhole: true,
    })),
  );
}

test.each([
  ['12,5', { value: 12.5, kind: 'length' }],
  ['.875 TYP.', { value: 0.875 }],
  ['(40)', { value: 40 }],
  ['20±0.1', { value: 20 }],
  ['1|3/8"', { value: 1.375, unit: 'inch' }],
  ['11/2"', { value: 1.5 }],
  ['11/16"', { value: 0.6875 }],
  ['025', { value: 25, kind: 'diameter' }],
  ['4xØ6 H7', { value: 6, kind: 'diameter' }],
  ['RO,50', { value: 0.5, kind: 'radius' }],
  ['17 A/F', { value: 17, kind: 'acrossFlats' }],
  ['t = 0.5 in.', { value: 0.5, kind: 'thickness', unit: 'inch' }],
  ['38.', { value: 38, isSure: false }],
])('%s is a size', (text, size) => {
  expect(findNumbers(page(text))).toMatchObject([size]);
});

test.each(['90°', '2:1', '[1.06]', 'SU-056', '0.539|kg/m', 'No.|4471', '12/03/2024', '0'])('%s is no size', (text) => {
  expect(findNumbers(page(text))).toEqual([]);
});

test.each([
  [['40', '3'], 1],
  [['4,75', '2,38'], 1],
  [['3 in', '9 in'], 25.4],
  [['.875', '.050'], 25.4],
  [['1.00', '[25.4]'], 25.4],
  [['2', '1.5', 'DIMENSIONS ARE IN INCHES'], 25.4],
  [['6 cm', '2 cm'], 10],
  [['0.3 m', '0.1 m'], 1000],
  [['2', '1.5'], undefined],
])('in %j one unit is %s mm', (lines, expected) => {
  const { mmPerUnit, isKnown } = findUnit(findNumbers(page(...lines)), page(...lines));
  expect(isKnown ? mmPerUnit : undefined).toBe(expected);
});

test('finds a printed weight and area', () => {
  expect(findPrintedFigures(page('0,677|kg|m', 'Area 2.5 cm²'))).toEqual({ printedKgPerM: 0.677, printedAreaMm2: 250 });
  expect(findPrintedFigures(page('Wt/Mtr :|0.294 Kg')).printedKgPerM).toBe(0.294);
  expect(findPrintedFigures(page('8500 kg/m3', '1J08 kg/m')).printedKgPerM).toBeUndefined();
});
