import { circleArea } from '../geometry';
import { formatNumber, M_PER_FT } from '../numbers';
import type { Figure } from '../tools';
import { sums, worked } from '../tools/worked';

export function usableWeight(billetKg: number, discardPercent: number): Figure {
  return worked({
    id: 'usableKg',
    label: 'Usable weight',
    value: billetKg * (1 - discardPercent / 100),
    unit: 'kg',
    words: 'billet weight × (1 − discard and skin)',
    numbers: () => sums`${billetKg} kg × (1 − ${discardPercent} %)`,
  });
}

export function lengthPerBillet(usableKg: number, kgPerM: number): Figure {
  return worked({
    id: 'lengthPerBilletM',
    label: 'Length per billet',
    value: usableKg / kgPerM,
    unit: 'm',
    words: 'usable weight ÷ weight per metre',
    numbers: () => sums`${usableKg} kg ÷ ${kgPerM} kg/m`,
  });
}

export function lengthPerCavity(perBilletM: number, cavities: number): Figure {
  return worked({
    id: 'lengthPerCavityM',
    label: 'Length per cavity',
    value: perBilletM / cavities,
    unit: 'm',
    words: 'length per billet ÷ cavities',
    numbers: () => sums`${perBilletM} m ÷ ${cavities}`,
  });
}

/** A length in metres, followed by the same in feet and in millimetres. */
export function inEveryUnit(metres: Figure): Figure[] {
  const { id, label, value } = metres;
  const converted = (suffix: string, factor: number, step: string): Figure =>
    worked({
      id: id.replace(/M$/, suffix),
      label,
      value: value * factor,
      unit: suffix.toLowerCase(),
      words: `${label.toLowerCase()} in metres ${step}`,
      numbers: () => sums`${value} m ${step}`,
    });
  return [metres, converted('Ft', 1 / M_PER_FT, `÷ ${M_PER_FT}`), converted('Mm', 1000, '× 1000')];
}

/** `bore` is the container or, where none is given, the billet. */
export function extrusionRatio(
  bore: 'billet' | 'container',
  diameterMm: number,
  areaMm2: number,
  cavities: number,
): Figure {
  return worked({
    id: 'extrusionRatio',
    label: 'Extrusion ratio',
    value: circleArea(diameterMm) / (cavities * areaMm2),
    format: (ratio) => formatNumber(ratio, 2),
    unit: '',
    hint: `On the ${bore}`,
    words: `π/4 × ${bore} diameter² ÷ (cavities × area)`,
    numbers: () => sums`π/4 × ${diameterMm}² ÷ (${cavities} × ${areaMm2})`,
  });
}
