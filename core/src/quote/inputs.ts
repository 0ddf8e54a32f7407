import * as z from 'zod';
import { calculatorInputsSchema } from '../extrusion';
import { keepEntries, type Unit } from '../numbers';
import { orderInputsSchema } from '../orders/inputs';
import { linkSchema } from '../orders/link';
import { quantityEntriesSchema, withCutBars } from '../orders/quantity';
import { componentInputsSchema } from '../stock';

export const quoteInputsSchema = quantityEntriesSchema.extend({
  /** What is priced. The links of the other kinds stay, so that a look at another kind loses nothing. */
  kind: z.enum(['section', 'component', 'order', 'weights']),
  section: linkSchema(calculatorInputsSchema).optional(),
  component: linkSchema(componentInputsSchema).optional(),
  order: linkSchema(orderInputsSchema).optional(),
  conversionPer: z.enum(['kg', 'piece']),
});
export type QuoteInputs = z.infer<typeof quoteInputsSchema>;

type LinkKind = Exclude<QuoteInputs['kind'], 'weights'>;
export type QuoteSource = { [Kind in LinkKind]: { kind: Kind } & NonNullable<QuoteInputs[Kind]> }[LinkKind];

export function blankQuote(unit: Unit): QuoteInputs {
  return { unit, rawEntries: {}, kind: 'section', basis: 'kg', conversionPer: 'kg' };
}

export function withLastRates(fresh: QuoteInputs, previous: QuoteInputs): QuoteInputs {
  const rates = ['currency', 'metalPrice', 'scrapPrice', 'conversion', 'margin', 'tax', 'seller', 'terms'];
  return keepEntries({ ...fresh, conversionPer: previous.conversionPer }, previous, rates);
}

/** A new quote for another tool's work, at the last rates. */
export function startQuote(previous: QuoteInputs, source: QuoteSource): QuoteInputs {
  const { kind, ...link } = source;
  const quote = { ...withLastRates(blankQuote(link.inputs.unit), previous), kind, [kind]: link };
  return source.kind === 'section' ? withCutBars(quote, source.inputs) : quote;
}
