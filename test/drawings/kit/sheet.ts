import { type Bounds, boundsOf, type Point, type Ring } from '@billetwise/core';
import sharp from 'sharp';
import { fontNamed } from './fonts';
import type { Style } from './style';

export type Fill =
  { kind: 'none' | 'solid' } | { kind: 'tint'; colour: string } | { kind: 'hatch'; pitchPx: number; angleDeg: number };

const pathOf = (points: Point[]): string => `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;

/** A drawing in the making, in pixels with y down. It grows to hold whatever is drawn. */
export class Sheet {
  private readonly parts: string[] = [];
  private readonly corners: Point[] = [];
  /** What lettering must keep clear of. */
  private readonly taken: Bounds[] = [];

  constructor(readonly style: Style) {}

  get bounds(): Bounds {
    return boundsOf(this.corners);
  }

  /** Any SVG, with the points that bound it. */
  add(svg: string, corners: Point[]): void {
    this.parts.push(svg);
    this.corners.push(...corners);
  }

  line(points: Point[], { widthPx = this.style.thinPx, colour = this.style.dimensionInk, dashes = 'none' } = {}): void {
    this.add(
      `<path d="${pathOf(points)}" fill="none" stroke="${colour}" stroke-width="${widthPx}" stroke-dasharray="${dashes}" stroke-linejoin="round"/>`,
      points,
    );
    points.slice(1).forEach((point, i) => {
      if (point.x === points[i].x || point.y === points[i].y) this.taken.push(boundsOf([point, points[i]]));
    });
  }

  centreLine(from: Point, to: Point): void {
    this.line([from, to], { dashes: '34 7 7 7' });
  }

  /** Metal: the first ring, less the others. */
  body(rings: Ring[], fill: Fill): void {
    const { ink, outlinePx, thinPx } = this.style;
    const id = `hatch${this.parts.length}`;
    if (fill.kind === 'hatch') {
      const { pitchPx, angleDeg } = fill;
      const stripe = `<rect y="${pitchPx / 2}" width="${pitchPx}" height="${thinPx}" fill="${ink}"/>`;
      this.add(
        `<pattern id="${id}" width="${pitchPx}" height="${pitchPx}" patternUnits="userSpaceOnUse" patternTransform="rotate(${angleDeg})">${stripe}</pattern>`,
        [],
      );
    }
    const paint = fill.kind === 'tint' ? fill.colour : { none: 'none', solid: ink, hatch: `url(#${id})` }[fill.kind];
    const path = rings.map((ring) => `${pathOf(ring)}Z`).join('');
    this.add(
      `<path d="${path}" fill-rule="evenodd" fill="${paint}" stroke="${ink}" stroke-width="${fill.kind === 'solid' ? 0 : outlinePx}"/>`,
      rings.flat(),
    );
  }

  private lettering(text: string, heightPx: number) {
    const font = fontNamed(this.style.font);
    const digit = font.getPath('8', 0, 0, 1).getBoundingBox();
    return font.getPath(text, 0, heightPx / 2, heightPx / (digit.y2 - digit.y1));
  }

  textWidth(text: string, heightPx = this.style.textPx): number {
    return this.lettering(text, heightPx).getBoundingBox().x2;
  }

  text(text: string, centre: Point, { angleDeg = 0, heightPx = this.style.textPx } = {}): void {
    const half = this.textWidth(text, heightPx) / 2;
    const [cos, sin] = [Math.cos, Math.sin].map((of) => Math.abs(of((angleDeg * Math.PI) / 180)));
    const corners = [-1, 1].map((side) => ({
      x: centre.x + side * (half * cos + (heightPx / 2) * sin),
      y: centre.y + side * (half * sin + (heightPx / 2) * cos),
    }));
    const place = `translate(${centre.x} ${centre.y}) rotate(${angleDeg}) translate(${-half} 0)`;
    this.add(
      `<path transform="${place}" fill="${this.style.dimensionInk}" d="${this.lettering(text, heightPx).toPathData(2)}"/>`,
      corners,
    );
    this.taken.push(boundsOf(corners));
  }

  isClear({ minX, minY, maxX, maxY }: Bounds): boolean {
    return this.taken.every(
      (other) => other.minX > maxX || other.maxX < minX || other.minY > maxY || other.maxY < minY,
    );
  }

  /** A PNG with its long side at `sidePx`. */
  render(sidePx: number, marginPx = 70): Promise<Buffer> {
    const { minX, minY, width, height } = this.bounds;
    const view = [minX - marginPx, minY - marginPx, width + 2 * marginPx, height + 2 * marginPx];
    const [across, down] = view.slice(2).map((side) => Math.round((side * sidePx) / Math.max(view[2], view[3])));
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${across}" height="${down}" viewBox="${view.join(' ')}">${this.parts.join('')}</svg>`;
    return sharp(Buffer.from(svg)).flatten({ background: this.style.paper }).png().toBuffer();
  }
}
