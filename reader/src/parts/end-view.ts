import { clamp, distanceBetween, enclosingCircle, type Point, type Ring } from '@billetwise/core';
import { profileAlong } from '../photos/profile';
import { type Box, boxAround } from '../raster/box';
import { bestOf, median } from '../raster/statistics';
import { type Axis, perAxis } from '../scale/span';

export const CORNERS_PER_FLAT = 2 / Math.sqrt(3);

const SECTORS = 90;
const SECTOR_DEG = 360 / SECTORS;
/** An outline is on a shape within this share of its radius, or these pixels. A hex strays 7 % from a circle. */
const ON_SHARE = 0.02;
const ON_PX = 1.2;
/** This much of an outline must be on the shape. The rest may be a flat, a keyway or something drawn over it. */
const LEAST_FIT = 0.75;
/** Teeth or flats leave round bar showing: over this share of its rim, or at least every so many degrees. */
const LEAST_RIM = 0.28;
const MOST_PITCH_DEG = 42;

/** The bar's section, seen from its end. */
export interface EndView {
  stockShape: 'round' | 'hex';
  /** The diameter, or across flats. */
  sizePx: number;
  /** Without whatever is drawn onto it. */
  box: Box;
}

/** The outline's greatest distance from a centre, in each direction. */
function radiiAbout(centre: Point, outline: Ring): number[] {
  const radii = new Array<number>(SECTORS).fill(0);
  for (const point of outline) {
    const sector =
      Math.round((Math.atan2(point.y - centre.y, point.x - centre.x) / (2 * Math.PI) + 1) * SECTORS) % SECTORS;
    radii[sector] = Math.max(radii[sector], distanceBetween(centre, point));
  }
  return radii;
}

function asWholeShape(outline: Ring): EndView | undefined {
  const centre = { x: profileAlong(outline, 90).toPhoto(0, 0).x, y: profileAlong(outline, 0).toPhoto(0, 0).y };
  const radii = radiiAbout(centre, outline);
  const fits = ([undefined, 'x', 'y'] as const).map((flatsAlong) => {
    const offFlatDeg = (sector: number): number => ((sector * SECTOR_DEG + (flatsAlong === 'x' ? 30 : 0)) % 60) - 30;
    const halves = radii.map((radius, sector) =>
      flatsAlong ? radius * Math.cos((offFlatDeg(sector) * Math.PI) / 180) : radius,
    );
    const half = median(halves);
    const share = halves.filter((one) => Math.abs(one - half) <= Math.max(ON_PX, ON_SHARE * half)).length / SECTORS;
    return { flatsAlong, sizePx: 2 * half, share };
  });
  const { flatsAlong, sizePx, share } = bestOf(fits, (fit) => fit.share)!;
  if (share < LEAST_FIT) return undefined;
  const along = (axis: Axis): number => (flatsAlong && flatsAlong !== axis ? CORNERS_PER_FLAT * sizePx : sizePx);
  const withinShape = (point: Point): Point =>
    perAxis((axis) => clamp(point[axis], centre[axis] - along(axis) / 2, centre[axis] + along(axis) / 2));
  return { stockShape: flatsAlong ? 'hex' : 'round', sizePx, box: boxAround(outline.map(withinShape)) };
}

function asCutCircle(outline: Ring): EndView | undefined {
  const { centre, radius } = enclosingCircle(outline);
  const radii = radiiAbout(centre, outline);
  const rim = [...radii.keys()].filter((sector) => radius - radii[sector] <= Math.max(ON_PX, (ON_SHARE / 2) * radius));
  const pitchDeg = SECTOR_DEG * Math.max(...rim.map((sector, i) => (rim[i + 1] ?? rim[0] + SECTORS) - sector));
  if (rim.length < LEAST_RIM * SECTORS && pitchDeg > MOST_PITCH_DEG) return undefined;
  return { stockShape: 'round', sizePx: 2 * radius, box: boxAround(outline) };
}

/** Undefined for a view that is neither round nor hex. */
export function asEndView(outline: Ring): EndView | undefined {
  return asWholeShape(outline) ?? asCutCircle(outline);
}
