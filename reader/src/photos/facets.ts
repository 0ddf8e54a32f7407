import { bestOf, median, quantile, sumOf } from '../raster/statistics';
import { type Photo, type Planes, toneAt } from './load-photo';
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
/** In samples: the most that one line of a paragraph takes. */
const STRIPE = 3;
/** A plain bar or a block keeps its width for at least this share of its length. */
const PLAIN_LENGTH = 0.8;
/** As shares of the tone: the least that it bows across a cylinder, and the most that it wanders over a flat face. */
const LEAST_BOW = 0.06;
const MOST_MOTTLING = 0.12;
/** A square head shows one face, which wanders by under this share of its tone. Even matt round bar wanders more. */
const EVEN_FACE = 0.035;

const FLATS_PER_CORNER = Math.cos(Math.PI / 6);

export interface Stock {
  stockShape: 'round' | 'hex' | 'square' | 'flat';
  /** Diameter, across flats or width. */
  sizePx: number;
  profile: Profile;
}

/** The mean distance of tones from the middle tone of their own strip. */
function wandering(strips: number[][]): number {
  const strays = strips.flatMap((strip) => {
    const middle = median(strip);
    return strip.map((tone) => Math.abs(tone - middle));
  });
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

/** For three even faces between two corners: the angle in radians by which the hex is rolled off its flat. */
function hexRoll(tones: number[]): number | undefined {
  const pairs = MIDDLE_FACE.flatMap((face) => tones.map((_, first) => [first, first + face]));
  const visible = pairs.filter(([first, second]) => first >= NARROWEST_FACE && second <= SAMPLES - NARROWEST_FACE);
  const ridges = bestOf(visible, (pair) => ridgeContrast(tones, pair))!;
  const offCentre = (ridges[0] + ridges[1]) / SAMPLES - 1;
  return ridgeContrast(tones, ridges) >= RIDGE_CONTRAST ? Math.atan(offCentre / FLATS_PER_CORNER) : undefined;
}

/** How far tones depart from a steady slope, which uneven light gives to a flat face too. */
function bowOf(tones: number[]): number {
  const reach = SAMPLES / 5;
  const inner = tones.slice(RIDGE, -RIDGE);
  return quantile(
    inner.slice(reach, -reach).map((tone, i) => Math.abs(tone - (inner[i] + inner[i + 2 * reach]) / 2)),
    0.75,
  );
}

/** Evens out lines of print, and leaves the broad light and shade of a cylinder. */
function withoutStripes(tones: number[]): number[] {
  const windows = tones.map((_, i) => tones.slice(Math.max(0, i - STRIPE), i + STRIPE + 1));
  return windows.map((window) => sumOf(window, (tone) => tone) / window.length);
}

/** Tells the stock from the light across the widest stretch. Undefined for a rectangle with print or a picture on it. */
export function findStock({ fine, coarse }: Photo, profile: Profile): Stock | undefined {
  const { widths, sides, toPhoto } = profile;
  const greatest = quantile(widths, WITHOUT_BURRS);
  const stations = [...widths.keys()].filter((station) => widths[station] >= WIDEST * greatest);
  const sizePx = median(stations.map((station) => widths[station]));
  const lengthwise = (planes: Planes): number[][] =>
    Array.from({ length: SAMPLES }, (_, sample) =>
      stations.map((station) =>
        toneAt(planes, toPhoto(station, sides[0][station] + (widths[station] * (sample + 0.5)) / SAMPLES)),
      ),
    );

  const tones = lengthwise(fine).map(median);
  const mottling = wandering(lengthwise(coarse));
  const isPlain = widths.filter((width) => width >= PLAIN_LENGTH * greatest).length >= PLAIN_LENGTH * widths.length;
  const leastBow = LEAST_BOW * median(tones);
  if (isPlain && bowOf(withoutStripes(tones)) < Math.max(mottling, leastBow)) {
    const isEven = mottling <= MOST_MOTTLING * median(tones) && bowOf(tones) < leastBow;
    return isEven ? { stockShape: 'flat', sizePx, profile } : undefined;
  }
  const roll = hexRoll(tones);
  if (roll !== undefined) return { stockShape: 'hex', sizePx: (sizePx * FLATS_PER_CORNER) / Math.cos(roll), profile };
  const isOneFace = wandering([tones.slice(RIDGE, -RIDGE)]) <= EVEN_FACE * median(tones);
  return { stockShape: isOneFace ? 'square' : 'round', sizePx, profile };
}
