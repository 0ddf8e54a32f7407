import { formatPlain } from '../numbers';
import type { MaterialChoice } from './material-choice';
import type { Fact } from './tool-model';

/** A fact for each label that has a text. */
export function knownFacts(texts: Record<string, string | undefined | 0>): Fact[] {
  return Object.entries(texts).flatMap(([label, text]) => (text ? [{ label, text }] : []));
}

export function densityText(density: number): string {
  return `${formatPlain(density)} g/cm³`;
}

/** "Hex 17 mm, CW614N". */
export function productName(section: { name: string }, material: MaterialChoice): string {
  return `${section.name}, ${material.name}`;
}
