import type { Point } from '@billetwise/core';
import { type Grey, transpose, warp } from '../raster/raster';
import { bestOf, sumOf } from '../raster/statistics';
import { type Edge, levelEdges } from './edges';
import { resize } from './load';

/** Lines that are parallel on paper fan out in a photo: each has the slope `turn + spread · offset`. */
interface Fan {
  turn: number;
  spread: number;
}

/** Edges are found at half size, which is quicker and quieter. Pixel figures here are at that size. */
const SHRINK = 2;
/** An edge belongs to a fan when its ends stray no further than this, or its slope by no more than paper curls. */
const STRAY_PX = 1;
const STRAY_SLOPE = 0.004;
/** Fans are proposed by the longest edges only. */
const PROPOSERS = 24;
/** With less edge than this, a direction borrows the other's turn. */
const LEAST_SUPPORT_PX = 100;
/** Keystone is believed between lines this long and this far apart, and up to what a hand-held phone gives. */
const LEAST_APART_PX = 60;
const MOST_SPREAD = 0.0005;
/** A clean image stays as it is when this share of the best support is already level: the rest slopes by design. */
const ALREADY_LEVEL = 0.3;

const LEVEL: Fan = { turn: 0, spread: 0 };

function members(edges: Edge[], { turn, spread }: Fan): Edge[] {
  return edges.filter(
    ({ slope, offset, length }) => Math.abs(slope - turn - spread * offset) <= Math.max(STRAY_SLOPE, STRAY_PX / length),
  );
}

function support(edges: Edge[], fan: Fan): number {
  return sumOf(members(edges, fan), (edge) => edge.length);
}

/** Least squares, trusting a slope by the square of its edge's length. */
function refine(edges: Edge[], keystone: boolean): Fan {
  const mean = (value: (edge: Edge) => number): number =>
    sumOf(edges, (edge) => value(edge) * edge.length ** 2) / sumOf(edges, (edge) => edge.length ** 2);
  const offset = mean((edge) => edge.offset);
  const slope = mean((edge) => edge.slope);
  const variance = mean((edge) => (edge.offset - offset) ** 2);
  const isWide = keystone && variance >= (LEAST_APART_PX / 3) ** 2;
  const spread = isWide ? mean((edge) => (edge.offset - offset) * (edge.slope - slope)) / variance : 0;
  return { turn: slope - spread * offset, spread };
}

function findFan(edges: Edge[], keystone: boolean): Fan | undefined {
  const longest = edges.toSorted((a, b) => b.length - a.length).slice(0, PROPOSERS);
  const fans = longest.map(({ slope }) => ({ turn: slope, spread: 0 }));
  const long = longest.filter(({ length }) => keystone && length >= LEAST_APART_PX);
  for (const a of long) {
    for (const b of long.filter(({ offset }) => offset - a.offset >= LEAST_APART_PX)) {
      const spread = (b.slope - a.slope) / (b.offset - a.offset);
      if (Math.abs(spread) <= MOST_SPREAD) fans.push({ turn: a.slope - spread * a.offset, spread });
    }
  }
  const best = bestOf(fans, (fan) => support(edges, fan));
  return best && support(edges, best) >= LEAST_SUPPORT_PX ? refine(members(edges, best), keystone) : undefined;
}

/** Turning a sheet tips its rows and its columns by opposite slopes. */
function square({ turn }: Fan): Fan {
  return { turn: -turn, spread: 0 };
}

function findFans(rows: Edge[], columns: Edge[], isPhoto: boolean): [Fan, Fan] | undefined {
  if (isPhoto) {
    const [across, down] = [findFan(rows, true), findFan(columns, true)];
    return across ? [across, down ?? square(across)] : down && [square(down), down];
  }
  const edges = [...rows, ...columns.map((edge) => ({ ...edge, slope: -edge.slope }))];
  const fan = findFan(edges, false);
  return fan && support(edges, LEVEL) < ALREADY_LEVEL * support(edges, fan) ? [fan, square(fan)] : undefined;
}

/** Makes the drawing's lines level and upright. `toSource` leads from the new image back to the given one. */
export async function straighten(
  grey: Grey,
  isPhoto: boolean,
): Promise<{ grey: Grey; toSource(x: number, y: number): Point }> {
  const small = await resize(grey, Math.ceil(grey.width / SHRINK), Math.ceil(grey.height / SHRINK));
  const fans = findFans(levelEdges(small), levelEdges(transpose(small)), isPhoto);
  if (!fans) return { grey, toSource: (x, y) => ({ x, y }) };

  const [rows, columns] = fans;
  const width = Math.round(grey.width + Math.abs(columns.turn) * grey.height);
  const height = Math.round(grey.height + Math.abs(rows.turn) * grey.width);
  const [rowStep, columnStep] = fans.map(({ turn }) => 1 / Math.hypot(1, turn));
  // The homography that sends the two axes to the two fans' vanishing points.
  const toSource = (x: number, y: number): Point => {
    const u = (x - width / 2) * rowStep;
    const v = (y - height / 2) * columnStep;
    const depth = 1 - (rows.spread * u + columns.spread * v) / SHRINK;
    return { x: (u + columns.turn * v) / depth + grey.width / 2, y: (v + rows.turn * u) / depth + grey.height / 2 };
  };
  return { grey: warp(grey, width, height, toSource), toSource };
}
