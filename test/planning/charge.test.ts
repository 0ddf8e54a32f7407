import {
  addMetal,
  chargeModel,
  checkGrade,
  chooseTarget,
  isMet,
  metalOfAlloy,
  newerAlloys,
  readingOfPercents,
  removeMetal,
  reopenInputs,
  startCorrection,
  toSavedForm,
  type ChargeInputs,
  type Measurement,
} from '@billetwise/core';
import { describe, expect, test } from 'vitest';
import { grade, GRADES, readingOf } from '../grades/table';
import { shown, typed, values } from './support';

const blank = chargeModel.blank('mm');
const CW614N = grade('CW614N');
const HEAT = typed(chooseTarget(blank, CW614N), { heatKg: 1000, 'price:Cu': 800, 'price:Zn': 260, 'price:Pb': 190 });
const obstacle = (inputs: ChargeInputs) => chargeModel.evaluate(inputs).obstacle;

test('lead that was typed for one target is still in the bath under another that does not list it', () => {
  const leaded = typed<ChargeInputs>({ ...HEAT, job: 'correct' }, { bathKg: 1000, 'bath:Cu': 60, 'bath:Pb': 3 });
  const composition = [
    { element: 'Cu', min: 59, max: 61, isRemainder: false },
    { element: 'Zn', isRemainder: true },
  ];
  const unleaded = chooseTarget(leaded, {
    id: 'own',
    designation: 'Unleaded',
    density: 8.4,
    composition,
    othersMax: 0.3,
  });
  expect(values(chargeModel, typed(unleaded, { margin: 0 })).meltKg).toBeCloseTo(10_000, -1);
});

test.each([
  ['Cu 58, Pb 2-4', 'CW614N', ['Pb in the bath']],
  ['Be 2.2', 'C17200', ['Ni in the bath', 'Co in the bath']],
])('a correction of %s to %s waits for what the reading leaves open', (reading, designation, needed) => {
  const inputs = typed(startCorrection(blank, grade(designation), readingOf(reading)), { bathKg: 1000 });
  expect(chargeModel.evaluate(inputs)).toMatchObject({ needed, figures: [] });
});

describe('a new charge', () => {
  test('takes the least copper and the most lead that the margin allows', () => {
    expect(shown(chargeModel, HEAT)).toEqual({
      costPerKg: '566.50',
      addedKg: '1000',
      totalCost: '566,500.00',
      'kg:Cu': '572.00',
      'kg:Zn': '394.00',
      'kg:Pb': '34.00',
    });
    expect(shown(chargeModel, typed(HEAT, { margin: 0 }))).toMatchObject({ 'kg:Cu': '570.00', 'kg:Pb': '35.00' });
  });

  test('charges extra of what burns off', () => {
    expect(shown(chargeModel, typed(HEAT, { 'burnOff:Zn': 1.5 }))).toMatchObject({
      'kg:Cu': '572.00',
      'kg:Zn': '400.00',
      burntKg: '6.00',
      addedKg: '1006',
    });
  });

  test('keeps to a least and a most as they were typed', () => {
    const withScrap = typed(addMetal(HEAT, metalOfAlloy(CW614N)), { heatKg: 5000 });
    expect(
      shown(chargeModel, typed(withScrap, { 'price:en-cw614n': 400, 'most:en-cw614n': 1234.5 }))['kg:en-cw614n'],
    ).toBe('1234.5');
    expect(
      shown(chargeModel, typed(withScrap, { 'price:en-cw614n': 900, 'least:en-cw614n': 50 }))['kg:en-cw614n'],
    ).toBe('50.00');
  });

  test('names what cannot be met', () => {
    expect(obstacle(removeMetal(HEAT, 'Pb'))).toBe(
      'Pb at least 2.5 % cannot be met with these metals. Add a metal that has more Pb.',
    );
    expect(obstacle(typed(HEAT, { 'most:Pb': 25.5 }))).toMatch(/^Pb at least 2.6 % .* lower the margin/);
    expect(obstacle(typed(HEAT, { 'most:Zn': 370 }))).toMatch(
      /^Cu at most 59.0 % and Pb at most 3.5 % cannot be met together/,
    );
    expect(obstacle(typed(HEAT, { 'least:Cu': 1200 }))).toMatch(/least weights alone melt to 1200 kg/);
    expect(obstacle(typed(HEAT, { 'most:Cu': 500, 'most:Zn': 300, 'most:Pb': 30 }))).toMatch(
      /on hand melts to 830.00 kg/,
    );
  });

  test('waits for every price, and refuses a least above its most', () => {
    expect(chargeModel.evaluate(typed(HEAT, { 'price:Pb': '' }))).toMatchObject({
      needed: ['Price of Lead'],
      figures: [],
    });
    expect(chargeModel.evaluate(typed(HEAT, { 'least:Cu': 9, 'most:Cu': 8 }))).toMatchObject({
      problems: { 'least:Cu': expect.any(String) },
      figures: [],
    });
  });

  test('shows no figure until its last step', () => {
    const steps = [...chargeModel.evaluateInSteps!(HEAT)];
    expect(steps.length).toBeGreaterThan(1);
    for (const step of steps) expect(step).toMatchObject({ solving: true, figures: [] });
  });

  test('reopens the same, and offers a grade’s newer limits', () => {
    expect(reopenInputs(chargeModel, toSavedForm(chargeModel, HEAT).inputs)).toEqual({ ok: true, inputs: HEAT });
    expect(newerAlloys(HEAT, GRADES)).toBeUndefined();
    expect(newerAlloys(HEAT, [{ ...CW614N, othersMax: 0.1 }])?.target?.othersMax).toBe(0.1);
  });
});

