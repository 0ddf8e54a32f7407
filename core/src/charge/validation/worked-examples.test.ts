import { describe, expect, test } from 'vitest';
import type { Aim } from '../aims';
import { blendProgramme } from '../blend';
import { runToEnd } from '../evaluate';
import { pureMetal, type ChargeInputs } from '../inputs';
import { chargeModel } from '../model';
import { cheapestAmounts, dot } from '../programme';
import blends from './blends.json';

interface Example {
  source: string;
  batchKg: number;
  limits: Record<string, { min?: number; max?: number }>;
  metals: { name: string; price: number; percents: Record<string, number>; least?: number; most?: number }[];
  cost: number;
  /** Only GLPK prints its weights. The others are those of the one optimum at the printed cost. */
  weights: Record<string, number>;
}

const decimalsOf = (printed: number) => String(printed).split('.')[1]?.length ?? 0;

function targetOf(limits: Example['limits']) {
  const { others, ...listed } = limits;
  const composition = Object.entries(listed).map(([element, range]) => ({ element, ...range, isRemainder: false }));
  return { id: 'target', designation: 'Target', density: 8.5, composition, othersMax: others?.max };
}

describe.each(blends as unknown as Example[])('$source', ({ batchKg, limits, metals, cost, weights }) => {
  test('the optimum agrees to the last printed digit', () => {
    const aims = Object.entries(limits).flatMap(([label, range]) =>
      Object.entries(range).map(
        ([side, percent]) => ({ limit: { kind: 'element', label, elements: [label] }, side, percent }) as Aim,
      ),
    );
    const offered = metals.map(({ price, percents, least = 0, most = Infinity }) => ({
      percents,
      pricePerKg: price,
      leastKg: least,
      mostKg: most,
    }));
    const kg = runToEnd(cheapestAmounts(blendProgramme({ heatKg: batchKg, burnOffPct: {}, metals: offered }, aims)))!;

    expect(
      dot(
        kg,
        metals.map(({ price }) => price),
      ),
    ).toBeCloseTo(cost, decimalsOf(cost));
    metals.forEach(({ name }, place) =>
      expect(kg[place], name).toBeCloseTo(weights[name] ?? 0, name in weights ? decimalsOf(weights[name]) : 6),
    );
  });

  test('the tool’s rounded weights cost within 0.02 % of it', () => {
    const rawEntries = Object.fromEntries(
      metals.flatMap((metal) =>
        (['price', 'least', 'most'] as const).map((kind) => [`${kind}:${metal.name}`, String(metal[kind] ?? '')]),
      ),
    );
    const { figures } = chargeModel.evaluate({
      ...chargeModel.blank('mm'),
      target: targetOf(limits),
      metals: metals.map(({ name, percents }) => ({ id: name, name, percents })),
      rawEntries: { ...rawEntries, heatKg: String(batchKg) },
    });
    expect(Math.abs(figures.find(({ id }) => id === 'totalCost')!.value / cost - 1)).toBeLessThan(2e-4);
  });
});

test.each([
  {
    source: 'https://www.univerkov.com/a-piece-of-copper-and-zinc-alloy-weighing-48-kg-contains-55-copper/',
    bathKg: 48,
    element: 'Cu',
    rest: 'Zn',
    from: 55,
    to: 60,
    add: 6,
  },
  { source: 'https://takshzila.com/mixtures/', bathKg: 3, element: 'Zn', rest: 'Cu', from: 80, to: 90, add: 3 },
])('a correction: $source', ({ bathKg, element, rest, from, to, add }) => {
  const target = targetOf({ [element]: { min: to, max: to } });
  const inputs: ChargeInputs = {
    ...chargeModel.blank('mm'),
    job: 'correct',
    target: { ...target, composition: [...target.composition, { element: rest, isRemainder: true }] },
    metals: ['Cu', 'Zn'].map(pureMetal),
    rawEntries: { bathKg: String(bathKg), [`bath:${element}`]: String(from) },
  };
  const values = Object.fromEntries(chargeModel.evaluate(inputs).figures.map(({ id, value }) => [id, value]));
  expect(values).toEqual({ addedKg: add, [`kg:${element}`]: add, meltKg: bathKg + add });
});
