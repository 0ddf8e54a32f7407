import { formatAmount } from '../numbers';
import { orderModel } from '../orders/model';
import { figureText, type MaterialChoice, type Summary, type ToolModel } from '../tools';
import { knownFacts } from '../tools/facts';
import { evaluateQuote, type QuoteOutcome } from './evaluate';
import { blankQuote, quoteInputsSchema, withLastRates, type QuoteInputs } from './inputs';

/** This goes to the customer, so it holds no cost, margin, yield, working, warning or die. */
function summarise({ rawEntries }: QuoteInputs, { goods, prices }: QuoteOutcome): Summary | undefined {
  const total = prices.find(({ id }) => id === 'total');
  if (!goods || !total) return undefined;
  const { ordered, soldBy, finishedKg, unweighed, metres, pieceLength, picture } = goods;
  const item = rawEntries.item?.trim() || goods.item;
  const customer = rawEntries.customer?.trim();
  return {
    heading: 'Quotation',
    subject: `${ordered}${item ? ` of ${item}` : ''}${customer ? ` for ${customer}` : ''}`,
    headline: figureText(total),
    inputs: knownFacts({
      From: rawEntries.seller?.trim(),
      Customer: customer,
      Item: item,
      Quantity: ordered,
      'Piece length': pieceLength,
      Weight: soldBy === 'kg' || unweighed ? undefined : `${formatAmount(finishedKg)} kg`,
      Length: soldBy === 'metres' ? undefined : metres && `${formatAmount(metres)} m`,
      'Unit prices': 'Before tax',
      Terms: rawEntries.terms?.trim(),
    }),
    results: prices.filter(({ id }) => !unweighed || id !== 'pricePerKg').map(({ working, ...price }) => price),
    warnings: [],
    picture: picture && { ...picture, die: undefined },
  };
}

function materialOf(inputs: QuoteInputs): MaterialChoice | undefined {
  if (inputs.kind === 'weights') return undefined;
  if (inputs.kind === 'order') return inputs.order && orderModel.material?.(inputs.order.inputs);
  return inputs[inputs.kind]?.inputs.material;
}

export const quoteModel: ToolModel<QuoteInputs, QuoteOutcome> = {
  type: 'quote',
  formatVersion: 1,
  schema: quoteInputsSchema,
  sizeFields: ['pieceLength'],
  blank: blankQuote,
  carryOver: withLastRates,
  evaluate: evaluateQuote,
  summarise,
  material: materialOf,
};
