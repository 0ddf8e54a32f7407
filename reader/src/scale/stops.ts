import { type Mask, valueAt } from '../raster/raster';
import { levelAt, type Line, THICKEST_STROKE_PX } from './lines';
import { arrowLength, hasBar, hasTick } from './terminators';

/** A place on a line where a dimension could end. */
export interface Stop {
  position: number;
  /** Half the width of the stroke that crosses here. The size may run to its middle or to either side. */
  slackPx: number;
  isCrossed: boolean;
  /** The lengths of the arrowheads that point at it from the lower and the higher side, or 0. */
  arrowBefore: number;
  arrowAfter: number;
  hasTick: boolean;
}

type Place = Pick<Stop, 'position' | 'slackPx' | 'isCrossed'>;

/** In text heights: how far a crossing line must reach, and how far short of one an arrow may stop. */
const CROSSING_REACH = 0.33;
const SHORT_OF = 0.35;
const LEAST_REACH_PX = 7;

function crossings({ from, reaches }: Line, leastReach: number): Place[] {
  const places: Place[] = [];
  for (let start = 0, end = 0; start < reaches.length; start = ++end) {
    while (reaches[end] >= leastReach) end++;
    if (end === start) continue;
    // An arrowhead or a tick widens the foot of a crossing line, so only its longest columns place it.
    const stretch = reaches.slice(start, end);
    const long = Math.min(0.8 * Math.max(...stretch), 2 * leastReach);
    const first = from + start + stretch.findIndex((reach) => reach >= long);
    const last = from + start + stretch.findLastIndex((reach) => reach >= long) + 1;
    if (last - first <= THICKEST_STROKE_PX)
      places.push({ position: (first + last) / 2, slackPx: (last - first) / 2, isCrossed: true });
    else places.push(...[first, last].map((position) => ({ position, slackPx: 0, isCrossed: true })));
  }
  return places;
}

/** A line's end, moved on to the extension line that it stops just short of. */
function endOf(ink: Mask, line: Line, way: 1 | -1, leastReach: number, textPx: number): Place {
  const end = way > 0 ? line.to : line.from;
  const y = levelAt(line, end);
  const isCrossedAt = (ahead: number): boolean =>
    [1, -1].some((side) =>
      [0, 0.25, 0.5, 0.75, 1].every((share) => valueAt(ink, end + way * (ahead + 0.5), y + side * share * leastReach)),
    );
  for (let ahead = 0; ahead <= SHORT_OF * textPx; ahead++) {
    let width = 0;
    while (width <= THICKEST_STROKE_PX && isCrossedAt(ahead + width)) width++;
    const slackPx = width > THICKEST_STROKE_PX ? 0 : width / 2;
    if (width > 0) return { position: end + way * (ahead + slackPx), slackPx, isCrossed: true };
  }
  return { position: end, slackPx: 0, isCrossed: false };
}

export function findStops(ink: Mask, line: Line, textPx: number): Stop[] {
  const leastReach = line.thicknessPx / 2 + Math.max(LEAST_REACH_PX, CROSSING_REACH * textPx);
  const crossed = crossings(line, leastReach).map((place) => ({
    ...place,
    hasTick: hasTick(ink, line, place.position, place.slackPx, textPx),
  }));
  const ends = ([-1, 1] as const)
    .filter(
      (way) =>
        !crossed.some(
          (stop) =>
            Math.abs(stop.position - (way > 0 ? line.to : line.from)) <= (stop.hasTick ? textPx : stop.slackPx + 3),
        ),
    )
    .map((way) => endOf(ink, line, way, leastReach, textPx))
    .map((place) => ({ ...place, hasTick: hasTick(ink, line, place.position, 0, textPx) }));

  const stops = [...crossed, ...ends].map((stop): Stop => {
    const arrow = (tip: number, way: 1 | -1): number => (stop.hasTick ? 0 : arrowLength(ink, line, tip, way, textPx));
    const arrowBefore = arrow(Math.min(line.to, stop.position - stop.slackPx), -1);
    const arrowAfter = arrow(Math.max(line.from, stop.position + stop.slackPx), 1);
    const isBarred = arrowBefore + arrowAfter === 0 && stop.slackPx > 0 && hasBar(ink, line, stop.position, textPx);
    return { ...stop, arrowBefore, arrowAfter, hasTick: stop.hasTick || isBarred };
  });
  // The base of a broad arrowhead passes for a crossing line.
  const isInArrow = (stop: Stop): boolean =>
    stop.arrowBefore + stop.arrowAfter === 0 &&
    stops.some(({ position, slackPx, arrowBefore, arrowAfter }) => {
      const length = stop.position < position ? arrowBefore : arrowAfter;
      return length > 0 && Math.abs(stop.position - position) <= slackPx + length + 2;
    });
  // An arrowhead that is blurred, or close to its line's loose end, seems to point at that end as well.
  const isBackOfArrow = (end: Stop): boolean =>
    !end.isCrossed &&
    stops.some((tip) => {
      const [own, other] =
        end.position < tip.position ? [end.arrowAfter, tip.arrowBefore] : [end.arrowBefore, tip.arrowAfter];
      return (
        tip.isCrossed &&
        own > 0 &&
        tip.arrowBefore + tip.arrowAfter > 0 &&
        own + other > Math.abs(tip.position - end.position)
      );
    });
  return stops.filter((stop) => !isInArrow(stop) && !isBackOfArrow(stop)).sort((a, b) => a.position - b.position);
}
