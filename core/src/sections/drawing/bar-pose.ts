import { boundsOf, centreOfBounds, movePoint, rectangleRing, type Bounds, type Point, type Ring } from '../../geometry';
import { clamp } from '../../numbers';
import type { SectionPicture } from '../picture';
import { DRAWING_FONT_SIZE, type DrawingFrame, type DrawnMark } from './drawing';
import { fitPlane, planeAt } from './fit';
import { drawMarks } from './marks';

/** In radians: first about the upright axis, then towards the viewer. */
interface BarTurn {
  yaw: number;
  pitch: number;
}

/** The cut end at the lower left, and the bar running away to the right. */
export const BAR_AT_REST: BarTurn = { yaw: -0.64, pitch: 0.25 };

/** In multiples of the section's larger side. */
export const BAR_EYE_DISTANCE = 6.5;

const MARGIN = 14;
const RADIANS_PER_PIXEL = 0.011;
const STEEPEST_PITCH = 1.1;
/** A longer outline is framed by its corners, so that turning it costs no more than turning a round. */
const MOST_TRACKED_POINTS = 200;

/** A short length of the section, turned about its middle and seen in perspective from a point on the z axis. */
export interface BarPose {
  turn: BarTurn;
  /** The edges of the frame where it cuts the bar's middle, in multiples of the section's larger side. */
  window: { left: number; right: number; top: number; bottom: number };
  /** The dimensions, on whichever end faces the viewer. They fade as it turns edge-on. */
  marks: DrawnMark[];
  marksOpacity: number;
}

/** `sizeMm` is the larger side. A low, wide section gets a shorter length, so that its end still fills the frame. */
export function barMeasures(outline: Ring): { bounds: Bounds; centre: Point; sizeMm: number; halfLengthMm: number } {
  const bounds = boundsOf(outline);
  const sizeMm = Math.max(bounds.width, bounds.height);
  return { bounds, centre: centreOfBounds(bounds), sizeMm, halfLengthMm: 0.45 * sizeMm + 0.9 * bounds.height };
}

export function turnBar({ yaw, pitch }: BarTurn, drag: Point): BarTurn {
  return {
    yaw: yaw + drag.x * RADIANS_PER_PIXEL,
    pitch: clamp(pitch + drag.y * RADIANS_PER_PIXEL, -STEEPEST_PITCH, STEEPEST_PITCH),
  };
}

function withLabelInside(mark: DrawnMark, { width, height }: DrawingFrame): DrawnMark {
  const { label } = mark;
  const x = clamp(label.x, label.width / 2, width - label.width / 2);
  return { ...mark, label: { ...label, x, y: clamp(label.y, DRAWING_FONT_SIZE, height - DRAWING_FONT_SIZE / 3) } };
}

/** Frames the bar at rest, and gives its pose at any turn. It keeps its place, and shrinks only to stay in the frame. */
export function frameBar(
  { contours: { outline }, marks }: Pick<SectionPicture, 'contours' | 'marks'>,
  frame: DrawingFrame,
): (turn: BarTurn) => BarPose {
  const { bounds, centre, sizeMm, halfLengthMm } = barMeasures(outline);
  const eyeDistanceMm = BAR_EYE_DISTANCE * sizeMm;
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
  const edges = { left: -origin.x, right: frame.width - origin.x, top: origin.y, bottom: origin.y - frame.height };

  return (turn) => {
    const { minX, minY, maxX, maxY } = silhouetteAt(turn);
    const reaching = (edge: number, reachMm: number): number => (Math.abs(edge) - MARGIN) / Math.abs(reachMm);
    const sideways = Math.min(reaching(edges.left, minX), reaching(edges.right, maxX));
    const scale = Math.min(rest.scale, sideways, reaching(edges.top, maxY), reaching(edges.bottom, minY));
    const facing = Math.cos(turn.yaw) * Math.cos(turn.pitch);
    const end = planeAt({ bounds, project: endSeenAt(turn, facing < 0 ? -1 : 1) }, scale, origin);
    const size = scale * sizeMm;
    return {
      turn,
      window: {
        left: edges.left / size,
        right: edges.right / size,
        top: edges.top / size,
        bottom: edges.bottom / size,
      },
      marks: drawMarks(marks, end).map((mark) => withLabelInside(mark, frame)),
      marksOpacity: clamp(6 * (Math.abs(facing) - halfLengthMm / eyeDistanceMm), 0, 1),
    };
  };
}
