export { setLossEntry, type FoundryInputs } from './inputs';
export { LOSS_STEPS, type LossStep } from './losses';
export { foundryModel } from './model';
export * from './waterfall';
