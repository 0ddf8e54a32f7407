import { cutThrough } from '../outline/annotation';
import { faceAt, type Faces, findFaces } from '../outline/faces';
import { INK_LEVEL } from '../page/ink';
import type { Page } from '../page/page';
import {
  type Box,
  boxArea,
  boxAround,
  boxCentre,
  boxHeight,
  boxWidth,
  growBox,
  joinBoxes,
  longSide,
  shareInside,
} from '../raster/box';
import { type Component, maskOf } from '../raster/components';
import { Groups } from '../raster/groups';
import { dilate, erode } from '../raster/morphology';
import { darkerThan } from '../raster/raster';
import { sumOf } from '../raster/statistics';
import { traceMask } from '../raster/trace';
import { AXES, isMarked } from '../scale/span';
import type { Annotations } from './annotations';
import { asEndView } from './end-view';
import { coincide, holds, intervalOf, overhangs, type View } from './view';

/** Ink deeper than this is a shaded face and not a line. A rim about as wide as an outline is left around it. */
const SHADED_DEPTH_PX = 7;
const RIM_PX = 2;
/** Lines are taken away from the lightest up, a little heavier each time: from a grey hairline to a bold outline. */
const WEIGHTS_PX = Array.from({ length: 28 }, (_, step) => 0.3 * 1.12 ** step);
/** A real outline outlasts the lines around it by this many steps. One pen's own unevenness is less. */
const LEAST_STEPS = 2;
/** In text heights: a view's longer and shorter sides. */
const SMALLEST_VIEW = { long: 1.8, short: 0.35 };
/** Bounds that hold this many words are a title block, a table or the sheet's border. */
const WORDS_IN_TABLE = 3;
/** Bounds the time on a crowded sheet. */
const MOST_VIEWS = 60;
/** Trimming leaves at least this share of a body. */
const LEAST_KEPT = 0.6;

interface Body {
  faces: Component[];
  box: Box;
}

const toBody = (faces: Component[]): Body => ({ faces, box: joinBoxes(faces.map(({ box }) => box)) });
const keyOf = ({ box }: Body): string => Object.values(box).join();
const isInnerCircle = (view: View, all: View[]): boolean => all.some((other) => other.end && holds(other, view));

/** The page with each shaded area turned into its outline. */
function inOutline(page: Page): Page {
  const ink = darkerThan(page.grey, INK_LEVEL);
  const shaded = dilate(erode(ink, SHADED_DEPTH_PX), SHADED_DEPTH_PX - RIM_PX).data;
  for (let i = 0; i < shaded.length; i++) if (shaded[i]) ink.data[i] = 0;
  return { ...page, ink };
}

/** Dimensions fence off paper beside a view. A timid cut may leave some on it, and a bold one may open the view itself. */
function cuttings(faces: Faces, { spans, dimensionLines, numbers }: Annotations): Groups[] {
  const strong = spans.filter(({ isStrong }) => isStrong);
  const [timid, ...bolder] = [strong.filter(isMarked), strong, [...strong, ...dimensionLines]].map((lines) =>
    cutThrough(faces, lines, numbers),
  );
  for (const air of bolder) for (const { word } of numbers) air.join(0, faceAt(faces, boxCentre(word.box)));
  return [timid, ...bolder];
}

function enclosedBodies(faces: Faces, air: Groups): Component[][] {
  const joined = new Groups(faces.components.length + 1);
  for (const { between, points, widthPx } of faces.borders) {
    if (between.every((face) => air.rootOf(face) > 0) && points.length > 2 * widthPx) joined.join(...between);
  }
  return joined.split(
    faces.components.filter(({ label }) => air.rootOf(label) > 0),
    ({ label }) => label,
  );
}

function mayBeView(box: Box, { words, textPx }: Annotations): boolean {
  if (
    longSide(box) < SMALLEST_VIEW.long * textPx ||
    Math.min(boxWidth(box), boxHeight(box)) < SMALLEST_VIEW.short * textPx
  )
    return false;
  return (
    words.filter((word) => /[a-z]{3}/i.test(word.text) && shareInside(word.box, box) === 1).length < WORDS_IN_TABLE
  );
}

/** The bodies that keep their bounds while ever heavier lines are taken away. */
function lastingBodies(faces: Faces, air: Groups, annotations: Annotations): Body[] {
  const stages = new Map<string, Body[]>();
  for (const limit of WEIGHTS_PX) {
    for (const { between, weightPx } of faces.borders) if (weightPx < limit) air.join(...between);
    for (const body of enclosedBodies(faces, air).map(toBody)) {
      if (mayBeView(body.box, annotations)) stages.set(keyOf(body), [...(stages.get(keyOf(body)) ?? []), body]);
    }
  }
  return [...stages.values()].flatMap((bodies) => bodies.at(-LEAST_STEPS) ?? []);
}

/** Views in line are equally wide, so whatever hangs on a body outside its neighbour's band is not the part. */
function trimmedToNeighbours(body: Body, neighbours: View[]): Body[] {
  return neighbours
    .filter((neighbour) => shareInside(neighbour.box, body.box) === 0)
    .flatMap(({ box }) =>
      AXES.flatMap((axis) => {
        const band = intervalOf(box, axis);
        const kept = body.faces.filter(
          (face) => Math.max(...overhangs(band, intervalOf(face.box, axis))) <= SHADED_DEPTH_PX,
        );
        const isMostOfIt = sumOf(kept, ({ area }) => area) >= LEAST_KEPT * sumOf(body.faces, ({ area }) => area);
        return isMostOfIt && coincide(band, intervalOf(growBox(toBody(kept).box, RIM_PX), axis)) ? [toBody(kept)] : [];
      }),
    );
}

/** The silhouettes on the sheet. One view may be offered several times, with more or less of what is drawn onto it. */
export function findViews(annotations: Annotations): View[] {
  const faces = findFaces(inOutline(annotations.bare));
  const views = new Map<string, View>();
  const trace = (body: Body): void => {
    if (views.has(keyOf(body)) || views.size >= MOST_VIEWS) return;
    const within = growBox(body.box, SHADED_DEPTH_PX);
    const { outline } = traceMask(maskOf(faces, body.faces, within), { x: within.left, y: within.top })!;
    views.set(keyOf(body), { box: boxAround(outline), outline, end: asEndView(outline) });
  };

  const bodies = cuttings(faces, annotations).flatMap((air) => lastingBodies(faces, air, annotations));
  bodies.sort((a, b) => boxArea(b.box) - boxArea(a.box)).forEach(trace);
  const whole = [...views.values()].filter((view, _, all) =>
    view.end ? !isInnerCircle(view, all) : !all.some((other) => holds(other, view)),
  );
  bodies.flatMap((body) => trimmedToNeighbours(body, whole)).forEach(trace);
  return [...views.values()].filter((view, _, all) => !isInnerCircle(view, all));
}
