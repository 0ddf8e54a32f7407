import fc from 'fast-check';
import { expect, test } from 'vitest';
import { verifyCodeSchema } from './account';
import { calculationNameSchema } from './calculations';
import { normalisePhone } from './phone';
import { whyUnstorable } from './storable';

test.each([
  '098765 43210',
  '+91 98765-43210',
  '(98765) 43210',
  '0091 98765 43210',
  '९८७६५४३२१०',
  '\u202a+91 98765 43210\u202c',
])('%j is the one Indian number', (typed) => expect(normalisePhone(typed, 'IN')).toBe('+919876543210'));

test.each(['9876543210', '+91 1234', '+999 123456789', '+919876543210 ext 5', 'call +919876543210', ''])(
  '%j is no number without a country',
  (typed) => expect(normalisePhone(typed)).toBeUndefined(),
);

test('a code may be pasted with a space, or typed on a Hindi keyboard', () => {
  for (const code of [' 012 345 ', '०१२३४५'])
    expect(verifyCodeSchema.parse({ phone: '+919876543210', code }).code).toBe('012345');
});

test('a name is counted in code points, after trimming', () => {
  expect(calculationNameSchema.parse(` ${'🔩'.repeat(60)} `)).toBe('🔩'.repeat(60));
  expect(calculationNameSchema.safeParse('x'.repeat(61)).success).toBe(false);
  expect(calculationNameSchema.safeParse('  ').success).toBe(false);
});

test('text is storable exactly when it survives UTF-8 and has no NUL', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '\0', '\ud83d', '\udd29', '🔩'), maxLength: 4 });
  const property = fc.property(text, (key) => {
    const storable = Buffer.from(key).toString() === key && !key.includes('\0');
    expect(whyUnstorable({ list: [{ [key]: 1 }] }) === undefined).toBe(storable);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
