import { distanceTo, withoutStrokes } from '../raster/morphology';
import type { Mask, Raster } from '../raster/raster';
import { median, quantile, ratio } from '../raster/statistics';
import type { Subject } from './choose';
import type { Planes } from './load-photo';
import type { Profile } from './profile';

/** The ground is judged in this band around the object: past the spread of its edge, and short of the bench's clutter. */
const GROUND_PX = { from: 6, to: 30 };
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
/** White paper keeps this share of blue for its red, even in lamplight. Brass has less. */
const PALE = 0.65;
/** With strokes of this width wiped off, this share of a sheet changes by under this ratio from one stroke to the next. */
const SHEET = { strokePx: 16, share: 0.7, step: 1.08 };

/** The share of the length along which the two sides run parallel, taking a thread by its crests. */
function parallelShare({ widths }: Profile): number {
  const window = Math.ceil(SIDE_WINDOW * widths.length);
  const crests = widths.slice(window).map((_, at) => Math.max(...widths.slice(at, at + window)));
  const apart = Math.ceil(1.5 * window);
  return crests.filter((crest, at) => Math.abs(crest - crests[at + apart]) < PARALLEL * apart).length / widths.length;
}

function isBlankButForWriting(plane: Raster, mask: Mask): boolean {
  const { data, width } = withoutStrokes(plane, SHEET.strokePx);
  const steps: number[] = [];
  mask.data.forEach((isInside, i) => {
    if (isInside)
      steps.push(Math.max(ratio(data[i], data[i + SHEET.strokePx]), ratio(data[i], data[i + SHEET.strokePx * width])));
  });
  return quantile(steps, SHEET.share) <= SHEET.step;
}

/** Why an object is not a metal part on a plain ground, as a sentence for the user. Undefined if it may be one. */
export function whyNotMachined(
  planes: Planes,
  edges: Raster,
  { mask, sharpness }: Subject,
  profile: Profile,
): string | undefined {
  const distances = distanceTo(mask);
  const around = ({ data }: Raster): Uint8Array =>
    data.filter((_, i) => distances[i] > GROUND_PX.from && distances[i] < GROUND_PX.to);
  if (sharpness < STANDS_OUT * quantile(around(edges), 0.9))
    return 'The part does not stand out. Lay it on a sheet of plain paper.';

  const ground = planes.map((plane) => median(around(plane)));
  const inside = planes.map(({ data }) => data.filter((_, i) => mask.data[i]));
  const bare = inside[0].filter((_, i) =>
    inside.every((plane, colour) => Math.abs(plane[i] - ground[colour]) <= BARE.levels),
  );
  const [red, green, blue] = inside.map(median);
  const isMetal =
    Math.max(green, blue) <= COLDEST * red && Math.min(red, green, blue) >= MOST_VIVID * Math.max(red, green, blue);
  if (!isMetal || bare.length > BARE.share * inside[0].length) return 'No metal part was found in the photo.';

  if (blue > ground[2] && blue >= PALE * red && isBlankButForWriting(planes[1], mask)) {
    return 'This looks like a sheet of paper. Crop a drawing to its views, or lay a bright part on white paper.';
  }
  if (parallelShare(profile) < LEAST_PARALLEL_SHARE)
    return 'No straight sides were found. Lay the part on its side and take the photo from straight above.';
  return undefined;
}
