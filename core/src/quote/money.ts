import { formatFixed, formatNumber, parseNumber, type Entries, type Parsed } from '../numbers';
import type { Figure } from '../tools';
import { worked, type FigureParts } from '../tools/worked';

type MoneyParts = Omit<FigureParts, 'unit' | 'format'>;

/** ISO 4217 gives these no minor unit, or one of a thousandth. */
const WHOLE = /^(BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF)$/;
const THOUSANDTHS = /^(BHD|IQD|JOD|KWD|LYD|OMR|TND)$/;

const CURRENCY_SIGN = /^\s*([$€£¥₹₺]|rs\.?)|[$€£¥₹₺]\s*$/i;

export function parsePrice(text: string): Parsed {
  return parseNumber(text.replace(CURRENCY_SIGN, '') || text, { noun: 'price', zero: true });
}

/** A code or a sign, as the user typed it. It may be empty. */
export function currencyOf({ rawEntries }: Entries): string {
  const typed = (rawEntries.currency ?? '').trim();
  return /^[a-z]{3}$/i.test(typed) ? typed.toUpperCase() : typed;
}

export function moneyDecimals(currency: string): number {
  return WHOLE.test(currency) ? 0 : THOUSANDTHS.test(currency) ? 3 : 2;
}

export function formatMoney(amount: number, currency: string): string {
  return formatFixed(amount, moneyDecimals(currency));
}

export function moneyFigure(parts: MoneyParts, currency: string): Figure {
  return worked({ ...parts, unit: currency, format: (amount) => formatMoney(amount, currency) });
}

/** Money for one kg, metre or piece. */
export function rateFigure(parts: MoneyParts, currency: string, per: string): Figure {
  return worked({
    ...parts,
    unit: `${currency}/${per}`,
    format: (rate) => formatNumber(rate, moneyDecimals(currency)),
  });
}
