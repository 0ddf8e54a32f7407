import { boundsOf, type Contours, contoursArea, type DrawingResult, drawingResultSchema } from '@billetwise/core';
import { readImage } from '@billetwise/reader';

export type Verdict = 'right' | 'wrong' | 'unscaled' | 'unread';

export async function readDrawing(image: Buffer): Promise<DrawingResult | undefined> {
  const outcome = await readImage(image, 'drawing');
  return outcome.status === 'done' ? drawingResultSchema.parse(outcome.result) : undefined;
}

/** Right is in millimetres, with sizes within 2 %, area within 3 % and every hole. Other millimetres are wrong. */
export function judge(result: DrawingResult | undefined, truth: Contours): Verdict {
  if (result?.unit !== 'mm') return result ? 'unscaled' : 'unread';
  const [got, wanted] = [result, truth].map((contours) => ({
    ...boundsOf(contours.outline),
    area: contoursArea(contours),
  }));
  const isNear = (measure: 'width' | 'height' | 'area', share: number): boolean =>
    Math.abs(got[measure] / wanted[measure] - 1) <= share;
  return result.holes.length === truth.holes.length &&
    isNear('width', 0.02) &&
    isNear('height', 0.02) &&
    isNear('area', 0.03)
    ? 'right'
    : 'wrong';
}
