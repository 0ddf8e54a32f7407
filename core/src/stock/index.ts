export type { BarCut } from './bars';
export { drawBarCut } from './draw-bar-cut';
export {
  componentFromResult,
  componentToMeasure,
  componentToType,
  envelopeText,
  setKnownSide,
  setKnownSize,
  setPartBox,
  setStockShape,
} from './estimate';
export { COMPONENT_LABELS, componentInputsSchema, STOCK_SHAPES, type ComponentInputs } from './inputs';
export * from './model';
export { boxCorners, boxHandles, dragBoxHandle, type PartBox } from './part-box';
