import { expect, test } from 'vitest';
import { generatePart } from './generate';
import { judgePart, readComponent } from './judge';
import { generateNotPart, NOT_PARTS } from './not-parts';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 10_000);
const seeds = (count: number) => Array.from({ length: count }, (_, i) => FIRST_SEED + i);

test('of 100 generated part drawings, 85 are read right and none wrong', async () => {
  const missed = [];
  for (const seed of seeds(100)) {
    const { image, truth, about } = await generatePart(seed);
    const verdict = judgePart(await readComponent(image), truth);
    if (verdict !== 'right') missed.push({ seed, verdict, about });
  }
  console.table(missed);

  expect(missed.filter(({ verdict }) => verdict === 'wrong')).toEqual([]);
  expect(100 - missed.length).toBeGreaterThanOrEqual(85);
});

test.each(NOT_PARTS)('no %s is taken for a part', async (scene) => {
  for (const seed of seeds(5))
    expect(await readComponent(await generateNotPart(seed, scene)), `seed ${seed}`).toBeUndefined();
});
