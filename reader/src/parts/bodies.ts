import { bodiesOf, type Faces } from '../outline/faces';
import { type Box, boxHeight, boxWidth, joinBoxes, longSide, shareInside } from '../raster/box';
import type { Component } from '../raster/components';
import type { Groups } from '../raster/groups';
import { sumOf } from '../raster/statistics';
import { type Extent, extentOf } from '../scale/span';
import type { Annotations } from './annotations';
import { areAlike, overhangs } from './view';

/** Lines are taken away from the lightest up, a little heavier each time: from a grey hairline to a bold outline. */
const WEIGHTS_PX = Array.from({ length: 32 }, (_, step) => 0.2 * 1.12 ** step);
/** A real outline outlasts the lines around it by this many steps. One pen's own unevenness is less. */
const LEAST_STEPS = 2;
/** In text heights: a view's longer and shorter sides. */
const SMALLEST_VIEW = { long: 1.2, short: 0.3 };
/** Bounds that hold this many words are a title block, a table or the sheet's border. */
const WORDS_IN_TABLE = 3;
/** The paper inside an outline stops up to this far from the middle of the line. */
export const HALF_STROKE_PX = 8;

/** Faces that hold together, and the bounds of the paper in them. */
export interface Body {
  faces: Faces;
  members: Component[];
  box: Box;
}

const toBody = (faces: Faces, members: Component[]): Body => ({
  faces,
  members,
  box: joinBoxes(members.map(({ box }) => box)),
});

export const boundsKey = ({ box }: Body): string => [box.left, box.top, box.right, box.bottom].join();

function mayBeView({ box }: Body, { words, textPx }: Annotations): boolean {
  if (
    longSide(box) < SMALLEST_VIEW.long * textPx ||
    Math.min(boxWidth(box), boxHeight(box)) < SMALLEST_VIEW.short * textPx
  )
    return false;
  return (
    words.filter((word) => shareInside(word.box, box) === 1 && /[a-z]{3}/i.test(word.text)).length < WORDS_IN_TABLE
  );
}

/** The bodies that keep their bounds while ever heavier lines are opened to the air. */
export function findBodies(faces: Faces, air: Groups, annotations: Annotations): Body[] {
  const stages = new Map<string, Body[]>();
  let enclosedBefore = 0;
  let bodies: Body[] = [];
  for (const limit of WEIGHTS_PX) {
    for (const { between, weightPx } of faces.borders) if (weightPx < limit) air.join(...between);
    const enclosed = new Set(faces.components.map(({ label }) => label).filter((label) => air.rootOf(label) > 0));
    if (enclosed.size !== enclosedBefore) {
      bodies = bodiesOf(faces, enclosed, annotations.thinPx)
        .map((members) => toBody(faces, members))
        .filter((body) => mayBeView(body, annotations));
    }
    enclosedBefore = enclosed.size;
    for (const body of bodies) stages.set(boundsKey(body), [...(stages.get(boundsKey(body)) ?? []), body]);
  }
  return [...stages.values()].flatMap((bodies) => bodies.at(-LEAST_STEPS) ?? []);
}

/** The body without the faces that leave a band, if it then fills the band and keeps this share of its area. */
export function trimmedTo(band: Extent, { faces, members, box: bounds }: Body, leastKept: number): Body[] {
  const passes = ({ box }: Pick<Body, 'box'>): number[] => overhangs(band, extentOf(box, band.axis));
  const [before, after] = passes({ box: bounds });
  // What stands out equally on both sides is a collar.
  if (before > HALF_STROKE_PX && areAlike(before, after)) return [];
  const kept = members.filter((face) => Math.max(...passes(face)) <= HALF_STROKE_PX / 4);
  if (sumOf(kept, ({ area }) => area) < leastKept * sumOf(members, ({ area }) => area)) return [];
  return [toBody(faces, kept)].filter((body) => Math.min(...passes(body)) >= -HALF_STROKE_PX);
}
