import type { Point } from '@billetwise/core';
import { growBox, joinBoxes } from '../raster/box';
import type { Component } from '../raster/components';
import type { Groups } from '../raster/groups';
import { type Mask, type Raster, valueAt } from '../raster/raster';
import { bestOf, sumOf } from '../raster/statistics';
import { hasArrows, isMarked } from '../scale/span';
import type { Dimensioning } from '../scale/spans';
import type { PrintedNumber } from '../text/numbers';
import { CORNERED, cutThrough, LOOSE, markLineEnds } from './annotation';
import { detailCircleBorders } from './detail-circle';
import { largestBodies, type Border, directionOf, type Faces, OUTLINE_PEN } from './faces';
import { metalFaces } from './metal-faces';

/** What a pixel of border says for metal on one side and air on the other. A bend is the outline's own mark. */
const EVIDENCE = {
  bent: { firm: 1, loose: 0.35 },
  level: { firm: 0.3, loose: -0.1 },
  sloping: { firm: 0.25, loose: 0 },
};
const OTHER_PEN = -1;
const LEVEL_DEG = 3;
/** An outline pen is at least this much heavier than the next lighter one. */
const HEAVIER = 1.25;
/** A shorter border is mostly junction, and shows no pen. */
const SHORTEST_BORDER_PX = 14;
const MOST_PENS = 3;
/** Outline in a lighter pen counts as this much stray line. It may only be faded. */
const LIGHTER_EDGE = 0.15;

/** The weights that part one pen from the next, after 0, which keeps every line. */
function penLimits(borders: Border[]): number[] {
  const weights = borders
    .filter(({ points }) => points.length >= SHORTEST_BORDER_PX)
    .map(({ weightPx }) => weightPx)
    .sort((a, b) => a - b);
  const steps = weights
    .slice(1)
    .map((weight, i) => ({ rise: weight / weights[i], limit: Math.sqrt(weight * weights[i]) }));
  return [
    0,
    ...steps
      .filter(({ rise }) => rise >= HEAVIER)
      .sort((a, b) => b.rise - a.rise)
      .slice(0, MOST_PENS)
      .map(({ limit }) => limit),
  ];
}

/** A sloping line may be a leader, whose loose end is not looked for. */
function worthOf(angleDeg: number | undefined): typeof EVIDENCE.bent {
  if (angleDeg === undefined) return EVIDENCE.bent;
  return Math.abs((angleDeg % 90) - 45) > 45 - LEVEL_DEG ? EVIDENCE.level : EVIDENCE.sloping;
}

/** Borders that part the same two groups of faces are one line, bent or straight as a whole. */
function evidenceOf(borders: Border[], groups: Groups, marks: Raster): number[] {
  const keys = borders.map(({ between }) =>
    between
      .map((face) => groups.rootOf(face))
      .sort()
      .join(),
  );
  const lines: Record<string, Point[][]> = {};
  borders.forEach(({ points }, i) => (lines[keys[i]] ??= []).push(points));
  const worths = new Map(Object.entries(lines).map(([key, pieces]) => [key, worthOf(directionOf(pieces.flat()))]));
  return borders.map(({ points }, i) => {
    const worth = worths.get(keys[i]) ?? EVIDENCE.bent;
    const worthAt = (mark: number): number =>
      mark === CORNERED ? EVIDENCE.bent.firm : mark === LOOSE ? worth.loose : worth.firm;
    return sumOf(points, ({ x, y }) => worthAt(valueAt(marks, x, y)));
  });
}

/** The length of line, in the outline's own pen and within its bounds, that a body leaves out of its outline. */
function strayLength(body: Component[], borders: Border[], marks: Raster, thinPx: number): number {
  const inside = new Set(body.map(({ label }) => label));
  const isEdge = ({ between: [a, b] }: Border): boolean => inside.has(a) !== inside.has(b);
  const pen = bestOf(borders.filter(isEdge), ({ points }) => points.length)?.weightPx ?? 0;
  const { left, top, right, bottom } = growBox(joinBoxes(body.map(({ box }) => box)), 2 * pen);
  // A straight line across the metal only divides it into parts.
  const isTelling = ({ angleDeg, between }: Border): boolean =>
    angleDeg === undefined || (worthOf(angleDeg) === EVIDENCE.level && !inside.has(between[0]));
  const strays = borders.filter((border) => !isEdge(border) && isTelling(border) && border.weightPx > pen / HEAVIER);
  const isWithin = ({ x, y }: Point): boolean => x > left && x < right && y > top && y < bottom;
  const isFirm = ({ x, y }: Point): boolean => valueAt(marks, x, y) !== LOOSE;
  const lighter = borders.filter((border) => isEdge(border) && border.weightPx < pen / HEAVIER);
  return (
    LIGHTER_EDGE * sumOf(lighter, ({ points }) => points.length) +
    sumOf(
      strays,
      ({ points, widthPx }) =>
        points.filter((point) => isWithin(point) && (widthPx > OUTLINE_PEN * thinPx || isFirm(point))).length,
    )
  );
}

/** Sections drawn as a bare outline, for each pen that might be the outline's. The heaviest pen's come first. */
export function outlinedBodies(
  ink: Mask,
  faces: Faces,
  dimensioning: Dimensioning,
  numbers: PrintedNumber[],
): { body: Component[]; strayPx: number }[] {
  const { spans, dimensionLines, lines } = dimensioning;
  const strong = spans.filter(({ isStrong }) => isStrong);
  const details = new Set(detailCircleBorders(faces.borders, ink));
  const drawn = faces.borders.filter((border) => !details.has(border));
  // A bare bracket may be an edge with its length written beside it, and a barb may pass for an arrowhead.
  const cuttings = [[...strong, ...dimensionLines], strong, strong.filter(isMarked), strong.filter(hasArrows)].map(
    (cut) => {
      const groups = cutThrough(faces, cut, numbers);
      const marks = markLineEnds(faces, groups, lines);
      return { groups, marks, evidence: evidenceOf(faces.borders, groups, marks) };
    },
  );
  const bodies = penLimits(faces.borders)
    .sort((a, b) => b - a)
    .flatMap((limit) =>
      cuttings.flatMap(({ groups, evidence }) => {
        const inPen = faces.borders.map((border, i) =>
          border.weightPx < limit || details.has(border) ? OTHER_PEN * border.points.length : evidence[i],
        );
        return largestBodies(faces, metalFaces(faces, groups, inPen), dimensioning);
      }),
    );
  const distinct = new Map(bodies.map((body) => [body.map(({ label }) => label).join(), body]));
  return [...distinct.values()].map((body) => ({
    body,
    strayPx: strayLength(body, drawn, cuttings[0].marks, dimensioning.thinPx),
  }));
}
