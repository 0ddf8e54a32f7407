import { EntryReader, isAbove, parsePercent } from '../numbers';
import type { Figure, Outcome } from '../tools';
import { given } from '../tools/worked';
import { readGoods, type Goods } from './goods';
import type { QuoteInputs } from './inputs';
import { currencyOf, parsePrice } from './money';
import { marginEarned, subtotal, taxAndTotal, unitPrices } from './prices';
import { conversionCost, grossCost, metalUsed, netCost, scrapCredit, scrapWeight } from './quote-figures';

export interface QuoteOutcome extends Outcome {
  goods?: Goods;
  /** The only figures that the customer may see. */
  prices: Figure[];
}

/** A margin is a share of the price, so at 100 % no price would cover the cost. */
const MOST_MARGIN_PCT = 99;

function readScrapPrice(reader: EntryReader, gross: number | undefined, scrapKg = 0): number | undefined {
  const price = reader.number('scrapPrice', parsePrice, { otherwise: 0 });
  if (price === undefined || gross === undefined || !isAbove(price * scrapKg, gross)) return price;
  return reader.refuse('scrapPrice', 'Invalid price: the scrap would be worth more than all the metal');
}

function readConversion(reader: EntryReader, inputs: QuoteInputs, goods: Goods | undefined): Figure | undefined {
  const { conversionPer: per } = inputs;
  const rate = reader.number('conversion', parsePrice, { otherwise: 0 });
  if (!goods) return undefined;
  const count = per === 'kg' ? goods.finishedKg : goods.pieces;
  if (rate && !count) return reader.refuse('conversion', 'Invalid price: this quote has no pieces, so give it per kg');
  return given(conversionCost, currencyOf(inputs), per, count ?? 0, rate);
}

export function evaluateQuote(inputs: QuoteInputs): QuoteOutcome {
  const reader = new EntryReader(inputs);
  const currency = currencyOf(inputs);
  const goods = readGoods(inputs, reader);
  const [metal, scrap] = [given(metalUsed, goods), given(scrapWeight, goods)];

  const metalPrice = reader.number('metalPrice', parsePrice, { need: 'Metal price' });
  const gross = given(grossCost, currency, metal?.value, metalPrice);
  const scrapPrice = readScrapPrice(reader, gross?.value, scrap?.value);
  const credit = given(scrapCredit, currency, scrap?.value, scrapPrice);
  const net = given(netCost, currency, gross?.value, credit?.value);
  const conversion = readConversion(reader, inputs, goods);

  const marginPct = reader.number('margin', (text) => parsePercent(text, MOST_MARGIN_PCT), { otherwise: 0 });
  const taxPct = reader.number('tax', parsePercent, { otherwise: 0 });
  const rates = given(unitPrices, currency, net?.value, conversion?.value, marginPct, goods);
  const price = given(subtotal, currency, rates?.[0].value, goods);
  const margin = given(marginEarned, currency, price?.value, net?.value, conversion?.value, marginPct);
  const prices = [rates, price, given(taxAndTotal, currency, price?.value, taxPct)].flatMap((some) => some ?? []);

  const dearScrap = given(isAbove, scrapPrice, metalPrice) ? 'The scrap price is above the metal price.' : undefined;
  return {
    goods,
    prices,
    problems: reader.problems,
    needed: reader.needed,
    warnings: [goods?.caveat, dearScrap].filter((warning) => warning !== undefined),
    figures: [...prices, metal, scrap, gross, credit, net, conversion, margin].filter((figure) => figure !== undefined),
  };
}
