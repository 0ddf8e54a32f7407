/** Percent by weight. A single value has both ends the same. */
export interface Content {
  min: number;
  max: number;
}

export interface Measurement extends Content {
  /** `under` is "<0.005", which counts as 0 in a total. `balance` is 100 minus the rest. */
  kind: 'measured' | 'under' | 'balance';
}

/** What was measured, by element symbol. */
export type AlloyReading = ReadonlyMap<string, Measurement>;

export function readingOfPercents(percents: Readonly<Record<string, number>>): AlloyReading {
  return new Map(
    Object.entries(percents).map(([element, percent]) => [element, { kind: 'measured', min: percent, max: percent }]),
  );
}

/** An element that was not measured counts as 0. So does one given as "<0.005", unless it is the limit's `own`. */
export function totalContent(reading: AlloyReading, elements: readonly string[], own?: string): Content {
  const total = { min: 0, max: 0 };
  for (const element of elements) {
    const found = reading.get(element);
    if (!found || (found.kind === 'under' && element !== own)) continue;
    total.min += found.min;
    total.max += found.max;
  }
  return total;
}

/** 100 minus everything measured but these elements. */
export function contentByDifference(reading: AlloyReading, elements: readonly string[]): Content {
  const rest = [...reading.keys()].filter((element) => !elements.includes(element));
  const { min, max } = totalContent(reading, rest);
  return { min: Math.max(0, 100 - max), max: Math.max(0, 100 - min) };
}
