import { QueryRunnerAlreadyReleasedError } from 'typeorm';

/** Socket errors, and PostgreSQL's classes for a lost connection (08), no resources (53) and a shutdown (57P). */
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENOTFOUND|ENOENT|EAI_|08|53|57P)/;
/** pg gives these failures no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered a connection error)/;

export function isDatabaseDown(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message }: NodeJS.ErrnoException = error;
  return error instanceof QueryRunnerAlreadyReleasedError || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}
