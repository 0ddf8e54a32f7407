/** Millimetres, with y pointing up. */
export interface Point {
  x: number;
  y: number;
}

/** A closed polygon. Its first point is not repeated at the end. */
export type Ring = Point[];

export interface Contours {
  outline: Ring;
  holes: Ring[];
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
  width: number;
  height: number;
}

export interface Circle {
  centre: Point;
  radius: number;
}
