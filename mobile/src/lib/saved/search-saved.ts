import { toAscii, type CalculationFields } from '@billetwise/core';

type Searchable = Pick<CalculationFields, 'name' | 'inputs'>;

const searchTexts = new WeakMap<Searchable, string>();

/** So that "die12" finds "Die-12", and "12,5" finds "12.5". */
function squeeze(text: string): string {
  return toAscii(text)
    .toLowerCase()
    .replace(/[\s_-]+/g, '')
    .replace(/,/g, '.')
    .replace(/×/g, 'x');
}

/** Its own material, and those of the calculations that it links. */
function materialNames(inputs: object): string[] {
  return Object.entries(inputs).flatMap(([field, value]: [string, { name?: unknown; inputs?: object } | null]) => {
    if (field === 'material' && typeof value?.name === 'string') return value.name;
    return value?.inputs ? materialNames(value.inputs) : [];
  });
}

function searchText(calculation: Searchable): string {
  let text = searchTexts.get(calculation);
  if (text === undefined) {
    text = [calculation.name, ...materialNames(calculation.inputs)].map(squeeze).join(' ');
    searchTexts.set(calculation, text);
  }
  return text;
}

/** The calculations that have every typed word in their name or their material's. */
export function searchSaved<T extends Searchable>(calculations: readonly T[], query: string): readonly T[] {
  const words = query.split(/\s+/).map(squeeze).filter(Boolean);
  if (words.length === 0) return calculations;
  return calculations.filter((calculation) => {
    const text = searchText(calculation);
    return words.every((word) => text.includes(word));
  });
}
