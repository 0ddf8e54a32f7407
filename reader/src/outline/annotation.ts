import type { Point } from '@billetwise/core';
import { boxArea, boxCentre, shareInside, touchesEdge } from '../raster/box';
import { Groups } from '../raster/groups';
import { blank, type Raster } from '../raster/raster';
import { levelAt } from '../scale/lines';
import { AXES, pointAt, type Stretch } from '../scale/span';
import type { Dimensioning } from '../scale/spans';
import type { PrintedNumber } from '../text/numbers';
import { faceAt, type Faces } from './faces';

/** Where along a dimension line it is cut: clear of its arrowheads, and of a number or centre line at its middle. */
const CUTS = [0.3, 0.42, 0.58, 0.7];
/** A line ends in the open when this much of it has one face on both sides. */
const LEAST_LOOSE_PX = 5;
/** An edge that runs on as an extension line is surely outline for this far from its corner. */
const CORNER_REACH_PX = 40;
/** The sheet's frame takes in at least this much of the page. */
const LEAST_FRAME_SHARE = 0.2;

/** A face that holds most of the numbers and surrounds a drawing is the inside of a frame or a catalogue's cell. */
function framedFaces(faces: Faces, numbers: PrintedNumber[]): number[] {
  return faces.components
    .filter(({ box, label }) => {
      const held = numbers.filter(({ word }) => faceAt(faces, boxCentre(word.box)) === label);
      const within = numbers.filter(({ word }) => shareInside(word.box, box) === 1);
      const corners = [box.left + 8, box.right - 8].flatMap((x) =>
        [box.top + 8, box.bottom - 8].map((y): Point => ({ x, y })),
      );
      return (
        boxArea(box) >= LEAST_FRAME_SHARE * faces.labels.length &&
        (held.length > 0 ? 2 * within.length > numbers.length : within.length === numbers.length) &&
        corners.filter((corner) => faceAt(faces, corner) === label).length >= 2 &&
        faces.components.some((other) => other.label !== label && shareInside(other.box, box) === 1)
      );
    })
    .map(({ label }) => label);
}

/** Joins the faces on the two sides of each dimension line, so that it encloses nothing. Group 0 is the open air. */
export function cutThrough(faces: Faces, dimensionLines: Stretch[], numbers: PrintedNumber[]): Groups {
  const groups = new Groups(faces.components.length + 1);
  for (const { label, box } of faces.components) if (touchesEdge(box, faces)) groups.join(0, label);
  for (const label of framedFaces(faces, numbers)) groups.join(0, label);
  for (const { axis, from, to, level, thicknessPx } of dimensionLines) {
    for (const share of CUTS) {
      const [a, b] = [-1, 1].map((side) =>
        faceAt(faces, pointAt(axis, from + share * (to - from), level + side * (thicknessPx / 2 + 2))),
      );
      groups.join(a, b);
    }
  }
  return groups;
}

/** What a straight line's ends say of it. Most pixels are on no line that says anything, and are 0. */
export const [LOOSE, CORNERED] = [1, 2];

/** Extension lines, centre lines and axes end in the open. An outline's edges end in corners. */
export function markLineEnds(faces: Faces, groups: Groups, lines: Dimensioning['lines']): Raster {
  const marks = blank(faces);
  for (const axis of AXES) {
    for (const line of lines[axis]) {
      const { from, to, thicknessPx } = line;
      const at = (along: number, aside: number): Point => pointAt(axis, along, levelAt(line, along) + aside);
      const sides = (along: number): number[] =>
        [1, -1].map((side) => groups.rootOf(faceAt(faces, at(along, side * (thicknessPx / 2 + 2)))));
      const isCorner = (within: number, beyond: number): boolean =>
        new Set(sides(beyond)).size === 1 && sides(within).filter((side) => side === sides(beyond)[0]).length === 1;
      let loosePx = 0;
      for (let along = from + thicknessPx; along < to - thicknessPx && loosePx < LEAST_LOOSE_PX; along++)
        loosePx += Number(new Set(sides(along)).size === 1);
      const corners = [
        isCorner(from + 2 * thicknessPx, from - 2) ? [from] : [],
        isCorner(to - 2 * thicknessPx, to + 2) ? [to] : [],
      ].flat();
      const isLoose = loosePx >= LEAST_LOOSE_PX;
      for (let along = from; (isLoose || corners.length > 0) && along < to; along++) {
        const mark =
          isLoose && corners.every((corner) => Math.abs(along - corner) > CORNER_REACH_PX) ? LOOSE : CORNERED;
        for (let aside = -2; aside <= 2; aside++) {
          const { x, y } = at(along, aside);
          marks.data[Math.floor(y) * marks.width + Math.floor(x)] = mark;
        }
      }
    }
  }
  return marks;
}
