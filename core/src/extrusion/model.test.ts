import { expect, test } from 'vitest';
import { calculatorWith, valuesOf } from '../../test/calculate';
import { rectangleRing } from '../geometry';
import { switchUnit } from '../numbers';
import { chooseMaterial, reopenInputs, toSavedForm } from '../tools';
import { setContours } from '../sections';
import { calculatorInputsFromSection } from './inputs';
import { calculatorModel as model } from './model';

const CW614N = { ref: { kind: 'grade', id: 'en-cw614n' }, name: 'CW614N', density: 8.47, family: 'brass' };
const valuesFor = (inputs) => valuesOf(model.evaluate(inputs));

test('3-1/2 inch is saved as 88.9 mm, beside the typed text', () => {
  const { inputs, materialRef } = toSavedForm(
    model,
    calculatorWith({ diameter: '3-1/2', wall: '1/4' }, { unit: 'inch', hollow: true }),
  );
  expect(inputs).toMatchObject({
    shape: 'round',
    unit: 'inch',
    dims: { diameter: 88.9, inner: 76.2 },
    wall: 6.35,
    rawEntries: { diameter: '3-1/2' },
  });
  expect(materialRef).toBeNull();
});

test('a typed outline is saved in mm, and reopens with the same results', () => {
  const inputs = chooseMaterial(
    calculatorWith({ points: '0, 0\n1, 0\n0, 1/2' }, { shape: 'custom', unit: 'inch' }),
    CW614N,
  );
  const saved = toSavedForm(model, inputs);
  expect(saved.inputs.outline).toEqual([
    { x: 0, y: 0 },
    { x: 25.4, y: 0 },
    { x: 0, y: 12.7 },
  ]);
  expect(valuesFor(reopenInputs(model, saved.inputs).inputs)).toEqual(valuesFor(inputs));
});

test('an L is saved without the bore or the outline of the shapes tried before it', () => {
  const typed = { legA: '50', legB: '50', thickness: '5', wall: '2', points: '0, 0\n1, 0\n0, 1' };
  const { inputs } = toSavedForm(
    model,
    calculatorWith(typed, { shape: 'L', hollow: true, outline: rectangleRing(2, 1) }),
  );
  expect([inputs.hollow, inputs.wall, inputs.outline, inputs.rawEntries.points]).toEqual([
    false,
    undefined,
    undefined,
    undefined,
  ]);
});

test('switching to inch adds lb/ft and moves no other result', () => {
  const inputs = calculatorWith(
    { acrossFlats: '17', billetDiameter: '150', billetLength: '400', barLength: '3000' },
    { shape: 'hex' },
  );
  expect(valuesFor(switchUnit(inputs, 'inch', model.sizeFields))).toEqual({
    ...valuesFor(inputs),
    lbPerFt: expect.closeTo(1.43, 2),
  });
});

test('the summary names the section and its material, once there is a weight', () => {
  const summarise = (inputs) => model.summarise(inputs, model.evaluate(inputs));
  expect(summarise(model.blank('mm'))).toBeUndefined();
  const summary = summarise(chooseMaterial(calculatorWith({ acrossFlats: '17' }, { shape: 'hex' }), CW614N));
  expect(summary).toMatchObject({ subject: 'Hex 17 mm, CW614N', headline: '2.12 kg/m' });
  expect(summary.inputs.map(({ text }) => text)).toEqual(['Hex', '17 mm', 'CW614N', '8.47 g/cm³']);
});

test('a calculation starts from contours', () => {
  const inputs = setContours(model.blank('inch'), {
    outline: rectangleRing(20, 10),
    holes: [rectangleRing(4, 5)],
  });
  expect(valuesFor(inputs).areaMm2).toBe(180);
});

test("a calculation takes another tool's section and density, and none of its other fields", () => {
  const stock = {
    unit: 'mm',
    shape: 'hex',
    hollow: false,
    material: CW614N,
    rawEntries: { acrossFlats: '17', density: '8.4', barLength: '3000' },
  };
  expect(calculatorInputsFromSection(stock)).toMatchObject({ shape: 'hex', material: CW614N });
  expect(calculatorInputsFromSection(stock).rawEntries).toEqual({
    acrossFlats: '17',
    density: '8.4',
    cavities: '1',
    discard: '0',
  });
});
