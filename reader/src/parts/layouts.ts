import { profileAlong } from '../photos/profile';
import { boxArea, growBox, shareInside } from '../raster/box';
import { ratio } from '../raster/statistics';
import { AXES, type Axis, extentOf, otherAxis } from '../scale/span';
import { HALF_STROKE_PX } from './bodies';
import type { EndView } from './end-view';
import { areAlike, areApart, areSameSize, isBoxy, sizeAlong, spansView, type View } from './view';

/** A view of a turned part is mirrored in its axis to within this share of its width, flats and keyways included. */
const MOST_LOPSIDED = 0.02;
/** The bounds of a hexagon seen 25 degrees off square. */
const MOST_SQUASHED = 1.3;
/** Sides this alike are a square, which is dimensioned once. */
const SQUARE = 1.012;
/** A silhouette with less than this share of a view's bounds is a hole or a pocket in it, and not another tracing. */
const FEATURE_SHARE = 0.25;

/** One of the part's overall sizes, as it is drawn. */
export interface Overall {
  px: number;
  /** The views that show it from end to end, and the axis that it runs along in each. */
  shownIn: { view: View; axis: Axis }[];
  /** Two views in line have it in common. */
  isShared?: boolean;
  /** Its view is in line with another, and every tracing of that view gives the same length. */
  isCertain?: boolean;
  /** Across a turned part, so that a diameter or a size across flats may give it. */
  isAcross?: boolean;
  end?: EndView & { view: View };
}

/** One way to take the views on the sheet for a part. */
export interface Layout {
  /** A side view with its end view, two views of a block, or a side view alone. */
  kind: 'turned' | 'block' | 'lone';
  views: View[];
  /** The length comes first, but for a block, whose three edges are in no order. */
  overalls: Overall[];
  /** Whether the views are projected from one another. */
  isInLine: boolean;
}

const aspectOf = (view: View): number => ratio(sizeAlong(view, 'x'), sizeAlong(view, 'y'));

function overallOf(axis: Axis, ...views: View[]): Overall {
  const isSquare = (view: View): boolean => aspectOf(view) <= SQUARE && isBoxy(view);
  const shownIn = views.flatMap((view) =>
    (isSquare(view) ? [axis, otherAxis(axis)] : [axis]).map((along) => ({ view, axis: along })),
  );
  return { px: sizeAlong(views[0], axis), shownIn, isShared: views.length > 1 };
}

const mirrorAxes = ({ outline }: View): Axis[] =>
  AXES.filter((axis) => profileAlong(outline, axis === 'x' ? 0 : 90).lopsidedness <= MOST_LOPSIDED);

/** A circle or a hexagon that a slanting photo has squashed. */
const mayBeEnd = (view: View): boolean =>
  !isBoxy(view) && aspectOf(view) <= MOST_SQUASHED && mirrorAxes(view).length > 0;

const isHoleIn = (face: View, hole: View): boolean =>
  shareInside(growBox(hole.box, HALF_STROKE_PX), face.box) > 0.999 && isBoxy(face);

function turnedLayouts(side: View, end: NonNullable<Overall['end']>): Layout[] {
  return AXES.filter((across) => areAlike(sizeAlong(side, across), sizeAlong(end.view, across))).map((across) => {
    const places = [{ view: side, axis: across }, ...AXES.map((axis) => ({ view: end.view, axis }))];
    const shownIn = places.filter(({ view, axis }) => areAlike(sizeAlong(view, axis), end.sizePx));
    const isInLine = spansView(side, extentOf(end.view.box, across));
    // Fine teeth lose their tips in tracing, and keep them in the side view.
    const px = end.stockShape === 'round' ? Math.max(end.sizePx, sizeAlong(side, across)) : end.sizePx;
    const size = { px, shownIn, isShared: isInLine, isAcross: true, end };
    return { kind: 'turned', views: [side, end.view], overalls: [overallOf(otherAxis(across), side), size], isInLine };
  });
}

function blockLayouts(a: View, b: View): Layout[] {
  // Two like views, such as a side and its section, do not show whether the part is square or round.
  const isBlock = (): boolean => !areSameSize(a, b) && [a, b].some(isBoxy) && ![a, b].some(mayBeEnd);
  return AXES.filter((shared) => spansView(a, extentOf(b.box, shared)) && isBlock()).map((shared) => ({
    kind: 'block',
    views: [a, b],
    overalls: [overallOf(shared, a, b), overallOf(otherAxis(shared), a), overallOf(otherAxis(shared), b)],
    isInLine: true,
  }));
}

function loneLayouts(view: View): Layout[] {
  return mirrorAxes(view).map((axis) => ({
    kind: 'lone',
    views: [view],
    overalls: [overallOf(axis, view), { ...overallOf(otherAxis(axis), view), isAcross: true }],
    isInLine: false,
  }));
}

/** Adds what the other silhouettes say. A size may be printed on a third view, known by its having two of the sizes. */
function inContext(layout: Layout, sides: View[]): Layout {
  const others = sides.filter((view) => layout.views.every((own) => areApart(own, view)));
  const isSteady = ({ view, axis }: Overall['shownIn'][number]): boolean =>
    sides.every(
      (other) =>
        areApart(other, view) ||
        Math.abs(sizeAlong(view, axis) - sizeAlong(other, axis)) <= HALF_STROKE_PX ||
        boxArea(other.box) < FEATURE_SHARE * boxArea(view.box),
    );
  const overalls = layout.overalls.map((overall): Overall => {
    const isShown = (view: View, axis: Axis): boolean =>
      areAlike(overall.px, sizeAlong(view, axis)) &&
      layout.overalls.some((other) => other !== overall && areAlike(other.px, sizeAlong(view, otherAxis(axis))));
    const further = others.flatMap((view) =>
      AXES.filter((axis) => isShown(view, axis)).map((axis) => ({ view, axis })),
    );
    const isCertain = layout.isInLine && (overall.isShared || overall.shownIn.some(isSteady));
    return { ...overall, shownIn: [...overall.shownIn, ...further], isCertain };
  });
  return { ...layout, overalls };
}

/** Every way that the views fit together. A detail, a pictorial view or a title block rarely fits anything. */
export function findLayouts(views: View[]): Layout[] {
  const ends = views.flatMap((view) => (view.end ? { ...view.end, view } : []));
  const sides = views.filter((view) => !view.end);
  const layouts = sides.flatMap((side, i) => [
    ...ends
      .filter(
        (end) => areApart(end.view, side) && !sides.some((face) => areApart(face, side) && isHoleIn(face, end.view)),
      )
      .flatMap((end) => turnedLayouts(side, end)),
    ...sides
      .slice(i + 1)
      .filter((other) => areApart(other, side))
      .flatMap((other) => blockLayouts(side, other)),
    ...loneLayouts(side),
  ]);
  return layouts.map((layout) => inContext(layout, sides));
}
