import { formatCount } from '../numbers';
import { findEdgeContact, type EdgeContact } from './edge-contact';
import { boundsOf, distanceBetween, sideOfLine } from './points';
import { ringContains, ringsOf, SAME_PLACE_MM, withoutRepeats } from './rings';
import type { Contours, Point, Ring } from './types';

/** Holes included. */
export const MOST_OUTLINE_POINTS = 2000;

interface OutlineFault {
  kind: 'too-many-points' | 'too-few-points' | 'no-area' | 'crosses' | 'touches' | 'hole-leaves' | 'holes-meet';
  /** A clause in lower case: "the outline crosses itself". */
  cause: string;
  /** 0 for the outline, then the holes from 1. */
  ring: number;
  /** Where an editor puts its mark. */
  at?: Point;
}

function ringName(ring: number): string {
  return ring === 0 ? 'the outline' : `hole ${ring}`;
}

function isStraight(points: Ring): boolean {
  const [start] = points;
  const far = points.reduce((a, b) => (distanceBetween(start, b) > distanceBetween(start, a) ? b : a));
  const slack = SAME_PLACE_MM * distanceBetween(start, far);
  return points.every((point) => Math.abs(sideOfLine(start, far, point)) <= slack);
}

function emptyRing(rings: Ring[]): OutlineFault | undefined {
  const ring = rings.findIndex((points) => points.length < 3 || isStraight(points));
  if (ring < 0) return undefined;
  return rings[ring].length < 3
    ? { kind: 'too-few-points', cause: `${ringName(ring)} needs at least 3 points`, ring, at: rings[ring][0] }
    : { kind: 'no-area', cause: `${ringName(ring)} has no area`, ring, at: rings[ring][0] };
}

function contactFault({ crosses, at, rings: [other, ring] }: EdgeContact): OutlineFault {
  const kind = crosses ? 'crosses' : 'touches';
  if (other === ring) return { kind, cause: `${ringName(ring)} ${kind} itself`, ring, at };
  if (other > 0) return { kind: 'holes-meet', cause: `hole ${ring} meets hole ${other}`, ring, at };
  return { kind: 'hole-leaves', cause: `hole ${ring} ${crosses ? 'leaves' : 'touches'} the outline`, ring, at };
}

/** No edges meet by now, so one point of a hole tells where all of it lies. */
function strayHole(rings: Ring[]): OutlineFault | undefined {
  const boxes = rings.map(boundsOf);
  for (let ring = 1; ring < rings.length; ring++) {
    const at = rings[ring][0];
    if (!ringContains(rings[0], at))
      return { kind: 'hole-leaves', cause: `hole ${ring} lies outside the outline`, ring, at };
    const around = boxes.findIndex(
      ({ minX, minY, maxX, maxY }, i) =>
        at.x > minX && at.x < maxX && at.y > minY && at.y < maxY && i > 0 && i !== ring && ringContains(rings[i], at),
    );
    if (around > 0) return { kind: 'holes-meet', cause: `hole ${ring} lies inside hole ${around}`, ring, at };
  }
  return undefined;
}

/** The first reason why these contours are no section, in either winding. Repeated points are no fault. */
export function findOutlineFault(contours: Contours): OutlineFault | undefined {
  const rings = ringsOf(contours).map(withoutRepeats);
  const count = rings.reduce((total, ring) => total + ring.length, 0);
  if (count > MOST_OUTLINE_POINTS) {
    const cause = `it has ${formatCount(count)} points, and the limit is ${formatCount(MOST_OUTLINE_POINTS)}`;
    return { kind: 'too-many-points', cause, ring: 0 };
  }
  const empty = emptyRing(rings);
  if (empty) return empty;
  const contact = findEdgeContact(rings);
  return contact ? contactFault(contact) : strayHole(rings);
}
