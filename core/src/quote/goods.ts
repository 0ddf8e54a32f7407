import { shareLeft } from '../foundry/losses';
import {
  formatCounted,
  formatExactAmount,
  formatSize,
  hasProblems,
  isAbove,
  parseCount,
  parseWeight,
  type EntryReader,
} from '../numbers';
import { evaluateOrder } from '../orders/evaluate';
import { evaluateSection, type OrderInputs } from '../orders/inputs';
import { evaluatesLink } from '../orders/link';
import { parseMetres, quantityText, readQuantity, type Quantity } from '../orders/quantity';
import type { SectionPicture } from '../sections';
import { componentModel } from '../stock';
import { productName } from '../tools/facts';
import { given, sums } from '../tools/worked';
import type { QuoteInputs } from './inputs';

/** What the customer gets, and the metal that it takes. */
export interface Goods {
  /** "Hex 17 mm, CW614N". */
  item?: string;
  /** "10,000 kg". */
  ordered?: string;
  /** The price that the customer asked for. */
  soldBy: 'kg' | 'metres' | 'pieces';
  finishedKg: number;
  /** The finished weight is the stock's, for want of the part's own. */
  unweighed?: boolean;
  metres?: number;
  /** Not whole where an order in kg is cut to a set length. */
  pieces?: number;
  pieceLength?: string;
  metal: { value: number; words: string; numbers(): string };
  /** The part of the metal that is neither sold nor scrap. */
  goneKg: number;
  /** What was assumed for want of an input. */
  caveat?: string;
  picture?: SectionPicture;
}

type Reading = Goods | { needs: string } | undefined;

const evaluateComponent = evaluatesLink(componentModel.evaluate);
const evaluatePlan = evaluatesLink(evaluateOrder);

function barsOf(
  inputs: Omit<OrderInputs, 'setup'>,
  quantity: Quantity,
): Omit<Goods, 'finishedKg' | 'metal' | 'goneKg'> {
  const section = given(evaluateSection, inputs.section);
  const { metres, pieceLengthMm = section?.barLengthMm } = quantity;
  return {
    item: given(productName, section?.section, inputs.section?.inputs.material),
    ordered: quantityText(inputs, quantity),
    soldBy: inputs.basis,
    metres,
    pieces: quantity.pieces ?? (metres && pieceLengthMm && (metres * 1000) / pieceLengthMm),
    pieceLength: given(formatSize, pieceLengthMm, inputs.unit),
    picture: section?.picture,
  };
}

function ofSection(inputs: QuoteInputs, reader: EntryReader): Reading {
  const { kgPerM, discardPercent } = given(evaluateSection, inputs.section) ?? {};
  const quantity = readQuantity(reader, inputs, kgPerM);
  if (!kgPerM || discardPercent === undefined) return { needs: inputs.section ? 'a valid section' : 'a section' };
  const { kg } = quantity;
  if (!kg) return undefined;
  const metal = {
    value: kg / shareLeft([discardPercent]),
    words: 'order weight ÷ (1 − discard and skin)',
    numbers: () => sums`${kg} kg ÷ (1 − ${discardPercent} %)`,
  };
  return { ...barsOf(inputs, quantity), finishedKg: kg, metal, goneKg: 0 };
}

function ofOrder({ order }: QuoteInputs): Reading {
  const { quantity, rawKg, yieldPct = 0, scrapKg, heat } = given(evaluatePlan, order) ?? {};
  const kg = quantity?.kg;
  if (!order || !kg || !rawKg) return { needs: order ? 'a weight and a yield in the order plan' : 'an order plan' };
  if (heat && scrapKg === undefined && hasProblems(heat)) return { needs: 'a valid foundry setup in the order plan' };
  return {
    ...barsOf(order.inputs, quantity),
    finishedKg: kg,
    metal: { value: rawKg, words: 'order weight ÷ yield', numbers: () => sums`${kg} kg ÷ ${yieldPct} %` },
    goneKg: rawKg - kg - (scrapKg ?? 0),
    caveat:
      scrapKg === undefined ? 'The order plan has no loss steps, so none of its loss is credited as scrap.' : undefined,
  };
}

function ofComponent({ component }: QuoteInputs): Reading {
  const { section, quantity, partLengthMm, kgPerM, bars, barsKg, finishedKg, problems } =
    given(evaluateComponent, component) ?? {};
  if (!component || !section || !quantity || !partLengthMm || !kgPerM || !bars || !barsKg) {
    return { needs: component ? 'the bars to buy in the component' : 'a component' };
  }
  if (problems?.finishedWeight) return { needs: 'a valid finished weight in the component' };
  const metres = (quantity * partLengthMm) / 1000;
  return {
    item: productName(section, component.inputs.material),
    ordered: formatCounted(quantity, 'part'),
    soldBy: 'pieces',
    finishedKg: finishedKg ? quantity * finishedKg : metres * kgPerM,
    unweighed: !finishedKg,
    metres,
    pieces: quantity,
    pieceLength: formatSize(partLengthMm, component.inputs.unit),
    metal: {
      value: barsKg,
      words: 'bars to buy × the weight of a bar',
      numbers: () => sums`${bars} × ${barsKg / bars} kg`,
    },
    goneKg: 0,
    caveat: finishedKg
      ? undefined
      : 'The component has no finished weight, so each part counts as solid stock and no swarf is credited.',
  };
}

function ofWeights(_: QuoteInputs, reader: EntryReader): Reading {
  const metalKg = reader.number('metalKg', parseWeight, { need: 'Metal used' });
  const finishedKg = reader.number('finishedKg', parseWeight, { need: 'Finished weight' });
  const pieces = reader.number('pieces', parseCount);
  const metres = reader.number('orderMetres', parseMetres);
  if (!metalKg || !finishedKg || reader.problems.pieces) return undefined;
  if (isAbove(finishedKg, metalKg))
    return reader.refuse('finishedKg', 'Invalid weight: it is more than the metal used');
  return {
    ordered: pieces ? formatCounted(pieces, 'piece') : `${formatExactAmount(finishedKg)} kg`,
    soldBy: pieces ? 'pieces' : 'kg',
    finishedKg,
    metres,
    pieces,
    metal: { value: metalKg, words: 'the weight typed in this quote', numbers: () => sums`${metalKg} kg` },
    goneKg: 0,
  };
}

const READERS = { section: ofSection, component: ofComponent, order: ofOrder, weights: ofWeights };

export function readGoods(inputs: QuoteInputs, reader: EntryReader): Goods | undefined {
  const reading = READERS[inputs.kind](inputs, reader);
  if (!reading || !('needs' in reading)) return reading;
  reader.needed.unshift(reading.needs);
  return undefined;
}
