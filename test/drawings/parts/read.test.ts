import { describe, expect, test } from 'vitest';
import { Random } from '../kit/random';
import { Sheet } from '../kit/sheet';
import { randomStyle, type Style } from '../kit/style';
import { at, Draughtsman, rectangle } from './draughtsman';
import { generatePart, type PartChoices } from './generate';
import { judgePart, readComponent } from './judge';
import { generateNotPart, NOT_PARTS } from './not-parts';
import { generatePartPhoto } from './photos';

const OFFICE: Partial<Style> = { terminator: 'filled', spelling: 'plain', thinPx: 1.6, outlinePx: 3.6, paper: '#fff' };

/** One rectangle of 60 by 20 at ten pixels a millimetre, with whatever is printed on it. */
function loneView(length: string, across: string): Promise<Buffer> {
  const sheet = new Sheet({ ...randomStyle(new Random(1)), ...OFFICE });
  const pen = new Draughtsman(sheet, 10, false);
  const view = rectangle(0, 0, 60, 20);
  pen.body([view]);
  pen.dimensions(view, [
    { from: at(0, 20), to: at(60, 20), side: 'bottom', text: length },
    { from: at(0, 0), to: at(0, 20), side: 'left', text: across },
  ]);
  return sheet.render(900);
}

describe('a part drawing', () => {
  test.each<[string, PartChoices]>([
    [
      'a stepped shaft in one view, in inches',
      { family: 'shaft', hasEndView: false, style: { ...OFFICE, spelling: 'inch-word' } },
    ],
    [
      'a hex fitting beside a detail, a pictorial view and a title block',
      { family: 'fitting', hasEndView: true, distractions: 1 },
    ],
    ['a block in two views', { family: 'block' }],
  ])('of %s gives its millimetres', async (_, choices) => {
    const { image, truth } = await generatePart(2, { capture: 'export', distractions: 0, style: OFFICE, ...choices });
    expect(judgePart(await readComponent(image), truth)).toBe('right');
  });

  test('gives the printed sizes exactly, and the view that they came from', async () => {
    const result = await readComponent(await loneView('60', 'Ø19.9'));
    expect(result).toMatchObject({ source: 'drawing', unit: 'mm', stockShape: 'round', size: 19.9, length: 60 });
    expect(result!.box.lengthPx / result!.box.sizePx).toBeCloseTo(3, 1);
  });

  test.each([
    ['whose length does not fit its view', '90', 'Ø20'],
    ['that could be round, square or flat', '60', '20'],
  ])('%s is not read', async (_, length, across) => {
    expect(await readComponent(await loneView(length, across))).toBeUndefined();
  });
});

describe('a photo', () => {
  test.each([
    [0, 'shaft'],
    [1, 'fitting'],
    [3, 'block'],
  ] as const)('%i, of a %s, gives its shape and proportions and no millimetres', async (seed, family) => {
    const { image, truth } = await generatePartPhoto(seed, family);
    const result = await readComponent(image);
    expect(result).toMatchObject({ source: 'photo', unit: 'px', stockShape: truth.stockShape });
    expect(Math.abs(result!.length / result!.size / (truth.length / truth.size) - 1)).toBeLessThan(0.1);
  });

  test.each(NOT_PARTS)('of a %s is refused', async (scene) => {
    expect(await readComponent(await generateNotPart(2, scene))).toBeUndefined();
  });
});
