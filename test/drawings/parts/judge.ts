import { type ComponentResult, componentResultSchema } from '@billetwise/core';
import { readImage } from '@billetwise/reader';
import type { Verdict } from '../sections/judge';
import type { Envelope } from './part';

export async function readComponent(image: Buffer): Promise<ComponentResult | undefined> {
  const outcome = await readImage(image, 'component');
  return outcome.status === 'done' ? componentResultSchema.parse(outcome.result) : undefined;
}

/** A block can be cut along any of its edges, from flat or square bar, so its edges are compared in order of size. */
function comparable({ stockShape, size, thickness = size, length }: Envelope) {
  const isBlock = stockShape === 'flat' || stockShape === 'square';
  return isBlock
    ? { shape: 'block', sizes: [size, thickness, length].sort((a, b) => a - b) }
    : { shape: stockShape, sizes: [size, length] };
}

/** Right is in millimetres, of the same stock shape, with every size within 2 %. Other millimetres are wrong. */
export function judgePart(result: ComponentResult | undefined, truth: Envelope): Verdict {
  if (!result) return 'unread';
  if (result.unit === 'px') return 'unscaled';
  const [got, wanted] = [result, truth].map(comparable);
  return got.shape === wanted.shape && got.sizes.every((size, i) => Math.abs(size / wanted.sizes[i] - 1) <= 0.02)
    ? 'right'
    : 'wrong';
}
