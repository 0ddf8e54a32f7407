import { gradeLimits, type Chemistry, type GradeLimit } from '../grades';
import { isAbove, isBelow } from '../numbers';
import { contentOf, type Blend } from './melt';

/** One side of a grade's limit, moved in by the margin. */
export interface Aim {
  limit: Pick<GradeLimit, 'kind' | 'label' | 'elements'>;
  side: 'min' | 'max';
  percent: number;
}

function widthOf(limit: GradeLimit, target: Chemistry): number {
  // A range whose minimum alone counts a partner, as Cu+Ni in cast bronzes, comes as two limits.
  const row =
    limit.kind === 'element' ? target.composition?.find(({ element }) => element === limit.elements[0]) : undefined;
  const { min = 0, max } = row ?? limit;
  // With no maximum, the nearer of 0 and 100 closes the range.
  return max === undefined ? Math.min(min, 100 - min) : max - min;
}

export function aimsFor(target: Chemistry, { metals, bath }: Blend, marginPct: number): Aim[] {
  const present = [...new Set([...metals, ...(bath ? [bath] : [])].flatMap(({ percents }) => Object.keys(percents)))];
  return gradeLimits(target, present).flatMap((limit) => {
    const { kind, elements, min = 0, max = 100 } = limit;
    const inMetal = elements.some((element) => present.includes(element));
    if (kind === 'remainder' && !inMetal) return [];

    const margin = kind === 'remainder' ? 0 : (widthOf(limit, target) * marginPct) / 100;
    // Metal is not spent on moving an element that the bath already has within its limit.
    const now = bath && contentOf(bath.percents, elements);
    const settled = now === undefined || isBelow(now, min) || isAbove(now, max) ? [] : [now];

    const aims: Aim[] = [];
    if (min > 0) aims.push({ limit, side: 'min', percent: Math.min(min + margin, ...settled) });
    if (max < 100 && inMetal) aims.push({ limit, side: 'max', percent: Math.max(max - margin, ...settled) });
    return aims;
  });
}
