import { ringArea } from '@billetwise/core';
import { profileAlong } from '../photos/profile';
import { boxArea } from '../raster/box';
import { AXES, type Axis } from '../scale/span';
import type { EndView } from './end-view';
import { areAlike, areApart, areSameSize, coincide, intervalOf, otherAxis, sizeAlong, type View } from './view';

/** A view of a turned part is mirrored in its axis to within this share of its width, flats and keyways included. */
const MOST_LOPSIDED = 0.02;
/** From some side a block fills more of its bounds than a circle does, which is 79 %. */
const BLOCK_FILL = 0.84;

/** One of the part's overall sizes, as it is drawn. */
export interface Extent {
  px: number;
  /** The views that show it from end to end, and the axis that it runs along in each. */
  shownIn: { view: View; axis: Axis }[];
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
  extents: Extent[];
  /** Whether the views are projected from one another. */
  isInLine: boolean;
}

function extentOf(axis: Axis, ...views: View[]): Extent {
  return { px: sizeAlong(views[0], axis), shownIn: views.map((view) => ({ view, axis })) };
}

const areInLine = (a: View, b: View, axis: Axis): boolean => coincide(intervalOf(a.box, axis), intervalOf(b.box, axis));

function turnedLayouts(end: EndView & { view: View }, side: View): Layout[] {
  return AXES.filter((across) => areAlike(sizeAlong(side, across), end.widthPx[across])).map((across) => {
    const places = [{ view: side, axis: across }, ...AXES.map((axis) => ({ view: end.view, axis }))];
    const shownIn = places.filter(({ view, axis }) => areAlike(sizeAlong(view, axis), end.sizePx));
    return {
      kind: 'turned',
      views: [side, end.view],
      extents: [extentOf(otherAxis(across), side), { px: end.sizePx, shownIn, isAcross: true, end }],
      isInLine: areInLine(side, end.view, across),
    };
  });
}

function blockLayouts(a: View, b: View): Layout[] {
  // Two like views, such as a side and its section, do not show whether the part is square or round.
  if (areSameSize(a, b)) return [];
  if ([a, b].every(({ outline, box }) => ringArea(outline) < BLOCK_FILL * boxArea(box))) return [];
  return AXES.filter((shared) => areInLine(a, b, shared)).map((shared) => ({
    kind: 'block',
    views: [a, b],
    extents: [extentOf(shared, a, b), extentOf(otherAxis(shared), a), extentOf(otherAxis(shared), b)],
    isInLine: true,
  }));
}

function loneLayouts(view: View): Layout[] {
  return AXES.filter((axis) => profileAlong(view.outline, axis === 'x' ? 0 : 90).lopsidedness <= MOST_LOPSIDED).map(
    (axis) => ({
      kind: 'lone',
      views: [view],
      extents: [extentOf(axis, view), { ...extentOf(otherAxis(axis), view), isAcross: true }],
      isInLine: false,
    }),
  );
}

/** A size may be printed on a third view, which is known by having two of the layout's extents. */
function withFurtherViews(layout: Layout, views: View[]): Layout {
  const others = views.filter((view) => layout.views.every((own) => areApart(own, view)));
  const extents = layout.extents.map((extent) => {
    const isShown = (view: View, axis: Axis): boolean =>
      areAlike(extent.px, sizeAlong(view, axis)) &&
      layout.extents.some((other) => other !== extent && areAlike(other.px, sizeAlong(view, otherAxis(axis))));
    const further = others.flatMap((view) =>
      AXES.filter((axis) => isShown(view, axis)).map((axis) => ({ view, axis })),
    );
    return { ...extent, shownIn: [...extent.shownIn, ...further] };
  });
  return { ...layout, extents };
}

/** Every way that the views fit together. A detail, a pictorial view or a title block rarely fits anything. */
export function findLayouts(views: View[]): Layout[] {
  const ends = views.flatMap((view) => (view.end ? { ...view.end, view } : []));
  const sides = views.filter((view) => !view.end);
  const layouts = sides.flatMap((side, i) => [
    ...ends.filter((end) => areApart(end.view, side)).flatMap((end) => turnedLayouts(end, side)),
    ...sides
      .slice(i + 1)
      .filter((other) => areApart(other, side))
      .flatMap((other) => blockLayouts(side, other)),
    ...loneLayouts(side),
  ]);
  return layouts.map((layout) => withFurtherViews(layout, sides));
}
