import { formatPlain, sum } from '../numbers';

/** Percent by weight, by element symbol. What they leave of 100 is metal of no stated kind. */
export type Percents = Readonly<Record<string, number>>;

export interface BlendMetal {
  percents: Percents;
  pricePerKg: number;
  leastKg: number;
  mostKg: number;
}

export interface Bath {
  kg: number;
  percents: Percents;
  capacityKg?: number;
}

/** Metals to make a heat of a set weight from, or to add to a bath. */
export type Blend = { metals: BlendMetal[]; burnOffPct: Percents } & (
  { heatKg: number; bath?: undefined } | { bath: Bath; heatKg?: undefined }
);

export interface Weights {
  /** In the order of the blend's metals. */
  metalsKg: number[];
  pourOffKg: number;
}

export interface Melt {
  /** All that goes into the furnace, with what stays of the bath. */
  loadKg: number;
  burntKg: number;
  kg: number;
  percents: Percents;
}

/** "Cu 58, Zn 38.5, Pb 3", largest first. */
export function percentsText(percents: Percents, decimals = 2): string {
  const largestFirst = Object.keys(percents).sort((a, b) => percents[b] - percents[a] || (a < b ? -1 : 1));
  return largestFirst.map((element) => `${element}\u00a0${formatPlain(percents[element], decimals)}`).join(', ');
}

export function contentOf(percents: Percents, elements: readonly string[], burnOffPct: Percents = {}): number {
  return elements.reduce(
    (total, element) => total + (percents[element] ?? 0) * (1 - (burnOffPct[element] ?? 0) / 100),
    0,
  );
}

export function burntShare(percents: Percents, burnOffPct: Percents): number {
  return sum(Object.entries(burnOffPct).map(([element, burnt]) => ((percents[element] ?? 0) * burnt) / 10_000));
}

/** Burn-off takes from the metals alone: a bath was measured after its own. */
export function meltOf({ metals, burnOffPct, bath }: Blend, { metalsKg, pourOffKg }: Weights): Melt {
  const lots = metals
    .map(({ percents }, place) => ({ percents, kg: metalsKg[place], burnOffPct }))
    .filter(({ kg }) => kg > 0);
  if (bath) lots.unshift({ percents: bath.percents, kg: bath.kg - pourOffKg, burnOffPct: {} });

  const loadKg = sum(lots.map((lot) => lot.kg));
  const burntKg = sum(lots.map((lot) => lot.kg * burntShare(lot.percents, lot.burnOffPct)));
  const kg = loadKg - burntKg;
  const percents: Record<string, number> = {};
  for (const lot of lots) {
    for (const element of Object.keys(lot.percents)) {
      percents[element] = (percents[element] ?? 0) + (lot.kg * contentOf(lot.percents, [element], lot.burnOffPct)) / kg;
    }
  }
  return { loadKg, burntKg, kg, percents };
}
