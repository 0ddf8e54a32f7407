export { setLossEntry, type FoundryInputs } from './inputs';
export { LOSS_STEPS, type LossStep, type MetalBalance } from './losses';
export { foundryModel } from './model';
