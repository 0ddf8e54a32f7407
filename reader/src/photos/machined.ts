import { distanceTo } from '../raster/morphology';
import { type Raster, valueAt } from '../raster/raster';
import { median, quantile } from '../raster/statistics';
import type { Subject } from './choose';
import type { Planes } from './load-photo';

/** The ground is judged in this band around the object: past the spread of its edge, and short of the bench's clutter. */
const GROUND_PX = { from: 6, to: 30 };
/** An outline lies within this of the edge that made it. */
const RIM_OFFSETS = [-2, 0, 2];
/** The object's edge is this many times sharper than the roughest tenth of the ground. */
const STANDS_OUT = 2.5;
/** Sides are compared over this share of the length, which is more than the pitch of a thread. */
const SIDE_WINDOW = 0.05;
/** Parallel sides part by less than this slope, perspective included. */
const PARALLEL = 0.1;
/** Bar work has parallel sides along this share of its length at least. Animals, fruit and leaves taper all the way. */
const LEAST_PARALLEL_SHARE = 0.33;
/** A chart or a sketch is mostly bare paper: more than this share of it is within so many grey levels of the ground. */
const BARE = { share: 0.45, levels: 5 };
/** Steel is grey, and brass and copper are warm. Green or blue leads red by no more than this, even under a blue sky. */
const COLDEST = 1.45;
/** In a photo, metal's weakest colour is at least this share of its strongest. */
const MOST_VIVID = 0.22;

/** The share of the length along which the two sides run parallel, taking a thread by its crests. */
function parallelShare(widths: number[]): number {
  const window = Math.ceil(SIDE_WINDOW * widths.length);
  const crests = widths.slice(window).map((_, at) => Math.max(...widths.slice(at, at + window)));
  const apart = Math.ceil(1.5 * window);
  return crests.filter((crest, at) => Math.abs(crest - crests[at + apart]) < PARALLEL * apart).length / widths.length;
}

/** Why an object is not a metal part on a plain ground, as a sentence for the user. Undefined if it may be one. */
export function whyNotMachined(planes: Planes, edges: Raster, { mask, outline, profile }: Subject): string | undefined {
  const distances = distanceTo(mask);
  const around = ({ data }: Raster): Uint8Array =>
    data.filter((_, i) => distances[i] > GROUND_PX.from && distances[i] < GROUND_PX.to);
  const within = ({ data }: Raster): Uint8Array => data.filter((_, i) => mask.data[i]);

  const rim = outline.map(({ x, y }) =>
    Math.max(...RIM_OFFSETS.flatMap((dx) => RIM_OFFSETS.map((dy) => valueAt(edges, x + dx, y + dy)))),
  );
  if (median(rim) < STANDS_OUT * quantile(around(edges), 0.9))
    return 'The part does not stand out. Lay it on a sheet of plain paper.';

  const ground = planes.map((plane) => median(around(plane)));
  const inside = planes.map(within);
  const bare = inside[0].filter((_, i) =>
    inside.every((plane, colour) => Math.abs(plane[i] - ground[colour]) <= BARE.levels),
  );
  const [red, green, blue] = inside.map(median);
  const isMetal =
    Math.max(green, blue) <= COLDEST * red && Math.min(red, green, blue) >= MOST_VIVID * Math.max(red, green, blue);
  if (!isMetal || bare.length > BARE.share * inside[0].length) return 'No metal part was found in the photo.';

  if (parallelShare(profile.widths) < LEAST_PARALLEL_SHARE)
    return 'The length of the part cannot be seen. Lay it on its side and take the photo from straight above.';
  return undefined;
}
