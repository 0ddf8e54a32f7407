import fc from 'fast-check';
import { expect, test } from 'vitest';
import { userKey } from './keys';
import { pack, unpack } from './packing';
import { encode, NAMES } from './stored-format';

const RECORD = userKey('user', NAMES.record('calculations', 'id'));

test('a record in any script comes back as it was, and a damaged one does not throw', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (name) => {
    expect(unpack(RECORD, pack(RECORD, encode({ name })))).toBe(encode({ name }));
    expect(unpack(RECORD, name)).toBeTypeOf('string');
  });
  fc.assert(property, { seed: 1 });
});

test('a draft, which is read without the store, stays plain', () => {
  expect(pack(userKey('user', 'draft:section'), '{}')).toBe('{}');
});
