export { affineScale, applyAffine, composeAffine, invertAffine, type Affine } from './affine';
export * from './crop';
export type { CrossCheck } from './cross-check';
export { addHole, addPointAfter, addRoundHole, canDeletePoint, deletePoint, movePart, removeHole } from './edits';
export {
  calculatorInputsFromDrawing,
  drawingFromResult,
  drawingToTrace,
  drawingToType,
  setTracing,
  type DrawingInputs,
} from './inputs';
export * from './measures';
export * from './model';
export * from './overlay';
export { gripOfPart, partAt, partName, partToDrag, pointsOfPart, stepPart, type OutlinePart } from './selection';
export { sameContours, type Tracing } from './tracing';
export * from './viewport';
