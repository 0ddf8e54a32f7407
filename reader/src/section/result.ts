import { boundsOf, type DrawingResult, mapContours, type Point, roundTo } from '@billetwise/core';
import { solve } from 'ml-matrix';
import { mapSizes } from '../fit/standard';
import type { Page } from '../page/page';
import type { Box } from '../raster/box';
import { endPoints, perAxis } from '../scale/span';
import type { SettledSize } from './settle';
import type { Sized } from './size';

/** A tenth of a micron: finer than any drawing, and short in JSON. */
const DECIMALS = 4;

interface Measured {
  sized: Sized;
  /** From the unit of `sized` to that of the result. */
  factor: number;
  sizes: SettledSize[];
  mmPerUnit: number;
}

/** Moves a section to the result's frame, with y up, and finds the affine map that best lays it back on the image. */
export function placeSection(
  { sized, factor, sizes, mmPerUnit }: Measured,
  box: Box,
  page: Page,
): Pick<DrawingResult, 'outline' | 'holes' | 'sizes' | 'toImage' | 'fitted'> {
  const { minX, maxY } = boundsOf(sized.contours.outline);
  const place = ({ x, y }: Point): Point => ({
    x: roundTo((x - minX) * factor, DECIMALS),
    y: roundTo((maxY - y) * factor, DECIMALS),
  });
  const fromPage = (point: Point): Point => place(perAxis((axis) => sized.ruler(axis, point[axis])));

  const corners = [box.left, box.right].flatMap((x) => [box.top, box.bottom].map((y) => ({ x, y })));
  const [[a, b], [c, d], [e, f]] = solve(
    corners.map(fromPage).map(({ x, y }) => [x, y, 1]),
    corners.map(page.toImage).map(({ x, y }) => [x, y]),
  ).to2DArray();
  return {
    ...mapContours(sized.contours, place),
    sizes: sizes.map(({ span, value }) => {
      const [from, to] = endPoints({ ...span, ...span.onOutline }).map(fromPage);
      const { kind, digits, unit } = span.number;
      const label = `${kind === 'diameter' ? 'Ø' : kind === 'radius' ? 'R' : ''}${value === span.number.value ? digits : value}${unit === 'inch' ? '"' : ''}`;
      return { value: roundTo(value * mmPerUnit, DECIMALS), label, from, to };
    }),
    toImage: [a, b, c, d, e, f],
    fitted: sized.fitted && {
      ...sized.fitted,
      dims: mapSizes(sized.fitted.dims, (size) => roundTo(size * factor, DECIMALS)),
    },
  };
}
