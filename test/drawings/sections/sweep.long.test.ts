import { expect, test } from 'vitest';
import { generateSection } from './generate';
import { judge, readDrawing, type Verdict } from './judge';

const DRAWINGS = 200;
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 30_000);

test(`of ${DRAWINGS} generated sections, 90 % are read right and none wrong`, async () => {
  const seen: Record<Verdict, string[]> = { right: [], wrong: [], unscaled: [], unread: [] };
  for (let seed = FIRST_SEED; seed < FIRST_SEED + DRAWINGS; seed++) {
    const { image, truth, about } = await generateSection(seed);
    seen[judge(await readDrawing(image), truth)].push(`${seed}: ${about}`);
  }
  console.log({ ...seen, right: seen.right.length });

  expect(seen.wrong).toEqual([]);
  expect(seen.right.length).toBeGreaterThanOrEqual(0.9 * DRAWINGS);
});
