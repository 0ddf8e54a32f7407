import {
  type Contours,
  contoursArea,
  directionTo,
  findOutlineFault,
  movePoint,
  type Point,
  type Ring,
  sideOfLine,
  signedRingArea,
  withoutRepeats,
} from '@billetwise/core';
import { ratio } from '../raster/statistics';
import { type Axis, otherAxis, perAxis } from '../scale/span';
import { flatEdges, type Levels, nearestLevel, SAME_LEVEL_PX, simplifyRing } from './levels';

/** The coarsest of these that keeps the area is used, since the user may want to drag the points. */
const TOLERANCES_PX = [1.5, 1, 0.7, 0.4];
const SAME_AREA = 1.004;
/** Blur rounds a square corner by about this. */
const CORNER_PX = 5;
const NICK_PX = 3;
/** Simplifying may end an edge this far before its corner. */
const SHORT_OF_CORNER_PX = 24;
const SMOOTHING = [-2, -1, 0, 1, 2];

const mapRings = ({ outline, holes }: Contours, to: (ring: Ring, isHole: boolean) => Ring): Contours => ({
  outline: to(outline, false),
  holes: holes.map((hole) => to(hole, true)),
});
const around = (ring: Ring, i: number): Point => ring[(i + 4 * ring.length) % ring.length];

/** Takes the same depth of metal off every side of traced contours. */
export function inset(contours: Contours, depthPx: number): Contours {
  return mapRings(contours, (ring, isHole) => {
    const inwards = signedRingArea(ring) > 0 === isHole ? -depthPx : depthPx;
    const moved: Ring = [];
    ring.forEach((point, i) => {
      const along = directionTo(around(ring, i - 4), around(ring, i + 4));
      const next = movePoint(point, { x: -along.y, y: along.x }, inwards);
      const last = moved.at(-1) ?? movePoint(next, along, -1);
      // Round a sharp corner the moved points double back.
      if ((next.x - last.x) * along.x + (next.y - last.y) * along.y > 0) moved.push(next);
    });
    return moved;
  });
}

function smooth(ring: Ring): Ring {
  return ring.map((_, i) =>
    perAxis((axis) => SMOOTHING.reduce((sum, step) => sum + around(ring, i + step)[axis], 0) / SMOOTHING.length),
  );
}

/** Moves the points beside each level or upright edge on to it. */
function square(ring: Ring, { edges }: Levels): (points: Ring) => Ring {
  const flats = flatEdges(ring);
  const levelsNear = (point: Point, withinPx: number, pastEndPx: number): Record<Axis, number | undefined> =>
    perAxis((axis) => {
      const along = point[otherAxis(axis)];
      const beside = flats[axis].filter(({ from, to }) => along >= from - pastEndPx && along <= to + pastEndPx);
      const level = nearestLevel(
        beside.map((flat) => flat.level),
        point[axis],
        withinPx,
      );
      return level && (nearestLevel(edges[axis], level, SAME_LEVEL_PX) ?? level);
    });
  const snap = (point: Point): Point => {
    const corner = levelsNear(point, CORNER_PX, SHORT_OF_CORNER_PX);
    const { x = point.x, y = point.y } = corner.x && corner.y ? corner : levelsNear(point, NICK_PX, NICK_PX);
    return { x, y };
  };
  return (points) =>
    withoutRepeats(points.map(snap)).filter(
      (point, i, all) => sideOfLine(around(all, i - 1), point, around(all, i + 1)) !== 0,
    );
}

/** Traced contours with few points: straight along their edges, sharp at their corners, and never touching. */
export function tidy(traced: Contours, levels: Levels): Contours {
  const smoothed = mapRings(traced, smooth);
  for (const tolerancePx of TOLERANCES_PX) {
    const tidied = mapRings(smoothed, (ring) => square(ring, levels)(simplifyRing(ring, tolerancePx)));
    if (
      ratio(contoursArea(tidied), contoursArea(traced)) <= SAME_AREA ** (1.5 / tolerancePx) &&
      !findOutlineFault(tidied)
    )
      return tidied;
  }
  const unsquared = TOLERANCES_PX.map((tolerancePx) => mapRings(smoothed, (ring) => simplifyRing(ring, tolerancePx)));
  return unsquared.findLast((contours) => !findOutlineFault(contours)) ?? unsquared[0];
}
