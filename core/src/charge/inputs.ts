import * as z from 'zod';
import { checkGrade, type AlloyReading } from '../finder';
import { alloyCopySchema, copyOfAlloy, elementName, gradeLimits, type Alloy } from '../grades';
import { entriesSchema, formatPlain, roundTo, type Unit } from '../numbers';
import { percentsText } from './melt';
import { nominalPercents } from './nominal';

export const MOST_CHARGE_METALS = 200;

const metalSchema = z.object({
  /** An element's symbol, or an alloy's id. */
  id: z.string(),
  name: z.string(),
  percents: z.record(z.string(), z.number().min(0).max(100)),
});
export type ChargeMetal = z.infer<typeof metalSchema>;

export const chargeInputsSchema = entriesSchema.extend({
  job: z.enum(['charge', 'correct']),
  target: alloyCopySchema.optional(),
  metals: z.array(metalSchema).max(MOST_CHARGE_METALS),
});
export type ChargeInputs = z.infer<typeof chargeInputsSchema>;

/** The key in `rawEntries` of one metal's or one element's field. */
export function chargeField(kind: 'price' | 'least' | 'most' | 'burnOff' | 'bath', id: string): string {
  return `${kind}:${id}`;
}

/** A charge aimed at the very limit fails about every second heat, so there is a margin from the start. */
export function blankCharge(unit: Unit): ChargeInputs {
  return { unit, rawEntries: { margin: '10' }, job: 'charge', metals: [] };
}

export function pureMetal(element: string): ChargeMetal {
  return { id: element, name: elementName(element) ?? element, percents: { [element]: 100 } };
}

export function metalOfAlloy(alloy: Alloy): ChargeMetal {
  return {
    id: alloy.id,
    name: alloy.own ? alloy.designation : `${alloy.designation} scrap`,
    percents: nominalPercents(alloy),
  };
}

export function addMetal(inputs: ChargeInputs, metal: ChargeMetal): ChargeInputs {
  const { metals } = inputs;
  if (metals.length >= MOST_CHARGE_METALS || metals.some(({ id }) => id === metal.id)) return inputs;
  return { ...inputs, metals: [...metals, metal] };
}

function entriesWithout({ rawEntries }: ChargeInputs, drops: (field: string) => boolean): Record<string, string> {
  return Object.fromEntries(Object.entries(rawEntries).filter(([field]) => !drops(field)));
}

export function removeMetal(inputs: ChargeInputs, id: string): ChargeInputs {
  const fields = (['price', 'least', 'most'] as const).map((kind) => chargeField(kind, id));
  const rawEntries = entriesWithout(inputs, (field) => fields.includes(field));
  return { ...inputs, rawEntries, metals: inputs.metals.filter((metal) => metal.id !== id) };
}

/** The pure metals from which the alloy can always be made. */
function withPureMetals(inputs: ChargeInputs, { composition = [], sumLimits = [] }: Alloy): ChargeInputs {
  const needed = composition.filter(({ min, isRemainder }) => min || isRemainder).map(({ element }) => element);
  const unmade = sumLimits.filter(({ min, elements }) => min && !elements.some((element) => needed.includes(element)));
  return [...needed, ...unmade.map(({ elements }) => elements[0])].map(pureMetal).reduce(addMetal, inputs);
}

/** An empty list of metals starts with the target's pure ones. */
export function chooseTarget(inputs: ChargeInputs, alloy: Alloy): ChargeInputs {
  const aimed = { ...inputs, target: copyOfAlloy(alloy) };
  return inputs.metals.length === 0 ? withPureMetals(aimed, alloy) : aimed;
}

/** A range goes in at the end that breaks a limit, or else at its middle. "<0.005" goes in as 0 unless it breaks one. */
function bathEntries(alloy: Alloy, measured: AlloyReading): [string, string][] {
  const { reading, failures } = checkGrade(measured, alloy);
  return [...reading].map(([element, { kind, min, max }]) => {
    const failure = failures.find(({ limit }) =>
      kind === 'under' ? limit.elements[0] === element : limit.elements.includes(element),
    );
    // Too little and too much call for opposite additions, so this one has to be measured again.
    if (failure?.under && failure.over && min < max) return [element, ''];
    const usual = kind === 'under' ? 0 : (min + max) / 2;
    return [element, formatPlain(roundTo(failure ? (failure.over ? max : min) : usual, 6), 6)];
  });
}

/** A correction of this reading, with the metals, prices and furnace of the work before it. */
export function startCorrection(previous: ChargeInputs, alloy: Alloy, reading: AlloyReading): ChargeInputs {
  const bath = bathEntries(alloy, reading);
  const rawEntries = {
    ...entriesWithout(previous, (field) => field === 'bathKg' || field.startsWith(chargeField('bath', ''))),
    ...Object.fromEntries(bath.map(([element, text]) => [chargeField('bath', element), text])),
  };
  return withPureMetals({ ...previous, job: 'correct', target: copyOfAlloy(alloy), rawEntries }, alloy);
}

type ChargeAlloys = Pick<ChargeInputs, 'target' | 'metals'>;

/** The target and the metals as the library has them now, or nothing if none has changed. */
export function newerAlloys({ target, metals }: ChargeAlloys, alloys: readonly Alloy[]): ChargeAlloys | undefined {
  const byId = new Map(alloys.filter((alloy) => alloy.composition?.length).map((alloy) => [alloy.id, alloy]));
  const grade = target && byId.get(target.id);
  const limitsChanged = grade && JSON.stringify(gradeLimits(grade)) !== JSON.stringify(gradeLimits(target));
  const newer = metals.map((metal) => {
    const alloy = byId.get(metal.id);
    const now = alloy ? metalOfAlloy(alloy) : metal;
    return percentsText(now.percents, 8) === percentsText(metal.percents, 8) ? metal : now;
  });
  if (!limitsChanged && newer.every((metal, place) => metal === metals[place])) return undefined;
  return { target: limitsChanged ? copyOfAlloy(grade) : target, metals: newer };
}
