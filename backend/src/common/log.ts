import { destination, pino, type Logger } from 'pino';

export type Log = Logger;
export const LOG = Symbol('log');

/** A write for each line would cost a request as much as one of its queries. What is left is flushed on exit. */
const output = destination({ sync: false, minLength: 4096, periodicFlush: 100 });

export function createLog(level: string): Log {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      // A failed query carries its parameters, which may hold a phone number.
      serializers: { err: ({ name, message, stack }: Error) => ({ name, message, stack }) },
    },
    output,
  );
}
