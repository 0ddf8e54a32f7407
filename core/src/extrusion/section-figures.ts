import { formatArea, formatNumber, fromMm, KG_PER_LB, M_PER_FT, type Unit } from '../numbers';
import type { Section } from '../sections';
import type { Figure } from '../tools';
import { sums, worked } from '../tools/worked';
import { kgPerMetre } from './weights';

function weightFigures(areaMm2: number, density: number, unit: Unit): Figure[] {
  const kgPerM = kgPerMetre(areaMm2, density);
  const kgPerFt = kgPerM * M_PER_FT;
  const metric = [
    worked({
      id: 'kgPerM',
      label: 'Weight',
      value: kgPerM,
      unit: 'kg/m',
      words: 'area × density ÷ 1000',
      numbers: () => sums`${areaMm2} mm² × ${density} g/cm³ ÷ 1000`,
    }),
    worked({
      id: 'kgPerFt',
      label: 'Per foot',
      value: kgPerFt,
      unit: 'kg/ft',
      words: `weight per metre × ${M_PER_FT}`,
      numbers: () => sums`${kgPerM} kg/m × ${M_PER_FT}`,
    }),
  ];
  if (unit === 'mm') return metric;
  const pounds = worked({
    id: 'lbPerFt',
    label: 'In pounds',
    value: kgPerFt / KG_PER_LB,
    unit: 'lb/ft',
    words: `weight per foot ÷ ${KG_PER_LB}`,
    numbers: () => sums`${kgPerFt} kg/ft ÷ ${KG_PER_LB}`,
  });
  return [...metric, pounds];
}

/** Weight per metre, area, then weight per foot. With no density there is only the area. */
export function sectionFigures({ areaMm2, areaWorking }: Section, density: number | undefined, unit: Unit): Figure[] {
  const area = {
    id: 'areaMm2',
    label: 'Area',
    value: areaMm2,
    text: formatArea(areaMm2),
    unit: 'mm²',
    working: areaWorking,
  };
  if (density === undefined) return [area];
  const [perMetre, ...perFoot] = weightFigures(areaMm2, density, unit);
  return [perMetre, area, ...perFoot];
}

export function circleFigure({ circumscribingCircle: { radius } }: Section, unit: Unit): Figure {
  return worked({
    id: 'circumscribingCircleMm',
    label: 'Circumscribing circle',
    value: 2 * radius,
    unit: 'mm',
    hint: unit === 'inch' ? `${formatNumber(fromMm(2 * radius, unit), 3)} in` : undefined,
    words: '2 × radius of the smallest circle that holds the section',
    numbers: () => sums`2 × ${radius} mm`,
  });
}
