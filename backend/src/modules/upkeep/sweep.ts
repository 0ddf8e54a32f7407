import { LIMITS } from '@billetwise/core';
import { IsNull, type EntityManager } from 'typeorm';
import { DAY_SEC, olderThan } from '../../database/clock';
import { AnalysisEntity } from '../analysis/entities/analysis.entity';
import { GuessCountEntity } from '../auth/entities/guess-count.entity';
import { SentCodeEntity } from '../auth/entities/sent-code.entity';
import { TokenEntity } from '../auth/entities/token.entity';

/** Twice as long as a phone waits. */
const ABANDONED_AFTER_SEC = 120;

/** Any number of processes may sweep at once. Codes and analyses stay for the day that their caps count over. */
export async function sweep(manager: EntityManager): Promise<void> {
  await manager.update(
    AnalysisEntity,
    { status: 'pending', createdAt: olderThan(ABANDONED_AFTER_SEC) },
    { status: 'failed', error: 'The server was too busy to read the image.', image: null },
  );
  await manager.delete(AnalysisEntity, { createdAt: olderThan(DAY_SEC) });
  await manager.delete(SentCodeEntity, { sentAt: olderThan(DAY_SEC) });
  await manager.delete(GuessCountEntity, { ownerId: IsNull(), touchedAt: olderThan(DAY_SEC) });
  await manager.delete(TokenEntity, { usedAt: olderThan(LIMITS.tokenIdleDays * DAY_SEC) });
}
