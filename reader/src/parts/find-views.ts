import type { Ring } from '@billetwise/core';
import { findFaces } from '../outline/faces';
import { strokeAlong } from '../outline/stroke';
import { INK_LEVEL } from '../page/ink';
import type { Page } from '../page/page';
import { boxArea, boxAround, growBox, shareInside } from '../raster/box';
import { maskOf } from '../raster/components';
import { dilate, erode } from '../raster/morphology';
import { countSet, darkerThan, type Mask } from '../raster/raster';
import { traceMask } from '../raster/trace';
import { AXES, extentOf } from '../scale/span';
import type { Annotations } from './annotations';
import { type Body, boundsKey, findBodies, HALF_STROKE_PX, trimmedTo } from './bodies';
import { findCuttings, findShafts } from './cuttings';
import { asEndView } from './end-view';
import { areConcentric, holds, type View } from './view';

/** Ink deeper than this may be a shaded face and not a line. A rim as wide as a thin line is left around it. */
const SHADED_DEPTH_PX = 3;
const RIM_PX = 1.5;
/** Ink wider than this along a view's edge is its shading. */
const BOLDEST_PX = 10;
/** Arrowheads alone cover less of the page than this. */
const LEAST_SHADED_SHARE = 0.001;
/** Trimming to the band of a neighbouring view must keep this share of a body. A dimension may only take off crumbs. */
const LEAST_KEPT = { byView: 0.6, byDimension: 0.97 };
/** Bounds the time on a crowded sheet, before trimming and after. */
const MOST_BODIES = 40;

/** The page as drawn and, where it has shaded views, with those turned into outlines. */
function renderings(page: Page): Page[] {
  const ink = darkerThan(page.grey, INK_LEVEL);
  const cores = erode(ink, SHADED_DEPTH_PX);
  if (countSet(cores) < LEAST_SHADED_SHARE * cores.data.length) return [page];
  const shaded = dilate(cores, SHADED_DEPTH_PX - RIM_PX).data;
  for (let i = 0; i < shaded.length; i++) if (shaded[i]) ink.data[i] = 0;
  return [page, { ...page, ink }];
}

function largestDistinct(bodies: Body[], known: Body[] = []): Body[] {
  const all = [...known, ...bodies];
  return bodies
    .filter((body) => all.find((other) => other.faces === body.faces && boundsKey(other) === boundsKey(body)) === body)
    .sort((a, b) => boxArea(b.box) - boxArea(a.box))
    .slice(0, MOST_BODIES);
}

function toView({ faces, members, box }: Body, page: Page, isHollowed: boolean): View {
  const within = growBox(box, HALF_STROKE_PX);
  const trace = (mask: Mask): Ring | undefined => traceMask(mask, { x: within.left, y: within.top })?.outline;
  const mask = maskOf(faces, members, within);
  const rim = trace(mask)!;
  // A rim lies on the outer edge of a bold outline, and sizes run to its middle.
  const strokePx = isHollowed ? strokeAlong(page, rim).widthPx : 0;
  const isBold = strokePx > RIM_PX && strokePx <= BOLDEST_PX;
  const outline = (isBold && trace(erode(mask, (strokePx - RIM_PX) / 2))) || rim;
  const end = asEndView(outline);
  return { box: end?.box ?? boxAround(outline), outline, end };
}

/** The silhouettes on the sheet. One view may be offered several times, with more or less of what is drawn onto it. */
export function findViews(annotations: Annotations): View[] {
  const shafts = findShafts(annotations);
  const tilings = renderings(annotations.linework).map(findFaces);
  const bodies = largestDistinct(
    tilings.flatMap((faces) =>
      findCuttings(faces, shafts, annotations).flatMap((air) => findBodies(faces, air, annotations)),
    ),
  );
  const trace = (body: Body): View => toView(body, annotations.linework, body.faces !== tilings[0]);
  const traced = bodies.map(trace);

  // Views in line are equally wide, so what hangs on one outside its neighbour's band is not the part.
  const neighbours = traced.filter((view) => view.end || !traced.some((other) => holds(other, view)));
  const trimmed = bodies.flatMap((body) => [
    ...neighbours
      .filter(({ box }) => shareInside(box, body.box) === 0)
      .flatMap(({ box }) => AXES.flatMap((axis) => trimmedTo(extentOf(box, axis), body, LEAST_KEPT.byView))),
    ...annotations.strong.flatMap((span) => trimmedTo(span, body, LEAST_KEPT.byDimension)),
  ]);
  const views = [...traced, ...largestDistinct(trimmed, bodies).map(trace)];
  return views.filter((view) => !views.some((outer) => outer.end && holds(outer, view) && areConcentric(outer, view)));
}
