import { circleArea } from '../geometry';
import type { Figure } from '../tools';
import { sums, worked } from '../tools/worked';

/** Density is in g/cm³ throughout. */
export function kgPerMetre(areaMm2: number, density: number): number {
  return (areaMm2 * density) / 1000;
}

/** The weight of a billet or of a mould's log. */
export function cylinderWeight(
  name: 'Billet' | 'Mould',
  diameterMm: number,
  lengthMm: number,
  density: number,
): Figure {
  const noun = name.toLowerCase();
  return worked({
    id: `${noun}Kg`,
    label: `${name} weight`,
    value: (kgPerMetre(circleArea(diameterMm), density) * lengthMm) / 1000,
    unit: 'kg',
    hint: name === 'Mould' ? 'Of metal in one mould' : undefined,
    words: `π/4 × ${noun} diameter² × ${noun} length × density ÷ 1,000,000`,
    numbers: () => sums`π/4 × ${diameterMm}² × ${lengthMm} × ${density} ÷ 1,000,000`,
  });
}
