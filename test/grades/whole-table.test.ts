import { checkGrade, findGrades, gradeLimits, isMet, readingOfPercents, sum, type Grade } from '@billetwise/core';
import { expect, test } from 'vitest';
import READINGS from './readings.json';
import { grade, GRADES } from './table';

/** Alloying elements mid-range, impurities at a tenth of their maximum, and the base metal by difference. */
function nominal({ composition, sumLimits = [] }: Grade) {
  const base = composition.find((row) => row.isRemainder)?.element ?? 'Cu';
  const percents: Record<string, number> = {};
  for (const { element, min, max } of composition) {
    if (element !== base) percents[element] = min ? (min + (max ?? min)) / 2 : max! / 10;
  }
  for (const { elements, min, max } of sumLimits) {
    const unset = elements.filter((element) => element !== base && !(element in percents));
    for (const element of unset) percents[element] = (min ?? max! / 10) / unset.length;
  }
  return { ...percents, [base]: 100 - sum(Object.values(percents)) };
}

test('every grade is met by a reading inside its limits, and in green unless it is not confirmed', () => {
  const verdicts = GRADES.map((each) => [each.id, checkGrade(readingOfPercents(nominal(each)), each).verdict]);
  expect(verdicts).toEqual(
    GRADES.map(({ id, unconfirmed }) => [id, unconfirmed?.includes('composition') ? 'doubtful' : 'met']),
  );
  expect(verdicts).toHaveLength(294);
});

test('a reading pushed just past any one limit fails on that limit', () => {
  const missed: string[] = [];
  let pushes = 0;
  for (const each of GRADES) {
    const remainder = gradeLimits(each).find(({ kind }) => kind === 'remainder');
    const ends = [
      ...each.composition.flatMap(({ element, min, max, includes = [], minIncludes = [] }) => [
        { elements: [element, ...includes, ...minIncludes], at: min, by: -1e-6 },
        { elements: [element, ...includes], at: max, by: 1e-6 },
      ]),
      ...(each.sumLimits ?? []).flatMap(({ elements, min, max }) => [
        { elements, at: min, by: -1e-6 },
        { elements, at: max, by: 1e-6 },
      ]),
      ...(remainder
        ? [
            { ...remainder, at: remainder.min || undefined, by: -0.501 },
            { ...remainder, at: remainder.max, by: 0.501 },
          ]
        : []),
      { elements: ['Ti'], at: each.othersMax ?? 1.5, by: 1e-6 },
    ];
    for (const { elements, at, by } of ends.filter((end) => end.at !== undefined)) {
      const percents = nominal(each);
      percents[elements[0]] = at! + by - sum(elements.slice(1).map((partner) => percents[partner] ?? 0));
      const { failures } = checkGrade(readingOfPercents(percents), each);
      const hit = failures.some(
        ({ limit, under, over }) => `${limit.elements}` === `${elements}` && (by < 0 ? under : over),
      );
      if (!hit) missed.push(`${each.id} ${elements} ${at}`);
      pushes++;
    }
  }
  expect(missed).toEqual([]);
  expect(pushes).toBeGreaterThan(3000);
});

test('published readings meet the grades that they were sold as', () => {
  const sold = READINGS.filter(({ soldAs }) => soldAs && grade(soldAs));
  const met = sold.filter(({ values, soldAs }) => isMet(checkGrade(measured(values), grade(soldAs!))));
  expect(met.map(({ soldAs }) => soldAs)).toEqual(['C2600', 'C3713', 'C5191']);
});

test.each([
  ['BCS-CRM 179/2', 'copper'],
  ['BCS-CRM 207/2', 'brass'],
  ['MBH 33X GM21', 'brass'],
  ['MBH 32X LB10', 'brass'],
])('%s fails every %s grade', (sample, family) => {
  const { values } = READINGS.find(({ name }) => name.startsWith(sample))!;
  const grades = GRADES.filter((each) => each.family === family);
  expect(findGrades(measured(values), grades).failed).toHaveLength(grades.length);
});

function measured(values: object) {
  return readingOfPercents(values as Record<string, number>);
}
