import { touchesEdge } from '../raster/box';
import { bestOf, median } from '../raster/statistics';
import type { Border, Faces } from './faces';

/** Hatching slopes by at least this, and its lines are parallel to within what a short one can show. */
const LEAST_SLOPE_DEG = 18;
const PARALLEL_DEG = 3;
const PARALLEL_PX = 2.5;
const SHORTEST_PX = 5;
/** Fewer stripes are chamfers and ribs. */
const LEAST_STRIPES = 5;
/** In pitches: a stripe, and stripes run together where a line is broken. */
const ONE_STRIPE = 1.4;
const MERGED_STRIPES = 4.4;

function isParallel({ angleDeg = NaN, points }: Border, toDeg: number): boolean {
  return Math.abs(angleDeg - toDeg) <= PARALLEL_DEG + (180 / Math.PI) * (PARALLEL_PX / points.length);
}

/** The faces that lie between the lines of a hatching. */
export function hatchedFaces(faces: Faces): Set<number> {
  const sloping = faces.borders.filter(
    ({ angleDeg = 0, points }) =>
      points.length >= SHORTEST_PX && Math.abs((angleDeg % 90) - 45) <= 45 - LEAST_SLOPE_DEG,
  );
  const degrees = Array.from({ length: 180 }, (_, degree) => sloping.filter((border) => isParallel(border, degree)));
  const lines = bestOf(degrees, (parallel) => parallel.length) ?? [];
  if (lines.length < LEAST_STRIPES) return new Set();

  const around: Border[][] = Array.from({ length: faces.components.length + 1 }, () => []);
  for (const border of faces.borders) for (const face of border.between) around[face].push(border);
  const angle = (median(lines.map(({ angleDeg = 0 }) => angleDeg)) * Math.PI) / 180;
  const widthOf = (borders: Border[]): number => {
    const offsets = Float64Array.from(
      borders.flatMap(({ points }) => points),
      ({ x, y }) => y * Math.cos(angle) - x * Math.sin(angle),
    ).sort();
    return offsets[offsets.length - 1] - offsets[0];
  };
  const beside = [...new Set(lines.flatMap(({ between }) => between))].filter(
    (face) => !touchesEdge(faces.components[face - 1].box, faces),
  );
  const widths = beside.map((face) => widthOf(around[face]));
  const pitch = median(widths);
  const isLine = new Set(lines);
  const narrow = new Set(
    beside.filter(
      (face, i) =>
        widths[i] <= ONE_STRIPE * pitch ||
        (widths[i] <= MERGED_STRIPES * pitch &&
          widthOf(around[face].filter((border) => isLine.has(border))) > widths[i] - pitch / 2),
    ),
  );
  const stripes = new Set(lines.flatMap(({ between }) => (between.every((face) => narrow.has(face)) ? between : [])));
  if (stripes.size < LEAST_STRIPES) return new Set();

  // Corners and crossing lines leave scraps too small to show a direction.
  const isScrap = ({ label, area }: Faces['components'][0]): boolean => {
    const length = (borders: Border[]): number => borders.reduce((sum, { points }) => sum + points.length, 0);
    const shared = around[label].filter(({ between }) => between.some((face) => stripes.has(face)));
    return area < pitch ** 2 && length(shared) > length(around[label]) / 3;
  };
  return new Set([...stripes, ...faces.components.filter(isScrap).map(({ label }) => label)]);
}
