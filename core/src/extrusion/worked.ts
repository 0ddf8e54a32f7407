import { formatAmount, formatPlain } from '../numbers';
import { figureText, type Figure } from '../tools';

/** A number inside a formula, with the digits to reach the shown result on a pocket calculator. */
export function term(value: number): string {
  return formatPlain(Number(value.toPrecision(7)), 9);
}

interface FigureParts extends Pick<Figure, 'id' | 'label' | 'value' | 'unit' | 'hint'> {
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
