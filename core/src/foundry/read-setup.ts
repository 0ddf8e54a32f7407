import {
  isAbove,
  MOST_LOSS_PCT,
  parseCount,
  parseDensity,
  parseLoss,
  parseWeight,
  roundTo,
  sum,
  type EntryReader,
} from '../numbers';
import { LOSS_STEPS, type LossPercents, type LossStep } from './losses';

/** The typed values. Each is absent while its field is empty or refused. */
export interface FoundrySetup {
  capacityKg?: number;
  moulds?: number;
  mouldLenMm?: number;
  mouldDiaMm?: number;
  /** In g/cm³. */
  density?: number;
  losses?: LossPercents;
  /** The parts of the steps that were split. */
  lossParts: Record<string, number>;
}

function readStep(reader: EntryReader, { id, parts }: LossStep, lossParts: Record<string, number>): number | undefined {
  const typed = parts.filter((part) => !reader.isEmpty(part.id));
  if (typed.length === 0) return reader.number(id, parseLoss, { otherwise: 0 });

  const percents = typed.map((part) => reader.number(part.id, parseLoss));
  if (!percents.every((percent) => percent !== undefined)) return undefined;
  const total = roundTo(sum(percents), 9);
  if (isAbove(total, MOST_LOSS_PCT))
    return reader.refuse(id, `Invalid percentage: its parts must add up to at most ${MOST_LOSS_PCT}`);
  typed.forEach((part, place) => (lossParts[part.id] = percents[place]));
  return total;
}

function readLosses(reader: EntryReader): Pick<FoundrySetup, 'losses' | 'lossParts'> {
  const lossParts = {};
  // An empty step loses nothing, but four empty steps are a form not yet filled in, not a yield of 100 %.
  if (LOSS_STEPS.every((step) => [step, ...step.parts].every(({ id }) => reader.isEmpty(id)))) {
    reader.needed.push('Losses');
    return { lossParts };
  }
  const percents = LOSS_STEPS.map((step) => [step.id, readStep(reader, step, lossParts)]);
  const complete = percents.every(([, percent]) => percent !== undefined);
  return { lossParts, losses: complete ? (Object.fromEntries(percents) as LossPercents) : undefined };
}

export function readSetup(reader: EntryReader): FoundrySetup {
  const hasMoulds = ['moulds', 'mouldDiameter', 'mouldLength'].some((field) => !reader.isEmpty(field));
  return {
    capacityKg: reader.number('capacity', parseWeight, { need: 'Capacity' }),
    moulds: reader.number('moulds', parseCount),
    mouldDiaMm: reader.size('mouldDiameter', { need: hasMoulds ? 'Mould diameter' : undefined }),
    mouldLenMm: reader.size('mouldLength', { need: hasMoulds ? 'Mould length' : undefined }),
    density: reader.number('density', parseDensity, { need: hasMoulds ? 'Density' : undefined }),
    ...readLosses(reader),
  };
}
