/** Far above what binary arithmetic leaves behind, and far below anything a plant can measure. */
function dustOf(value: number): number {
  return Math.max(1e-9, Math.abs(value) * 1e-12);
}

export function roundTo(value: number, decimals: number): number {
  const scaled = Math.abs(value) * 10 ** decimals;
  // A half goes away from zero, as on paper, even where it is stored a hair short (1.005).
  const rounded = Math.round(scaled * (1 + 4 * Number.EPSILON)) / 10 ** decimals;
  return value < 0 && rounded !== 0 ? -rounded : rounded;
}

export function ceilCount(value: number): number {
  return Math.ceil(value - dustOf(value)) + 0; // Adding 0 turns -0 into 0.
}

export function floorCount(value: number): number {
  return Math.floor(value + dustOf(value));
}

/** Sizes are kept to 6 decimals, so 66-2/3 mm is stored a hair long, and 45 of them must still make 3000. */
export function piecesIn(lengthMm: number, pieceMm: number): number {
  const nearest = Math.round(lengthMm / pieceMm);
  return isAbove(pieceMm, roundTo(lengthMm / Math.max(1, nearest), 6)) ? floorCount(lengthMm / pieceMm) : nearest;
}

export function isAbove(value: number, limit: number): boolean {
  return value > limit + dustOf(limit);
}

export function isBelow(value: number, limit: number): boolean {
  return value < limit - dustOf(limit);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
