import * as z from 'zod';
import { roundTo } from './rounding';

export const unitSchema = z.enum(['mm', 'inch']);
export type Unit = z.infer<typeof unitSchema>;

export const MM_PER_INCH = 25.4;
export const M_PER_FT = 0.3048;
export const KG_PER_LB = 0.45359237;

export const UNIT_MARK: Record<Unit, string> = { mm: 'mm', inch: 'in' };

/** Rounded to 6 decimals, so that 3.5 inch is 88.9 and not 88.89999999999999. */
export function toMm(size: number, unit: Unit): number {
  return roundTo(unit === 'inch' ? size * MM_PER_INCH : size, 6);
}

export function fromMm(sizeMm: number, unit: Unit): number {
  return unit === 'inch' ? sizeMm / MM_PER_INCH : sizeMm;
}

export function otherUnit(unit: Unit): Unit {
  return unit === 'mm' ? 'inch' : 'mm';
}
