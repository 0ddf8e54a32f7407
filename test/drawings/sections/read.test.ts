import { boundsOf, contoursArea, type DrawingResult, rectangleRing } from '@billetwise/core';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { drawDimensions } from '../kit/dimensions';
import { Random } from '../kit/random';
import { type Fill, Sheet } from '../kit/sheet';
import { randomStyle } from '../kit/style';
import { generateSection } from './generate';
import { judge, readDrawing } from './judge';

const plainSheet = () =>
  new Sheet({
    ...randomStyle(new Random(1)),
    font: 'sans',
    terminator: 'filled',
    textPx: 34,
    thinPx: 1.5,
    outlinePx: 4,
    ink: '#000',
    dimensionInk: '#000',
    paper: '#fff',
  });

/** A rectangle of 600 by 300 px about the origin. */
function flatBar(
  width: string,
  height: string,
  fill: Fill = { kind: 'none' },
  holes = [] as ReturnType<typeof rectangleRing>[],
): Sheet {
  const sheet = plainSheet();
  const ring = rectangleRing(600, 300);
  sheet.body([ring, ...holes], fill);
  drawDimensions(sheet, boundsOf(ring), [
    { from: ring[0], to: ring[1], side: 'top', text: width },
    { from: ring[1], to: ring[2], side: 'right', text: height },
  ]);
  return sheet;
}

describe('a flat bar with its weight printed', () => {
  const sheet = flatBar('60', '30');
  sheet.text('15.30 kg/m', { x: 0, y: 260 });
  let image: Buffer;
  let plain: DrawingResult;
  beforeAll(async () => {
    image = await sheet.render(900, 50);
    plain = (await readDrawing(image))!;
  });

  test('gives the shape, its sizes and the weight', () => {
    expect(plain).toMatchObject({
      unit: 'mm',
      printedUnit: 'mm',
      printedKgPerM: 15.3,
      fitted: { shape: 'flat', dims: { width: 60, thickness: 30 } },
    });
    expect(plain.sizes.map(({ label }) => label).sort()).toEqual(['30', '60']);
  });

  test('maps the outline back on to the image', () => {
    const { minX, minY, width } = sheet.bounds;
    const zoom = 900 / (width + 100);
    const [a, b, c, d, e, f] = plain.toImage;
    expect(Math.abs(a * 60 + c * 30 + e - (300 - minX + 50) * zoom)).toBeLessThan(2);
    expect(Math.abs(b * 60 + d * 30 + f - (-150 - minY + 50) * zoom)).toBeLessThan(2);
  });

  test('reads the same from a transparent PNG, which is black under its clear pixels', async () => {
    const ink = await sharp(image).extractChannel(0).negate().png().toBuffer();
    const black = await sharp(image).removeAlpha().linear(0, 0).png().toBuffer();
    const result = await readDrawing(await sharp(black).joinChannel(ink).png().toBuffer());
    expect(result).toMatchObject({ unit: 'mm', outline: plain.outline, image: plain.image });
  });

  test('reads the same from a JPEG that is stored on its side, with an EXIF rotation', async () => {
    const onItsSide = await sharp(image).rotate(-90).toBuffer();
    const result = await readDrawing(await sharp(onItsSide).withMetadata({ orientation: 6 }).jpeg().toBuffer());
    expect(result).toMatchObject({ unit: 'mm', outline: plain.outline, image: plain.image });
  });
});

test('a thin black tube is not taken for the outline of a solid bar', async () => {
  const result = await readDrawing(
    await flatBar('60', '30', { kind: 'solid' }, [rectangleRing(584, 284)]).render(1200),
  );
  expect(result).toMatchObject({ unit: 'mm', fitted: { hollow: true } });
  expect(contoursArea(result!) / (60 * 30 - 58.4 * 28.4)).toBeCloseTo(1, 1);
});

test.each([
  ['numbers that contradict the drawing', '60', '80', /dimension/],
  ['small numbers with no unit', '3', '1.5', /millimetres or inches/],
])('%s give the shape and no millimetres', async (_, width, height, reason) => {
  const result = await readDrawing(await flatBar(width, height).render(900));
  expect(result).toMatchObject({ unit: 'px', scaleWithheld: expect.stringMatching(reason) });
  expect(result?.fitted).toBeUndefined();
});

test('a table of numbers is refused', async () => {
  const sheet = plainSheet();
  for (const [row, sizes] of [
    ['12', '47', '3.5'],
    ['16', '58', '4.2'],
  ].entries()) {
    sizes.forEach((size, column) => {
      const centre = { x: 220 * column, y: 90 * row };
      sheet.body([rectangleRing(220, 90).map(({ x, y }) => ({ x: x + centre.x, y: y + centre.y }))], { kind: 'none' });
      sheet.text(size, centre);
    });
  }
  expect(await readDrawing(await sheet.render(900))).toBeUndefined();
});

test('a sketch that is not to scale comes out exact', async () => {
  const { image, truth } = await generateSection(3, {
    shape: 'T',
    isSketch: true,
    fill: 'tint',
    capture: 'export',
    style: { spelling: 'plain' },
  });
  expect(contoursArea((await readDrawing(image))!)).toBeCloseTo(contoursArea(truth), 2);
});

test.each([
  { shape: 'chambers', fill: 'hatch', capture: 'photo' },
  { shape: 'round', fill: 'none', capture: 'scan', style: { spelling: 'inch-fraction' } },
] as const)('reads $shape, fill $fill, from a $capture', async (choices) => {
  const { image, truth } = await generateSection(2, choices);
  expect(judge(await readDrawing(image), truth)).toBe('right');
});
