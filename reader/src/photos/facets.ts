import { greyAt } from '../raster/raster';
import { bestOf, median, quantile, sumOf } from '../raster/statistics';
import type { Planes } from './load-photo';
import type { Profile } from './profile';

/** The stock shows where the part is widest: over this share of its greatest width, leaving out burrs. */
const WIDEST = 0.92;
const WITHOUT_BURRS = 0.97;
/** Tones are taken at this many places across the part. */
const SAMPLES = 40;
/** However a hex is turned, the face in the middle covers half its width, and a little more from close by. */
const MIDDLE_FACE = [19, 20, 21, 22, 23];
/** In samples: a worn corner is this wide on each side, and a narrower face cannot be judged. */
const RIDGE = 2;
const NARROWEST_FACE = 4;
/** The tone changes at a corner by at least this many times its wandering within the faces. */
const RIDGE_CONTRAST = 5;
/** Grey levels by which any face wanders. */
const NOISE = 1;
/** One flat face wanders by under this share of its tone. A cylinder darkens far more towards its sides. */
const EVEN_FACE = 0.025;
/** A block keeps its width for at least this share of its length. */
const BLOCK_LENGTH = 0.75;

export interface Stock {
  stockShape: 'round' | 'hex' | 'flat';
  /** Diameter, across flats or width. */
  sizePx: number;
}

/** The mean distance of tones from the middle tone of their own face. */
function wandering(faces: number[][]): number {
  const strays = faces.flatMap((face) => face.map((tone) => Math.abs(tone - median(face))));
  return sumOf(strays, (stray) => stray) / strays.length;
}

function ridgeContrast(tones: number[], ridges: number[]): number {
  const faces = [
    tones.slice(1, ridges[0] - RIDGE),
    tones.slice(ridges[0] + RIDGE, ridges[1] - RIDGE),
    tones.slice(ridges[1] + RIDGE, -1),
  ];
  const steps = ridges
    .map((ridge) => tones.slice(ridge - RIDGE, ridge + RIDGE))
    .map((near) => Math.max(...near) - Math.min(...near));
  return Math.min(...steps) / (wandering(faces) + NOISE);
}

/** Tells the stock from the light across the widest stretch: flat faces are each one tone, and a cylinder is not. */
export function findStock(planes: Planes, { widths, sides, toPhoto }: Profile): Stock {
  const greatest = quantile(widths, WITHOUT_BURRS);
  const stations = [...widths.keys()].filter((station) => widths[station] >= WIDEST * greatest);
  const widthPx = median(stations.map((station) => widths[station]));
  const tones = Array.from({ length: SAMPLES }, (_, sample) => {
    const points = stations.map((station) =>
      toPhoto(station, sides[0][station] + (widths[station] * (sample + 0.5)) / SAMPLES),
    );
    return median(points.map(({ x, y }) => sumOf(planes, (plane) => greyAt(plane, x, y)) / planes.length));
  });

  const pairs = MIDDLE_FACE.flatMap((face) => tones.map((_, first) => [first, first + face]));
  const visible = pairs.filter(([first, second]) => first >= NARROWEST_FACE && second <= SAMPLES - NARROWEST_FACE);
  const ridges = bestOf(visible, (pair) => ridgeContrast(tones, pair))!;
  if (ridgeContrast(tones, ridges) >= RIDGE_CONTRAST) {
    const offCentre = (ridges[0] + ridges[1]) / SAMPLES - 1;
    const rolled = Math.atan(offCentre / Math.cos(Math.PI / 6));
    return { stockShape: 'hex', sizePx: (widthPx * Math.cos(Math.PI / 6)) / Math.cos(rolled) };
  }
  const isBlock =
    wandering([tones.slice(RIDGE, -RIDGE)]) <= EVEN_FACE * median(tones) &&
    stations.length >= BLOCK_LENGTH * widths.length;
  return { stockShape: isBlock ? 'flat' : 'round', sizePx: widthPx };
}
