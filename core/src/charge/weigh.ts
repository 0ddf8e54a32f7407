import { checkGrade, readingOfPercents, type GradeCheck, type LimitCheck } from '../finder';
import { limitTable, type Chemistry } from '../grades';
import { amountDecimals, clamp, formatPlain, isAbove, roundTo } from '../numbers';
import type { Aim } from './aims';
import { blendProgramme, keptShares } from './blend';
import { meltOf, type Blend, type Melt, type Percents, type Weights } from './melt';
import { cheapestAmounts, dot, type Column, type Programme } from './programme';

/** A charge at the weights that the user sees, and what the finder makes of the composition that they see. */
export interface WeighedCharge extends Weights {
  melt: Melt;
  check: GradeCheck<Chemistry>;
}

interface Trial {
  charge: WeighedCharge;
  failures: LimitCheck[];
  overfills: boolean;
}

const CONTENT_DECIMALS = 3;
const MOST_RETRIES = 8;

function isFree(kg: number, { least, most }: Column): boolean {
  return isAbove(kg, least) && isAbove(most, kg);
}

function checkContents(percents: Percents, target: Chemistry): GradeCheck<Chemistry> {
  const { named, remainder } = limitTable(target);
  const absent = [...named].filter((element) => element !== remainder?.elements[0]).map((element) => [element, 0]);
  return checkGrade(readingOfPercents({ ...Object.fromEntries(absent), ...percents }), target);
}

/** A typed least or most stays as typed. In a heat, the largest of the other weights makes up the total. */
function roundAmounts(blend: Blend, columns: Column[], amounts: number[], extraDecimals: number): number[] {
  const round = (kg: number, column: Column): number =>
    clamp(roundTo(kg, isFree(kg, column) ? amountDecimals(kg) + extraDecimals : 6), column.least, column.most);
  const rounded = amounts.map((kg, place) => round(kg, columns[place]));
  const largestKg = Math.max(...amounts.filter((kg, place) => isFree(kg, columns[place])));
  const largest = amounts.indexOf(largestKg);
  if (!blend.bath && largest >= 0) {
    const shares = keptShares(blend);
    rounded[largest] = round(
      rounded[largest] + (blend.heatKg - dot(shares, rounded)) / shares[largest],
      columns[largest],
    );
  }
  return rounded;
}

function tryAmounts(blend: Blend, target: Chemistry, amounts: number[]): Trial {
  const weights = { metalsKg: amounts.slice(0, blend.metals.length), pourOffKg: amounts[blend.metals.length] ?? 0 };
  const melt = meltOf(blend, weights);
  const shown = Object.entries(melt.percents).map(([element, percent]) => [
    element,
    Number(formatPlain(percent, CONTENT_DECIMALS)),
  ]);
  const check = checkContents(Object.fromEntries(shown), target);
  return {
    charge: { ...weights, melt, check },
    failures: [...check.failures, ...checkContents(melt.percents, target).failures],
    overfills: isAbove(melt.loadKg, blend.bath?.capacityKg ?? Infinity),
  };
}

/** Moves in each rule that rounding broke, by as much as rounding can move it. */
function tighten(
  programme: Programme,
  aims: Aim[],
  amounts: number[],
  { charge, failures, overfills }: Trial,
): Programme {
  const halfSteps = amounts.map((kg, place) =>
    isFree(kg, programme.columns[place]) ? 0.5 / 10 ** amountDecimals(kg) : 0,
  );
  const rules = programme.rules.map((rule, row) => {
    const aim: Aim | undefined = aims[row];
    const broken = aim
      ? failures.some(({ limit, over }) => limit.label === aim.limit.label && over > 0 === (aim.side === 'max'))
      : overfills;
    if (!broken) return rule;
    // The contents in a sum are each rounded before the finder adds them.
    const inSum = aim && aim.limit.elements.length > 1 ? Math.min(10 ** -CONTENT_DECIMALS, aim.percent / 100) : 0;
    return { ...rule, most: rule.most - dot(rule.weights.map(Math.abs), halfSteps) - inSum * charge.melt.kg };
  });
  return { ...programme, rules };
}

/** The cheapest charge lies on its limits, where rounding can tip it over, so each rounding is put to the finder. */
export function* weighCharge(blend: Blend, target: Chemistry, aims: Aim[]): Generator<void, WeighedCharge | undefined> {
  let programme = blendProgramme(blend, aims);
  const exact = yield* cheapestAmounts(programme);
  if (!exact) return undefined;

  let amounts: number[] | undefined = exact;
  for (let retry = 0; amounts && retry < MOST_RETRIES; retry++) {
    const trial = tryAmounts(blend, target, roundAmounts(blend, programme.columns, amounts, 0));
    if (trial.failures.length === 0 && !trial.overfills) return trial.charge;
    programme = tighten(programme, aims, amounts, trial);
    amounts = yield* cheapestAmounts(programme);
  }

  // Limits that leave no room, such as exactly 30 %, need finer weights, and are met to the digits shown.
  return [0, 2, 4]
    .map((extraDecimals) => tryAmounts(blend, target, roundAmounts(blend, programme.columns, exact, extraDecimals)))
    .find(({ charge, overfills }) => charge.check.failures.length === 0 && !overfills)?.charge;
}
