export { startQuote, type QuoteInputs, type QuoteSource } from './inputs';
export { quoteModel } from './model';
export { currencyOf } from './money';
