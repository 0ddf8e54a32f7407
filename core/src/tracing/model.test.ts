import { expect, test } from 'vitest';
import type { DrawingResult } from '../api';
import { calculatorModel } from '../extrusion';
import { findOutlineFault, rectangleRing } from '../geometry';
import { fillSizes, setEntry } from '../numbers';
import { readSection } from '../sections';
import { reopenInputs, toSavedForm } from '../tools';
import { movePart } from './edits';
import {
  calculatorInputsFromDrawing,
  drawingFromResult,
  drawingToTrace,
  setTracing,
  type DrawingInputs,
} from './inputs';
import { acceptSuggestion, overallMeasures } from './measures';
import { drawingModel } from './model';

const { evaluate, blank } = drawingModel;

/** A 90 × 80 tee that stands on its flange. */
const xs = [0, 90, 90, 60, 60, 30, 30, 0];
const ys = [0, 0, 20, 20, 80, 80, 20, 20];
const outline = xs.map((x, i) => ({ x, y: ys[i] }));
const tee = {
  shape: 'T',
  hollow: false,
  dims: { width: 90, height: 80, flangeThickness: 20, webThickness: 30 },
} as const;

function read(result: Partial<DrawingResult>): DrawingInputs {
  return drawingFromResult(blank('mm'), 'photo', {
    unit: 'mm',
    outline,
    holes: [],
    sizes: [{ value: 45, label: '45', from: outline[0], to: outline[1] }],
    confidence: 0.9,
    image: { widthPx: 1000, heightPx: 900 },
    toImage: [10, 0, 0, -10, 50, 850],
    ...result,
  });
}

test('a traced outline gives its weight, and saves with a reminder to verify it', () => {
  const reopened = reopenInputs(drawingModel, toSavedForm(drawingModel, read({})).inputs);
  if (!reopened.ok) throw new Error(reopened.reason);
  expect(drawingModel.summarise(reopened.inputs, evaluate(reopened.inputs))).toMatchObject({
    subject: 'Custom 90 × 80 mm, Brass',
    headline: '30.60 kg/m',
    warnings: [expect.stringContaining('Verify')],
  });
});

test('a standard shape fills its fields, and lies the way the drawing does as they change', () => {
  const inputs = read({ fitted: tee });
  expect(inputs).toMatchObject({ shape: 'T', rawEntries: { webThickness: '30' } });
  expect(evaluate(inputs).tracing?.outline).toEqual(expect.arrayContaining(outline));
  expect(evaluate(setEntry(inputs, 'webThickness', '10')).tracing?.outline).toContainEqual({ x: 50, y: 80 });
});

test('dragging a standard shape makes it custom, and undoing that brings it back', () => {
  const inputs = read({ fitted: tee });
  const before = evaluate(inputs).tracing!;
  const edited = setTracing(inputs, movePart(before, { kind: 'point', ring: 0, index: 0 }, { x: 1, y: 1 }));
  expect([edited.shape, setTracing(edited, before).shape]).toEqual(['custom', 'T']);
});

test('a standard shape is taken only where it agrees with the outline', () => {
  const tube = { outline: rectangleRing(25, 25), holes: [rectangleRing(22, 22)] };
  const section = (bore: 'round' | 'same') =>
    evaluate(read({ ...tube, fitted: { shape: 'square', hollow: true, bore, dims: { side: 25, inner: 22 } } })).section;
  expect(section('same')).toMatchObject({ name: 'Square 25 mm, wall 1.5', areaMm2: 141 });
  expect(section('round')).toMatchObject({ name: 'Custom 25 × 25 mm', areaMm2: 141 });
});

test('pixels are never taken for millimetres', () => {
  const inputs = read({ unit: 'px', scaleWithheld: 'Only one dimension was read.' });
  const outcome = evaluate(inputs);
  expect(outcome).toMatchObject({ figures: [], needed: ['One known size'] });
  expect(drawingModel.summarise(inputs, outcome)).toBeUndefined();
  expect(evaluate(setTracing(inputs, acceptSuggestion(outcome.tracing!))).section?.areaMm2).toBe(900);

  const typedInstead = calculatorInputsFromDrawing(setEntry({ ...inputs, shape: 'round' }, 'diameter', '50'));
  expect(typedInstead).toMatchObject({ shape: 'round', outline: undefined });
});

test('tapped corners and one size give a result', () => {
  const empty = drawingToTrace(blank('mm'), 'photo', { width: 1000, height: 900 });
  const tapped = setTracing(empty, { ...evaluate(empty).tracing!, outline });
  const [width] = overallMeasures(evaluate(tapped).tracing!, true);
  expect([evaluate(tapped).figures, evaluate(setTracing(tapped, width.apply(9))).section?.areaMm2]).toEqual([[], 36]);
});

test.each([
  { shape: 'round', hollow: true, dims: { diameter: 250, inner: 100 } },
  { shape: 'L', hollow: false, dims: { legA: 50, legB: 50, thickness: 5, rootRadius: 7, toeRadius: 3.5 } },
  { shape: 'hinge', hollow: true, dims: { width: 30, knuckleDiameter: 8, thickness: 3, inner: 4 } },
  { shape: 'bulb', hollow: false, dims: { width: 30, bulbDiameter: 8, thickness: 3 } },
] as NonNullable<DrawingResult['fitted']>[])(
  'a $shape opens in the Calculator as a custom shape of the same area',
  (fitted) => {
    const { contours } = readSection(fillSizes({ ...blank('mm'), ...fitted }, fitted.dims))!.picture;
    const inputs = read({ fitted, ...contours });
    const handed = calculatorInputsFromDrawing(inputs);
    expect([inputs.shape, handed.shape, findOutlineFault({ outline: handed.outline!, holes: handed.holes! })]).toEqual([
      fitted.shape,
      'custom',
      undefined,
    ]);
    expect(calculatorModel.evaluate(handed).section!.areaMm2 / evaluate(inputs).section!.areaMm2).toBeCloseTo(1, 6);
  },
);

test('a printed weight or area is checked against ours', () => {
  expect(evaluate(read({ printedKgPerM: 9.72, printedAreaMm2: 3620 })).crossChecks).toMatchObject([
    { printed: '9.72 kg/m', ours: '30.60 kg/m', agrees: false, verdict: expect.stringContaining('density of 2.70') },
    { printed: '3620 mm²', agrees: true, verdict: 'Ours is 0.6 % lower.' },
  ]);
});
