import type { Ring } from '@billetwise/core';
import { shareInside } from '../raster/box';
import { type Raster, valueAt } from '../raster/raster';
import { bestOf, median } from '../raster/statistics';
import { traceMask } from '../raster/trace';
import { findProfile, type Profile } from './profile';
import type { Cutout } from './separate';

/** A real object keeps this much of its bounds when edges are asked to be sharper. A patch of fur or foliage does not. */
const STEADY = 0.88;
/** A bench may hold other things, but most of it is bare. */
const MOST_CLUTTER = 0.3;
/** What fills more of the image than this is a picture in a border. */
const MOST_SHARE = 0.7;
/** A shadow or a slanting view makes a part this lopsided at most. */
const MOST_LOPSIDED = 0.045;
/** Each hundredth of lopsidedness costs an outline this many hundredths of its area, so a shadow gains it nothing. */
const LOPSIDED_COST = 12;
/** A part's edge is sharper than that of the shadow under it. Twice as sharp is worth a quarter more area. */
const SHARPNESS_POWER = 1 / 3;
/** An outline lies within this of the edge that made it. */
const RIM_OFFSETS = [-2, 0, 2];
/** What is under this share of the likeliest object is a detail of it. */
const LEAST_SHARE = 0.5;
/** A coin is about as long as it is wide, and counts for this share of its area. */
const COIN = { aspect: 1.1, share: 0.1 };

export interface Subject extends Cutout {
  outline: Ring;
  profile: Profile;
  /** Of the edge along its outline, in grey levels. */
  sharpness: number;
}

function merit({ area, sharpness, profile: { widths, lopsidedness } }: Subject): number {
  const isCoin = widths.length < COIN.aspect * Math.max(...widths);
  return area * sharpness ** SHARPNESS_POWER * Math.exp(-LOPSIDED_COST * lopsidedness) * (isCoin ? COIN.share : 1);
}

/** The largest object that is the same on both sides of an axis. */
export function chooseSubject(cutouts: Cutout[], edges: Raster): Subject | undefined {
  const isSteady = (one: Cutout): boolean =>
    cutouts.some(
      (other) => other !== one && Math.min(shareInside(one.box, other.box), shareInside(other.box, one.box)) >= STEADY,
    );
  const subjects = cutouts
    .filter((cutout) => cutout.clutter <= MOST_CLUTTER && isSteady(cutout))
    .map((cutout) => {
      const { outline } = traceMask(cutout.mask)!;
      const rim = outline.map(({ x, y }) =>
        Math.max(...RIM_OFFSETS.flatMap((dx) => RIM_OFFSETS.map((dy) => valueAt(edges, x + dx, y + dy)))),
      );
      return { ...cutout, outline, profile: findProfile(outline), sharpness: median(rim) };
    });
  const area = bestOf(subjects, merit)?.area ?? 0;
  if (area > MOST_SHARE * edges.data.length) return undefined;
  return bestOf(
    subjects.filter((one) => one.area >= LEAST_SHARE * area && one.profile.lopsidedness <= MOST_LOPSIDED),
    merit,
  );
}
