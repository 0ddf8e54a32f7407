export * from './check-grade';
export { failureText, isBroken, type LimitCheck } from './check-limit';
export * from './reading';
export { LONGEST_MEASUREMENT, measurementText, parseMeasurement } from './parse-measurement';
export * from './parse-reading';
export type { PastedReading } from './paste/pasted';
export * from './paste/read-paste';
