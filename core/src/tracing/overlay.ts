import { boundsOf, distanceBetween, ORIGIN, type Point } from '../geometry';
import { circlePath, contoursPath, linePath } from '../sections/drawing/paths';
import { applyAffine, invertAffine, type Affine } from './affine';
import type { PixelSize } from './viewport';

/** Draws in one set of coordinates on a canvas that shows them. Each method gives an SVG path. */
export class CanvasPen {
  private readonly toCanvas: Affine;
  private readonly canvas: PixelSize;

  constructor(toCanvas: Affine, canvas: PixelSize) {
    this.toCanvas = toCanvas;
    this.canvas = canvas;
  }

  readonly place = (point: Point): Point => applyAffine(this.toCanvas, point);

  line(points: Point[]): string {
    return points.length > 1 ? linePath(points.map(this.place)) : '';
  }

  rings([outline, ...holes]: Point[][]): string {
    return contoursPath({ outline, holes }, this.place);
  }

  /** Leaves out dots that would crowd the one before, so that a curve stays visible until it is enlarged. */
  dots(points: Point[], radiusPx: number): string {
    const shown: Point[] = [];
    for (const dot of points.map(this.place)) {
      const inSight =
        dot.x > -radiusPx &&
        dot.y > -radiusPx &&
        dot.x < this.canvas.width + radiusPx &&
        dot.y < this.canvas.height + radiusPx;
      if (inSight && (shown.length === 0 || distanceBetween(dot, shown[shown.length - 1]) > 3 * radiusPx))
        shown.push(dot);
    }
    return shown.map((dot) => circlePath(dot, radiusPx)).join('');
  }

  grid(step: number): string {
    const fromCanvas = invertAffine(this.toCanvas);
    const corners = [ORIGIN, { x: this.canvas.width, y: this.canvas.height }];
    const { minX, minY, maxX, maxY } = boundsOf(corners.map((corner) => applyAffine(fromCanvas, corner)));
    const stops = (min: number, max: number): number[] =>
      Array.from({ length: Math.ceil((max - min) / step) }, (_, i) => (Math.ceil(min / step) + i) * step);
    return [
      ...stops(minX, maxX).map((x) => this.line([minY, maxY].map((y) => ({ x, y })))),
      ...stops(minY, maxY).map((y) => this.line([minX, maxX].map((x) => ({ x, y })))),
    ].join('');
  }
}
