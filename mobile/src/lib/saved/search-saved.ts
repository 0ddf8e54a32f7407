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

function searchText(calculation: Searchable): string {
  let text = searchTexts.get(calculation);
  if (text === undefined) {
    const material = calculation.inputs.material as { name?: unknown } | null | undefined;
    text = `${squeeze(calculation.name)} ${typeof material?.name === 'string' ? squeeze(material.name) : ''}`;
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
