import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sizeText } from '../numbers';
import { PRINTED_SLACK_MM, nextStockSizeMm } from './stock-sizes';

test('metric stock goes by 0.5 to 10, by 1 to 42, then 45, 46, 48, 50 and by 5', () => {
  const parts = [0.1, 6, 6.01, 9.6, 10, 10.1, 16.9, 17, 42, 42.1, 45, 45.5, 46.1, 48.1, 50, 50.1, 101];
  const stock = [0.5, 6, 6.5, 10, 10, 11, 17, 17, 42, 45, 45, 46, 48, 50, 50, 55, 105];
  expect(parts.map((sizeMm) => nextStockSizeMm(sizeMm, 'mm'))).toEqual(stock);
});

test('inch stock goes by 1/32 to 1/2, by 1/16 to 2, by 1/8 to 4, then by 1/4', () => {
  const parts = [0.01, 0.375, 0.38, 0.5, 0.51, 2, 2.01, 3.5, 4.01];
  const stock = ['1/32', '3/8', '13/32', '1/2', '9/16', '2', '2-1/8', '3-1/2', '4-1/4'];
  expect(parts.map((inches) => sizeText(nextStockSizeMm(inches * 25.4, 'inch'), 'inch'))).toEqual(stock);
});

test('a fraction that is printed to three decimals is still that fraction', () => {
  const stock = [0.313, 0.438, 0.219, 1.063].map((inches) => sizeText(nextStockSizeMm(inches * 25.4, 'inch'), 'inch'));
  expect(stock).toEqual(['5/16', '7/16', '7/32', '1-1/16']);
});

test('stock holds the part, and a stock size is its own stock', () => {
  const property = fc.property(
    fc.double({ min: 0.01, max: 500, noNaN: true }),
    fc.constantFrom('mm', 'inch'),
    (sizeMm, series) => {
      const stockMm = nextStockSizeMm(sizeMm, series);
      expect(stockMm).toBeGreaterThan(sizeMm - (series === 'inch' ? PRINTED_SLACK_MM : 0) - 1e-6);
      expect(nextStockSizeMm(stockMm, series)).toBe(stockMm);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 2000 });
});
