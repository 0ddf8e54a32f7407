import { boundsOf, centreOfBounds, circleArea, distanceBetween, ringArea, type Point, type Ring } from '../geometry';
import { movePart, replaceHole, roundHole, stretchEdge } from './edits';
import { pointsOfPart, type OutlinePart } from './selection';
import { scaleTracing, type Tracing } from './tracing';

/** A traced circle's points lie this near its radius. */
const ROUND_WITHIN = 0.04;
/** Fewer points than this are the corners of a polygon. */
const LEAST_ROUND_POINTS = 13;

/** A size of an outline that can be typed. */
export interface OutlineMeasure {
  label: string;
  /** Absent while the outline has no scale. */
  valueMm?: number;
  /** A coordinate, which may be 0 or less. */
  signed?: boolean;
  apply(valueMm: number): Tracing;
}

/** Typing it scales the whole outline evenly. */
function scaling(tracing: Tracing, label: string, size: number): OutlineMeasure[] {
  const valueMm = tracing.unscaled ? undefined : size;
  return size > 0 ? [{ label, valueMm, apply: (mm) => scaleTracing(tracing, mm / size) }] : [];
}

export function overallMeasures(tracing: Tracing, keepProportions: boolean): OutlineMeasure[] {
  const { width, height } = boundsOf(tracing.outline);
  const [across, up] = ['Overall width', 'Overall height'];
  if (keepProportions || tracing.unscaled || width * height === 0) {
    return [...scaling(tracing, across, width), ...scaling(tracing, up, height)];
  }
  return [
    { label: across, valueMm: width, apply: (mm) => scaleTracing(tracing, mm / width, 1) },
    { label: up, valueMm: height, apply: (mm) => scaleTracing(tracing, 1, mm / height) },
  ];
}

function position(tracing: Tracing, part: OutlinePart, name: string, { x, y }: Point): OutlineMeasure[] {
  return [
    { label: `${name} X`, valueMm: x, signed: true, apply: (mm) => movePart(tracing, part, { x: mm - x, y: 0 }) },
    { label: `${name} Y`, valueMm: y, signed: true, apply: (mm) => movePart(tracing, part, { x: 0, y: mm - y }) },
  ];
}

function holeSizes(tracing: Tracing, ring: number, hole: Ring): OutlineMeasure[] {
  const bounds = boundsOf(hole);
  const centre = centreOfBounds(bounds);
  const diameter = Math.sqrt(ringArea(hole) / circleArea(1));
  const onCircle = (point: Point): boolean =>
    Math.abs((2 * distanceBetween(point, centre)) / diameter - 1) < ROUND_WITHIN;
  if (hole.length >= LEAST_ROUND_POINTS && hole.every(onCircle)) {
    return [
      { label: 'Hole diameter', valueMm: diameter, apply: (mm) => replaceHole(tracing, ring, roundHole(mm, centre)) },
    ];
  }
  const stretched = (byX: number, byY: number): Tracing => {
    const points = hole.map(({ x, y }) => ({ x: centre.x + (x - centre.x) * byX, y: centre.y + (y - centre.y) * byY }));
    return replaceHole(tracing, ring, points);
  };
  const sizes: OutlineMeasure[] = [
    { label: 'Hole width', valueMm: bounds.width, apply: (mm) => stretched(mm / bounds.width, 1) },
    { label: 'Hole height', valueMm: bounds.height, apply: (mm) => stretched(1, mm / bounds.height) },
  ];
  return sizes.filter(({ valueMm }) => valueMm !== 0);
}

/** With no scale yet, an edge or a hole can be the one known size. */
export function partMeasures(tracing: Tracing, part: OutlinePart): OutlineMeasure[] {
  const points = pointsOfPart(tracing, part);
  if (part.kind === 'point') return tracing.unscaled ? [] : position(tracing, part, 'Point', points[0]);

  const sizes: OutlineMeasure[] =
    part.kind === 'hole'
      ? holeSizes(tracing, part.ring, points)
      : [
          {
            label: 'Edge length',
            valueMm: distanceBetween(points[0], points[1]),
            apply: (mm) => stretchEdge(tracing, part, mm),
          },
        ];
  if (tracing.unscaled) return sizes.flatMap(({ label, valueMm = 0 }) => scaling(tracing, label, valueMm));
  return part.kind === 'hole'
    ? [...sizes, ...position(tracing, part, 'Centre', centreOfBounds(boundsOf(points)))]
    : sizes;
}

/** Takes the printed size that the reader suggested as the one known size. */
export function acceptSuggestion(tracing: Tracing): Tracing {
  const { suggestion } = tracing;
  return suggestion
    ? scaleTracing(tracing, suggestion.value / distanceBetween(suggestion.from, suggestion.to))
    : tracing;
}
