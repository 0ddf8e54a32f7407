export * from './alloy';
export * from './compare';
export * from './elements';
export * from './grade-schema';
export * from './limits';
export * from './material-form';
export * from './properties';
export * from './search';
export { symbolSchema, type CompositionRow } from './limit-schema';
