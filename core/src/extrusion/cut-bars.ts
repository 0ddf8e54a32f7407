import { amountDecimals, ceilCount, formatAmount, formatCount, formatPlain, piecesIn, roundTo } from '../numbers';
import type { Figure } from '../tools';
import { sums, worked } from '../tools/worked';

interface Cut {
  barLengthMm: number;
  pieces?: number;
}

/** The weight of one bar and, given a count, of the lot. */
export function barWeights(kgPerM: number, { barLengthMm, pieces }: Cut): Figure[] {
  const piece = worked({
    id: 'pieceKg',
    label: 'Piece weight',
    value: (kgPerM * barLengthMm) / 1000,
    unit: 'kg',
    words: 'weight per metre × bar length',
    numbers: () => sums`${kgPerM} kg/m × ${barLengthMm / 1000} m`,
  });
  if (pieces === undefined) return [piece];
  const lot = worked({
    id: 'lotKg',
    label: 'Lot weight',
    value: piece.value * pieces,
    unit: 'kg',
    words: 'piece weight × pieces',
    numbers: () => sums`${piece.value} kg × ${pieces}`,
  });
  return [piece, lot];
}

/** Rounded up, because a billet sawn to a figure that was rounded down gives one bar fewer from each cavity. */
function formatAtLeast(lengthMm: number): string {
  const steps = 10 ** amountDecimals(lengthMm);
  return formatAmount(ceilCount(lengthMm * steps) / steps);
}

/** What the saw makes of one billet. Where not one bar comes out, there is only that count. */
export function barsFromBillet(
  billetLengthMm: number,
  cavities: number,
  perCavityM: number,
  { barLengthMm, pieces }: Cut,
): Figure[] {
  const perCavityMm = perCavityM * 1000;
  const perCavity = piecesIn(perCavityMm, barLengthMm);
  const usedMm = Math.min(perCavityMm, perCavity * barLengthMm);
  const bars = worked({
    id: 'barsPerBillet',
    label: 'Bars per billet',
    value: cavities * perCavity,
    format: formatCount,
    unit: '',
    hint: cavities > 1 ? `${formatCount(perCavity)} from each cavity` : undefined,
    words: 'cavities × (length per cavity ÷ bar length, rounded down)',
    numbers: () => sums`${cavities} × (${perCavityMm} mm ÷ ${barLengthMm} mm, rounded down)`,
  });
  if (perCavity === 0) return [bars];

  const offcut = worked({
    id: 'offcutMm',
    label: 'Offcut per cavity',
    value: roundTo(perCavityMm - usedMm, 6),
    unit: 'mm',
    words: 'length per cavity − whole bars × bar length',
    numbers: () => sums`${formatPlain(perCavityMm)} mm − ${perCavity} × ${barLengthMm} mm`,
  });
  const shortest = worked({
    id: 'shortestBilletMm',
    label: 'Shortest billet',
    value: (billetLengthMm * usedMm) / perCavityMm,
    format: formatAtLeast,
    unit: 'mm',
    hint: 'For as many bars',
    words: 'billet length × whole bars × bar length ÷ length per cavity, rounded up',
    numbers: () => sums`${billetLengthMm} × ${perCavity} × ${barLengthMm} ÷ ${perCavityMm}`,
  });
  if (pieces === undefined) return [bars, offcut, shortest];

  const billets = worked({
    id: 'billetsForLot',
    label: 'Billets for the lot',
    value: Math.ceil(pieces / bars.value),
    format: formatCount,
    unit: '',
    words: 'pieces ÷ bars per billet, rounded up',
    numbers: () => `${pieces} ÷ ${bars.value}, rounded up`,
  });
  return [bars, offcut, shortest, billets];
}
