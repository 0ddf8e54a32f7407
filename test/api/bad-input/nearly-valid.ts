import fc from 'fast-check';
import { nested } from '../../support/samples';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
}

export const awkwardText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud800',
    "'; --",
    '%',
    '%00',
    '%ff',
    '\\u0000',
    '-1',
    '1e99',
    '2147483648',
    '9'.repeat(30),
    '🔩'.repeat(61),
    'x'.repeat(3000),
    '__proto__',
  ),
  fc.string({ unit: 'binary' }),
);

const awkward = fc.oneof(
  awkwardText,
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }),
  fc.constantFrom<unknown[]>(
    null,
    undefined,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    [],
    [[]],
    nested(40),
    JSON.parse('{"__proto__": {"a": 1}, "toString": 1}'),
  ),
);

function valid(schema: JsonSchema, named: Record<string, JsonSchema>, words: string[]): fc.Arbitrary<unknown> {
  const part = (inner: JsonSchema) => nearlyValid(inner, named, words);
  const { $ref, anyOf, items = {}, properties, required = [], minimum = 1, maximum = 100 } = schema;
  if ($ref) return valid(named[$ref.split('/').at(-1)!], named, words);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (anyOf) return fc.oneof(...anyOf.map(part));
  if (properties) {
    const fields = Object.fromEntries(Object.entries(properties).map(([name, field]) => [name, part(field)]));
    return fc.oneof(
      fc.record(fields, { requiredKeys: required }),
      fc.record(Object.fromEntries(required.map((name) => [name, fields[name]]))),
    );
  }
  switch (schema.format ?? [schema.type].flat()[0]) {
    case 'uuid':
      return fc.uuid();
    case 'string':
      return fc.constantFrom(...words);
    case 'integer':
    case 'number':
      return fc.constantFrom(minimum, maximum);
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(part(items), { maxLength: 2 });
    default:
      return fc.dictionary(fc.string(), awkward, { maxKeys: 3 });
  }
}

/** A value that follows the schema, but for any part of it, at any depth, that is swapped for something awkward. */
export function nearlyValid(
  schema: JsonSchema,
  named: Record<string, JsonSchema>,
  words: string[],
): fc.Arbitrary<unknown> {
  return fc.oneof({ weight: 5, arbitrary: valid(schema, named, words) }, { weight: 1, arbitrary: awkward });
}
