import * as z from 'zod';
import {
  boundsOf,
  distanceBetween,
  mapContours,
  ORIGIN,
  pointSchema,
  ringsOf,
  SAME_PLACE_MM,
  type Contours,
} from '../geometry';
import { affineSchema, applyAffine, composeAffine, invertAffine, type Affine } from './affine';

/** What ties an outline to the image that it came from. */
export const placementSchema = z.object({
  /** From the outline's coordinates to the image's pixels. */
  toImage: affineSchema.optional(),
  /** The coordinates are not yet millimetres: only the proportions hold. */
  unscaled: z.boolean().optional(),
  /** While unscaled: a printed size that the reader would not vouch for, and where it seemed to run. */
  suggestion: z.object({ value: z.number(), label: z.string(), from: pointSchema, to: pointSchema }).optional(),
});

export type Tracing = Contours & z.infer<typeof placementSchema>;

/**
 * Scales from the outline's lower left corner, which becomes the origin when this first gives it a scale. An even
 * scaling takes the image along, and an uneven one shows against it.
 */
export function scaleTracing(tracing: Tracing, byX: number, byY = byX): Tracing {
  const { minX, minY } = boundsOf(tracing.outline);
  const corner = tracing.unscaled ? ORIGIN : { x: minX, y: minY };
  const scaling: Affine = [byX, 0, 0, byY, corner.x - minX * byX, corner.y - minY * byY];
  const contours = mapContours(tracing, (point) => applyAffine(scaling, point));
  const { toImage } = tracing;
  if (!toImage) return contours;
  return { ...contours, toImage: byX === byY ? composeAffine(toImage, invertAffine(scaling)) : toImage };
}

/** Point for point, to the digits that a size is kept to. */
export function sameContours(a: Contours, b: Contours): boolean {
  if (a.outline === b.outline && a.holes === b.holes) return true;
  const others = ringsOf(b);
  return (
    a.holes.length === b.holes.length &&
    ringsOf(a).every(
      (ring, r) =>
        ring.length === others[r].length &&
        ring.every((point, i) => distanceBetween(point, others[r][i]) <= SAME_PLACE_MM),
    )
  );
}
