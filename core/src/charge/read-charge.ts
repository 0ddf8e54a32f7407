import { HIGHEST_TOTAL_PCT, readingOfPercents } from '../finder';
import { unmeasuredMinimums } from '../finder/doubts';
import { ELEMENT_SYMBOLS, limitTable, type AlloyCopy } from '../grades';
import {
  EntryReader,
  formatPlain,
  hasProblems,
  isAbove,
  parsePercent,
  parseWeight,
  sum,
  type Parsed,
} from '../numbers';
import { parsePrice } from '../quote/money';
import { chargeField, type ChargeInputs } from './inputs';
import type { Bath, Blend, BlendMetal, Percents } from './melt';

export interface ChargeRequest {
  target: AlloyCopy;
  blend: Blend;
  marginPct: number;
  /** False for a correction that lacks a price, which then adds the least weight. */
  priced: boolean;
}

/** Half the range from each side leaves only its middle. */
const MOST_MARGIN_PCT = 50;
const MOST_BURN_OFF_PCT = 90;

const parseBound = (text: string): Parsed => parseWeight(text, { zero: true });

/** The elements that can burn off: those in the metals, commonest first. */
export function burnOffElements({ metals }: Pick<ChargeInputs, 'metals'>): string[] {
  let elements = elementsOfMetals.get(metals);
  if (!elements) {
    const present = new Set(metals.flatMap(({ percents }) => Object.keys(percents)));
    elementsOfMetals.set(metals, (elements = ELEMENT_SYMBOLS.filter((element) => present.has(element))));
  }
  return elements;
}
const elementsOfMetals = new WeakMap<ChargeInputs['metals'], string[]>();

/** An element that was typed stays in the bath, also under a new target that does not list it. */
export function bathFieldElements({ target, rawEntries }: ChargeInputs): string[] {
  const listed = target?.composition?.map(({ element }) => element) ?? [];
  const typed = ELEMENT_SYMBOLS.filter((element) => chargeField('bath', element) in rawEntries);
  return [...new Set([...listed, ...(target?.sumLimits?.flatMap(({ elements }) => elements) ?? []), ...typed])];
}

export function remainderElement({ target }: ChargeInputs): string | undefined {
  return target && limitTable(target).remainder?.elements[0];
}

/** Makes the lightest additions the cheapest. Among equals, the base metal is preferred to dearer alloying ones. */
function standInPrice(percents: Percents, inputs: ChargeInputs): number {
  return 1 - (percents[remainderElement(inputs) ?? 'Zn'] ?? 0) / 1e6;
}

function readMetals(reader: EntryReader, inputs: ChargeInputs): { metals: BlendMetal[]; priced: boolean } {
  const { metals, job } = inputs;
  const isCharge = job === 'charge';
  if (metals.length === 0) reader.needed.push('Metals on hand');
  const prices = metals.map(({ id, name }) =>
    reader.number(chargeField('price', id), parsePrice, { need: isCharge ? `Price of ${name}` : undefined }),
  );
  const priced = prices.every((price) => price !== undefined);
  const blendMetals = metals.map(({ id, percents }, place) => {
    // A least is metal to use up in a new heat. A correction adds only what it must.
    const leastKg = (isCharge ? reader.number(chargeField('least', id), parseBound) : undefined) ?? 0;
    const mostKg = reader.number(chargeField('most', id), parseBound) ?? Infinity;
    if (leastKg > mostKg) reader.refuse(chargeField('least', id), 'Invalid weight: the least is above the most');
    return { percents, pricePerKg: priced ? prices[place] : standInPrice(percents, inputs), leastKg, mostKg };
  });
  return { metals: blendMetals, priced };
}

function readPercents(elements: string[], read: (element: string) => number | undefined): Percents {
  const percents: Record<string, number> = {};
  for (const element of elements) {
    const percent = read(element);
    if (percent !== undefined) percents[element] = percent;
  }
  return percents;
}

function readBath(reader: EntryReader, inputs: ChargeInputs): Bath | undefined {
  const kg = reader.number('bathKg', parseWeight, { need: 'Bath weight' });
  const capacityKg = reader.number('capacity', parseWeight);
  if (kg && capacityKg && isAbove(kg, capacityKg))
    reader.refuse('capacity', 'Invalid weight: it is less than the bath');

  const measured = readPercents(bathFieldElements(inputs), (element) =>
    reader.number(chargeField('bath', element), parsePercent),
  );
  const total = sum(Object.values(measured));
  if (isAbove(total, HIGHEST_TOTAL_PCT)) {
    const [largest] = Object.keys(measured).sort((a, b) => measured[b] - measured[a]);
    reader.refuse(chargeField('bath', largest), `Invalid percentage: the bath adds up to ${formatPlain(total)}`);
  }
  const remainder = remainderElement(inputs);
  const percents = { ...(remainder ? { [remainder]: Math.max(0, 100 - total) } : {}), ...measured };
  // Taking an unmeasured alloying element as 0 would add a second full dose of it.
  const unmeasured = inputs.target ? unmeasuredMinimums(readingOfPercents(percents), inputs.target) : [];
  reader.needed.push(...unmeasured.map((element) => `${element} in the bath`));
  return kg === undefined ? undefined : { kg, capacityKg, percents };
}

function readBatch(reader: EntryReader, inputs: ChargeInputs): { heatKg: number } | { bath: Bath } | undefined {
  if (inputs.job === 'correct') {
    const bath = readBath(reader, inputs);
    return bath && { bath };
  }
  const heatKg = reader.number('heatKg', parseWeight, { need: 'Heat weight' });
  return heatKg === undefined ? undefined : { heatKg };
}

/** Every field bears on every weight, so one that is refused or missing leaves nothing to solve. */
export function readCharge(reader: EntryReader, inputs: ChargeInputs): ChargeRequest | undefined {
  const { target } = inputs;
  if (!target) reader.needed.push('Target grade');
  const batch = readBatch(reader, inputs);
  const { metals, priced } = readMetals(reader, inputs);
  const marginPct = reader.number('margin', (text) => parsePercent(text, MOST_MARGIN_PCT)) ?? 0;
  const burnOffPct = readPercents(
    burnOffElements(inputs),
    (element) =>
      reader.number(chargeField('burnOff', element), (text) => parsePercent(text, MOST_BURN_OFF_PCT)) || undefined,
  );
  if (!target || !batch || reader.needed.length > 0 || hasProblems(reader)) return undefined;
  return { target, blend: { metals, burnOffPct, ...batch }, marginPct, priced };
}
