import * as z from 'zod';
import { calculatorModel, type CalculatorInputs } from '../extrusion';
import {
  entriesSchema,
  formatExactAmount,
  formatCount,
  formatSize,
  parseCount,
  parseNumber,
  parseWeight,
  type EntryReader,
  type Parsed,
} from '../numbers';

export const quantityEntriesSchema = entriesSchema.extend({ basis: z.enum(['kg', 'metres', 'pieces']) });
export type QuantityEntries = z.infer<typeof quantityEntriesSchema>;

/** How much the customer wants. What was not typed is there once the section's weight per metre is. */
export interface Quantity {
  kg?: number;
  metres?: number;
  pieces?: number;
  pieceLengthMm?: number;
}

export function parseMetres(text: string): Parsed {
  return parseNumber(text, { noun: 'length', mark: /(m|mtrs?|met(re|er)s?)\.?$/i });
}

export function readQuantity(reader: EntryReader, { basis }: QuantityEntries, kgPerM: number | undefined): Quantity {
  if (basis === 'kg') {
    const kg = reader.number('orderKg', parseWeight, { need: 'Order weight' });
    return { kg, metres: kg && kgPerM && kg / kgPerM };
  }
  if (basis === 'metres') {
    const metres = reader.number('orderMetres', parseMetres, { need: 'Order length' });
    return { metres, kg: metres && kgPerM && metres * kgPerM };
  }
  const pieces = reader.number('pieces', parseCount, { need: 'Pieces' });
  const pieceLengthMm = reader.size('pieceLength', { need: 'Piece length' });
  const metres = pieces && pieceLengthMm && (pieces * pieceLengthMm) / 1000;
  return { pieces, pieceLengthMm, metres, kg: metres && kgPerM && metres * kgPerM };
}

/** In the terms in which it was ordered: "10,000 kg", "500 × 3000 mm". */
export function quantityText(
  { basis, unit }: QuantityEntries,
  { kg, metres, pieces, pieceLengthMm }: Quantity,
): string | undefined {
  if (basis === 'kg') return kg ? `${formatExactAmount(kg)} kg` : undefined;
  if (basis === 'metres') return metres ? `${formatExactAmount(metres)} m` : undefined;
  return pieces && pieceLengthMm ? `${formatCount(pieces)} × ${formatSize(pieceLengthMm, unit)}` : undefined;
}

/** A lot of cut bars in the Calculator is the quantity, so it need not be typed again. */
export function withCutBars<I extends QuantityEntries>(inputs: I, section: CalculatorInputs): I {
  const { pieces, barLengthMm } = calculatorModel.evaluate(section);
  if (!pieces || !barLengthMm) return inputs;
  const before = section.typedBefore?.barLength;
  return {
    ...inputs,
    basis: 'pieces',
    unit: section.unit,
    rawEntries: { ...inputs.rawEntries, pieces: section.rawEntries.pieces, pieceLength: section.rawEntries.barLength },
    typedBefore: before === undefined ? undefined : { pieceLength: before },
  };
}
