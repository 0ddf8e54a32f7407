import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dragCrop, planCrop, turnCrop, WHOLE_IMAGE } from './crop';

const reach = { x: 0.05, y: 0.05 };
const frame = { turns: 0, left: 0.25, top: 0, right: 0.75, bottom: 0.5 };

test('a turn keeps the same part of the image in the frame', () => {
  const area = { originX: 250, originY: 0, width: 500, height: 400 };
  expect(planCrop({ width: 1000, height: 800 }, frame)).toEqual({ area, resizes: [], degrees: 0 });
  expect(planCrop({ width: 1000, height: 800 }, turnCrop(frame))).toEqual({ area, resizes: [], degrees: 90 });
  expect(turnCrop(frame)).toEqual({ turns: 1, left: 0.5, top: 0.25, right: 1, bottom: 0.75 });
});

test('a large photo comes down to 2048 px by halves at most', () => {
  expect(planCrop({ width: 6000, height: 8000 }, WHOLE_IMAGE).resizes).toEqual([
    { width: 3000, height: 4000 },
    { width: 1536, height: 2048 },
  ]);
});

test('a drag moves a corner, a side or the whole frame', () => {
  expect(dragCrop(frame, { x: 0.75, y: 0.5 }, { x: 1, y: 0.75 }, reach)).toEqual({ ...frame, right: 1, bottom: 0.75 });
  expect(dragCrop(frame, { x: 0.25, y: 0.25 }, { x: 0, y: 0.5 }, reach)).toEqual({ ...frame, left: 0 });
  expect(dragCrop(frame, { x: 0.5, y: 0.25 }, { x: 2, y: 0.25 }, reach)).toEqual({ ...frame, left: 0.5, right: 1 });
});

test('no drag or turn gives an area outside the image, which Android refuses', () => {
  const share = fc.double({ min: -1, max: 2, noNaN: true });
  const point = fc.record({ x: share, y: share });
  const side = fc.integer({ min: 1, max: 12_000 });
  const property = fc.property(fc.array(fc.tuple(point, point)), side, side, (drags, width, height) => {
    const crop = drags.reduce((before, [from, to]) => turnCrop(dragCrop(before, from, to, reach)), WHOLE_IMAGE);
    const { area, resizes } = planCrop({ width, height }, crop);
    const sent = resizes.at(-1) ?? area;
    expect(Math.min(area.originX, area.originY, sent.width - 1, sent.height - 1)).toBeGreaterThanOrEqual(0);
    expect(area.originX + area.width).toBeLessThanOrEqual(width);
    expect(area.originY + area.height).toBeLessThanOrEqual(height);
    expect(Math.max(sent.width, sent.height)).toBeLessThanOrEqual(2048);
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});
