import { expect, test } from 'vitest';
import { searchSaved } from './search-saved';

const SAVED = [
  { name: 'Die-12', inputs: { material: { name: 'CW614N' } } },
  { name: 'Flat 40 × 12.5', inputs: { material: { name: 'Brass' } } },
  { name: 'Heat (night)', inputs: { material: null, setup: { inputs: { material: { name: 'C36000' } } } } },
];

test.each([
  ['', ['Die-12', 'Flat 40 × 12.5', 'Heat (night)']],
  [' DIE12 ', ['Die-12']],
  ['614 die', ['Die-12']],
  ['१२', ['Die-12', 'Flat 40 × 12.5']],
  ['40x12,5', ['Flat 40 × 12.5']],
  ['c360', ['Heat (night)']],
  ['(', ['Heat (night)']],
  ['die brass', []],
])('%j finds %j', (query, names) => {
  expect(searchSaved(SAVED, query).map(({ name }) => name)).toEqual(names);
});
