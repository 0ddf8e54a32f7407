import { describe, expect, test } from 'vitest';
import { calculate } from '../../../test/calculate';
import { SHAPES } from '../read-section';
import { BAR_AT_REST, frameBar } from './bar-pose';
import { drawDieFace, drawSection } from './draw';

const FRAME = { width: 326, height: 196 };
const SIZES = {
  diameter: '40',
  acrossFlats: '17',
  side: '25',
  width: '60',
  height: '50',
  thickness: '8',
  legA: '50',
  legB: '40',
};
const DETAILS = {
  flangeThickness: '8',
  webThickness: '6',
  rootRadius: '7',
  toeRadius: '3.5',
  bulbDiameter: '16',
  knuckleDiameter: '16',
};

const numbersIn = (path) => path.match(/-?[\d.]+/g).map(Number);

function expectReadable(marks) {
  const boxes = marks.map(({ label: { x, y, width } }) => ({
    left: x - width / 2,
    right: x + width / 2,
    top: y - 10,
    bottom: y,
  }));
  for (const box of boxes) {
    expect(Math.min(box.left, box.top, FRAME.width - box.right, FRAME.height - box.bottom)).toBeGreaterThan(0);
    expect(
      boxes.filter((b) => b.left < box.right && box.left < b.right && b.top < box.bottom && box.top < b.bottom),
    ).toEqual([box]);
  }
}

describe.each(Object.values(SHAPES))('$label', ({ id, sample }) => {
  const { picture } = calculate(
    { ...SIZES, ...DETAILS, wall: '1.5', points: '0,0\n40,0\n0,25' },
    { shape: id, hollow: true },
  );

  test.each([
    ['sizes', picture],
    ['field names', sample],
  ])('its %s stand apart inside a small phone, flat and in 3D', (_, shown) => {
    expectReadable(drawSection(shown, FRAME).marks);
    expectReadable(frameBar(shown, FRAME)(BAR_AT_REST).marks);
  });
});

test('a cavity is drawn to the scale of its die', () => {
  const { contours, die } = calculate(
    { side: '30', billetDiameter: '150', cavities: '3' },
    { shape: 'square' },
  ).picture;
  const { parts } = drawDieFace(contours, die, FRAME);
  const [, , dieRadius] = numbersIn(parts[0].path);
  const cavities = parts.filter(({ role }) => role === 'metal');
  const [left, , right] = numbersIn(cavities[0].path);
  expect(cavities).toHaveLength(3);
  expect((right - left) / (2 * dieRadius)).toBeCloseTo(30 / 150, 3);
});

test("a bar's labels fade when its end is edge-on, and return on the other end", () => {
  const poseAt = frameBar(SHAPES.hex.sample, FRAME);
  expect([0, Math.PI / 2, Math.PI].map((yaw) => poseAt({ yaw, pitch: 0 }).marksOpacity)).toEqual([1, 0, 1]);
});
