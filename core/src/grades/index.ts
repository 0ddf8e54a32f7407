export * from './alloy';
export * from './elements';
export * from './grade-schema';
export * from './limits';
