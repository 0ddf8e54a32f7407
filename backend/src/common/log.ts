import { pino, type Logger } from 'pino';

export type Log = Logger;
export const LOG = Symbol('log');

export function createLog(level: string): Log {
  return pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    // A failed query carries its parameters, which may hold a phone number.
    serializers: { err: ({ name, message, stack }: Error) => ({ name, message, stack }) },
  });
}
