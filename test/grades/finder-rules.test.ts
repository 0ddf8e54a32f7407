import { alloyOfMaterial, checkGrade, checkNotes, findGrades } from '@billetwise/core';
import { describe, expect, test } from 'vitest';
import { grade, GRADES, readingOf } from './table';

const check = (reading: string, designation: string) => checkGrade(readingOf(reading), grade(designation));

describe('green', () => {
  test.each([
    ['a value on a limit', 'Cu 60, Pb 3.0, Fe 0.35', 'C36000'],
    ['a range wholly inside', 'Cu 60-63, Pb 2.6-3', 'C36000'],
    ['a sum on its limit but for floating-point dust', 'Cu 58, Pb 3, Fe 0.2, Sn 0.4', 'C3603'],
    ['a limit that includes a partner', 'Cu 99.85, Ag 0.06', 'C11000'],
    ['a minimum that includes a partner', 'Cu 83.5, Ni 0.6, Sn 5, Pb 5, Zn 5.5', 'C83600'],
    ['a maximum that does not', 'Cu 85.8, Ni 0.6, Sn 4.5, Pb 4.5, Zn 4.5', 'C83600'],
    ['a remainder within 0.5 of its range', 'Cu 60, Pb 2.5, Zn 38', 'C36000'],
    ['upper bounds, which are 0 in a total', 'Cu 58, Pb 3, Mn <0.15, Si <0.15', 'CW614N'],
    ['a balance that is the remainder', 'Cu 58, Pb 3, Zn Bal.', 'CW614N'],
    ['a balance that is not', 'Zn 39, Pb 3, Cu Rem', 'CW614N'],
    ['exactly 1 % unaccounted for', 'Cu 61, Pb 2.6, Zn 35.4', 'C36000'],
  ])('%s', (_, reading, designation) => {
    expect(check(reading, designation)).toMatchObject({ verdict: 'met', doubts: [] });
  });
});

describe('amber names its doubt', () => {
  test.each([
    ['Cu 58, Pb -', 'CW614N', 'Pb has a minimum and was not measured'],
    ['Be 1.9', 'C17200', 'Ni and Co have minimums and were not measured'],
    ['Cu 60.2, Pb 2.6, Fe 0.1, Zn 33.1', 'C36000', '4.0 % of the metal is unaccounted for'],
    ['Cu 86, Al 9, Fe 3', 'C95200', '2.0 % of the metal is unaccounted for'],
    ['Cu 60, Sn 0.75, Zn 39.2', 'C2801', 'Sn 0.75 is not listed in this grade'],
    ['Cu 60, Sn 0.5, Zn 39.5', 'C2801', 'Sn 0.5 is not listed in this grade'],
    ['Cu 99.99', 'C103', 'Composition not confirmed'],
    ['Cu 7.5, Ag 92.5', 'C11000', 'Ag 92.5 has no limit of its own in this grade'],
    ['Cu 75, Si 3, P 0.1, Co 0.4', 'C69300', 'Measure Ni: the rest of the reading gives Ni+Co 0.4 > 0.1'],
    ['Sn 6, P 0.1, Ni 0.4, Al 0.4', 'C5191', 'Measure Cu: the rest of the reading gives Cu+Sn+P 99.2 < 99.5'],
  ])('%s against %s', (reading, designation, doubt) => {
    expect(check(reading, designation)).toMatchObject({ verdict: 'doubtful', doubts: expect.arrayContaining([doubt]) });
  });
});

