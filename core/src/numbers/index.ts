export * from './entries';
export * from './entry-reader';
export * from './format';
export * from './parse';
export * from './rounding';
export * from './spelling';
export * from './units';
export * from './fraction-keys';
