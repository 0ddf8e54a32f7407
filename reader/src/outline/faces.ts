import type { Point } from '@billetwise/core';
import type { Page } from '../page/page';
import { growBox, joinBoxes } from '../raster/box';
import { type Component, labelComponents, type Labelled, maskOf } from '../raster/components';
import { Groups } from '../raster/groups';
import { spreadLabels } from '../raster/morphology';
import { invert } from '../raster/raster';
import { sumOf } from '../raster/statistics';
import type { Dimensioning } from '../scale/spans';
import { type Candidate, largestPieces, toCandidate } from './candidate';
import { type Stroke, strokeAlong } from './stroke';

/** All the line between two faces. */
export interface Border extends Stroke {
  /** The faces' labels. */
  between: [number, number];
  points: Point[];
  /** For a straight border, its direction from 0 up to 180. */
  angleDeg?: number;
}

/** The spaces that the ink encloses, each grown to the middle of the strokes around it. */
export interface Faces extends Labelled {
  borders: Border[];
}

/** A smaller space is a pinhole where strokes meet. */
const LEAST_FACE_PX = 12;
/** The most that a straight border's points stray from its line, as a root mean square. */
const STRAIGHT_PX = 1.1;
const STRAIGHT_SHARE = 0.003;
/** A face reaches this far beyond its bare paper, at most. */
const GROWTH_PX = 24;
/** Faces that share less border than this many stroke widths only touch, as a hollow arrowhead does at its tip. */
const LEAST_JOINT = 2;
/** Only an outline is drawn with a pen this much wider than the dimension lines. */
export const OUTLINE_PEN = 1.7;

/** From 0 up to 180, or undefined where the points are not in line. */
export function directionOf(points: Point[]): number | undefined {
  const mean = (value: (point: Point) => number): number => sumOf(points, value) / points.length;
  const [x, y] = [mean((point) => point.x), mean((point) => point.y)];
  const [xx, yy, xy] = [mean((p) => (p.x - x) ** 2), mean((p) => (p.y - y) ** 2), mean((p) => (p.x - x) * (p.y - y))];
  const stray = Math.sqrt(Math.max(0, (xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy)));
  return stray <= STRAIGHT_PX + STRAIGHT_SHARE * points.length
    ? ((Math.atan2(2 * xy, xx - yy) * 90) / Math.PI + 180) % 180
    : undefined;
}

export function findFaces(page: Page): Faces {
  const faces = labelComponents(invert(page.ink), 4);
  const { width, labels, components } = faces;
  const kept = Int32Array.from([0, ...components.map(({ area, label }) => (area >= LEAST_FACE_PX ? label : 0))]);
  for (let i = 0; i < labels.length; i++) labels[i] = kept[labels[i]];
  spreadLabels(labels, width);

  const meetings = new Map<number, Point[]>();
  const meet = (i: number, other: number): void => {
    const key = Math.min(labels[i], other) * kept.length + Math.max(labels[i], other);
    if (!meetings.has(key)) meetings.set(key, []);
    meetings.get(key)?.push({ x: (i % width) + 0.5, y: Math.floor(i / width) + 0.5 });
  };
  for (let i = 0; i < labels.length - width; i++) {
    if (labels[i] !== labels[i + width]) meet(i, labels[i + width]);
    else if (labels[i] !== labels[i + 1] && (i + 1) % width > 0) meet(i, labels[i + 1]);
  }
  const borders = [...meetings].map(([key, points]): Border => ({
    between: [Math.floor(key / kept.length), key % kept.length],
    points,
    angleDeg: directionOf(points),
    ...strokeAlong(page, points),
  }));
  return { ...faces, borders };
}

export function faceAt({ width, labels }: Faces, { x, y }: Point): number {
  return labels[Math.floor(y) * width + Math.floor(x)] ?? 0;
}

/** The connected bodies that these faces form. */
export function bodiesOf(faces: Faces, metal: ReadonlySet<number>, thinPx: number): Component[][] {
  const pens: number[] = [];
  for (const { between, widthPx } of faces.borders.toSorted((a, b) => a.points.length - b.points.length))
    for (const face of between) pens[face] = widthPx;
  const joined = new Groups(faces.components.length + 1);
  for (const { between, points, widthPx } of faces.borders) {
    if (
      between.every((face) => metal.has(face)) &&
      (points.length > LEAST_JOINT * widthPx || between.every((face) => pens[face] > OUTLINE_PEN * thinPx))
    )
      joined.join(...between);
  }
  return joined.split(
    faces.components.filter(({ label }) => metal.has(label)),
    ({ label }) => label,
  );
}

export function largestBodies(
  faces: Faces,
  metal: ReadonlySet<number>,
  { textPx, thinPx }: Dimensioning,
): Component[][] {
  const bodies = bodiesOf(faces, metal, thinPx);
  return largestPieces(
    bodies.map((body) => ({ body, box: joinBoxes(body.map(({ box }) => box)) })),
    textPx,
  ).map(({ body }) => body);
}

export function bodyCandidate(
  style: Candidate['style'],
  page: Page,
  faces: Faces,
  body: Component[],
  textPx: number,
): Candidate[] {
  const within = growBox(joinBoxes(body.map(({ box }) => box)), GROWTH_PX);
  return toCandidate(style, page, maskOf(faces, body, within), within, textPx);
}
