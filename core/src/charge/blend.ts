import type { Aim } from './aims';
import { burntShare, contentOf, type Bath, type Blend } from './melt';
import type { Column, Programme, Rule } from './programme';

/** Prices are scaled to at most 1, so at this cost metal is poured off only when no additions can do without. */
const POUR_OFF_COST = 1e4;
/** Keeping less than the rest of the bath would be a new heat, not a correction. */
const MOST_POURED_SHARE = 0.99;
/** Among metals that cost nothing, the lightest addition wins. */
const LEAST_COST = 1e-7;

/** The share of each metal that reaches the melt. */
export function keptShares({ metals, burnOffPct }: Blend): number[] {
  return metals.map(({ percents }) => 1 - burntShare(percents, burnOffPct));
}

function metalColumns({ metals }: Blend): Column[] {
  const dearest = Math.max(...metals.map(({ pricePerKg }) => pricePerKg)) || 1;
  return metals.map(({ pricePerKg, leastKg, mostKg }) => ({
    cost: Math.max(pricePerKg / dearest, LEAST_COST),
    least: leastKg,
    most: mostKg,
  }));
}

/** content ÷ melt ≤ aim is made linear as content − aim × melt ≤ 0. */
function aimRule({ metals, burnOffPct, bath }: Blend, shares: number[], { limit, side, percent }: Aim): Rule {
  const sign = side === 'max' ? 1 : -1;
  const weights = metals.map(
    ({ percents }, place) => sign * (contentOf(percents, limit.elements, burnOffPct) - percent * shares[place]),
  );
  if (!bath) return { weights, most: 0 };
  const excess = sign * (contentOf(bath.percents, limit.elements) - percent);
  return { weights: [...weights, -excess], most: -excess * bath.kg };
}

function correction(columns: Column[], rules: Rule[], { kg, capacityKg }: Bath): Programme {
  const fits = capacityKg === undefined ? [] : [{ weights: [...columns.map(() => 1), -1], most: capacityKg - kg }];
  const pourOff = { cost: POUR_OFF_COST, least: 0, most: capacityKg === undefined ? 0 : kg * MOST_POURED_SHARE };
  return { columns: [...columns, pourOff], rules: [...rules, ...fits], size: kg };
}

/**
 * A column for each metal, then one for what is poured off a bath. A rule for each aim, then those on the weight: the
 * heat's, or the furnace's capacity.
 */
export function blendProgramme(blend: Blend, aims: readonly Aim[]): Programme {
  const shares = keptShares(blend);
  const columns = metalColumns(blend);
  const rules = aims.map((aim) => aimRule(blend, shares, aim));
  if (blend.bath) return correction(columns, rules, blend.bath);
  const weighs = [1, -1].map((sign) => ({ weights: shares.map((share) => sign * share), most: sign * blend.heatKg }));
  return { columns, rules: [...rules, ...weighs], size: blend.heatKg };
}
