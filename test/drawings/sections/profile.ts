import type { Contours, Point } from '@billetwise/core';
import type { Side } from '../kit/dimensions';

/** A size to print, with where it goes on the section as drawn. */
export type Mark = { sizeMm: number; sign?: string } & (
  { from: Point; to: Point; side: Side } | { at: Point; towards: Point }
);

/** In millimetres, with y up. */
export interface Profile {
  name: string;
  truth: Contours;
  /** Differs from the truth in a sketch that is not to scale. */
  drawn: Contours;
  marks: Mark[];
}

/** A size from a range of millimetres, rounded as the drawing's unit would have it. */
export type PickSize = (lowMm: number, highMm: number) => number;
