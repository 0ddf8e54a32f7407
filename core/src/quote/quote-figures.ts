import { formatPercent, formatPlain, roundTo } from '../numbers';
import type { Figure } from '../tools';
import { sums, worked } from '../tools/worked';
import type { Goods } from './goods';
import { moneyDecimals, moneyFigure, rateFigure } from './money';

export function metalUsed({ metal }: Goods): Figure {
  return worked({ id: 'metalKg', label: 'Metal used', unit: 'kg', ...metal });
}

export function scrapWeight({ metal, finishedKg, goneKg }: Goods): Figure {
  const scrapKg = Math.max(0, roundTo(metal.value - finishedKg - goneKg, 8));
  return worked({
    id: 'scrapKg',
    label: 'Scrap',
    value: scrapKg,
    unit: 'kg',
    hint: `${formatPercent((100 * scrapKg) / metal.value)} % of the metal used`,
    words: `metal used − finished weight${goneKg ? ' − net loss' : ''}`,
    numbers: () => sums`${metal.value} kg − ${finishedKg} kg` + (goneKg ? sums` − ${goneKg} kg` : ''),
  });
}

export function grossCost(currency: string, metalKg: number, price: number): Figure {
  const numbers = (): string => sums`${metalKg} kg × ${price}`;
  return moneyFigure(
    { id: 'grossCost', label: 'Gross metal cost', value: metalKg * price, words: 'metal used × metal price', numbers },
    currency,
  );
}

export function scrapCredit(currency: string, scrapKg: number, price: number): Figure {
  const numbers = (): string => sums`${scrapKg} kg × ${price}`;
  return moneyFigure(
    { id: 'scrapCredit', label: 'Scrap credit', value: scrapKg * price, words: 'scrap × scrap price', numbers },
    currency,
  );
}

export function netCost(currency: string, gross: number, credit: number): Figure {
  const numbers = (): string => sums`${gross} − ${credit}`;
  return moneyFigure(
    {
      id: 'netCost',
      label: 'Net metal cost',
      value: gross - credit,
      words: 'gross metal cost − scrap credit',
      numbers,
    },
    currency,
  );
}

export function conversionCost(currency: string, per: 'kg' | 'piece', count: number, rate: number): Figure {
  const words = `${per === 'kg' ? 'finished weight' : 'pieces'} × conversion cost per ${per}`;
  const numbers = (): string => sums`${count} × ${rate}`;
  return moneyFigure({ id: 'conversionCost', label: 'Conversion', value: count * rate, words, numbers }, currency);
}

export function subtotal(currency: string, net: number, conversion: number, marginPct: number): Figure {
  const value = (net + conversion) / (1 - marginPct / 100);
  const words = '(net metal cost + conversion) ÷ (1 − margin)';
  const numbers = (): string => sums`(${net} + ${conversion}) ÷ (1 − ${marginPct} %)`;
  return moneyFigure({ id: 'subtotal', label: 'Price before tax', value, words, numbers }, currency);
}

export function marginEarned(currency: string, price: number, marginPct: number): Figure {
  const hint = `${formatPercent((100 * marginPct) / (100 - marginPct))} % on top of the cost`;
  const numbers = (): string => sums`${price} × ${marginPct} %`;
  return moneyFigure(
    {
      id: 'margin',
      label: 'Margin',
      value: (price * marginPct) / 100,
      hint,
      words: 'price before tax × margin',
      numbers,
    },
    currency,
  );
}

/** Each line is rounded to the currency before the next is taken from it, so that the printed lines add up. */
export function taxAndTotal(currency: string, price: number, taxPct: number): Figure[] {
  const before = roundTo(price, moneyDecimals(currency));
  const tax = roundTo((before * taxPct) / 100, moneyDecimals(currency));
  const lines = [
    {
      id: 'tax',
      label: `Tax at ${formatPlain(taxPct)} %`,
      value: tax,
      words: 'price before tax × tax',
      numbers: () => sums`${before} × ${taxPct} %`,
    },
    {
      id: 'total',
      label: 'Total',
      value: before + tax,
      words: 'price before tax + tax',
      numbers: () => sums`${before} + ${tax}`,
    },
  ];
  return lines.slice(taxPct > 0 ? 0 : 1).map((line) => moneyFigure(line, currency));
}

/** The price by which the goods are sold comes first. */
export function unitPrices(currency: string, price: number, { soldBy, finishedKg, metres, pieces }: Goods): Figure[] {
  const units = [
    { by: 'kg', id: 'pricePerKg', name: 'kg', mark: 'kg', of: 'finished weight', count: finishedKg },
    { by: 'metres', id: 'pricePerM', name: 'metre', mark: 'm', of: 'metres', count: metres },
    { by: 'pieces', id: 'pricePerPiece', name: 'piece', mark: 'piece', of: 'pieces', count: pieces },
  ].sort((a, b) => Number(b.by === soldBy) - Number(a.by === soldBy));
  return units.flatMap(({ id, name, mark, of, count }) => {
    if (!count) return [];
    const parts = { id, label: `Price per ${name}`, value: price / count, hint: 'Before tax' };
    return rateFigure(
      { ...parts, words: `price before tax ÷ ${of}`, numbers: () => sums`${price} ÷ ${count}` },
      currency,
      mark,
    );
  });
}
