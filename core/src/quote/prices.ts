import { formatPercent, formatPlain, roundTo } from '../numbers';
import type { Figure } from '../tools';
import { sums } from '../tools/worked';
import type { Goods } from './goods';
import { moneyDecimals, moneyFigure, rateFigure } from './money';

const UNITS = {
  kg: { id: 'pricePerKg', name: 'kg', mark: 'kg', of: 'finished weight', amount: 'finishedKg' },
  metres: { id: 'pricePerM', name: 'metre', mark: 'm', of: 'metres', amount: 'metres' },
  pieces: { id: 'pricePerPiece', name: 'piece', mark: 'piece', of: 'pieces', amount: 'pieces' },
} as const;

/** The price by which the goods are sold comes first. */
export function unitPrices(
  currency: string,
  net: number,
  conversion: number,
  marginPct: number,
  goods: Goods,
): Figure[] {
  const price = (net + conversion) / (1 - marginPct / 100);
  return [...new Set([UNITS[goods.soldBy], ...Object.values(UNITS)])].flatMap(({ id, name, mark, of, amount }) => {
    const count = goods[amount];
    if (!count) return [];
    const parts = {
      id,
      label: `Price per ${name}`,
      value: price / count,
      hint: 'Before tax',
      words: `(net metal cost + conversion) ÷ (1 − margin) ÷ ${of}`,
      numbers: () => sums`(${net} + ${conversion}) ÷ (1 − ${marginPct} %) ÷ ${count}`,
    };
    return rateFigure(parts, currency, mark);
  });
}

/** A customer multiplies the printed rate by the quantity, so each line is taken from the one above as it is printed. */
export function subtotal(currency: string, unitPrice: number, goods: Goods): Figure {
  const { name, of, amount } = UNITS[goods.soldBy];
  const [rate, count] = [Number(formatPlain(unitPrice, moneyDecimals(currency))), goods[amount] ?? 0];
  const parts = {
    id: 'subtotal',
    label: 'Price before tax',
    value: roundTo(rate * count, moneyDecimals(currency)),
    words: `price per ${name}, as printed × ${of}`,
    numbers: () => sums`${rate} × ${count}`,
  };
  return moneyFigure(parts, currency);
}

export function marginEarned(
  currency: string,
  price: number,
  net: number,
  conversion: number,
  marginPct: number,
): Figure {
  const parts = {
    id: 'margin',
    label: 'Margin',
    value: price - net - conversion,
    hint: `${formatPercent((100 * marginPct) / (100 - marginPct))} % on top of the cost`,
    words: 'price before tax − net metal cost − conversion',
    numbers: () => sums`${price} − ${net} − ${conversion}`,
  };
  return moneyFigure(parts, currency);
}

export function taxAndTotal(currency: string, price: number, taxPct: number): Figure[] {
  const tax = roundTo((price * taxPct) / 100, moneyDecimals(currency));
  const lines = [
    {
      id: 'tax',
      label: `Tax at ${formatPlain(taxPct)} %`,
      value: tax,
      words: 'price before tax × tax',
      numbers: () => sums`${price} × ${taxPct} %`,
    },
    {
      id: 'total',
      label: 'Total',
      value: price + tax,
      words: 'price before tax + tax',
      numbers: () => sums`${price} + ${tax}`,
    },
  ];
  return lines.slice(taxPct > 0 ? 0 : 1).map((line) => moneyFigure(line, currency));
}
