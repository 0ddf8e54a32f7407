import { cylinderText, setupFacts } from '../foundry/model';
import { formatAmount, formatCount } from '../numbers';
import { figureText, type MaterialChoice, type Summary, type ToolModel } from '../tools';
import { densityText, knownFacts, productName } from '../tools/facts';
import { given } from '../tools/worked';
import { evaluateOrder, type OrderOutcome } from './evaluate';
import { orderInputsSchema, type OrderInputs } from './inputs';
import { quantityText } from './quantity';

function materialOf({ section, setup }: OrderInputs): MaterialChoice | undefined {
  return (section ?? setup)?.inputs.material;
}

function summarise(inputs: OrderInputs, outcome: OrderOutcome): Summary | undefined {
  const { section, heat, quantity, billetKg, figures, warnings } = outcome;
  const ordered = quantityText(inputs, quantity);
  if (!ordered || figures.length === 0) return undefined;

  const product = given(productName, section?.section, inputs.section?.inputs.material);
  const billetSize =
    inputs.section && cylinderText(section?.billetDiameterMm, section?.billetLengthMm, inputs.section.inputs.unit);
  const facts = knownFacts({
    Order: ordered,
    Section: section?.section?.name,
    Material: materialOf(inputs)?.name,
    Density: given(densityText, section?.density),
    'Weight per metre': section?.kgPerM && `${formatAmount(section.kgPerM)} kg/m`,
    Billet: billetKg === section?.billetKg ? billetSize : undefined,
    'Billet weight': billetKg && `${formatAmount(billetKg)} kg`,
    Cavities: billetSize && section?.cavities && formatCount(section.cavities),
  });
  return {
    subject: product ? `${ordered} of ${product}` : `Order of ${ordered}`,
    headline: `${figureText(figures[0])}${outcome.rawKg ? ' raw' : ''}`,
    inputs: [...facts, ...(given(setupFacts, inputs.setup?.inputs, heat) ?? [])],
    results: figures,
    warnings,
    picture: section?.picture,
  };
}

export const orderModel: ToolModel<OrderInputs, OrderOutcome> = {
  type: 'order',
  formatVersion: 1,
  schema: orderInputsSchema,
  sizeFields: ['pieceLength'],
  blank: (unit) => ({ unit, rawEntries: {}, basis: 'kg' }),
  evaluate: evaluateOrder,
  summarise,
  derived: (_, { quantity }) => ({ orderKg: quantity.kg }),
  material: materialOf,
};
