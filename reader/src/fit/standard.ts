import {
  type BoreKind,
  boundsOf,
  type Contours,
  contoursArea,
  distanceBetween,
  mapContours,
  nearestOnSegment,
  type Point,
  readSection,
  type Ring,
  ringsOf,
} from '@billetwise/core';
import { type Box, boxAround, boxHeight, boxWidth, longSide } from '../raster/box';
import { quantile, ratio } from '../raster/statistics';
import { type Extent, extentOf, lengthOf, otherAxis, pointAt } from '../scale/span';
import { findCircles } from './circles';
import { type Gauged, GAUGES, type StandardShape } from './gauges';
import { findLevels } from './levels';

/** One of the eight ways that a shape can lie on the page. */
interface Lie {
  swaps: boolean;
  flipsX: boolean;
  flipsY: boolean;
}

/** An outline recognised as one of the calculator's shapes, with its sizes' places on the page. */
export interface Standard extends Gauged {
  shape: StandardShape;
  bore?: BoreKind;
  lie: Lie;
}

/** The page's y points down, so the first of these is the shape as the calculator shows it. */
const LIES: Lie[] = [false, true].flatMap((swaps) =>
  [true, false].flatMap((flipsY) => [false, true].map((flipsX) => ({ swaps, flipsX, flipsY }))),
);
/** The outline keeps this close to the shape, in pixels and as a share of its size. Nicks may stray further. */
const CLOSE_PX = 1.2;
/** A hex has too few level lines for a photo of it to be straightened fully. */
const CLOSE_SHARE = { clean: 0.003, photo: 0.007, keystoned: 0.02 };
const NICK_PX = 7;
const SAME_AREA = 1.05;
/** How far the drawn width over height may differ from the shape's own: in an export, and in a slanted photo. */
const SAME_ASPECT = { clean: 1.015, photo: 1.06 };
const SAMPLES = 400;

function layDown({ x, y }: Point, { swaps, flipsX, flipsY }: Lie, box: Box): Point {
  const [across, down] = [flipsX ? box.right - x : x - box.left, flipsY ? box.bottom - y : y - box.top];
  return swaps ? { x: down, y: across } : { x: across, y: down };
}

/** Undoes `layDown`. */
export function putBack({ x, y }: Point, { swaps, flipsX, flipsY }: Lie, box: Box): Point {
  const [across, down] = swaps ? [y, x] : [x, y];
  return { x: flipsX ? box.right - across : box.left + across, y: flipsY ? box.bottom - down : box.top + down };
}

/** The calculator's own contours for these sizes, or undefined where it would refuse them. */
export function standardContours(
  shape: StandardShape,
  dims: Record<string, number>,
  bore?: BoreKind,
): Contours | undefined {
  const rawEntries = Object.fromEntries(Object.entries(dims).map(([name, size]) => [name, size.toFixed(6)]));
  return readSection({ unit: 'mm', shape, hollow: bore !== undefined, bore, rawEntries })?.picture.contours;
}

export function mapSizes<From, To>(
  sizes: Record<string, From> | undefined,
  to: (size: From) => To,
): Record<string, To> {
  return Object.fromEntries(Object.entries(sizes ?? {}).map(([name, size]) => [name, to(size)]));
}

function follows(traced: Ring, model: Ring, closePx: number): boolean {
  const step = Math.ceil(traced.length / SAMPLES);
  const strays = traced
    .filter((_, i) => i % step === 0)
    .map((point) =>
      model.reduce(
        (least, from, i) =>
          Math.min(least, distanceBetween(point, nearestOnSegment(point, from, model[(i + 1) % model.length]))),
        Infinity,
      ),
    );
  return quantile(strays, 0.9) <= closePx && quantile(strays, 1) <= closePx + NICK_PX;
}

/** A ring's bounds without the nicks that stand proud of it. */
export function trueBox(outline: Ring): Box {
  const alone = { outline, holes: [] };
  const { x, y } = findLevels(alone, []).edges;
  return findCircles(alone)[0] ?? { left: x[0], top: y[0], right: x[x.length - 1], bottom: y[y.length - 1] };
}

export function recogniseShape(contours: Contours, isPhoto: boolean): Standard | undefined {
  if (contours.holes.length > 1) return undefined;
  const box = trueBox(contours.outline);
  const [hole] = contours.holes.map((ring) => ({
    box: trueBox(ring),
    isRound: findCircles({ outline: ring, holes: [] }).length > 0,
  }));
  const bore = hole && (hole.isRound ? 'round' : 'same');

  const lays = LIES.map((lie) => ({ lie, laid: mapContours(contours, (point) => layDown(point, lie, box)) }));
  for (const shape of Object.keys(GAUGES) as (keyof typeof GAUGES)[]) {
    const closePx =
      CLOSE_PX +
      longSide(box) * (!isPhoto ? CLOSE_SHARE.clean : shape === 'hex' ? CLOSE_SHARE.keystoned : CLOSE_SHARE.photo);
    for (const { lie, laid } of lays) {
      const [width, height] = lie.swaps ? [boxHeight(box), boxWidth(box)] : [boxWidth(box), boxHeight(box)];
      const onPage = ({ axis, from, to }: Extent): Extent =>
        extentOf(
          boxAround([from, to].map((end) => putBack(pointAt(axis, end, 0), lie, box))),
          lie.swaps ? otherAxis(axis) : axis,
        );
      const { radiiPx, circle, tie, ...gauged } = GAUGES[shape]({ ring: laid.outline, width, height });
      const sizes = {
        ...mapSizes(gauged.sizes, onPage),
        ...(hole && { inner: extentOf(hole.box, lie.swaps ? 'x' : 'y') }),
      };
      const own = standardContours(shape, { ...mapSizes(sizes, lengthOf), ...radiiPx }, bore);
      if (!own) continue;

      const bounds = boundsOf(own.outline);
      const model = mapContours(own, ({ x, y }) => ({
        x: ((x - bounds.minX) * width) / bounds.width,
        y: ((y - bounds.minY) * height) / bounds.height,
      }));
      const fits =
        ratio(bounds.width / bounds.height, width / height) <= (isPhoto ? SAME_ASPECT.photo : SAME_ASPECT.clean) &&
        ratio(contoursArea(model), contoursArea(laid)) <= SAME_AREA &&
        ringsOf(laid).every((ring, i) => follows(ring, ringsOf(model)[i], closePx));
      if (fits)
        return {
          shape,
          bore,
          lie,
          sizes,
          radiiPx,
          circle: circle && [onPage(circle[0]), onPage(circle[1])],
          tie: tie && { ...tie, extent: onPage(tie.extent) },
        };
    }
  }
  return undefined;
}
