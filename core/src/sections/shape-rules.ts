import { SAME_PLACE_MM, type Ring } from '../geometry';
import type { Leader, MarkSide, Span } from './picture';
import type { BoreKind, ShapeId } from './section-entries';
import type { ShapeField } from './shape';

export type Dims<Name extends string> = Record<Name, number>;

/** A bound that the other sizes put on one field. */
interface SizeBound<Name extends string> {
  field: Name;
  must: 'under' | 'at most';
  limitMm: number;
  /** Names the limit in the refusal: "the shorter leg". */
  of: string;
}

export type MarkPlace = (Span | Leader) & { sign?: 'Ø' | 'R' };

/** A bore is centred on the origin of the outline. */
export interface HollowRules<Name extends string> {
  bores: readonly BoreKind[];
  hint?: string;
  /** The outer size that limits the bore, and where the marks of the inner size and the wall go. */
  room(dims: Dims<Name>): { within: Name; innerSide: MarkSide; wall: Leader };
}

/** Everything that is particular to one shape. All sizes are in mm. */
export interface ShapeRules<Name extends string> {
  id: ShapeId;
  label: string;
  fields: readonly ShapeField<Name>[];
  sample: Dims<Name>;
  bounds?(dims: Dims<Name>): SizeBound<Name>[];
  /** A closed form. The outline is faceted, and is only drawn. */
  areaMm2(dims: Dims<Name>): number;
  /** The same formula as text, given either the fields' labels or their numbers. */
  formula(terms: Record<Name, string>, dims?: Dims<Name>): string;
  outline(dims: Dims<Name>): Ring;
  marks(dims: Dims<Name>): Record<Name, MarkPlace>;
  hollow?: HollowRules<Name>;
}

/** What a radius of 1 adds to a square inside corner, or takes from an outside one. */
export const FILLET_AREA = 1 - Math.PI / 4;

export function across(side: MarkSide, sizeMm: number, offsetMm = 0): Span {
  const half = sizeMm / 2;
  return side === 'top' || side === 'bottom'
    ? { from: { x: -half, y: offsetMm }, to: { x: half, y: offsetMm }, side }
    : { from: { x: offsetMm, y: -half }, to: { x: offsetMm, y: half }, side };
}

/** For a bar whose limiting size stands upright. */
export function uprightRoom<Name extends string>(within: Name, sizeMm: number): ReturnType<HollowRules<Name>['room']> {
  return { within, innerSide: 'right', wall: { at: { x: 0, y: -sizeMm / 2 }, towards: { x: -0.5, y: -1 } } };
}

/** A ring's whole width or height. Of the points at each extreme, the nearest to the mark has the shortest extension line. */
export function acrossRing(side: MarkSide, ring: Ring): Span {
  const [along, other] = side === 'top' || side === 'bottom' ? (['x', 'y'] as const) : (['y', 'x'] as const);
  const outwards = side === 'top' || side === 'right' ? 1 : -1;
  const [from, to] = [-1, 1].map((end) =>
    ring.reduce((best, point) => {
      const further = end * (point[along] - best[along]);
      return (Math.abs(further) > SAME_PLACE_MM ? further : outwards * (point[other] - best[other])) > 0 ? point : best;
    }),
  );
  return { from, to, side };
}
