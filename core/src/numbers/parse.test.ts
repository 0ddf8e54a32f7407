import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sizeText } from './format';
import { parseCount, parseDensity, parsePercent, parseSize, parseWeight } from './parse';

const ok = (value) => ({ status: 'ok', value });
const refused = (words) => ({ status: 'invalid', message: expect.stringMatching(words) });

describe('parseSize', () => {
  it.each([
    ['3-1/2', 3.5],
    ['3 1/2', 3.5],
    ['3 - 1 / 2', 3.5],
    ['3–1/2', 3.5],
    ['3−1/2', 3.5],
    ['1/2', 0.5],
    ['3½', 3.5],
    ['3 ½', 3.5],
    ['3-½', 3.5],
    ['3¹⁄₁₆', 3.0625],
    ['.5', 0.5],
    ['12.', 12],
    ['12,5', 12.5],
    ['  12\u00a0', 12],
    ['१२.५', 12.5],
    ['١٢٫٥', 12.5],
    ['۱۲', 12],
    ['１２', 12],
    ['12 mm', 12],
    ['12MM', 12],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,00,000', 100000],
    ['0,125', 0.125],
  ])('reads %j mm', (text, mm) => expect(parseSize(text, 'mm')).toEqual(ok(mm)));

  it.each([
    ['3-1/2', 88.9],
    ['3/4"', 19.05],
    ['3/4”', 19.05],
    ['2 in', 50.8],
    ['1 Inch', 25.4],
  ])('stores %j inch as exact mm', (text, mm) => expect(parseSize(text, 'inch')).toEqual(ok(mm)));

  it.each(
    [
      '12abc',
      '1e3',
      '1/0',
      '1.2.3',
      '-5',
      '0',
      '1.1/4',
      '3-',
      '3-1/',
      '1 2',
      '3 5/4',
      '12²',
      '0x10',
      'Infinity',
      'NaN',
      'mm',
      '.',
      '0.0000001',
      '9'.repeat(30),
      '1'.repeat(1e5),
    ].map((text) => [text.slice(0, 30), text]),
  )('refuses %j with a cause', (_, text) => expect(parseSize(text, 'mm')).toEqual(refused(/^Invalid size: \w/)));

  it('names both readings of an ambiguous comma', () =>
    expect(parseSize('1,250', 'mm')).toEqual(refused(/^Invalid size.*1\.25 or 1250/)));

  it("refuses the other unit's mark", () => {
    expect(parseSize('3/4"', 'mm')).toEqual(refused(/switch the unit/));
    expect(parseSize('12 mm', 'inch')).toEqual(refused(/switch the unit/));
  });

  it('takes an empty field as no error', () => expect(parseSize('  ', 'mm')).toEqual({ status: 'empty' }));

  it('takes 0 for a radius and a sign for a coordinate', () => {
    expect(parseSize('0', 'mm', { zero: true })).toEqual(ok(0));
    expect(parseSize('-1', 'mm', { zero: true })).toEqual(refused(/negative/));
    expect(parseSize('−1-1/2', 'inch', { signed: true })).toEqual(ok(-38.1));
  });

  it('never throws, and gives only finite sizes above 0', () => {
    const keys = fc.string({ unit: fc.constantFrom(...'0123456789.,/- "½٣em') });
    fc.assert(
      fc.property(fc.oneof(keys, fc.string({ unit: 'binary' })), fc.constantFrom('mm', 'inch'), (text, unit) => {
        const parsed = parseSize(text, unit);
        if (parsed.status === 'invalid') return parsed.message.startsWith('Invalid size: ');
        return parsed.status === 'empty' || (Number.isFinite(parsed.value) && parsed.value > 0);
      }),
      { seed: 614, numRuns: 5000 },
    );
  });

  it('reads back every 64th of an inch as it prints it', () => {
    for (let parts = 1; parts <= 640; parts++) {
      const mm = (parts * 25.4) / 64;
      expect(parseSize(sizeText(mm, 'inch'), 'inch')).toEqual(ok(expect.closeTo(mm, 6)));
    }
  });
});

describe('other kinds of number', () => {
  it('takes a comma in a percentage as a decimal mark', () => {
    expect(parsePercent('1,250')).toEqual(ok(1.25));
    expect(parsePercent('0 %')).toEqual(ok(0));
    expect(parsePercent('50.1', 50)).toEqual(refused(/at most 50/));
  });

  it('wants a whole count from 1', () => {
    expect(parseCount('20000')).toEqual(ok(20000));
    expect(['20,000', '20 000', '1,00,000'].map((text) => parseCount(text))).toEqual([ok(2e4), ok(2e4), ok(1e5)]);
    expect(parseCount('20.000')).toEqual(refused(/20 or 20000/));
    expect(parseCount('2.5')).toEqual(refused(/whole/));
    expect(parseCount('0')).toEqual(refused(/at least 1/));
    expect(parseCount('13', 12)).toEqual(refused(/at most 12/));
  });

  it('takes a weight with its mark', () => expect(parseWeight('1000 Kg')).toEqual(ok(1000)));

  it('suggests g/cm³ for a density typed in kg/m³', () => {
    expect(parseDensity('8,5')).toEqual(ok(8.5));
    expect(parseDensity('8500')).toEqual(refused(/Did you mean 8\.5\?/));
    expect(parseDensity('0.4')).toEqual(refused(/0\.5 to 23/));
  });
});
