import { expect, test } from 'vitest';
import type { ComponentResult } from '../api';
import { setEntry } from '../numbers';
import {
  componentFromResult,
  componentToMeasure,
  setKnownSide,
  setKnownSize,
  setPartBox,
  setStockShape,
} from './estimate';
import { componentModel } from './model';
import { boxCorners, boxHandles, dragBoxHandle } from './part-box';

const box = { centre: { x: 500, y: 400 }, lengthPx: 600, sizePx: 200, angleDeg: 0 };
const drawing: ComponentResult = {
  unit: 'mm',
  source: 'drawing',
  stockShape: 'hex',
  size: 16.2,
  length: 30,
  box,
  confidence: 0.9,
  image: { widthPx: 1000, heightPx: 800 },
};
const photo: ComponentResult = {
  ...drawing,
  unit: 'px',
  source: 'photo',
  stockShape: 'round',
  size: 200,
  length: 600,
};
const batch = setEntry(componentModel.blank('mm'), 'quantity', '500');

test('a drawing gives solid stock of the next common size, and the batch stays as typed', () => {
  expect(componentFromResult({ ...batch, hollow: true }, 'a', drawing)).toMatchObject({
    shape: 'hex',
    hollow: false,
    rawEntries: { acrossFlats: '17', partLength: '30', quantity: '500' },
  });
});

test('a drawing in inch gives inch stock', () => {
  const plate: ComponentResult = {
    ...drawing,
    printedUnit: 'inch',
    stockShape: 'flat',
    size: 25.4,
    thickness: 6,
    length: 38.1,
  };
  const inputs = componentFromResult(batch, 'a', plate);
  expect(inputs).toMatchObject({ unit: 'inch', rawEntries: { width: '1', thickness: '1/4', partLength: '1-1/2' } });
  expect(componentModel.evaluate(inputs).cut?.barLengthMm).toBe(3000);
});

test('a photo gives no size, not even the last part’s, until one is typed', () => {
  const inputs = componentFromResult(componentFromResult(batch, 'a', drawing), 'b', photo);
  expect(componentModel.evaluate(inputs)).toMatchObject({
    figures: [],
    needed: expect.arrayContaining(['Measured size']),
  });
  expect(setKnownSize(inputs, '40').rawEntries).toMatchObject({ diameter: '14', partLength: '40' });
  expect(setKnownSide(setKnownSize(inputs, '12'), 'size').rawEntries).toMatchObject({
    diameter: '12',
    partLength: '36',
  });

  const refused = componentModel.evaluate(setKnownSize(setKnownSize(inputs, '40'), '40x'));
  expect(refused).toMatchObject({ figures: [], problems: { knownSize: expect.stringContaining('Invalid size') } });
});

test('moving a side of the box changes the size that was not typed', () => {
  const inputs = setKnownSize(componentFromResult(batch, 'a', photo), '60');
  const wider = dragBoxHandle(box, 1, { x: 123, y: 600 });
  expect(wider).toMatchObject({
    sizePx: expect.closeTo(300),
    centre: { x: expect.closeTo(500), y: expect.closeTo(450) },
  });
  expect(setPartBox(inputs, wider).rawEntries).toMatchObject({ diameter: '30', partLength: '60' });
});

test('an end of the box turns it about the other end', () => {
  const turned = dragBoxHandle(box, 2, { x: 800, y: 0 });
  expect(boxHandles(turned)[0]).toEqual({ x: expect.closeTo(800), y: expect.closeTo(400) });
  expect(boxCorners(turned).map(({ x, y }) => [x, y].map((px) => Math.round(px) + 0))).toEqual([
    [700, 400],
    [700, 0],
    [900, 0],
    [900, 400],
  ]);
});

test('an image that was not read can be measured by hand', () => {
  const inputs = setKnownSize(componentToMeasure(batch, 'a', { width: 1000, height: 800 }), '50');
  expect(inputs.rawEntries).toMatchObject({ diameter: '25', partLength: '50' });
});

test('a corrected shape takes the size along and leaves a corrected length alone', () => {
  const corrected = setEntry(componentFromResult(batch, 'a', drawing), 'partLength', '31');
  expect(setStockShape(corrected, 'square').rawEntries).toMatchObject({ side: '17', partLength: '31' });
});

test('stock that cannot hold the part gets a warning', () => {
  const inputs = componentFromResult(batch, 'a', drawing);
  expect(componentModel.evaluate(inputs).warnings).toEqual([]);
  const thin = setEntry(inputs, 'acrossFlats', '16');
  expect(componentModel.evaluate(thin).warnings).toEqual([expect.stringContaining('16.2 mm')]);
});
