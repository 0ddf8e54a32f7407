import { expect, it } from 'vitest';
import { formatAmount, formatArea, formatPercent, formatPlain, formatSize } from './format';
import { ceilCount, floorCount, isAbove } from './rounding';

it.each([
  [16.6897, '16.69'],
  [0.0066759, '0.00668'],
  [0.135, '0.135'],
  [0.99999, '1.00'],
  [1.005, '1.01'],
  [0, '0.00'],
  [999.996, '1000'],
  [4700.6, '4701'],
  [9999.4, '9999'],
  [12034.2, '12,034'],
  [1234567, '1,234,567'],
])('shows the amount %d as %s', (value, text) => expect(formatAmount(value)).toBe(text));

it('shows areas, percentages and sizes', () => {
  expect([formatArea(1963.495), formatArea(0.785398), formatArea(17671.46)]).toEqual(['1963.5', '0.785', '17,671.5']);
  expect(formatPercent(81.450625)).toBe('81.45');
  expect([formatSize(88.9, 'inch'), formatSize(17, 'inch'), formatSize(100, 'mm')]).toEqual([
    '3-1/2 in',
    '0.6693 in',
    '100 mm',
  ]);
  expect([formatPlain(0), formatPlain(1200), formatPlain(-0.5)]).toEqual(['0', '1200', '-0.5']);
});

it('forgives floating-point dust, and nothing more', () => {
  expect(ceilCount(700 / 0.7 / 100)).toBe(10);
  expect(ceilCount(10.0001)).toBe(11);
  expect(floorCount(0.3 / 0.1)).toBe(3);
  expect(isAbove(0.2 + 0.4, 0.6)).toBe(false);
  expect(isAbove(0.600001, 0.6)).toBe(true);
});
