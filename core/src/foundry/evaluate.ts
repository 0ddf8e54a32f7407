import { cylinderWeight } from '../extrusion';
import { EntryReader, floorCount, formatAmount, formatCount, isAbove } from '../numbers';
import type { Outcome } from '../tools';
import { given } from '../tools/worked';
import { balanceFigures, chargeForMoulds, fullCharge, mouldsFilled, yieldOfLosses } from './heat-figures';
import type { FoundryInputs } from './inputs';
import { balanceMetal, type MetalBalance } from './losses';
import { readSetup, type FoundrySetup } from './read-setup';

export interface FoundryOutcome extends Outcome {
  setup: FoundrySetup;
  yieldPct?: number;
  mouldKg?: number;
  /** How many moulds the capacity can fill. */
  mouldsThatFit?: number;
  chargeKg?: number;
  balance?: MetalBalance;
}

function countThatFit(capacityKg: number, mouldKg: number): number {
  return floorCount(capacityKg / mouldKg);
}

function capacityWarnings(capacityKg: number, moulds: number, mouldKg: number): string[] {
  if (!isAbove(moulds * mouldKg, capacityKg)) return [];
  const fit = countThatFit(capacityKg, mouldKg);
  const need = moulds === 1 ? 'One mould needs' : `${formatCount(moulds)} moulds need`;
  const advice =
    fit === 0 ? 'None fits: use a smaller mould' : `Only ${formatCount(fit)} ${fit === 1 ? 'fits' : 'fit'}`;
  return [
    `${need} ${formatAmount(moulds * mouldKg)} kg, more than the capacity of ${formatAmount(capacityKg)} kg. ${advice}.`,
  ];
}

export function evaluateFoundry(inputs: FoundryInputs): FoundryOutcome {
  const reader = new EntryReader(inputs);
  const setup = readSetup(reader);
  const { capacityKg, moulds, losses } = setup;

  const yielded = given(yieldOfLosses, losses);
  const mould = given(cylinderWeight, 'Mould', setup.mouldDiaMm, setup.mouldLenMm, setup.density);
  const charge = reader.isEmpty('moulds')
    ? given(fullCharge, capacityKg)
    : given(chargeForMoulds, capacityKg, moulds, mould?.value);
  const balance = given(balanceMetal, charge?.value, losses, inputs.recoverable);
  const filled = given(mouldsFilled, charge?.value, losses, mould?.value);

  return {
    setup,
    yieldPct: yielded?.value,
    mouldKg: mould?.value,
    mouldsThatFit: given(countThatFit, capacityKg, mould?.value),
    chargeKg: charge?.value,
    balance,
    problems: reader.problems,
    needed: reader.needed,
    warnings: given(capacityWarnings, capacityKg, moulds ?? 1, mould?.value) ?? [],
    figures: [yielded, charge, mould, filled, given(balanceFigures, balance)].flatMap((some) => some ?? []),
  };
}
