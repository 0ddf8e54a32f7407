import type { DrawingResult } from '@billetwise/core';
import { type Outcome, rejected } from '../outcome';
import { loadImage } from '../page/load';
import { preparePage } from '../page/page';

export async function readSection(file: Buffer): Promise<Outcome<DrawingResult>> {
  const page = await preparePage(await loadImage(file));
  return rejected(page ? 'No closed outline was found.' : 'The image is not a drawing on paper.');
}
