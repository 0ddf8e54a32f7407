export * from './contours-schema';
export * from './enclosing-circle';
export * from './outline-fault';
export * from './points';
export * from './primitives';
export * from './rings';
export * from './types';
