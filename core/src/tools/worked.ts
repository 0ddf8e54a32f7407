import { formatAmount, formatPlain } from '../numbers';
import { figureText, type Figure } from './tool-model';

/** With the digits to reach the shown result on a pocket calculator. A large sum of money keeps its cents. */
function term(value: number): string {
  return Math.abs(value) < 10_000 ? formatPlain(Number(value.toPrecision(7)), 9) : formatPlain(value, 3);
}

/** A formula with the user's numbers in it. */
export function sums(words: TemplateStringsArray, ...parts: (number | string)[]): string {
  const texts = parts.map((part) => (typeof part === 'number' ? term(part) : part));
  return words.map((word, place) => word + (texts[place] ?? '')).join('');
}

export interface FigureParts extends Pick<Figure, 'id' | 'label' | 'value' | 'unit' | 'hint'> {
  format?: (value: number) => string;
  /** The formula in words, and with the user's numbers in it. */
  words: string;
  numbers(): string;
}

export function worked({ format = formatAmount, words, numbers, ...parts }: FigureParts): Figure {
  const figure: Figure = {
    ...parts,
    text: format(parts.value),
    working: () => [words, `= ${numbers()}`, `= ${figureText(figure)}`],
  };
  return figure;
}

/** Works a result out only when all that it depends on is there. */
export function given<Values extends unknown[], Result>(
  work: (...values: Values) => Result,
  ...values: { [I in keyof Values]: NoInfer<Values[I]> | undefined }
): Result | undefined {
  return values.includes(undefined) ? undefined : work(...(values as Values));
}