describe('not met names each limit', () => {
  test.each([
    ['Pb 3.5', 'C36000', ['Pb 3.5 > 3.0']],
    ['Pb 3.00001', 'C36000', ['Pb 3.00001 > 3.0']],
    ['Pb 2.8-3.2', 'C36000', ['Pb 2.8–3.2 > 3.0']],
    ['Pb 2-4', 'C36000', ['Pb 2.0–4.0 is wider than 2.5–3.0']],
    ['Cu 56.4, Pb 3.0, Fe 0.34, Zn Bal', 'CW614N', ['Cu 56.4 < 57.0', 'Fe 0.34 > 0.3']],
    ['Fe 0.5, Sn 0.8', 'C3604', ['Fe+Sn 1.3 > 0.8']],
    ['Sn 0.9', 'C3604', ['Fe+Sn 0.9 > 0.8']],
    ['Cu 93, Sn 6, P 0.1', 'C5191', ['Cu+Sn+P 99.1 < 99.5']],
    ['Cu 99.85', 'C11000', ['Cu+Ag 99.85 < 99.9']],
    ['Ni 10.8, Co 0.4', 'C70600', ['Ni+Co 11.2 > 11.0']],
    ['Cu 58, Mn 0.15, Si 0.15', 'CW614N', ['Others (Mn, Si) 0.3 > 0.2']],
    ['Zn 36', 'CW118C', ['Others (Zn) 36.0 > 0.1']],
    ['Cu 60, Al 1.6', 'C2801', ['Others (Al) 1.6 > 1.5 (the app’s limit)']],
    ['Zn 0.2', 'C11000', ['Others (Zn) 0.2 > 0.1 (the app’s limit)']],
    ['Cu 58', 'C51000', ['Cu 58.0 < 92.9 (remainder)']],
    ['Zn 38.1', 'C36000', ['Zn 38.1 > 37.5 (remainder)']],
    ['Cu 58.8, Zn 40.9, Pb <LOD', 'CW614N', ['Pb 0.0 < 2.5']],
    ['Cu 58.8, Pb ND', 'CW614N', ['Pb 0.0 < 2.5']],
    ['Al <0.1', 'CW614N', ['Al 0.0–0.1 > 0.05']],
    ['Zn 36, Pb 3, Cu Bal.', 'CW614N', ['Cu 61.0 > 59.0']],
  ])('%s against %s', (reading, designation, failures) => {
    expect(check(reading, designation).verdict).toBe('failed');
    expect(checkNotes(check(reading, designation)).failures).toEqual(failures);
  });
});

test('an element that a grade leaves out of its others does not count toward them', () => {
  expect(check('Cu 99.92, P 0.01, Ni 0.05', 'CW023A').failures).toHaveLength(0);
  expect(check('Cu 99.92, P 0.01, Fe 0.05', 'CW023A').failures).toHaveLength(1);
});

test('a result says what was checked, what was not measured and what the remainder is', () => {
  const extent = (reading: string) => checkNotes(check(reading, 'CW614N')).extent;
  expect(extent('Cu 58, Pb 3, Fe 0.1')).toEqual([
    '3 of 7 limits checked',
    'Al, Ni, Sn not measured',
    'Zn 38.9 by difference',
  ]);
  expect(extent('Cu 58, Pb 3, Fe 0.1, Zn Bal')).toEqual(extent('Cu 58, Pb 3, Fe 0.1'));
  expect(extent('Cu 58')).toContain('Zn at most 42.0 by difference');
});

test('a failed grade still shows that it is not confirmed, and its caution', () => {
  expect(checkNotes(check('Cu 58', 'C103')).warnings).toEqual(['Composition not confirmed']);
  expect(checkNotes(check('Pb 3.5', 'C36000')).cautions).toEqual([`Caution: ${grade('C36000').caution}`]);
});

describe('the two lists', () => {
  test('green comes before amber, and the nearest failure first', () => {
    const { met, failed } = findGrades(
      readingOf('Cu 58.2, Pb 2.9, Fe 0.15, Sn 0.2, Ni 0.05, Al 0.01, Zn 38.4'),
      GRADES,
    );
    expect(met[0].alloy.designation).toBe('CW614N');
    expect(met.map(({ verdict }) => verdict).join()).toMatch(/^(met,)+(doubtful,?)+$/);
    const distances = failed.map(({ distance }) => distance);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
    expect(met.length + failed.length).toBe(294);
  });

  test('a grade with no limit checked is in neither', () => {
    expect(findGrades(readingOf('Bi 0.01'), [grade('C2801'), grade('C36000')])).toEqual({ met: [], failed: [] });
  });

  test('own materials are matched when they have a composition', () => {
    const composition = [{ element: 'Pb', max: 3, isRemainder: false }];
    const mine = [
      alloyOfMaterial({ id: 'a', designation: 'House brass', density: 8.4, composition }),
      alloyOfMaterial({ id: 'b', designation: 'Density alone', density: 8.4, composition: null }),
    ];
    expect(findGrades(readingOf('Pb 2'), mine)).toMatchObject({ met: [{ alloy: mine[0] }], failed: [] });
    expect(findGrades(readingOf('Pb 3.5'), mine)).toMatchObject({ met: [], failed: [{ alloy: mine[0] }] });
  });
});
