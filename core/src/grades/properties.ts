import { formatPlain } from '../numbers';
import { isUnconfirmed, type Alloy, type ConfirmableField } from './alloy';

interface AlloyProperty {
  label: string;
  /** With its unit, or "not given". */
  text: string;
  given: boolean;
  unconfirmed: boolean;
}

function withUnit(value: number | { min?: number; max?: number } | undefined, unit: string): string | undefined {
  if (value === undefined) return undefined;
  const { min, max } = typeof value === 'number' ? { min: value, max: value } : value;
  const ends = [...new Set([min, max])].flatMap((end) => (end === undefined ? [] : formatPlain(end)));
  return `${max === undefined ? '≥ ' : min === undefined ? '≤ ' : ''}${ends.join('–')} ${unit}`;
}

export function alloyProperties(alloy: Alloy): AlloyProperty[] {
  const rows: [string, ConfirmableField, string | undefined][] = [
    ['Density', 'density', withUnit(alloy.density, 'g/cm³')],
    ['Liquidus', 'liquidusC', withUnit(alloy.liquidusC, '°C')],
    ['Hardness', 'hardness', alloy.hardness],
    ['Tensile strength', 'tensileMPa', withUnit(alloy.tensileMPa, 'MPa')],
    ['Extrusion temperature', 'extrusionTempC', withUnit(alloy.extrusionTempC, '°C')],
    ['Annealing temperature', 'annealTempC', withUnit(alloy.annealTempC, '°C')],
  ];
  return rows.map(([label, field, text]) => ({
    label,
    text: text ?? 'not given',
    given: text !== undefined,
    unconfirmed: text !== undefined && isUnconfirmed(alloy, field),
  }));
}
