import { expect, it } from 'vitest';
import { setEntry, switchUnit, type Entries } from './entries';
import { EntryReader } from './entry-reader';
import { pressFractionKey } from './fraction-keys';

const SIZES = ['width', 'length', 'wall'];
const typed: Entries = { unit: 'inch', rawEntries: { width: '3 1/2', length: '3-', density: '8.5' } };

it('converts sizes alone, and restores the typed text on the way back', () => {
  const metric = switchUnit(typed, 'mm', SIZES);
  expect(metric.rawEntries).toEqual({ width: '88.9', length: '3-', density: '8.5' });
  expect(switchUnit(metric, 'inch', SIZES)).toEqual(typed);
});

it('converts a size that was edited since the switch', () => {
  const edited = setEntry(switchUnit(typed, 'mm', SIZES), 'width', '19.05');
  expect(switchUnit(edited, 'inch', SIZES).rawEntries.width).toBe('3/4');
});

it('does not move a size by showing it rounded in the other unit', () => {
  const inch = switchUnit({ unit: 'mm', rawEntries: { width: '17' } }, 'inch', SIZES);
  expect(inch.rawEntries.width).toBe('0.6693');
  expect(new EntryReader(inch).size('width')).toBe(17);
});

it('tells what is refused from what is still needed', () => {
  const reader = new EntryReader(typed);
  expect(reader.size('length', { otherwise: 5 })).toBeUndefined();
  expect(reader.size('wall', { need: 'Wall' })).toBeUndefined();
  expect(reader).toMatchObject({ problems: { length: expect.stringMatching(/^Invalid size/) }, needed: ['Wall'] });
});

it.each([
  ['', '1/2', '1/2'],
  ['3', '1/2', '3-1/2'],
  ['3-', '1/2', '3-1/2'],
  ['3-1/4', '1/2', '3-1/2'],
  ['11/16', '1/2', '1/2'],
  ['3.25', '1/2', '3-1/2'],
  ['0', '1/2', '1/2'],
  ['3', '-', '3-'],
  ['3-5', '/', '3-5/'],
])('turns %j and the key %s into %s', (text, key, result) => expect(pressFractionKey(text, key)).toBe(result));
