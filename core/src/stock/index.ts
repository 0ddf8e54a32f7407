export type { BarCut } from './bars';
export {
  componentFromResult,
  componentToMeasure,
  componentToType,
  setKnownSide,
  setKnownSize,
  setPartBox,
  setStockShape,
} from './estimate';
export { COMPONENT_LABELS, componentInputsSchema, STOCK_SHAPES, type ComponentInputs } from './inputs';
export * from './model';
export { boxCorners, boxHandles, dragBoxHandle, type PartBox } from './part-box';
