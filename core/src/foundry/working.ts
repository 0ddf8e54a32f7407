import { term } from '../extrusion/worked';
import { formatPlain } from '../numbers';
import type { Fact } from '../tools';

/** A large sum of money keeps its cents. */
function printed(value: number): string {
  return Math.abs(value) < 10_000 ? term(value) : formatPlain(value, 3);
}

/** A formula with each of its numbers printed as a term. */
export function sums(words: TemplateStringsArray, ...parts: (number | string)[]): string {
  const texts = parts.map((part) => (typeof part === 'number' ? printed(part) : part));
  return words.map((word, place) => word + (texts[place] ?? '')).join('');
}

/** A fact for each label that has a text. */
export function knownFacts(texts: Record<string, string | undefined | 0>): Fact[] {
  return Object.entries(texts).flatMap(([label, text]) => (text ? [{ label, text }] : []));
}
