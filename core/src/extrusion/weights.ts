import { circleArea } from '../geometry';

/** Density is in g/cm³ throughout. */
export function kgPerMetre(areaMm2: number, density: number): number {
  return (areaMm2 * density) / 1000;
}

/** The weight of a billet or of a mould's log. */
export function cylinderKg(diameterMm: number, lengthMm: number, density: number): number {
  return (kgPerMetre(circleArea(diameterMm), density) * lengthMm) / 1000;
}
