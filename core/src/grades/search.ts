import { toAscii } from '../numbers';
import type { Alloy } from './alloy';
import { STANDARDS, type Grade } from './grade-schema';

export interface AlloyFilter {
  standard?: Alloy['standard'];
  family?: Alloy['family'];
}

/** Drops case, spacing and punctuation, so that "cw 614 n" is "cw614n". */
function squeeze(text: string): string {
  return toAscii(text)
    .toLowerCase()
    .replace(/aluminum/g, 'aluminium')
    .replace(/[\s.,:;/()_|-]/g, '');
}

/** Each tier is its names between bars, so one `includes` finds a whole name, a start or any part. */
const tiersByAlloy = new WeakMap<Alloy, string[]>();

function tiersOf(alloy: Alloy): string[] {
  let tiers = tiersByAlloy.get(alloy);
  if (!tiers) {
    const { standard = '', designation, name = '', aliases = [], equivalents = [], group = '' } = alloy;
    tiers = [
      [designation, designation.replace(/^\D+|\D+$/g, ''), standard + designation],
      [name, ...aliases, ...aliases.map((alias) => alias.replace(/^\D+/, ''))],
      equivalents.flatMap((other) => [other.designation, other.standard + other.designation]),
      [group],
    ].map((names) => `|${names.map(squeeze).join('|')}|`);
    tiersByAlloy.set(alloy, tiers);
  }
  return tiers;
}

const [DESIGNATION, NAME, EQUIVALENT, GROUP] = [0, 1, 2, 3];

/** Gives an alloy's place among the matches, lowest first, or -1 if it does not match. */
function ranker(query: string): (alloy: Alloy) => number {
  const part = squeeze(query);
  const [whole, start] = [`|${part}|`, `|${part}`];
  const words = [...new Set(query.split(/\s+/).map(squeeze))];
  const tests = [
    [DESIGNATION, whole],
    [NAME, whole],
    [DESIGNATION, start],
    [NAME, start],
    [DESIGNATION, part],
    [EQUIVALENT, whole],
    [NAME, part],
    [EQUIVALENT, part],
    [GROUP, part],
  ] as const;
  // Words in any order are for "brass naval". The "n" of "cw 614 n" would be found almost anywhere.
  const anyOrder = words.length > 1 && words.every((word) => word.length > 1);
  return (alloy) => {
    const tiers = tiersOf(alloy);
    if (tiers.some((names) => names.includes(part)))
      return tests.findIndex(([tier, text]) => tiers[tier].includes(text));
    return anyOrder && words.every((word) => tiers.some((names) => names.includes(word))) ? tests.length : -1;
  };
}

/** The items whose alloy has this designation, name, alias or equivalent. Closest first, and otherwise in their order. */
export function searchByAlloy<T>(items: readonly T[], query: string, alloyOf: (item: T) => Alloy): readonly T[] {
  if (squeeze(query) === '') return items;
  const rank = ranker(query);
  const ranks: T[][] = [];
  for (const item of items) {
    const place = rank(alloyOf(item));
    if (place >= 0) (ranks[place] ??= []).push(item);
  }
  return ranks.flat();
}

export function searchAlloys(
  alloys: readonly Alloy[],
  query: string,
  { standard, family }: AlloyFilter = {},
): readonly Alloy[] {
  const kept = alloys.filter(
    (alloy) => (!standard || alloy.standard === standard) && (!family || alloy.family === family),
  );
  return searchByAlloy(kept, query, (alloy) => alloy);
}

/** An equivalent may name a grade that the table lacks. */
export function findEquivalent(
  grades: readonly Alloy[],
  wanted: Pick<Alloy, 'standard' | 'designation'>,
): Alloy | undefined {
  return grades.find(({ standard, designation }) => standard === wanted.standard && designation === wanted.designation);
}

/** By standard, then by designation. */
export function inLibraryOrder(grades: readonly Grade[]): Grade[] {
  return [...grades].sort(
    (a, b) =>
      STANDARDS.indexOf(a.standard) - STANDARDS.indexOf(b.standard) ||
      Number(a.designation > b.designation) - Number(a.designation < b.designation),
  );
}
