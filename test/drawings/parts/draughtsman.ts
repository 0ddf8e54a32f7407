import { boundsOf, type Point, type Ring } from '@billetwise/core';
import { type Dimension, drawDimensions, drawLeader, type Side } from '../kit/dimensions';
import type { Fill, Sheet } from '../kit/sheet';
import { spell } from '../kit/style';

const SWAPPED: Record<Side, Side> = { top: 'left', left: 'top', bottom: 'right', right: 'bottom' };

export const at = (x: number, y: number): Point => ({ x, y });

export const rectangle = (left: number, top: number, right: number, bottom: number): Ring => [
  at(left, top),
  at(right, top),
  at(right, bottom),
  at(left, bottom),
];

/** Draws a row of views in millimetres, each in line with the last. An upright row runs down the sheet. */
export class Draughtsman {
  private offsetPx = 0;

  constructor(
    private readonly sheet: Sheet,
    private readonly pxPerMm: number,
    private readonly isUpright: boolean,
  ) {}

  private readonly place = ({ x, y }: Point): Point =>
    this.turn(at(this.offsetPx + x * this.pxPerMm, y * this.pxPerMm));

  private turn(point: Point): Point {
    return this.isUpright ? at(point.y, point.x) : point;
  }

  /** Moves on, so that a view whose least x is `fromMm` clears all that is drawn. */
  nextView(fromMm: number): void {
    const { maxX, maxY } = this.sheet.bounds;
    this.offsetPx = (this.isUpright ? maxY : maxX) + 3 * this.sheet.style.textPx - fromMm * this.pxPerMm;
  }

  spell(sizeMm: number): string {
    return spell(sizeMm, this.sheet.style);
  }

  body(rings: Ring[], fill: Fill = { kind: 'none' }): void {
    this.sheet.body(
      rings.map((ring) => ring.map(this.place)),
      fill,
    );
  }

  edge(...points: Point[]): void {
    this.sheet.line(points.map(this.place), { widthPx: this.sheet.style.outlinePx, colour: this.sheet.style.ink });
  }

  hiddenEdge(...points: Point[]): void {
    this.sheet.line(points.map(this.place), { colour: this.sheet.style.ink, dashes: '14 7' });
  }

  centreLine(from: Point, to: Point): void {
    this.sheet.centreLine(this.place(from), this.place(to));
  }

  dimensions(view: Ring, dimensions: Dimension[]): void {
    const placed = dimensions.map(({ from, to, side, text }) => ({
      from: this.place(from),
      to: this.place(to),
      side: this.isUpright ? SWAPPED[side] : side,
      text,
    }));
    drawDimensions(this.sheet, boundsOf(view.map(this.place)), placed);
  }

  /** From a point of a view that is centred on the origin, outwards. */
  leader(point: Point, text: string): void {
    drawLeader(this.sheet, this.place(point), this.turn(point), text);
  }
}
