import { boundsOf, centreOfBounds, ORIGIN, type Bounds, type Point } from '../../geometry';
import type { DimensionMark } from '../picture';
import type { DrawingFrame } from './drawing';
import { marksExtent, type MarkPlane } from './marks';

/** However long its labels, the section keeps this share of the frame. */
const LEAST_SHARE = 0.2;

interface Subject {
  bounds: Bounds;
  marks: readonly DimensionMark[];
  /** How the marks' plane looks to the viewer, still in mm with y up. By default it faces the viewer. */
  project?: (point: Point) => Point;
  /** The bounds of all the metal as it looks to the viewer. By default those of the section. */
  silhouette?: Bounds;
}

export function planeAt({ bounds, project }: Omit<Subject, 'marks'>, scale: number, origin: Point): MarkPlane {
  const toPage = (point: Point): Point => {
    const { x, y } = project ? project(point) : point;
    return { x: origin.x + x * scale, y: origin.y - y * scale };
  };
  return { bounds, scale, toPage };
}

/** The largest scale at which the metal and its marks, centred, stay `margin` inside the frame. */
export function fitPlane(subject: Subject, frame: DrawingFrame, margin: number): MarkPlane & { origin: Point } {
  const { bounds, marks, silhouette = bounds } = subject;
  const extentAt = (scale: number): Bounds =>
    boundsOf([
      { x: silhouette.minX * scale, y: -silhouette.minY * scale },
      { x: silhouette.maxX * scale, y: -silhouette.maxY * scale },
      ...marksExtent(marks, planeAt(subject, scale, ORIGIN)),
    ]);
  const scaleLeaving = (taken: (side: 'width' | 'height') => number): number =>
    Math.min(
      ...(['width', 'height'] as const).map(
        (side) =>
          Math.max(frame[side] - 2 * margin - taken(side), LEAST_SHARE * frame[side], 1) / (silhouette[side] || 1e-9),
      ),
    );

  // Marks keep their size on the page but move with the scale, so the room that they take settles over a few passes.
  let scale = scaleLeaving(() => 0);
  for (let pass = 0; pass < 4; pass++) {
    const [extent, tried] = [extentAt(scale), scale];
    scale = scaleLeaving((side) => extent[side] - silhouette[side] * tried);
  }
  const middle = centreOfBounds(extentAt(scale));
  const origin = { x: frame.width / 2 - middle.x, y: frame.height / 2 - middle.y };
  return { ...planeAt(subject, scale, origin), origin };
}
