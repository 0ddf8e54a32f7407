import type { Ring } from '@billetwise/core';
import { shareInside } from '../raster/box';
import { bestOf } from '../raster/statistics';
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
/** A coin is about as long as it is wide, and counts for this share of its area. */
const COIN = { aspect: 1.1, share: 0.1 };

export interface Subject extends Cutout {
  outline: Ring;
  profile: Profile;
}

function merit({ area, profile: { widths, lopsidedness } }: Subject): number {
  const isCoin = widths.length < COIN.aspect * Math.max(...widths);
  return area * Math.exp(-LOPSIDED_COST * lopsidedness) * (isCoin ? COIN.share : 1);
}

/** The largest object that is the same on both sides of an axis. */
export function chooseSubject(cutouts: Cutout[]): Subject | undefined {
  const isSteady = (one: Cutout): boolean =>
    cutouts.some(
      (other) => other !== one && Math.min(shareInside(one.box, other.box), shareInside(other.box, one.box)) >= STEADY,
    );
  const subjects = cutouts
    .filter((cutout) => cutout.clutter <= MOST_CLUTTER && isSteady(cutout))
    .map((cutout) => {
      const { outline } = traceMask(cutout.mask)!;
      return { ...cutout, outline, profile: findProfile(outline) };
    });
  const best = bestOf(subjects, merit);
  return best && best.profile.lopsidedness <= MOST_LOPSIDED && best.area <= MOST_SHARE * best.mask.data.length
    ? best
    : undefined;
}
