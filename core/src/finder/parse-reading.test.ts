import { expect, test } from 'vitest';
import { parseMeasurement } from './parse-measurement';
import { parseReading } from './parse-reading';

const parse = (...pairs: string[][]) => parseReading(pairs.map(([element, text]) => ({ element, text })));

test.each([
  ['58,125 %', 'measured', 58.125, 58.125],
  ['57 – 59', 'measured', 57, 59],
  ['2.5 to 3.5%', 'measured', 2.5, 3.5],
  ['58.2 ± 0.1', 'measured', 58.2, 58.2],
  ['99.9 min', 'measured', 99.9, 100],
  ['1 250 ppm', 'measured', 0.125, 0.125],
  ['< lod', 'measured', 0, 0],
  ['N.D.', 'measured', 0, 0],
  ['<0.005', 'under', 0, 0.005],
  ['0,05 (max)', 'under', 0, 0.05],
])('%s', (text, kind, min, max) => expect(parseMeasurement(text)).toEqual({ status: 'ok', value: { kind, min, max } }));

test.each([
  ['100.1', /at most 100/],
  ['59-57', /minimum 59 is above the maximum 57/],
  ['57-', /missing/],
  ['-5', /negative/],
  ['57/59', /range/],
  ['12abc', /not a number/],
  ['1e3', /not a number/],
  ['5%5', /not a number/],
])('%s is refused', (text, cause) =>
  expect(parse(['Cu', text])).toEqual({ problems: { Cu: expect.stringMatching(cause) } }),
);

test('only a blank or a dash is not measured', () => {
  expect([...parse(['Cu', ' '], ['Zn', '–'], ['Pb', '0']).reading!.keys()]).toEqual(['Pb']);
});

test('a balance is 100 minus the rest, and alone is no reading', () => {
  const { reading } = parse(['Zn', 'Rem'], ['Cu', '57-59'], ['Pb', '3'], ['Fe', '<0.3']);
  expect(reading!.get('Zn')).toEqual({ kind: 'balance', min: 38, max: 40 });
  expect(parse(['Cu', 'Bal.'])).toEqual({ problems: {} });
});

test('a reading that cannot be is refused with the cause', () => {
  expect(parse(['Cu', '58'], ['cu', '57']).problems).toEqual({ Cu: 'Cu is given twice' });
  expect(parse(['Xx', '1']).problems).toEqual({ Xx: 'Xx is not an element’s symbol' });
  expect(parse(['Cu', 'Bal'], ['Zn', 'Bal']).problems).toEqual({ Zn: 'Cu is already the balance' });
  expect(parse(['Cu', '60-70'], ['Zn', '41.1']).problems.total).toMatch(/101\.1 %/);
  expect(parse(['Cu', '60-70'], ['Zn', '41']).problems).toEqual({});
});
