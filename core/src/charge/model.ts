import { alloyChoice } from '../grades';
import type { ToolModel } from '../tools';
import { summariseCharge } from './charge-summary';
import { evaluateChargeInSteps, runToEnd, type ChargeOutcome } from './evaluate';
import { blankCharge, chargeInputsSchema, type ChargeInputs } from './inputs';
import { keepEntries } from '../numbers';

export const chargeModel: ToolModel<ChargeInputs, ChargeOutcome> = {
  type: 'charge',
  formatVersion: 1,
  schema: chargeInputsSchema,
  sizeFields: [],
  blank: blankCharge,
  carryOver: (fresh, previous) => keepEntries(fresh, previous, ['currency', 'capacity']),
  evaluate: (inputs) => runToEnd(evaluateChargeInSteps(inputs)),
  evaluateInSteps: evaluateChargeInSteps,
  summarise: summariseCharge,
  material: ({ target }) => target && alloyChoice(target),
};
