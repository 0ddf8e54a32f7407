import { type DrawingResult, KG_PER_LB, M_PER_FT, MM_PER_INCH } from '@billetwise/core';
import { findPhrases, joinWords } from './phrases';
import type { Word } from './word';

/** A whole word, so that the misreading "1J08" does not give 8. */
const NUMBER = String.raw`(?<![\w.,])(\d*[.,]?\d+)`;

/** Each way of printing the figure, with what brings it to our unit. */
const KG_PER_M: [string, number][] = [
  [String.raw`${NUMBER}\s*kgs?\.?\s*/?\s*m(?![23²])`, 1],
  [String.raw`(?:kg|wt)\.?\s*/\s*m(?:tr)?[\s.:=)]+${NUMBER}`, 1],
  [String.raw`${NUMBER}\s*lbs?\.?\s*/\s*ft`, KG_PER_LB / M_PER_FT],
];
const AREA_MM2: [string, number][] = [
  [String.raw`${NUMBER}\s*(?:mm[2²]|sq\.?\s*mm)`, 1],
  [String.raw`${NUMBER}\s*cm[2²]`, 100],
  [String.raw`${NUMBER}\s*(?:in[2²]|sq\.?\s*in)`, MM_PER_INCH ** 2],
];

/** The weight and area that a catalogue prints beside a section. They are a cross-check, and never set a size. */
export function findPrintedFigures(words: Word[]): Pick<DrawingResult, 'printedKgPerM' | 'printedAreaMm2'> {
  // The lone "m" of an italic "kg/m" is wider than it is tall, and so is taken for turned text.
  const level = words.map((word) => (word.text === 'm' ? { ...word, angleDeg: 0 } : word));
  const lines = findPhrases(level).map((phrase) => joinWords(phrase).text);
  const find = (spellings: [string, number][]): number | undefined =>
    spellings
      .flatMap(([pattern, factor]) =>
        lines.map((line) => Number(new RegExp(pattern, 'i').exec(line)?.[1].replace(',', '.')) * factor),
      )
      .find((value) => value > 0);
  return { printedKgPerM: find(KG_PER_M), printedAreaMm2: find(AREA_MM2) };
}
