export * from './account';
export * from './analysis';
export * from './analysis-result';
export * from './calculations';
export * from './errors';
export * from './limits';
export * from './phone';
export * from './records';
