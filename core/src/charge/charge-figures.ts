import { formatExactAmount, formatList, isBelow, roundTo, sum } from '../numbers';
import { moneyFigure, rateFigure } from '../quote/money';
import type { Figure } from '../tools';
import { sums, worked } from '../tools/worked';
import type { ChargeMetal } from './inputs';
import { contentOf, type Bath, type BlendMetal, type Percents } from './melt';
import type { ChargeRequest } from './read-charge';
import type { WeighedCharge } from './weigh';

/** One metal that goes into the furnace. */
export interface ChargeLine extends BlendMetal {
  figure: Figure;
}

function addUp(lines: ChargeLine[], term: (line: ChargeLine) => string): string {
  return lines.map(term).join(' + ') || '0';
}

function elementsIn(kg: number, percents: Percents): string {
  const stated = Object.entries({ ...percents, unstated: roundTo(100 - sum(Object.values(percents)), 6) });
  return stated
    .flatMap(([element, percent]) => (percent > 0 ? sums`${(kg * percent) / 100} kg ${element}` : []))
    .join(' + ');
}

/** Heaviest first, as a furnace is loaded. */
export function chargeLines(
  metals: ChargeMetal[],
  { blend, priced }: ChargeRequest,
  { metalsKg }: WeighedCharge,
): ChargeLine[] {
  const lines = blend.metals.flatMap((metal, place) => {
    const kg = metalsKg[place];
    if (kg === 0) return [];
    const hint = kg === metal.mostKg ? 'All that is on hand' : kg === metal.leastKg ? 'The least you set' : undefined;
    const figure = worked({
      id: `kg:${metals[place].id}`,
      label: metals[place].name,
      value: kg,
      format: formatExactAmount,
      unit: 'kg',
      hint,
      words: `its part of the ${priced ? 'cheapest' : 'lightest'} mix that keeps every limit, found by linear programming; it brings`,
      numbers: () => elementsIn(kg, metal.percents),
    });
    return [{ ...metal, figure }];
  });
  return lines.sort((a, b) => b.figure.value - a.figure.value);
}

function bathFigures({ kg, capacityKg = 0 }: Bath, addedKg: number, { pourOffKg, melt }: WeighedCharge): Figure[] {
  // Rounding leaves the furnace a little short of full.
  const forRoom = !isBelow(melt.loadKg, capacityKg * 0.99);
  const pourOff = worked({
    id: 'pourOffKg',
    label: 'Pour off first',
    value: pourOffKg,
    format: formatExactAmount,
    unit: 'kg',
    hint: forRoom ? 'So that the additions fit the furnace' : 'The metal on hand cannot correct the whole bath',
    words: 'bath + additions − what the furnace then holds',
    numbers: () => sums`${kg} + ${addedKg} − ${melt.loadKg}`,
  });
  const after = worked({
    id: 'meltKg',
    label: 'Bath after',
    value: melt.kg,
    unit: 'kg',
    words: 'bath − poured off + additions − burn-off',
    numbers: () => sums`${kg} − ${pourOffKg} + ${addedKg} − ${melt.burntKg}`,
  });
  return pourOffKg > 0 ? [pourOff, after] : [after];
}

export function chargeFigures(
  { blend, priced }: ChargeRequest,
  charge: WeighedCharge,
  lines: ChargeLine[],
  currency: string,
): Figure[] {
  const { melt } = charge;
  const addedKg = sum(charge.metalsKg);
  const cost = sum(lines.map(({ figure, pricePerKg }) => figure.value * pricePerKg));
  const chargedKg = (element: string): number =>
    sum(lines.map(({ figure, percents }) => (figure.value * contentOf(percents, [element])) / 100));

  const added = worked({
    id: 'addedKg',
    label: blend.bath ? 'Add' : 'Charge',
    value: addedKg,
    unit: 'kg',
    words: 'the sum of the metals',
    numbers: () => addUp(lines, ({ figure }) => sums`${figure.value}`),
  });
  const total = moneyFigure(
    {
      id: 'totalCost',
      label: 'Metal cost',
      value: cost,
      words: 'the sum of each weight × its price',
      numbers: () => addUp(lines, ({ figure, pricePerKg }) => sums`${figure.value} × ${pricePerKg}`),
    },
    currency,
  );
  const burnt =
    melt.burntKg > 0 &&
    worked({
      id: 'burntKg',
      label: 'Burn-off',
      value: melt.burntKg,
      unit: 'kg',
      hint: formatList(Object.keys(blend.burnOffPct)),
      words: 'the sum of each element charged × its burn-off',
      numbers: () =>
        Object.entries(blend.burnOffPct)
          .map(([element, percent]) => sums`${chargedKg(element)} kg ${element} × ${percent} %`)
          .join(' + '),
    });
  if (blend.bath)
    return [added, ...bathFigures(blend.bath, addedKg, charge), priced && total, burnt].filter((figure) => !!figure);

  const perKg = rateFigure(
    {
      id: 'costPerKg',
      label: 'Cost per kg',
      value: cost / melt.kg,
      words: 'metal cost ÷ (charge − burn-off)',
      numbers: () => sums`${cost} ÷ (${addedKg} − ${melt.burntKg})`,
    },
    currency,
    'kg',
  );
  return [perKg, added, total, burnt].filter((figure) => !!figure);
}
