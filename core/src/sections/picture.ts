import type { Contours, Point } from '../geometry';
import type { Unit } from '../numbers';

/** On a drawing, millimetres go without a mark. */
export const DRAWING_MARK: Record<Unit, string> = { mm: '', inch: '"' };

export type MarkSide = 'top' | 'bottom' | 'left' | 'right';

/** A distance between two points of the section, drawn off one of its sides. */
export interface Span {
  from: Point;
  to: Point;
  side: MarkSide;
}

/** An arrow that points at one spot, with its text some way off `towards`. */
export interface Leader {
  at: Point;
  towards: Point;
}

/** `field` names the entry whose focus lights the mark. */
export type DimensionMark = (Span | Leader) & { field: string; text: string };

/** The section's centre is moved to this point of the die, then turned about the die's centre. */
export interface CavityPlace extends Point {
  turnDegrees: number;
}

export interface DieFace {
  diameterMm: number;
  /** The point of the contours that a cavity's place refers to. */
  sectionCentre: Point;
  cavities: CavityPlace[];
  /** False when the cavities cannot stand apart inside the circle. */
  fits: boolean;
  mark: DimensionMark;
}

/** All that a view needs. The flat drawing, the 3D bar, the die face and the job card read nothing else. */
export interface SectionPicture {
  /** "Hex 17 mm". */
  name: string;
  contours: Contours;
  marks: DimensionMark[];
  metal?: 'brass' | 'copper';
  die?: DieFace;
}
