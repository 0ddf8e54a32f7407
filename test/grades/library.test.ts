import {
  alloyOfMaterial,
  alloyProperties,
  compareAlloys,
  gradeSchema,
  materialFormOf,
  materialFormSchema,
  searchAlloys,
} from '@billetwise/core';
import { describe, expect, test } from 'vitest';
import { grade, GRADES } from './table';

const found = (query: string) => searchAlloys(GRADES, query).map(({ designation }) => designation);

describe('search', () => {
  test.each([
    ['cw 614 n', 'CW614N'],
    ['en cw614n', 'CW614N'],
    ['cuzn39pb3', 'CW614N'],
    ['360', 'C36000'],
    ['is319', 'IS 319 Gr I'],
    ['IS:319 grade 2', 'IS 319 Gr II'],
    ['cz-121', 'CZ121'],
    ['CW009A', 'C10100'],
  ])('%s finds %s first', (query, designation) => expect(found(query)[0]).toBe(designation));

  test('a grade comes before those that name it as an equivalent', () =>
    expect(found('CW614N').slice(1)).toContain('C38500'));
  test('words come in any order', () => expect(found('brass naval').sort()).toEqual(found('naval brass').sort()));
  test('no text finds all, and nonsense none', () =>
    expect([found(' ').length, found('zzz*[').length]).toEqual([294, 0]));

  test('filters combine', () => {
    const kept = searchAlloys(GRADES, 'etp', { standard: 'IS', family: 'copper' });
    expect(kept.map(({ designation }) => designation)).toEqual(['IS 191 Cu-ETP']);
  });
});

test('a comparison marks the limits that differ', () => {
  const differing = (...names: string[]) =>
    compareAlloys(names.map(grade))
      .limits.filter((row) => row.differs)
      .map((row) => row.label);
  expect(differing('CW614N', 'CW617N')).toEqual(['Pb']);
  expect(differing('C11000', 'C1100')).toEqual(['Cu']);
  expect(differing('C36000', 'CZ124', 'C3602')).toEqual(['Cu', 'Pb', 'Fe', 'Fe+Sn', 'Others']);
});

test('a missing temperature is not given', () => {
  expect(alloyProperties(grade('C83600'))).toContainEqual(
    expect.objectContaining({ label: 'Extrusion temperature', text: 'not given' }),
  );
});

test.each([
  [{ composition: [{ element: 'PB', max: 1 }] }, 'composition.0.element', /write Pb/],
  [{ composition: [{ element: 'Pb', min: 2, max: 1 }] }, 'composition.0.min', /above the maximum/],
  [{ composition: [{ element: 'Pb' }] }, 'composition.0.max', /Give a minimum/],
  [
    {
      composition: [
        { element: 'Pb', max: 1 },
        { element: 'Pb', max: 2 },
      ],
    },
    'composition.1.element',
    /twice/,
  ],
  [
    {
      composition: [
        { element: 'Cu', min: 70 },
        { element: 'Zn', min: 40 },
      ],
    },
    'composition',
    /more than 100/,
  ],
  [{ sumLimits: [{ elements: ['Fe', 'Sn'] }] }, 'sumLimits.0.max', /Give a minimum/],
  [{ sumLimits: [{ elements: ['Fe', 'Sn'], min: 1, mx: 2 }] }, 'sumLimits.0', /mx/],
  [{ otherMax: 1 }, '', /otherMax/],
])('a grade with %j is refused', (change, path, message) => {
  const [issue] = gradeSchema.safeParse({ ...grade('CW614N'), ...change }).error!.issues;
  expect([issue.path.join('.'), issue.message]).toEqual([path, expect.stringMatching(message)]);
});

describe('the material form', () => {
  const submit = (typed: object, source?: (typeof GRADES)[number]) =>
    materialFormSchema(source).safeParse({ ...materialFormOf(source), ...typed });

  test('a copy of any grade loses nothing', () => {
    for (const each of GRADES) {
      const stated = Object.entries(each).filter(([, value]) => !Array.isArray(value) || value.length > 0);
      expect(alloyOfMaterial({ ...submit({}, each).data!, id: each.id })).toEqual({
        ...Object.fromEntries(stated),
        own: true,
      });
    }
  });

  test('a name and a density are enough, and an empty field clears its value', () => {
    const { data } = submit({ designation: ' House ', density: '8,45', tensileMPa: { min: '360 MPa', max: '' } });
    expect(data).toMatchObject({
      designation: 'House',
      density: 8.45,
      tensileMPa: { min: 360 },
      hardness: null,
      composition: null,
    });
  });

  test('figures left behind in a remainder’s row are ignored', () => {
    const composition = [{ element: 'Zn', min: '30', max: '?', isRemainder: true, includes: '', minIncludes: '' }];
    expect(submit({ composition }, grade('C36000')).data!.composition).toEqual([{ element: 'Zn', isRemainder: true }]);
  });

  test('each refusal names its field', () => {
    const { error } = submit({ density: '8500', liquidusC: 'hot' });
    expect(error!.issues.map(({ path }) => path.join())).toEqual(['designation', 'density', 'liquidusC']);
  });

  test('a copy stays unconfirmed only where the user left it alone', () => {
    const unconfirmed = submit({ density: '8.9', compositionConfirmed: true }, grade('C103')).data!.unconfirmed!;
    expect(['density', 'composition', 'hardness'].filter((field) => unconfirmed.join().includes(field))).toEqual([
      'hardness',
    ]);
  });
});
