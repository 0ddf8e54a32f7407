import { EntryReader } from '../numbers';
import { currencyOf } from '../quote/money';
import type { Outcome } from '../tools';
import { aimsFor } from './aims';
import { chargeFigures, chargeLines, type ChargeLine } from './charge-figures';
import type { ChargeInputs } from './inputs';
import { findObstacle } from './obstacle';
import { readCharge, type ChargeRequest } from './read-charge';
import { weighCharge, type WeighedCharge } from './weigh';

export interface ChargePlan extends WeighedCharge {
  request: ChargeRequest;
  lines: ChargeLine[];
}

export interface ChargeOutcome extends Outcome {
  /** The inputs are complete, and the solver has yet to answer. */
  solving?: boolean;
  /** Why no charge meets the grade. */
  obstacle?: string;
  plan?: ChargePlan;
}

function* solveRequest(inputs: ChargeInputs, request: ChargeRequest): Generator<void, Partial<ChargeOutcome>> {
  const { blend, target, marginPct } = request;
  const aims = aimsFor(target, blend, marginPct);
  const charge = yield* weighCharge(blend, target, aims);
  if (!charge) return { obstacle: yield* findObstacle(blend, target, aims) };

  const lines = chargeLines(inputs.metals, request, charge);
  return {
    plan: { ...charge, request, lines },
    figures: [...chargeFigures(request, charge, lines, currencyOf(inputs)), ...lines.map(({ figure }) => figure)],
    warnings: charge.check.doubts.map((doubt) => `${doubt}.`),
  };
}

export function* evaluateChargeInSteps(inputs: ChargeInputs): Generator<ChargeOutcome, ChargeOutcome> {
  const reader = new EntryReader(inputs);
  const request = readCharge(reader, inputs);
  const unsolved: ChargeOutcome = { problems: reader.problems, needed: reader.needed, warnings: [], figures: [] };
  if (!request) return unsolved;

  const steps = solveRequest(inputs, request);
  for (;;) {
    yield { ...unsolved, solving: true };
    const step = steps.next();
    if (step.done) return { ...unsolved, ...step.value };
  }
}

export function runToEnd<Result>(steps: Generator<unknown, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
