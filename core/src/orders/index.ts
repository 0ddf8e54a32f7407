export { startOrder, withSectionMaterial, type OrderInputs } from './inputs';
export type { ToolLink } from './link';
export { orderModel } from './model';
export type { QuantityEntries } from './quantity';
