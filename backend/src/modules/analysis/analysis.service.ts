import { randomUUID } from 'node:crypto';
import { LIMITS, recordIdSchema, type AnalysisJob, type StartedAnalysis } from '@billetwise/core';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository, type EntityManager } from 'typeorm';
import { ApiError, signedOut } from '../../common/api-error';
import { DAY_SEC, waitSecFor } from '../../database/clock';
import { UserEntity } from '../users/entities/user.entity';
import { AnalysisQueue } from './analysis-queue';
import { AnalysisEntity } from './entities/analysis.entity';
import type { Upload } from './upload';

/** About the time that one image takes. */
const PENDING_RETRY_SEC = 5;

/** Counts under the owner's row lock, so that uploads sent at once cannot all take the last place. */
async function admit(manager: EntityManager, ownerId: string): Promise<void> {
  const owner = await manager.findOne(UserEntity, {
    select: { id: true },
    where: { id: ownerId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!owner) throw signedOut();

  const analyses = manager.createQueryBuilder(AnalysisEntity, 'analysis').where({ ownerId });
  const retryAfterSec = await waitSecFor(analyses, 'created_at', { most: LIMITS.analysesPerDay, windowSec: DAY_SEC });
  if (retryAfterSec > 0) {
    throw new ApiError('too_many_analyses', `An account can have at most ${LIMITS.analysesPerDay} images read a day.`, {
      retryAfterSec,
    });
  }
  if ((await manager.countBy(AnalysisEntity, { ownerId, status: 'pending' })) >= LIMITS.pendingAnalyses) {
    throw new ApiError('too_many_analyses', `At most ${LIMITS.pendingAnalyses} images can wait to be read at once.`, {
      retryAfterSec: PENDING_RETRY_SEC,
    });
  }
}

@Injectable()
export class AnalysisService {
  constructor(
    @InjectRepository(AnalysisEntity) private readonly analyses: Repository<AnalysisEntity>,
    private readonly queue: AnalysisQueue,
  ) {}

  async start(ownerId: string, upload: Upload): Promise<StartedAnalysis> {
    const id = randomUUID();
    await this.queue.add(id, async (manager) => {
      await admit(manager, ownerId);
      await manager.insert(AnalysisEntity, { id, ownerId, ...upload });
    });
    return { id, status: 'pending' };
  }

  async find(ownerId: string, id: string): Promise<AnalysisJob> {
    const select = { id: true, kind: true, status: true, result: true, error: true };
    const job =
      recordIdSchema.safeParse(id).success && (await this.analyses.findOne({ select, where: { id, ownerId } }));
    if (!job) throw new ApiError('not_found', 'There is no such analysis.');
    return job;
  }
}
