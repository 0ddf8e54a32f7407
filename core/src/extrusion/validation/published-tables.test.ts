import { describe, expect, test } from 'vitest';
import { calculate, valuesOf } from '../../../test/calculate';
import tables from './published-tables.json';

// A row is: shape, bore, the sizes as typed, the figure, its published value and a tolerance in per cent.
// The tolerance is half of the last printed digit, plus 0.06 % for a density that the source only implies.

test('the tables hold 165 published figures', () => {
  expect(tables.flatMap(({ rows }) => rows)).toHaveLength(165);
});

describe.each(tables)('$source', ({ unit, density, rows }) => {
  test.each(rows)('%s, %s, %s: %s is %d', (shape, bore, sizes, figure, published, tolerancePercent) => {
    const typed = Object.fromEntries(sizes.split(/ (?=[a-z])/).map((size) => size.split('=')));
    const hollow = bore === 'solid' ? {} : { hollow: true, bore };
    const value = valuesOf(calculate({ ...typed, density }, { shape, unit, ...hollow }))[figure];
    expect(Math.abs(value / published - 1) * 100).toBeLessThanOrEqual(tolerancePercent);
  });
});
