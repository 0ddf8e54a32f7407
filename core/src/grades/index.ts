export * from './alloy';
export * from './compare';
export * from './elements';
export * from './grade-schema';
export * from './limits';
export * from './properties';
export * from './search';
