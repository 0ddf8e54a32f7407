import { directionTo, distanceBetween, midpointOf, movePoint, type Bounds, type Point } from '../../geometry';
import type { DimensionMark, Leader, MarkSide, Span } from '../picture';
import { DRAWING_FONT_SIZE, type DrawnMark } from './drawing';
import { linePath, pageNumber, type ToPage } from './paths';

// Sizes on the page.
const STAND_OFF = 16;
const GAP = 3;
const OVERRUN = 4;
const LEADER = 22;
const ARROW = { length: 7, halfWidth: 2.2 };
const LETTER = { width: 0.6 * DRAWING_FONT_SIZE, height: 0.73 * DRAWING_FONT_SIZE };

const OUTWARDS: Record<MarkSide, Point> = {
  top: { x: 0, y: 1 },
  bottom: { x: 0, y: -1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};

/** The plane that the section lies in. It faces the viewer in a flat drawing, and is the end of the bar in 3D. */
export interface MarkPlane {
  bounds: Bounds;
  toPage: ToPage;
  /** Page units to a millimetre, where the plane faces the viewer. */
  scale: number;
}

interface Strokes {
  lines: Point[][];
  arrowheads: Point[][];
  /** The label stands next to this point, on its `labelSide`. */
  labelFoot: Point;
  labelSide: Point;
}

function arrowhead(tip: Point, back: Point): Point[] {
  const base = movePoint(tip, back, ARROW.length);
  const sideways = { x: -back.y, y: back.x };
  return [tip, movePoint(base, sideways, ARROW.halfWidth), movePoint(base, sideways, -ARROW.halfWidth)];
}

function spanStrokes({ from, to, side }: Span, { bounds, toPage, scale }: MarkPlane): Strokes {
  const out = OUTWARDS[side];
  const edge = {
    top: { y: bounds.maxY },
    bottom: { y: bounds.minY },
    left: { x: bounds.minX },
    right: { x: bounds.maxX },
  }[side];
  const beyond = (point: Point, distance: number): Point =>
    toPage(movePoint({ ...point, ...edge }, out, distance / scale));
  const [start, end] = [beyond(from, STAND_OFF), beyond(to, STAND_OFF)];
  const [forth, back] = [directionTo(start, end), directionTo(end, start)];
  // Where the arrows do not fit between the extension lines, they stand outside and point in.
  const cramped = distanceBetween(start, end) < 2.6 * ARROW.length;
  const tail = cramped ? ARROW.length + OVERRUN : 0;
  const middle = midpointOf(from, to);
  const square = { x: -forth.y, y: forth.x };
  const outwards = directionTo(beyond(middle, 0), beyond(middle, STAND_OFF));
  return {
    lines: [
      ...[from, to].map((point) => [toPage(movePoint(point, out, GAP / scale)), beyond(point, STAND_OFF + OVERRUN)]),
      [movePoint(start, back, tail), movePoint(end, forth, tail)],
    ],
    arrowheads: [arrowhead(start, cramped ? back : forth), arrowhead(end, cramped ? forth : back)],
    labelFoot: midpointOf(start, end),
    labelSide: square.x * outwards.x + square.y * outwards.y >= 0 ? square : { x: -square.x, y: -square.y },
  };
}

function leaderStrokes({ at, towards }: Leader, { toPage, scale }: MarkPlane): Strokes {
  const tip = toPage(at);
  const away = directionTo(tip, toPage(movePoint(at, towards, 1 / scale)));
  const elbow = movePoint(tip, away, LEADER);
  const labelSide = { x: away.x < 0 ? -1 : 1, y: 0 };
  const labelFoot = movePoint(elbow, labelSide, OVERRUN);
  return { lines: [[tip, elbow, labelFoot]], arrowheads: [arrowhead(tip, away)], labelFoot, labelSide };
}

function placeMark(mark: DimensionMark, plane: MarkPlane): Strokes & { labelCentre: Point; labelHalf: Point } {
  const strokes = 'side' in mark ? spanStrokes(mark, plane) : leaderStrokes(mark, plane);
  const { labelFoot, labelSide } = strokes;
  const labelHalf = { x: (mark.text.length * LETTER.width) / 2, y: LETTER.height / 2 };
  const clearance = OVERRUN + 2 + Math.abs(labelSide.x) * labelHalf.x + Math.abs(labelSide.y) * labelHalf.y;
  return { ...strokes, labelHalf, labelCentre: movePoint(labelFoot, labelSide, clearance) };
}

/** Points that together bound all that the marks put on the page. */
export function marksExtent(marks: readonly DimensionMark[], plane: MarkPlane): Point[] {
  return marks.flatMap((mark) => {
    const { lines, labelCentre, labelHalf } = placeMark(mark, plane);
    return [...lines.flat(), movePoint(labelCentre, labelHalf), movePoint(labelCentre, labelHalf, -1)];
  });
}

export function drawMarks(marks: readonly DimensionMark[], plane: MarkPlane): DrawnMark[] {
  return marks.map((mark) => {
    const { lines, arrowheads, labelCentre, labelHalf } = placeMark(mark, plane);
    return {
      field: mark.field,
      lines: lines.map(linePath).join(''),
      arrowheads: arrowheads.map((corners) => `${linePath(corners)}Z`).join(''),
      label: {
        x: pageNumber(labelCentre.x),
        y: pageNumber(labelCentre.y + labelHalf.y),
        width: pageNumber(2 * labelHalf.x),
        text: mark.text,
      },
    };
  });
}