describe('a correction', () => {
  const correcting = (percents: Record<string, number>) =>
    typed(startCorrection(blank, CW614N, readingOfPercents(percents)), { bathKg: 1000 });
  const FAILED = correcting({ Cu: 56.4, Pb: 3, Fe: 0.34, Sn: 0.22, Ni: 0.08 });

  test('dilutes the iron and no more, with no price typed', () => {
    const { addedKg, pourOffKg, totalCost } = values(chargeModel, FAILED);
    expect(addedKg).toBeCloseTo(1000 * (0.34 / 0.27 - 1), 1);
    expect([pourOffKg, totalCost]).toEqual([undefined, undefined]);
  });

  test('adds no more copper than it must, with no price typed', () => {
    expect(chargeModel.evaluate(FAILED).plan!.melt.percents.Cu).toBeCloseTo(57.2, 2);
  });

  test('pours off the least that lets the additions fit', () => {
    const { pourOffKg, meltKg } = values(chargeModel, typed(FAILED, { capacity: 1000, margin: 0 }));
    expect(pourOffKg).toBeCloseTo(1000 * (1 - 0.3 / 0.34), 1);
    expect(meltKg).toBeLessThanOrEqual(1000 + 1e-9);
    expect(values(chargeModel, typed(FAILED, { capacity: 1300 }))).not.toHaveProperty('pourOffKg');
  });

  test('adds nothing to a bath that passes, even within the margin', () => {
    expect(values(chargeModel, correcting({ Cu: 57.05, Pb: 3, Fe: 0.3 })).addedKg).toBe(0);
  });

  test('asks for an alloying element that was not measured, and refuses an impossible bath', () => {
    expect(chargeModel.evaluate(correcting({ Cu: 56 })).needed).toEqual(['Pb in the bath']);
    expect(chargeModel.evaluate(typed(FAILED, { 'bath:Zn': 50 })).problems['bath:Cu']).toMatch(/adds up to 110.04/);
    expect(chargeModel.evaluate(typed(FAILED, { capacity: 900 })).problems.capacity).toMatch(/less than the bath/);
  });

  test('takes a range at the end that fails', () => {
    const reading = new Map<string, Measurement>([
      ['Cu', { kind: 'measured', min: 56, max: 58 }],
      ['Pb', { kind: 'measured', min: 2.8, max: 3 }],
      ['Al', { kind: 'under', min: 0, max: 0.005 }],
    ]);
    expect(startCorrection(blank, CW614N, reading).rawEntries).toMatchObject({
      'bath:Cu': '56',
      'bath:Pb': '2.9',
      'bath:Al': '0',
    });
  });
});

test('the scrap of every grade is taken at a composition that meets the grade', () => {
  const failing = GRADES.filter((some) => !isMet(checkGrade(readingOfPercents(metalOfAlloy(some).percents), some)));
  expect(failing.map(({ designation }) => designation)).toEqual([]);
});

test('every grade can be charged from the pure metals that it starts with', () => {
  const obstacles = GRADES.flatMap((some) => {
    const inputs = chooseTarget(blank, some);
    const prices = Object.fromEntries(inputs.metals.map(({ id }, place) => [`price:${id}`, 9 + place]));
    const found = obstacle(typed(inputs, { heatKg: 750, ...prices }));
    return found ? `${some.designation}: ${found}` : [];
  });
  expect(obstacles).toEqual([]);
});
