import { formatContent, type Chemistry } from '../grades';
import { formatAmount, formatList, isAbove, isBelow } from '../numbers';
import { aimsFor, type Aim } from './aims';
import { blendProgramme, keptShares } from './blend';
import type { Blend } from './melt';
import { cheapestAmounts, dot } from './programme';

function* canMeet(blend: Blend, aims: Aim[]): Generator<void, boolean> {
  return (yield* cheapestAmounts(blendProgramme(blend, aims))) !== undefined;
}

function aimText({ limit: { kind, label, elements }, side, percent }: Aim): string {
  const name = kind === 'others' ? `${label} (${elements.join(', ')})` : label;
  return `${name} ${side === 'min' ? 'at least' : 'at most'} ${formatContent(percent)} %`;
}

function weightObstacle(blend: Blend): string | undefined {
  if (blend.bath) return undefined;
  const [leastKg, mostKg] = (['leastKg', 'mostKg'] as const).map((bound) =>
    dot(
      keptShares(blend),
      blend.metals.map((metal) => metal[bound]),
    ),
  );
  if (isAbove(leastKg, blend.heatKg)) {
    return `The least weights alone melt to ${formatAmount(leastKg)} kg. Lower one, or raise the heat weight.`;
  }
  if (isBelow(mostKg, blend.heatKg)) {
    return `All the metal on hand melts to ${formatAmount(mostKg)} kg. Add a metal, or lower the heat weight.`;
  }
  return undefined;
}

/** Drops each aim that the clash does not need. A remainder goes first, as it only restates the others. */
function* clashAmong(blend: Blend, aims: Aim[]): Generator<void, Aim[]> {
  const stated = ({ limit }: Aim): number => Number(limit.kind !== 'remainder');
  let clash = aims;
  for (const aim of [...aims].sort((a, b) => stated(a) - stated(b))) {
    const rest = clash.filter((other) => other !== aim);
    if (!(yield* canMeet(blend, rest))) clash = rest;
  }
  return clash;
}

/** Why no charge meets these aims, and what to do about it. */
export function* findObstacle(blend: Blend, target: Chemistry, withMargin: Aim[]): Generator<void, string> {
  const weight = weightObstacle(blend);
  if (weight) return weight;

  const bare = aimsFor(target, blend, 0);
  const marginAtFault = yield* canMeet(blend, bare);
  const aims = marginAtFault ? withMargin : bare;

  const alone: Aim[] = [];
  for (const aim of aims) {
    if (aim.limit.kind !== 'remainder' && !(yield* canMeet(blend, [aim]))) alone.push(aim);
  }
  const unmet = alone.length > 0 ? alone : yield* clashAmong(blend, aims);
  const verdict = `${formatList(unmet.map(aimText))} cannot be met${alone.length === 0 && unmet.length > 1 ? ' together' : ''}`;
  if (marginAtFault) return `${verdict} with these metals. The grade’s own limits can: lower the margin.`;
  if (blend.bath?.capacityKg && (yield* canMeet({ ...blend, bath: { ...blend.bath, capacityKg: undefined } }, aims))) {
    return `${verdict} in this furnace without pouring off nearly all of the bath. Start a new heat.`;
  }
  const wanted = unmet.map(
    ({ limit, side }) => `${side === 'min' ? 'more' : 'less'} ${limit.kind === 'others' ? 'of those' : limit.label}`,
  );
  const bounded = blend.metals.some(({ leastKg, mostKg }) => leastKg > 0 || mostKg < Infinity);
  return `${verdict} with these metals. ${bounded ? 'Ease a least or a most, or add' : 'Add'} a metal that has ${wanted.join(' or ')}.`;
}
