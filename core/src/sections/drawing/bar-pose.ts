import { boundsOf, centreOfBounds, movePoint, rectangleRing, type Bounds, type Point } from '../../geometry';
import { clamp } from '../../numbers';
import type { SectionPicture } from '../picture';
import type { DrawingFrame, DrawnMark } from './drawing';
import { fitPlane, planeAt } from './fit';
import { drawMarks } from './marks';

/** In radians: first about the upright axis, then towards the viewer. */
export interface BarTurn {
  yaw: number;
  pitch: number;
}

/** The cut end at the lower left, and the bar running away to the right. */
export const BAR_AT_REST: BarTurn = { yaw: -0.68, pitch: 0.24 };

// In multiples of the section's larger side.
const HALF_LENGTH = 1.35;
const EYE_DISTANCE = 6.5;

const MARGIN = 10;
const RADIANS_PER_PIXEL = 0.011;
const STEEPEST_PITCH = 1.1;
/** A longer outline is framed by its corners, so that turning it costs no more than turning a round. */
const MOST_TRACKED_POINTS = 200;

/** A short length of the section, centred on `centre` and on z = 0, seen from a point on the z axis. */
export interface BarPose extends DrawingFrame {
  turn: BarTurn;
  centre: Point;
  sizeMm: number;
  halfLengthMm: number;
  eyeDistanceMm: number;
  /** Where the bar's middle is on the page, and the page units to a millimetre there. */
  origin: Point;
  scale: number;
  /** The dimensions, on whichever end faces the viewer. They fade as it turns edge-on. */
  marks: DrawnMark[];
  marksOpacity: number;
}

export function turnBar({ yaw, pitch }: BarTurn, drag: Point): BarTurn {
  return {
    yaw: yaw + drag.x * RADIANS_PER_PIXEL,
    pitch: clamp(pitch + drag.y * RADIANS_PER_PIXEL, -STEEPEST_PITCH, STEEPEST_PITCH),
  };
}

/** Frames the bar at rest, and gives its pose at any turn. It keeps its place, and shrinks only to stay in the frame. */
export function frameBar(
  { contours: { outline }, marks }: SectionPicture,
  frame: DrawingFrame,
): (turn: BarTurn) => BarPose {
  const bounds = boundsOf(outline);
  const centre = centreOfBounds(bounds);
  const sizeMm = Math.max(bounds.width, bounds.height);
  const [halfLengthMm, eyeDistanceMm] = [HALF_LENGTH * sizeMm, EYE_DISTANCE * sizeMm];
  const tracked =
    outline.length > MOST_TRACKED_POINTS
      ? rectangleRing(bounds.width, bounds.height).map((corner) => movePoint(corner, centre))
      : outline;

  function endSeenAt({ yaw, pitch }: BarTurn, end: number): (point: Point) => Point {
    const [sinYaw, cosYaw, sinPitch, cosPitch] = [Math.sin(yaw), Math.cos(yaw), Math.sin(pitch), Math.cos(pitch)];
    return (point) => {
      const [x, y, z] = [point.x - centre.x, point.y - centre.y, end * halfLengthMm];
      const depth = z * cosYaw - x * sinYaw;
      const nearness = eyeDistanceMm / (eyeDistanceMm - y * sinPitch - depth * cosPitch);
      return { x: (x * cosYaw + z * sinYaw) * nearness, y: (y * cosPitch - depth * sinPitch) * nearness };
    };
  }
  const silhouetteAt = (turn: BarTurn): Bounds => boundsOf([1, -1].flatMap((end) => tracked.map(endSeenAt(turn, end))));
  const rest = fitPlane(
    { bounds, marks, project: endSeenAt(BAR_AT_REST, 1), silhouette: silhouetteAt(BAR_AT_REST) },
    frame,
    MARGIN,
  );
  const { origin } = rest;

  return (turn) => {
    const { minX, minY, maxX, maxY } = silhouetteAt(turn);
    const toEdges = [
      origin.x / minX,
      origin.y / maxY,
      (frame.width - origin.x) / maxX,
      (frame.height - origin.y) / minY,
    ];
    const scale = Math.min(rest.scale, ...toEdges.map(Math.abs));
    const facing = Math.cos(turn.yaw) * Math.cos(turn.pitch);
    return {
      ...frame,
      turn,
      centre,
      sizeMm,
      halfLengthMm,
      eyeDistanceMm,
      origin,
      scale,
      marks: drawMarks(marks, planeAt({ bounds, project: endSeenAt(turn, facing < 0 ? -1 : 1) }, scale, origin)),
      marksOpacity: clamp(6 * (Math.abs(facing) - HALF_LENGTH / EYE_DISTANCE), 0, 1),
    };
  };
}
