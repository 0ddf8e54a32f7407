export * from './check-grade';
export { failureText, isBroken, type LimitCheck } from './check-limit';
export * from './reading';
