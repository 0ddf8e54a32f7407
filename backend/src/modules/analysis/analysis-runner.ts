import { LIMITS } from '@billetwise/core';
import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { LOG, type Log } from '../../common/log';
import { Routine } from '../../common/routine';
import { AnalysisQueue } from './analysis-queue';
import { AnalysisEntity } from './entities/analysis.entity';
import { IMAGE_READER, type ImageReader } from './image-reader';
import type { Upload } from './upload';

/** For jobs that other processes queue. One queued here starts at once. */
const POLL_MS = 500;

type Ending = Partial<Pick<AnalysisEntity, 'status' | 'result' | 'error'>>;

@Injectable()
export class AnalysisRunner extends Routine implements OnApplicationShutdown {
  constructor(
    private readonly database: DataSource,
    private readonly queue: AnalysisQueue,
    @Inject(IMAGE_READER) private readonly reader: ImageReader,
    @Inject(LOG) log: Log,
  ) {
    super('analysis', POLL_MS, log);
    queue.on('added', () => this.hurry());
  }

  onApplicationShutdown(): void {
    this.reader.close?.();
  }

  protected async step(): Promise<void> {
    if (await this.queue.runNext((id) => this.analyse(id))) this.hurry();
  }

  private async analyse(id: string): Promise<void> {
    const { manager } = this.database;
    const waiting = await manager.findOneBy(AnalysisEntity, { id, status: 'pending' });
    // It was swept, or its account was deleted.
    if (!waiting?.image) return;
    const { kind, image } = waiting;
    this.log.info({ id, kind }, 'analysis started');
    const ending = await this.read({ kind, image });
    await manager.update(AnalysisEntity, { id, status: 'pending' }, { ...ending, image: null });
    this.log.info({ id, status: ending.status }, 'analysis ended');
  }

  private async read({ image, kind }: Upload): Promise<Ending> {
    const deadline = AbortSignal.timeout(LIMITS.analysisWorkSec * 1000);
    try {
      const reading = await this.reader.read(image, kind, deadline);
      return reading.status === 'done'
        ? { status: 'done', result: reading.result }
        : { status: 'rejected', error: reading.reason };
    } catch (error) {
      this.log.error({ err: error }, 'reader failed');
      const cause = deadline.aborted ? `took more than ${LIMITS.analysisWorkSec} seconds to read` : 'could not be read';
      return { status: 'failed', error: `The image ${cause}.` };
    }
  }
}
