import { clamp, formatPlain, roundTo, sum } from '../numbers';
import type { Chemistry } from './alloy';
import type { CompositionRow } from './limit-schema';

/** A least and a most, in percent by weight, on the sum of some elements. Every limit of a grade has this form. */
export interface GradeLimit {
  /** A `remainder` has the range that the other limits leave, and `others` covers the elements that are not listed. */
  kind: 'element' | 'sum' | 'remainder' | 'others';
  /** "Pb", "Cu+Ag", "Others". */
  label: string;
  /** An element's or a remainder's own symbol comes first. */
  elements: readonly string[];
  min?: number;
  max?: number;
  /** The app worked these figures out: the grade does not state them. */
  implied?: boolean;
}

interface LimitTable {
  /** All but the limit on others. */
  listed: GradeLimit[];
  others: GradeLimit;
  /** Every element that a listed limit names. */
  named: Set<string>;
  remainder?: GradeLimit;
}

/** With no cap, a brass of 36 % zinc would meet a copper whose grade never mentions zinc. */
const IMPLIED_OTHERS_MAX = 1.5;

function limitOn(kind: GradeLimit['kind'], elements: string[], min?: number, max?: number): GradeLimit {
  return { kind, label: elements.join('+'), elements, min, max, implied: kind === 'remainder' };
}

function limitsOfRow({
  element,
  min,
  max,
  isRemainder,
  includes = [],
  minIncludes = [],
}: CompositionRow): GradeLimit[] {
  const elements = [element, ...includes];
  if (isRemainder) return [limitOn('remainder', elements)];
  if (min === undefined || minIncludes.length === 0) return [limitOn('element', elements, min, max)];
  const least = limitOn('element', [...new Set([...elements, ...minIncludes])], min);
  return max === undefined ? [least] : [least, limitOn('element', elements, undefined, max)];
}

/** The least or the most that these limits let their elements total, counting no element twice toward a least. */
function totalAllowed(limits: GradeLimit[], side: 'min' | 'max'): number {
  const open = side === 'min' ? 0 : Infinity;
  const alone = (element: string): number =>
    limits.find((limit) => limit.label === element && limit[side] !== undefined)?.[side] ?? open;
  const left = new Set(limits.flatMap((limit) => limit.elements));
  let total = 0;
  for (const { elements, [side]: bound } of limits) {
    if (elements.length === 1 || bound === undefined) continue;
    const fresh = elements.filter((element) => left.has(element));
    if (side === 'min' && fresh.length < elements.length) continue;
    total += Math[side === 'min' ? 'max' : 'min'](bound, sum(fresh.map(alone)));
    fresh.forEach((element) => left.delete(element));
  }
  return total + sum([...left].map(alone));
}

function leftOf100(total: number): number {
  return roundTo(clamp(100 - total, 0, 100), 8);
}

function buildTable({ composition = [], sumLimits = [], othersMax }: Chemistry): LimitTable {
  const listed = [
    ...composition.flatMap(limitsOfRow),
    ...sumLimits.map(({ elements, min, max }) => limitOn('sum', elements, min, max)),
  ];
  const remainder = listed.find((limit) => limit.kind === 'remainder');
  const rest = listed.filter((limit) => !remainder || !limit.elements.includes(remainder.elements[0]));
  const room = leftOf100(totalAllowed(rest, 'min'));
  const mostOthers = othersMax ?? Math.min(room, IMPLIED_OTHERS_MAX);
  if (remainder) {
    remainder.min = leftOf100(totalAllowed(rest, 'max') + mostOthers);
    remainder.max = room;
  }
  const others = { ...limitOn('others', [], undefined, mostOthers), label: 'Others', implied: othersMax === undefined };
  return { listed, others, remainder, named: new Set(listed.flatMap((limit) => limit.elements)) };
}

/** The finder asks for every grade's limits on every keystroke. */
const tables = new WeakMap<Chemistry, LimitTable>();

export function limitTable(alloy: Chemistry): LimitTable {
  let table = tables.get(alloy);
  if (!table) tables.set(alloy, (table = buildTable(alloy)));
  return table;
}

/** Every limit of a grade. The last is on the others: those of the `present` elements that the grade does not list. */
export function gradeLimits(alloy: Chemistry, present: readonly string[] = []): GradeLimit[] {
  const { listed, others, named } = limitTable(alloy);
  const elements = present.filter((element) => !named.has(element) && !alloy.othersExclude?.includes(element));
  return [...listed, { ...others, elements }];
}

/** The limits as the grade states them, for its composition table. */
export function statedLimits(alloy: Chemistry): GradeLimit[] {
  const { listed, others } = limitTable(alloy);
  return others.implied ? listed : [...listed, others];
}

/** A content in percent, with at least one decimal: "3.0", "0.005". */
export function formatContent(percent: number): string {
  const text = formatPlain(roundTo(percent, 9), 6);
  return text.includes('.') ? text : `${text}.0`;
}

/** "57.0–59.0", or one figure where the two ends are the same. */
export function formatContentRange(min: number, max: number): string {
  const [from, to] = [formatContent(min), formatContent(max)];
  return from === to ? from : `${from}–${to}`;
}

/** As a standard prints it: "57.0–59.0", "≤ 0.3", "≥ 99.9" or "Rem.". */
export function limitText({ kind, min, max }: Pick<GradeLimit, 'kind' | 'min' | 'max'>): string {
  if (kind === 'remainder') return 'Rem.';
  if (max === undefined) return `≥ ${formatContent(min ?? 0)}`;
  return min ? formatContentRange(min, max) : `≤ ${formatContent(max)}`;
}
