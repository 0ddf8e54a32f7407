export {
  addMetal,
  chargeField,
  chooseTarget,
  metalOfAlloy,
  MOST_CHARGE_METALS,
  newerAlloys,
  pureMetal,
  removeMetal,
  startCorrection,
  type ChargeInputs,
  type ChargeMetal,
} from './inputs';
export type { ChargePlan } from './evaluate';
export { percentsText } from './melt';
export { chargeModel } from './model';
export { bathFieldElements, burnOffElements, remainderElement } from './read-charge';
