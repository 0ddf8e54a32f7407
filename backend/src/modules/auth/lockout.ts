import { LIMITS } from '@billetwise/core';
import type { EntityManager } from 'typeorm';
import { ApiError } from '../../common/api-error';

export function lockedOut(retryAfterSec: number): ApiError {
  const message = `After ${LIMITS.wrongCodes} wrong codes, sign-in is locked for ${LIMITS.lockoutSec / 60} minutes.`;
  return new ApiError('locked_out', message, { retryAfterSec });
}

/** Takes the number's row lock, and refuses during a lockout. Gives its wrong codes so far, or nothing if it has no row. */
export async function holdNumber(manager: EntityManager, phoneHash: string): Promise<number | undefined> {
  const [count] = await manager.query<{ wrong: number; lockedSec: number }[]>(
    `WITH held AS (SELECT wrong, locked_until FROM guess_counts WHERE phone_hash = $1 FOR UPDATE)
     SELECT wrong, greatest(0, ceil(extract(epoch FROM locked_until - clock_timestamp())))::int AS "lockedSec" FROM held`,
    [phoneHash],
  );
  if (count?.lockedSec) throw lockedOut(count.lockedSec);
  return count?.wrong;
}
